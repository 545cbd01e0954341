import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createIndex(
    db,
    'items',
    'items_search_text',
    'deleted, sku, id, name, barcode, supplierCode',
  );
}
