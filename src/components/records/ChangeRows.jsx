import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatFieldValue} from '../../utils/fieldValues.js';
import {joinDetails} from '../../utils/format.js';
import KeyValueRow from '../base/KeyValueRow.jsx';

/** Shows `[{field, line, oldValue, newValue}]`, as the history and revision routes return it. */
export default function ChangeRows({changes}) {
  const {t} = useTranslation();
  const {currency} = useWarehouse().company;
  return changes.map(({field, line, oldValue, newValue}, index) => (
    <KeyValueRow
      key={index}
      label={joinDetails(line, t(`fields.${field}`))}
      value={[oldValue, newValue]
        .map(value => formatFieldValue(field, value, currency))
        .join(' → ')}
    />
  ));
}
