import {addColumns, DECIMAL, JSON_TEXT, KEYWORD} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'bins',
    'aisle',
    `ADD aisle INT, ADD position ${DECIMAL}, ADD \`usage\` ${KEYWORD} NOT NULL DEFAULT 'pick'`,
  );
  await addColumns(db, 'warehouses', 'layout', `ADD layout ${JSON_TEXT}`);
}
