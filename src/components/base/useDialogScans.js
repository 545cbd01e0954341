import {useLayoutEffect, useState} from 'react';
import useServices from '../../hooks/session/useServices.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import {signalFeedback} from '../../redux/feedback.js';

/**
 * Takes scans away from the screen behind a dialog while `isEnabled`. Returns whether a scan was
 * refused, which it is unless `onScan(scanEvent)` returns true.
 */
export default function useDialogScans({isEnabled, onScan}) {
  const {scanner, store} = useServices();
  const [hasRefusedScan, setHasRefusedScan] = useState(false);
  const handleScan = useStableCallback(scanEvent => {
    if (!scanEvent.isRepeat && !onScan?.(scanEvent)) {
      store.dispatch(signalFeedback('refused'));
      setHasRefusedScan(true);
    }
  });
  // A layout effect, so that the screen has the scanner back as soon as the dialog is gone.
  useLayoutEffect(
    () => (isEnabled ? scanner.addListener(handleScan) : undefined),
    [isEnabled, scanner, handleScan],
  );
  return hasRefusedScan;
}
