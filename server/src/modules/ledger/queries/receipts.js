import {applyDateRange} from '../../../records/filters.js';

/** Returns the unreversed receipts of the date range, numbered per purchase order. */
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
        ROW_NUMBER() OVER earlier AS ordinal,
        SUM(IF(reversedById IS NULL, value, 0)) OVER earlier - value AS priorValue
      FROM (
        SELECT txnId, MIN(id) AS firstEntryId, COUNT(DISTINCT refLineId) AS lineCount, SUM(qty * unitCost) AS value
        FROM ledger_entries WHERE type = 'receipt' AND refId IN ? GROUP BY txnId
      ) AS sums JOIN stock_txns ON id = txnId
      WINDOW earlier AS (PARTITION BY refId ORDER BY firstEntryId)) AS receipt`,
    [orderIds],
  );
  return db
    .select(
      db.raw(
        `receipt.id, CONCAT(number, '-R', ordinal) AS number, number AS reference, supplierId AS partnerId,
         occurredAt, 0 AS discountPct, receipt.lineCount, CAST(value AS CHAR) AS value, CAST(priorValue AS CHAR) AS priorValue`,
      ),
    )
    .from(receipts)
    .join('purchase_orders', 'purchase_orders.id', 'refId')
    .whereNull('reversedById')
    .modify(restrictDates)
    .orderBy(['occurredAt', 'refId', 'ordinal']);
}

export function selectReceiptLines(db, txnIds) {
  return db('ledger_entries')
    .select('itemId', {documentId: 'txnId', unitPrice: 'unitCost'})
    .sum({qty: 'qty'})
    .min({position: 'id'})
    .whereIn('txnId', txnIds)
    .groupBy('txnId', 'refLineId', 'itemId', 'unitCost');
}
