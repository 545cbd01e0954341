import {createTables, EXACT_CODE, ID, KEYWORD} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    short_item_cursors: `
      warehouseId ${ID} NOT NULL PRIMARY KEY,
      sequenceNumber BIGINT,
      today DATE,
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id) ON DELETE CASCADE`,
    short_items: `
      warehouseId ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      sortKey VARCHAR(384) COLLATE utf8mb4_bin NOT NULL,
      sku VARCHAR(128) NOT NULL,
      name VARCHAR(255) NOT NULL,
      barcode ${EXACT_CODE} NOT NULL,
      supplyType ${KEYWORD} NOT NULL,
      isDraftable BOOLEAN NOT NULL,
      PRIMARY KEY (warehouseId, itemId),
      INDEX (warehouseId, sortKey),
      FOREIGN KEY (warehouseId) REFERENCES short_item_cursors (warehouseId) ON DELETE CASCADE`,
  });
}
