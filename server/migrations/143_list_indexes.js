import {createIndex, dropIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

// Each list scans one index, which holds every column that it searches, filters, sorts or sums.
const SEARCH_INDEX_COLUMNS = {
  purchase_orders:
    'warehouseId, createdAt, id, status, number, supplierId, nextDueDate, lineCount, totalCost',
  quotes: `warehouseId, createdAt, id, status, number, customerId, customerReference, opportunityId,
    validUntil, revision, total`,
  work_orders:
    'warehouseId, createdAt, id, status, number, itemId, dueDate, qtyPlanned, qtyCompleted',
  bom_revisions: 'createdAt, id, status, itemId, revision, releasedAt',
};

const LEDGER_INDEX_COLUMNS = {
  ledger_entries_history: 'warehouseId, occurredAt',
  ledger_entries_category: 'category, warehouseId, occurredAt',
  ledger_entries_user: 'userId, warehouseId, occurredAt',
};

export async function up(db) {
  for (const [table, columnsSql] of Object.entries(SEARCH_INDEX_COLUMNS)) {
    await dropIndex(db, table, `${table}_search`);
    await createIndex(db, table, `${table}_search`, columnsSql);
  }
  await createIndex(db, 'items', 'items_category', 'category, deleted');
  for (const [name, columnsSql] of Object.entries(LEDGER_INDEX_COLUMNS)) {
    await createIndex(db, 'ledger_entries', name, columnsSql);
  }
}
