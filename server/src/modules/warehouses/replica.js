import {createReplicaSource} from '../../records/replicaSource.js';
import {warehouseRepository} from './repository.js';

export default createReplicaSource({
  repository: warehouseRepository,
  applyFilter: (query, warehouseId) => query.where({id: warehouseId}),
});
