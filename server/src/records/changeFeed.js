import {chunk, groupBy, mapValues, uniq} from 'es-toolkit';
import {insertRows} from '../database/bulk.js';
import {lockCounter, setCounter} from '../database/counters.js';
import {queueWrite, runSql} from '../database/runSql.js';
import {runBeforeCommit, runInTransaction} from '../database/transactions.js';
import {memoizeByTransaction} from '../database/transactionStates.js';
import {isReplicatedChange} from './replicatedChanges.js';

const CHANGES_PER_ROW = 1000;
const SEQUENCER_BATCH_SIZE = 5000;
const SEQUENCE_COUNTER = 'changeFeed';

const getPendingChanges = memoizeByTransaction(() => []);

/** A row's `recordCount` counts what devices read. */
async function writePendingChanges(trx) {
  const changes = getPendingChanges(trx).splice(0);
  const createdAt = new Date();
  const rows = Object.values(
    groupBy(changes, change => change.warehouseId ?? ''),
  )
    .flatMap(group => chunk(group, CHANGES_PER_ROW))
    .map(part => {
      const recordChanges = part.filter(change => change.collection);
      const changesByCollection = groupBy(
        recordChanges,
        change => change.collection,
      );
      const events = part.flatMap(change => change.event ?? []);
      return {
        warehouseId: part[0].warehouseId,
        recordCount: recordChanges.filter(isReplicatedChange).length,
        changedIds: JSON.stringify(
          mapValues(changesByCollection, group =>
            uniq(group.map(change => change.id)),
          ),
        ),
        events: events.length > 0 ? JSON.stringify(events) : null,
        createdAt,
      };
    });
  await insertRows(trx, 'change_feed', rows);
}

/**
 * Appends `[{warehouseId, collection, id, event}]` to the feed, at the latest when `trx` commits. `collection`
 * and `id` name a record that has changed; `event` is `{type, data}` for webhooks. Either may be absent.
 * Without `warehouseId` a change reaches every warehouse.
 */
export async function publishChanges(trx, changes) {
  const pendingChanges = getPendingChanges(trx);
  changes.forEach(change => pendingChanges.push(change));
  if (
    !runBeforeCommit(trx, writePendingChanges) ||
    pendingChanges.length >= CHANGES_PER_ROW
  ) {
    await writePendingChanges(trx);
  }
}

async function listUnsequencedIds(db, limit) {
  const rows = await runSql(
    db,
    'SELECT id FROM change_feed FORCE INDEX (sequenceNumber) WHERE sequenceNumber IS NULL ORDER BY id LIMIT ?',
    [limit],
  );
  return rows.map(({id}) => id);
}

async function sequenceBatch(trx) {
  const lastNumber = await lockCounter(trx, SEQUENCE_COUNTER);
  const ids = await listUnsequencedIds(trx, SEQUENCER_BATCH_SIZE);
  if (ids.length > 0) {
    const offset = lastNumber + 1 - ids[0];
    await queueWrite(
      trx,
      'UPDATE change_feed SET sequenceNumber = id + ? WHERE id IN (?)',
      [offset, ids],
    );
    await setCounter(trx, SEQUENCE_COUNTER, ids.at(-1) + offset);
  }
  return ids.length;
}

/**
 * Numbers the committed feed rows; readers call it first. Auto-increment ids are assigned before
 * commit, so a reader that followed them would skip rows that commit late. Numbers may have gaps.
 */
export async function sequenceChanges(db) {
  let hasUnsequencedRows = (await listUnsequencedIds(db, 1)).length > 0;
  while (hasUnsequencedRows) {
    hasUnsequencedRows =
      (await runInTransaction(db, sequenceBatch)) === SEQUENCER_BATCH_SIZE;
  }
}

export async function getLastSequenceNumber(db) {
  const {lastNumber} = await db('change_feed')
    .max({lastNumber: 'sequenceNumber'})
    .first();
  return lastNumber ?? 0;
}

/** Reads the feed rows selected by `modifyQuery`, and returns `getChangedIds(collection)`, a new Set. */
export async function readChangedIds(db, modifyQuery) {
  const texts = await db('change_feed').modify(modifyQuery).pluck('changedIds');
  const changedIdLists = texts.map(text => JSON.parse(text));
  return collection =>
    new Set(changedIdLists.flatMap(changedIds => changedIds[collection] ?? []));
}

/** Deletes rows older than `cutoff`, except the newest of them, which cursors may still point at. */
export async function pruneChanges(db, cutoff) {
  const boundary = await db('change_feed')
    .where('createdAt', '<', cutoff)
    .orderBy('sequenceNumber', 'desc')
    .first('sequenceNumber');
  await db('change_feed')
    .where('sequenceNumber', '<', boundary?.sequenceNumber ?? 0)
    .delete();
}

/** Returns true when the feed names the record after `sequenceNumber`, or no longer reaches back to it. */
export async function hasChangedSince(db, {collection, id}, sequenceNumber) {
  if (!(await db('change_feed').where({sequenceNumber}).first('id'))) {
    return true;
  }
  await writePendingChanges(db);
  const getChangedIds = await readChangedIds(db, query =>
    query.whereRaw(
      '(sequenceNumber > ? OR sequenceNumber IS NULL) AND LOCATE(?, changedIds COLLATE utf8mb4_bin)',
      [sequenceNumber, JSON.stringify(id)],
    ),
  );
  return getChangedIds(collection).has(id);
}
