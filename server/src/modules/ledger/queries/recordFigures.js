import {applyDateRange} from '../../../records/filters.js';
import {fetchPage} from '../../../records/paging.js';

// What the pages of items, customers and suppliers read from the ledger.

/** Returns the quantity of `stock`, `{itemId}` or `{itemId, lotOrSerial}`, that was shipped since the date `from`, less customer returns. */
export async function sumSoldQty(db, {warehouseId, timeZone}, stock, from) {
  const {soldQty} = await db('ledger_entries')
    .where({...stock, warehouseId})
    .whereIn('category', ['sale', 'customerReturn'])
    .modify(applyDateRange, 'occurredAt', {from}, timeZone)
    .first(
      db.raw('COALESCE(SUM(IF(toBinId IS NULL, qty, -qty)), 0) AS soldQty'),
    );
  return soldQty;
}

/** Returns `[{binId, countedAt}]`: when `stock` was last counted in each bin. */
export function listLastCounts(db, stock, warehouseIds) {
  return db('stock_counts')
    .select('binId')
    .max({countedAt: 'occurredAt'})
    .where(stock)
    .whereIn('warehouseId', warehouseIds)
    .groupBy('binId');
}

export function listCustomerReturns(db, {warehouseId}, customerId, pageQuery) {
  const query = db({entry: 'ledger_entries'})
    .where('entry.type', 'return')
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
