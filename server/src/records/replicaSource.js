import {whereInWarehouse} from './recordWarehouses.js';

const RECENT_PERIOD_MS = 30 * 24 * 3_600_000;

/** Returns the time before which a finished record is no longer replicated. */
export function getRecentCutoff() {
  return new Date(Date.now() - RECENT_PERIOD_MS);
}

/**
 * Returns the export of a module's `replica.js`: `user => source`, for the records of `repository`.
 * `applyFilter(query, warehouseId)` selects records; one that stops matching is deleted from devices.
 * `extendRecords(db, records)` adds derived fields.
 */
export function createReplicaSource({
  repository,
  applyFilter,
  extendRecords = (db, records) => records,
}) {
  return user => {
    const {warehouseId} = user;
    const view = repository.createReplicaView(user);
    return {
      definition: view.definition,
      keyColumns: ['id'],
      getKey: id => [id],
      async findRecords(db, modifyQuery) {
        const records = await view.findWhere(db, query =>
          query
            .where(
              filter =>
                repository.isWarehouseScoped &&
                whereInWarehouse(filter, repository, warehouseId),
            )
            .where(filter => applyFilter?.(filter, warehouseId))
            .modify(modifyQuery),
        );
        return extendRecords(db, records);
      },
    };
  };
}
