import {THRESHOLD_TYPES} from '@aisleworks/domain/features/inventory/approvalThreshold.js';

export function isUndecided(entry) {
  return (
    entry.syncState === 'rejected' || entry.syncState === 'awaitingApproval'
  );
}

/** Returns true for an entry that is still retried although the server keeps failing on it. */
export function isFailing(entry) {
  return entry.syncState === 'pending' && Boolean(entry.rejection);
}

/** Returns the ids of the entries that the server refused while an earlier one that they need is still undecided. */
export function findWaitingIds(entries) {
  const blockedIds = findBlockedIds(entries);
  return new Set(
    entries
      .filter(entry => entry.needsEarlierEntry)
      .map(entry => entry.transaction.id)
      .filter(id => blockedIds.has(id)),
  );
}

/** Returns the ids of the pending entries that depend, directly or not, on an earlier blocker. */
export function findBlockedIds(entries, isBlocker = isUndecided) {
  const blockedKeys = new Set();
  const blockedIds = new Set();
  for (const entry of entries) {
    const isBlocked =
      blockedKeys.size > 0 &&
      entry.syncState === 'pending' &&
      entry.dependencyKeys.some(key => blockedKeys.has(key));
    if (isBlocked) {
      blockedIds.add(entry.transaction.id);
    }
    if (isBlocked || isBlocker(entry)) {
      entry.dependencyKeys.forEach(key => blockedKeys.add(key));
    }
  }
  return blockedIds;
}

/** Returns true for an entry that waits because of its value, which its device could not foresee. */
export function isAboveThreshold({syncState, transaction}) {
  return (
    syncState === 'awaitingApproval' &&
    THRESHOLD_TYPES.includes(transaction.type)
  );
}

export function isUnseenRejection(entry, user) {
  return (
    entry.syncState === 'rejected' &&
    !entry.rejection.isSeen &&
    entry.user.id === user?.id
  );
}
