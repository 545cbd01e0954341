import {
  createTables,
  DECIMAL,
  DOCUMENT_NUMBER,
  EXACT_CODE,
  ID,
  KEYWORD,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  // The transit bin and its balances belong to no warehouse.
  for (const table of ['bins', 'stock_balances']) {
    if (!(await db(table).columnInfo('warehouseId')).nullable) {
      await db.raw(`ALTER TABLE ?? MODIFY warehouseId ${ID} NULL`, [table]);
    }
  }
  await createTables(db, {
    transfer_orders: `${RECORD_COLUMNS},
      number ${DOCUMENT_NUMBER} NOT NULL UNIQUE,
      warehouseId ${ID} NOT NULL,
      toWarehouseId ${ID} NOT NULL,
      status ${KEYWORD} NOT NULL,
      isCancelled BOOLEAN NOT NULL,
      dueDate DATE,
      note TEXT,
      queueKey VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin,
      INDEX (warehouseId, status),
      INDEX (toWarehouseId, status),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id),
      FOREIGN KEY (toWarehouseId) REFERENCES warehouses (id)`,
    transfer_order_lines: `
      orderId ${ID} NOT NULL,
      position INT NOT NULL,
      id ${ID} NOT NULL UNIQUE,
      itemId ${ID} NOT NULL,
      qtyOrdered ${DECIMAL} NOT NULL CHECK (qtyOrdered > 0),
      qtyToSend ${DECIMAL} NOT NULL,
      qtySent ${DECIMAL} NOT NULL,
      qtyInTransit ${DECIMAL} NOT NULL,
      qtyReceived ${DECIMAL} NOT NULL,
      CHECK (qtyToSend + qtySent <= qtyOrdered AND qtyInTransit + qtyReceived <= qtySent),
      PRIMARY KEY (orderId, position),
      FOREIGN KEY (orderId) REFERENCES transfer_orders (id) ON DELETE CASCADE,
      FOREIGN KEY (itemId) REFERENCES items (id)`,
    transfer_order_stock: `
      orderId ${ID} NOT NULL,
      position INT NOT NULL,
      itemId ${ID} NOT NULL,
      lotOrSerial ${EXACT_CODE} NOT NULL,
      palletCode ${EXACT_CODE} NOT NULL,
      qtySent ${DECIMAL} NOT NULL,
      qtyInTransit ${DECIMAL} NOT NULL CHECK (qtyInTransit >= 0),
      qtyReceived ${DECIMAL} NOT NULL,
      qtyReturned ${DECIMAL} NOT NULL,
      qtyWrittenOff ${DECIMAL} NOT NULL,
      writtenOffCost ${DECIMAL} NOT NULL,
      CHECK (qtySent = qtyInTransit + qtyReceived + qtyReturned + qtyWrittenOff),
      PRIMARY KEY (orderId, position),
      INDEX (itemId, lotOrSerial, qtyInTransit),
      FOREIGN KEY (orderId) REFERENCES transfer_orders (id) ON DELETE CASCADE`,
  });
}
