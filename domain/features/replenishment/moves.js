import {partition, sortBy} from 'es-toolkit';
import {getNaturalSortKey} from '../../common/codes.js';
import {getRemainder, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {
  getAvailability,
  summarizeUsableStock,
} from '../../ledger/availability.js';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {isBulkBin} from '../../ledger/bins.js';
import {deductQty, mergeLines} from '../../ledger/lines.js';
import {isPickFaceBin} from './pickFaces.js';

/** Returns the unpicked quantity that is reserved for orders that are not on hold. */
function getPickDemand(state, itemId, today) {
  return sumDecimals(
    getAvailability(state, {itemId}, today).reservations.filter(
      ({refId}) => !state.get('salesOrders', refId)?.isHeld,
    ),
  );
}

function listItemMoves(state, itemId, pickFaces, today) {
  const usableStock = summarizeUsableStock(state, itemId, today);
  const [sources, pickableStock] = partition(usableStock, ({bin}) =>
    isBulkBin(bin),
  );
  if (sources.length === 0) {
    return [];
  }
  const balances = summarizeBalances(state, 'itemId', itemId);
  let shortQty = getRemainder(
    getPickDemand(state, itemId, today),
    sumDecimals(pickableStock),
  );

  return pickFaces.flatMap(({binId, minQty, maxQty}) => {
    const sumInBin = stock =>
      sumDecimals(stock.filter(balance => balance.binId === binId));
    if (shortQty === 0 && sumInBin(pickableStock) > minQty) {
      return [];
    }
    // Held and expired stock cannot be picked, but takes up room.
    const portions = deductQty(
      getRemainder(maxQty, sumInBin(balances)),
      sources,
    );
    const moves = portions.map(({target: source, qty}) => {
      const isBlocking = shortQty > 0;
      shortQty = getRemainder(shortQty, qty);
      const move = {itemId, fromBinId: source.binId, toBinId: binId};
      return {
        ...move,
        key: getMoveKey(move),
        sortKey: getNaturalSortKey(source.bin.code),
        lotOrSerial: source.lotOrSerial,
        expiryDate: source.expiryDate,
        qty,
        isBlocking,
      };
    });
    return mergeLines(moves, move => move.key);
  });
}

export function getMoveKey({itemId, fromBinId, toBinId}) {
  return [itemId, fromBinId, toBinId].join('|');
}

/**
 * Returns the moves from bulk storage that fill the pick faces that are at their minimum, or hold less than
 * orders need: `[{key, itemId, fromBinId, toBinId, qty, lotOrSerial, expiryDate, isBlocking}]`. Blocking
 * moves come first, then by source bin. Sources are chosen by first expiry; `lotOrSerial` is the first lot to take.
 */
export const listReplenishmentMoves = memoizeByState((state, today) => {
  const pickFaces = state
    .list('pickFaces')
    .map(pickFace => ({...pickFace, bin: state.get('bins', pickFace.binId)}))
    .filter(
      ({bin, itemId}) =>
        isPickFaceBin(bin) && !state.get('items', itemId)?.deleted,
    );
  const moves = [...indexRecords(pickFaces, ({itemId}) => itemId)].flatMap(
    ([itemId, itemFaces]) =>
      listItemMoves(
        state,
        itemId,
        sortBy(itemFaces, [({bin}) => getNaturalSortKey(bin.code)]),
        today,
      ),
  );
  return sortBy(moves, [move => !move.isBlocking, 'sortKey', 'itemId']);
});
