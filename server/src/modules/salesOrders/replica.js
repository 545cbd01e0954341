import {UNSHIPPED_STATUSES} from '@aisleworks/domain/sales/salesOrders.js';
import {whereRecentOrPinned} from '../returns/replicaPins.js';
import {createReplicaSource} from '../sync/replicaSource.js';
import {salesOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: salesOrderRepository,
  permission: 'fulfil',
  // Recently shipped orders are included for returns.
  applyFilter: query =>
    query
      .whereIn('status', UNSHIPPED_STATUSES)
      .orWhere(shipped =>
        shipped.where({status: 'shipped'}).where(whereRecentOrPinned),
      )
      .orWhereRaw(
        "status = 'cancelled' AND EXISTS (SELECT 1 FROM sales_order_allocations WHERE orderId = sales_orders.id)",
      ),
});
