import {hasFleet} from '@aisleworks/domain/features/company/featureUsage.js';
import {TRANSIT} from '@aisleworks/domain/features/journal/stockChanges.js';
import {
  getLastTwelveMonths,
  IDLE_DAY_COUNTS,
} from '@aisleworks/domain/features/reports/figures.js';
import {getMonthToDate} from '../../../components/form/DateRangeFields.jsx';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createChoiceFilter,
  createCustomerFilter,
  createItemFilter,
  createSupplierFilter,
} from '../../../components/lists/commonFilters.js';
import i18n from '../../../locales/i18n.js';

const listFigures = (type, names, options) =>
  names.map(name => ({name, type, ...options}));

function createFilter(name, valueLabels) {
  return createChoiceFilter({
    name,
    label: i18n.t(`reports:filters.${name}`),
    valueLabels,
  });
}

const listCategoryFilters = () => [
  createCategoryFilter(),
  createFilter('uncategorized', {true: i18n.t('reports:noCategory')}),
];

export function listStockFilters(state) {
  return [
    createFilter('location', {
      ...Object.fromEntries(
        state.list('warehouses').map(({id, name}) => [id, name]),
      ),
      [TRANSIT]: i18n.t('reports:transit'),
    }),
    ...listCategoryFilters(),
  ];
}

const createRecordRoute =
  screen =>
  ({id}) =>
    id ? [screen, {id}] : undefined;
const getItemRoute = createRecordRoute('Item');
const QTY_COLUMNS = [
  {name: 'qty', type: 'number'},
  {name: 'uom', width: 56, isSecondary: true},
];
const COST_PERMISSION = {permission: 'viewCosts'};

