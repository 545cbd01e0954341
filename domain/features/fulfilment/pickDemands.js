import {memoizeByState} from '../../common/memoizeByState.js';
import {getAvailableQty} from '../../ledger/availability.js';
import {mergeLines} from '../../ledger/lines.js';
import {getQtyToPick} from './pick.js';

/** Returns `{itemId, qty}` for each item that `order` has still to pick. */
export function listUnpickedItems(order) {
  return mergeLines(
    order.lines.map(line => ({itemId: line.itemId, qty: getQtyToPick(line)})),
    line => line.itemId,
  );
}

/** Returns `{orderId, itemId, qty, isShort}` per unpicked item. `qty` excludes what is missing or another order's. */
export const listPickDemands = memoizeByState((state, orderId, today) =>
  listUnpickedItems(state.get('salesOrders', orderId)).map(({itemId, qty}) => {
    const availableQty = getAvailableQty(
      state,
      {itemId, refId: orderId},
      today,
    );
    return {
      orderId,
      itemId,
      qty: Math.min(qty, availableQty),
      isShort: availableQty < qty,
    };
  }),
);

export function countShortItems(state, order, today) {
  return listPickDemands(state, order.id, today).filter(
    demand => demand.isShort,
  ).length;
}

/** Returns why `order` should not be picked now: `held`, `incomplete` or null. */
export function getPickRestriction(state, order, today) {
  if (order.isHeld) {
    return 'held';
  }
  return order.shipComplete && countShortItems(state, order, today) > 0
    ? 'incomplete'
    : null;
}
