import {warehouseInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {z} from 'zod';
import {createPageSchema} from '../../records/paging.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {warehouseRepository} from './repository.js';
import {createWarehouse, deleteWarehouse, updateWarehouse} from './service.js';
import {listTimeZones} from './timeZones.js';

export default function registerWarehouseRoutes(app) {
  registerRecordRoutes(app, {
    path: '/warehouses',
    repository: warehouseRepository,
    readPermission: 'audit',
    writePermission: 'manage',
    inputSchema: warehouseInputSchema,
    createRecord: createWarehouse,
    updateRecord: updateWarehouse,
    deleteRecord: deleteWarehouse,
  });

  app.get('/time-zones', {
    config: {permission: 'manage'},
    schema: {
      summary: 'List the IANA time zones, in one page',
      response: {
        200: createPageSchema(z.object({id: z.string(), name: z.string()})),
      },
    },
    handler: async () => ({data: listTimeZones(), nextCursor: null}),
  });
}
