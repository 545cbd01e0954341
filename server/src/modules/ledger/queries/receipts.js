import {selectByKeys} from '../../../database/bulk.js';
import {applyDateRange} from '../../../records/filters.js';
import {fetchPage} from '../../../records/paging.js';
import {readRow} from '../../../records/rows.js';
import {applySearch} from '../../../records/search.js';

/** A derived table of the receipts' ledger entries, as corrected. */
export const RECEIPT_LINES_SQL = `(
  SELECT original.id, txnId, type, refId, refLineId, original.itemId, occurredAt, toPalletCode,
    COALESCE(correction.lotOrSerial, original.lotOrSerial) AS lotOrSerial,
    COALESCE(correction.qty, original.qty) AS qty,
    COALESCE(correction.unitCost, original.unitCost) AS unitCost,
    COALESCE(correction.totalCost, valueChange + priceVariance) AS totalCost,
    correction.id IS NOT NULL AS isCorrected
  FROM ledger_entries AS original LEFT JOIN entry_corrections AS correction ON correction.id = original.id
  WHERE type = 'receipt') AS entry`;

export function findEntryCorrections(db, itemIds) {
  return selectByKeys(
    db,
    'SELECT * FROM entry_corrections WHERE itemId IN (?)',
    new Set(itemIds),
  );
}

/** Lists the lines of a purchase order's unreversed receipts, newest first. */
export async function listReceiptLines(db, orderId, pageQuery) {
  const query = db
    .select(
      'entry.id',
      'txnId',
      'itemId',
      'sku',
      'uom',
      'qty',
      'entry.unitCost',
      'lotOrSerial',
      'isCorrected',
      'entry.occurredAt',
      {
        itemName: 'items.name',
        palletCode: 'toPalletCode',
      },
    )
    .fromRaw(RECEIPT_LINES_SQL)
    .join('stock_txns AS txn', 'txn.id', 'txnId')
    .join('items', 'items.id', 'itemId')
    .where({'entry.refId': orderId, reversedById: null})
    .modify(
      applySearch,
      [
        'sku',
        'items.name',
        ...['lotOrSerial', 'toPalletCode'].map(
          column => `${column} COLLATE utf8mb4_unicode_ci`,
        ),
      ],
      pageQuery.search,
    );
  const page = await fetchPage(
    query,
    {columns: ['entry.id'], direction: 'desc'},
    pageQuery,
  );
  page.data.forEach(row =>
    readRow(row, {
      lotOrSerial: 'optionalCode',
      palletCode: 'optionalCode',
      isCorrected: 'boolean',
    }),
  );
  return page;
}

/** An entry's cost: unrounded where its `unitCost` is exact, and as posted where that is a rounded share of a pack's. */
const RECEIPT_VALUE_SQL =
  'IF(ROUND(qty * unitCost, 4) = totalCost, qty * unitCost, totalCost)';

/** Returns the unreversed receipts of the date range, numbered per purchase order. The first has its freight. */
export function listReceiptHeaders(db, scope, dateRange) {
  const restrictDates = query =>
    applyDateRange(query, 'occurredAt', dateRange, scope.timeZone);
  const orderIds = db('stock_txns')
    .select('refId')
    .where({warehouseId: scope.warehouseId, status: 'posted', type: 'receipt'})
    .modify(restrictDates);
  // A reversed receipt keeps its ordinal, so that the numbers of later bills never change.
  const receipts = db.raw(
    `(SELECT id, refId, occurredAt, reversedById, lineCount, value,
        ROW_NUMBER() OVER earlier AS ordinal, SUM(reversedById IS NULL) OVER earlier = 1 AS isFirst,
        SUM(IF(reversedById IS NULL, value, 0)) OVER earlier - value AS priorValue
      FROM (
        SELECT txnId, MIN(id) AS firstEntryId, COUNT(DISTINCT IF(qty > 0, refLineId, NULL)) AS lineCount, SUM(${RECEIPT_VALUE_SQL}) AS value
        FROM ${RECEIPT_LINES_SQL} WHERE refId IN ? GROUP BY txnId
      ) AS sums JOIN stock_txns ON id = txnId
      WINDOW earlier AS (PARTITION BY refId ORDER BY firstEntryId)) AS receipt`,
    [orderIds],
  );
  return db
    .select(
      db.raw(
        `receipt.id, CONCAT(number, '-R', ordinal) AS number, number AS reference, supplierId AS partnerId,
         occurredAt, 0 AS discountPct, paymentDays, IF(isFirst, freightAmount, 0) AS freightAmount,
        receipt.lineCount + (isFirst AND freightAmount > 0) AS lineCount, CAST(value AS CHAR) AS value, CAST(priorValue AS CHAR) AS priorValue`,
      ),
    )
    .from(receipts)
    .join('purchase_orders', 'purchase_orders.id', 'refId')
    .whereNull('reversedById')
    .where('receipt.lineCount', '>', 0)
    .modify(restrictDates)
    .orderBy(['occurredAt', 'refId', 'ordinal']);
}

export function selectReceiptLines(db, txnIds) {
  return db
    .fromRaw(RECEIPT_LINES_SQL)
    .select('itemId', {
      documentId: 'txnId',
      unitPrice: 'unitCost',
      value: db.raw(`CAST(SUM(${RECEIPT_VALUE_SQL}) AS CHAR)`),
    })
    .sum({qty: 'qty'})
    .min({position: 'id'})
    .whereIn('txnId', txnIds)
    .where('qty', '>', 0)
    .groupBy('txnId', 'refLineId', 'itemId', 'unitCost');
}
