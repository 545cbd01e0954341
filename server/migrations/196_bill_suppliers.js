import {addColumns, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(db, 'exported_bills', 'partnerId', `ADD partnerId ${ID}`);
  await db.raw(
    `UPDATE exported_bills
     JOIN stock_txns ON stock_txns.id = txnId
     JOIN purchase_orders ON purchase_orders.id = refId
     SET partnerId = supplierId WHERE partnerId IS NULL`,
  );
}
