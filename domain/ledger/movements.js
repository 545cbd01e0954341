import {compact} from 'es-toolkit';
import {getBalanceId} from '../common/codes.js';
import {
  addDecimals,
  getRemainder,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
} from '../common/decimal.js';
import {createError} from '../common/errors.js';
import {MAX_DECIMAL_SUM} from '../common/limits.js';
import {getBalanceQty, isFleetUnit} from './availability.js';
import {MANUAL_BIN_KINDS} from './bins.js';
import {createStockError, describeStock} from './errors.js';
import {
  findLaterObservation,
  findObservationOnRoute,
  getPostedVariance,
  getSideKey,
  inferSerialObservation,
  isConcurrent,
  isPhysicalMovement,
  listObservations,
} from './observations.js';
import {keepsPallet} from './pallets.js';
import {
  assertNotCustomerProperty,
  assertSerialNotInStock,
  assertTracking,
  registerLot,
} from './tracking.js';
import {
  getAverageCost,
  getValuation,
  getValuationAt,
  getValueAtAverage,
  valueMovement,
} from './valuation.js';

function changeBalance(posting, key, qtyChange) {
  const {state} = posting;
  const bin = posting.getBin(key.binId);
  // A replica holds no transit balances. Its transfer orders say what is in transit.
  if (bin.kind === 'transit' && !state.get('bins', bin.id)) {
    return;
  }
  if (bin.deleted) {
    posting.refuseUnlessLate(
      createError('DELETED_REFERENCE', {name: bin.code}),
      {
        collection: 'bins',
        id: bin.id,
        itemId: key.itemId,
        message: `${bin.code} was deleted, and has been restored.`,
      },
    );
    // No task can reach stock in a deleted bin.
    state.put('bins', {...bin, deleted: false});
  }
  const availableQty = getBalanceQty(state, key);
  const qty = addDecimals(availableQty, qtyChange);
  if (qty < 0) {
    throw createStockError(
      availableQty > 0 ? 'INSUFFICIENT_STOCK' : 'NOT_IN_BIN',
      {
        ...describeStock(
          posting.getItem(key.itemId),
          key.lotOrSerial,
          key.palletCode,
        ),
        binCode: bin.code,
        availableQty,
      },
    );
  }
  const id = getBalanceId(key);
  if (qty === 0) {
    state.delete('balances', id);
  } else {
    state.put('balances', {id, ...key, qty});
  }
}

function storeValuation(posting, movement, cost) {
  const {valuation, ...values} = valueMovement(
    getValuation(posting.state, movement.itemId),
    movement,
    cost,
  );
  if (
    Math.max(valuation.qty, valuation.stockValue, valuation.averageCost, cost) >
    MAX_DECIMAL_SUM
  ) {
    throw createStockError('STOCK_LIMIT', {
      sku: posting.getItem(movement.itemId).sku,
      limit: MAX_DECIMAL_SUM,
    });
  }
  posting.state.put('valuations', valuation);
  return values;
}

function applyCost(posting, movement) {
  const {itemId, qty, unitCost, totalCost} = movement;
  const item = posting.getItem(itemId);
  if (movement.fromBinId && movement.toBinId) {
    return {
      unitCost: getAverageCost(getValuation(posting.state, itemId), item),
      valueChange: 0,
      priceVariance: 0,
    };
  }
  const cost =
    totalCost ??
    (unitCost === undefined
      ? getValueAtAverage(
          getValuationAt(posting.state, itemId, posting.occurredAt),
          item,
          qty,
        )
      : multiplyDecimals(qty, unitCost));
  return {
    unitCost:
      unitCost ?? Math.min(prorateDecimal(cost, 1, qty), MAX_DECIMAL_SUM),
    ...storeValuation(posting, movement, cost),
  };
}

function buildEntry(posting, movement, values) {
  const {fromBinId = null, toBinId = null} = movement;
  return {
    category: movement.category ?? posting.category,
    occurredAt: posting.occurredAt,
    deviceId: posting.position?.deviceId ?? null,
    itemId: movement.itemId,
    lotOrSerial: movement.lotOrSerial ?? null,
    fromWarehouseId: fromBinId && posting.getBin(fromBinId).warehouseId,
    fromBinId,
    fromPalletCode: movement.fromPalletCode ?? null,
    toWarehouseId: toBinId && posting.getBin(toBinId).warehouseId,
    toBinId,
    toPalletCode: movement.toPalletCode ?? null,
    qty: movement.qty,
    refLineId: movement.refLineId ?? null,
    ...(movement.observedAfter && {originalOccurredAt: movement.observedAfter}),
    ...values,
  };
}

