import {createReplicaSource} from '../../records/replicaSource.js';
import {warrantyClaimRepository} from './repository.js';

export default createReplicaSource({
  repository: warrantyClaimRepository,
  applyFilter: query => query.where({status: 'open'}),
});
