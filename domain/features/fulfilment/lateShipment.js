import {intersectionBy, unzip} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {getRemainder} from '../../common/decimal.js';
import {createStatusError} from '../../common/errors.js';
import {copyOrder, sumQtyBy} from '../../ledger/lines.js';
import {getUnseenReduction} from '../../ledger/orderEdits.js';
import {createFulfilmentError} from './errors.js';
import {getStageOrder, restoreUnseenReduction} from './lateWork.js';
import {assignPickedStock, listPutBacks} from './putBacks.js';

/** Goods that left before their device saw the amendment go back on the order. */
function restorePutBacks(posting, storedOrder) {
  const order = copyOrder(storedOrder);
  for (const {itemId, qty} of listPutBacks(storedOrder)) {
    if (!restoreUnseenReduction(posting, order, {itemId, qty})) {
      throw createFulfilmentError('PUT_BACK_REQUIRED', {number: order.number});
    }
  }
  return assignPickedStock(order);
}

/** Splits the order's `pickedStock` into what its cartons hold, which was picked first, and the rest. */
function splitPickedStock({pickedStock, cartons}) {
  const packedQtyByLotId = sumQtyBy(
    cartons.flatMap(carton => carton.lines),
    getLotId,
  );
  const pairs = pickedStock.map(stock => {
    const packedQty = packedQtyByLotId.get(getLotId(stock)) ?? 0;
    packedQtyByLotId.set(getLotId(stock), getRemainder(packedQty, stock.qty));
    return [
      Math.min(stock.qty, packedQty),
      getRemainder(stock.qty, packedQty),
    ].map(qty => ({...stock, qty}));
  });
  return unzip(pairs).map(part => part.filter(stock => stock.qty > 0));
}

/**
 * Returns the `order` of a shipment, with the contents of its cartons as its picked stock. Only late work
 * ships an order that is not packed; `unpackedStock` is then what was picked for an amendment meanwhile.
 */
export function getShippingOrder(posting) {
  const order = getStageOrder(posting);
  if (order.status === 'packed') {
    return {order, unpackedStock: []};
  }
  if (order.cartons.length === 0) {
    throw createStatusError(order);
  }
  const [pickedStock, unpackedStock] = splitPickedStock(order);
  const wasOnlyExtended =
    order.status !== 'cancelled' &&
    order.lines.some(line => getUnseenReduction(posting, line).qty < 0) &&
    intersectionBy(listPutBacks(order), unpackedStock, stock => stock.itemId)
      .length === 0;
  if (unpackedStock.length > 0 && !wasOnlyExtended) {
    throw createStatusError(order);
  }
  return {
    order: restorePutBacks(posting, {...order, pickedStock}),
    unpackedStock,
  };
}
