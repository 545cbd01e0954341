import {sortBy} from 'es-toolkit';
import {
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal.js';
import {getBalanceQty} from './availability.js';
import {
  findFormerBinId,
  followPallet,
  getBalanceQtyAt,
  getSideKey,
} from './balanceHistory.js';
import {createStockError, describeStock} from './errors.js';
import {distributeQty} from './lines.js';
import {postMovement} from './movements.js';
import {
  findLaterObservation,
  findObservationOnRoute,
  listBinKeys,
} from './observations.js';
import {keepsPallet, relocateToPallet} from './pallets.js';

/** Returns `[{target: {palletCode}, qty}]` for a movement that names no source pallet: loose stock, then the smallest pallets. */
function listSourcePortions(posting, movement) {
  const {state} = posting;
  const {qty, observedAfter = posting.occurredAt} = movement;
  const looseKey = getSideKey(movement, 'from');
  const isCounted = key => findObservationOnRoute(state, key, observedAfter);
  const loosePortions = [{target: looseKey, qty}];
  if (getBalanceQty(state, looseKey) >= qty) {
    return loosePortions;
  }
  const keys = listBinKeys(state, looseKey);
  // A count of the bin fixes only its total, so the source matters only when a pallet left or was counted by itself.
  const hasOwnHistory = key =>
    findFormerBinId(state, key, observedAfter) === key.binId ||
    isCounted(key)?.palletCode;
  if (isCounted(looseKey) && !keys.some(hasOwnHistory)) {
    return loosePortions;
  }
  const sources = keys
    .filter(key => !movement.excludedPalletCodes?.includes(key.palletCode))
    .map(key => ({
      ...key,
      qty: isCounted(key)
        ? getBalanceQtyAt(state, key, observedAfter)
        : getBalanceQty(state, followPallet(state, key, observedAfter)),
    }));
  if (!sources.some(source => source.palletCode && source.qty > 0)) {
    return loosePortions;
  }
  const {portions, excessQty} = distributeQty(
    qty,
    sortBy(sources, [
      source => Boolean(source.palletCode),
      // A pallet that was loaded after the work comes last.
      source => getBalanceQtyAt(state, source, observedAfter) <= 0,
      'qty',
      'palletCode',
    ]),
    source => source.qty,
  );
  if (excessQty > 0 && isCounted(looseKey)) {
    return loosePortions;
  }
  if (excessQty > 0) {
    throw createStockError('INSUFFICIENT_STOCK', {
      ...describeStock(posting.getItem(movement.itemId), movement.lotOrSerial),
      binCode: posting.getBin(movement.fromBinId).code,
      availableQty: subtractDecimals(qty, excessQty),
    });
  }
  return portions;
}

/** Returns the bin of one `side`: that of its pallet, when this moved after the work or unseen by the device. */
function resolveBinId({state, mayBeLate, occurredAt}, movement, side) {
  const {observedAfter = occurredAt} = movement;
  const key = getSideKey(movement, side);
  if (!key?.palletCode) {
    return key?.binId;
  }
  if (
    keepsPallet(movement) &&
    (side === 'to' ||
      !mayBeLate ||
      findLaterObservation(state, key, occurredAt))
  ) {
    return key.binId;
  }
  return (
    mayBeLate
      ? relocateToPallet(state, key)
      : followPallet(state, key, observedAfter)
  ).binId;
}

function postOnPallets(posting, movement) {
  return postMovement(posting, {
    ...movement,
    fromBinId: resolveBinId(posting, movement, 'from'),
    toBinId: resolveBinId(posting, movement, 'to'),
  });
}

function postFromBin(posting, movement) {
  let {qty: remainingQty, totalCost: remainingCost} = movement;
  const entries = listSourcePortions(posting, movement).map(({target, qty}) => {
    const totalCost =
      remainingCost && qty < remainingQty
        ? prorateDecimal(remainingCost, qty, remainingQty)
        : remainingCost;
    remainingCost &&= subtractDecimals(remainingCost, totalCost);
    remainingQty = subtractDecimals(remainingQty, qty);
    return postOnPallets(posting, {
      ...movement,
      fromPalletCode: target.palletCode,
      qty,
      totalCost,
    });
  });
  return entries.length === 1
    ? entries[0]
    : {
        ...entries[0],
        qty: movement.qty,
        valueChange: sumDecimals(entries, entry => entry.valueChange),
        priceVariance: sumDecimals(entries, entry => entry.priceVariance),
      };
}

/**
 * Posts a line as `postMovement` does, and returns its entry, or the sum of its entries when it takes
 * from several balances. `palletCode` is the source pallet of a line with `fromBinId`, and otherwise
 * the destination; `fromPalletCode` and `toPalletCode` state either side.
 */
export function moveStock(posting, line) {
  const movement = line.palletCode
    ? {
        [line.fromBinId ? 'fromPalletCode' : 'toPalletCode']: line.palletCode,
        ...line,
      }
    : line;
  return movement.fromBinId && !movement.fromPalletCode
    ? postFromBin(posting, movement)
    : postOnPallets(posting, movement);
}
