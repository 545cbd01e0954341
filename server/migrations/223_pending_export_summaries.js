import {createIndex, createTables, dropIndex, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    pending_bill_summaries: `
      orderId ${ID} NOT NULL PRIMARY KEY,
      orderVersion INT NOT NULL,
      warehouseVersion INT NOT NULL,
      exportCount INT NOT NULL,
      documentCount INT NOT NULL,
      total DECIMAL(24, 4) NOT NULL,
      firstDate DATE,
      lastDate DATE`,
  });
  await createIndex(
    db,
    'invoices',
    'invoices_export_amounts',
    'exportId, invoiceDate, kind, grandTotal, total, freightAmount',
  );
  await dropIndex(db, 'invoices', 'invoices_export');
}
