import {createReplicaSource} from '../../records/replicaSource.js';
import {companyRepository} from './repository.js';

export default createReplicaSource({repository: companyRepository});
