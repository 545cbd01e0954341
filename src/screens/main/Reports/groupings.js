import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getMonthStart,
} from '@aisleworks/domain/common/dates.js';
import dayjs from 'dayjs';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import i18n from '../../../locales/i18n.js';

// A grouping is a value of a report's `groupBy`. `getLabel(row)` names a row, `listColumns()` returns the
// columns before the figures, and `getParams(row, period)` the route params that narrow a report to a row.

function createGrouping(
  name,
  {field = 'name', getLabel, getParams, getLabels},
) {
  return {
    getLabel,
    getParams,
    listColumns: () => [
      {
        name: field,
        label: i18n.t(`reports:groupings.${name}`),
        width: 190,
        isBold: true,
        valueLabels: getLabels?.(),
        render: getLabel,
      },
    ],
  };
}

const getName = row => row.name;
const getItemName = row => row.name ?? i18n.t('reports:noItem');

export const GROUPINGS = {
  month: createGrouping('month', {
    field: 'id',
    getLabel: row => dayjs(row.id).format('MMMM YYYY'),
    getParams: ({id}, {from, to}) => ({
      from: getLaterDate(from, getMonthStart(id)),
      to: getEarlierDate(to, addDays(getMonthStart(id, 1), -1)),
    }),
  }),
  customer: createGrouping('customer', {
    getLabel: getName,
    getParams: row => ({customerId: row.id}),
  }),
  supplier: createGrouping('supplier', {
    getLabel: getName,
    getParams: row => ({supplierId: row.id}),
  }),
  category: createGrouping('category', {
    field: 'id',
    getLabel: row => row.id || i18n.t('reports:noCategory'),
    getParams: row => (row.id ? {category: row.id} : {uncategorized: 'true'}),
  }),
  location: createGrouping('location', {
    getLabel: getName,
    getParams: row => ({location: row.id}),
  }),
  age: createGrouping('age', {
    field: 'id',
    getLabel: row => i18n.t(`reports:ages.${row.id}`),
    getLabels: () => getValueLabels('reports:ages'),
    getParams: row => ({age: row.id}),
  }),
  order: createGrouping('order', {
    getLabel: row => row.name ?? i18n.t('reports:noOrder'),
  }),
  unit: {
    getLabel: row => row.serial,
    listColumns: () => [
      {name: 'serial', type: 'code'},
      {name: 'itemName', width: 200},
    ],
  },
  item: {
    getLabel: getItemName,
    getParams: row => row.id && {itemId: row.id},
    listColumns: () => [
      {name: 'sku', type: 'code'},
      {
        name: 'name',
        label: i18n.t('fields.itemName'),
        width: 200,
        render: getItemName,
      },
    ],
  },
};
