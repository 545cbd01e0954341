import {getHiddenFields} from '@aisleworks/domain/roles.js';
import {camelCase, mapValues, pick} from 'es-toolkit';

const RECENT_PERIOD_MS = 30 * 24 * 3_600_000;

// Replicas stay on shared devices, so they hold no costs or prices, whatever the user's role.
const OMITTED_COLUMNS = new Set([
  ...getHiddenFields({role: 'operator'}),
  'version',
  'updatedAt',
]);

/** Returns the time before which a finished record is no longer replicated. */
export function getRecentCutoff() {
  return new Date(Date.now() - RECENT_PERIOD_MS);
}

function narrowTable(definition, columns = definition.columns) {
  const keptColumns = columns.filter(column => !OMITTED_COLUMNS.has(column));
  return {
    columns: keptColumns,
    columnTypes: pick(definition.columnTypes ?? {}, keptColumns),
  };
}

/**
 * Returns the export of a module's `replica.js`: the records of `repository` that devices of users
 * with `permission` hold. `applyFilter(query, warehouseId)` selects records; one that stops
 * matching is deleted from devices. `columns` limits the fields and drops the lookups.
 */
export function createReplicaSource({
  repository,
  permission,
  applyFilter,
  columns,
}) {
  const view = Object.assign(
    Object.create(repository),
    narrowTable(repository, columns && ['id', ...columns]),
    {
      lookups: columns ? {} : repository.lookups,
      // Devices resolve a line's item in their own replica.
      children: mapValues(repository.children, child => ({
        ...child,
        ...narrowTable(child),
        lookups: {},
      })),
    },
  );
  return {
    collection: repository.collection,
    permission,
    keyColumns: ['id'],
    getKey: id => [id],
    // The collection that each foreign key refers to, where records carry a copy of its fields.
    references: Object.fromEntries(
      Object.values(view.lookups ?? {}).map(([foreignKey, foreignTable]) => [
        foreignKey,
        camelCase(foreignTable),
      ]),
    ),
    findRecords: (db, warehouseId, modifyQuery) =>
      view.findWhere(db, query =>
        query
          .where(repository.isWarehouseScoped ? {warehouseId} : {})
          .where(filter => applyFilter?.(filter, warehouseId))
          .modify(modifyQuery),
      ),
  };
}
