import {createReplicaSource} from '../../records/replicaSource.js';
import {itemRepository} from './repository.js';

export default createReplicaSource({repository: itemRepository});
