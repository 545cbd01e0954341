import {addColumns, createTables, DECIMAL, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'work_orders',
    'isBackflushed',
    'ADD isBackflushed BOOLEAN NOT NULL DEFAULT FALSE',
  );
  await createTables(db, {
    work_order_scrap_lines: `
      orderId ${ID} NOT NULL,
      position INT NOT NULL,
      itemId ${ID} NOT NULL,
      qty ${DECIMAL} NOT NULL CHECK (qty > 0),
      reason VARCHAR(255) NOT NULL,
      PRIMARY KEY (orderId, position),
      FOREIGN KEY (orderId) REFERENCES work_orders (id) ON DELETE CASCADE,
      FOREIGN KEY (itemId) REFERENCES items (id)`,
  });
}
