import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {
  addDecimals,
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {
  applyDemandChange,
  getQtyWaiting,
  listDemandChanges,
  shiftReservations,
} from '@aisleworks/domain/ledger/reservations.js';
import {chunk, sortBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {compileQuery} from '../../../database/runSql.js';
import {runBeforeCommit} from '../../../database/transactions.js';
import {memoizeByTransaction} from '../../../database/transactionStates.js';
import {ensureItemsLocked, isLockedItemTracked} from './lockItems.js';
import {getQueueId, planShifts} from './queueShifts.js';
import {
  getLockedReservations,
  loadLockedReservations,
  writeReservations,
} from './reservations.js';
import {selectUntrackedUsableQty, selectUsableQty} from './subqueries.js';

const ITEMS_PER_PART = 500;
const QUEUE_QTY_FIELDS = ['usableQty', 'qty', 'qtyNeeded'];

/** What a transaction has yet to allocate: `itemIds`, and by queue the sums of `reportQueueChanges`. */
const getPendingWork = memoizeByTransaction(() => ({
  itemIds: new Set(),
  changesByQueueId: new Map(),
}));

/** A queue's reserved quantity stays the smaller of the other two when all three change alike, as in a pick. */
function takePendingItemIds(trx) {
  const {itemIds, changesByQueueId} = getPendingWork(trx);
  for (const {itemId, usableQty, qty, qtyNeeded} of changesByQueueId.values()) {
    if (usableQty !== qty || qty !== qtyNeeded) {
      itemIds.add(itemId);
    }
  }
  const pendingIds = [...itemIds];
  itemIds.clear();
  changesByQueueId.clear();
  return pendingIds;
}

const findQueues = compileQuery(['itemIds'], (db, {itemIds}) =>
  db('reservations AS queue')
    .select('itemId', 'warehouseId', {
      timeZone: db('warehouses')
        .select('timeZone')
        .whereRaw('id = warehouseId'),
      untrackedQty: selectUntrackedUsableQty(db, 'queue'),
    })
    .sum({qty: 'qty', qtyNeeded: 'qtyNeeded'})
    .whereIn('itemId', [itemIds])
    .groupBy('itemId', 'warehouseId'),
);

const findUsableQty = compileQuery(
  ['warehouseId', 'today', 'itemIds'],
  (db, {itemIds, ...scope}) => selectUsableQty(db, scope, [itemIds]),
);

/** Returns the usable quantity of those of one warehouse's `queues` whose items have lots or serials, by item id. */
async function sumTrackedQty(trx, queues) {
  const [{warehouseId, timeZone}] = queues;
  const rows = await queryInChunks(
    queues
      .map(queue => queue.itemId)
      .filter(itemId => isLockedItemTracked(trx, itemId)),
    itemIds =>
      findUsableQty(trx, {
        warehouseId,
        today: getDateInZone(Date.now(), timeZone),
        itemIds,
      }),
  );
  return sumQtyBy(rows, row => row.itemId);
}

/** Makes each pending item's reserved quantity the smaller of what is usable and what orders need. */
async function allocatePendingItems(trx) {
  const queues = await queryInChunks(takePendingItemIds(trx), itemIds =>
    findQueues(trx, {itemIds}),
  );
  if (queues.length === 0) {
    return;
  }
  const loadedRowsByQueueId = indexRecords(
    [...getLockedReservations(trx).values()],
    getQueueId,
  );

  // An import's items are allocated in parts, between which other requests are served.
  const parts = chunk(queues, ITEMS_PER_PART).flatMap(part => [
    ...indexRecords(part, queue => queue.warehouseId),
  ]);
  for (const [warehouseId, warehouseQueues] of parts) {
    const trackedQtyByItemId = await sumTrackedQty(trx, warehouseQueues);
    const [reservations, shifts] = [[], []];
    for (const queue of warehouseQueues) {
      const {itemId, qty, qtyNeeded, untrackedQty} = queue;
      const usableQty = trackedQtyByItemId.get(itemId) ?? untrackedQty ?? 0;
      const qtyChange = subtractDecimals(Math.min(usableQty, qtyNeeded), qty);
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
  itemIds.forEach(itemId => getPendingWork(trx).itemIds.add(itemId));
  runBeforeCommit(trx, allocatePendingItems);
}

/**
 * `requestAllocation` for locked items, when the caller knows exactly what it adds to their queues:
 * `[{warehouseId, itemId, usableQty, qty, qtyNeeded}]`, where an absent quantity is 0.
 */
export function reportQueueChanges(trx, changes) {
  const {changesByQueueId} = getPendingWork(trx);
  for (const change of changes) {
    const queueId = getQueueId(change);
    const sums = changesByQueueId.get(queueId) ?? {itemId: change.itemId};
    for (const name of QUEUE_QTY_FIELDS) {
      sums[name] = addDecimals(sums[name] ?? 0, change[name] ?? 0);
    }
    changesByQueueId.set(queueId, sums);
  }
  runBeforeCommit(trx, allocatePendingItems);
}

/** Returns the `beforeWrite` option of the repository of orders that reserve stock. */
export function createDemandWriter(recordType) {
  return async (trx, revisions) => {
    const changes = revisions.flatMap(revision =>
      listDemandChanges(recordType, revision),
    );
    if (changes.length === 0) {
      return;
    }
    await ensureItemsLocked(
      trx,
      changes.map(change => change.itemId),
    );
    const storedIds = new Set(revisions.map(({before}) => before?.id));
    const reservationsById = await loadLockedReservations(
      trx,
      changes.filter(change => storedIds.has(change.refId)),
    );
    const reservations = changes.map(change =>
      applyDemandChange(reservationsById.get(change.id), change),
    );
    reportQueueChanges(
      trx,
      reservations.map(({id, warehouseId, itemId, qty, qtyNeeded}) => {
        const before = reservationsById.get(id);
        return {
          warehouseId,
          itemId,
          qty: subtractDecimals(qty, before?.qty ?? 0),
          qtyNeeded: subtractDecimals(qtyNeeded, before?.qtyNeeded ?? 0),
        };
      }),
    );
    await writeReservations(trx, reservations);
  };
}
