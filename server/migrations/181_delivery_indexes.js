import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createIndex(
    db,
    'sales_orders',
    'sales_orders_deliveries',
    'dueDate, warehouseId, status, backorderOfId, customerId, shippedAt',
  );
  await createIndex(
    db,
    'sales_order_lines',
    'sales_order_lines_short',
    'shortReason(1)',
  );
}
