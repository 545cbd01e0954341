import {
  addColumns,
  createIndex,
  createTables,
  DECIMAL,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'warehouses',
    'approvalThreshold',
    `ADD approvalThreshold ${DECIMAL} NOT NULL DEFAULT 500, ADD countIntervalDaysA INT NOT NULL DEFAULT 30,
     ADD countIntervalDaysB INT NOT NULL DEFAULT 90, ADD countIntervalDaysC INT NOT NULL DEFAULT 180`,
  );
  await addColumns(
    db,
    'companies',
    'stockAdditionReasons',
    `ADD stockAdditionReasons ${JSON_TEXT}, ADD stockRemovalReasons ${JSON_TEXT}`,
  );
  await addColumns(
    db,
    'stock_exceptions',
    'binId',
    `ADD binId ${ID}, ADD movedAt ${TIMESTAMP}`,
  );
  await createIndex(
    db,
    'stock_counts',
    'stock_counts_time',
    'warehouseId, occurredAt',
  );
  await createTables(db, {
    bin_counts: `
      binId ${ID} NOT NULL,
      countedAt ${TIMESTAMP} NOT NULL,
      txnId ${ID} NOT NULL,
      PRIMARY KEY (binId, countedAt, txnId),
      INDEX (txnId),
      FOREIGN KEY (binId) REFERENCES bins (id)`,
    bin_schedules: `
      binId ${ID} NOT NULL PRIMARY KEY,
      countClass ${KEYWORD} NOT NULL,
      startDate DATE NOT NULL,
      phase ${DECIMAL} NOT NULL,
      FOREIGN KEY (binId) REFERENCES bins (id)`,
    count_classifications: `
      warehouseId ${ID} NOT NULL PRIMARY KEY,
      classifiedDate DATE NOT NULL,
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id) ON DELETE CASCADE`,
    // A foreign key would lock every item against postings while the classes are written.
    item_classes: `
      warehouseId ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      countClass ${KEYWORD} NOT NULL,
      movedValue DECIMAL(24, 4) NOT NULL,
      PRIMARY KEY (warehouseId, itemId),
      INDEX (warehouseId, movedValue)`,
    count_programmes: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      name VARCHAR(255) NOT NULL,
      zone VARCHAR(64),
      status ${KEYWORD} NOT NULL,
      startedAt ${TIMESTAMP} NOT NULL,
      binCount INT,
      countedBinCount INT,
      INDEX (warehouseId, status, createdAt),
      FOREIGN KEY (warehouseId) REFERENCES warehouses (id)`,
  });
}
