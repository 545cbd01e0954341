import {useEffect, useRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';

const FOCUS_CHECK_INTERVAL_MS = 100;

/** The hidden input that a keyboard-wedge sled types into. It holds focus whenever no field does. */
export default function WedgeInput({onScan}) {
  const inputRef = useRef(null);
  const consumedTextRef = useRef('');

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) {
        inputRef.current?.focus();
      }
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // clear() is ignored when newer keystrokes have arrived, so the text may still start with the
  // previous scans. It has taken effect once the text no longer extends them.
  function handleChangeText(text) {
    if (
      text.length <= consumedTextRef.current.length ||
      !text.startsWith(consumedTextRef.current)
    ) {
      consumedTextRef.current = '';
    }
  }

  function handleSubmit({nativeEvent: {text}}) {
    const value = text.slice(consumedTextRef.current.length);
    consumedTextRef.current = text;
    inputRef.current.clear();
    onScan({value});
  }

  return (
    <TextInput
      ref={inputRef}
      aria-hidden
      autoFocus
      caretHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onSubmitEditing={handleSubmit}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
  },
});
