import {resolveWarehouseId} from '@aisleworks/domain/roles.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {purchaseOrderRepository} from '../purchaseOrders/repository.js';
import {salesOrderRepository} from '../salesOrders/repository.js';
import {pinOrder} from './replicaPins.js';

const REPOSITORIES_BY_PATH = {
  '/sales-orders': salesOrderRepository,
  '/purchase-orders': purchaseOrderRepository,
};

export default function registerReturnRoutes(app) {
  for (const [path, repository] of Object.entries(REPOSITORIES_BY_PATH)) {
    app.post(
      `${path}/:id/prepare-return`,
      {
        config: {permission: 'receive'},
        schema: {
          summary: `Replicate a finished ${repository.label} to devices for a return`,
          params: idParamsSchema,
          response: {204: z.null()},
        },
      },
      async ({user, params}, reply) => {
        const order = await repository.getById(app.db, params.id);
        resolveWarehouseId(user, order.warehouseId);
        await runInTransaction(app.db, trx => pinOrder(trx, repository, order));
        return reply.code(204).send();
      },
    );
  }
}
