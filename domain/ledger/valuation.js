import {isEqual, sortBy} from 'es-toolkit';
import {getLaterDate} from '../common/dates.js';
import {
  addDecimals,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal.js';
import {AMENDING_TYPES} from './records.js';

// A valuation is `{id: itemId, qty, stockValue, averageCost}` across all warehouses. The value always
// equals the sum of the ledger's value changes. `averageCost` keeps the last average at zero stock.

export function getValuation(state, itemId) {
  return (
    state.get('valuations', itemId) ?? {
      id: itemId,
      qty: 0,
      stockValue: 0,
      averageCost: null,
    }
  );
}

/** Returns the moving-average cost, or the item's standard cost when it never had one. */
export function getAverageCost(valuation, item) {
  return valuation.qty > 0
    ? prorateDecimal(valuation.stockValue, 1, valuation.qty)
    : valuation.averageCost || (item.unitCost ?? 0);
}

export const getQtyChange = entry =>
  entry.qty * (Boolean(entry.toBinId) - Boolean(entry.fromBinId));

function addToValuation(valuation, qtyChange, valueChange) {
  const totals = {
    id: valuation.id,
    qty: addDecimals(valuation.qty, qtyChange),
    stockValue: addDecimals(valuation.stockValue, valueChange),
  };
  return {
    ...totals,
    averageCost: getAverageCost(totals.qty > 0 ? totals : valuation, {}),
  };
}

const replacesCost = ({type, category, valueChange}) =>
  valueChange !== 0 &&
  (AMENDING_TYPES.includes(type) || category === 'revaluation');

/** Returns `valuation` without the `entries` after `time`, unless there was no stock then or one of them replaced its cost. */
function rewindValuation(valuation, entries, time) {
  const laterEntries = entries.filter(entry => entry.occurredAt > time);
  if (laterEntries.length === 0 || laterEntries.some(replacesCost)) {
    return valuation;
  }
  const pastValuation = addToValuation(
    valuation,
    -sumDecimals(laterEntries, getQtyChange),
    -sumDecimals(laterEntries, entry => entry.valueChange),
  );
  return pastValuation.qty > 0 && pastValuation.stockValue >= 0
    ? pastValuation
    : valuation;
}

/** Returns the item's valuation for work that was done at `time`. */
export function getValuationAt(state, itemId, time) {
  return rewindValuation(
    getValuation(state, itemId),
    state.find('ledgerEntries', 'valuedItemId', itemId),
    time,
  );
}

/** Returns the value of `qty` at the average of `valuation`. */
export function getValueAtAverage(valuation, item, qty) {
  return valuation.qty > 0
    ? prorateDecimal(valuation.stockValue, qty, valuation.qty)
    : multiplyDecimals(qty, getAverageCost(valuation, item));
}

/**
 * Returns the valuation after a movement into or out of stock at `cost`, and the entry's signed
 * `valueChange`. After an outbound one, the stock has the average of `remainingAverage` when that is
 * given. `priceVariance` is the signed cost that the stock's value did not take up.
 */
export function valueMovement(valuation, movement, cost) {
  const qtyChange = getQtyChange(movement);
  const qty = addDecimals(valuation.qty, qtyChange);
  const signedCost = qtyChange < 0 ? 0 - cost : cost;
  const stockValue = movement.remainingAverage
    ? getValueAtAverage(movement.remainingAverage, {}, qty)
    : Math.max(0, addDecimals(valuation.stockValue, signedCost));
  const valueChange = subtractDecimals(
    qty === 0 ? 0 : stockValue,
    valuation.stockValue,
  );
  return {
    valuation: addToValuation(valuation, qtyChange, valueChange),
    valueChange,
    priceVariance: subtractDecimals(signedCost, valueChange),
  };
}

/** A revaluation sets the average, whatever the stock is. A landed cost belongs to the receipt `refLineId`. */
function getOwnValueChange(entry, valuation, mistakenTxnIds) {
  if (entry.category === 'revaluation') {
    return subtractDecimals(
      multiplyDecimals(valuation.qty, entry.unitCost),
      valuation.stockValue,
    );
  }
  return entry.category === 'landedCost' && mistakenTxnIds.has(entry.refLineId)
    ? 0
    : entry.valueChange;
}

/** Returns the valuation that an item's `entries`, in posting order, would give if each were `getIntendedEntry(entry)`. Null omits it. */
function replayValuation(entries, getIntendedEntry) {
  let actualValuation = {qty: 0, stockValue: 0, averageCost: 0};
  let valuation = actualValuation;
  let latestTime = '';
  const replayedEntries = [];
  function getReplayedValueChange(entry, qtyChange) {
    if (!(entry.occurredAt < latestTime) || valuation.qty + qtyChange <= 0) {
      return getValueAtAverage(valuation, entry, qtyChange);
    }
    const pastValuation = rewindValuation(
      valuation,
      replayedEntries,
      entry.occurredAt,
    );
    return Math.max(
      getValueAtAverage(pastValuation, entry, qtyChange),
      Math.min(0, -valuation.stockValue),
    );
  }
  const mistakenTxnIds = new Set(
    entries.filter(entry => !getIntendedEntry(entry)).map(({txnId}) => txnId),
  );
  for (const entry of entries) {
    const intendedEntry = getIntendedEntry(entry);
    if (intendedEntry) {
      const qtyChange = getQtyChange(intendedEntry);
      const usedAverage = qtyChange < 0 || entry.category === 'count';
      const valueChange =
        usedAverage && !isEqual(valuation, actualValuation)
          ? getReplayedValueChange(entry, qtyChange)
          : getOwnValueChange(intendedEntry, valuation, mistakenTxnIds);
      // Stock that left while only a mistake covered it takes the cost of the next arrival.
      if (valuation.qty < 0 && qtyChange > 0) {
        valuation = {
          ...valuation,
          stockValue: prorateDecimal(valueChange, valuation.qty, qtyChange),
        };
      }
      valuation = addToValuation(valuation, qtyChange, valueChange);
      replayedEntries.push({...intendedEntry, valueChange});
      latestTime = getLaterDate(entry.occurredAt, latestTime);
    }
    actualValuation = addToValuation(
      actualValuation,
      getQtyChange(entry),
      entry.valueChange,
    );
  }
  return valuation;
}

/** Returns `entry` as it should have been posted, or null when it is reversed or only amends another. */
export function getCorrectedEntry(state, entry) {
  if (
    AMENDING_TYPES.includes(entry.type) ||
    entry.reversedById ||
    state.get('stockTxns', entry.txnId)?.reversedById
  ) {
    return null;
  }
  const correction = state.get('entryCorrections', entry.id);
  return correction
    ? {...entry, qty: correction.qty, valueChange: correction.totalCost}
    : entry;
}

/** Returns the valuation that an item's corrected entries give, without those of `omittedTxnId`. */
export function replayWithoutMistakes(state, itemId, omittedTxnId) {
  return replayValuation(
    sortBy(state.find('ledgerEntries', 'itemId', itemId), ['id']),
    entry =>
      entry.txnId === omittedTxnId ? null : getCorrectedEntry(state, entry),
  );
}
