import {useEffect, useRef, useState} from 'react';
import {Keyboard, Platform, StyleSheet, TextInput} from 'react-native';
import {createWedgeBuffer} from './wedgeBuffer.js';

const POLL_INTERVAL_MS = 100;

/** Text older than this when the input loses focus is stray key presses, not a scan. */
const TAB_SUFFIX_TIMEOUT_MS = 500;

/** The hidden input that a keyboard-wedge sled types into. It holds focus whenever no field does. */
export default function WedgeInput({onScan}) {
  const inputRef = useRef(null);
  const lastChangeTimeRef = useRef(0);
  const [buffer] = useState(createWedgeBuffer);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) {
        inputRef.current?.focus();
      }
      // Within onChangeText, clear() would carry an outdated event count and be ignored.
      if (buffer.pollClearRequest()) {
        inputRef.current?.clear();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [buffer]);

  // Android's Back button hides the keyboard but leaves the focus, and so the scans, in the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (Platform.OS === 'android') {
        inputRef.current?.focus();
      }
    });
    return () => subscription.remove();
  }, []);

  function emitScans(values) {
    values.forEach(value => onScan({value}));
  }

  function handleChangeText(text) {
    lastChangeTimeRef.current = Date.now();
    emitScans(buffer.readChange(text));
  }

  // Android moves the focus on Tab and reports no key, so the end of editing is the suffix.
  function handleEndEditing({nativeEvent: {text}}) {
    const values = buffer.readRemainder(text);
    if (
      Date.now() - lastChangeTimeRef.current < TAB_SUFFIX_TIMEOUT_MS &&
      values.length > 0
    ) {
      emitScans(values);
      inputRef.current.focus();
    }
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
      onSubmitEditing={event =>
        emitScans(buffer.readRemainder(event.nativeEvent.text))
      }
      onEndEditing={handleEndEditing}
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
