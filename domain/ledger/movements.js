import {compact} from 'es-toolkit';
import {isFleetUnit} from './availability.js';
import {getSideKey, isPhysicalMovement} from './balanceHistory.js';
import {MANUAL_BIN_KINDS} from './bins.js';
import {changeBalance} from './changeBalance.js';
import {correctCount, requestRecountIfConcurrent} from './countCorrections.js';
import {buildValuedEntry} from './entries.js';
import {createStockError, describeStock} from './errors.js';
import {bypassesCounts, reportContradictedCount} from './lateUnitWork.js';
import {
  findLaterObservation,
  findObservationOnRoute,
  inferSerialObservation,
} from './observations.js';
import {keepsPallet} from './pallets.js';
import {
  assertNotCustomerProperty,
  assertSerialNotInStock,
  assertTracking,
  registerLot,
} from './tracking.js';

/** Lets a serial pass through a bin on its way to the one in which it has since been counted. */
function storeInferredObservation(posting, movement, observedAfter) {
  const {state} = posting;
  const observation =
    posting.getItem(movement.itemId).tracking === 'serial' &&
    MANUAL_BIN_KINDS.includes(posting.getBin(movement.toBinId).kind) &&
    inferSerialObservation(state, getSideKey(movement, 'to'), observedAfter, {
      isNewStock: !movement.fromBinId,
    });
  if (observation) {
    state.put('observations', observation);
  }
  return observation;
}

/**
 * Moves stock between two exact balances and returns the ledger entry. Without `fromBinId` the stock enters the company; without
 * `toBinId` it leaves. Optional: `fromPalletCode`, `toPalletCode`, `category`, `expiryDate`, `refLineId`;
 * `unitCost` or `totalCost`, and `remainingAverage` (valuation.js); and `observedAfter`, the time after
 * which counts include the movement, by default that of the posting.
 */
export function postMovement(posting, movement) {
  const {state} = posting;
  const isUnitWork = bypassesCounts(posting, movement);
  const {
    itemId,
    qty,
    lotOrSerial = null,
    observedAfter = isUnitWork ? posting.now : posting.occurredAt,
  } = movement;
  const item = posting.getItem(itemId);
  assertTracking(item, movement);
  const [fromKey, toKey] = ['from', 'to'].map(side =>
    getSideKey(movement, side),
  );
  const findObservation = keepsPallet(movement)
    ? findLaterObservation
    : findObservationOnRoute;
  const fromObservation =
    fromKey && findObservation(state, fromKey, observedAfter);
  const toObservation =
    toKey &&
    (findObservation(state, toKey, observedAfter) ??
      ((!fromKey || fromObservation) &&
        storeInferredObservation(posting, movement, observedAfter)));
  const removesStock = fromKey && !fromObservation;
  const addsStock = toKey && !toObservation;
  if (removesStock) {
    changeBalance(posting, fromKey, -qty);
  } else if (addsStock && item.tracking === 'serial') {
    assertSerialNotInStock(state, item, lotOrSerial, posting.warehouse.id);
    assertNotCustomerProperty(state, movement);
  }
  if (addsStock) {
    changeBalance(posting, toKey, qty);
  } else if (removesStock && isFleetUnit(state, movement)) {
    throw createStockError('FLEET_UNIT', describeStock(item, lotOrSerial));
  }
  if (lotOrSerial) {
    registerLot(posting, movement);
  }
  // Inbound entries come first, so that the item's quantity never falls below zero.
  if (fromObservation) {
    correctCount(posting, fromObservation, fromKey, qty);
  }
  const entry = buildValuedEntry(posting, movement);
  posting.entries.push(entry);
  if (toObservation) {
    correctCount(posting, toObservation, toKey, -qty);
  }
  if (isUnitWork) {
    reportContradictedCount(posting, movement);
  }
  if (isPhysicalMovement({...entry, type: posting.transaction.type})) {
    compact([fromKey, toKey]).forEach(key =>
      requestRecountIfConcurrent(posting, key),
    );
  }
  return entry;
}
