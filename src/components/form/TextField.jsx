import useFormField from '../../hooks/useFormField.js';
import InputBox from '../InputBox.jsx';
import FieldFrame from './FieldFrame.jsx';

const CODE_PROPS = {autoCapitalize: 'none', autoCorrect: false};

/** `isCode` turns off capitalization and correction. Other props go to the TextInput. */
export default function TextField({
  name,
  label,
  hint,
  warning,
  isCode,
  style,
  ...props
}) {
  const {value, setValue, error} = useFormField(name);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      warning={warning}
      error={error}
      style={style}>
      <InputBox
        aria-label={label}
        value={value ?? ''}
        onChangeText={setValue}
        hasError={Boolean(warning ?? error)}
        {...(isCode && CODE_PROPS)}
        {...props}
      />
    </FieldFrame>
  );
}
