import {randomBytes} from 'node:crypto';
import {createConnection} from 'mysql2/promise';
import {loadEnvironment} from '../../server/src/config.js';
import {
  connectDatabase,
  getConnectionOptions,
} from '../../server/src/database/connection.js';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/aisleworks';

/**
 * Returns DATABASE_URL with `_suffix` appended to its database name, so that development and tests
 * never write to the database that it names.
 */
export function getDatabaseUrl(suffix) {
  const url = new URL(loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `${url.pathname.slice(1) || 'aisleworks'}_${suffix}`;
  return url.href;
}

export const getDatabaseName = databaseUrl =>
  new URL(databaseUrl).pathname.slice(1);

function throwServerError(databaseUrl, error) {
  const {host, username} = new URL(databaseUrl);
  throw new Error(
    `Cannot use MySQL at ${host} as ${username} (${error.message || error.code}). Start MySQL, or set ` +
      'DATABASE_URL=mysql://user:password@host:port/aisleworks to a login that may create databases.',
  );
}

/** Opens one session on the server of `databaseUrl`, without a default database. */
export function connectToServer(databaseUrl) {
  const url = new URL(databaseUrl);
  url.pathname = '';
  return createConnection(getConnectionOptions(url.href)).catch(error =>
    throwServerError(databaseUrl, error),
  );
}

async function runOnServer(databaseUrl, sql) {
  const connection = await connectToServer(databaseUrl);
  await connection
    .query(sql, [getDatabaseName(databaseUrl)])
    .catch(error => throwServerError(databaseUrl, error))
    .finally(() => connection.end());
}

/** Resolves with the result of `runQueries(db)`, after closing the connections of `db`. */
export async function runOnDatabase(databaseUrl, runQueries) {
  const db = connectDatabase(databaseUrl);
  try {
    return await runQueries(db);
  } finally {
    await db.destroy();
  }
}

export function checkDatabaseServer() {
  return runOnServer(getDatabaseUrl('check'), 'SELECT 1');
}

export function createDatabase(databaseUrl) {
  return runOnServer(
    databaseUrl,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4',
  );
}

export function dropDatabase(databaseUrl) {
  return runOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

export function getTemporaryDatabaseUrl() {
  return getDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);
}
