import {useCallback} from 'react';
import useServices from '../../hooks/useServices.js';

/** Mounts the one hidden input that receives keyboard-wedge scans for the whole app. */
export default function ScannerProvider({children}) {
  const {
    scanner,
    platform: {WedgeInput},
  } = useServices();
  const handleScan = useCallback(
    scanEvent => scanner.emitScan({source: 'sled', ...scanEvent}),
    [scanner],
  );
  return (
    <>
      {children}
      <WedgeInput onScan={handleScan} />
    </>
  );
}
