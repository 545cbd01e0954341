import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {
  formatDate,
  formatMoney,
  formatQty,
  formatTimestamp,
  joinDetails,
} from '../../utils/format.js';
import KeyValueRow from '../base/KeyValueRow.jsx';

const ENUM_KEY_PREFIXES = {
  status: 'status',
  state: 'status',
  role: 'roles',
  tracking: 'tracking',
};

const MONEY_FIELD_PATTERN = /^(total|amount|price)$|(Price|Cost)$/;

function formatHistoryValue(t, currency, field, value) {
  if (value === null) {
    return t('home:history.noValue');
  }
  if (ENUM_KEY_PREFIXES[field]) {
    return t(`${ENUM_KEY_PREFIXES[field]}.${value}`);
  }
  switch (typeof value) {
    case 'number':
      return MONEY_FIELD_PATTERN.test(field)
        ? formatMoney(value, currency)
        : formatQty(value);
    case 'boolean':
      return t(value ? 'yes' : 'no');
    case 'object':
      return (Array.isArray(value) ? value : getAddressLines(value)).join(', ');
    default:
      return (
        (/At$/.test(field) && formatTimestamp(value)) ||
        (/(Date|End|Until)$/.test(field) ? formatDate(value) : value)
      );
  }
}

/** Shows `[{field, line, oldValue, newValue}]`, as the history and revision routes return it. */
export default function ChangeRows({changes}) {
  const {t} = useTranslation();
  const {currency} = useWarehouse().company;
  return changes.map(({field, line, oldValue, newValue}, index) => (
    <KeyValueRow
      key={index}
      label={joinDetails(line, t(`fields.${field}`))}
      value={[oldValue, newValue]
        .map(value => formatHistoryValue(t, currency, field, value))
        .join(' → ')}
    />
  ));
}
