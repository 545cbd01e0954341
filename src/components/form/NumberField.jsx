import useBarcodeGuard from '../../hooks/useBarcodeGuard.js';
import {parseTypedNumber} from '../../utils/format.js';
import ParsedTextField from './ParsedTextField.jsx';

/** With `onSubmitEditing`, a barcode scanned into the field is flagged instead of submitted. */
export default function NumberField({onSubmitEditing, ...props}) {
  const guardProps = useBarcodeGuard(onSubmitEditing);
  return (
    <ParsedTextField
      selectTextOnFocus
      inputMode="decimal"
      parse={parseTypedNumber}
      format={String}
      {...(onSubmitEditing && guardProps)}
      {...props}
    />
  );
}
