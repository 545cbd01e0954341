import {chunk} from 'es-toolkit';
import {runSql} from './runSql.js';

const ROWS_PER_STATEMENT = 2000;

/** Calls `runQuery` for successive chunks of `values` and concatenates the results. */
export async function queryInChunks(
  values,
  runQuery,
  chunkSize = ROWS_PER_STATEMENT,
) {
  const results = [];
  for (const part of chunk([...values], chunkSize)) {
    results.push(await runQuery(part));
  }
  return results.flat();
}

/** Returns the rows of `sql`, whose one placeholder is a list of `keys`. */
export function selectByKeys(db, sql, keys) {
  return queryInChunks(keys, part => runSql(db, sql, [part]));
}

/** Inserts `rows`, which share their keys. On a key conflict `updatedColumns` are overwritten. */
export async function insertRows(trx, table, rows, updatedColumns = []) {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = updatedColumns.map(() => '?? = VALUES(??)').join(', ');
  const sql = `INSERT INTO ?? (??) VALUES ?${assignments && ` ON DUPLICATE KEY UPDATE ${assignments}`}`;
  await queryInChunks(rows, async part => {
    const values = part.map(row => columns.map(column => row[column] ?? null));
    await runSql(trx, sql, [
      table,
      columns,
      values,
      ...updatedColumns.flatMap(column => [column, column]),
    ]);
  });
}

/** Deletes the rows whose composite key `columns` equals one of `keys`. */
export async function deleteRowsByKey(trx, table, columns, keys) {
  // MySQL uses no index for a DELETE whose row constructor IN list has a single element.
  const condition = `(${columns.map(column => `${table}.${column} = ?`).join(' AND ')})`;
  await queryInChunks(keys, part =>
    trx(table)
      .whereRaw(part.map(() => condition).join(' OR '), part.flat())
      .delete(),
  );
}
