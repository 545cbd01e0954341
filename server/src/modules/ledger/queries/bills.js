import {applyDateRange} from '../../../records/filters.js';
import {RECEIPT_LINES_SQL} from './receipts.js';

/** By transaction type: the derived table of its entries, and the letter in its number. */
const BILL_SOURCES = {
  receipt: {linesSql: RECEIPT_LINES_SQL, letter: 'R'},
  return: {
    linesSql: `(
      SELECT id, txnId, refId, refLineId, itemId, qty, unitCost, -(valueChange + priceVariance) AS totalCost
      FROM ledger_entries WHERE type = 'return') AS entry`,
    letter: 'C',
  },
};

export const BILL_TYPES = Object.keys(BILL_SOURCES);

/** An entry's cost: unrounded where its `unitCost` is exact, and as posted where that is a rounded share of a pack's. */
const VALUE_SQL =
  'IF(ROUND(qty * unitCost, 4) = totalCost, qty * unitCost, totalCost)';

/**
 * Selects the receipts or supplier returns of `orderIds`, a list or a subquery, numbered per purchase order. One that
 * was reversed or corrected to nothing `isVoid`, and keeps its number. The first other receipt has the freight.
 */
export function selectBillHeaders(db, type, orderIds) {
  const {linesSql, letter} = BILL_SOURCES[type];
  const sums = db
    .fromRaw(linesSql)
    .select(
      db.raw(
        `txnId, MIN(id) AS firstEntryId, COUNT(DISTINCT IF(qty > 0, refLineId, NULL)) AS lineCount, SUM(${VALUE_SQL}) AS value`,
      ),
    )
    .whereIn('refId', orderIds)
    .groupBy('txnId');
  const bills = db.raw(
    `(SELECT id, type, refId, occurredAt, postedAt, lineCount, value, ROW_NUMBER() OVER earlier AS ordinal,
        reversedById IS NOT NULL OR lineCount = 0 AS isVoid,
        SUM(type = 'receipt' AND reversedById IS NULL AND lineCount > 0) OVER earlier = 1 AS isFirst,
        SUM(IF(reversedById IS NULL, value, 0)) OVER earlier - value AS priorValue
      FROM ? AS sums JOIN stock_txns ON id = txnId
      WINDOW earlier AS (PARTITION BY refId ORDER BY firstEntryId)) AS bill`,
    [sums],
  );
  return db
    .select(
      db.raw(
        `bill.id, type, CONCAT(number, '-${letter}', ordinal) AS number, number AS reference, refId AS orderId,
         supplierId AS partnerId, warehouseId, occurredAt, postedAt, isVoid, paymentDays,
         IF(isFirst, freightAmount, 0) AS freightAmount, bill.lineCount + (isFirst AND freightAmount > 0) AS lineCount,
         CAST(value AS CHAR) AS value, CAST(priorValue AS CHAR) AS priorValue`,
      ),
    )
    .from(bills)
    .join('purchase_orders', 'purchase_orders.id', 'refId')
    .orderBy(['occurredAt', 'refId', 'ordinal']);
}

/** Returns the `selectBillHeaders` of the receipts in the date range that are not void. */
export function listReceiptHeaders(db, scope, dateRange) {
  const restrictDates = query =>
    applyDateRange(query, 'occurredAt', dateRange, scope.timeZone);
  const orderIds = db('stock_txns')
    .select('refId')
    .where({warehouseId: scope.warehouseId, status: 'posted', type: 'receipt'})
    .modify(restrictDates);
  return selectBillHeaders(db, 'receipt', orderIds)
    .where({isVoid: false})
    .modify(restrictDates);
}

export function selectBillLines(db, type, txnIds) {
  return db
    .fromRaw(BILL_SOURCES[type].linesSql)
    .select('itemId', {
      documentId: 'txnId',
      unitPrice: 'unitCost',
      value: db.raw(`CAST(SUM(${VALUE_SQL}) AS CHAR)`),
    })
    .sum({qty: 'qty'})
    .min({position: 'id'})
    .whereIn('txnId', txnIds)
    .where('qty', '>', 0)
    .groupBy('txnId', 'refLineId', 'itemId', 'unitCost');
}
