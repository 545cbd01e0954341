import {pick} from 'es-toolkit';
import {getMonthToDate} from '../../../components/form/DateRangeFields.jsx';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import i18n from '../../../locales/i18n.js';
import {formatMoney} from '../../../utils/format.js';
import {createCategoryColumn} from '../Stock/createCategoryColumn.js';

export function listAccountColumns() {
  return [
    {
      name: 'account',
      label: i18n.t('journal:account'),
      isBold: true,
      valueLabels: getValueLabels('journal:accounts'),
    },
    {name: 'accountCode', label: i18n.t('journal:accountCode'), width: 110},
  ];
}

const ACCOUNT_VIEW = {
  hasFixedOrder: true,
  getLabel: row => i18n.t(`journal:accounts.${row.account}`),
  listColumns: listAccountColumns,
  getParams: row => pick(row, ['account', 'category']),
  getRoute: (row, params) => ['JournalEntries', params],
};

export default {
  name: 'journal',
  screen: 'Journal',
  section: 'monthEnd',
  icon: 'book-open-variant',
  permission: 'account',
  url: '/journal',
  getDefaultPeriod: getMonthToDate,
  getKey: row => `${row.category}:${row.account}`,
  figures: [
    ...['debit', 'credit'].map(name => ({
      name,
      type: 'money',
      formatValue: (amount, currency) =>
        amount === 0 ? '' : formatMoney(amount, currency),
    })),
    {name: 'balance', type: 'money', isHidden: true},
  ],
  chartFigures: ['balance'],
  pageAmounts: {
    openingValue: 'journal:openingInventory',
    closingValue: 'journal:closingInventory',
  },
  chartView: 'account',
  views: {
    category: {
      ...ACCOUNT_VIEW,
      listColumns: () => [createCategoryColumn(), ...listAccountColumns()],
    },
    account: ACCOUNT_VIEW,
  },
};
