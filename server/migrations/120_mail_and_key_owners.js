import {
  addColumns,
  createTables,
  HASH,
  ID,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/**
 * The history names a key's creator only by name. A key gets an owner when that name belongs to one
 * account; a key that another key created gets the owner of that key.
 */
async function assignKeyOwners(db) {
  const apiKeys = await db('users')
    .join('record_history', 'recordId', 'users.id')
    .where({kind: 'apiKey', action: 'created', ownerId: null})
    .orderBy('record_history.id')
    .select('users.id', 'userName');
  for (const {id, userName} of apiKeys) {
    const accounts = await db('users')
      .whereNot({id})
      .whereRaw('COALESCE(name, email) = ?', [userName]);
    if (accounts.length === 1) {
      const [creator] = accounts;
      await db('users')
        .where({id})
        .update({
          ownerId: creator.kind === 'person' ? creator.id : creator.ownerId,
        });
    }
  }
}

export async function up(db) {
  await createTables(db, {
    document_emails: `
      requestHash ${HASH} NOT NULL PRIMARY KEY,
      recordId ${ID} NOT NULL,
      recipient VARCHAR(254) NOT NULL,
      state ${KEYWORD} NOT NULL,
      startedAt ${TIMESTAMP} NOT NULL,
      leaseExpiresAt ${TIMESTAMP} NOT NULL,
      INDEX (recordId, startedAt)`,
    sign_in_mail_failures: `
      email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
      reason ${KEYWORD} NOT NULL,
      failedAt ${TIMESTAMP} NOT NULL`,
  });
  await addColumns(
    db,
    'users',
    'ownerId',
    `ADD ownerId ${ID}, ADD FOREIGN KEY (ownerId) REFERENCES users (id) ON DELETE SET NULL`,
  );
  await assignKeyOwners(db);
}
