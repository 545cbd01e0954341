import {
  createTables,
  EXACT_CODE,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    rental_checkouts: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      customerId ${ID} NOT NULL,
      rentalType ${KEYWORD} NOT NULL,
      dueDate DATE NOT NULL,
      note TEXT,
      units ${JSON_TEXT} NOT NULL,
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id),
      FOREIGN KEY (customerId) REFERENCES customers (id)`,
    rental_units: `${RECORD_COLUMNS},
      itemId ${ID} NOT NULL,
      serial ${EXACT_CODE} NOT NULL UNIQUE,
      warehouseId ${ID} NOT NULL,
      state ${KEYWORD} NOT NULL,
      checkoutId ${ID},
      customerId ${ID},
      rentalType ${KEYWORD},
      dueDate DATE,
      returnBinId ${ID},
      conditionNote TEXT,
      warrantyEnd DATE,
      subscriptionEnd DATE,
      INDEX (itemId, serial),
      INDEX (warehouseId, dueDate),
      FOREIGN KEY (itemId) REFERENCES items (id),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id),
      FOREIGN KEY (customerId) REFERENCES customers (id)`,
    lot_events: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      itemId ${ID} NOT NULL,
      lotOrSerial ${EXACT_CODE} NOT NULL,
      type ${KEYWORD} NOT NULL,
      details ${JSON_TEXT} NOT NULL,
      userId ${ID} NOT NULL,
      createdAt ${TIMESTAMP} NOT NULL,
      INDEX (itemId, lotOrSerial),
      FOREIGN KEY (userId) REFERENCES users (id)`,
  });
}
