import {createReplicaSource} from '../sync/replicaSource.js';
import {companyRepository} from './repository.js';

export default createReplicaSource({
  repository: companyRepository,
  permission: 'lookup',
});
