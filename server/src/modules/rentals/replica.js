import {createReplicaSource} from '../sync/replicaSource.js';
import {rentalUnitRepository} from './repository.js';

export default [
  createReplicaSource({repository: rentalUnitRepository, permission: 'rent'}),
  // Other roles must refuse fleet serials offline, but do not learn who has a unit.
  createReplicaSource({
    repository: rentalUnitRepository,
    permission: 'lookup',
    columns: ['itemId', 'serial', 'warehouseId', 'state', 'returnBinId'],
  }),
];
