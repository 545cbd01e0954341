import {createReplicaSource} from '../../records/replicaSource.js';
import {pickFaceRepository} from './repository.js';

export default createReplicaSource({repository: pickFaceRepository});
