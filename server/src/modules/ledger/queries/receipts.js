import {selectByKeys} from '../../../database/bulk.js';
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
      'entry.totalCost',
      'refLineId',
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
      ['sku', 'items.name', 'lotOrSerial', 'toPalletCode'],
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
