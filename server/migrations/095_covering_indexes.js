import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const PARTNER_COLUMNS = 'deleted, name, id, externalId, email';

export async function up(db) {
  await createIndex(db, 'customers', 'customers_search', PARTNER_COLUMNS);
  await createIndex(db, 'suppliers', 'suppliers_search', PARTNER_COLUMNS);
  await createIndex(
    db,
    'opportunities',
    'opportunities_search',
    'createdAt, id, status, ownerId, name, stage, externalId, customerId',
  );
  await createIndex(
    db,
    'sales_orders',
    'sales_orders_invoices',
    'warehouseId, status, shippedAt, id, number, customerId, customerReference, discountPct',
  );
  await createIndex(
    db,
    'quotes',
    'quotes_pipeline',
    'warehouseId, status, total',
  );
  await createIndex(db, 'items', 'items_tracked_search', 'tracking, sku, name');
}
