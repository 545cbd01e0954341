import {createIndex, createTables, EXACT_CODE} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    pallet_locks: `code ${EXACT_CODE} NOT NULL PRIMARY KEY`,
  });
  await createIndex(
    db,
    'stock_balances',
    'stock_balances_pallet',
    'palletCode',
  );
}
