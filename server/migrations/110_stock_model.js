import {
  addColumns,
  createIndex,
  createTables,
  DECIMAL,
  dropColumns,
  dropIndex,
  EXACT_CODE,
  HASH,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const ROWS_PER_COMMIT = 20_000;

/** A device time that is in the future or more than 7 days old came from a wrong clock. */
const buildOccurredAtSql = table =>
  `IF(${table}.createdAt BETWEEN ${table}.postedAt - INTERVAL 7 DAY AND ${table}.postedAt, ${table}.createdAt, ${table}.postedAt)`;

// `source` is the entry's transaction, or the one that it reverses. The app sends `createdAt` and an
// import does not, so an adjustment that only has an import's reason stays an adjustment.
const CATEGORY_SQL = `CASE source.type
  WHEN 'receipt' THEN 'purchase'
  WHEN 'shipment' THEN 'sale'
  WHEN 'issue' THEN 'consumption'
  WHEN 'output' THEN 'production'
  WHEN 'count' THEN 'count'
  WHEN 'rentalOut' THEN 'rental'
  WHEN 'rentalIn' THEN 'rental'
  WHEN 'return' THEN CASE source.refType
    WHEN 'salesOrder' THEN 'customerReturn' WHEN 'purchaseOrder' THEN 'supplierReturn' ELSE 'consumption' END
  WHEN 'adjust' THEN IF(
    LOCATE('"reason":"Imported opening stock"', source.payload COLLATE utf8mb4_bin)
      AND NOT LOCATE('"createdAt":', source.payload COLLATE utf8mb4_bin)
      AND (SELECT role FROM users WHERE users.id = source.userId) = 'manager',
    'opening', 'adjustment')
  ELSE 'move' END`;

/** Runs `sql` for successive id ranges `:firstId` to `:lastId` of `table`. Each commits, so a rerun skips it. */
async function fillColumns(db, table, sql) {
  const selectIds = () =>
    db(table)
      .whereNull('occurredAt')
      .orderBy('id')
      .limit(ROWS_PER_COMMIT)
      .pluck('id');
  for (
    let ids = await selectIds();
    ids.length > 0;
    ids = await selectIds().where('id', '>', ids.at(-1))
  ) {
    await db.raw(sql, {firstId: ids[0], lastId: ids.at(-1)});
  }
}

async function migrateTransactions(db) {
  await addColumns(
    db,
    'stock_txns',
    'occurredAt',
    `ADD occurredAt ${TIMESTAMP}`,
  );
  await fillColumns(
    db,
    'stock_txns',
    `UPDATE stock_txns SET occurredAt = ${buildOccurredAtSql('stock_txns')} WHERE id BETWEEN :firstId AND :lastId`,
  );
  if ((await db('stock_txns').columnInfo('occurredAt')).nullable) {
    await db.raw(`ALTER TABLE stock_txns MODIFY occurredAt ${TIMESTAMP} NOT NULL,
       ADD INDEX stock_txns_activity (warehouseId, type, status, occurredAt)`);
  }
}

/** MariaDB drops a column's check with its definition. MySQL keeps it under a generated name. */
async function dropQuantityCheck(db) {
  await db.raw(`ALTER TABLE ledger_entries MODIFY qty ${DECIMAL} NOT NULL`);
  const [checks] = await db.raw(
    `SELECT constraint_name AS name FROM information_schema.table_constraints
     WHERE table_schema = DATABASE() AND table_name = 'ledger_entries' AND constraint_type = 'CHECK'`,
  );
  for (const {name} of checks) {
    await db.raw('ALTER TABLE ledger_entries DROP CONSTRAINT ??', [name]);
  }
}

async function migrateEntries(db) {
  await addColumns(
    db,
    'ledger_entries',
    'occurredAt',
    `ADD occurredAt ${TIMESTAMP}, ADD category ${KEYWORD},
     ADD fromWarehouseId ${ID}, ADD fromPalletCode ${EXACT_CODE} NOT NULL DEFAULT '',
     ADD toWarehouseId ${ID}, ADD toPalletCode ${EXACT_CODE} NOT NULL DEFAULT ''`,
  );
  await fillColumns(
    db,
    'ledger_entries',
    `UPDATE ledger_entries AS entry
     LEFT JOIN stock_txns AS source ON source.id = IF(entry.type = 'reversal', entry.refId, entry.txnId)
     SET entry.occurredAt = ${buildOccurredAtSql('entry')}, category = ${CATEGORY_SQL},
       fromWarehouseId = IF(fromBinId IS NULL, NULL, entry.warehouseId),
       toWarehouseId = IF(toBinId IS NULL, NULL, entry.warehouseId)
     WHERE entry.id BETWEEN :firstId AND :lastId`,
  );
  if ((await db('ledger_entries').columnInfo('occurredAt')).nullable) {
    await dropQuantityCheck(db);
    // An entry without a quantity changes value alone.
    await db.raw(`ALTER TABLE ledger_entries MODIFY occurredAt ${TIMESTAMP} NOT NULL, MODIFY category ${KEYWORD} NOT NULL,
       ADD CONSTRAINT ledger_entries_qty CHECK (qty >= 0), DROP INDEX postedAt,
       ADD INDEX ledger_entries_time (itemId, occurredAt)`);
  }
  await addColumns(
    db,
    'stock_balances',
    'palletCode',
    `ADD palletCode ${EXACT_CODE} NOT NULL DEFAULT '', DROP PRIMARY KEY, ADD PRIMARY KEY (itemId, lotOrSerial, binId, palletCode)`,
  );
  // The cached totals were by posting time.
  await db('ledger_value_totals').delete();
  await addColumns(
    db,
    'ledger_value_totals',
    'lastEntryId',
    'ADD lastEntryId BIGINT NOT NULL, ADD INDEX (lastEntryId)',
  );
}

const HAS_NO_EXCEPTION_SQL =
  'NOT EXISTS (SELECT 1 FROM stock_exceptions WHERE txnId = source.id)';

/** A transaction was either discarded or awaiting approval, so its id can be its exception's. */
async function migrateExceptions(db) {
  if (!(await db.schema.hasTable('discarded_stock_txns'))) {
    return;
  }

  await db.raw(
    `INSERT INTO stock_exceptions (id, version, createdAt, updatedAt, warehouseId, kind, status, txnId, refType, refId,
       details, userId, resolution, resolvedById)
     SELECT id, 1, discardedAt, discardedAt, warehouseId, 'discard', IF(reviewedById IS NULL, 'open', 'resolved'), id, NULL, NULL,
       JSON_SET(payload, '$.error', error), userId, IF(reviewedById IS NULL, NULL, 'review'), reviewedById
     FROM discarded_stock_txns AS source WHERE ${HAS_NO_EXCEPTION_SQL}`,
  );
  await db.raw(
    `INSERT INTO stock_exceptions (id, version, createdAt, updatedAt, warehouseId, kind, status, txnId, refType, refId, details, userId)
     SELECT id, 1, postedAt, postedAt, warehouseId, 'approval', 'open', id, refType, refId, '{}', userId
     FROM stock_txns AS source WHERE status = 'held' AND ${HAS_NO_EXCEPTION_SQL}`,
  );
  await db.schema.dropTable('discarded_stock_txns');
}

async function migrateDevices(db) {
  if (await db.schema.hasColumn('auth_tokens', 'lastSyncAt')) {
    await db.raw(
      `REPLACE INTO devices (id, name, tokenHash, userId, warehouseId, lastSyncAt, unsentCount)
       SELECT LEFT(tokenHash, 16), deviceName, tokenHash, userId, warehouseId, lastSyncAt, unsentCount
       FROM auth_tokens JOIN users ON users.id = userId WHERE lastSyncAt IS NOT NULL`,
    );
    await dropColumns(
      db,
      'auth_tokens',
      'lastSyncAt',
      'deviceName',
      'unsentCount',
    );
  }
}

async function dropSearchKeys(db) {
  for (const [table, columnsSql] of Object.entries({
    items: 'deleted, sku, id, name, barcode',
    sales_orders:
      'warehouseId, createdAt, id, status, number, customerId, customerReference, trackingNo',
  })) {
    await createIndex(db, table, `${table}_search`, columnsSql);
    await dropIndex(db, table, `${table}_search_key`);
    await dropColumns(db, table, 'searchKey');
  }
}

export async function up(db) {
  await createTables(db, {
    stock_exceptions: `${RECORD_COLUMNS},
      warehouseId ${ID} NOT NULL,
      kind ${KEYWORD} NOT NULL,
      status ${KEYWORD} NOT NULL,
      txnId ${ID},
      refType ${KEYWORD},
      refId ${ID},
      itemId ${ID},
      lotOrSerial ${EXACT_CODE},
      details ${JSON_TEXT} NOT NULL,
      userId ${ID},
      resolution ${KEYWORD},
      resolvedById ${ID},
      INDEX (warehouseId, status, createdAt),
      INDEX (txnId),
      INDEX (refId),
      FOREIGN KEY (userId) REFERENCES users (id),
      FOREIGN KEY (resolvedById) REFERENCES users (id)`,
    devices: `
      id ${ID} NOT NULL PRIMARY KEY,
      name VARCHAR(255) NOT NULL,
      tokenHash ${HASH} NOT NULL,
      userId ${ID} NOT NULL,
      warehouseId ${ID} NOT NULL,
      lastSyncAt ${TIMESTAMP} NOT NULL,
      unsentCount INT NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  });
  if (!(await db.schema.hasTable('sales_order_picked_stock'))) {
    await db.schema.renameTable(
      'sales_order_allocations',
      'sales_order_picked_stock',
    );
  }
  await migrateTransactions(db);
  await migrateEntries(db);
  await migrateExceptions(db);
  await migrateDevices(db);
  await dropSearchKeys(db);
}
