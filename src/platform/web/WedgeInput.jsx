import {GROUP_SEPARATOR} from '@aisleworks/domain/scanning/gs1.js';
import {ISO_15434_HEADER} from '@aisleworks/domain/scanning/iso15434.js';
import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

/** Characters older than this are stray key presses, not the start of the next scan. */
const KEYSTROKE_TIMEOUT_MS = 2000;

/** The record separator and the trailer of an ISO 15434 message, by the key that a sled sends with Ctrl. */
const ENVELOPE_CHARACTERS = {'^': '\x1e', 6: '\x1e', d: '\x04', D: '\x04'};

const HIDDEN_STYLE = {
  position: 'fixed',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};

/** The `keyCode` of a key that an input method handles. */
const IME_KEY_CODE = 229;

/** Returns whether a keydown `event` types its `key`, and is no part of a composition or Alt code. */
function isPlainCharacter({key, keyCode, altKey, ctrlKey, metaKey}) {
  return (
    /^[\w-]$/.test(key) &&
    keyCode !== IME_KEY_CODE &&
    !(altKey || ctrlKey || metaKey)
  );
}

/**
 * The hidden input that a keyboard-wedge sled types into. It takes focus on the first character
 * typed outside a field, so buttons remain usable from the keyboard between scans.
 */
export default function WedgeInput({onScan}) {
  const {t} = useTranslation('scan');
  const inputRef = useRef(null);

  // A passive effect could run after the first paint and miss the start of a scan.
  useLayoutEffect(() => {
    const input = inputRef.current;
    let lastInputTime = 0;
    let typedText = '';
    // The key after a dead key can type two characters.
    let hasDeadKey = false;
    // Pasted and composed text is not intercepted, so it is in the input.
    const getText = () => typedText + input.value;

    function setText(text) {
      typedText = text;
      input.value &&= '';
    }

    function clearStaleText({timeStamp}) {
      if (timeStamp - lastInputTime > KEYSTROKE_TIMEOUT_MS) {
        setText('');
      }
      lastInputTime = timeStamp;
    }

    /** Editing the input would take the browser longer than the app needs to handle the scan. */
    function handleBeforeInput(event) {
      hasDeadKey = false;
      // An input method can insert a scan without key events.
      clearStaleText(event);
      if (event.inputType === 'insertText' && event.cancelable) {
        event.preventDefault();
        setText(getText() + event.data);
      }
    }

    /** React would otherwise dispatch every event of every scanned character. */
    function stopCharacterEvent(event) {
      if (event.target === input && event.key?.length === 1) {
        event.stopPropagation();
      }
    }

    function handleKeyDown(event) {
      stopCharacterEvent(event);
      hasDeadKey ||= event.key === 'Dead';
      // AltGr is reported as Ctrl+Alt on Windows and types ordinary characters.
      const isControlKey = event.ctrlKey && !event.altKey;
      if (
        isControlKey &&
        (event.key === ']' || (getText() && event.code === 'BracketRight'))
      ) {
        // A sled sends the GS1 separator as Ctrl+], which types nothing.
        event.preventDefault();
        document.execCommand('insertText', false, GROUP_SEPARATOR);
      }
      if (
        isControlKey &&
        getText().includes(ISO_15434_HEADER) &&
        Object.hasOwn(ENVELOPE_CHARACTERS, event.key)
      ) {
        // The browser would otherwise change its tab or add a bookmark.
        event.preventDefault();
        setText(getText() + ENVELOPE_CHARACTERS[event.key]);
      }
      if (
        event.target !== input &&
        event.target.matches?.('input, textarea, select')
      ) {
        return;
      }
      clearStaleText(event);
      if (getText() && (event.key === 'Enter' || event.key === 'Tab')) {
        event.preventDefault();
        event.stopPropagation();
        const value = getText();
        setText('');
        onScan({value});
      } else if (
        event.target === input &&
        !hasDeadKey &&
        isPlainCharacter(event)
      ) {
        // This saves the browser the keypress and beforeinput events.
        event.preventDefault();
        setText(getText() + event.key);
      } else if (/^\S$/u.test(event.key) && !isControlKey && !event.metaKey) {
        input.focus({preventScroll: true});
      }
    }

    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    document.addEventListener('keydown', handleKeyDown, options);
    input.addEventListener('beforeinput', handleBeforeInput, options);
    for (const type of ['keypress', 'keyup']) {
      document.addEventListener(type, stopCharacterEvent, options);
    }
    return () => controller.abort();
  }, [onScan]);

  return (
    <input
      ref={inputRef}
      aria-label={t('scannerInput')}
      tabIndex={-1}
      inputMode="none"
      autoCapitalize="off"
      autoComplete="off"
      spellCheck={false}
      style={HIDDEN_STYLE}
    />
  );
}
