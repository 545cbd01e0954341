import {useCallback, useEffect} from 'react';
import useServices from '../../hooks/useServices.js';

/**
 * Mounts the one hidden input that receives keyboard-wedge scans for the whole app, and keeps the
 * scanner's camera permission current.
 */
export default function ScannerProvider({children}) {
  const {
    scanner,
    platform: {WedgeInput, camera},
  } = useServices();
  const handleScan = useCallback(
    scanEvent => scanner.emitScan({source: 'sled', ...scanEvent}),
    [scanner],
  );
  useEffect(
    () => camera.watchPermission(scanner.setCameraPermission),
    [camera, scanner],
  );
  useEffect(() => scanner.flushTimers, [scanner]);
  return (
    <>
      {children}
      <WedgeInput onScan={handleScan} />
    </>
  );
}
