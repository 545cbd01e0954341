import {parseTypedNumber} from '../../utils/format.js';
import ParsedTextField from './ParsedTextField.jsx';

export default function NumberField(props) {
  return (
    <ParsedTextField
      selectTextOnFocus
      inputMode="decimal"
      parse={parseTypedNumber}
      format={String}
      {...props}
    />
  );
}
