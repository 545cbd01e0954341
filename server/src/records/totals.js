import {mapValues} from 'es-toolkit';

/** Returns the `count` of the rows of `query`, the sum of each of `sums`, `{field: sql}`, and any `subqueries`. */
export function fetchTotals(db, query, sums = {}, subqueries = {}) {
  return query.first({
    count: db.raw('COUNT(*)'),
    ...mapValues(sums, sql => db.raw(`COALESCE(SUM(${sql}), 0)`)),
    ...subqueries,
  });
}
