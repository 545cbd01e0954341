import {useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {colors, tones} from '../../utils/theme.js';
import {useRowHeight} from '../lists/TableRow.jsx';

/**
 * The TextInput of a grid cell. Each new `focusRequest` object focuses it and selects its text within the
 * same commit; `selectTextOnFocus` uses a timer, which would select a fast typist's first key.
 */
export default function CellInput({
  focusRequest,
  hasError,
  hasFrame,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const height = useRowHeight() - 6;
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isSelected, setIsSelected] = useState(false);

  useLayoutEffect(() => {
    if (focusRequest) {
      inputRef.current.focus();
      setIsSelected(true);
    }
  }, [focusRequest]);

  return (
    <TextInput
      ref={inputRef}
      aria-invalid={hasError}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      placeholderTextColor={colors.muted}
      selection={isSelected ? {start: 0, end: props.value.length} : undefined}
      onSelectionChange={({nativeEvent: {selection}}) => {
        if (selection.end - selection.start < props.value.length) {
          setIsSelected(false);
        }
      }}
      onChangeText={text => {
        setIsSelected(false);
        onChangeText(text);
      }}
      onFocus={() => {
        setIsFocused(true);
        setIsSelected(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        setIsSelected(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        {height, paddingVertical: (height - LINE_HEIGHT) / 2 - 1},
        hasFrame && styles.framed,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const LINE_HEIGHT = 18;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: 7,
    borderColor: 'transparent',
    fontSize: 14,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  framed: {borderColor: colors.fieldBorder},
  focused: {
    borderColor: tones.info.accent,
    boxShadow: `0 0 0 1px ${tones.info.accent}`,
  },
  invalid: {
    borderColor: tones.danger.accent,
    backgroundColor: tones.danger.fill,
    color: tones.danger.text,
  },
});
