import {useEffect, useRef} from 'react';
import useStableCallback from '../session/useStableCallback.js';
import useScanTask from './useScanTask.js';

/**
 * A `useScanTask` that confirms its draft after each scan for which `getSuccessMessage(draft, outcome)`
 * returns a message.
 */
export default function useMoveTask(task, {name, getSuccessMessage}) {
  const confirmationRef = useRef(Promise.resolve());
  const scan = useScanTask(task, {
    name,
    onScanned(draft, outcome) {
      const message = getSuccessMessage(draft, outcome);
      if (message) {
        // The previous move may still be being stored.
        confirmationRef.current = confirmationRef.current.finally(() =>
          scan.confirmDraft({}, message),
        );
      }
    },
  });

  // Otherwise the first bin that is scanned on the next visit would move the pallet.
  const releasePallet = useStableCallback(() => {
    const {draft} = scan.getContext();
    if (draft.palletCode && !draft.toBinId && draft.lines.length === 0) {
      scan.clearDraft();
    }
  });
  useEffect(() => releasePallet, [releasePallet]);

  return scan;
}
