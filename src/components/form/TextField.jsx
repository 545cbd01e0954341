import {memo} from 'react';
import useFormField from '../../hooks/records/useFormField.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import {CODE_INPUT_PROPS} from '../../utils/codeInputProps.js';
import InputBox from '../base/InputBox.jsx';
import FieldFrame from './FieldFrame.jsx';

/** Memoized, because formik renders every field of a form on each keystroke. */
const FramedInput = memo(
  ({label, hint, warning, error, isCode, style, ...props}) => (
    <FieldFrame
      label={label}
      hint={hint}
      warning={warning}
      error={error}
      style={style}>
      <InputBox
        aria-label={label}
        hasError={Boolean(warning ?? error)}
        {...(isCode && CODE_INPUT_PROPS)}
        {...props}
      />
    </FieldFrame>
  ),
);

/** `isCode` turns off capitalization and correction. Other props go to the frame or the TextInput. */
export default function TextField({name, onChangeText, ...props}) {
  const {value, setValue, error} = useFormField(name);
  const handleChangeText = useStableCallback(onChangeText ?? setValue);
  return (
    <FramedInput
      value={value ?? ''}
      error={error}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
