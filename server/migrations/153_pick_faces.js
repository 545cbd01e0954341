import {
  createTables,
  DECIMAL,
  ID,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    pick_faces: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      binId ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      minQty ${DECIMAL} NOT NULL,
      maxQty ${DECIMAL} NOT NULL,
      UNIQUE (binId, itemId),
      INDEX (warehouseId),
      CHECK (minQty >= 0 AND maxQty >= minQty),
      FOREIGN KEY (binId) REFERENCES bins (id) ON DELETE CASCADE,
      FOREIGN KEY (itemId) REFERENCES items (id) ON DELETE CASCADE`,
  });
}
