export function isUndecided(entry) {
  return entry.syncState === 'rejected' || entry.syncState === 'held';
}

/** Returns the ids of the pending entries that depend, directly or not, on an earlier blocker. */
export function findBlockedIds(entries, isBlocker = isUndecided) {
  const blockedKeys = new Set();
  const blockedIds = new Set();
  for (const entry of entries) {
    const isBlocked =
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
