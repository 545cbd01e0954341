import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createIndex(db, 'cartons', 'cartons_tracking', 'trackingNo');
}
