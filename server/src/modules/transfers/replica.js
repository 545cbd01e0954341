import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import {transferOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: transferOrderRepository,
  applyFilter: query => query.whereIn('status', OPEN_TRANSFER_STATUSES),
});
