import {
  createIndex,
  createTables,
  DECIMAL,
  ID,
  KEYWORD,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    serial_totals: `
      itemId ${ID} NOT NULL,
      warehouseId ${ID} NOT NULL,
      usableThrough DATE NOT NULL,
      binKind ${KEYWORD} NOT NULL,
      qty ${DECIMAL} NOT NULL,
      PRIMARY KEY (itemId, warehouseId, usableThrough, binKind)`,
  });
  await db.raw(
    `INSERT IGNORE INTO serial_totals (itemId, warehouseId, usableThrough, binKind, qty)
     SELECT balance.itemId, balance.warehouseId,
       IF(holdReason IS NULL AND unit.id IS NULL, COALESCE(expiryDate, DATE '9999-12-31'), DATE '1000-01-01'),
       bins.kind, SUM(balance.qty)
     FROM stock_balances AS balance
     JOIN items ON items.id = balance.itemId
     JOIN bins ON bins.id = balance.binId
     LEFT JOIN lots ON lots.itemId = balance.itemId AND lots.lotOrSerial = balance.lotOrSerial
     LEFT JOIN rental_units AS unit ON unit.itemId = balance.itemId AND unit.serial = balance.lotOrSerial
     WHERE tracking = 'serial' AND balance.warehouseId IS NOT NULL
     GROUP BY 1, 2, 3, 4`,
  );
  await createIndex(
    db,
    'stock_balances',
    'stock_balances_warehouse',
    'itemId, warehouseId, lotOrSerial, binId, palletCode',
  );
  await createIndex(
    db,
    'stock_counts',
    'stock_counts_lot',
    'itemId, lotOrSerial, occurredAt',
  );
}
