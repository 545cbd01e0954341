import {createReplicaSource} from '../../records/replicaSource.js';
import {rentalUnitRepository} from './repository.js';

export default createReplicaSource({
  repository: rentalUnitRepository,
  lookupIndexes: ['itemId', 'customerId'],
});
