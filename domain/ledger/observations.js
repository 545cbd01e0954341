import {sortBy, uniq, uniqBy} from 'es-toolkit';
import {getBalanceId, getBinStockId, getLotId} from '../common/codes.js';
import {subtractDecimals, sumDecimals} from '../common/decimal.js';
import {getBalanceQty, isFleetUnit} from './availability.js';
import {listPalletizedBalances} from './pallets.js';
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

export function getBalanceChange(entry, balanceId) {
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

export function getBalanceQtyAt(state, key, time) {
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

/** Returns the observations that cover the balance `key`, oldest first. */
export function listObservations(state, key) {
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

/** Returns the net variance that `observation` has posted to the balance `key`. */
export function getPostedVariance(state, observation, key = observation) {
  return sumDecimals(
    listBalanceEntries(state, key).filter(
      entry =>
        entry.category === 'count' &&
        entry.occurredAt === observation.occurredAt,
    ),
    entry => getBalanceChange(entry, getBalanceId(key)),
  );
}

/** Returns the first observation of the balance after `time`. It already includes a movement at that time. */
export function findLaterObservation(state, key, time) {
  return listObservations(state, key).find(
    observation => observation.occurredAt > time,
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
