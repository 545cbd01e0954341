import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {pinOrder} from '../../records/replicaPins.js';
import {purchaseOrderRepository} from '../purchasing/repository.js';
import {salesOrderRepository} from '../sales/orders/repository.js';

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
