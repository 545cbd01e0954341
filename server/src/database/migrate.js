import {fileURLToPath} from 'node:url';
import {assertAppliedSchemaComplete} from './schemaCheck.js';

const MIGRATION_CONFIG = {
  directory: fileURLToPath(new URL('../../migrations', import.meta.url)),
  // MySQL commits each DDL statement, so migrations are written to be safe to run again instead.
  disableTransactions: true,
};

const LOCK_NAME = "CONCAT('migrate:', MD5(DATABASE()))";
const LOCK_TIMEOUT_SECONDS = 600;

/** The lock ends with its connection and exists on one node, whereas `db` would reconnect, even to a new primary. */
async function runWhileConnected(db, lockConnection, work) {
  const connection = await lockConnection.client.acquireConnection();
  function assertConnected() {
    if (connection.stream.destroyed) {
      throw new Error('The connection that held the migration lock was lost');
    }
  }
  db.on('query', assertConnected);
  try {
    await work();
  } finally {
    db.off('query', assertConnected);
  }
}

/** Refuses an incomplete database, and applies pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase(db) {
  await db.transaction(async lockConnection => {
    const [[{isLocked}]] = await lockConnection.raw(
      `SELECT GET_LOCK(${LOCK_NAME}, ?) AS isLocked`,
      [LOCK_TIMEOUT_SECONDS],
    );
    if (!isLocked) {
      throw new Error(
        `Another process held the migration lock for ${LOCK_TIMEOUT_SECONDS} s`,
      );
    }
    try {
      await runWhileConnected(db, lockConnection, async () => {
        await assertAppliedSchemaComplete(db);
        // knex's own lock is a row, which stays set after a crash. The session lock supersedes it.
        await db.migrate.forceFreeMigrationsLock(MIGRATION_CONFIG);
        await db.migrate.latest(MIGRATION_CONFIG);
      });
    } finally {
      await lockConnection.raw(`SELECT RELEASE_LOCK(${LOCK_NAME})`);
    }
  });
}
