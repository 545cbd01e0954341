import {createReplicaSource} from '../../records/replicaSource.js';
import {customerRepository} from './repository.js';

export default createReplicaSource({repository: customerRepository});
