import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {isNil} from 'es-toolkit';
import i18n from '../../../locales/i18n.js';
import {formatFieldValue} from '../../../utils/fieldValues.js';
import {formatDate, formatPercent, formatQty} from '../../../utils/format.js';

const VALUE_FORMATTERS = {
  number: formatQty,
  percent: formatPercent,
  date: formatDate,
};
const ENUM_COLUMNS = ['tracking', 'kind', 'usage'];

/** Returns `{name, label, isNumeric, render(row)}` for each column of `entity` that has a value in one of `rows`. */
export function listSampleColumns(entity, rows) {
  return Object.entries(ENTITY_COLUMNS[entity])
    .filter(([name]) => rows.some(row => String(row[name] ?? '') !== ''))
    .map(([name, {type}]) => {
      const formatValue = ENUM_COLUMNS.includes(name)
        ? value => formatFieldValue(name, value)
        : (VALUE_FORMATTERS[type] ?? String);
      return {
        name,
        label: i18n.t(`exchange:columns.${name}`),
        isNumeric: ['number', 'percent'].includes(type),
        render: row => (isNil(row[name]) ? '' : formatValue(row[name])),
      };
    });
}
