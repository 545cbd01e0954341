import {groupBy, mapValues, omit, partition} from 'es-toolkit';
import {sumQtyBy} from '../../../ledger/lines.js';
import {createDraft, removeLine} from '../../../scanning/draft.js';
import {listUnpickedItems} from '../../fulfilment/pickDemands.js';
import {clearShortPick, markStepShort} from '../../fulfilment/pickTask.js';
import {listWorkableOrders} from './batchProblems.js';
import {listBatchSteps} from './batchSteps.js';

/** The short reason of a line to which the picker was not sent. */
const NO_STOCK_REASON = 'Not enough in stock';

/** Skips the bin of `step` for all orders. The step's order reports it for a count. */
export function markBatchStepShort(draft, step, reason) {
  const {orderId, itemId, bin} = step;
  return {
    ...markStepShort(draft, step, reason),
    shortBins: [...(draft.shortBins ?? []), {orderId, itemId, binId: bin.id}],
  };
}

export function clearBatchShortPick(draft, itemId) {
  return {
    ...clearShortPick(draft, itemId),
    shortBins: draft.shortBins.filter(entry => entry.itemId !== itemId),
  };
}

/** Returns the draft without the scans and the tote of an order. */
export function removeOrderScans(draft, orderId) {
  return draft.lines
    .filter(line => line.orderId === orderId)
    .reduce(removeLine, {
      ...draft,
      toteCodes: omit(draft.toteCodes ?? {}, [orderId]),
    });
}

/** Returns an order that has no step left, and so is to be confirmed. */
export function findFinishedOrder(context) {
  const steps = listBatchSteps(context);
  return listWorkableOrders(context).find(
    order => !steps.some(step => step.orderId === order.id),
  );
}

/** Returns an order that has scans, for a picker who stops before the end. */
export function findStartedOrder(context) {
  return listWorkableOrders(context).find(order =>
    context.draft.lines.some(line => line.orderId === order.id),
  );
}

function buildOrderDraft({state, draft, refId}, order, lines) {
  const {number, orderIds} = state.get('pickBatches', refId);
  const skippedBinIds = mapValues(
    groupBy(
      (draft.shortBins ?? []).filter(entry => entry.orderId === order.id),
      entry => entry.itemId,
    ),
    entries => entries.map(entry => entry.binId),
  );
  const pickedQtyByItemId = sumQtyBy(lines, line => line.itemId);
  const shortItems = listUnpickedItems(order).filter(
    ({itemId, qty}) =>
      skippedBinIds[itemId] || qty > (pickedQtyByItemId.get(itemId) ?? 0),
  );
  return {
    ...createDraft(draft.id),
    lines: lines.map(line => omit(line, ['orderId', 'toteQty'])),
    toteCode:
      draft.toteCodes?.[order.id] ??
      `${number}/${orderIds.indexOf(order.id) + 1}`,
    skippedBinIds,
    shortReasons: Object.fromEntries(
      shortItems.map(({itemId}) => [
        itemId,
        draft.shortReasons?.[itemId] ?? NO_STOCK_REASON,
      ]),
    ),
  };
}

/**
 * Splits the draft into `orderDraft`, a `pickTask` draft of `order`, and `remainingDraft`, which is null
 * when nothing remains. An unclaimed batch keeps an order of which nothing is picked, so its draft remains.
 */
export function splitBatchDraft(context, order) {
  const {state, draft, refId} = context;
  const [lines, otherLines] = partition(
    draft.lines,
    line => line.orderId === order.id,
  );
  const isLast =
    otherLines.length === 0 &&
    listWorkableOrders(context).length === 1 &&
    (state.get('pickBatches', refId).status === 'picking' || !draft.shortBins);
  return {
    orderDraft: buildOrderDraft(context, order, lines),
    remainingDraft: isLast
      ? null
      : {
          ...draft,
          lines: otherLines,
          confirmedOrderIds: [...(draft.confirmedOrderIds ?? []), order.id],
        },
  };
}
