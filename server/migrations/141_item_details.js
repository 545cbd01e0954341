import {addColumns, DECIMAL} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'items',
    'category',
    `ADD category VARCHAR(64), ADD description TEXT, ADD weightKg ${DECIMAL}, ADD supplierCode VARCHAR(128)`,
  );
}
