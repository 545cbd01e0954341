import {useRef, useState, useSyncExternalStore} from 'react';
import {AppState, Dimensions, Platform, StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {selectAimedCodes} from '../aiming.js';

// A new array would recreate the camera output.
const BARCODE_FORMATS = ['all-formats'];

// On iOS, only full-size buffers have the size that `currentResolution` reports.
const OUTPUT_RESOLUTION = Platform.OS === 'ios' ? 'full' : 'preview';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns `[frame, view]` in the orientation of ML Kit's coordinates, which are upright on Android
 * and in the sensor's orientation on iOS.
 */
function orientSizes(frame, view) {
  const isPortrait = size => size.height > size.width;
  const transposeSize = size => ({width: size.height, height: size.width});
  if (isPortrait(frame) === isPortrait(Dimensions.get('screen'))) {
    return [frame, view];
  }
  return Platform.OS === 'ios'
    ? [frame, transposeSize(view)]
    : [transposeSize(frame), view];
}

export default function CameraPreview({isTorchOn, onReady, onCodes, onError}) {
  const device = useCameraDevice('back');
  const viewSizeRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    outputResolution: OUTPUT_RESOLUTION,
    onError,
    onBarcodeScanned(barcodes) {
      const codes = barcodes
        .filter(barcode => barcode.rawValue)
        .map(({rawValue, format, boundingBox: box}) => ({
          value: rawValue,
          symbology: format,
          x: (box.left + box.right) / 2,
          y: (box.top + box.bottom) / 2,
        }));
      const sizes = [output.currentResolution, viewSizeRef.current];
      onCodes(
        sizes.every(Boolean)
          ? selectAimedCodes(codes, ...orientSizes(...sizes))
          : codes,
      );
    },
  });

  function handleStarted() {
    setIsRunning(true);
    onReady({hasTorch: device.hasTorch});
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return device ? (
    <Camera
      enableNativeTapToFocusGesture
      device={device}
      outputs={[output]}
      isActive={appState === 'active'}
      // The default follows the accelerometer, so coordinates would rotate while the preview does not.
      orientationSource="interface"
      // The default surface does not support views on top of it.
      implementationMode="compatible"
      // Setting any torch mode fails without a torch or a running session.
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      onLayout={event => (viewSizeRef.current = event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
