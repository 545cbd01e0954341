import {buildKeywordList} from '../database/runSql.js';
import {fetchPage} from './paging.js';
import {getTableName} from './rows.js';

// A sort is `{sql, isNullable, isIndexed, applyJoin(query, filters)}`. `sql` defaults to the field of the
// sort's name. `isIndexed` says that `sql` is an indexed, non-null column of the joined table.
// `refreshIndex(db)` brings a derived table that the sort reads up to date.

/** The indexed columns that order like a looked-up field. */
const SORT_COLUMNS = {sku: 'skuKey'};

/** Returns the sort that orders `column` as in `values`, such as a document's statuses. */
export function createEnumSort(column, values) {
  return {sql: `FIELD(${column}, ${buildKeywordList(values)})`};
}

/** A join costs half as much as the lookup's subquery, and its aliases keep the filters' columns unambiguous. */
export function createLookupSort(
  table,
  [foreignKey, collection, ...columns],
  {isNullable} = {},
) {
  const valueSql =
    columns.length > 1
      ? `COALESCE(${columns})`
      : (SORT_COLUMNS[columns[0]] ?? columns[0]);
  return {
    sql: 'sortValue',
    applyJoin: query =>
      query.joinRaw(
        `${isNullable ? 'LEFT' : 'INNER'} JOIN (SELECT id AS sortId, ${valueSql} AS sortValue FROM ${getTableName(collection)}) AS sorted
         ON sortId = ${table}.${foreignKey}`,
      ),
  };
}

/**
 * Sorts the rows of `tableSql` by the `sortValue` of `parentSql`. Unless `filters.isSelective`, the parents
 * are read first and in that order, which the optimizer would not choose.
 */
export function createParentSort(tableSql, foreignKey, parentSql) {
  return {
    sql: 'sortValue',
    isIndexed: true,
    applyJoin: (query, {warehouseId, isSelective}) =>
      query.fromRaw(
        `(${parentSql}) AS sorted ${isSelective ? 'JOIN' : 'STRAIGHT_JOIN'} ${tableSql} ON ${foreignKey} = sortId`,
        {warehouseId},
      ),
  };
}

/** A `createParentSort` by the indexed `column` of each row's item. */
export function createItemSort(tableSql, column) {
  return createParentSort(
    tableSql,
    'itemId',
    `SELECT id AS sortId, ${column} AS sortValue FROM items`,
  );
}

/**
 * `fetchPage` in the order `filters.sort`, which is `{name, direction}` for one of `sorts`, or else in
 * `defaultOrder`. `keyColumns` make a sort unique, unless it has its own.
 */
export async function fetchSortedPage(
  db,
  query,
  {sorts, keyColumns, defaultOrder},
  filters,
) {
  if (!filters.sort) {
    return fetchPage(query, defaultOrder, filters);
  }
  const {name, direction} = filters.sort;
  const {sql = name, isNullable, isIndexed, applyJoin} = sorts[name];
  const nullTest = direction === 'asc' ? 'IS NULL' : 'IS NOT NULL';
  const columns = [
    ...(isNullable ? [db.raw(`(${sql} ${nullTest})`)] : []),
    db.raw(sql),
    ...(sorts[name].keyColumns ?? keyColumns),
  ];
  await sorts[name].refreshIndex?.(db);
  applyJoin?.(query, filters);
  return fetchPage(
    query,
    {columns, direction, spansTables: isIndexed},
    filters,
  );
}
