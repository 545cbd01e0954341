import {parseTypedNumber} from '../../utils/format.js';
import ParsedTextField from './ParsedTextField.jsx';
import useBarcodeGuard from './useBarcodeGuard.js';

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
