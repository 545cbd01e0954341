import {otherWarehouseRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import Repository from '../../records/Repository.js';
import {warehouseRepository} from './repository.js';

export default [
  createReplicaSource({
    repository: warehouseRepository,
    applyFilter: (query, warehouseId) => query.where({id: warehouseId}),
  }),
  createReplicaSource({
    repository: new Repository(otherWarehouseRecord, {
      table: warehouseRepository.table,
    }),
    applyFilter: (query, warehouseId) => query.whereNot({id: warehouseId}),
  }),
];
