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
import {salesOrderRecord} from '../sales/salesOrders.js';
import {createFulfilmentError} from './errors.js';

/** Late work also posts on a cancelled order. It stays cancelled, with goods to put back, unless it has shipped. */
export const LATE_STATUSES = ['cancelled'];

export function assertNotHeld(posting, {id, number, isHeld}) {
  if (isHeld) {
    posting.refuseUnlessLate(createFulfilmentError('ORDER_HELD', {number}), {
      collection: 'salesOrders',
      id,
    });
  }
}

export function saveUnshippedOrder(posting, order) {
  const isCancelled =
    posting.state.get('salesOrders', order.id).status === 'cancelled';
  putReservingOrder(
    posting.state,
    salesOrderRecord,
    isCancelled ? {...order, status: 'cancelled'} : order,
  );
}

/** Undoes as much of an unseen edit of `order` as is needed for the picked `lines` to be on it. */
export function restorePickedLines(posting, order, lines) {
  if (listUnseenEdits(posting, ['qtyOrdered']).length === 0) {
    return;
  }
  for (const [itemId, qty] of sumQtyBy(lines, line => line.itemId)) {
    const item = posting.getItem(itemId);
    const reduction = getUnseenReduction(posting, item);
    const missingQty = getRemainder(
      qty,
      sumDecimals(
        order.lines.filter(line => line.itemId === itemId),
        line => subtractDecimals(line.qtyOrdered, line.qtyPicked),
      ),
    );
    if (missingQty > 0 && missingQty <= reduction.qty) {
      restoreOrderedQty(posting, order, item, missingQty, {
        qtyPicked: 0,
        unitPrice: reduction.price,
      });
    }
  }
}

/** Returns a short reason for each unpicked line that an unseen edit added or raised. */
export function listAddedLineReasons(posting, order) {
  const addedLines = order.lines.filter(
    line =>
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
