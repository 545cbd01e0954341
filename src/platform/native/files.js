import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {readDataUrl} from '../../services/http/readDataUrl.js';
import {chooseImage, takePhoto} from './images.js';

// A response Blob has no `type` on Android.
const MEDIA_TYPES = {csv: 'text/csv', pdf: 'application/pdf'};

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

async function readBase64(blob) {
  return (await readDataUrl(blob)).split(';base64,')[1];
}

async function openOnAndroid(path, name) {
  const mimeType = MEDIA_TYPES[name.split('.').pop()];
  try {
    await BlobUtil.android.actionViewIntent(path, mimeType);
  } catch (error) {
    if (error.code !== 'ENOAPP') {
      throw error;
    }
    await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType,
    }).catch(ignoreCancellation);
  }
}

export default {
  chooseImage,
  takePhoto,

  /** Resolves to `{name, size, body}`, where `body` is an XMLHttpRequest body, or to null on cancel. */
  async chooseSpreadsheet() {
    const [file] = await pick({
      type: [types.csv, types.xlsx, types.plainText],
    }).catch(ignoreCancellation);
    if (!file) {
      return null;
    }
    // A cloud provider's stream has no reliable length, so the upload reads a local copy.
    const name = file.name ?? 'import.csv';
    const [copy] = await keepLocalCopy({
      files: [{uri: file.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(copy.copyError);
    }
    return {name, size: file.size, body: {uri: copy.localUri}};
  },

  /** Opens the file in the system's viewer, from which it can be shared, saved or printed. */
  async saveFile({name, blob}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
    await BlobUtil.fs.writeFile(path, await readBase64(blob), 'base64');
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.presentPreview(path, null)
      : openOnAndroid(path, name));
  },
};
