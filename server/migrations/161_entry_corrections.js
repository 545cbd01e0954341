import {createTables, DECIMAL, EXACT_CODE, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    entry_corrections: `
      id BIGINT NOT NULL PRIMARY KEY,
      itemId ${ID} NOT NULL,
      lotOrSerial ${EXACT_CODE},
      qty ${DECIMAL} NOT NULL CHECK (qty >= 0),
      unitCost ${DECIMAL} NOT NULL,
      totalCost ${DECIMAL} NOT NULL,
      INDEX (itemId)`,
  });
}
