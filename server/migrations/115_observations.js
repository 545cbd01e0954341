import {v7 as createUuid} from 'uuid';
import {
  addColumns,
  createIndex,
  createTables,
  DECIMAL,
  EXACT_CODE,
  ID,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/** Gives managers an exception for each set of an item's lots whose codes differ only in letter case. */
async function reportCaseVariants(db) {
  const [rows] = await db.raw(
    `SELECT itemId, MIN(lotOrSerial) AS lotOrSerial, MAX(lotOrSerial) AS otherCode FROM lots
     GROUP BY itemId, foldedCode HAVING COUNT(*) > 1`,
  );
  for (const {otherCode, ...stock} of rows) {
    const subject = {...stock, kind: 'caseVariant'};
    const entry = await db('ledger_entries').where(stock).first('warehouseId');
    if (entry && !(await db('stock_exceptions').where(subject).first('id'))) {
      const now = new Date();
      await db('stock_exceptions').insert({
        ...subject,
        ...entry,
        id: createUuid(),
        version: 1,
        createdAt: now,
        updatedAt: now,
        status: 'open',
        details: JSON.stringify({otherCode}),
      });
    }
  }
}

export async function up(db) {
  await createTables(db, {
    stock_counts: `
      txnId ${ID} NOT NULL,
      warehouseId ${ID} NOT NULL,
      deviceId ${ID},
      itemId ${ID} NOT NULL,
      lotOrSerial ${EXACT_CODE} NOT NULL,
      binId ${ID} NOT NULL,
      palletCode ${EXACT_CODE} NOT NULL,
      countedQty ${DECIMAL} NOT NULL,
      unitCost ${DECIMAL} NOT NULL,
      startedAt ${TIMESTAMP} NOT NULL,
      occurredAt ${TIMESTAMP} NOT NULL,
      postedAt ${TIMESTAMP} NOT NULL,
      PRIMARY KEY (txnId, itemId, lotOrSerial, binId, palletCode),
      INDEX (itemId, occurredAt),
      INDEX (binId, occurredAt)`,
  });
  await addColumns(
    db,
    'ledger_entries',
    'deviceId',
    `ADD deviceId ${ID}, ADD priceVariance ${DECIMAL} NOT NULL DEFAULT 0`,
  );
  await addColumns(
    db,
    'item_valuations',
    'averageCost',
    `ADD averageCost ${DECIMAL}`,
  );
  await db.raw(
    `UPDATE item_valuations SET averageCost = (
       SELECT unitCost FROM ledger_entries WHERE itemId = item_valuations.id ORDER BY occurredAt DESC, id DESC LIMIT 1)
     WHERE qty = 0 AND averageCost IS NULL`,
  );
  await addColumns(
    db,
    'lots',
    'foldedCode',
    `ADD foldedCode ${EXACT_CODE} GENERATED ALWAYS AS (UPPER(lotOrSerial)) STORED, ADD INDEX (foldedCode, itemId)`,
  );
  for (const table of ['sales_order_picked_stock', 'work_order_issues']) {
    await createIndex(db, table, `${table}_lot`, 'itemId, lotOrSerial');
  }
  await reportCaseVariants(db);
}
