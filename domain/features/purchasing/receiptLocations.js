import {sortBy, uniqBy} from 'es-toolkit';
import {getBalanceId, getLotId} from '../../common/codes.js';
import {addDecimals, subtractDecimals} from '../../common/decimal.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {
  getBalanceQtyAt,
  getSideKey,
  locatePalletAt,
} from '../../ledger/balanceHistory.js';
import {MANUAL_BIN_KINDS} from '../../ledger/bins.js';
import {
  findObservationOnRoute,
  getPostedVariance,
  listBinKeys,
} from '../../ledger/observations.js';
import {keepsPallet, relocateToPallet} from '../../ledger/pallets.js';

/** Follows the goods of a receipt `line` through later moves. Returns balance keys with the `tracedQty` still there and the time of arrival. */
function traceGoods(state, line) {
  const locationsById = new Map();
  function addArrival(entry, qty, observedAfter = entry.occurredAt) {
    const key = getSideKey(entry, 'to');
    const location = locationsById.get(getBalanceId(key)) ?? {
      ...key,
      observedAfter,
      tracedQty: 0,
    };
    location.tracedQty = addDecimals(location.tracedQty, qty);
    locationsById.set(getBalanceId(key), location);
  }

  addArrival(line, line.qty);
  const laterEntries = state
    .find('ledgerEntries', 'lotId', getLotId(line))
    .filter(entry => entry.id > line.id && entry.toBinId);
  for (const entry of sortBy(laterEntries, ['id'])) {
    const source =
      entry.fromBinId &&
      locationsById.get(getBalanceId(getSideKey(entry, 'from')));
    if (source?.tracedQty > 0) {
      const qty = Math.min(entry.qty, source.tracedQty);
      source.tracedQty = subtractDecimals(source.tracedQty, qty);
      addArrival(
        entry,
        qty,
        keepsPallet(entry) ? source.observedAfter : entry.occurredAt,
      );
    } else if (
      entry.type === 'receiptCorrection' &&
      entry.refLineId === line.refLineId
    ) {
      addArrival(entry, entry.qty);
    }
  }
  return sortBy(
    [...locationsById.values()],
    [({tracedQty}) => tracedQty === 0],
  );
}

/**
 * A count may already have written the excess off, so a counted balance offers the `qty` that it held before.
 * `surplusQty` is what that count found above the record.
 */
function getCorrectableQuantities(state, location) {
  const observation = findObservationOnRoute(
    state,
    location,
    location.observedAfter,
  );
  if (!observation) {
    return {qty: getBalanceQty(state, location), surplusQty: 0};
  }
  const {binId, palletCode, occurredAt} = observation;
  const countedKey = palletCode
    ? locatePalletAt(state, {...location, binId}, occurredAt)
    : {...location, binId};
  return {
    qty: subtractDecimals(
      getBalanceQtyAt(state, countedKey, occurredAt),
      getPostedVariance(state, observation, location),
    ),
    surplusQty: Math.max(0, getPostedVariance(state, observation)),
  };
}

/**
 * Returns the balances that hold the goods of a receipt `line`, or with `binId` the lot's balances in that
 * bin, most likely first: `[{binId, palletCode, qty, surplusQty, observedAfter}]`.
 */
export function listReceiptLocations({state, warehouse}, line, binId) {
  const tracedLocations = traceGoods(state, line).filter(location => {
    const bin = state.get('bins', location.binId);
    return binId
      ? bin.id === binId
      : bin.warehouseId === warehouse.id &&
          !bin.deleted &&
          MANUAL_BIN_KINDS.includes(bin.kind);
  });
  const binLocations = binId
    ? listBinKeys(state, {...line, binId}).map(key => ({
        ...key,
        observedAfter: line.occurredAt,
      }))
    : [];
  const locations = uniqBy([...tracedLocations, ...binLocations], getBalanceId)
    .map(location => ({
      ...location,
      ...getCorrectableQuantities(state, location),
    }))
    .filter(({qty, surplusQty}) => qty > 0 || surplusQty > 0)
    .map(location => relocateToPallet(state, location));
  return uniqBy(locations, getBalanceId);
}
