import {once, zipObject} from 'es-toolkit';
import mysql from 'mysql2';
import {createBatchLoader} from './batching.js';

const getPipeline = db => db.transactionState?.pipeline;

async function runOnConnection(db, startQuery) {
  const pipeline = getPipeline(db);
  const connection = await (pipeline?.drainStatements() ??
    db.client.acquireConnection());
  try {
    return await new Promise((resolve, reject) =>
      startQuery(connection, resolve, reject),
    );
  } finally {
    if (!pipeline) {
      db.client.releaseConnection(connection);
    }
  }
}

function runDirectQuery(db, sql, values) {
  return runOnConnection(db, (connection, resolve, reject) =>
    connection.query(sql, values, (error, rows) =>
      error ? reject(error) : resolve(rows),
    ),
  );
}

const readLoadersByPool = new WeakMap();

/** Makes concurrent SELECTs of `runSql` on the pool `db` share a round trip. All of them must be quick. */
export function shareRoundTrips(db) {
  readLoadersByPool.set(
    db,
    createBatchLoader(async statements => {
      const results = await runDirectQuery(db, statements.join(';'));
      return statements.length === 1 ? [results] : results;
    }),
  );
  return db;
}

/**
 * Resolves with the rows of `sql`, run by mysql2 on the pool or transaction `db`. For statements
 * that run per scan, where compiling and tracking them in knex would cost more than sending them.
 * `values` follow mysql2's placeholder rules: an array becomes a list, and must not be empty.
 */
export function runSql(db, sql, values) {
  if (getPipeline(db)) {
    return new Promise((resolve, reject) =>
      getPipeline(db).runStatement(sql, values, (error, rows) =>
        error ? reject(error) : resolve(rows),
      ),
    );
  }
  return readLoadersByPool.has(db) && sql.startsWith('SELECT')
    ? readLoadersByPool.get(db)(mysql.format(sql, values, true, 'Z'))
    : runDirectQuery(db, sql, values);
}

/** Resolves with the rows of each of `statements`, which take the same `values`, after one round trip. */
export async function runStatements(db, statements, values) {
  return getPipeline(db) || statements.length <= 1
    ? Promise.all(statements.map(sql => runSql(db, sql, values)))
    : runSql(
        db,
        statements.join(';'),
        statements.flatMap(() => values),
      );
}

/** `runSql` for a write without a result. A transaction sends it with its next statement, which also gets its error. */
export async function queueWrite(db, sql, values) {
  await (getPipeline(db)?.queueWrite(sql, values) ?? runSql(db, sql, values));
}

/**
 * Returns `runQuery(db, values)` for the knex query `buildQuery(db, placeholders)`, which is compiled once.
 * Both objects have the keys `names`. A list's placeholder is given to knex as the list's only element.
 */
export function compileQuery(names, buildQuery) {
  const namesByPlaceholder = new Map(names.map(name => [`:${name}`, name]));
  const getStatement = once(db =>
    buildQuery(db, zipObject(names, [...namesByPlaceholder.keys()])).toSQL(),
  );
  return (db, values) => {
    const {sql, bindings} = getStatement(db);
    return runSql(
      db,
      sql,
      bindings
        .flat()
        .map(binding =>
          namesByPlaceholder.has(binding)
            ? values[namesByPlaceholder.get(binding)]
            : binding,
        ),
    );
  };
}

/** Calls the synchronous `onRow` for each row of the knex `query` as it arrives, and keeps none. */
export function forEachRow(db, query, onRow) {
  const {sql, bindings, options} = query.toSQL();
  return runOnConnection(db, (connection, resolve, reject) => {
    let firstError;
    // A query without a callback gets no event when its connection is lost.
    connection.once('error', reject);
    connection
      .query({...options, sql}, bindings)
      .on('result', row => {
        try {
          onRow(row);
        } catch (error) {
          firstError ??= error;
        }
      })
      .on('error', error => (firstError ??= error))
      .on('end', () => {
        connection.off('error', reject);
        return firstError ? reject(firstError) : resolve();
      });
  });
}

/** Returns the SQL list of `keywords`, which are constants of this program, never input. */
export function buildKeywordList(keywords) {
  return keywords.map(keyword => `'${keyword}'`).join();
}
