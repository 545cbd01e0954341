import {PROTOCOL_VERSION} from '@aisleworks/domain/common/protocol.js';
import {
  getRoleKey,
  hasReadPermission,
} from '@aisleworks/domain/common/roles.js';
import {getReplicaUser} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {REPLICA_FORMAT_VERSION} from '@aisleworks/domain/records.js';
import {LRUCache} from 'lru-cache';
import {createLimiter} from '../../createLimiter.js';
import {loadModuleExports} from '../../loadModules.js';
import {encodeCursor} from '../../records/paging.js';
import {recordDeviceRequest} from '../../yieldToDevices.js';
import {getStoredResult} from '../ledger/posting/postStockTransactions.js';
import DeltaReader from './DeltaReader.js';
import {createLoadPageCache} from './loadPages.js';
import {decodePosition} from './positions.js';

const SOURCE_FACTORIES = await loadModuleExports('replica.js');
const VIEW_IDLE_TIMEOUT_MS = 60_000;

/** A shared device also asks about other users' transactions; other warehouses' reasons stay hidden. */
function presentResult(user, storedTransaction) {
  const isVisible =
    storedTransaction.warehouseId === user.warehouseId ||
    storedTransaction.userId === user.id;
  const {status, error} = getStoredResult(
    isVisible ? storedTransaction : {status: storedTransaction.status},
  );
  return {id: storedTransaction.id, status, ...error?.toJSON()};
}

function listSources(replicaUser) {
  return SOURCE_FACTORIES.map(createSource => createSource(replicaUser)).filter(
    ({definition}) =>
      hasReadPermission(replicaUser, definition.replicaPermission),
  );
}

/**
 * Returns `readSyncPage(user, {cursor, transactionIds, signal})`, which resolves with the next page of the user's
 * replica, with `blocks` for its `changes`. Applied in order, the pages up to `hasMore: false` equal the database
 * at the last page's snapshot, and `results` says which of `transactionIds` that snapshot contains. `reset`
 * tells the device to start from an empty replica.
 */
export function createSyncService(db) {
  // Loads and long deltas have their own connections, so they do not delay the devices that are up to date.
  const limiters = {
    runSharedRead: createLimiter({concurrency: 3, maxWaitMs: 5000}),
    runPrivateRead: createLimiter({concurrency: 2, maxWaitMs: 5000}),
  };
  const loadPages = createLoadPageCache(db, limiters.runPrivateRead);
  const readers = new LRUCache({
    ttl: VIEW_IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });

  /** A view is what all users with the same warehouse and roles receive. */
  function getReader(user) {
    const replicaUser = getReplicaUser(user);
    const scope = [
      REPLICA_FORMAT_VERSION,
      user.warehouseId,
      getRoleKey(replicaUser),
    ].join();
    const key = JSON.stringify([scope, getRoleKey(user), user.seesAllFields]);
    let reader = readers.get(key);
    if (!reader) {
      reader = new DeltaReader(
        db,
        {key, scope, user, sources: listSources(replicaUser)},
        limiters,
      );
      readers.set(key, reader);
    }
    return reader;
  }

  async function readNextPage(reader, request) {
    const {position} = request;
    if (position.load) {
      return loadPages.readNextPage(reader.view, position);
    }
    const page = await reader.readPage(request);
    return {
      ...page,
      position: {...position, feed: page.end?.feed, delta: page.end?.delta},
    };
  }

  return async (user, {cursor, transactionIds = [], signal}) => {
    recordDeviceRequest();
    const reader = getReader(user);
    const start = decodePosition(cursor, reader.view.scope);
    const nextPage =
      start &&
      (await readNextPage(reader, {position: start, transactionIds, signal}));
    const reset = !nextPage || nextPage.isExpired === true;
    const {
      blocks,
      position,
      hasMore = true,
      transactions = [],
      time = new Date().toISOString(),
    } = reset ? await loadPages.readFirstPage(reader.view, start) : nextPage;
    return {
      blocks,
      protocolVersion: PROTOCOL_VERSION,
      reset,
      results: transactions.map(row => presentResult(user, row)),
      hasMore,
      nextCursor: encodeCursor(position),
      position: {sequenceNumber: position.feed.sequenceNumber, time},
      user,
    };
  };
}
