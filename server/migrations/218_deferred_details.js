import {addColumns, JSON_TEXT} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return addColumns(
    db,
    'deferred_invoices',
    'details',
    `ADD details ${JSON_TEXT}`,
  );
}
