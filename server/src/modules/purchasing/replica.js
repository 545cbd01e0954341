import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {whereRecentOrPinned} from '../../records/replicaPins.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import {addReceivedStock} from '../ledger/queries/receivedStock.js';
import {purchaseOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: purchaseOrderRepository,
  // Recently finished orders are included for late deliveries and for returns.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_PURCHASE_ORDER_STATUSES)
      .orWhere(condition =>
        condition
          .whereIn('status', ['received', 'closed'])
          .where(whereRecentOrPinned),
      ),
  extendRecords: addReceivedStock,
});
