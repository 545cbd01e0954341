import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {selectReplicaScope, selectUser} from '../auth/authSlice.js';
import {findWaitingIds} from './queueDependencies.js';

function listOverlaidEntries(reduxState, {postedIds}) {
  const {warehouseId} = selectUser(reduxState);
  const entries = reduxState.queue.entries.filter(
    ({serverUrl, transaction}) =>
      serverUrl === reduxState.auth.serverUrl &&
      transaction.warehouseId === warehouseId &&
      !postedIds.has(transaction.id),
  );
  const waitingIds = findWaitingIds(entries);
  return entries.filter(
    ({syncState, transaction}) =>
      ['pending', 'synced'].includes(syncState) &&
      !waitingIds.has(transaction.id),
  );
}

/**
 * Returns `getWarehouseState(reduxState)`: the replica plus every queued transaction whose effects it
 * does not hold, as a RecordStore whose identity changes with its content. It is null until the
 * replica of the session's warehouse and role is loaded.
 */
export function createWarehouseStateSelector(replica) {
  let cache = {};

  return reduxState => {
    const snapshot = replica.getSnapshot();
    if (snapshot.scope !== selectReplicaScope(reduxState)) {
      return null;
    }
    const {entries} = reduxState.queue;
    if (cache.snapshot === snapshot && cache.entries === entries) {
      return cache.state;
    }
    const overlaidEntries = listOverlaidEntries(reduxState, snapshot);
    const isExtension =
      cache.snapshot === snapshot &&
      cache.overlaid.every(
        (entry, index) =>
          entry.transaction === overlaidEntries[index]?.transaction,
      );
    const overlay = isExtension
      ? cache.overlay
      : snapshot.store.createOverlay();
    const addedEntries = overlaidEntries.slice(
      isExtension ? cache.overlaid.length : 0,
    );
    for (const {transaction, user} of addedEntries) {
      const {changes = []} = evaluateStockTransaction(overlay, transaction, {
        user,
        now: transaction.createdAt,
        isQueued: true,
      });
      overlay.applyChanges(changes);
    }
    const state =
      isExtension && addedEntries.length === 0
        ? cache.state
        : overlay.createOverlay();
    cache = {snapshot, entries, overlaid: overlaidEntries, overlay, state};
    return state;
  };
}
