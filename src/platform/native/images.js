import {PermissionsAndroid, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// Scaling here only shortens the upload. `compatible` asks iOS for a JPEG in place of a HEIC file.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

const ERROR_CODES = {
  permission: 'PHOTO_PERMISSION_DENIED',
  camera_unavailable: 'PHOTO_CAMERA_UNAVAILABLE',
};

/** Returns `{size, body}`, where `body` is an XMLHttpRequest body, or null on cancel. */
function readPickerResult({didCancel, errorCode, errorMessage, assets}) {
  if (errorCode) {
    throw Object.assign(
      new Error(`Image picker failed with ${errorCode}: ${errorMessage}`),
      {code: ERROR_CODES[errorCode] ?? 'PHOTO_FAILED'},
    );
  }
  return didCancel
    ? null
    : {size: assets[0].fileSize, body: {uri: assets[0].uri}};
}

export async function chooseImage() {
  return readPickerResult(await launchImageLibrary(PICKER_OPTIONS));
}

export async function takePhoto() {
  // Android refuses the camera intent to an app that declares this permission and lacks it.
  const isDenied =
    Platform.OS === 'android' &&
    (await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.CAMERA,
    )) !== PermissionsAndroid.RESULTS.GRANTED;
  return readPickerResult(
    isDenied ? {errorCode: 'permission'} : await launchCamera(PICKER_OPTIONS),
  );
}
