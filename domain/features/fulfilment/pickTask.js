import {omit} from 'es-toolkit';
import {
  createReservedError,
  getAvailability,
} from '../../ledger/availability.js';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {createTaskError} from '../../scanning/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {planPickSteps} from '../../scanning/pickPlan.js';
import {findOnlyLot} from '../../scanning/scanTask.js';
import pickHandler from './pick.js';
import {listUnpickedItems} from './pickDemands.js';

// Besides the common fields, a pick draft has `shortReasons`, `skippedBinIds` and `preferredBinIds`,
// each by item id, and `selectedStepKey`. One that comes from a batch has `toteCode`.

/** Returns the remaining steps of the order; the first one is current. */
export const listPickSteps = memoizeByDraft(context => {
  const {state, draft, refId} = context;
  const demands = listUnpickedItems(state.get('salesOrders', refId)).filter(
    ({itemId}) =>
      !draft.shortReasons?.[itemId] || draft.skippedBinIds?.[itemId],
  );
  return planPickSteps(context, demands).filter(
    step => step.bin || !draft.shortReasons?.[step.itemId],
  );
});

/** Returns the draft without `step`. Its quantity is planned from other bins, and is short where they lack it. */
export function markStepShort(draft, {itemId, bin}, reason) {
  return {
    ...draft,
    prompt: null,
    lastScan: null,
    shortReasons: {...draft.shortReasons, [itemId]: reason},
    skippedBinIds: {
      ...draft.skippedBinIds,
      [itemId]: (draft.skippedBinIds?.[itemId] ?? []).concat(bin?.id ?? []),
    },
  };
}

export function clearShortPick(
  {shortReasons, skippedBinIds = {}, ...draft},
  itemId,
) {
  return {
    ...draft,
    shortReasons: omit(shortReasons, [itemId]),
    skippedBinIds: omit(skippedBinIds, [itemId]),
  };
}

/** Returns true when nothing is picked, so that completing the pick leaves the order open. */
export function isPickEmpty({state, draft, refId}) {
  return (
    draft.lines.length === 0 &&
    state.get('salesOrders', refId).pickedStock.length === 0
  );
}

function getCurrentStep(context) {
  const [step] = listPickSteps(context);
  if (!step?.bin) {
    throw createTaskError('NOTHING_TO_PICK');
  }
  return step;
}

/** The `scanBin` of a task that leads the picker to the bin of `step`. */
export function scanStepBin({bin}, scannedBin) {
  if (scannedBin.id !== bin.id) {
    throw createTaskError('WRONG_BIN', {
      scannedCode: scannedBin.code,
      binCode: bin.code,
    });
  }
  return {binId: bin.id};
}

/** Throws when the item has no step with stock, because what there is belongs to other orders. */
function assertUnreserved({state, refId, today}, [step, ...otherSteps]) {
  if (step?.isReserved && otherSteps.length === 0) {
    const {itemId} = step;
    throw createReservedError(
      state.get('items', itemId),
      getAvailability(state, {itemId, refId}, today),
    );
  }
}

export const pickTask = {
  handler: pickHandler,
  hasIndependentLots: true,

  /** An item cannot be over-picked, or taken from another order, while it still has a step with stock. */
  hasItemRule: (context, {itemId}) =>
    !listPickSteps(context).some(step => step.itemId === itemId && step.bin),

  buildTransaction: ({draft, refId}) => ({
    type: 'pick',
    refId,
    lines: draft.lines,
    shortReasons: Object.entries(draft.shortReasons ?? {}).map(
      ([itemId, reason]) => ({itemId, reason}),
    ),
    shortBins:
      draft.skippedBinIds &&
      Object.entries(draft.skippedBinIds).flatMap(([itemId, binIds]) =>
        binIds.map(binId => ({itemId, binId})),
      ),
    toteCode: draft.toteCode,
  }),

  getLineFields(context, {itemId}) {
    const {state, draft} = context;
    const itemSteps = listPickSteps(context).filter(
      step => step.itemId === itemId,
    );
    assertUnreserved(context, itemSteps);
    const {bin, itemId: expectedItemId} = getCurrentStep(context);
    if (!itemSteps.some(step => step.bin?.id === bin.id)) {
      const isFullyPicked =
        itemSteps.length === 0 &&
        itemId === draft.lastItemId &&
        !draft.shortReasons?.[itemId];
      throw createTaskError(
        isFullyPicked ? 'ITEM_FULLY_PICKED' : 'WRONG_ITEM',
        {
          scannedSku: state.get('items', itemId).sku,
          sku: state.get('items', expectedItemId).sku,
        },
      );
    }
    if (draft.binId !== bin.id) {
      throw createTaskError('PICK_BIN_REQUIRED', {binCode: bin.code});
    }
    return {fromBinId: bin.id};
  },

  scanBin: (context, bin) => scanStepBin(getCurrentStep(context), bin),

  inferLot: ({state, draft}, item) =>
    findOnlyLot(summarizeBalances(state, 'binId', draft.binId), item),
};
