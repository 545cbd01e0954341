import {createReplicaSource} from '../../../records/replicaSource.js';
import {binRepository} from './repository.js';

export default createReplicaSource({repository: binRepository});
