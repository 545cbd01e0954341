import {isNil} from 'es-toolkit';
import {useState} from 'react';

/** Returns the TextInput props that show the text as typed, while `value` is `parse(text)`, or `emptyValue` for no text. */
export default function useParsedText({
  value,
  setValue,
  parse,
  format,
  emptyValue = null,
}) {
  const [typedInput, setTypedInput] = useState(null);
  const isTyped = typedInput !== null && typedInput.value === value;
  const formattedText = isNil(value) ? '' : format(value);

  function handleChange(text) {
    const parsedValue = text.trim() === '' ? emptyValue : parse(text);
    setTypedInput({text, value: parsedValue});
    setValue(parsedValue);
  }

  return {
    isTyped,
    resetText: () => setTypedInput(null),
    inputProps: {
      value: isTyped ? typedInput.text : formattedText,
      onChangeText: handleChange,
    },
  };
}
