import {warehouseInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {deleteRecord} from '../../records/saveRecords.js';
import {warehouseRepository} from './repository.js';
import {createWarehouse, updateWarehouse} from './service.js';

export default function registerWarehouseRoutes(app) {
  registerRecordRoutes(app, {
    path: '/warehouses',
    repository: warehouseRepository,
    readPermission: 'manage',
    writePermission: 'manage',
    inputSchema: warehouseInputSchema,
    create: createWarehouse,
    update: updateWarehouse,
    remove: (trx, user, warehouse) =>
      deleteRecord(trx, user, warehouseRepository, warehouse),
  });
}
