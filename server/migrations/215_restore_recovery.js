import {randomBytes, randomUUID} from 'node:crypto';
import {
  addColumns,
  createTables,
  DOCUMENT_NUMBER,
  HASH,
  ID,
  JSON_TEXT,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    acknowledgement_keys: `
      id ${ID} NOT NULL PRIMARY KEY,
      secret ${HASH} NOT NULL`,
    resent_txns: `
      id ${ID} NOT NULL PRIMARY KEY,
      state ${KEYWORD} NOT NULL,
      claims ${JSON_TEXT} NOT NULL,
      postedAt ${TIMESTAMP} NOT NULL,
      postingIndex INT NOT NULL,
      refId ${ID},
      replacementRefId ${ID},
      receivedAt ${TIMESTAMP} NOT NULL,
      INDEX (state, postedAt, postingIndex),
      INDEX (refId, replacementRefId)`,
    invoicing_pauses: `
      id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      lostAt ${TIMESTAMP} NOT NULL,
      detectedAt ${TIMESTAMP} NOT NULL,
      confirmedAt ${TIMESTAMP},
      confirmedById ${ID},
      lastNumbers ${JSON_TEXT}`,
    deferred_invoices: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      txnId ${ID} NOT NULL UNIQUE,
      originalNumber ${DOCUMENT_NUMBER}`,
  });
  await addColumns(db, 'stock_txns', 'postingIndex', 'ADD postingIndex INT');
  // The key exists before the first acknowledgement, so every later backup contains it.
  if (!(await db('acknowledgement_keys').first('id'))) {
    await db('acknowledgement_keys').insert({
      id: randomUUID(),
      secret: randomBytes(32).toString('hex'),
    });
  }
}
