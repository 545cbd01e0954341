import {createReplicaSource} from '../../../records/replicaSource.js';
import {reorderRuleRepository} from './repository.js';

export default createReplicaSource({repository: reorderRuleRepository});
