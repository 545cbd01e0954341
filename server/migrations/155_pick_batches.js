import {
  addColumns,
  createTables,
  DECIMAL,
  DOCUMENT_NUMBER,
  EXACT_CODE,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const CLAIM_ID = 'VARCHAR(73) CHARACTER SET ascii COLLATE ascii_bin';

export async function up(db) {
  await createTables(db, {
    pick_batches: `${RECORD_COLUMNS},
      number ${DOCUMENT_NUMBER} NOT NULL UNIQUE,
      warehouseId ${ID} NOT NULL,
      status ${KEYWORD} NOT NULL,
      assigneeId ${ID},
      pickerName VARCHAR(255),
      claimId ${CLAIM_ID},
      orderIds ${JSON_TEXT} NOT NULL,
      orderCount INT NOT NULL,
      stops ${JSON_TEXT} NOT NULL,
      distance ${DECIMAL} NOT NULL,
      singleOrderDistance ${DECIMAL} NOT NULL,
      finishedAt ${TIMESTAMP},
      INDEX (warehouseId, status, finishedAt),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id),
      FOREIGN KEY (assigneeId) REFERENCES users (id) ON DELETE SET NULL`,
    // A foreign key on orderId would lock the other orders of a batch after the batch, and so deadlock.
    pick_batch_orders: `
      batchId ${ID} NOT NULL,
      position INT NOT NULL,
      orderId ${ID} NOT NULL,
      PRIMARY KEY (batchId, position),
      INDEX (orderId),
      FOREIGN KEY (batchId) REFERENCES pick_batches (id) ON DELETE CASCADE`,
  });
  await addColumns(
    db,
    'sales_orders',
    'claimId',
    `ADD claimId ${CLAIM_ID}, ADD toteCode ${EXACT_CODE}`,
  );
  await addColumns(
    db,
    'warehouses',
    'batchLimits',
    `ADD batchLimits ${JSON_TEXT}`,
  );
}
