import {
  createTables,
  DECIMAL,
  EXACT_CODE,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const PARTNER_COLUMNS = `${RECORD_COLUMNS},
  name VARCHAR(255) NOT NULL,
  externalId ${EXACT_CODE} UNIQUE,
  email VARCHAR(254),
  phone VARCHAR(40),
  address ${JSON_TEXT},
  deleted BOOLEAN NOT NULL,
  INDEX (name)`;

export function up(db) {
  return createTables(db, {
    customers: PARTNER_COLUMNS,
    suppliers: PARTNER_COLUMNS,
    items: `${RECORD_COLUMNS},
      sku VARCHAR(128) NOT NULL,
      skuKey VARCHAR(384) COLLATE utf8mb4_bin NOT NULL UNIQUE,
      name VARCHAR(255) NOT NULL,
      barcode ${EXACT_CODE} NOT NULL UNIQUE,
      rfidEpc VARCHAR(384) COLLATE utf8mb4_bin UNIQUE,
      uom VARCHAR(16) NOT NULL,
      tracking ${KEYWORD} NOT NULL,
      reorderPoint ${DECIMAL} NOT NULL,
      unitCost ${DECIMAL} NOT NULL,
      unitPrice ${DECIMAL} NOT NULL,
      supplierId ${ID},
      leadTimeDays INT NOT NULL,
      currentRevision INT NOT NULL,
      deleted BOOLEAN NOT NULL,
      INDEX items_search (deleted, sku, id, name, barcode),
      FOREIGN KEY (supplierId) REFERENCES suppliers (id)`,
    item_barcodes: `
      itemId ${ID} NOT NULL,
      position INT NOT NULL,
      barcode ${EXACT_CODE} NOT NULL UNIQUE,
      packQty ${DECIMAL} NOT NULL CHECK (packQty > 0),
      PRIMARY KEY (itemId, position),
      FOREIGN KEY (itemId) REFERENCES items (id) ON DELETE CASCADE`,
    bins: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      code VARCHAR(64) NOT NULL,
      codeKey VARCHAR(192) COLLATE utf8mb4_bin NOT NULL,
      sortKey VARCHAR(192) COLLATE utf8mb4_bin NOT NULL,
      barcode ${EXACT_CODE} NOT NULL,
      kind ${KEYWORD} NOT NULL,
      deleted BOOLEAN NOT NULL,
      UNIQUE (codeKey, warehouseId),
      UNIQUE (barcode, warehouseId),
      INDEX (warehouseId, sortKey),
      INDEX (kind),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id) ON DELETE CASCADE`,
  });
}
