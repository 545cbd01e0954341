import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {noop} from 'es-toolkit';
import {z} from 'zod';
import {fetchPage} from '../../../records/paging.js';
import {buildIdMatch, buildRecordSearch} from '../../../records/search.js';
import {fetchTotals} from '../../../records/totals.js';
import {RECEIPT_LINES_SQL} from './receipts.js';

function selectReceipts(db) {
  return db({receipt: 'stock_txns'}).where({
    'receipt.type': 'receipt',
    'receipt.status': 'posted',
    'receipt.reversedById': null,
  });
}

/** Returns the `receivedItems` of `allocateLandedCost` for the unreversed ones of `receiptIds`. */
export function listReceivedItems(db, receiptIds) {
  return selectReceipts(db)
    .joinRaw(`JOIN ${RECEIPT_LINES_SQL} ON txnId = receipt.id AND qty > 0`)
    .join('items', 'items.id', 'itemId')
    .whereIn('receipt.id', receiptIds)
    .select({receiptId: 'txnId'}, 'itemId', 'sku')
    .select(
      db.raw(
        'SUM(totalCost) AS value, SUM(qty) AS quantity, SUM(qty * weightKg) AS weight',
      ),
    )
    .groupBy('txnId', 'itemId', 'sku')
    .orderByRaw('MIN(entry.id)');
}

const ORDER_SEARCH = {
  table: 'purchase_orders',
  lookups: {supplierName: ['supplierId', 'suppliers', 'name']},
  searchColumns: ['number', 'supplierName'],
};

/** Orders are matched first, so that a search does not read the order and supplier of every receipt. */
async function buildListFilter(db, {warehouseId, orderId, search}) {
  const orderQuery = db('purchase_orders')
    .select('id')
    .where({warehouseId})
    .modify(await buildRecordSearch(db, ORDER_SEARCH, search));
  const {applyCondition = noop} = search
    ? await buildIdMatch('receipt.refId', orderQuery)
    : {};
  return query =>
    query
      .where('receipt.warehouseId', warehouseId)
      .where(orderId ? {'receipt.refId': orderId} : {})
      .modify(applyCondition);
}

export const RECEIPT_LIST = {
  summary: 'List the receipts that can take freight or duty, newest first',
  permission: 'audit',
  queryShape: {orderId: idField.optional()},
  recordSchema: z.object({
    id: idField,
    orderNumber: z.string().nullable(),
    supplierName: z.string().nullable(),
    occurredAt: timestampField,
    totalCost: z.number(),
    landedCost: z.number(),
  }),
  async listRows(db, filters) {
    return fetchPage(
      selectReceipts(db)
        .modify(await buildListFilter(db, filters))
        .leftJoin({orders: 'purchase_orders'}, 'orders.id', 'receipt.refId')
        .leftJoin('suppliers', 'suppliers.id', 'orders.supplierId')
        .select('receipt.id', 'receipt.occurredAt', {
          orderNumber: 'orders.number',
          supplierName: 'suppliers.name',
          totalCost: db
            .sum('totalCost')
            .fromRaw(RECEIPT_LINES_SQL)
            .whereRaw('txnId = receipt.id'),
          landedCost: db('ledger_entries')
            .select(db.raw('COALESCE(SUM(valueChange + priceVariance), 0)'))
            .whereRaw("category = 'landedCost' AND refLineId = receipt.id"),
        }),
      {columns: ['receipt.occurredAt', 'receipt.id'], direction: 'desc'},
      filters,
    );
  },
  sumRows: async (db, filters) =>
    fetchTotals(
      db,
      selectReceipts(db).modify(await buildListFilter(db, filters)),
    ),
};
