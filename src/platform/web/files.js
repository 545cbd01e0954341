const OBJECT_URL_LIFETIME_MS = 60_000;

export default {
  /** Resolves to `{name, size, body}`, where `body` is an XMLHttpRequest body, or to null on cancel. */
  chooseSpreadsheet() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({name: file.name, size: file.size, body: file});
      };
      input.click();
    });
  },

  async saveFile({name, blob}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
