/** Returns the replica position that `transaction` was validated against. An API key has no replica. */
export function getReplicaPosition(transaction, user) {
  return (user.kind !== 'apiKey' && transaction.replicaPosition) || null;
}

/** Returns `createdAt`, limited to between the time of the replica `position` and `now`. */
export function getEffectiveTime(createdAt, position, now) {
  const earliestTime = position ? Date.parse(position.time) : -Infinity;
  return new Date(
    Math.min(
      Math.max(Date.parse(createdAt ?? now), earliestTime),
      Date.parse(now),
    ),
  ).toISOString();
}
