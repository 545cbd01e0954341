import useWarehouse from '../../hooks/session/useWarehouse.js';
import {listUnitSymbols} from '../../utils/fieldValues.js';
import {parseTypedNumber} from '../../utils/format.js';
import ParsedTextField from './ParsedTextField.jsx';
import useBarcodeGuard from './useBarcodeGuard.js';

/** With `onSubmitEditing`, a barcode scanned into the field is flagged instead of submitted. */
export default function NumberField({onSubmitEditing, ...props}) {
  const {currency} = useWarehouse().company;
  const guardProps = useBarcodeGuard(onSubmitEditing);
  return (
    <ParsedTextField
      selectTextOnFocus
      inputMode="decimal"
      parse={text =>
        parseTypedNumber(text, listUnitSymbols(props.name, currency))
      }
      format={String}
      {...(onSubmitEditing && guardProps)}
      {...props}
    />
  );
}
