import {addColumns, JSON_TEXT} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return addColumns(
    db,
    'customers',
    'contacts',
    `ADD shipToAddresses ${JSON_TEXT}, ADD contacts ${JSON_TEXT}`,
  );
}
