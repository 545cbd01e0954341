import {AppState, Linking} from 'react-native';
import {getCameraDevice, VisionCamera} from 'react-native-vision-camera';
import CameraPreview from './CameraPreview.jsx';
import WedgeInput, {releaseInputFocus} from './WedgeInput.jsx';

// Android reports a first refusal as not-determined.
let wasRequestRefused = false;

async function getPermission() {
  const factory = await VisionCamera.createDeviceFactory().catch(() => null);
  if (!factory || !getCameraDevice(factory, 'back')) {
    return 'unavailable';
  }
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'not-determined' && !wasRequestRefused) {
    return 'undetermined';
  }
  return status === 'authorized' ? 'granted' : 'denied';
}

const camera = {
  Preview: CameraPreview,

  /** Calls `listener` with the permission, and again when it may have changed. */
  watchPermission(listener) {
    const reportPermission = () => getPermission().then(listener);
    const subscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && reportPermission(),
    );
    reportPermission();
    return () => subscription.remove();
  },

  async requestPermission() {
    wasRequestRefused = !(await VisionCamera.requestCameraPermission());
    return getPermission();
  },

  openSettings: () => Linking.openSettings(),
};

export default {WedgeInput, camera, releaseInputFocus};
