import {PROTOCOL_VERSION} from '@aisleworks/domain/common/protocol.js';
import {
  getRoleKey,
  hasReadPermission,
} from '@aisleworks/domain/common/roles.js';
import {getReplicaUser} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {REPLICA_FORMAT_VERSION} from '@aisleworks/domain/records.js';
import {z} from 'zod';
import {runInSnapshot} from '../../database/connection.js';
import {loadModuleExports} from '../../loadModules.js';
import {readChangedIds, sequenceChanges} from '../../records/changeFeed.js';
import {decodeCursor, encodeCursor} from '../../records/paging.js';
import {getRecentCutoff} from '../../records/replicaSource.js';
import {getStoredResult} from '../ledger/posting/postStockTransactions.js';
import {findTransactionStatuses} from '../ledger/queries/transactions.js';
import {createScanStep, fillPage, listDeltaSteps} from './fillPage.js';

const RECORDS_PER_PAGE = 5000;
const FEED_ROWS_PER_PAGE = 2000;

const SOURCE_FACTORIES = await loadModuleExports('replica.js');

// A feed row's timestamp distinguishes it from a row that reuses its sequence number after the
// database was restored from a backup.
const feedPositionSchema = z.object({
  sequenceNumber: z.int(),
  createdAt: z.number(),
});
const progressSchema = z.object({
  stepIndex: z.int().min(0),
  afterId: z.string().optional(),
});

const positionSchema = z.object({
  scope: z.string(),
  loadedAt: z.number(),
  // The last feed row that was read completely.
  feed: feedPositionSchema,
  // Present until the full load has read every collection.
  load: progressSchema.optional(),
  // Present while the changes of the feed rows up to `end` span several pages.
  delta: progressSchema.extend({end: feedPositionSchema}).optional(),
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
    load: {stepIndex: 0},
  };
}

async function readLoadPage(trx, {sources, position}) {
  const {changes, progress} = await fillPage(
    sources.map(source => createScanStep(trx, source)),
    position.load,
  );
  return {changes, position: {...position, load: progress}, hasMore: true};
}

/** Returns the next feed rows. The last page includes rows that are committed but not yet numbered. */
async function readFeedRows(trx, {feed, delta}) {
  const selectRows = () =>
    trx('change_feed')
      .select('id', 'sequenceNumber', 'warehouseId', 'recordCount', 'createdAt')
      .limit(FEED_ROWS_PER_PAGE);
  const numberedRows = selectRows()
    .where('sequenceNumber', '>', feed.sequenceNumber)
    .orderBy('sequenceNumber');
  if (delta) {
    return {
      rows: await numberedRows.where(
        'sequenceNumber',
        '<=',
        delta.end.sequenceNumber,
      ),
      hasMore: true,
    };
  }
  const candidates = [
    ...(await numberedRows),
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

async function readDeltaPage(trx, {sources, warehouseId, position}) {
  const {rows, hasMore} = await readFeedRows(trx, position);
  const rowIds = rows
    .filter(
      row =>
        row.recordCount > 0 && (row.warehouseId ?? warehouseId) === warehouseId,
    )
    .map(row => row.id);
  const getChangedIds = await readChangedIds(trx, query =>
    query.whereIn('id', rowIds),
  );
  const {changes, progress} = await fillPage(
    sources.flatMap(source => listDeltaSteps(trx, source, getChangedIds)),
    position.delta,
  );
  const lastRow = rows.findLast(row => row.sequenceNumber !== null);
  const end = lastRow ? toFeedPosition(lastRow) : position.feed;
  return progress
    ? {
        changes,
        position: {...position, delta: {...progress, end}},
        hasMore: true,
      }
    : {changes, position: {...position, feed: end, delta: undefined}, hasMore};
}

/** A shared device also asks about other users' transactions; other warehouses' reasons stay hidden. */
async function readTransactionResults(trx, user, transactionIds) {
  const rows = await findTransactionStatuses(trx, transactionIds);
  return rows.map(storedTransaction => {
    const isVisible =
      storedTransaction.warehouseId === user.warehouseId ||
      storedTransaction.userId === user.id;
    const {status, error} = getStoredResult(
      isVisible ? storedTransaction : {status: storedTransaction.status},
    );
    return {id: storedTransaction.id, status, ...error?.toJSON()};
  });
}

/**
 * Returns the next page of the user's replica. Applied in order, the pages up to `hasMore: false`
 * equal the database at the last page's snapshot, and `results` says which of `transactionIds`
 * that snapshot contains. `reset` tells the device to start from an empty replica.
 */
export async function readSyncPage(db, user, {cursor, transactionIds = []}) {
  const replicaUser = getReplicaUser(user);
  const sources = SOURCE_FACTORIES.map(createSource =>
    createSource(replicaUser),
  ).filter(({definition}) =>
    hasReadPermission(replicaUser, definition.replicaPermission),
  );
  const scope = [
    REPLICA_FORMAT_VERSION,
    user.warehouseId,
    getRoleKey(replicaUser),
  ].join();
  const previousPosition = cursor
    ? decodeCursor(cursor, positionSchema.nullable().catch(null))
    : null;
  await sequenceChanges(db);
  const time = new Date().toISOString();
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
      protocolVersion: PROTOCOL_VERSION,
      reset,
      changes,
      results,
      hasMore,
      nextCursor: encodeCursor(position),
      position: {sequenceNumber: position.feed.sequenceNumber, time},
      user,
    };
  });
}
