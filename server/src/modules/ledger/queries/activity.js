import {addDays} from '@aisleworks/domain/common/dates.js';
import {dateField} from '@aisleworks/domain/common/fields.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {
  ACTIVITY_DAY_COUNT,
  ACTIVITY_TYPES,
} from '@aisleworks/domain/features/overview/figures.js';
import {range} from 'es-toolkit';
import {z} from 'zod';
import {applyDateRange} from '../../../records/filters.js';
import {selectColumns} from '../../../records/rows.js';
import {applySearch} from '../../../records/search.js';
import {fetchSortedPage} from '../../../records/sorting.js';
import {fetchTotals} from '../../../records/totals.js';

function createOrderLookups(orderTable, partner) {
  return {
    orderNumber: ['refId', orderTable, 'number'],
    partnerName: [
      'refId',
      orderTable,
      `(SELECT name FROM ${partner}s WHERE id = referenced.${partner}Id)`,
    ],
  };
}

const ORDER_LOOKUPS = {
  receipt: createOrderLookups('purchase_orders', 'supplier'),
  shipment: createOrderLookups('sales_orders', 'customer'),
};

/** Restricts `query` to the transactions of `type` that occurred on `date` and were not reversed. */
function applyActivityFilter(query, {warehouseId, timeZone}, {type, date}) {
  query
    .where({warehouseId, type, status: 'posted', reversedById: null})
    .modify(applyDateRange, 'occurredAt', {from: date, to: date}, timeZone);
}

export async function countDailyActivity(db, scope, {to = scope.today}) {
  const selectDay = date =>
    db.select(
      db.raw('? AS date', [date]),
      ...ACTIVITY_TYPES.map(type =>
        db('stock_txns')
          .modify(applyActivityFilter, scope, {type, date})
          .count()
          .as(`${type}Count`),
      ),
    );
  const dayQueries = range(ACTIVITY_DAY_COUNT).map(index =>
    selectDay(addDays(to, -index)),
  );
  return {days: await db.unionAll(dayQueries, true).orderBy('date', 'desc')};
}

function selectDayActivity(db, {type, date, ...scope}) {
  return db
    .from(
      selectColumns(db, {
        table: 'stock_txns',
        columns: ['id', 'refId', 'occurredAt', 'postedAt'],
        lookups: {
          ...ORDER_LOOKUPS[type],
          userName: createUserNameLookup('userId'),
        },
      })
        .select(
          db('ledger_entries')
            .countDistinct('itemId')
            .whereRaw('txnId = stock_txns.id')
            .as('itemCount'),
        )
        .modify(applyActivityFilter, scope, {type, date})
        .as('activity'),
    )
    .modify(
      applySearch,
      ['orderNumber', 'partnerName', 'userName'],
      scope.search,
    );
}

const ORDERS = {
  sorts: {
    occurredAt: {},
    orderNumber: {},
    partnerName: {},
    userName: {},
    itemCount: {},
  },
  keyColumns: ['id'],
  defaultOrder: {columns: ['occurredAt', 'id'], direction: 'desc'},
};

export const DAY_ACTIVITY_LIST = {
  summary: 'List the receipts or shipments of one day',
  queryShape: {type: z.enum(ACTIVITY_TYPES), date: dateField},
  sortNames: Object.keys(ORDERS.sorts),
  listRows: (db, filters) =>
    fetchSortedPage(
      db,
      selectDayActivity(db, filters).select('*'),
      ORDERS,
      filters,
    ),
  sumRows: (db, filters) => fetchTotals(db, selectDayActivity(db, filters)),
};
