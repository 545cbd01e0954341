import {sortBy, uniq, uniqBy} from 'es-toolkit';
import {getBalanceId, getBinStockId, getLotId} from '../common/codes.js';
import {subtractDecimals, sumDecimals} from '../common/decimal.js';
import {getBalanceQty, isFleetUnit} from './availability.js';
import {
  keepsPallet,
  listPalletizedBalances,
  relocateToPallet,
} from './pallets.js';
import {AMENDING_TYPES} from './records.js';

// A count is an observation of one balance at one time. Without a `palletCode` it also covers the lot on
// each pallet in the bin that the same count does not name. The server's state holds the `observations`
// and `ledgerEntries` from shortly before a transaction's time on; a device holds neither.

/** Two devices' corrected clocks do not order events that are closer than this. */
export const CLOCK_TOLERANCE_MS = 2000;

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

function getBalanceChange(entry, balanceId) {
  const isSide = side =>
    Boolean(entry[`${side}BinId`]) &&
    getBalanceId(getSideKey(entry, side)) === balanceId;
  return entry.qty * (isSide('to') - isSide('from'));
}

/** A reversal says that its original never happened, so it and a count's correction have the original's time here. */
function listLotEntries(state, stock) {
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

/**
 * Returns true when the fleet unit `stock` has a posted movement after the queued work of `posting`. A
 * check-out takes a unit from any bin, so only its latest movement tells where it is.
 */
export function hasUnitMovedSince({state, mayBeLate, occurredAt}, stock) {
  return (
    mayBeLate &&
    isFleetUnit(state, stock) &&
    listLotEntries(state, stock).some(
      entry => isPhysicalMovement(entry) && entry.occurredAt > occurredAt,
    )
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

/** Returns `{binIds, getBinIdAt(laterTime)}` for the pallet of `key` from `time` on, or null when it has not moved with that lot. */
function findPalletRoute(state, key, time) {
  const moves = sortBy(
    (key.palletCode ? listLotEntries(state, key) : []).filter(entry =>
      isPalletMoveAfter(entry, key.palletCode, time),
    ),
    ['occurredAt'],
  );
  return moves.length === 0
    ? null
    : {
        binIds: uniq(moves.flatMap(move => [move.fromBinId, move.toBinId])),
        getBinIdAt: laterTime =>
          moves.find(move => move.occurredAt > laterTime)?.fromBinId ??
          moves.at(-1).toBinId,
      };
}

/** Returns the bin that the pallet of `key` was in at `time`, or undefined when it has not moved since. */
export function findFormerBinId(state, key, time) {
  return findPalletRoute(state, key, time)?.getBinIdAt(time);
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

/** Late work is posted in a pallet's current bin, so a moved pallet's quantity is the sum over its route. */
export function getBalanceQtyAt(state, key, time) {
  const route = findPalletRoute(state, key, time);
  if (!route) {
    return rewindBalanceQty(state, key, time);
  }
  return route.getBinIdAt(time) === key.binId
    ? sumDecimals(route.binIds, binId =>
        rewindBalanceQty(state, {...key, binId}, time),
      )
    : 0;
}

/** Returns the observations that cover the balance `key`, oldest first. */
export function listObservations(state, key) {
  if (!state.hasRecords('observations')) {
    return [];
  }
  const observations = uniq([getBalanceId(key), getBinStockId(key)]).flatMap(
    id => state.find('observations', 'balanceId', id),
  );
  return sortBy(
    uniqBy(observations, observation => observation.txnId),
    ['occurredAt'],
  );
}

/** Returns the keys of the balances that a lot has in a bin, or had within the loaded history. The loose one is first. */
export function listBinKeys(state, {itemId, lotOrSerial = null, binId}) {
  const stock = {itemId, lotOrSerial, binId};
  return uniq([
    null,
    ...listPalletizedBalances(state, stock).map(balance => balance.palletCode),
    ...state
      .find('ledgerEntries', 'lotId', getLotId(stock))
      .filter(entry => entry.fromBinId === binId && entry.fromPalletCode)
      .map(entry => entry.fromPalletCode),
  ]).map(palletCode => ({...stock, palletCode}));
}

/** Returns the net variance that `observation` has posted to the balance `key`, or to its lot and pallet in any bin. */
export function getPostedVariance(state, observation, key = observation) {
  return sumDecimals(
    listLotEntries(state, key).filter(
      entry =>
        entry.category === 'count' &&
        entry.occurredAt === observation.occurredAt,
    ),
    entry =>
      getBalanceChange(
        entry,
        getBalanceId(
          key.palletCode
            ? {...key, binId: entry.toBinId ?? entry.fromBinId}
            : key,
        ),
      ),
  );
}

/** Returns the first observation of the balance after `time`. It already includes a movement at that time. */
export function findLaterObservation(state, key, time) {
  return listObservations(state, key).find(
    observation => observation.occurredAt > time,
  );
}

/** `findLaterObservation` in each bin that the pallet of `key` has been in since `time`, while it was there. */
export function findObservationOnRoute(state, key, time) {
  const route = findPalletRoute(state, key, time);
  if (!route) {
    return findLaterObservation(state, key, time);
  }
  return sortBy(
    route.binIds.flatMap(binId => listObservations(state, {...key, binId})),
    ['occurredAt'],
  ).find(
    ({binId, occurredAt}) =>
      occurredAt > time && binId === route.getBinIdAt(occurredAt),
  );
}

/**
 * Returns true when a receipt from before `observation` has since been corrected in a bin to which loose
 * goods moved from the counted one. A variance may then be the same mistake.
 */
export function wasCorrectedDownstream(state, observation) {
  const {binId, occurredAt} = observation;
  const laterEntries = state
    .find('ledgerEntries', 'lotId', getLotId(observation))
    .filter(entry => entry.occurredAt > occurredAt);
  const binIds = new Set([binId]);
  for (const entry of sortBy(laterEntries, ['occurredAt'])) {
    if (entry.toBinId && binIds.has(entry.fromBinId) && !keepsPallet(entry)) {
      binIds.add(entry.toBinId);
    }
  }
  binIds.delete(binId);
  return laterEntries.some(
    entry =>
      entry.type === 'receiptCorrection' &&
      entry.originalOccurredAt <= occurredAt &&
      binIds.has(entry.toBinId ?? entry.fromBinId),
  );
}

export function getObservationId(txnId, key) {
  return `${txnId}|${getBalanceId(key)}`;
}

/**
 * A count that saw a serial in one bin also shows that it had left the balance `key`. Returns that as an
 * observation, for the first such count after `time`. With `isNewStock`, the count must have found the
 * serial unrecorded, because otherwise the serial that entered `key` is a duplicate.
 */
export function inferSerialObservation(state, key, time, {isNewStock}) {
  const sighting = sortBy(state.find('observations', 'lotId', getLotId(key)), [
    'occurredAt',
  ]).find(
    observation =>
      observation.occurredAt > time &&
      observation.countedQty > 0 &&
      (!isNewStock || getPostedVariance(state, observation) > 0),
  );
  return (
    sighting &&
    getBalanceQtyAt(state, key, sighting.occurredAt) === 0 && {
      ...sighting,
      ...key,
      id: getObservationId(sighting.txnId, key),
      countedQty: 0,
    }
  );
}

/** Returns true when the times do not tell whether `observation` includes `movement`. */
export function isConcurrent(observation, movement) {
  const time = Date.parse(movement.occurredAt);
  return (
    !(observation.deviceId && observation.deviceId === movement.deviceId) &&
    time > Date.parse(observation.startedAt) - CLOCK_TOLERANCE_MS &&
    time < Date.parse(observation.occurredAt) + CLOCK_TOLERANCE_MS
  );
}
