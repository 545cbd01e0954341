import {groupBy, isNotNil, memoize} from 'es-toolkit';
import mysql from 'mysql2';
import {queueWrite, runSql} from './runSql.js';

const ROWS_PER_STATEMENT = 2000;

/** MySQL tests each row against every alternative of an OR, so its time is quadratic in their number. */
export const ALTERNATIVES_PER_STATEMENT = 50;

const quoteName = memoize(name => mysql.escapeId(name));

/** Calls `runQuery` for successive chunks of `values` and concatenates the results. */
export async function queryInChunks(
  values,
  runQuery,
  chunkSize = ROWS_PER_STATEMENT,
) {
  const list = [...values];
  let results = [];
  for (let offset = 0; offset < list.length; offset += chunkSize) {
    results = results.concat(
      await runQuery(list.slice(offset, offset + chunkSize)),
    );
  }
  return results;
}

/** Returns the rows of `sql`, whose one placeholder is a list of `keys`. */
export function selectByKeys(db, sql, keys) {
  return queryInChunks(keys, part => runSql(db, sql, [part]));
}

/** Inserts `rows`, which share their keys, with `queueWrite`. On a key conflict `updatedColumns` are overwritten. */
export async function insertRows(trx, table, rows, updatedColumns = []) {
  if (rows.length === 0) {
    return;
  }
  // Every nullable column defaults to NULL, so one without values is left out.
  const columns = Object.keys(rows[0]).filter(column =>
    rows.some(row => isNotNil(row[column])),
  );
  const assignments = updatedColumns
    .map(quoteName)
    .map(name => `${name} = VALUES(${name})`)
    .join();
  const sql = `INSERT INTO ${quoteName(table)} (${columns.map(quoteName)}) VALUES ?${assignments && ` ON DUPLICATE KEY UPDATE ${assignments}`}`;
  await queryInChunks(rows, part =>
    queueWrite(trx, sql, [
      part.map(row => columns.map(column => row[column] ?? null)),
    ]),
  );
}

/**
 * Inserts `rows`, each the values of `keyColumns` and then of `sumColumns`, with `queueWrite`. On a key
 * conflict the latter are added to the stored row.
 */
export async function incrementRows(
  trx,
  table,
  {keyColumns, sumColumns},
  rows,
) {
  const sumNames = sumColumns.map(quoteName);
  const sql = `INSERT INTO ${quoteName(table)} (${keyColumns.map(quoteName)}, ${sumNames}) VALUES ?
    ON DUPLICATE KEY UPDATE ${sumNames.map(name => `${name} = ${name} + VALUES(${name})`)}`;
  await queryInChunks(rows, part => queueWrite(trx, sql, [part]));
}

/**
 * Deletes, with `queueWrite`, the rows whose composite key `columns` equals one of `keys`. Keys that
 * differ only in their last part share a condition.
 */
export async function deleteRowsByKey(trx, table, columns, keys) {
  // MySQL uses no index for a DELETE whose row constructor IN list has a single element.
  const condition = `(${columns.map(column => `${quoteName(column)} IN (?)`).join(' AND ')})`;
  await queryInChunks(
    Object.values(groupBy(keys, key => JSON.stringify(key.slice(0, -1)))),
    groups =>
      queueWrite(
        trx,
        `DELETE FROM ${quoteName(table)} WHERE ${groups.map(() => condition).join(' OR ')}`,
        groups.flatMap(group => [
          ...group[0].slice(0, -1),
          group.map(key => key.at(-1)),
        ]),
      ),
    ALTERNATIVES_PER_STATEMENT,
  );
}
