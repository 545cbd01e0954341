import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics, tones} from '../../utils/theme.js';
import Icon from './Icon.jsx';

/** A TextInput in the app's field frame, with an optional leading `icon` and `trailing` element. */
export default function InputBox({
  icon,
  trailing,
  hasError,
  onBlur,
  editable = true,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const {isDense} = useLayout();
  return (
    <View
      style={[
        fieldStyles.frame,
        isDense && fieldStyles.denseFrame,
        isFocused && styles.focused,
        hasError && fieldStyles.invalid,
        !editable && styles.readOnly,
      ]}>
      {icon ? (
        <Icon name={icon} size={isDense ? 18 : 24} color={colors.muted} />
      ) : null}
      <TextInput
        aria-invalid={hasError}
        readOnly={!editable}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          isDense && styles.denseInput,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: metrics.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  denseFrame: {
    minHeight: metrics.denseRowHeight,
    paddingLeft: 10,
    borderRadius: 9,
  },
  invalid: {borderColor: tones.danger.accent},
});

const styles = StyleSheet.create({
  focused: {
    borderColor: colors.emphasis,
    boxShadow: `0 0 0 1px ${colors.emphasis}`,
  },
  readOnly: {backgroundColor: colors.inset, borderColor: colors.border},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.fieldHeight - 2,
    paddingLeft: 0,
    paddingRight: 8,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  denseInput: {minHeight: metrics.denseControlHeight, fontSize: 14},
  multiline: {minHeight: 88, paddingVertical: 14, textAlignVertical: 'top'},
});
