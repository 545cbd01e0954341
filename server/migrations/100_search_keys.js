import {insertRows} from '../src/database/bulk.js';
import {createIndex, dropIndex} from '../src/database/ddl.js';
import {buildSearchKey} from '../src/records/searchKey.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const ROWS_PER_PAGE = 2000;

const INDEX_COLUMNS = {
  items: 'deleted, sku, id, searchKey',
  sales_orders:
    'warehouseId, createdAt, id, status, number, customerId, customerReference, trackingNo, searchKey',
};

async function fillSearchKeys(db, table) {
  let lastId = '';
  while (lastId !== undefined) {
    const rows = await db(table)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(ROWS_PER_PAGE);
    rows.forEach(row => (row.searchKey = buildSearchKey(table, row)));
    await insertRows(db, table, rows, ['searchKey']);
    lastId = rows.at(-1)?.id;
  }
}

export async function up(db) {
  for (const [table, columnsSql] of Object.entries(INDEX_COLUMNS)) {
    if (!(await db.schema.hasColumn(table, 'searchKey'))) {
      await db.raw(
        "ALTER TABLE ?? ADD searchKey VARBINARY(1650) NOT NULL DEFAULT ''",
        [table],
      );
    }
    await fillSearchKeys(db, table);
    await createIndex(db, table, `${table}_search_key`, columnsSql);
    await dropIndex(db, table, `${table}_search`);
  }
}
