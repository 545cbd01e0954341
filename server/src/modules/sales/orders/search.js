import {createSearchSource} from '../../../records/searchSource.js';
import {salesOrderRepository} from './repository.js';

const orderSource = createSearchSource({
  repository: salesOrderRepository,
  permission: 'viewSalesOrders',
  columns: ['number', 'customerReference', 'trackingNo'],
  fields: ['status', 'customerName'],
});

export default [
  orderSource,
  {
    ...orderSource,
    columns: ['cartons.trackingNo'],
    selectRows: (db, {warehouseId}) =>
      db
        .select('sales_orders.id')
        .fromRaw(
          'cartons STRAIGHT_JOIN sales_orders ON sales_orders.id = orderId',
        )
        .whereNotNull('cartons.trackingNo')
        .where({warehouseId}),
  },
];
