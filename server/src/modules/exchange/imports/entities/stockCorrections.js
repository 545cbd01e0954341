import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {
  listCostCorrections,
  listOpeningMovements,
} from '@aisleworks/domain/features/exchange/openingStock.js';
import {getLocationQty} from '@aisleworks/domain/ledger/availability.js';
import {
  getAverageCost,
  getValuation,
} from '@aisleworks/domain/ledger/valuation.js';
import {partition} from 'es-toolkit';

// What a stock file changes about an item's earlier opening stock. `lookups` is `{state,
// openingByItemId, movedBalanceIds, movedItemIds}`, and `targets` are all the file's rows of one item.

function describeBalance(state, {qty, lotOrSerial, binId}) {
  const lot = lotOrSerial ? ` of ${lotOrSerial}` : '';
  return `${qty}${lot} in ${state.get('bins', binId).code}`;
}

/**
 * Returns those of `otherBalances`, the opening stock that the file does not list, that it removes.
 * A new bin or lot may add to that stock or correct it, so `options.otherStock` has to say which.
 */
function listReplacedBalances(
  targets,
  otherBalances,
  {state, movedBalanceIds},
  {options, report},
) {
  const [{row: firstRow, item}] = targets;
  const newTargets = targets.filter(
    ({id, qty, storedQty}) =>
      qty > 0 && storedQty === 0 && !movedBalanceIds.has(id),
  );
  const refuseNewTargets = (error, question) =>
    newTargets.forEach(({row}) => report.addError(row, 'bin', error, question));

  if (!options.otherStock && otherBalances.length > 0) {
    refuseNewTargets(
      MESSAGES.otherStock(item.sku, describeBalance(state, otherBalances[0])),
      'otherStock',
    );
  }
  if (options.otherStock !== 'replace') {
    return [];
  }
  const [movedBalances, replacedBalances] = partition(otherBalances, ({id}) =>
    movedBalanceIds.has(id),
  );
  if (movedBalances.length > 0) {
    refuseNewTargets(
      MESSAGES.otherStockMoved(describeBalance(state, movedBalances[0])),
      'otherStock',
    );
  }
  for (const balance of replacedBalances) {
    report.addWarning(
      firstRow,
      MESSAGES.otherStockRemoved(item.sku, describeBalance(state, balance)),
    );
  }
  return replacedBalances;
}

/**
 * Returns `{targets, movements, averageCost}`. The returned targets include the earlier balances
 * that are replaced, or posted again for a corrected cost. Those that change have `isChanged`.
 */
export function planCorrections(fileTargets, lookups, context) {
  const {state, openingByItemId, movedItemIds} = lookups;
  const [{row, item, warehouseId}] = fileTargets;
  const averageCost = getAverageCost(getValuation(state, item.id), item);
  const omittedById = new Map(
    openingByItemId.get(item.id)?.map(balance => [balance.id, balance]),
  );
  for (const target of fileTargets) {
    target.storedQty = getLocationQty(state, target);
    target.openingCost = omittedById.get(target.id)?.unitCost;
    target.isChanged = target.qty !== target.storedQty;
    omittedById.delete(target.id);
  }
  const omittedBalances = [...omittedById.values()];
  const replacedBalances = new Set(
    listReplacedBalances(
      fileTargets,
      omittedBalances.filter(balance => balance.warehouseId === warehouseId),
      lookups,
      context,
    ),
  );
  const costCorrections = listCostCorrections(fileTargets, averageCost);
  const isReposted = costCorrections.length > 0 && !movedItemIds.has(item.id);
  for (const target of costCorrections) {
    target.isChanged ||= isReposted;
    if (!isReposted) {
      context.report.addWarning(
        target.row,
        MESSAGES.costKept(item.sku, averageCost),
      );
    }
  }
  const targets = [
    ...fileTargets,
    ...omittedBalances
      .filter(balance => isReposted || replacedBalances.has(balance))
      .map(balance => ({
        ...balance,
        row,
        item,
        storedQty: balance.qty,
        ...(replacedBalances.has(balance) && {qty: 0, isChanged: true}),
      })),
  ];
  return {
    targets,
    averageCost,
    movements: listOpeningMovements(targets, {isReposted, averageCost}),
  };
}
