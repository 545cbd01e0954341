/**
 * Splits the text of the hidden input into scans. `TextInput.clear()` is ignored when newer
 * keystrokes have arrived, so the text may still start with scans that were already returned.
 */
export function createWedgeBuffer() {
  let consumedText = '';

  function consumeText(text) {
    const values = text.slice(consumedText.length).split('\t').filter(Boolean);
    consumedText = text;
    return values;
  }

  return {
    /** Returns the new scans in `text` that end with a Tab character. */
    readChange(text) {
      // clear() has taken effect once the text no longer extends the consumed text.
      if (
        text.length <= consumedText.length ||
        !text.startsWith(consumedText)
      ) {
        consumedText = '';
      }
      const endIndex = text.lastIndexOf('\t') + 1;
      return endIndex > consumedText.length
        ? consumeText(text.slice(0, endIndex))
        : [];
    },

    /** Returns the new scans in `text`, after a suffix that types no character. */
    readRemainder: consumeText,
  };
}
