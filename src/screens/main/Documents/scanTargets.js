const FINAL_STATUSES = ['shipped', 'closed'];

/**
 * Returns a `scanTargets` entry that opens `screen` for a scanned document of `collection`, or for
 * the order of a scanned carton, optionally only in `statuses`. It passes over replicated orders that
 * still have floor work, so that those open their task.
 */
export function createDocumentTarget({collection, screen, statuses, ...entry}) {
  return {
    ...entry,
    acceptsRemote: true,
    getRoute(resolution) {
      const [scannedCollection, record] =
        resolution.kind === 'carton'
          ? ['salesOrders', resolution.order]
          : [resolution.collection, resolution.record];
      const isMatch =
        scannedCollection === collection &&
        (resolution.isRemote || FINAL_STATUSES.includes(record.status)) &&
        (statuses?.includes(record.status) ?? true);
      return isMatch && [screen, {id: record.id}];
    },
  };
}
