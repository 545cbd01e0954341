import {chunk, isNotNil} from 'es-toolkit';
import mysql from 'mysql2';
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

const lastInsertsByTransaction = new WeakMap();

/**
 * Sends `sql` after the pending inserts of `trx`, and fails with them. The driver's own queue would
 * also send it after a deadlock has ended the transaction, and it would then be committed alone.
 */
function enqueueInsert(trx, sql) {
  const insert = Promise.resolve(lastInsertsByTransaction.get(trx))
    .then(() => runSql(trx, sql))
    .finally(() => {
      if (lastInsertsByTransaction.get(trx) === insert) {
        lastInsertsByTransaction.delete(trx);
      }
    });
  if (trx.isTransaction) {
    lastInsertsByTransaction.set(trx, insert);
  }
  return insert;
}

/**
 * Inserts `rows`, which share their keys. On a key conflict `updatedColumns` are overwritten. Calls on
 * one transaction may overlap, so that a statement is formatted while MySQL executes its predecessor.
 */
export async function insertRows(trx, table, rows, updatedColumns = []) {
  // Every nullable column defaults to NULL, so one without values is left out.
  const columns = Object.keys(rows[0] ?? {}).filter(column =>
    rows.some(row => isNotNil(row[column])),
  );
  const assignments = updatedColumns.map(() => '?? = VALUES(??)').join(', ');
  const sql = `INSERT INTO ?? (??) VALUES ?${assignments && ` ON DUPLICATE KEY UPDATE ${assignments}`}`;
  await queryInChunks(rows, async part => {
    const values = [
      table,
      columns,
      part.map(row => columns.map(column => row[column] ?? null)),
      ...updatedColumns.flatMap(column => [column, column]),
    ];
    await enqueueInsert(trx, mysql.format(sql, values, true, 'Z'));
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
