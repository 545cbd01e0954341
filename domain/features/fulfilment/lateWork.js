import {
  getRemainder,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {
  getUnseenReduction,
  listUnseenEdits,
  reportOrderEdit,
  restoreOrderedQty,
} from '../../ledger/orderEdits.js';
import {putReservingOrder} from '../../ledger/reservations.js';
import {SALES_ORDER_ACTIONS, salesOrderRecord} from '../sales/salesOrders.js';
import {isStockLine} from '../sales/services.js';
import {createFulfilmentError} from './errors.js';
import {hasPutBacks} from './putBacks.js';

/** By transaction type, the statuses to which an amendment can move an order that allowed it. */
const AMENDED_STATUSES = {
  pick: ['packing'],
  pack: ['picking'],
  shipment: ['picking', 'packing'],
};

/**
 * Returns the order of a pick, pack or shipment. Late work also posts after an amendment, and on a cancelled
 * order, which stays cancelled, with goods to put back, unless it has shipped.
 */
export function getStageOrder(posting) {
  const {transaction} = posting;
  const isAmended =
    listUnseenEdits(posting, ['qtyOrdered', 'shipComplete']).length > 0;
  return posting.getOrder(transaction, SALES_ORDER_ACTIONS[transaction.type], [
    'cancelled',
    ...(isAmended ? AMENDED_STATUSES[transaction.type] : []),
  ]);
}

/** `getStageOrder` for a pack, which waits for the order's put-backs. */
export function getPackingOrder(posting) {
  const order = getStageOrder(posting);
  if (hasPutBacks(order)) {
    posting.refuseUnlessLate(
      createFulfilmentError('PUT_BACK_REQUIRED', {number: order.number}),
      {collection: 'salesOrders', id: order.id},
    );
  }
  return order;
}

export function assertNotHeld(posting, {id, number, isHeld}) {
  if (isHeld) {
    posting.refuseUnlessLate(createFulfilmentError('ORDER_HELD', {number}), {
      collection: 'salesOrders',
      id,
    });
  }
}

/** Late work undoes neither a cancellation nor the picks and put-backs that an amendment asks for. */
function getNextStatus({state, transaction}, order) {
  const {status} = state.get('salesOrders', order.id);
  if (
    status === 'cancelled' ||
    (status === 'picking' && transaction.type === 'pack')
  ) {
    return status;
  }
  return order.status === 'packed' && hasPutBacks(order)
    ? 'packing'
    : order.status;
}

export function saveUnshippedOrder(posting, order) {
  putReservingOrder(posting.state, salesOrderRecord, {
    ...order,
    status: getNextStatus(posting, order),
  });
}

/** Puts `qty` of the item back on `order` and returns true, when unseen edits took at least that off. */
export function restoreUnseenReduction(posting, order, {itemId, qty}) {
  const item = posting.getItem(itemId);
  const reduction = getUnseenReduction(posting, item);
  const isCovered = qty <= reduction.qty;
  if (isCovered) {
    restoreOrderedQty(posting, order, item, qty, {
      qtyPicked: 0,
      unitPrice: reduction.price,
    });
  }
  return isCovered;
}

/** Undoes as much of an unseen edit of `order` as is needed for the picked `lines` to be on it. */
export function restorePickedLines(posting, order, lines) {
  if (listUnseenEdits(posting, ['qtyOrdered']).length === 0) {
    return;
  }
  for (const [itemId, qty] of sumQtyBy(lines, line => line.itemId)) {
    const missingQty = getRemainder(
      qty,
      sumDecimals(
        order.lines.filter(line => line.itemId === itemId),
        line => subtractDecimals(line.qtyOrdered, line.qtyPicked),
      ),
    );
    if (missingQty > 0) {
      restoreUnseenReduction(posting, order, {itemId, qty: missingQty});
    }
  }
}

/** Returns a short reason for each unpicked line that an unseen edit added or raised. */
export function listAddedLineReasons(posting, order) {
  const addedLines = order.lines.filter(
    line =>
      isStockLine(line) &&
      line.qtyPicked < line.qtyOrdered &&
      getUnseenReduction(posting, line).qty < 0,
  );
  if (addedLines.length > 0) {
    reportOrderEdit(posting, order);
  }
  return addedLines.map(({itemId}) => ({
    itemId,
    reason: 'Ordered after picking',
  }));
}
