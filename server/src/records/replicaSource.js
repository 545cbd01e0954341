import {whereInWarehouse} from './recordWarehouses.js';
import {buildRetainedSql, RETENTIONS} from './replicaRetention.js';

// Every table of a source's query has an index hint. After a dump is loaded, InnoDB reports its tables as
// empty until it has sampled them, and the optimizer would scan a table for each list of ids, or for each outer row.
// Subqueries are scalar, because MariaDB may evaluate an EXISTS for the whole table.

const RECENT_PERIOD_MS = 30 * 24 * 3_600_000;

/** Returns the time before which a finished record is no longer replicated. */
export function getRecentCutoff() {
  return new Date(Date.now() - RECENT_PERIOD_MS);
}

/**
 * Returns the export of a module's `replica.js`: `user => source`, for the records of `repository`.
 * `applyFilter(query, warehouseId)` selects records, to which those of RETENTIONS are added; one that stops matching is
 * deleted from devices. `extendRecords(db, records)` adds derived fields. `lookupIndexes` are those of the
 * foreign keys through which the records copy fields.
 */
export function createReplicaSource({
  repository,
  applyFilter,
  extendRecords = (db, records) => records,
  lookupIndexes = [],
}) {
  const {collection, table} = repository;
  const retainedSql = RETENTIONS[collection] && buildRetainedSql(collection);
  return user => {
    const {warehouseId} = user;
    const view = repository.createReplicaView(user);
    function selectReplicated(filter) {
      applyFilter?.(filter, warehouseId);
      if (retainedSql) {
        filter.orWhereRaw(retainedSql, {cutoff: getRecentCutoff()});
      }
    }
    return {
      definition: view.definition,
      keyColumns: ['id'],
      getKey: id => [id],
      async findRecords(db, modifyQuery) {
        const records = await view.findWhere(db, query =>
          forceIndexes(query, table, lookupIndexes)
            .where(
              filter =>
                repository.isWarehouseScoped &&
                whereInWarehouse(filter, repository, warehouseId),
            )
            .where(selectReplicated)
            .modify(modifyQuery),
        );
        return extendRecords(db, records);
      },
    };
  };
}

/** Makes `query` read `table` through its primary key or one of `indexNames`. */
export function forceIndexes(query, table, indexNames = []) {
  return query.fromRaw('?? FORCE INDEX (??)', [
    table,
    ['PRIMARY', ...indexNames],
  ]);
}
