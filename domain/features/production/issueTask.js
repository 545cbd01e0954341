import {sortBy} from 'es-toolkit';
import {getBinStockId} from '../../common/codes.js';
import {addDecimals, getRemainder, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {listStockedBinIds} from '../../ledger/availability.js';
import {PICKABLE_BIN_KINDS} from '../../ledger/bins.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {createTaskError} from '../../scanning/errors.js';
import {listPickSources, planPickSteps} from '../../scanning/pickPlan.js';
import {findOnlyLot} from '../../scanning/scanTask.js';
import {createProductionError} from './errors.js';
import issueHandler from './issue.js';
import {getQtyToIssue} from './workOrders.js';

/**
 * Returns the components of `order` in walking order, with the draft's quantities, the `steps`
 * (pickPlan.js) that supply the remainder, and the `shortQty` that no stock covers.
 */
export function listComponentRows(context, order) {
  const allSteps = planPickSteps(
    context,
    order.components.map(component => ({
      itemId: component.itemId,
      qty: getQtyToIssue(component),
    })),
  );
  const stepsByItemId = indexRecords(allSteps, step => step.itemId);
  const indexesByItemId = new Map(
    Array.from(stepsByItemId.keys(), (itemId, index) => [itemId, index]),
  );
  const linesByItemId = indexRecords(context.draft.lines, line => line.itemId);
  const rows = order.components.map(component => {
    const steps = stepsByItemId.get(component.itemId) ?? [];
    const draftLines = linesByItemId.get(component.itemId) ?? [];
    const draftQty = sumDecimals(draftLines);
    const totalQty = addDecimals(component.qtyIssued, draftQty);
    return {
      ...component,
      key: component.itemId,
      draftLines,
      draftQty,
      totalQty,
      remainingQty: getRemainder(component.qtyRequired, totalQty),
      shortQty: steps.find(step => !step.bin)?.remainingQty ?? 0,
      steps: steps.filter(step => step.bin),
    };
  });
  return sortBy(rows, [
    row => indexesByItemId.get(row.itemId) ?? allSteps.length,
  ]);
}

/** Returns the stock to offer for a typed quantity: the last scanned lot, the scanned bin, or else as planned. */
export function suggestIssueStock(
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
      ...source,
      qty: Math.min(source.qty, getRemainder(remainingQty, shortQty) || 1),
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

export function createNoStockError(item, lotOrSerial) {
  return createProductionError(
    'NO_COMPONENT_STOCK',
    describeStock(item, lotOrSerial),
  );
}

/** Returns the scanned bin when it holds the stock. Stock that is in one bin needs no bin scan. */
function getSourceBinId(context, {itemId, lotOrSerial}) {
  const {state, draft} = context;
  const binIds = listStockedBinIds(state, {itemId, lotOrSerial});
  if (binIds.length === 0) {
    throw createNoStockError(state.get('items', itemId), lotOrSerial);
  }
  if (binIds.length === 1) {
    return binIds[0];
  }
  if (!binIds.includes(draft.binId)) {
    const [source] = listPickSources(context, itemId, draft.lines);
    throw createTaskError('PICK_BIN_REQUIRED', {
      binCode: state.get('bins', source?.binId ?? binIds[0]).code,
    });
  }
  return draft.binId;
}

export const issueTask = {
  handler: issueHandler,
  hasIndependentLots: true,

  /** Only another order's reservation limits the sum of an item's lots. */
  hasItemRule: ({state, refId}, {itemId}) =>
    state
      .find('reservations', 'itemId', itemId)
      .some(reservation => reservation.refId !== refId),

  // Scans above the requirement are accepted; the screen asks about them on confirmation.
  buildTransaction: ({draft, refId}) => ({
    type: 'issue',
    refId,
    lines: draft.lines,
    excessConfirmed: true,
  }),

  getLineFields(context, stock) {
    const {state, refId} = context;
    const {components, number} = state.get('workOrders', refId);
    if (!components.some(({itemId}) => itemId === stock.itemId)) {
      throw createStockError('NOT_ON_ORDER', {
        sku: state.get('items', stock.itemId).sku,
        number,
      });
    }
    return {fromBinId: getSourceBinId(context, stock)};
  },

  scanBin({state, refId}, bin) {
    const {components, number} = state.get('workOrders', refId);
    if (!PICKABLE_BIN_KINDS.includes(bin.kind)) {
      throw createStockError('BIN_NOT_PICKABLE', {binCode: bin.code});
    }
    const itemIds = new Set(
      state.find('balances', 'binId', bin.id).map(({itemId}) => itemId),
    );
    if (!components.some(({itemId}) => itemIds.has(itemId))) {
      throw createProductionError('BIN_WITHOUT_COMPONENTS', {
        binCode: bin.code,
        number,
      });
    }
    return {binId: bin.id};
  },

  inferLot: (context, item) =>
    findOnlyLot(
      context.state.find(
        'balances',
        'binId',
        getSourceBinId(context, {itemId: item.id}),
      ),
      item,
    ),
};
