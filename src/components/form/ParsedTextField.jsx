import {useState} from 'react';
import useFormField from '../../hooks/useFormField.js';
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
  const [typed, setTyped] = useState(null);
  const isEmpty = value === null || value === undefined;

  function handleChange(text) {
    const parsed = text.trim() === '' ? emptyValue : parse(text);
    setTyped({text, value: parsed});
    setValue(parsed);
  }

  const formattedText = isEmpty ? '' : format(value);
  return (
    <TextField
      isCode
      name={name}
      value={typed && typed.value === value ? typed.text : formattedText}
      onChangeText={handleChange}
      {...props}
    />
  );
}
