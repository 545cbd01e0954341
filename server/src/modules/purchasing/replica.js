import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import {addReceivedStock} from '../ledger/queries/receivedStock.js';
import {purchaseOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: purchaseOrderRepository,
  lookupIndexes: ['supplierId'],
  applyFilter: query => query.whereIn('status', OPEN_PURCHASE_ORDER_STATUSES),
  extendRecords: addReceivedStock,
});
