import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {loadDatabaseFixture} from '../../../dev/releaseFixtures/fixtureFiles.js';
import {assertApiError} from '../../../dev/testing/assertApiError.js';
import {
  createDatabase,
  dropDatabase,
  getTemporaryDatabaseUrl,
} from '../../../dev/testing/database.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {connectDatabase} from './connection.js';
import {migrateDatabase} from './migrate.js';
import {END_MARKER_TABLE, EXPECTED_TABLES, listTables} from './schemaCheck.js';

const backend = await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
after(backend.close);

async function openEmptyDatabase(context) {
  const databaseUrl = getTemporaryDatabaseUrl();
  await createDatabase(databaseUrl);
  const db = connectDatabase(databaseUrl);
  context.after(() => db.destroy().finally(() => dropDatabase(databaseUrl)));
  return {db, databaseUrl};
}

async function assertRefusal(messagePattern) {
  await assert.rejects(migrateDatabase(backend.db), messagePattern);
  const {error} = await assertApiError(
    backend.anonymous.request('GET', '/health'),
    503,
    'DATABASE_INCOMPLETE',
  );
  assert.match(error, messagePattern);
}

test('tablesByMigration.json lists every table, and the end marker sorts last', async () => {
  const tables = await listTables(backend.db);
  assert.deepEqual(EXPECTED_TABLES.toSorted(), tables.toSorted());
  assert.equal(tables.toSorted().at(-1), END_MARKER_TABLE);
});

test('start-up and health name a missing table, and a missing last row', async () => {
  const {db, anonymous} = backend;
  await db.schema.renameTable('saved_views', 'renamed_views');
  await assertRefusal(/missing 1 of its \d+ tables \(saved_views\)/);
  await db.schema.renameTable('renamed_views', 'saved_views');

  await db(END_MARKER_TABLE).delete();
  await assertRefusal(/row of its last table.*cut off/);
  await db(END_MARKER_TABLE).insert({id: 1});

  await migrateDatabase(db);
  assert.deepEqual(await anonymous.get('/health'), {status: 'ok'});
});

test('a dump of an earlier version that ends after any table is refused before a migration runs', async context => {
  const {db, databaseUrl} = await openEmptyDatabase(context);
  await loadDatabaseFixture('1.2.0', databaseUrl);
  const tables = (await listTables(db)).sort();

  while (tables.length > 1) {
    await db.transaction(async trx => {
      await trx.raw('SET foreign_key_checks = 0');
      await trx.schema.dropTable(tables.pop());
    });
    await assert.rejects(migrateDatabase(db), {code: 'DATABASE_INCOMPLETE'});
    assert.deepEqual((await listTables(db)).sort(), tables);
  }
});

test('migrations stop when their lock is lost, and continue at the next start', async context => {
  const {db, databaseUrl} = await openEmptyDatabase(context);
  async function killLockHolder() {
    const [[{threadId}]] = await backend.db.raw(
      "SELECT IS_USED_LOCK(CONCAT('migrate:', MD5(?))) AS threadId",
      [new URL(databaseUrl).pathname.slice(1)],
    );
    await backend.db.raw('KILL ?', [threadId]);
  }
  let pendingKill;
  db.on('query', ({sql}) => {
    if (sql.startsWith('CREATE TABLE IF NOT EXISTS')) {
      pendingKill ??= killLockHolder();
    }
  });

  await assert.rejects(migrateDatabase(db));
  await pendingKill;
  assert.equal(await db.schema.hasTable(END_MARKER_TABLE), false);

  await migrateDatabase(db);
  assert.equal(await db.schema.hasTable(END_MARKER_TABLE), true);
});
