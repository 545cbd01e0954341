import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatChange} from '../../utils/fieldValues.js';
import KeyValueRow from '../base/KeyValueRow.jsx';

/** Shows `[{field, line, oldValue, newValue}]`, as the history and revision routes return it. */
export default function ChangeRows({changes}) {
  const {currency} = useWarehouse().company;
  return changes
    .map(change => formatChange(change, currency))
    .map(({label, oldText, newText}, index) => (
      <KeyValueRow
        key={index}
        label={label}
        value={`${oldText} → ${newText}`}
      />
    ));
}
