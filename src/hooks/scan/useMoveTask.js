import {isEqual} from 'es-toolkit';
import {useEffect, useRef} from 'react';
import {runAfterPaint} from '../../services/scanner/runAfterPaint.js';
import useStableCallback from '../session/useStableCallback.js';
import useScanTask from './useScanTask.js';

/**
 * A `useScanTask` that confirms its draft after each scan for which `getSuccessMessage(draft, outcome)`
 * returns a message. That scan's feedback is painted first, and later scans wait until the move is stored.
 */
export default function useMoveTask(task, {name, getSuccessMessage}) {
  const isMountedRef = useRef(false);
  const scan = useScanTask(task, {
    name,
    onScanned(draft, outcome) {
      const message = getSuccessMessage(draft, outcome);
      if (message) {
        scan.bufferScans(() => confirmMove(draft, message)).then(releasePallet);
      }
    },
  });

  async function confirmMove(draft, message) {
    await new Promise(runAfterPaint);
    // A press on Undo can precede the paint.
    return (
      isEqual(scan.getContext().draft, draft) &&
      scan.confirmDraft({}, message, {keepsOutcome: true})
    );
  }

  // Otherwise the first bin that is scanned on the next visit would move the pallet.
  const releasePallet = useStableCallback(() => {
    const {draft} = scan.getContext();
    if (
      !isMountedRef.current &&
      draft.palletCode &&
      !draft.toBinId &&
      draft.lines.length === 0
    ) {
      scan.clearDraft();
    }
  });
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      releasePallet();
    };
  }, [releasePallet]);

  return scan;
}
