import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {
  applyDemandChange,
  getQtyWaiting,
  LAST_SORT_KEY,
  listDemandChanges,
  shiftReservations,
} from '@aisleworks/domain/ledger/reservations.js';
import {chunk, sortBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../../database/bulk.js';
import {compileQuery, runSql} from '../../../database/runSql.js';
import {runBeforeCommit} from '../../../database/transactions.js';
import {memoizeByTransaction} from '../../../database/transactionStates.js';
import {ensureItemsLocked} from './lockItems.js';
import {
  getLockedReservations,
  loadLockedReservations,
  RESERVATION_TABLE,
  writeReservations,
} from './reservations.js';
import {selectUsableQty} from './subqueries.js';

const QUEUES_PER_STATEMENT = 200;
const ITEMS_PER_PART = 500;
const FIRST_PAGE_SIZE = 16;

const getPendingItemIds = memoizeByTransaction(() => new Set());

const getQueueId = ({warehouseId, itemId}) => warehouseId + itemId;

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

const findUsableQty = compileQuery(
  ['warehouseId', 'today', 'itemIds'],
  (db, {itemIds, ...scope}) => selectUsableQty(db, scope, [itemIds]),
);

/** Makes each pending item's reserved quantity the smaller of what is usable and what orders need. */
async function allocatePendingItems(trx) {
  const queues = await selectByKeys(
    trx,
    `SELECT queue.*, timeZone FROM (
       SELECT itemId, warehouseId, SUM(qty) AS qty, SUM(qtyNeeded) AS qtyNeeded
       FROM reservations WHERE itemId IN (?) GROUP BY itemId, warehouseId
     ) AS queue JOIN warehouses ON id = warehouseId`,
    getPendingItemIds(trx),
  );
  const loadedRowsByQueueId = indexRecords(
    [...getLockedReservations(trx).values()],
    getQueueId,
  );

  // An import's items are allocated in parts, between which other requests are served.
  const parts = chunk(queues, ITEMS_PER_PART).flatMap(part => [
    ...indexRecords(part, queue => queue.warehouseId),
  ]);
  for (const [warehouseId, warehouseQueues] of parts) {
    const today = getDateInZone(Date.now(), warehouseQueues[0].timeZone);
    const usableQtyByItemId = sumQtyBy(
      await queryInChunks(
        warehouseQueues.map(queue => queue.itemId),
        itemIds => findUsableQty(trx, {warehouseId, today, itemIds}),
      ),
      row => row.itemId,
    );
    const [reservations, shifts] = [[], []];
    for (const queue of warehouseQueues) {
      const {itemId, qty, qtyNeeded} = queue;
      const qtyChange = subtractDecimals(
        Math.min(usableQtyByItemId.get(itemId) ?? 0, qtyNeeded),
        qty,
      );
      const rows = loadedRowsByQueueId.get(getQueueId(queue)) ?? [];
      // Stock goes only to the orders that wait, so the queue is not read when those are all loaded.
      if (
        qtyChange > 0 &&
        sumDecimals(rows, getQtyWaiting) === getQtyWaiting(queue)
      ) {
        reservations.push(
          shiftReservations(sortBy(rows, ['sortKey']), qtyChange),
        );
      } else {
        shifts.push({warehouseId, itemId, qtyChange});
      }
    }
    await writeReservations(
      trx,
      [...reservations, await planShifts(trx, shifts)].flat(),
    );
  }
}

/**
 * Locks `itemIds`, whose usable stock or demand `trx` changes, and allocates them before it commits.
 * An earlier allocation would see only part of the change, and take stock from the wrong order.
 */
export async function requestAllocation(trx, itemIds) {
  await ensureItemsLocked(trx, itemIds);
  itemIds.forEach(itemId => getPendingItemIds(trx).add(itemId));
  runBeforeCommit(trx, allocatePendingItems);
}

/** Returns the `beforeWrite` option of the repository of orders that reserve stock. */
export function createDemandWriter(recordType) {
  return async (trx, revisions) => {
    const changes = revisions.flatMap(revision =>
      listDemandChanges(recordType, revision),
    );
    await requestAllocation(
      trx,
      changes.map(change => change.itemId),
    );
    const storedIds = new Set(revisions.map(({before}) => before?.id));
    const reservationsById = await loadLockedReservations(
      trx,
      changes.filter(change => storedIds.has(change.refId)),
    );
    await writeReservations(
      trx,
      changes.map(change =>
        applyDemandChange(reservationsById.get(change.id), change),
      ),
    );
  };
}
