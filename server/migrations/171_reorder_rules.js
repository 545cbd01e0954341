import {
  addColumns,
  createTables,
  DECIMAL,
  ID,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'items',
    'maxQty',
    `ADD maxQty ${DECIMAL}, ADD minOrderQty ${DECIMAL}, ADD orderMultiple ${DECIMAL}`,
  );
  await createTables(db, {
    reorder_rules: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      reorderPoint ${DECIMAL},
      maxQty ${DECIMAL},
      UNIQUE (warehouseId, itemId),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id) ON DELETE CASCADE,
      FOREIGN KEY (itemId) REFERENCES items (id) ON DELETE CASCADE`,
  });
  // The cached shortfalls applied each item's reorder point in every warehouse.
  await db('short_item_cursors').delete();
}
