import {queryInChunks} from '../../../database/bulk.js';
import {applyDateRange} from '../../../records/filters.js';
import {fetchPage} from '../../../records/paging.js';
import {RECEIPT_LINES_SQL} from './receipts.js';

// What the pages of items, customers and suppliers read from the ledger.

function selectUnreversedEntries(
  db,
  type,
  tableSql = 'ledger_entries AS entry',
) {
  return db
    .fromRaw(tableSql)
    .join('stock_txns AS txn', 'txn.id', 'txnId')
    .where('entry.type', type)
    .whereNull('reversedById');
}

/** Returns the quantity of an item that was shipped since the date `from`, less customer returns. */
export async function sumSoldQty(db, {warehouseId, timeZone}, itemId, from) {
  const {soldQty} = await db('ledger_entries')
    .where({itemId, warehouseId})
    .whereIn('category', ['sale', 'customerReturn'])
    .modify(applyDateRange, 'occurredAt', {from}, timeZone)
    .first(
      db.raw('COALESCE(SUM(IF(toBinId IS NULL, qty, -qty)), 0) AS soldQty'),
    );
  return soldQty;
}

/** Returns `[{binId, countedAt}]`: when the item was last counted in each bin. */
export function listLastCounts(db, itemId, warehouseIds) {
  return db('stock_counts')
    .select('binId')
    .max({countedAt: 'occurredAt'})
    .where({itemId})
    .whereIn('warehouseId', warehouseIds)
    .groupBy('binId');
}

export function listCustomerReturns(db, {warehouseId}, customerId, pageQuery) {
  const query = selectUnreversedEntries(db, 'return')
    .join('sales_orders', 'sales_orders.id', 'entry.refId')
    .join('items', 'items.id', 'itemId')
    .where({customerId, 'sales_orders.warehouseId': warehouseId})
    .select(
      'entry.id',
      'entry.occurredAt',
      'itemId',
      'sku',
      'uom',
      'entry.qty',
      {
        orderId: 'entry.refId',
        orderNumber: 'number',
        itemName: 'items.name',
        lotOrSerial: db.raw("NULLIF(lotOrSerial, '')"),
      },
    );
  return fetchPage(
    query,
    {columns: ['entry.id'], direction: 'desc'},
    pageQuery,
  );
}

/** Returns `[{refLineId, occurredAt, qty}]`: the unreversed receipts of the purchase orders `orderIds`. */
export function listLineReceipts(db, orderIds) {
  return queryInChunks(orderIds, ids =>
    selectUnreversedEntries(db, 'receipt', RECEIPT_LINES_SQL)
      .select('refLineId', 'entry.occurredAt')
      .sum({qty: 'entry.qty'})
      .whereIn('entry.refId', ids)
      .groupBy('refLineId', 'entry.occurredAt'),
  );
}
