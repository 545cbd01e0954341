import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {pick} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {pinOrder} from '../../records/replicaPins.js';
import {listCustomerReturns} from '../ledger/queries/recordFigures.js';
import {customerRepository} from '../partners/repository.js';
import {purchaseOrderRepository} from '../purchasing/repository.js';
import {salesOrderRepository} from '../sales/orders/repository.js';
import {defineScopedRoute} from '../warehouses/scopedRoute.js';

const REPOSITORIES_BY_PATH = {
  '/sales-orders': salesOrderRepository,
  '/purchase-orders': purchaseOrderRepository,
};

const customerReturnSchema = z.object({
  id: z.int(),
  occurredAt: timestampField,
  orderId: idField,
  orderNumber: z.string(),
  itemId: idField,
  sku: z.string(),
  itemName: z.string(),
  uom: z.string(),
  lotOrSerial: z.string().nullable(),
  qty: z.number(),
});

export default function registerReturnRoutes(app) {
  app.get(
    '/customers/:id/returns',
    defineScopedRoute({
      summary: 'List the goods that a customer has returned, newest first',
      permission: 'sell',
      repository: customerRepository,
      queryShape: pick(pageQuerySchema.shape, ['limit', 'cursor']),
      responseSchema: createPageSchema(customerReturnSchema),
      readReport: (trx, {scope, record, query}) =>
        listCustomerReturns(trx, scope, record.id, query),
    }),
  );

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
