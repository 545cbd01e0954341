import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

const FRAME_INTERVAL_MS = 100;

/**
 * A camera without hardware; `camera` replaces `platform.camera`. `permission` is `undetermined`,
 * `granted` or `denied`. A request while it is undetermined is granted.
 */
export function createFakeCamera({permission = 'undetermined'} = {}) {
  const permissionListeners = new Set();
  const frameListeners = new Set();

  function setPermission(nextPermission) {
    permission = nextPermission;
    permissionListeners.forEach(listener => listener(permission));
  }

  function Preview({isTorchOn, onReady, onCodes}) {
    useEffect(() => {
      onReady({hasTorch: true});
      frameListeners.add(onCodes);
      // Empty frames tell the scanner that a code has left the view.
      const timer = setInterval(() => onCodes([]), FRAME_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        frameListeners.delete(onCodes);
      };
    }, [onReady, onCodes]);
    return <View style={[StyleSheet.absoluteFill, isTorchOn && styles.lit]} />;
  }

  return {
    camera: {
      Preview,
      watchPermission(listener) {
        permissionListeners.add(listener);
        listener(permission);
        return () => permissionListeners.delete(listener);
      },
      async requestPermission() {
        setPermission(permission === 'denied' ? 'denied' : 'granted');
        return permission;
      },
    },
    getPermission: () => permission,
    setPermission,

    /** Reports one frame that contains `value`. Returns false when no preview is open. */
    showCode(value, symbology = 'code-128') {
      frameListeners.forEach(listener => listener([{value, symbology}]));
      return frameListeners.size > 0;
    },
  };
}

const styles = StyleSheet.create({lit: {backgroundColor: '#5A5C6A'}});
