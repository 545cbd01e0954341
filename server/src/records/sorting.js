import {getTableName} from './rows.js';

// A sort is `{sql, isNullable, applyJoin(query, {warehouseId})}`. `sql` defaults to the field of the sort's name.

/** Returns the sort that orders `column` as in `values`, such as a document's statuses. */
export function createEnumSort(column, values) {
  return {sql: `FIELD(${column}, ${values.map(value => `'${value}'`)})`};
}

/** A join costs half as much as the lookup's subquery, and its aliases keep the filters' columns unambiguous. */
export function createLookupSort(table, [foreignKey, collection, column]) {
  return {
    sql: 'sortValue',
    applyJoin: query =>
      query.joinRaw(
        `LEFT JOIN (SELECT id AS sortId, ${column} AS sortValue FROM ${getTableName(collection)}) AS sorted
         ON sortId = ${table}.${foreignKey}`,
      ),
  };
}

/** Returns the `order` of `fetchPage` for a sort. `keyColumns` make it unique. */
export function buildOrder(db, {sql, isNullable}, direction, keyColumns) {
  const nullTest = direction === 'asc' ? 'IS NULL' : 'IS NOT NULL';
  return {
    columns: [
      ...(isNullable ? [db.raw(`(${sql} ${nullTest})`)] : []),
      db.raw(sql),
      ...keyColumns,
    ],
    direction,
  };
}
