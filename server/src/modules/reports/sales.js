import {defineFilters, ID_FILTER} from '../../records/filters.js';
import {CATEGORY_FILTERS} from '../journal/valuation.js';
import {
  applyWarehouseScope,
  createOrderLookup,
  CUSTOMER_LOOKUP,
  groupRows,
  ITEM_LOOKUP,
  WAREHOUSE_SCOPE_SHAPE,
} from './groupings.js';

const {filterShape, applyFilters} = defineFilters({
  ...CATEGORY_FILTERS,
  customerId: ID_FILTER,
  itemId: ID_FILTER,
});

const SUMS = {revenue: 'SUM(revenue)', costOfSales: 'SUM(costOfSales)'};

/** `index` is in the order of the groups, so that MySQL needs no temporary table. */
function selectSales(db, filters, index) {
  const isSelective = filters.customerId || filters.itemId;
  return db
    .fromRaw(`rollup_sales ${isSelective ? '' : `FORCE INDEX (${index})`}`)
    .whereBetween('bookedOn', [filters.from, filters.to])
    .modify(applyWarehouseScope, filters)
    .modify(applyFilters, filters);
}

function selectDailySales(db, filters) {
  return db.from(
    selectSales(db, filters, 'rollup_sales_date')
      .select('bookedOn', 'itemCategory')
      .sum({revenue: 'revenue', costOfSales: 'costOfSales'})
      .groupBy('bookedOn', 'itemCategory')
      .as('days'),
  );
}

function createGrouping(selectSums, options) {
  return {
    selectRows: (db, filters) =>
      db
        .from(selectSums(db, filters).as('sums'))
        .select('sums.*', db.raw('revenue - costOfSales AS margin')),
    ...options,
  };
}

export const SALES_REPORT = {
  summary: 'Report revenue before tax, cost of sales and margin',
  permission: 'sell',
  filterShape: {...filterShape, ...WAREHOUSE_SCOPE_SHAPE},
  sums: ['revenue', 'costOfSales', 'margin'],
  ratios: ['marginPct'],
  groupings: {
    month: createGrouping(
      (db, filters) =>
        groupRows(selectDailySales(db, filters), 'LEFT(bookedOn, 7)', SUMS),
      {order: ['id']},
    ),
    category: createGrouping((db, filters) =>
      groupRows(selectDailySales(db, filters), 'itemCategory', SUMS),
    ),
    customer: createGrouping(
      (db, filters) =>
        groupRows(
          selectSales(db, filters, 'rollup_sales_customer'),
          'customerId',
          SUMS,
        ),
      {lookup: CUSTOMER_LOOKUP},
    ),
    item: createGrouping(
      (db, filters) =>
        groupRows(selectSales(db, filters, 'PRIMARY'), 'itemId', {
          ...SUMS,
          qty: 'SUM(qty)',
        }),
      {lookup: ITEM_LOOKUP},
    ),
    order: createGrouping(
      (db, filters) =>
        groupRows(
          selectSales(db, filters, 'rollup_sales_customer').groupBy(
            'customerId',
          ),
          'orderId',
          SUMS,
        ),
      {lookup: createOrderLookup('sales_orders', 'shippedAt')},
    ),
  },
};
