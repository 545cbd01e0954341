import {assertStatus} from '@aisleworks/domain/errors.js';
import {
  getLineCosting,
  PURCHASE_ORDER_ACTIONS,
} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {assertTotalInRange} from '@aisleworks/domain/sales/totals.js';
import {loadReference, resolveOrderNumber} from '../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {supplierRepository} from '../partners/repository.js';
import {purchaseOrderRepository} from './repository.js';

export function getPurchaseLineDefaults(line, item) {
  return {qtyReceived: 0, unitCost: line.unitCost ?? item.unitCost};
}

async function completeOrder(trx, before, changes) {
  const order = {status: 'draft', ...before, ...changes};
  const supplier = await loadReference(
    trx,
    supplierRepository,
    order.supplierId,
    'supplierId',
    {
      allowDeleted: order.supplierId === before?.supplierId,
    },
  );
  if (changes.lines) {
    order.lines = await buildItemLines(trx, {
      lines: changes.lines,
      previousLines: before?.lines,
      getDefaults: getPurchaseLineDefaults,
    });
    assertTotalInRange(order.lines.map(getLineCosting));
  }
  order.number = await resolveOrderNumber(trx, purchaseOrderRepository, 'PO', {
    before,
    order,
  });
  return {...order, supplierName: supplier.name};
}

export async function createPurchaseOrder(trx, user, input) {
  return createRecord(
    trx,
    user,
    purchaseOrderRepository,
    await completeOrder(trx, null, input),
  );
}

export async function updatePurchaseOrder(trx, user, order, changes) {
  assertStatus(order, PURCHASE_ORDER_ACTIONS.edit);
  return updateRecord(
    trx,
    user,
    purchaseOrderRepository,
    order,
    await completeOrder(trx, order, changes),
  );
}

export function openPurchaseOrder(trx, user, order) {
  assertStatus(order, PURCHASE_ORDER_ACTIONS.open);
  return updateRecord(trx, user, purchaseOrderRepository, order, {
    status: 'open',
  });
}

export function closePurchaseOrder(trx, user, order) {
  assertStatus(order, PURCHASE_ORDER_ACTIONS.close);
  return updateRecord(trx, user, purchaseOrderRepository, order, {
    status: 'closed',
  });
}

export function deletePurchaseOrder(trx, user, order) {
  assertStatus(order, PURCHASE_ORDER_ACTIONS.delete);
  return deleteRecord(trx, user, purchaseOrderRepository, order);
}
