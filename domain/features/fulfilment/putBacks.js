import {memoize, uniq} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  addDecimals,
  getRemainder,
  subtractDecimals,
} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {distributeQty, mergeLines, sumQtyBy} from '../../ledger/lines.js';
import {UNSHIPPED_STATUSES} from '../sales/salesOrders.js';
import {listUnpackedStock, summarizeStock} from './staging.js';

// A put-back is picked stock that no line of its order needs since an amendment. It is not stored: it is
// the order's `pickedStock` less the `qtyPicked` of its lines.

/** Returns the put-backs of `order`, which must not be modified afterwards, as `[{itemId, qty}]`. */
export const listPutBacks = memoize(
  ({pickedStock, lines}) =>
    mergeLines(
      [
        ...pickedStock.map(({itemId, qty}) => ({itemId, qty})),
        ...lines.map(({itemId, qtyPicked}) => ({itemId, qty: -qtyPicked})),
      ],
      line => line.itemId,
    ).filter(({qty}) => qty > 0),
  {cache: new WeakMap()},
);

/** A cancelled order is excluded, because all its stock goes back. */
export function hasPutBacks(order) {
  return (
    UNSHIPPED_STATUSES.includes(order.status) && listPutBacks(order).length > 0
  );
}

/** Returns `order` with its picked stock spread over its lines. A line keeps what it has, as far as it can. */
export function assignPickedStock(order) {
  const unassignedQtyByItemId = sumQtyBy(
    order.pickedStock,
    stock => stock.itemId,
  );
  function takeQty({itemId}, maxQty) {
    const unassignedQty = unassignedQtyByItemId.get(itemId) ?? 0;
    unassignedQtyByItemId.set(itemId, getRemainder(unassignedQty, maxQty));
    return Math.min(unassignedQty, maxQty);
  }
  const lines = order.lines
    .map(line => ({
      ...line,
      qtyPicked: takeQty(line, Math.min(line.qtyPicked, line.qtyOrdered)),
    }))
    .map(line => ({
      ...line,
      qtyPicked: addDecimals(
        line.qtyPicked,
        takeQty(line, subtractDecimals(line.qtyOrdered, line.qtyPicked)),
      ),
    }));
  return {...order, lines};
}

/** Returns the lots that complete the order's put-backs after `scannedLines`: unpacked ones first, then the last packed. */
export function suggestPutBackStock(order, scannedLines = []) {
  const scannedQtyByItemId = sumQtyBy(scannedLines, line => line.itemId);
  const scannedQtyByLotId = sumQtyBy(scannedLines, getLotId);
  const candidates = [
    ...order.cartons.flatMap(carton => carton.lines),
    ...listUnpackedStock(order),
  ]
    .reverse()
    .map(stock => {
      const scannedQty = scannedQtyByLotId.get(getLotId(stock)) ?? 0;
      scannedQtyByLotId.set(
        getLotId(stock),
        getRemainder(scannedQty, stock.qty),
      );
      return {...stock, qty: getRemainder(stock.qty, scannedQty)};
    });
  const candidatesByItemId = indexRecords(candidates, stock => stock.itemId);
  return summarizeStock(
    listPutBacks(order).flatMap(({itemId, qty}) =>
      distributeQty(
        getRemainder(qty, scannedQtyByItemId.get(itemId) ?? 0),
        candidatesByItemId.get(itemId),
        stock => stock.qty,
      ).portions.map(portion => ({...portion.target, qty: portion.qty})),
    ),
  );
}

/** Returns the cartons, last first, that hold what the unpacked stock of `order` lacks of `lines`. */
export function listCartonsToOpen(order, lines) {
  const itemIds = new Set(lines.map(line => line.itemId));
  const unpackedQtyByLotId = sumQtyBy(
    listUnpackedStock(order, stock => itemIds.has(stock.itemId)),
    getLotId,
  );
  return uniq(
    [...sumQtyBy(lines, getLotId)].flatMap(([lotId, qty]) =>
      distributeQty(
        getRemainder(qty, unpackedQtyByLotId.get(lotId) ?? 0),
        [...order.cartons].reverse(),
        carton => carton.lines.find(line => getLotId(line) === lotId)?.qty ?? 0,
      ).portions.map(portion => portion.target),
    ),
  );
}
