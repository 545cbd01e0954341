import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {createReplicaSource, getRecentCutoff} from '../sync/replicaSource.js';
import {purchaseOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: purchaseOrderRepository,
  permission: 'receive',
  // Recently received orders are included because a late delivery can still be received on them.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_PURCHASE_ORDER_STATUSES)
      .orWhere(received =>
        received
          .where({status: 'received'})
          .where('updatedAt', '>', getRecentCutoff()),
      ),
});
