import {pick} from 'es-toolkit';
import {whereInWarehouse} from './recordWarehouses.js';
import Repository from './Repository.js';

/**
 * Returns the export of a module's `search.js` for the records of `repository` that are not deleted and,
 * if they have a warehouse, in the user's. `columns` are searched, and should share a covering index with
 * the list's order; `indexName` forces it. A result has those columns and `fields`.
 * `applyFilter(query, user)` narrows the records.
 */
export function createSearchSource({
  repository,
  permission,
  columns,
  fields = [],
  indexName,
  applyFilter,
}) {
  const {definition, options, table, sortColumn, isWarehouseScoped} =
    repository;
  const view = new Repository(
    {...definition, fields: pick(definition.fields, [...columns, ...fields])},
    {...options, omitsMetadata: true},
  );
  return {
    kind: definition.collection,
    permission,
    columns,
    selectRows: (db, user) =>
      db(indexName ? db.raw('?? FORCE INDEX (??)', [table, indexName]) : table)
        .select('id')
        .where(
          filter =>
            isWarehouseScoped &&
            whereInWarehouse(filter, repository, user.warehouseId),
        )
        .where(definition.fields.deleted ? {deleted: false} : {})
        .modify(query => applyFilter?.(query, user))
        .orderBy(sortColumn ?? 'createdAt', sortColumn ? 'asc' : 'desc'),
    getId: row => row.id,
    findRecords: (db, ids) => view.findByIds(db, ids),
  };
}
