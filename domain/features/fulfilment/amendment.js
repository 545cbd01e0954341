import {isEqual, keyBy, pickBy} from 'es-toolkit';
import {sumQtyBy} from '../../ledger/lines.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {hasOnlyServices} from '../sales/services.js';
import {getQtyToPick} from './pick.js';
import {assignPickedStock, hasPutBacks} from './putBacks.js';

function sumUnpickedQty({lines}) {
  return sumQtyBy(
    lines.map(line => ({itemId: line.itemId, qty: getQtyToPick(line)})),
    line => line.itemId,
  );
}

function getAmendedStage(order, hasNewDemand) {
  if (hasOnlyServices(order)) {
    return {status: 'open', pickerName: null};
  }
  const isShort = order.lines.some(line => getQtyToPick(line) > 0);
  if (SALES_ORDER_ACTIONS.pick.includes(order.status)) {
    // A picker who has the order completes it.
    return isShort || order.pickerName ? {} : {status: 'packing'};
  }
  if (hasNewDemand || (isShort && order.shipComplete)) {
    return {status: 'picking', pickerName: null};
  }
  return hasPutBacks(order) ? {status: 'packing'} : {};
}

/** A carton label shows the customer and the address, so a change of either needs new labels. */
function getAmendedCartons(before, {customerId, shipTo, cartons}) {
  const getAddress = address => pickBy(address ?? {}, Boolean);
  return customerId === before.customerId &&
    isEqual(getAddress(shipTo), getAddress(before.shipTo))
    ? cartons
    : cartons.map(carton => ({...carton, labelPrinted: false}));
}

/** Returns `after`, an edit of the unshipped order `before`, with the picked quantities and the status that follow. */
export function amendSalesOrder(before, after) {
  const previousLinesById = keyBy(before.lines, line => line.id);
  const order = assignPickedStock({
    ...after,
    lines: after.lines.map(line => ({
      ...line,
      qtyPicked: previousLinesById[line.id]?.qtyPicked ?? 0,
    })),
  });
  const previousQtyByItemId = sumUnpickedQty(before);
  const raisedItemIds = new Set(
    [...sumUnpickedQty(order)]
      .filter(([itemId, qty]) => qty > (previousQtyByItemId.get(itemId) ?? 0))
      .map(([itemId]) => itemId),
  );
  const isStillShort = line =>
    getQtyToPick(line) > 0 && !raisedItemIds.has(line.itemId);
  return {
    ...order,
    ...getAmendedStage(order, raisedItemIds.size > 0),
    cartons: getAmendedCartons(before, order),
    lines: order.lines.map(line => ({
      ...line,
      shortReason:
        (isStillShort(line) && previousLinesById[line.id]?.shortReason) || null,
    })),
  };
}
