import {sortBy} from 'es-toolkit';
import {
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal.js';
import {getBalanceQty} from './availability.js';
import {MANUAL_BIN_KINDS} from './bins.js';
import {createStockError, describeStock} from './errors.js';
import {distributeQty} from './lines.js';
import {postMovement} from './movements.js';
import {
  findLaterObservation,
  getBalanceQtyAt,
  getSideKey,
  listBinKeys,
} from './observations.js';
import {findPalletBinId} from './pallets.js';

/** Returns `[{target: {palletCode}, qty}]` for a movement that names no source pallet: loose stock, then the smallest pallets. */
function listSourcePortions(posting, movement) {
  const {state} = posting;
  const {qty, observedAfter = posting.occurredAt} = movement;
  const looseKey = getSideKey(movement, 'from');
  const isCounted = key => findLaterObservation(state, key, observedAfter);
  const loosePortions = [{target: looseKey, qty}];
  if (getBalanceQty(state, looseKey) >= qty || isCounted(looseKey)) {
    return loosePortions;
  }
  const sources = listBinKeys(state, looseKey)
    .filter(key => !movement.excludedPalletCodes?.includes(key.palletCode))
    .map(key => ({
      ...key,
      qty: isCounted(key)
        ? getBalanceQtyAt(state, key, observedAfter)
        : getBalanceQty(state, key),
    }));
  if (!sources.some(source => source.palletCode && source.qty > 0)) {
    return loosePortions;
  }
  const {portions, excessQty} = distributeQty(
    qty,
    sortBy(sources, [
      source => Boolean(source.palletCode),
      'qty',
      'palletCode',
    ]),
    source => source.qty,
  );
  if (excessQty > 0) {
    throw createStockError('INSUFFICIENT_STOCK', {
      ...describeStock(posting.getItem(movement.itemId), movement.lotOrSerial),
      binCode: posting.getBin(movement.fromBinId).code,
      availableQty: subtractDecimals(qty, excessQty),
    });
  }
  return portions;
}

/** Queued work takes from its pallet even when that has since been moved, with the taken stock still recorded on it. */
function getPalletSourceBinId(posting, movement) {
  const {state, mayBeLate, occurredAt, warehouse} = posting;
  const key = getSideKey(movement, 'from');
  const bin =
    mayBeLate &&
    getBalanceQty(state, key) === 0 &&
    !findLaterObservation(state, key, occurredAt) &&
    state.get('bins', findPalletBinId(state, key.palletCode));
  return bin?.warehouseId === warehouse.id &&
    MANUAL_BIN_KINDS.includes(bin.kind)
    ? bin.id
    : key.binId;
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
    return postMovement(posting, {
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
  if (!movement.fromBinId) {
    return postMovement(posting, movement);
  }
  return movement.fromPalletCode
    ? postMovement(posting, {
        ...movement,
        fromBinId: getPalletSourceBinId(posting, movement),
      })
    : postFromBin(posting, movement);
}
