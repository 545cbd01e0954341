export function isUndecided(entry) {
  return (
    entry.syncState === 'rejected' || entry.syncState === 'awaitingApproval'
  );
}

/** Returns true for an entry that is still retried although the server keeps failing on it. */
export function isFailing(entry) {
  return entry.syncState === 'pending' && Boolean(entry.rejection);
}

/**
 * Returns true when the device's state includes the effects of `entry`. One that was confirmed before
 * its blocker failed was validated against the blocker's effects, and could take other stock without them.
 */
export function isOverlaid(entry, blockedIds) {
  return (
    ['pending', 'synced'].includes(entry.syncState) &&
    (entry.isConfirmedWhileBlocked || !blockedIds.has(entry.transaction.id))
  );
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
