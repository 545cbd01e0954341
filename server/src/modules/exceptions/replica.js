import {createReplicaSource} from '../../records/replicaSource.js';
import {exceptionRepository} from './repository.js';

export default createReplicaSource({
  repository: exceptionRepository,
  applyFilter: query => query.where({status: 'open'}),
});
