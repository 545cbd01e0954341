import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {createReplicaSource} from '../../../records/replicaSource.js';
import {workOrderRepository} from './repository.js';

export default createReplicaSource({
  repository: workOrderRepository,
  lookupIndexes: ['itemId', 'bomRevisionId'],
  applyFilter: query => query.whereIn('status', OPEN_WORK_ORDER_STATUSES),
});
