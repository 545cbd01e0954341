import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {
  createReplicaSource,
  getRecentCutoff,
} from '../../../records/replicaSource.js';
import {workOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: workOrderRepository,
  // Recently completed orders are included so that scanning their number still opens them.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_WORK_ORDER_STATUSES)
      .orWhere(condition =>
        condition
          .where({status: 'completed'})
          .where('updatedAt', '>', getRecentCutoff()),
      ),
});
