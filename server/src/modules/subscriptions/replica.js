import {createReplicaSource} from '../../records/replicaSource.js';
import {subscriptionRepository} from './repository.js';

export default createReplicaSource({repository: subscriptionRepository});
