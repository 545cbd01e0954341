import {createDependencyTracker} from '@aisleworks/domain/stock/dependencies.js';

export function isUndecided(entry) {
  return entry.syncState === 'rejected' || entry.syncState === 'held';
}

/** Returns the ids of the pending entries that depend, directly or not, on an earlier blocker. */
export function findBlockedIds(store, entries, isBlocker = isUndecided) {
  const tracker = createDependencyTracker(store);
  const blockedIds = new Set();
  for (const entry of entries) {
    const isBlocked =
      entry.syncState === 'pending' && tracker.isBlocked(entry.transaction);
    if (isBlocked) {
      blockedIds.add(entry.transaction.id);
    }
    if (isBlocked || isBlocker(entry)) {
      tracker.blockDependents(entry.transaction);
    }
  }
  return blockedIds;
}
