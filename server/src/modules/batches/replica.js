import {PICKABLE_BATCH_STATUSES} from '@aisleworks/domain/features/batches/pickBatches.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import {pickBatchRepository} from '../fulfilment/repository.js';

export default createReplicaSource({
  repository: pickBatchRepository,
  lookupIndexes: ['assigneeId'],
  applyFilter: query => query.whereIn('status', PICKABLE_BATCH_STATUSES),
});