/** Returns the movement into or out of the company that changes the balance `key` by `qtyChange`. */
export function buildVarianceMovement(
  {itemId, lotOrSerial, binId, palletCode},
  qtyChange,
) {
  const side = qtyChange > 0 ? 'to' : 'from';
  return {
    itemId,
    lotOrSerial,
    qty: Math.abs(qtyChange),
    [`${side}BinId`]: binId,
    [`${side}PalletCode`]: palletCode,
  };
}

function postCountCorrection(posting, observation, key, qtyChange) {
  const movement = {
    ...buildVarianceMovement(key, qtyChange),
    category: 'count',
    unitCost: observation.unitCost,
  };
  posting.countCorrections.push({
    ...buildEntry(posting, movement, applyCost(posting, movement)),
    occurredAt: [observation.occurredAt, posting.occurredAt].sort()[1],
    originalOccurredAt: observation.occurredAt,
    countTxnId: observation.txnId,
  });
}

/** Returns the part of a correction of the pallet balance `key` that belongs to the bin's loose stock. */
function getLooseCorrection(state, observation, key, qtyChange) {
  return qtyChange > 0
    ? Math.min(
        getRemainder(qtyChange, -getPostedVariance(state, observation, key)),
        qtyChange,
        getBalanceQty(state, key),
      )
    : -Math.min(-qtyChange, getBalanceQty(state, observation));
}

/**
 * Offsets a movement of the balance `key` in the variance of the `observation` that includes it, so the
 * quantity stays as counted. A count of the whole bin fixes only the total, so the pallet still changes.
 */
function correctCount(posting, observation, key, qtyChange) {
  const looseChange =
    key.palletCode && !observation.palletCode
      ? getLooseCorrection(posting.state, observation, key, qtyChange)
      : 0;
  if (looseChange !== 0) {
    const looseKey = {...key, binId: observation.binId, palletCode: null};
    changeBalance(posting, key, -looseChange);
    changeBalance(posting, looseKey, looseChange);
    postCountCorrection(posting, observation, looseKey, looseChange);
  }
  if (looseChange !== qtyChange) {
    postCountCorrection(
      posting,
      observation,
      key,
      subtractDecimals(qtyChange, looseChange),
    );
  }
}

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

/** Asks for a count of the balance `key` that is later than `posting`. */
export function requestRecount(posting, key) {
  posting.raiseException('recount', {
    itemId: key.itemId,
    lotOrSerial: key.lotOrSerial,
    details: {
      movedAt: posting.occurredAt,
      palletCode: key.palletCode,
      binId: key.binId,
      binCode: posting.getBin(key.binId).code,
    },
  });
}

/** Only the newest count decides a balance, and one that the mover's device had seen came first. */
function requestRecountIfConcurrent(posting, key) {
  const {position, occurredAt} = posting;
  const observation = listObservations(posting.state, key).at(-1);
  if (
    observation?.postedAt > (position?.time ?? occurredAt) &&
    isConcurrent(observation, {occurredAt, deviceId: position?.deviceId})
  ) {
    requestRecount(posting, key);
  }
}

/**
 * Moves stock between two exact balances and returns the ledger entry. Without `fromBinId` the stock enters the company; without
 * `toBinId` it leaves. Optional: `fromPalletCode`, `toPalletCode`, `category`, `expiryDate`, `refLineId`;
 * `unitCost` or `totalCost`, and `remainingAverage` (valuation.js); and `observedAfter`, the time after
 * which counts include the movement, by default that of the posting.
 */
export function postMovement(posting, movement) {
  const {state} = posting;
  const {
    itemId,
    qty,
    lotOrSerial = null,
    observedAfter = posting.occurredAt,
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
  const entry = buildEntry(posting, movement, applyCost(posting, movement));
  posting.entries.push(entry);
  if (toObservation) {
    correctCount(posting, toObservation, toKey, -qty);
  }
  if (isPhysicalMovement({...entry, type: posting.transaction.type})) {
    compact([fromKey, toKey]).forEach(key =>
      requestRecountIfConcurrent(posting, key),
    );
  }
  return entry;
}

/** Posts an entry that changes an item's value alone. What its stock cannot take up adds to `priceVariance`. */
export function changeStockValue(
  posting,
  {itemId, category, refLineId, unitCost = 0, valueChange, priceVariance = 0},
) {
  const movement = {itemId, category, refLineId, qty: 0};
  const values = storeValuation(posting, movement, valueChange);
  posting.entries.push(
    buildEntry(posting, movement, {
      unitCost,
      valueChange: values.valueChange,
      priceVariance: addDecimals(values.priceVariance, priceVariance),
    }),
  );
}

/** Returns the signed cost of `entry` on its document. */
export function getEntryCost(entry) {
  return addDecimals(entry.valueChange, entry.priceVariance);
}
