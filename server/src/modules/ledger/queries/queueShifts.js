import {
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {
  LAST_SORT_KEY,
  shiftReservations,
} from '@aisleworks/domain/ledger/reservations.js';
import {sortBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';
import {RESERVATION_TABLE} from './reservations.js';

const QUEUES_PER_STATEMENT = 200;
const FIRST_PAGE_SIZE = 16;

export const getQueueId = ({warehouseId, itemId}) => warehouseId + itemId;

/** Reads the end of each shift's queue that `shiftReservations` changes. The rest is skipped within the index. */
function findQueueEnds(db, shifts, pageSize) {
  const buildSql = ({qtyChange}) =>
    `(SELECT ${RESERVATION_TABLE.columns} FROM (
        SELECT refId, itemId FROM reservations
        WHERE itemId = ? AND warehouseId = ? AND sortKey > ? AND sortKey < ?
          AND ${qtyChange > 0 ? 'qty < qtyNeeded ORDER BY sortKey' : 'qty > 0 ORDER BY sortKey DESC'} LIMIT ${pageSize}
      ) AS queueEnd JOIN reservations USING (refId, itemId))`;
  return queryInChunks(
    shifts,
    part =>
      runSql(
        db,
        part.map(buildSql).join(' UNION ALL '),
        part.flatMap(
          ({itemId, warehouseId, afterKey = '', beforeKey = LAST_SORT_KEY}) => [
            itemId,
            warehouseId,
            afterKey,
            beforeKey,
          ],
        ),
      ),
    QUEUES_PER_STATEMENT,
  );
}

/**
 * Returns the result of `shiftReservations` for each of `shifts`: `[{warehouseId, itemId, qtyChange}]`, optionally
 * limited to the sort keys between `afterKey` and `beforeKey`, and to orders other than `excludedRefId`.
 */
export async function planShifts(db, shifts, pageSize = FIRST_PAGE_SIZE) {
  const openShifts = shifts.filter(shift => shift.qtyChange !== 0);
  if (openShifts.length === 0) {
    return [];
  }

  const rowsByQueueId = indexRecords(
    await findQueueEnds(db, openShifts, pageSize),
    getQueueId,
  );
  const remainingShifts = [];
  const reservations = openShifts.flatMap(shift => {
    const rows = sortBy(rowsByQueueId.get(getQueueId(shift)) ?? [], [
      'sortKey',
    ]);
    const changedRows = shiftReservations(
      rows.filter(row => row.refId !== shift.excludedRefId),
      shift.qtyChange,
    );
    if (rows.length === pageSize) {
      remainingShifts.push({
        ...shift,
        ...(shift.qtyChange > 0
          ? {afterKey: rows.at(-1).sortKey}
          : {beforeKey: rows[0].sortKey}),
        qtyChange: subtractDecimals(
          shift.qtyChange,
          sumDecimals(changedRows, row => row.qtyChange),
        ),
      });
    }
    return changedRows;
  });
  return [
    ...reservations,
    ...(await planShifts(db, remainingShifts, pageSize * 8)),
  ];
}
