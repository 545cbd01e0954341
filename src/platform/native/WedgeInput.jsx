import {noop} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, Platform, StyleSheet, TextInput} from 'react-native';
import {CODE_INPUT_PROPS} from '../../utils/codeInputProps.js';
import {createWedgeBuffer} from './wedgeBuffer.js';

const POLL_INTERVAL_MS = 100;

/** Text older than this when the input loses focus is stray key presses, not a scan. */
const TAB_SUFFIX_TIMEOUT_MS = 500;

/** Below this Android API level, ScrollView takes any focused input for an open keyboard. */
const MIN_KEYBOARD_EVENT_API_LEVEL = 30;

let focusSuspensionCount = 0;

/**
 * A ScrollView without `keyboardShouldPersistTaps` consumes taps while the keyboard may be open. This
 * prevents that for a library's ScrollView, until the returned function is called.
 */
export function releaseInputFocus() {
  Keyboard.dismiss();
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= MIN_KEYBOARD_EVENT_API_LEVEL
  ) {
    return noop;
  }
  focusSuspensionCount += 1;
  return () => {
    focusSuspensionCount -= 1;
  };
}

function requestFocus(input) {
  if (focusSuspensionCount === 0) {
    input?.focus();
  }
}

/** The hidden input that a keyboard-wedge sled types into. It holds focus whenever no field does. */
export default function WedgeInput({onScan}) {
  const inputRef = useRef(null);
  const lastChangeTimeRef = useRef(0);
  const [buffer] = useState(createWedgeBuffer);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) {
        requestFocus(inputRef.current);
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
        requestFocus(inputRef.current);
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
      requestFocus(inputRef.current);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-hidden
      autoFocus
      caretHidden
      {...CODE_INPUT_PROPS}
      autoComplete="off"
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
