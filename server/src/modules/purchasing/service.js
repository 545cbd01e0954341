import {assertStatus, defineErrors} from '@aisleworks/domain/common/errors.js';
import {PURCHASE_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {getPaymentDays} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {resolvePricedLine} from '@aisleworks/domain/features/pricing/resolveLine.js';
import {amendPurchaseOrder} from '@aisleworks/domain/features/purchasing/amendment.js';
import {PURCHASE_ORDER_ACTIONS} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {uniq} from 'es-toolkit';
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

/** `resolvePricedLine` for a purchase line, whose default is the item's standard cost. */
export function resolvePurchaseLine(line, context) {
  return resolvePricedLine(line, {
    ...context,
    fieldNames: PURCHASE_LINE_NAMES,
    getUnitPrice: () => context.item.unitCost,
  });
}

/** A line that has receipts keeps them, and by default its cost. */
function completeLine(line, item, storedLine) {
  const {qtyReceived = 0, costRemainder = 0} = storedLine ?? {};
  return {
    qtyReceived,
    costRemainder,
    ...resolvePurchaseLine(line, {
      item,
      storedLine,
      keepsPrice: qtyReceived > 0,
    }),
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
      getDefaults: completeLine,
    });
    assertTotalInRange(order.lines);
  }
  order.number = await resolveOrderNumber(trx, purchaseOrderRepository, {
    before,
    order,
  });
  return {
    ...order,
    supplierName: supplier.name,
    paymentDays: getPaymentDays({
      before,
      changes,
      partner: supplier,
      isSamePartner: supplier.id === before?.supplierId,
    }),
  };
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
