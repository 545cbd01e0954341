import {useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import useServices from '../../hooks/session/useServices.js';
import useOpeningLabel from './useOpeningLabel.js';

/** Takes the touches on a screen that a scan is about to replace. */
function OpeningOverlay() {
  return useOpeningLabel() ? <View style={StyleSheet.absoluteFill} /> : null;
}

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
      <OpeningOverlay />
      <WedgeInput onScan={handleScan} />
    </>
  );
}
