import {addColumns} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return addColumns(db, 'subscriptions', 'cancelDate', 'ADD cancelDate DATE');
}
