import {GROUP_SEPARATOR} from '@aisleworks/domain/scanning/gs1.js';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

/** Characters older than this are stray key presses, not the start of the next scan. */
const KEYSTROKE_TIMEOUT_MS = 2000;

const HIDDEN_STYLE = {
  position: 'fixed',
  top: 0,
  left: 0,
  // Wide and contained, so that a typed character neither scrolls it nor lays out the page.
  width: '100%',
  contain: 'strict',
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};

/**
 * The hidden input that a keyboard-wedge sled types into. It takes focus on the first character
 * typed outside a field, so buttons remain usable from the keyboard between scans.
 */
export default function WedgeInput({onScan}) {
  const {t} = useTranslation('scan');
  const inputRef = useRef(null);

  useEffect(() => {
    const input = inputRef.current;
    let lastKeyTime = 0;

    function handleKeyDown(event) {
      // AltGr is reported as Ctrl+Alt on Windows and types ordinary characters.
      const isControlKey = event.ctrlKey && !event.altKey;
      if (
        isControlKey &&
        (event.key === ']' || (input.value && event.code === 'BracketRight'))
      ) {
        // A sled sends the GS1 separator as Ctrl+], which types nothing.
        event.preventDefault();
        document.execCommand('insertText', false, GROUP_SEPARATOR);
      }
      if (
        event.target !== input &&
        event.target.matches?.('input, textarea, select')
      ) {
        return;
      }
      if (event.timeStamp - lastKeyTime > KEYSTROKE_TIMEOUT_MS) {
        input.value = '';
      }
      lastKeyTime = event.timeStamp;
      if (input.value && (event.key === 'Enter' || event.key === 'Tab')) {
        event.preventDefault();
        event.stopPropagation();
        const {value} = input;
        input.value = '';
        onScan({value});
      } else if (/^\S$/u.test(event.key) && !isControlKey && !event.metaKey) {
        input.focus({preventScroll: true});
      }
    }

    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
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
