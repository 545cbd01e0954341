import {createIndex, dropIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const INDEX_COLUMNS = {
  items: 'deleted, sku, id, searchKey',
  sales_orders:
    'warehouseId, createdAt, id, status, number, customerId, customerReference, trackingNo, searchKey',
};

export async function up(db) {
  for (const [table, columnsSql] of Object.entries(INDEX_COLUMNS)) {
    if (!(await db.schema.hasColumn(table, 'searchKey'))) {
      await db.raw(
        "ALTER TABLE ?? ADD searchKey VARBINARY(1650) NOT NULL DEFAULT ''",
        [table],
      );
    }

    await createIndex(db, table, `${table}_search_key`, columnsSql);
    await dropIndex(db, table, `${table}_search`);
  }
}
