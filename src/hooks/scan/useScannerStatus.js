import {useCallback, useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {selectScannerSettings} from '../../redux/scannerSettings.js';
import useServices from '../session/useServices.js';

/** Returns the source in use after the fallbacks: `sled`, `camera`, `manual` or `none`. */
function getActiveSource(scanSource, isSledConnected, canUseCamera) {
  if (scanSource === 'manual' || (scanSource === 'camera' && canUseCamera)) {
    return scanSource;
  }
  if (isSledConnected) {
    return 'sled';
  }
  return canUseCamera ? 'camera' : 'none';
}

/** Returns the scanner's status and settings. */
export default function useScannerStatus() {
  const {scanner, platform} = useServices();
  const settings = useSelector(selectScannerSettings);
  const status = useSyncExternalStore(
    scanner.subscribeToStatus,
    scanner.getStatus,
  );
  const canUseCamera = ['granted', 'undetermined'].includes(
    status.cameraPermission,
  );

  const openCamera = useCallback(async () => {
    if (scanner.getStatus().cameraPermission === 'undetermined') {
      scanner.setCameraPermission(await platform.camera.requestPermission());
    }
    scanner.setCameraOpen(scanner.getStatus().cameraPermission === 'granted');
  }, [scanner, platform]);
  const closeCamera = useCallback(
    () => scanner.setCameraOpen(false),
    [scanner],
  );

  return {
    ...settings,
    ...status,
    isCameraOpen: status.isCameraOpen && status.cameraPermission === 'granted',
    canUseCamera,
    activeSource: getActiveSource(
      settings.scanSource,
      status.isSledConnected,
      canUseCamera,
    ),
    openCamera,
    closeCamera,
  };
}
