import {createReplicaSource} from '../sync/replicaSource.js';
import {warehouseRepository} from './repository.js';

export default createReplicaSource({
  repository: warehouseRepository,
  permission: 'lookup',
  applyFilter: (query, warehouseId) => query.where({id: warehouseId}),
});
