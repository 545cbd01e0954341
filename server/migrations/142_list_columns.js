import {addColumns, DECIMAL} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'purchase_orders',
    'totalCost',
    `ADD totalCost DECIMAL(30, 2) NOT NULL DEFAULT 0, ADD lineCount INT NOT NULL DEFAULT 0,
     ADD nextDueDate DATE`,
  );
  await db.raw(`
    UPDATE purchase_orders JOIN (
      SELECT orderId, SUM(qtyOrdered * unitCost) AS lineSum, COUNT(*) AS rowCount,
        MIN(IF(qtyReceived < qtyOrdered, dueDate, NULL)) AS earliestDate
      FROM purchase_order_lines GROUP BY orderId
    ) AS summed ON orderId = id
    SET totalCost = ROUND(lineSum, 2), lineCount = rowCount, nextDueDate = earliestDate`);

  // Empties the cache `short_items`, which the next request rebuilds.
  await db('short_item_cursors').delete();
  await addColumns(
    db,
    'short_items',
    'shortfall',
    `ADD shortfall ${DECIMAL} NOT NULL DEFAULT 0, ADD suggestedQty ${DECIMAL} NOT NULL DEFAULT 0`,
  );
}
