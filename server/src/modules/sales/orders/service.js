import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {amendSalesOrder} from '@aisleworks/domain/features/fulfilment/amendment.js';
import {assertDiscountAllowed} from '@aisleworks/domain/features/sales/discount.js';
import {
  SALES_ORDER_ACTIONS,
  salesOrderRecord,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {assertUnique, resolveOrderNumber} from '../../../records/references.js';
import {createRecord, updateRecord} from '../../../records/saveRecords.js';
import {mergeSalesChanges} from '../mergeSalesChanges.js';
import {reopenOpportunity} from '../opportunities/service.js';
import {salesOrderRepository} from './repository.js';

export function getSalesLineDefaults(line, item) {
  return {qtyPicked: 0, unitPrice: line.unitPrice ?? item.unitPrice};
}

async function completeOrder(trx, user, before, changes) {
  const order = {
    ...salesOrderRecord.defaults,
    ...(await mergeSalesChanges(
      trx,
      salesOrderRepository,
      before,
      changes,
      getSalesLineDefaults,
    )),
  };
  // A quote's discount was checked when the quote was saved, possibly by a manager.
  if (!changes.quoteId) {
    assertDiscountAllowed(user, before, order);
  }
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
      .where({warehouseId});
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
