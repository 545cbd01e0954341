import {hasPermission} from '@aisleworks/domain/roles.js';
import {uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {runInSnapshot} from '../../database/connection.js';
import {loadModuleExports} from '../../loadModules.js';
import {readChangedIds, sequenceChanges} from '../../records/changeFeed.js';
import {applyKeyset, decodeCursor, encodeCursor} from '../../records/paging.js';
import {getStoredResult} from '../ledger/postStockTransactions.js';
import {getRecentCutoff} from './replicaSource.js';

const RECORDS_PER_PAGE = 5000;
const FEED_ROWS_PER_PAGE = 2000;

const SOURCES = await loadModuleExports('replica.js');

const positionSchema = z.object({
  scope: z.string(),
  loadedAt: z.number(),
  // The last feed row read. Its timestamp distinguishes it from a row that reuses the sequence
  // number after the database was restored from a backup.
  feed: z.object({sequenceNumber: z.int(), createdAt: z.number()}),
  // Present until the full load has read every collection.
  load: z
    .object({sourceIndex: z.int().min(0), afterId: z.string().optional()})
    .optional(),
});

function toFeedPosition({sequenceNumber, createdAt}) {
  return {sequenceNumber, createdAt: createdAt.getTime()};
}

async function isPositionValid(trx, position, scope) {
  // Finished records age out without a feed row, so an old replica is reloaded to drop them.
  if (position?.scope !== scope || position.loadedAt < getRecentCutoff()) {
    return false;
  }
  const row = await trx('change_feed')
    .where({sequenceNumber: position.feed.sequenceNumber})
    .first('createdAt');
  return row?.createdAt.getTime() === position.feed.createdAt;
}

async function createStartPosition(trx, scope) {
  const lastRow = await trx('change_feed')
    .orderBy('sequenceNumber', 'desc')
    .first('sequenceNumber', 'createdAt');
  return {
    scope,
    loadedAt: Date.now(),
    feed: toFeedPosition(lastRow),
    load: {sourceIndex: 0},
  };
}

async function readLoadPage(trx, {sources, warehouseId, position}) {
  const changes = {};
  let {sourceIndex, afterId} = position.load;
  let capacity = RECORDS_PER_PAGE;
  while (capacity > 0 && sourceIndex < sources.length) {
    const {collection, keyColumns, getKey, findRecords} = sources[sourceIndex];
    const records = await findRecords(trx, warehouseId, query =>
      applyKeyset(
        query.limit(capacity),
        {columns: keyColumns},
        afterId && getKey(afterId),
      ),
    );
    changes[collection] = {records, deletedIds: []};
    capacity -= records.length;
    [sourceIndex, afterId] =
      capacity > 0
        ? [sourceIndex + 1, undefined]
        : [sourceIndex, records.at(-1).id];
  }
  const load =
    sourceIndex < sources.length ? {sourceIndex, afterId} : undefined;
  return {changes, position: {...position, load}, hasMore: true};
}

/** Returns the next feed rows. The last page includes rows that are committed but not yet numbered. */
async function readFeedRows(trx, afterNumber) {
  const selectRows = () =>
    trx('change_feed')
      .select('id', 'sequenceNumber', 'warehouseId', 'recordCount', 'createdAt')
      .limit(FEED_ROWS_PER_PAGE);
  const candidates = [
    ...(await selectRows()
      .where('sequenceNumber', '>', afterNumber)
      .orderBy('sequenceNumber')),
    ...(await selectRows().whereNull('sequenceNumber')),
  ];
  const rows = [];
  let recordCount = 0;
  while (
    rows.length < Math.min(candidates.length, FEED_ROWS_PER_PAGE - 1) &&
    recordCount < RECORDS_PER_PAGE
  ) {
    recordCount += candidates[rows.length].recordCount;
    rows.push(candidates[rows.length]);
  }
  return {rows, hasMore: rows.length < candidates.length};
}

/** Reads the records that changed, and those that show a field of one, such as a customer's name. */
async function readChangedRecords(trx, source, warehouseId, getChangedIds) {
  const {collection, keyColumns, getKey, findRecords, references = {}} = source;
  const findByKeys = (columns, keys) =>
    queryInChunks(keys, part =>
      findRecords(trx, warehouseId, query => query.whereIn(columns, part)),
    );
  const ids = getChangedIds(collection);
  const recordLists = [await findByKeys(keyColumns, [...ids].map(getKey))];
  for (const [foreignKey, referencedCollection] of Object.entries(references)) {
    recordLists.push(
      await findByKeys(foreignKey, getChangedIds(referencedCollection)),
    );
  }
  const records = uniqBy(recordLists.flat(), record => record.id);
  records.forEach(record => ids.delete(record.id));
  return {records, deletedIds: [...ids]};
}

async function readDeltaPage(trx, {sources, warehouseId, position}) {
  const {rows, hasMore} = await readFeedRows(trx, position.feed.sequenceNumber);
  const rowIds = rows
    .filter(row => (row.warehouseId ?? warehouseId) === warehouseId)
    .map(row => row.id);
  const getChangedIds = await readChangedIds(trx, query =>
    query.whereIn('id', rowIds),
  );
  const changes = {};
  for (const source of sources) {
    const change = await readChangedRecords(
      trx,
      source,
      warehouseId,
      getChangedIds,
    );
    if (change.records.length + change.deletedIds.length > 0) {
      changes[source.collection] = change;
    }
  }
  const lastRow = rows.findLast(row => row.sequenceNumber !== null);
  return {
    changes,
    position: lastRow ? {...position, feed: toFeedPosition(lastRow)} : position,
    hasMore,
  };
}

/** A shared device also asks about other users' transactions; other warehouses' reasons stay hidden. */
async function readTransactionResults(trx, user, transactionIds) {
  const rows = await queryInChunks(transactionIds, ids =>
    trx('stock_txns')
      .select('id', 'status', 'declineReason', 'warehouseId', 'userId')
      .whereIn('id', ids),
  );
  return rows.map(stored => {
    const isVisible =
      stored.warehouseId === user.warehouseId || stored.userId === user.id;
    const {status, error} = getStoredResult(
      isVisible ? stored : {status: stored.status},
    );
    return {id: stored.id, status, ...error?.toJSON()};
  });
}

/**
 * Returns the next page of the user's replica. Applied in order, the pages up to `hasMore: false`
 * equal the database at the last page's snapshot, and `results` says which of `transactionIds`
 * that snapshot contains. `reset` tells the device to start from an empty replica.
 */
export async function readSyncPage(db, user, {cursor, transactionIds = []}) {
  // Of several sources for one collection, the user gets the first that their role permits.
  const sources = uniqBy(
    SOURCES.filter(source => hasPermission(user, source.permission)),
    source => source.collection,
  );
  const scope = [
    user.warehouseId,
    ...sources.map(source => `${source.collection}:${source.permission}`),
  ].join();
  const previousPosition = cursor
    ? decodeCursor(cursor, positionSchema.nullable().catch(null))
    : null;
  await sequenceChanges(db);
  return runInSnapshot(db, async trx => {
    const reset = !(await isPositionValid(trx, previousPosition, scope));
    const start = reset
      ? await createStartPosition(trx, scope)
      : previousPosition;
    const readPage = start.load ? readLoadPage : readDeltaPage;
    const {changes, position, hasMore} = await readPage(trx, {
      sources,
      warehouseId: user.warehouseId,
      position: start,
    });
    const results = hasMore
      ? []
      : await readTransactionResults(trx, user, transactionIds);
    return {
      reset,
      changes,
      results,
      hasMore,
      nextCursor: encodeCursor(position),
      user,
    };
  });
}
