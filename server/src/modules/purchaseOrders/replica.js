import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {addReceivedStock} from '../returns/receivedStock.js';
import {whereRecentOrPinned} from '../returns/replicaPins.js';
import {createReplicaSource} from '../sync/replicaSource.js';
import {purchaseOrderRepository} from './repository.js';

const source = createReplicaSource({
  repository: purchaseOrderRepository,
  permission: 'receive',
  // Recently finished orders are included for late deliveries and for returns.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_PURCHASE_ORDER_STATUSES)
      .orWhere(finished =>
        finished
          .whereIn('status', ['received', 'closed'])
          .where(whereRecentOrPinned),
      ),
});

export default {
  ...source,
  findRecords: async (db, warehouseId, modifyQuery) =>
    addReceivedStock(
      db,
      await source.findRecords(db, warehouseId, modifyQuery),
    ),
};
