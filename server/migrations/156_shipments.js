import {
  addColumns,
  createTables,
  EXACT_CODE,
  ID,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    shipment_emails: `
      orderId ${ID} NOT NULL PRIMARY KEY,
      recipient VARCHAR(254) NOT NULL,
      state ${KEYWORD} NOT NULL,
      attemptCount INT NOT NULL,
      nextAttemptAt ${TIMESTAMP} NOT NULL,
      INDEX (state, nextAttemptAt)`,
  });
  await addColumns(db, 'cartons', 'trackingNo', `ADD trackingNo ${EXACT_CODE}`);
  for (const table of ['companies', 'customers']) {
    await addColumns(
      db,
      table,
      'emailsShipments',
      'ADD emailsShipments BOOLEAN NOT NULL DEFAULT FALSE',
    );
  }
}
