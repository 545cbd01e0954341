import {createReplicaSource} from '../../records/replicaSource.js';
import {customerRepository, supplierRepository} from './repository.js';

export default [customerRepository, supplierRepository].map(repository =>
  createReplicaSource({repository}),
);
