import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {listMiddleCrossAisles} from '@aisleworks/domain/features/warehouses/layout.js';
import {isNil, isPlainObject} from 'es-toolkit';
import i18n from '../locales/i18n.js';
import {
  formatDate,
  formatFullTimestamp,
  formatMoney,
  formatQty,
  formatUnitPrice,
  joinDetails,
} from './format.js';

const ENUM_KEY_PREFIXES = {
  status: 'status',
  state: 'status',
  role: 'roles',
  additionalRoles: 'roles',
  tracking: 'tracking',
  kind: 'itemKinds',
  usage: 'binUsages',
};

const MONEY_FIELD_PATTERN =
  /^(total|amount|price|approvalThreshold)$|(Price|Cost|Amount|Charge)$|^(day|week|month)Rate$/;
const UNIT_PRICE_FIELD_PATTERN = /^price$|Price$|^(average|pack|unit)Cost$/;

/** Returns the field that holds the name of the reference `field`, or any other `field` itself. */
export function getLabelField(field) {
  return field.replace(/Id$/, 'Name');
}

/** Returns the symbols that may be typed beside the number at the form path `path`. */
export function listUnitSymbols(path, currency) {
  const field = path.split('.').at(-1);
  if (MONEY_FIELD_PATTERN.test(field)) {
    const symbol = formatMoney(0, currency).replace(/\s*0(\.0+)?$/, '');
    return [currency, symbol, symbol.replace(/[A-Z]/g, '')].filter(Boolean);
  }
  return field.endsWith('Pct') ? ['%'] : [];
}

function formatEntry(entry, currency) {
  return joinDetails(
    ...Object.entries(entry).map(
      ([field, value]) => value && formatFieldValue(field, value, currency),
    ),
  );
}

export function formatFieldValue(field, value, currency) {
  if (isNil(value) || value.length === 0) {
    return i18n.t('home:history.noValue');
  }
  if (ENUM_KEY_PREFIXES[field]) {
    return [value]
      .flat()
      .map(name => i18n.t(`${ENUM_KEY_PREFIXES[field]}.${name}`))
      .join(', ');
  }
  if (field === 'layout') {
    return i18n.t('manage:warehouses.layoutSummary', {
      ...value,
      crossAisles: [0, ...listMiddleCrossAisles(value), value.aisleLength].join(
        ', ',
      ),
    });
  }
  if (field === 'batchLimits') {
    return joinDetails(
      ...Object.entries(value).map(
        ([name, limit]) =>
          limit && `${i18n.t(`batchLimits.${name}`)} ${formatQty(limit)}`,
      ),
    );
  }
  switch (typeof value) {
    case 'number':
      if (UNIT_PRICE_FIELD_PATTERN.test(field)) {
        return formatUnitPrice(value, currency);
      }
      return MONEY_FIELD_PATTERN.test(field)
        ? formatMoney(value, currency)
        : formatQty(value);
    case 'boolean':
      return i18n.t(value ? 'yes' : 'no');
    case 'object':
      return Array.isArray(value) && isPlainObject(value[0])
        ? value.map(entry => formatEntry(entry, currency)).join('; ')
        : (Array.isArray(value) ? value : getAddressLines(value)).join(', ');
    default:
      return (
        (/At$/.test(field) && formatFullTimestamp(value)) ||
        (/(Date|End|Until)$/.test(field) ? formatDate(value) : value)
      );
  }
}

/** Returns the texts of one change of a history entry or a revision. */
export function formatChange({field, line, oldValue, newValue}, currency) {
  return {
    label: joinDetails(line, i18n.t(`fields.${field}`)),
    oldText: formatFieldValue(field, oldValue, currency),
    newText: formatFieldValue(field, newValue, currency),
  };
}
