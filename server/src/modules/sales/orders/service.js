import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {amendSalesOrder} from '@aisleworks/domain/features/fulfilment/amendment.js';
import {createFulfilmentError} from '@aisleworks/domain/features/fulfilment/errors.js';
import {ORDER_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {createSalesError} from '@aisleworks/domain/features/sales/errors.js';
import {
  SALES_ORDER_ACTIONS,
  salesOrderRecord,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {
  deliverServices,
  hasOnlyServices,
} from '@aisleworks/domain/features/sales/services.js';
import {assertUnique, resolveOrderNumber} from '../../../records/references.js';
import {createRecord, updateRecord} from '../../../records/saveRecords.js';
import {invoiceShippedOrders} from '../../invoices/service.js';
import {mergePricedChanges} from '../mergePricedChanges.js';
import {mergeSalesChanges} from '../mergeSalesChanges.js';
import {reopenOpportunity} from '../opportunities/service.js';
import {salesOrderRepository} from './repository.js';

const LINE_DEFAULTS = {qtyPicked: 0};

async function completeOrder(trx, user, before, changes) {
  const repository = salesOrderRepository;
  // A quote brings its own prices and taxes. Its discount was checked when it was saved, possibly by a manager.
  const values = changes.quoteId
    ? await mergeSalesChanges(
        trx,
        repository,
        before,
        changes,
        () => LINE_DEFAULTS,
      )
    : await mergePricedChanges(trx, user, {
        repository,
        before,
        changes,
        fieldNames: ORDER_LINE_NAMES,
        lineDefaults: LINE_DEFAULTS,
      });
  const order = {...salesOrderRecord.defaults, ...values};
  await assertUnique(trx, salesOrderRepository, order, {
    field: 'externalId',
    label: 'The external ID',
  });
  order.number = await resolveOrderNumber(trx, salesOrderRepository, {
    before,
    order,
  });
  return order;
}

export async function createSalesOrder(trx, user, input) {
  return createRecord(
    trx,
    user,
    salesOrderRepository,
    await completeOrder(trx, user, null, input),
  );
}

export async function updateSalesOrder(trx, user, order, changes) {
  assertStatus(order, SALES_ORDER_ACTIONS.edit);
  return updateRecord(
    trx,
    user,
    salesOrderRepository,
    order,
    amendSalesOrder(order, await completeOrder(trx, user, order, changes)),
  );
}

/** Marks an order of services alone as shipped, and invoices it. */
export async function completeServiceOrder(trx, user, order) {
  const {number} = order;
  assertStatus(order, SALES_ORDER_ACTIONS.complete);
  if (!hasOnlyServices(order)) {
    throw createSalesError('ORDER_HAS_GOODS', {number});
  }
  if (order.isHeld) {
    throw createFulfilmentError('ORDER_HELD', {number});
  }
  const shippedOrder = await updateRecord(
    trx,
    user,
    salesOrderRepository,
    order,
    {
      status: 'shipped',
      shippedAt: new Date().toISOString(),
      lines: deliverServices(order),
    },
  );
  await invoiceShippedOrders(trx, [{order: shippedOrder, user}]);
  return shippedOrder;
}

export async function cancelSalesOrder(trx, user, order) {
  assertStatus(order, SALES_ORDER_ACTIONS.cancel);
  const cancelledOrder = await updateRecord(
    trx,
    user,
    salesOrderRepository,
    order,
    {status: 'cancelled', isHeld: false, holdReason: null},
  );
  if (order.quoteId) {
    await reopenOpportunity(trx, user, order.quoteId);
  }
  return cancelledOrder;
}

export async function getUnpickedQtyByItemId(
  db,
  warehouseId,
  {excludedOrderId = '', itemsOfOrderId, itemId},
) {
  const selectLines = () =>
    db('sales_orders')
      .join('sales_order_lines', 'orderId', 'sales_orders.id')
      .where({warehouseId, isService: false});
  const rows = await selectLines()
    .whereIn('status', UNSHIPPED_STATUSES)
    .whereNot('sales_orders.id', excludedOrderId)
    .modify(
      query =>
        itemsOfOrderId &&
        query.whereIn(
          'itemId',
          selectLines().select('itemId').where({orderId: itemsOfOrderId}),
        ),
    )
    .where(itemId ? {itemId} : {})
    .select('itemId', db.raw('SUM(qtyOrdered - qtyPicked) AS qty'))
    .groupBy('itemId');
  return Object.fromEntries(rows.map(row => [row.itemId, row.qty]));
}
