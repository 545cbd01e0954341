import {sortBy, uniq, uniqBy} from 'es-toolkit';
import {getBalanceId, getBinStockId, getLotId} from '../common/codes.js';
import {sumDecimals} from '../common/decimal.js';
import {
  findPalletRoute,
  getBalanceChange,
  getBalanceQtyAt,
  listLotEntries,
} from './balanceHistory.js';
import {keepsPallet, listPalletizedBalances} from './pallets.js';

// A count is an observation of one balance at one time. Without a `palletCode` it also covers the lot on
// each pallet in the bin that the same count does not name. The server's state holds the `observations`
// and `ledgerEntries` from shortly before a transaction's time on; a device holds neither.

/** Two devices' corrected clocks do not order events that are closer than this. */
export const CLOCK_TOLERANCE_MS = 2000;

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

/** Returns the counts of the pallet of `key` itself, which hold in whichever bin of the warehouse it was recorded. */
function listPalletObservations(state, key) {
  const warehouseId = state.get('bins', key.binId)?.warehouseId;
  return state
    .find('observations', 'lotId', getLotId(key))
    .filter(
      observation =>
        observation.palletCode === key.palletCode &&
        observation.warehouseId === warehouseId,
    );
}

/** `findLaterObservation` among the counts of the pallet of `key`, and of each bin while that pallet was there. */
export function findObservationOnRoute(state, key, time) {
  if (!key.palletCode) {
    return findLaterObservation(state, key, time);
  }
  const route = findPalletRoute(state, key, time);
  const binObservations = route
    ? route.binIds
        .flatMap(binId => listObservations(state, {...key, binId}))
        .filter(({binId, occurredAt}) => binId === route.getBinIdAt(occurredAt))
    : listObservations(state, key);
  return sortBy(
    [...listPalletObservations(state, key), ...binObservations],
    ['occurredAt'],
  ).find(({occurredAt}) => occurredAt > time);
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
