// Migrating a database takes seconds, so test files reuse migrated ones. The pool's state is on the
// MySQL server: a named lock marks a database as in use, and a view marks it as reset. A process that
// crashes loses the lock and leaves no view, so the next one rebuilds that database.
import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {isEqual} from 'es-toolkit';
import {migrateDatabase} from '../../server/src/database/migrate.js';
import {readAllRows, replaceAllRows} from './backUpDatabase.js';
import {
  connectToServer,
  createDatabase,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  runOnDatabase,
} from './database.js';

const POOL_SUFFIX = 'test_pool_';
const SERVER_URL = new URL('../../server/', import.meta.url);

const getMarkerView = name => `${name}.is_reset`;

/** Work trees with different migrations share a MySQL server, but no database. */
function hashMigrations() {
  const hash = createHash('sha256');
  const migrationPaths = readdirSync(new URL('migrations', SERVER_URL))
    .sort()
    .map(name => `migrations/${name}`);
  for (const path of ['src/database/ddl.js', ...migrationPaths]) {
    hash.update(path).update(readFileSync(new URL(path, SERVER_URL)));
  }
  return hash.digest('hex').slice(0, 8);
}

/** The lock is held until `connection` ends. */
async function tryLockDatabase(connection, name) {
  const [[{isLocked}]] = await connection.query(
    'SELECT GET_LOCK(?, 0) AS isLocked',
    [name],
  );
  return isLocked === 1;
}

async function lockUnusedDatabase(connection) {
  const migrationHash = hashMigrations();
  for (let index = 0; ; index += 1) {
    const url = getDatabaseUrl(`${POOL_SUFFIX}${migrationHash}_${index}`);
    if (await tryLockDatabase(connection, getDatabaseName(url))) {
      return url;
    }
  }
}

/** Returns the qualified names of the tables and views of the database `name`. */
async function listTables(connection, name) {
  const [rows] = await connection.query(
    'SELECT table_name AS tableName FROM information_schema.tables WHERE table_schema = ? ORDER BY 1',
    [name],
  );
  return rows.map(({tableName}) => `${name}.${tableName}`);
}

async function describeSchema(connection, name) {
  const [definitions] = await connection.query('SHOW TRIGGERS FROM ??', [name]);
  for (const table of await listTables(connection, name)) {
    const [rows] = await connection.query('SHOW CREATE TABLE ??', [table]);
    definitions.push(...rows);
  }
  return definitions;
}

/** Unlike DELETE, TRUNCATE also resets a table's AUTO_INCREMENT counter and its statistics. */
async function truncateUsedTables(connection, name) {
  const [counterRows] = await connection.query(
    "SELECT table_name AS tableName FROM information_schema.columns WHERE table_schema = ? AND extra = 'auto_increment'",
    [name],
  );
  const counterTables = counterRows.map(row => `${name}.${row.tableName}`);
  await connection.query('SET foreign_key_checks = 0, lock_wait_timeout = 30');
  for (const table of await listTables(connection, name)) {
    const [rows] = await connection.query('SELECT 1 FROM ?? LIMIT 1', [table]);
    if (rows.length > 0 || counterTables.includes(table)) {
      await connection.query('TRUNCATE ??', [table]);
    }
  }
}

async function hasSessions(connection, name) {
  const [rows] = await connection.query(
    'SELECT id FROM information_schema.processlist WHERE db = ?',
    [name],
  );
  return rows.length > 0;
}

async function resetDatabase(connection, databaseUrl, {schema, rowsByTable}) {
  const name = getDatabaseName(databaseUrl);
  await truncateUsedTables(connection, name);
  // A process that outlives its test could write to the database after the reset.
  if (await hasSessions(connection, name)) {
    return;
  }
  const seedEntries = [...rowsByTable].filter(([, rows]) => rows.length > 0);
  await runOnDatabase(databaseUrl, db => replaceAllRows(db, seedEntries));
  if (isEqual(await describeSchema(connection, name), schema)) {
    await connection.query('CREATE VIEW ?? AS SELECT 1', [getMarkerView(name)]);
  }
}

/**
 * Locks a database with the schema and rows of a newly migrated one. Call `releaseDatabase` after
 * closing every connection to `databaseUrl`.
 */
export async function acquireDatabase() {
  const connection = await connectToServer(getDatabaseUrl(POOL_SUFFIX));
  try {
    const databaseUrl = await lockUnusedDatabase(connection);
    const name = getDatabaseName(databaseUrl);
    if ((await listTables(connection, name)).includes(getMarkerView(name))) {
      await connection.query('DROP VIEW ??', [getMarkerView(name)]);
    } else {
      await dropDatabase(databaseUrl);
      await createDatabase(databaseUrl);
      await runOnDatabase(databaseUrl, migrateDatabase);
    }
    const initialState = {
      schema: await describeSchema(connection, name),
      rowsByTable: await runOnDatabase(databaseUrl, readAllRows),
    };
    return {
      databaseUrl,
      releaseDatabase: () =>
        resetDatabase(connection, databaseUrl, initialState).finally(() =>
          connection.end(),
        ),
    };
  } catch (error) {
    await connection.end();
    throw error;
  }
}

/** Drops the pool's databases that no process uses, also those of other migrations. */
export async function dropUnusedDatabases() {
  const poolUrl = getDatabaseUrl(POOL_SUFFIX);
  const connection = await connectToServer(poolUrl);
  try {
    const [rows] = await connection.query('SHOW DATABASES');
    for (const {Database: name} of rows) {
      if (
        name.startsWith(getDatabaseName(poolUrl)) &&
        (await tryLockDatabase(connection, name))
      ) {
        await connection.query('DROP DATABASE IF EXISTS ??', [name]);
      }
    }
  } finally {
    await connection.end();
  }
}
