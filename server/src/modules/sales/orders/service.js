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
import {
  allocateDocumentNumbers,
  assertUnique,
  assertUniqueNumber,
} from '../../../records/references.js';
import {saveRecords, updateRecord} from '../../../records/saveRecords.js';
import {invoiceShippedOrders} from '../../invoices/service.js';
import {loadSalesReferences} from '../loadSalesReferences.js';
import {mergePricedChanges} from '../mergePricedChanges.js';
import {mergeSalesChanges} from '../mergeSalesChanges.js';
import {reopenOpportunity} from '../opportunities/service.js';
import {salesOrderRepository} from './repository.js';

const LINE_DEFAULTS = {qtyPicked: 0};

async function completeOrder(trx, {user, before, changes}, references) {
  const repository = salesOrderRepository;
  // A quote brings its own prices and taxes. Its discount was checked when it was saved, possibly by a manager.
  const values = changes.quoteId
    ? await mergeSalesChanges(trx, repository, before, changes, {
        getLineDefaults: () => LINE_DEFAULTS,
        references,
      })
    : await mergePricedChanges(trx, user, {
        repository,
        before,
        changes,
        fieldNames: ORDER_LINE_NAMES,
        lineDefaults: LINE_DEFAULTS,
        references,
      });
  const order = {...salesOrderRecord.defaults, ...values};
  await assertUnique(trx, salesOrderRepository, order, {
    field: 'externalId',
    label: 'The external ID',
  });
  await assertUniqueNumber(trx, repository, order);
  order.number ??= before?.number;
  return order;
}

/** Creates an order for each of `requests`: `[{user, input}]`. */
export async function createSalesOrders(trx, requests) {
  const edits = requests.map(({user, input}) => ({
    user,
    before: null,
    changes: input,
  }));
  const references = await loadSalesReferences(trx, edits);
  const revisions = [];
  for (const edit of edits) {
    revisions.push({
      ...edit,
      after: await completeOrder(trx, edit, references),
    });
  }
  const unnumberedOrders = revisions
    .map(({after}) => after)
    .filter(({number}) => !number);
  const numbers = await allocateDocumentNumbers(
    trx,
    salesOrderRepository,
    unnumberedOrders.length,
  );
  unnumberedOrders.forEach((order, index) => (order.number = numbers[index]));
  return saveRecords(trx, salesOrderRepository, revisions);
}

export async function createSalesOrder(trx, user, input) {
  const [order] = await createSalesOrders(trx, [{user, input}]);
  return order;
}

export async function updateSalesOrder(trx, user, order, changes) {
  assertStatus(order, SALES_ORDER_ACTIONS.edit);
  return updateRecord(
    trx,
    user,
    salesOrderRepository,
    order,
    amendSalesOrder(
      order,
      await completeOrder(trx, {user, before: order, changes}),
    ),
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
