import {union} from 'es-toolkit';

/** The server deletes orders with these statuses from replicas only to bound their size. */
const RETURNABLE_STATUSES = {
  salesOrders: ['shipped'],
  purchaseOrders: ['received', 'closed'],
};

/** Returns the last changes of `collection` in `segments` that name `id`, if any. */
function findLastChanges(segments, collection, id) {
  return segments
    .map(segment => segment[collection])
    .findLast(
      changes =>
        changes?.deletedIds.includes(id) ||
        changes?.records.some(record => record.id === id),
    );
}

/**
 * Keeps an evicted order in `store` while `neededIds` has it, for a return in progress. `previousIds` are the
 * orders that were kept so far. Returns the `segments` to apply instead, and the new `deferredIds`.
 */
export function deferEvictions(
  store,
  previousIds,
  {reset, segments, neededIds},
) {
  const deferredIds = [];
  const corrections = [];
  for (const [collection, statuses] of Object.entries(RETURNABLE_STATUSES)) {
    const orders = union(previousIds, neededIds)
      .map(id => store.get(collection, id))
      .filter(order => statuses.includes(order?.status));
    for (const order of orders) {
      const {id} = order;
      const changes = findLastChanges(segments, collection, id);
      const isEvicted = changes ? changes.deletedIds.includes(id) : reset;
      const wasEvicted = !changes && previousIds.includes(id);
      const isNeeded = neededIds.includes(id);
      if (isNeeded && (isEvicted || wasEvicted)) {
        deferredIds.push(id);
      }
      if (isNeeded && isEvicted) {
        corrections.push({
          [collection]: {records: [{...order}], deletedIds: []},
        });
      } else if (!isNeeded && wasEvicted) {
        corrections.push({[collection]: {records: [], deletedIds: [id]}});
      }
    }
  }
  return {segments: [...segments, ...corrections], deferredIds};
}
