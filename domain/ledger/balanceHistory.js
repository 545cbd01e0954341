import {sortBy, uniq} from 'es-toolkit';
import {getBalanceId, getLotId} from '../common/codes.js';
import {subtractDecimals, sumDecimals} from '../common/decimal.js';
import {getBalanceQty} from './availability.js';
import {TRANSIT_BIN} from './bins.js';
import {relocateToPallet} from './pallets.js';
import {AMENDING_TYPES} from './records.js';

// Earlier quantities and pallet locations, derived from the `ledgerEntries` that only the server's state holds.

/** Returns the balance key of the `from` or `to` side of a movement or entry, or null outside the company. */
export function getSideKey(movement, side) {
  const binId = movement[`${side}BinId`];
  return binId
    ? {
        itemId: movement.itemId,
        lotOrSerial: movement.lotOrSerial ?? null,
        binId,
        palletCode: movement[`${side}PalletCode`] ?? null,
      }
    : null;
}

export function getBalanceChange(entry, balanceId) {
  const isSide = side =>
    Boolean(entry[`${side}BinId`]) &&
    getBalanceId(getSideKey(entry, side)) === balanceId;
  return entry.qty * (isSide('to') - isSide('from'));
}

/** A reversal says that its original never happened, so it and a count's correction have the original's time here. */
export function listLotEntries(state, stock) {
  return state
    .find('ledgerEntries', 'lotId', getLotId(stock))
    .map(entry =>
      entry.originalOccurredAt
        ? {...entry, occurredAt: entry.originalOccurredAt}
        : entry,
    );
}

/** Returns true for an entry of goods that somebody moved. */
export function isPhysicalMovement(entry) {
  return (
    entry.category !== 'count' &&
    !AMENDING_TYPES.includes(entry.type) &&
    !entry.reversedById
  );
}

export function listBalanceEntries(state, key) {
  return listLotEntries(state, key).filter(
    entry => getBalanceChange(entry, getBalanceId(key)) !== 0,
  );
}

export function isPalletMoveAfter(entry, palletCode, time) {
  return (
    entry.fromPalletCode === palletCode &&
    entry.toPalletCode === palletCode &&
    entry.occurredAt > time &&
    isPhysicalMovement(entry)
  );
}

/** Returns the bins in which `entries` add to or take from the pallet `palletCode`. */
function listPalletBinIds(entries, palletCode) {
  return uniq(
    entries.flatMap(entry =>
      ['from', 'to']
        .filter(side => entry[`${side}PalletCode`] === palletCode)
        .map(side => entry[`${side}BinId`]),
    ),
  );
}

/**
 * Returns `{binIds, getBinIdAt(laterTime)}` for the pallet of `key` from `time` on, or null when it has not moved
 * with that lot. `binIds` include a bin that it had left before, where work was posted ahead of the late move.
 */
export function findPalletRoute(state, key, time) {
  if (!key.palletCode) {
    return null;
  }
  const laterEntries = listLotEntries(state, key).filter(
    entry => entry.occurredAt > time,
  );
  const binIds = listPalletBinIds(laterEntries, key.palletCode);
  const moves = sortBy(
    laterEntries.filter(entry =>
      isPalletMoveAfter(entry, key.palletCode, time),
    ),
    ['occurredAt'],
  );
  if (moves.length > 0) {
    return {
      binIds,
      getBinIdAt: laterTime =>
        moves.find(move => move.occurredAt > laterTime)?.fromBinId ??
        moves.at(-1).toBinId,
    };
  }
  const {binId} = relocateToPallet(state, key);
  return binIds.some(id => id !== binId) &&
    rewindBalanceQty(state, {...key, binId}, time) > 0
    ? {binIds: uniq([binId, ...binIds]), getBinIdAt: () => binId}
    : null;
}

/** Returns the bin that the pallet of `key` was in at `time`, or undefined when it has no route since. */
export function findFormerBinId(state, key, time) {
  return findPalletRoute(state, key, time)?.getBinIdAt(time);
}

/** Returns `key` in the bin in which its pallet was at `time`. */
export function locatePalletAt(state, key, time) {
  const binId = findFormerBinId(state, key, time);
  return binId ? {...key, binId} : relocateToPallet(state, key);
}

/** Returns the key of the balance that now holds what `key` held at `time`, because stock moves with its pallet. */
export function followPallet(state, key, time) {
  return findFormerBinId(state, key, time) === key.binId
    ? relocateToPallet(state, key)
    : key;
}

function rewindBalanceQty(state, key, time) {
  const laterEntries = listBalanceEntries(state, key).filter(
    entry => entry.occurredAt > time,
  );
  return subtractDecimals(
    getBalanceQty(state, key),
    sumDecimals(laterEntries, entry =>
      getBalanceChange(entry, getBalanceId(key)),
    ),
  );
}

/**
 * Late work is posted in a pallet's current bin, so a moved pallet's quantity is the sum over its route.
 * Transit is left out: what a receipt took from the pallet there had never reached a bin.
 */
export function getBalanceQtyAt(state, key, time) {
  const route = findPalletRoute(state, key, time);
  if (!route) {
    return rewindBalanceQty(state, key, time);
  }
  return route.getBinIdAt(time) === key.binId
    ? sumDecimals(
        route.binIds.filter(id => id === key.binId || id !== TRANSIT_BIN.id),
        binId => rewindBalanceQty(state, {...key, binId}, time),
      )
    : 0;
}
