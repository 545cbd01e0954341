import {insertRows} from '../../database/bulk.js';
import {runSql} from '../../database/runSql.js';
import {runInTransaction} from '../../database/transactions.js';
import {republishOrders} from '../../records/replicaPins.js';
import {RETENTIONS} from '../../records/replicaRetention.js';
import {getRecentCutoff} from '../../records/replicaSource.js';
import {getTableName} from '../../records/rows.js';

const MAX_PIN_COUNT = 500;
const MAX_ORDER_COUNT = 3000;

/** Returns the time of the newest order that no longer fits, or else `startTime`. */
async function findCutoff(db, collection, warehouseId, startTime) {
  const {statuses, timeColumn, indexName, bytesSql, maxByteCount} =
    RETENTIONS[collection];
  const orders = await runSql(
    db,
    `SELECT ${timeColumn} AS finishedAt, ${bytesSql} AS byteCount FROM ?? AS finished FORCE INDEX (??)
     WHERE warehouseId = ? AND status IN (?) AND ${timeColumn} > ? ORDER BY ${timeColumn} DESC LIMIT ?`,
    [
      getTableName(collection),
      indexName,
      warehouseId,
      statuses,
      startTime,
      MAX_ORDER_COUNT + 1,
    ],
  );
  let totalByteCount = 0;
  const firstEvicted = orders.find(({byteCount}, index) => {
    totalByteCount += byteCount;
    return totalByteCount > maxByteCount || index === MAX_ORDER_COUNT;
  });
  return firstEvicted?.finishedAt ?? startTime;
}

function selectOrders(db, collection, indexName) {
  const {warehouseFields = ['warehouseId']} = RETENTIONS[collection].definition;
  return db
    .select('id', ...warehouseFields)
    .fromRaw('?? FORCE INDEX (??)', [getTableName(collection), indexName]);
}

async function advanceCutoff(db, collection, warehouseId) {
  const {statuses, timeColumn, indexName} = RETENTIONS[collection];
  const recentCutoff = getRecentCutoff();
  const storedRow = await db('replica_cutoffs')
    .where({collection, warehouseId})
    .first();
  const previousCutoff = storedRow?.evictedThrough ?? recentCutoff;
  const evictedThrough = await findCutoff(
    db,
    collection,
    warehouseId,
    new Date(Math.max(previousCutoff, recentCutoff)),
  );
  const orders = await selectOrders(db, collection, indexName)
    .where({warehouseId})
    .whereIn('status', statuses)
    .where(timeColumn, '>', previousCutoff)
    .where(timeColumn, '<=', evictedThrough);
  if (orders.length > 0 || !storedRow) {
    await runInTransaction(db, async trx => {
      await insertRows(
        trx,
        'replica_cutoffs',
        [{collection, warehouseId, evictedThrough}],
        ['evictedThrough'],
      );
      await republishOrders(trx, collection, orders);
    });
  }
}

async function removeOldPins(db) {
  const cutoff = getRecentCutoff();
  const pins = (await db('replica_pins').orderBy('pinnedAt', 'desc')).filter(
    ({pinnedAt}, index) => index >= MAX_PIN_COUNT || pinnedAt <= cutoff,
  );
  if (pins.length === 0) {
    return;
  }
  const ids = pins.map(pin => pin.recordId);
  await runInTransaction(db, async trx => {
    // A pin that was renewed since the read stays.
    await trx('replica_pins')
      .whereIn('recordId', ids)
      .where('pinnedAt', '<=', pins[0].pinnedAt)
      .delete();
    for (const collection of Object.keys(RETENTIONS)) {
      await republishOrders(
        trx,
        collection,
        await selectOrders(trx, collection, 'PRIMARY').whereIn('id', ids),
      );
    }
  });
}

/** Removes from all replicas the finished orders that exceed RETENTIONS, and those whose pins have expired. */
export async function evictOrders(db) {
  for (const warehouseId of await db('warehouses').pluck('id')) {
    for (const collection of Object.keys(RETENTIONS)) {
      await advanceCutoff(db, collection, warehouseId);
    }
  }
  await removeOldPins(db);
}
