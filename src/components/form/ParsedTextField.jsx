import {useState} from 'react';
import useFormField from '../../hooks/records/useFormField.js';
import TextField from './TextField.jsx';

/** Shows the text as typed, while the form holds `parse(text)`, or `emptyValue` for no text. */
export default function ParsedTextField({
  name,
  parse,
  format,
  emptyValue = null,
  ...props
}) {
  const {value, setValue} = useFormField(name);
  const [typedInput, setTypedInput] = useState(null);
  const isEmpty = value === null || value === undefined;

  function handleChange(text) {
    const parsedValue = text.trim() === '' ? emptyValue : parse(text);
    setTypedInput({text, value: parsedValue});
    setValue(parsedValue);
  }

  const formattedText = isEmpty ? '' : format(value);
  return (
    <TextField
      isCode
      name={name}
      value={
        typedInput && typedInput.value === value
          ? typedInput.text
          : formattedText
      }
      onChangeText={handleChange}
      {...props}
    />
  );
}
