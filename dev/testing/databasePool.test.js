import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  connectToServer,
  getDatabaseName,
  getTemporaryDatabaseUrl,
  runOnDatabase,
} from './database.js';
import {acquireDatabase, dropUnusedDatabases} from './databasePool.js';

// Another name prefix keeps concurrent test files out of this pool.
process.env.DATABASE_URL = getTemporaryDatabaseUrl();
after(dropUnusedDatabases);

async function runOnPooledDatabase(runQueries) {
  const {databaseUrl, releaseDatabase} = await acquireDatabase();
  await runOnDatabase(databaseUrl, runQueries).finally(releaseDatabase);
  return databaseUrl;
}

test('a reused database has no row or table of its earlier users, and is dropped only while unused', async context => {
  const counter = {name: 'earlierUser', value: 7};
  const firstUrl = await runOnPooledDatabase(async db => {
    await db('counters').insert(counter);
    await dropUnusedDatabases();
    assert.deepEqual(await db('counters').where(counter), [counter]);
  });
  const secondUrl = await runOnPooledDatabase(async db => {
    assert.deepEqual(await db('counters').where(counter), []);
    await db.schema.createTable('leftovers', table => table.increments());
  });
  const thirdUrl = await runOnPooledDatabase(async db => {
    assert.equal(await db.schema.hasTable('leftovers'), false);
  });
  assert.deepEqual([secondUrl, thirdUrl], [firstUrl, firstUrl]);

  await dropUnusedDatabases();

  const connection = await connectToServer(firstUrl);
  context.after(() => connection.end());
  await assert.rejects(
    connection.query('USE ??', [getDatabaseName(firstUrl)]),
    {
      code: 'ER_BAD_DB_ERROR',
    },
  );
});
