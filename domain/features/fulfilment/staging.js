import {v5 as createNameBasedUuid} from 'uuid';
import {foldCase, getLotId} from '../../common/codes.js';
import {CARTON_CODE_LENGTH, deriveShortCode} from '../../common/shortCodes.js';
import {describeStock} from '../../ledger/errors.js';
import {mergeLines, sumQtyBy} from '../../ledger/lines.js';
import {assertTracking} from '../../ledger/tracking.js';
import {createFulfilmentError} from './errors.js';

/** Returns `{itemId, lotOrSerial, qty}` per item and lot, summed over `lines`. */
export function summarizeStock(lines) {
  return mergeLines(
    lines.map(({itemId, lotOrSerial = null, qty}) => ({
      itemId,
      lotOrSerial,
      qty,
    })),
    getLotId,
  );
}

/** Returns a UUID that depends only on the quantity of each item and lot in `lines`, in any letter case. */
export function computeStockDigest(lines) {
  const qtyByLotId = sumQtyBy(lines, line => foldCase(getLotId(line)));
  return createNameBasedUuid(
    JSON.stringify([...qtyByLotId].sort()),
    createNameBasedUuid.URL,
  );
}

/**
 * Returns the picked stock of `order` that is in no carton and passes `isIncluded`. A cancelled
 * order's cartons count as open.
 */
export function listUnpackedStock(order, isIncluded = () => true) {
  const packedLines =
    order.status === 'cancelled'
      ? []
      : order.cartons.flatMap(carton => carton.lines);
  return summarizeStock([
    ...order.pickedStock.filter(isIncluded),
    ...packedLines.filter(isIncluded).map(line => ({...line, qty: -line.qty})),
  ]);
}

/** Checks that the unpacked stock of `order` covers `lines`. */
export function assertStaged(posting, order, lines) {
  lines.forEach(line => assertTracking(posting.getItem(line.itemId), line));
  const itemIds = new Set(lines.map(line => line.itemId));
  const unpackedQtyByLotId = sumQtyBy(
    listUnpackedStock(order, stock => itemIds.has(stock.itemId)),
    getLotId,
  );
  for (const line of summarizeStock(lines)) {
    const availableQty = unpackedQtyByLotId.get(getLotId(line)) ?? 0;
    if (line.qty > availableQty) {
      throw createFulfilmentError('NOT_STAGED', {
        ...describeStock(posting.getItem(line.itemId), line.lotOrSerial),
        availableQty,
        number: order.number,
      });
    }
  }
}

/** Derives a short carton number from 45 bits of a hash of `cartonId`, so that it needs no server. */
export function getCartonNumber(cartonId) {
  return `C-${deriveShortCode(cartonId, CARTON_CODE_LENGTH)}`;
}
