import {IMAGE_MEDIA_TYPES} from '@aisleworks/domain/features/images/images.js';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Resolves to `{name, size, body}`, where `body` is an XMLHttpRequest body, or to null on cancel. */
function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({name: file.name, size: file.size, body: file});
    };
    input.click();
  });
}

export default {
  chooseSpreadsheet: () => chooseFile('.csv,.tsv,.txt,.xlsx'),
  chooseImage: () => chooseFile(IMAGE_MEDIA_TYPES.join()),

  async saveFile({name, blob}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
