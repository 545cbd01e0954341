import {isNotNil, pick} from 'es-toolkit';
import {getBalanceId} from '../../common/codes.js';
import {
  addDecimals,
  prorateDecimal,
  subtractDecimals,
} from '../../common/decimal.js';

// A target is a balance that a stock file asks for: its key, `qty`, `storedQty` and optional `unitCost`.

/** Returns the balances, each with its `unitCost`, that opening stock `entries` in posting order leave. */
export function sumOpeningBalances(entries) {
  const balancesById = new Map();
  for (const entry of entries) {
    const {itemId, lotOrSerial, warehouseId, toBinId, fromBinId} = entry;
    const key = {itemId, lotOrSerial, binId: toBinId ?? fromBinId};
    const id = getBalanceId(key);
    const before = balancesById.get(id) ?? {qty: 0, unitCost: 0};
    const qty = addDecimals(before.qty, toBinId ? entry.qty : -entry.qty);
    const costChange =
      toBinId && qty > 0
        ? prorateDecimal(
            subtractDecimals(entry.unitCost, before.unitCost),
            entry.qty,
            qty,
          )
        : 0;
    balancesById.set(id, {
      id,
      ...key,
      warehouseId,
      qty,
      unitCost: addDecimals(before.unitCost, costChange),
    });
  }
  return [...balancesById.values()].filter(balance => balance.qty > 0);
}

/**
 * Returns those of one item's `targets` whose cost differs from their `openingCost`. A stock export
 * states `averageCost` on every row, which is no correction.
 */
export function listCostCorrections(targets, averageCost) {
  const costedTargets = targets.filter(
    ({storedQty, qty, unitCost}) =>
      storedQty > 0 && qty > 0 && isNotNil(unitCost),
  );
  return costedTargets.every(target => target.unitCost === averageCost)
    ? []
    : costedTargets.filter(target => target.unitCost !== target.openingCost);
}

/**
 * Returns `[{target, line}]`: the adjustment lines that take one item's balances to `targets`,
 * removals first. Stock leaves at the average cost, so a cost is corrected (`isReposted`) by
 * removing all of the item's stock and adding it again.
 */
export function listOpeningMovements(targets, {isReposted, averageCost}) {
  const getKeptQty = ({storedQty, qty}) =>
    isReposted ? 0 : Math.min(storedQty, qty);
  const listMovements = getValues =>
    targets
      .map(target => ({
        target,
        line: {
          ...pick(target, ['itemId', 'lotOrSerial', 'expiryDate']),
          ...getValues(target),
        },
      }))
      .filter(({line}) => line.qty > 0);

  const removals = listMovements(target => ({
    fromBinId: target.binId,
    qty: subtractDecimals(target.storedQty, getKeptQty(target)),
  }));
  // Removals can empty the item, after which the ledger would use its standard cost.
  const getDefaultCost = target =>
    removals.length > 0 ? (target.openingCost ?? averageCost) : undefined;
  const additions = listMovements(target => ({
    toBinId: target.binId,
    qty: subtractDecimals(target.qty, getKeptQty(target)),
    unitCost: target.unitCost ?? getDefaultCost(target),
  }));
  return [...removals, ...additions];
}
