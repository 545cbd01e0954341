import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/production/workOrders.js';
import {createReplicaSource, getRecentCutoff} from '../sync/replicaSource.js';
import {workOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: workOrderRepository,
  permission: 'produce',
  // Recently completed orders are included so that scanning their number still opens them.
  applyFilter: query =>
    query
      .whereIn('status', OPEN_WORK_ORDER_STATUSES)
      .orWhere(completed =>
        completed
          .where({status: 'completed'})
          .where('updatedAt', '>', getRecentCutoff()),
      ),
});
