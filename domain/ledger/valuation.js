import {
  addDecimals,
  multiplyDecimals,
  prorateDecimal,
} from '../common/decimal.js';

// A valuation is `{id: itemId, qty, stockValue}` across all warehouses. The value is stored instead
// of the average cost, so that it always equals the sum of the ledger's value changes.

export function getValuation(state, itemId) {
  return state.get('valuations', itemId) ?? {id: itemId, qty: 0, stockValue: 0};
}

/** Returns the moving-average cost, or the item's standard cost when there is no stock. */
export function getAverageCost(valuation, item) {
  return valuation.qty > 0
    ? prorateDecimal(valuation.stockValue, 1, valuation.qty)
    : (item.unitCost ?? 0);
}

function getMovementCost(valuation, item, {qty, unitCost, totalCost}) {
  if (totalCost !== undefined) {
    return totalCost;
  }
  if (unitCost === undefined && valuation.qty > 0) {
    return prorateDecimal(valuation.stockValue, qty, valuation.qty);
  }
  return multiplyDecimals(qty, unitCost ?? item.unitCost ?? 0);
}

/**
 * Returns the valuation after a movement into or out of stock, and its signed `valueChange`.
 * The movement's `totalCost` or `unitCost` overrides the moving average.
 */
export function valueMovement(valuation, item, movement) {
  const cost = getMovementCost(valuation, item, movement);
  const qty = addDecimals(
    valuation.qty,
    movement.toBinId ? movement.qty : -movement.qty,
  );
  const removedValue =
    qty > 0 ? Math.min(cost, valuation.stockValue) : valuation.stockValue;
  const valueChange = movement.toBinId ? cost : 0 - removedValue;
  return {
    valuation: {
      id: valuation.id,
      qty,
      stockValue: addDecimals(valuation.stockValue, valueChange),
    },
    valueChange,
    unitCost: movement.unitCost ?? prorateDecimal(cost, 1, movement.qty),
  };
}
