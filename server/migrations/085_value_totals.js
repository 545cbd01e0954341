import {createTables, TIMESTAMP} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    ledger_value_totals: `
      startsAt ${TIMESTAMP} NOT NULL PRIMARY KEY,
      inValue DECIMAL(24, 4) NOT NULL,
      outValue DECIMAL(24, 4) NOT NULL`,
  });
}
