import {
  addColumns,
  createIndex,
  createTables,
  DECIMAL,
  dropIndex,
  ID,
  JSON_TEXT,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    saved_views: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      screen VARCHAR(40) NOT NULL,
      name VARCHAR(40) NOT NULL,
      params ${JSON_TEXT} NOT NULL,
      UNIQUE (userId, screen, name)`,
  });

  await addColumns(
    db,
    'sales_orders',
    'total',
    `ADD total ${DECIMAL} NOT NULL DEFAULT 0, ADD lineCount INT NOT NULL DEFAULT 0`,
  );
  await db.raw(`
    UPDATE sales_orders JOIN (
      SELECT orderId, SUM(qtyOrdered * unitPrice) AS subtotal, COUNT(*) AS rowCount
      FROM sales_order_lines GROUP BY orderId
    ) AS summed ON orderId = id
    SET total = ROUND(subtotal * (100 - discountPct) * 0.01, 2), lineCount = rowCount`);
  await createIndex(
    db,
    'sales_orders',
    'sales_orders_list',
    `warehouseId, createdAt, id, status, number, customerId, customerReference, trackingNo, dueDate,
     shippedAt, total, lineCount`,
  );
  await dropIndex(db, 'sales_orders', 'sales_orders_search');
}
