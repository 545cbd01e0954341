import {createIndex, createTables, DECIMAL, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    stock_totals: `
      itemId ${ID} NOT NULL,
      warehouseId ${ID} NOT NULL,
      qty ${DECIMAL} NOT NULL,
      PRIMARY KEY (itemId, warehouseId)`,
  });
  await db.raw(
    `INSERT IGNORE INTO stock_totals (itemId, warehouseId, qty)
     SELECT items.id, warehouses.id, (
       SELECT COALESCE(SUM(qty), 0) FROM stock_balances WHERE itemId = items.id AND warehouseId = warehouses.id)
     FROM items CROSS JOIN warehouses`,
  );
  await createIndex(
    db,
    'stock_totals',
    'stock_totals_qty',
    'warehouseId, qty, itemId',
  );
  // With `warehouseId` first, the optimizer would choose this index for other orders too.
  await createIndex(
    db,
    'stock_balances',
    'stock_balances_qty',
    'qty, itemId, lotOrSerial, binId, palletCode, warehouseId',
  );
}
