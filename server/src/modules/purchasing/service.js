import {assertStatus, defineErrors} from '@aisleworks/domain/common/errors.js';
import {amendPurchaseOrder} from '@aisleworks/domain/features/purchasing/amendment.js';
import {
  assertTotalCostInRange,
  PURCHASE_ORDER_ACTIONS,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {keyBy, uniq} from 'es-toolkit';
import {loadReference, resolveOrderNumber} from '../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {findOrderTransactions} from '../ledger/queries/transactions.js';
import {supplierRepository} from '../partners/repository.js';
import {purchaseOrderRepository} from './repository.js';

export const createPurchaseError = defineErrors({
  SUPPLIER_LOCKED: [
    409,
    'Goods have been received on {{number}}, so its supplier cannot change. Close it and create a new order.',
  ],
});

/** Returns those of `orderIds` that have a receipt, whose bill and trace name the order's supplier. */
export async function findReceivedOrderIds(db, orderIds) {
  const receipts = await findOrderTransactions(db, orderIds, {
    type: 'receipt',
    status: 'posted',
    reversedById: null,
  });
  return uniq(receipts.map(receipt => receipt.refId));
}

export function getPurchaseLineDefaults(line, item) {
  return {qtyReceived: 0, unitCost: line.unitCost ?? item.unitCost};
}

/** A line of `before` that has receipts keeps them, and by default its cost. */
function createLineDefaults(before) {
  const linesById = keyBy(before?.lines ?? [], line => line.id);
  return (line, item) => {
    const {qtyReceived, unitCost} = linesById[line.id] ?? {};
    return qtyReceived > 0
      ? {qtyReceived, unitCost: line.unitCost ?? unitCost}
      : getPurchaseLineDefaults(line, item);
  };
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
    order.lines = await buildItemLines(trx, purchaseOrderRepository, {
      lines: changes.lines,
      previousLines: before?.lines,
      getDefaults: createLineDefaults(before),
    });
    assertTotalCostInRange(order.lines);
  }
  order.number = await resolveOrderNumber(trx, purchaseOrderRepository, {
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
  const changesSupplier =
    changes.supplierId && changes.supplierId !== order.supplierId;
  if (
    changesSupplier &&
    (await findReceivedOrderIds(trx, [order.id])).length > 0
  ) {
    throw createPurchaseError('SUPPLIER_LOCKED', {
      field: 'supplierId',
      number: order.number,
    });
  }
  return updateRecord(
    trx,
    user,
    purchaseOrderRepository,
    order,
    amendPurchaseOrder(order, await completeOrder(trx, order, changes)),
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
