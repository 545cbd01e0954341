import {createIndex, dropIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createIndex(
    db,
    'items',
    'items_list',
    `deleted, id, category, supplierId, tracking, reorderPoint, leadTimeDays, weightKg,
     unitCost, unitPrice`,
  );
  // `items_search_text`, of a later migration, starts with the same columns.
  await dropIndex(db, 'items', 'items_search');
}
