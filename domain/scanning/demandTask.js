import {omit, sortBy} from 'es-toolkit';
import {getBinStockId} from '../common/codes.js';
import {addDecimals, getRemainder, sumDecimals} from '../common/decimal.js';
import {indexRecords} from '../common/indexRecords.js';
import {listStockedBinIds} from '../ledger/availability.js';
import {createTaskError} from './errors.js';
import {getNamedLotQty, listPickSources, planPickSteps} from './pickPlan.js';

// The parts of a task that takes an order's demands from stock, in any sequence.

/**
 * Returns `demands` (`[{itemId, qtyRequired, qtyTaken}]`, one per item) in walking order, with the draft's
 * quantities, the `steps` (pickPlan.js) that supply the remainder, and the `shortQty` that no stock covers.
 */
export function listDemandRows(context, demands) {
  const allSteps = planPickSteps(
    context,
    demands.map(({itemId, qtyRequired, qtyTaken}) => ({
      itemId,
      qty: getRemainder(qtyRequired, qtyTaken),
    })),
  );
  const stepsByItemId = indexRecords(allSteps, step => step.itemId);
  const indexesByItemId = new Map(
    Array.from(stepsByItemId.keys(), (itemId, index) => [itemId, index]),
  );
  const linesByItemId = indexRecords(context.draft.lines, line => line.itemId);
  const rows = demands.map(demand => {
    const steps = stepsByItemId.get(demand.itemId) ?? [];
    const draftLines = linesByItemId.get(demand.itemId) ?? [];
    const draftQty = sumDecimals(draftLines);
    const totalQty = addDecimals(demand.qtyTaken, draftQty);
    return {
      ...demand,
      key: demand.itemId,
      draftLines,
      draftQty,
      totalQty,
      remainingQty: getRemainder(demand.qtyRequired, totalQty),
      shortQty: steps.find(step => !step.bin)?.remainingQty ?? 0,
      steps: steps.filter(step => step.bin),
    };
  });
  return sortBy(rows, [
    row => indexesByItemId.get(row.itemId) ?? allSteps.length,
  ]);
}

/** Returns the stock to offer for a typed quantity: the last scanned lot, the scanned bin, or else as planned. */
export function suggestDemandStock(
  context,
  {itemId, draftLines, remainingQty, shortQty = 0},
) {
  const sources = listPickSources(context, itemId, draftLines);
  const lastLine = draftLines.at(-1);
  const binSources = sources.filter(({binId}) => binId === context.draft.binId);
  const candidates = binSources.length > 0 ? binSources : sources;
  const source =
    candidates.find(
      ({id}) =>
        lastLine &&
        id === getBinStockId({...lastLine, binId: lastLine.fromBinId}),
    ) ?? candidates[0];
  return (
    source && {
      ...omit(source, ['otherSerialCount']),
      qty: Math.min(
        getNamedLotQty(source),
        getRemainder(remainingQty, shortQty) || 1,
      ),
    }
  );
}

/** Returns lines for the planned steps that need no lot or serial to be scanned. */
export function listUntrackedLines(rows) {
  return rows
    .flatMap(row => row.steps)
    .filter(step => !step.lotOrSerial)
    .map(({itemId, bin, remainingQty}) => ({
      itemId,
      lotOrSerial: null,
      qty: remainingQty,
      fromBinId: bin.id,
    }));
}

/**
 * Returns the scanned bin when it holds the stock, or null when no bin of `binKinds` does. Stock that is in one
 * bin needs no bin scan.
 */
export function findSourceBinId(context, stock, binKinds) {
  const {state, draft} = context;
  const binIds = listStockedBinIds(state, stock, binKinds);
  if (binIds.length <= 1) {
    return binIds[0] ?? null;
  }
  if (!binIds.includes(draft.binId)) {
    const [source] = listPickSources(context, stock.itemId, draft.lines);
    throw createTaskError('PICK_BIN_REQUIRED', {
      binCode: state.get('bins', source?.binId ?? binIds[0]).code,
    });
  }
  return draft.binId;
}
