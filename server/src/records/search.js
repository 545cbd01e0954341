import {groupBy, partition, uniq} from 'es-toolkit';
import {getTableName} from './rows.js';

/** With more matches in a referenced table, a list is read in its own order until the page is full. */
const MAX_LISTED_ID_COUNT = 1000;

/** The longest word comes first, because it usually excludes a row before the others are compared. */
export function listSearchWords(search) {
  return uniq(search?.match(/\S+/g) ?? []).sort(
    (left, right) => right.length - left.length,
  );
}

/** Restricts `query` to rows in which one of the SQL `expressions` is like `pattern`. It ignores case also in columns of exact codes. */
export function applyPattern(query, expressions, pattern) {
  query.where(group =>
    expressions.forEach(sql =>
      group.orWhereRaw(`${sql} LIKE ? COLLATE utf8mb4_unicode_ci`, [pattern]),
    ),
  );
}

/** Restricts `query` to rows in which every word of `search` occurs in one of the SQL `expressions`. */
export function applySearch(query, expressions, search) {
  for (const word of listSearchWords(search)) {
    applyPattern(query, expressions, `%${escapeLikePattern(word)}%`);
  }
}

/** `applySearch` for `columns` of `table`. */
export function applyTableSearch(query, table, columns, search) {
  applySearch(
    query,
    columns.map(column => `${table}.${column}`),
    search,
  );
}

/** Returns the ids that `idQuery` selects, or null when there are too many. */
export async function listFewIds(idQuery) {
  const rows = await idQuery.clone().limit(MAX_LISTED_ID_COUNT + 1);
  return rows.length > MAX_LISTED_ID_COUNT ? null : rows.map(row => row.id);
}

/**
 * Returns `{applyCondition, isSelective}` for a `column` that must be among the ids of `idQuery`. Many ids are
 * tested per row in a scalar subquery, because the optimizer would start a semijoin from them and sort every row.
 */
export async function buildIdMatch(column, idQuery) {
  const ids = await listFewIds(idQuery);
  return {
    isSelective: Boolean(ids),
    applyCondition: query =>
      ids
        ? query.whereIn(column, ids)
        : query.whereRaw('? IS NOT NULL', [
            idQuery.clone().whereRaw('id = ??', [column]),
          ]),
  };
}

/** Returns whether `query` has so few rows that sorting them all costs less than scanning another table's index. */
export async function hasFewRows(query) {
  return !(await query.clone().offset(MAX_LISTED_ID_COUNT).first());
}

/** Returns a query modifier that applies `search` to a repository's `searchColumns`, which may name lookups, and to its children's. */
export async function buildRecordSearch(
  db,
  {table, lookups, searchColumns, options = {}},
  search,
) {
  const [lookupNames, ownColumns] = partition(
    searchColumns,
    name => name in lookups,
  );
  const lookupGroups = Object.values(
    groupBy(
      lookupNames.map(name => lookups[name]),
      ([foreignKey]) => foreignKey,
    ),
  );
  const words = listSearchWords(search);
  const [longestWord] = words;

  const searchedChildren = Object.values(options.children ?? {}).filter(
    child => child.searchColumn,
  );

  // Listing the ids saves a lookup per row, but scans the other table, so one word does it.
  const buildMatch = async (column, idQuery, word) => [
    column,
    (word === longestWord && (await listFewIds(idQuery))) || idQuery,
  ];

  function buildReferenceMatch(group, word) {
    const [[foreignKey, collection]] = group;
    const foreignTable = getTableName(collection);
    const columns = group.map(([, , column]) => column);
    const idQuery = db(foreignTable)
      .select('id')
      .modify(applyTableSearch, foreignTable, columns, word);
    return buildMatch(foreignKey, idQuery, word);
  }

  function buildChildMatch(child, word) {
    const column = `${child.table}.${child.searchColumn}`;
    const idQuery = db(child.table)
      .select({id: child.parentColumn})
      .whereNotNull(column)
      .modify(applySearch, [column], word);
    return buildMatch(`${table}.id`, idQuery, word);
  }

  async function buildWordCondition(word) {
    const matches = await Promise.all([
      ...lookupGroups.map(group => buildReferenceMatch(group, word)),
      ...searchedChildren.map(child => buildChildMatch(child, word)),
    ]);
    return query => {
      query.where(condition =>
        applyTableSearch(condition, table, ownColumns, word),
      );
      matches.forEach(match => query.orWhereIn(...match));
    };
  }

  const conditions = await Promise.all(words.map(buildWordCondition));
  return query => conditions.forEach(condition => query.where(condition));
}

export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}
