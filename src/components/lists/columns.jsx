import {isNil} from 'es-toolkit';
import {get} from 'es-toolkit/compat';
import useSession from '../../hooks/session/useSession.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import i18n from '../../locales/i18n.js';
import {
  formatDate,
  formatDateRange,
  formatFullTimestamp,
  formatMoney,
  formatPercent,
  formatQty,
  formatQtyChange,
  formatUnitPrice,
  joinDetails,
} from '../../utils/format.js';
import {tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import StatusBadge from '../base/StatusBadge.jsx';

// A column is `{name, label, type, width, isSortable, isHidden, isSecondary, permission, valueLabels, render}`.
// - `name` is a field or dotted path of the record, and the server's name of the sort and the sum.
// - `width` is its share of the table, and about its smallest width in pixels.
// - `minWidth` keeps a badge or button whole when long figures take room from the other columns.
// - `isHidden` leaves it out until the user chooses it; `isSecondary` does so in a window under 1,280 px.
// - `exportLabel` heads its values in a file, when `label` describes what `render` shows.
// - `render(record)` replaces the formatted value with a string or an element.

const COLUMN_TYPES = {
  text: {width: 160},
  code: {width: 120, isBold: true},
  number: {width: 80, isNumeric: true, formatValue: formatQty},
  change: {width: 80, isNumeric: true, formatValue: formatQtyChange},
  money: {
    width: 110,
    isNumeric: true,
    formatValue: formatMoney,
    exportType: 'money',
  },
  price: {
    width: 110,
    isNumeric: true,
    formatValue: formatUnitPrice,
    exportType: 'price',
  },
  percent: {
    width: 110,
    isNumeric: true,
    formatValue: formatPercent,
    axisMax: 100,
  },
  date: {width: 110, formatValue: formatDate, exportType: 'date'},
  timestamp: {
    width: 150,
    formatValue: formatFullTimestamp,
    exportType: 'timestamp',
  },
};

/** Returns the column that shows a record's `status`, one of `statuses`, as a badge. */
export function createStatusColumn(statuses, overrides) {
  return {
    name: 'status',
    label: i18n.t('fields.status'),
    width: 115,
    minWidth: 112,
    isSortable: true,
    valueLabels: Object.fromEntries(
      statuses.map(status => [status, i18n.t(`status.${status}`)]),
    ),
    render: ({status}) => <StatusBadge status={status} />,
    ...overrides,
  };
}

/** Returns the `valueLabels` of a column from the object at the i18next `key`. */
export function getValueLabels(key) {
  return i18n.t(key, {returnObjects: true});
}

export function createCreatedAtColumn(overrides) {
  return {
    name: 'createdAt',
    label: i18n.t('lists:dates.created'),
    type: 'timestamp',
    isSortable: true,
    isHidden: true,
    ...overrides,
  };
}

export function createLineCountColumn(overrides) {
  return {
    name: 'lineCount',
    label: i18n.t('lines.title'),
    type: 'number',
    width: 64,
    isSortable: true,
    ...overrides,
  };
}

/** Returns the column of a record's `periodStart` to `periodEnd`. */
export function createPeriodColumn() {
  return {
    name: 'periodStart',
    label: i18n.t('billing:period'),
    type: 'date',
    width: 210,
    render: ({periodStart, periodEnd}) =>
      periodStart ? formatDateRange(periodStart, periodEnd) : '',
  };
}

export function createUnitColumn(overrides) {
  return {name: 'uom', label: i18n.t('lists:unit'), width: 56, ...overrides};
}

function DueDateCell({date, isOpen}) {
  const {today} = useWarehouse();
  const isLate = isOpen && date < today;
  return (
    <AppText numberOfLines={1} color={isLate ? tones.danger.text : undefined}>
      {joinDetails(formatDate(date), isLate && i18n.t('lists:late'))}
    </AppText>
  );
}

/** Returns the column of a due date, which is marked when it has passed and `isOpen(record)`. */
export function createDueDateColumn(
  isOpen,
  {name = 'dueDate', ...overrides} = {},
) {
  return {
    name,
    label: i18n.t('lists:dates.due'),
    type: 'date',
    width: 140,
    isSortable: true,
    render: record =>
      record[name] && (
        <DueDateCell date={record[name]} isOpen={isOpen(record)} />
      ),
    ...overrides,
  };
}

/**
 * Returns the `columns` that the user may see, with their type's defaults and `renderValue(record)`.
 * A falsy entry is skipped, and `label` defaults to the field's label.
 */
export function useColumns(columns = []) {
  const {isPermitted} = useSession();
  const {currency} = useWarehouse().company;
  return columns
    .filter(
      column =>
        column && (!column.permission || isPermitted(column.permission)),
    )
    .map(({type = 'text', ...declaration}) => {
      const column = {...COLUMN_TYPES[type], ...declaration};
      const {name, valueLabels, formatValue = String} = column;
      const formatCell = value =>
        isNil(value)
          ? ''
          : (valueLabels?.[value] ?? formatValue(value, currency));
      return {
        ...column,
        label: column.label ?? i18n.t(`fields.${name}`),
        formatCell,
        renderValue: column.render ?? (record => formatCell(get(record, name))),
      };
    });
}
