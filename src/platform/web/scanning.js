import {noop} from 'es-toolkit';
import CameraPreview, {openCameraTrack} from './CameraPreview.jsx';
import WedgeInput from './WedgeInput.jsx';

const PERMISSIONS_BY_ERROR_NAME = {
  NotAllowedError: 'denied',
  NotFoundError: 'unavailable',
  NotSupportedError: 'unavailable',
};

const camera = {
  Preview: CameraPreview,

  /** Calls `listener` with the permission, and again when it changes. */
  watchPermission(listener) {
    const controller = new AbortController();
    // A browser that cannot query this permission rejects; requestPermission then determines it.
    navigator.permissions.query({name: 'camera'}).then(status => {
      const reportState = () =>
        listener(status.state === 'prompt' ? 'undetermined' : status.state);
      status.addEventListener('change', reportState, {
        signal: controller.signal,
      });
      reportState();
    }, noop);
    return () => controller.abort();
  },

  async requestPermission() {
    try {
      (await openCameraTrack()).stop();
      return 'granted';
    } catch (error) {
      // Other errors, such as a busy camera, occur after the grant and are shown by the preview.
      return PERMISSIONS_BY_ERROR_NAME[error.name] ?? 'granted';
    }
  },
};

export default {WedgeInput, camera};
