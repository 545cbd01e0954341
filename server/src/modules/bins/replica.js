import {createReplicaSource} from '../sync/replicaSource.js';
import {binRepository} from './repository.js';

export default createReplicaSource({
  repository: binRepository,
  permission: 'lookup',
});