/** See createReportScreen.jsx. */
export const REPORTS = [
  {
    name: 'sales',
    screen: 'SalesReport',
    section: 'orders',
    icon: 'chart-bar',
    permission: 'viewSales',
    url: '/reports/sales',
    isPerWarehouse: true,
    getDefaultPeriod: getLastTwelveMonths,
    figures: [
      {name: 'revenue', type: 'money'},
      ...listFigures('money', ['costOfSales', 'margin'], COST_PERMISSION),
      {name: 'marginPct', type: 'percent', ...COST_PERMISSION},
    ],
    chartFigures: ['revenue', 'margin'],
    listFilters: () => [
      createCustomerFilter(),
      createItemFilter(),
      ...listCategoryFilters(),
    ],
    views: {
      month: {nextView: 'customer'},
      customer: {nextView: 'item'},
      category: {nextView: 'item'},
      item: {nextView: 'order', details: QTY_COLUMNS},
      order: {
        getRoute: createRecordRoute('SalesOrder'),
        details: [{name: 'shippedAt', type: 'timestamp'}],
      },
    },
  },
  {
    name: 'deliveries',
    screen: 'DeliveryReport',
    section: 'orders',
    icon: 'truck-check-outline',
    permission: 'viewSales',
    url: '/reports/deliveries',
    isPerWarehouse: true,
    getDefaultPeriod: getLastTwelveMonths,
    figures: [
      {name: 'ratedCount', labelName: 'orderCount', type: 'number'},
      ...listFigures('percent', ['onTimePct', 'inFullPct', 'onTimeInFullPct']),
    ],
    chartFigures: ['onTimeInFullPct'],
    listFilters: () => [createCustomerFilter()],
    views: {
      month: {nextView: 'customer'},
      customer: {nextView: 'order'},
      order: {
        getRoute: createRecordRoute('SalesOrder'),
        sort: 'onTimeInFullPct',
        details: [
          {name: 'dueDate', type: 'date'},
          {name: 'shippedAt', type: 'timestamp', isSecondary: true},
        ],
      },
    },
  },
  {
    name: 'suppliers',
    screen: 'SupplierReport',
    section: 'orders',
    icon: 'factory',
    permission: 'viewPurchasing',
    url: '/reports/suppliers',
    isPerWarehouse: true,
    getDefaultPeriod: getLastTwelveMonths,
    figures: [
      {name: 'ratedCount', labelName: 'lineCount', type: 'number'},
      ...listFigures('percent', ['onTimePct', 'inFullPct']),
      {name: 'receivedValue', type: 'money'},
    ],
    chartFigures: ['onTimePct', 'inFullPct'],
    listFilters: () => [createSupplierFilter()],
    views: {
      supplier: {nextView: 'order'},
      month: {nextView: 'supplier'},
      order: {getRoute: createRecordRoute('PurchaseOrder'), sort: 'onTimePct'},
    },
  },
  {
    name: 'fleet',
    screen: 'FleetReport',
    section: 'orders',
    icon: 'calendar-clock-outline',
    permission: 'manage',
    isVisible: hasFleet,
    url: '/reports/rental-units',
    isPerWarehouse: true,
    getDefaultPeriod: getLastTwelveMonths,
    figures: [
      ...listFigures('number', ['fleetDayCount', 'outDayCount'], {width: 110}),
      {name: 'utilizationPct', type: 'percent'},
      {name: 'revenue', type: 'money'},
    ],
    chartFigures: ['utilizationPct'],
    listFilters: () => [createItemFilter()],
    views: {
      unit: {
        getRoute: ({unitId}) =>
          unitId ? ['RentalUnit', {id: unitId}] : undefined,
      },
      item: {nextView: 'unit'},
    },
  },
  {
    name: 'stockValue',
    screen: 'StockValueReport',
    section: 'stock',
    icon: 'scale-balance',
    ...COST_PERMISSION,
    url: '/reports/stock-value',
    getDefaultPeriod: getMonthToDate,
    figures: listFigures('money', [
      'openingValue',
      'inValue',
      'outValue',
      'movedValue',
      'closingValue',
    ]),
    chartFigures: ['closingValue', 'openingValue'],
    listFilters: listStockFilters,
    views: {
      location: {nextView: 'category'},
      category: {getRoute: (row, params) => ['Valuation', params]},
    },
  },
  {
    name: 'turns',
    screen: 'TurnsReport',
    section: 'stock',
    icon: 'autorenew',
    ...COST_PERMISSION,
    url: '/reports/stock-turns',
    getDefaultPeriod: getLastTwelveMonths,
    figures: [
      ...listFigures('money', ['averageValue', 'usedValue']),
      ...listFigures('number', ['turns', 'daysOnHand'], {width: 110}),
    ],
    chartFigures: ['turns'],
    listFilters: listStockFilters,
    views: {
      category: {nextView: 'item'},
      location: {nextView: 'category'},
      item: {getRoute: getItemRoute, hasFixedOrder: true},
    },
  },
  {
    name: 'ageing',
    screen: 'AgeingReport',
    section: 'stock',
    icon: 'timer-sand',
    ...COST_PERMISSION,
    url: '/reports/stock-ageing',
    figures: [{name: 'stockValue', type: 'money'}],
    listFilters: () => [createFilter('age', getValueLabels('reports:ages'))],
    views: {
      age: {nextView: 'item'},
      item: {
        getRoute: getItemRoute,
        details: [{name: 'arrivedOn', type: 'date'}, ...QTY_COLUMNS],
      },
    },
  },
  {
    name: 'deadStock',
    screen: 'DeadStockReport',
    section: 'stock',
    icon: 'archive-clock-outline',
    ...COST_PERMISSION,
    url: '/reports/dead-stock',
    figures: [{name: 'stockValue', type: 'money'}],
    listFilters: () => [
      createFilter(
        'idleDays',
        Object.fromEntries(
          IDLE_DAY_COUNTS.map(dayCount => [
            dayCount,
            i18n.t('reports:dayCount', {dayCount}),
          ]),
        ),
      ),
      ...listCategoryFilters(),
    ],
    views: {
      item: {
        getRoute: getItemRoute,
        details: [{name: 'idleSince', type: 'date'}, ...QTY_COLUMNS],
      },
    },
  },
  {
    name: 'uncostedStock',
    screen: 'UncostedStockReport',
    section: 'monthEnd',
    icon: 'tag-off-outline',
    ...COST_PERMISSION,
    url: '/reports/uncosted-stock',
    figures: [{name: 'qty', type: 'number'}],
    listFilters: listCategoryFilters,
    views: {
      item: {getRoute: getItemRoute, details: [{name: 'uom', width: 56}]},
    },
  },
];
