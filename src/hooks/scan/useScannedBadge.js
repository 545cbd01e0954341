import {useCallback, useEffect, useState} from 'react';
import useServices from '../session/useServices.js';
import useStableCallback from '../session/useStableCallback.js';

/** A scanned badge is dropped when no PIN follows within this time. */
const PIN_TIMEOUT_MS = 60_000;

/** Holds the code of the last scanned badge, in memory only. `acceptScan()` can refuse a scan by returning false. */
export default function useScannedBadge(acceptScan = () => true) {
  const {scanner} = useServices();
  const [badge, setBadge] = useState(null);
  const clearBadge = useCallback(() => setBadge(null), []);
  const handleBadge = useStableCallback(code => {
    if (acceptScan()) {
      scanner.setCameraOpen(false);
      setBadge({code});
    }
  });
  useEffect(
    () => scanner.addBadgeListener(handleBadge),
    [scanner, handleBadge],
  );
  useEffect(() => {
    const timer = badge && setTimeout(clearBadge, PIN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [badge, clearBadge]);
  return {code: badge?.code, clearBadge};
}
