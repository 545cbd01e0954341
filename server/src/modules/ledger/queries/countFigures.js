import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {runSql} from '../../../database/runSql.js';

/** Returns `[{itemId, movedValue}]` for the items that the warehouse holds, or has shipped or consumed since `startTime`. */
export function sumMovedValues(db, warehouseId, startTime) {
  return runSql(
    db,
    `SELECT itemId, GREATEST(SUM(movedValue), 0) AS movedValue FROM (
       SELECT itemId, -SUM(valueChange) AS movedValue FROM ledger_entries USE INDEX ()
       WHERE warehouseId = ? AND occurredAt >= ? AND category IN ('sale', 'customerReturn', 'consumption') GROUP BY itemId
       UNION ALL SELECT DISTINCT itemId, 0 FROM stock_balances WHERE warehouseId = ?
     ) AS movement GROUP BY itemId`,
    [warehouseId, startTime, warehouseId],
  );
}

function selectCountableBalances(db, warehouseId) {
  return db('bins')
    .join('stock_balances AS balance', 'balance.binId', 'bins.id')
    .leftJoin('bin_schedules AS schedule', 'schedule.binId', 'bins.id')
    .where('bins.warehouseId', warehouseId)
    .whereIn('kind', MANUAL_BIN_KINDS);
}

export async function hasUnscheduledStock(db, warehouseId) {
  return Boolean(
    await selectCountableBalances(db, warehouseId)
      .whereNull('schedule.binId')
      .first('bins.id'),
  );
}

/** Returns `[{binId, countClass, storedClass}]` for the bins with stock, in code order. */
export function listBinClasses(db, warehouseId) {
  return selectCountableBalances(db, warehouseId)
    .joinRaw(
      'LEFT JOIN item_classes AS item ON item.warehouseId = bins.warehouseId AND item.itemId = balance.itemId',
    )
    .select(
      db.raw(
        "bins.id AS binId, MIN(COALESCE(item.countClass, 'C')) AS countClass, MIN(schedule.countClass) AS storedClass",
      ),
    )
    .groupBy('bins.id')
    .orderByRaw('MIN(sortKey)');
}

/** Returns the index of the last of `startTimes` that is not after the row's `occurredAt`. */
function buildPeriodSql(startTimes) {
  return `INTERVAL(UNIX_TIMESTAMP(occurredAt), ${startTimes.map(time => time / 1000)}) - 1`;
}

// One row per lot, bin and count or removal. `source` is the transaction, or the count that it corrects.
const DIFFERENCES_SQL = `
  SELECT category, MIN(source.occurredAt) AS occurredAt, SUM(IF(toBinId IS NULL, -qty, qty)) AS qtyChange,
    SUM(valueChange) AS valueChange
  FROM stock_txns AS txn FORCE INDEX (stock_txns_activity)
  STRAIGHT_JOIN stock_txns AS source ON source.id = IF(txn.refType = 'stockTxn', txn.refId, txn.id)
  STRAIGHT_JOIN ledger_entries ON txnId = txn.id
  WHERE txn.warehouseId = ? AND txn.type IN ('count', 'adjust') AND txn.status = 'posted' AND txn.occurredAt >= ?
    AND source.reversedById IS NULL AND (category = 'count' OR category = 'adjustment' AND toBinId IS NULL)
  GROUP BY source.id, category, itemId, lotOrSerial, COALESCE(toBinId, fromBinId)`;

/** Returns rows for `summarizeAccuracy`, each with the `periodIndex` of one of `startTimes`. */
export async function sumCountResults(db, warehouseId, startTimes) {
  const sumByPeriod = (sumsSql, sourceSql) =>
    runSql(
      db,
      `SELECT ${buildPeriodSql(startTimes)} AS periodIndex, ${sumsSql} FROM ${sourceSql} GROUP BY periodIndex`,
      [warehouseId, startTimes[0]],
    );
  const rows = [
    ...(await sumByPeriod(
      'COUNT(*) AS lineCount',
      'stock_counts WHERE warehouseId = ? AND occurredAt >= ?',
    )),
    ...(await sumByPeriod(
      `SUM(category = 'count' AND qtyChange <> 0) AS differenceCount,
       SUM(IF(category = 'count' AND qtyChange < 0, -valueChange, 0)) AS lostValue,
       SUM(IF(category = 'count' AND qtyChange > 0, valueChange, 0)) AS foundValue,
       SUM(IF(category = 'adjustment', -valueChange, 0)) AS removedValue`,
      `(${DIFFERENCES_SQL}) AS difference`,
    )),
  ];
  return rows.filter(row => row.periodIndex >= 0);
}
