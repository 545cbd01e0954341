import {
  addDecimals,
  multiplyDecimals,
  prorateDecimal,
} from '../common/decimal.js';
import {MAX_DECIMAL_SUM} from '../common/limits.js';
import {createStockError} from './errors.js';
import {
  getAverageCost,
  getValuation,
  getValuationAt,
  getValueAtAverage,
  valueMovement,
} from './valuation.js';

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
    ...(movement.observedAfter < posting.occurredAt && {
      originalOccurredAt: movement.observedAfter,
    }),
    ...values,
  };
}

/** Applies the cost of `movement` to its item's valuation, and returns its ledger entry. */
export function buildValuedEntry(posting, movement) {
  return buildEntry(posting, movement, applyCost(posting, movement));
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
