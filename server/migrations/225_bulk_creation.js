import {
  createIndex,
  createTables,
  dropIndex,
  JSON_TEXT,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    record_creations: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      collection ${KEYWORD} NOT NULL,
      recordIds ${JSON_TEXT} COLLATE utf8mb4_bin NOT NULL,
      userName VARCHAR(255),
      createdAt ${TIMESTAMP} NOT NULL,
      INDEX (createdAt)`,
    pending_totals: `
      id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      tableName ${KEYWORD} NOT NULL,
      recordIds ${JSON_TEXT} NOT NULL`,
  });

  // Each index adds a tenth to the cost of a new item, so two take the place of four.
  for (const indexName of [
    'items_category',
    'items_list',
    'items_search_text',
    'items_tracked_search',
  ]) {
    await dropIndex(db, 'items', indexName);
  }
  await createIndex(
    db,
    'items',
    'items_list',
    `category, deleted, id, supplierId, tracking, reorderPoint, leadTimeDays, weightKg,
     unitCost, unitPrice`,
  );
  await createIndex(
    db,
    'items',
    'items_search_text',
    'deleted, sku, id, name, barcode, supplierCode, tracking',
  );
}
