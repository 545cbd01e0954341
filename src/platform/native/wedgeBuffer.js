// Idle time is counted in polls, because a busy JavaScript thread delays key events but not the clock.
const POLLS_UNTIL_CLEARED = 5;
const POLLS_UNTIL_STRAY = 20;

// DataWedge can send Tab and Enter as text instead of key events.
const SUFFIX_CHARACTERS = ['\t', '\n', '\r'];
const SUFFIX_PATTERN = new RegExp(SUFFIX_CHARACTERS.join('|'));

/**
 * Splits the text of the hidden input into scans. `TextInput.clear()` is ignored when newer
 * keystrokes have arrived, so the text may still start with scans that were already returned.
 */
export function createWedgeBuffer() {
  let inputText = '';
  let consumedText = '';
  let idlePollCount = 0;

  function consumeText(text) {
    const values = text
      .slice(consumedText.length)
      .split(SUFFIX_PATTERN)
      .filter(Boolean);
    consumedText = text;
    idlePollCount = 0;
    return values;
  }

  return {
    /** Returns the new scans in `text` that end with a suffix character. */
    readChange(text) {
      // clear() has taken effect once the text no longer extends the consumed text.
      if (
        text.length <= consumedText.length ||
        !text.startsWith(consumedText)
      ) {
        consumedText = '';
      }
      inputText = text;
      idlePollCount = 0;
      const endIndex =
        Math.max(...SUFFIX_CHARACTERS.map(suffix => text.lastIndexOf(suffix))) +
        1;
      return endIndex > consumedText.length
        ? consumeText(text.slice(0, endIndex))
        : [];
    },

    /** Returns the new scans in `text`, after a suffix that types no character. */
    readRemainder(text) {
      inputText = text;
      return consumeText(text);
    },

    /**
     * Returns true when the caller must clear the input; call it periodically. A successful clear()
     * raises no event, so it is assumed once no keystroke follows it. Text that no suffix follows is
     * dropped as stray key presses.
     */
    pollClearRequest() {
      idlePollCount += 1;
      if (inputText === consumedText && idlePollCount > POLLS_UNTIL_CLEARED) {
        inputText = '';
        consumedText = '';
      } else if (idlePollCount > POLLS_UNTIL_STRAY) {
        consumeText(inputText);
      }
      return inputText !== '' && inputText === consumedText;
    },
  };
}
