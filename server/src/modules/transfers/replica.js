import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {
  createReplicaSource,
  getRecentCutoff,
} from '../../records/replicaSource.js';
import {transferOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: transferOrderRepository,
  // Recently finished orders are included so that scanning a delivery note still opens them.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_TRANSFER_STATUSES)
      .orWhere('updatedAt', '>', getRecentCutoff()),
});
