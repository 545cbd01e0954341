import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {isStockLine} from '@aisleworks/domain/features/sales/services.js';
import {createReplicaSource} from '../../../records/replicaSource.js';
import {salesOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: salesOrderRepository,
  // The floor has no work for services.
  extendRecords: (db, orders) =>
    orders.map(order => ({...order, lines: order.lines.filter(isStockLine)})),
  lookupIndexes: ['customerId'],
  applyFilter: query =>
    query
      .whereIn('status', UNSHIPPED_STATUSES)
      .orWhereRaw(
        "status = 'cancelled' AND (SELECT 1 FROM sales_order_picked_stock FORCE INDEX (PRIMARY) WHERE orderId = sales_orders.id LIMIT 1)",
      ),
});
