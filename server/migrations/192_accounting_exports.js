import {
  createTables,
  DECIMAL,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const SUM = 'DECIMAL(24, 4) NOT NULL';

export async function up(db) {
  await createTables(db, {
    accounting_exports: `${RECORD_COLUMNS},
      family ${KEYWORD} NOT NULL,
      format ${KEYWORD},
      through DATE,
      settings ${JSON_TEXT} NOT NULL,
      currency ${KEYWORD} NOT NULL,
      documentCount INT NOT NULL,
      total ${SUM},
      files ${JSON_TEXT},
      escapedTexts ${JSON_TEXT},
      userName VARCHAR(255) NOT NULL,
      INDEX (createdAt),
      INDEX (family, createdAt)`,
    accounting_export_documents: `
      exportId ${ID} NOT NULL,
      part INT NOT NULL,
      position INT NOT NULL,
      content ${JSON_TEXT} NOT NULL,
      PRIMARY KEY (exportId, part, position)`,
    exported_bills: `
      txnId ${ID} NOT NULL,
      revision INT NOT NULL,
      exportId ${ID} NOT NULL,
      amount ${DECIMAL} NOT NULL,
      PRIMARY KEY (txnId, revision)`,
    exported_purchase_orders: `
      orderId ${ID} NOT NULL PRIMARY KEY,
      exportedVersion INT NOT NULL`,
    exported_journal_days: `
      bookedOn DATE NOT NULL,
      category ${KEYWORD} NOT NULL,
      exportId ${ID} NOT NULL,
      valueChange ${SUM},
      priceVariance ${SUM},
      PRIMARY KEY (bookedOn, category, exportId)`,
    // The families with documents that an earlier release may have exported without a record.
    unstated_export_families: `family ${KEYWORD} NOT NULL PRIMARY KEY`,
  });
  for (const [family, type] of [
    ['invoices', 'shipment'],
    ['bills', 'receipt'],
    ['journal'],
  ]) {
    if (
      await db('stock_txns')
        .where({status: 'posted', ...(type && {type})})
        .first('id')
    ) {
      await db('unstated_export_families')
        .insert({family})
        .onConflict('family')
        .ignore();
    }
  }
}
