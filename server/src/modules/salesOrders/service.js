import {assertStatus} from '@aisleworks/domain/errors.js';
import {assertDiscountAllowed} from '@aisleworks/domain/sales/discount.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/sales/salesOrders.js';
import {
  allocateDocumentNumber,
  assertUnique,
  loadReference,
} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {customerRepository} from '../partners/repository.js';
import {salesOrderRepository} from './repository.js';

export const SALES_ORDER_DEFAULTS = {
  status: 'open',
  discountPct: 0,
  allocations: [],
  cartons: [],
  returns: [],
};

export function getSalesLineDefaults(line, item) {
  return {qtyPicked: 0, unitPrice: line.unitPrice ?? item.unitPrice};
}

async function completeOrder(trx, user, before, changes) {
  const order = {...SALES_ORDER_DEFAULTS, ...before, ...changes};
  // A quote's discount was checked when the quote was saved, possibly by a manager.
  if (order.discountPct !== before?.discountPct && !changes.quoteId) {
    assertDiscountAllowed(user, order.discountPct);
  }
  const isSameCustomer = order.customerId === before?.customerId;
  const customer = await loadReference(
    trx,
    customerRepository,
    order.customerId,
    'customerId',
    {allowDeleted: isSameCustomer},
  );
  if (changes.lines) {
    order.lines = await buildItemLines(trx, {
      lines: changes.lines,
      previousLines: before?.lines,
      getDefaults: getSalesLineDefaults,
    });
  }
  await assertUnique(trx, salesOrderRepository, order, {
    field: 'number',
    label: 'Order number',
  });
  await assertUnique(trx, salesOrderRepository, order, {
    field: 'externalId',
    label: 'The external ID',
  });
  order.number ??=
    before?.number ??
    (await allocateDocumentNumber(trx, salesOrderRepository, 'SO'));
  const shipTo =
    (isSameCustomer ? order.shipTo : changes.shipTo) ?? customer.address;
  return {...order, shipTo, customerName: customer.name};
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
    await completeOrder(trx, user, order, changes),
  );
}

export function cancelSalesOrder(trx, user, order) {
  assertStatus(order, SALES_ORDER_ACTIONS.cancel);
  return updateRecord(trx, user, salesOrderRepository, order, {
    status: 'cancelled',
  });
}
