import {AMENDING_TYPES} from '@aisleworks/domain/ledger/records.js';
import {selectByKeys} from '../../../database/bulk.js';
import {buildKeywordList} from '../../../database/runSql.js';

/** Returns the first `limit` of the committed entries in the id `ranges`, as `{id, postedAt}`. */
export function listEntryIds(db, ranges, limit) {
  return db('ledger_entries')
    .select('id', 'postedAt')
    .where(anyRange =>
      ranges.forEach(({firstId, lastId}) =>
        anyRange.orWhereBetween('id', [firstId, lastId]),
      ),
    )
    .orderBy('id')
    .limit(limit);
}

const buildLocationSql = side =>
  `IF(${side}Bin.kind = 'transit', 'transit', ${side}Bin.warehouseId)`;

/**
 * Returns the entries `ids`, except moves within one location. `originalOccurredAt` is the time of
 * the transaction that an entry reverses or corrects.
 */
export function findRollupEntries(db, ids) {
  return selectByKeys(
    db,
    `SELECT entry.id, entry.type, entry.category, entry.warehouseId, entry.itemId, entry.qty, entry.valueChange,
       entry.priceVariance, entry.refId, entry.refLineId, entry.occurredAt,
       ${buildLocationSql('from')} AS fromLocation, ${buildLocationSql('to')} AS toLocation,
       (SELECT COALESCE(items.category, '') FROM items WHERE items.id = entry.itemId) AS itemCategory,
       CASE entry.refType WHEN 'salesOrder' THEN (SELECT customerId FROM sales_orders WHERE id = entry.refId)
         WHEN 'warrantyClaim' THEN (SELECT customerId FROM warranty_claims WHERE id = entry.refId) END AS customerId,
       IF(entry.type IN (${buildKeywordList(AMENDING_TYPES)}), (SELECT original.occurredAt FROM stock_txns AS txn
         JOIN stock_txns AS original ON original.id = txn.refId WHERE txn.id = entry.txnId), NULL) AS originalOccurredAt
     FROM ledger_entries AS entry
     LEFT JOIN bins AS fromBin ON fromBin.id = entry.fromBinId
     LEFT JOIN bins AS toBin ON toBin.id = entry.toBinId
     WHERE entry.id IN (?) AND (${buildLocationSql('from')} = ${buildLocationSql('to')}) IS NOT TRUE`,
    ids,
  );
}
