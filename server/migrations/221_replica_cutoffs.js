import {
  createIndex,
  createTables,
  ID,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createTables(db, {
    replica_cutoffs: `
      collection ${KEYWORD} NOT NULL,
      warehouseId ${ID} NOT NULL,
      evictedThrough ${TIMESTAMP} NOT NULL,
      PRIMARY KEY (collection, warehouseId)`,
  });
  for (const table of ['purchase_orders', 'work_orders', 'transfer_orders']) {
    await createIndex(
      db,
      table,
      `${table}_changes`,
      'warehouseId, status, updatedAt',
    );
  }
}
