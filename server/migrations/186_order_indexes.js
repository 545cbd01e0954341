import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await createIndex(db, 'sales_orders', 'sales_orders_held', 'isHeld');
  await createIndex(
    db,
    'sales_orders',
    'sales_orders_prioritized',
    'isPrioritized',
  );
  await createIndex(db, 'cartons', 'cartons_tracking', 'trackingNo');
}
