import {createReplicaSource} from '../sync/replicaSource.js';
import {customerRepository} from './repository.js';

export default createReplicaSource({
  repository: customerRepository,
  permission: 'rent',
  columns: ['name', 'deleted'],
});
