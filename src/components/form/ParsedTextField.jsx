import useFormField from '../../hooks/records/useFormField.js';
import TextField from './TextField.jsx';
import useParsedText from './useParsedText.js';

/** A field whose value is parsed from its text: see useParsedText. */
export default function ParsedTextField({
  name,
  parse,
  format,
  emptyValue,
  ...props
}) {
  const {inputProps} = useParsedText({
    ...useFormField(name),
    parse,
    format,
    emptyValue,
  });
  return <TextField isCode name={name} {...inputProps} {...props} />;
}
