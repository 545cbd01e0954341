import {randomBytes} from 'node:crypto';
import {loadEnvironment} from '../../server/src/config.js';
import {connectDatabase} from '../../server/src/database/connection.js';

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

async function runOnServer(databaseUrl, sql) {
  const url = new URL(databaseUrl);
  const bindings = sql.includes('??') ? [url.pathname.slice(1)] : [];
  url.pathname = '';
  const db = connectDatabase(url.href);
  try {
    await db.raw(sql, bindings);
  } catch (error) {
    throw new Error(
      `Cannot use MySQL at ${url.host} as ${url.username} (${error.message || error.code}). Start MySQL, or set ` +
        'DATABASE_URL=mysql://user:password@host:port/aisleworks to a login that may create databases.',
    );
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
