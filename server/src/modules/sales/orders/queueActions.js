import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  idField,
  makeOptional,
  nameField,
} from '@aisleworks/domain/common/fields.js';
import {buildRelease} from '@aisleworks/domain/features/fulfilment/claims.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {keyBy, pick} from 'es-toolkit';
import {z} from 'zod';
import {createPageSchema} from '../../../records/paging.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {updateRecord} from '../../../records/saveRecords.js';
import {planPriority, takePriorityStock} from '../../reservations/priority.js';
import {salesOrderRepository} from './repository.js';

function updateOrder(trx, user, order, actionName, changes) {
  assertStatus(order, SALES_ORDER_ACTIONS[actionName]);
  return containsValues(order, changes)
    ? order
    : updateRecord(trx, user, salesOrderRepository, order, changes);
}

/** The `registerRecordRoutes` actions that decide when an order is picked, and with which stock. */
export const QUEUE_ACTIONS = {
  hold: {
    bodySchema: z.object({reason: makeOptional(nameField)}),
    run: (trx, user, order, {reason = null}) =>
      updateOrder(trx, user, order, 'hold', {
        isHeld: true,
        holdReason: reason,
        ...buildRelease(order),
      }),
  },
  resume: {
    run: (trx, user, order) =>
      updateOrder(trx, user, order, 'hold', {isHeld: false, holdReason: null}),
  },
  prioritize: {
    permission: 'manage',
    async run(trx, user, order) {
      await takePriorityStock(trx, order);
      await updateOrder(trx, user, order, 'prioritize', {isPrioritized: true});
    },
  },
  deprioritize: {
    permission: 'manage',
    run: (trx, user, order) =>
      updateOrder(trx, user, order, 'prioritize', {isPrioritized: false}),
  },
};

export function registerPriorityImpactRoute(app) {
  app.get('/sales-orders/:id/priority-impact', {
    config: {permission: 'manage'},
    schema: {
      summary:
        'List the stock that other orders would lose if this one were prioritized',
      params: idParamsSchema,
      response: {
        200: createPageSchema(
          z.object({
            refType: z.string(),
            refId: idField,
            refNumber: z.string(),
            itemId: idField,
            sku: z.string(),
            qty: z.number(),
          }),
        ),
      },
    },
    async handler({params}) {
      const order = await salesOrderRepository.getById(app.db, params.id);
      const linesByItemId = keyBy(order.lines, line => line.itemId);
      const {losses} = await planPriority(app.db, order.id);
      const data = losses.map(loss => ({
        ...pick(loss, ['refType', 'refId', 'refNumber', 'itemId']),
        sku: linesByItemId[loss.itemId]?.sku ?? '',
        qty: -loss.qtyChange,
      }));
      return {data, nextCursor: null};
    },
  });
}
