import {createTables, ID, TIMESTAMP} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    replica_pins: `
      recordId ${ID} NOT NULL PRIMARY KEY,
      pinnedAt ${TIMESTAMP} NOT NULL`,
  });
}
