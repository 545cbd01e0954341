import {memoize, pick, sortBy, takeWhile, union} from 'es-toolkit';
import {getNaturalSortKey} from '../../../common/codes.js';
import {getRemainder, sumDecimals} from '../../../common/decimal.js';
import {indexRecords} from '../../../common/indexRecords.js';
import {memoizeByState} from '../../../common/memoizeByState.js';
import {sumQtyBy} from '../../../ledger/lines.js';
import {memoizeByDraft} from '../../../scanning/memoizeByDraft.js';
import {getBinChoices, listSources} from '../../../scanning/pickPlan.js';
import {
  getPickRestriction,
  listPickDemands,
} from '../../fulfilment/pickDemands.js';
import {
  isInBulk,
  listPlannedLines,
  listSpareStock,
  subtractAssignedStock,
  takeStock,
} from '../assignedStock.js';
import {listWorkableOrders} from './batchProblems.js';

/** Returns true while some of a draft line's quantity is scanned but not in its tote. */
const awaitsTote = line => line.qty > (line.toteQty ?? 0);

const indexBatch = memoize(
  batch => ({
    linesByItemId: indexRecords(listPlannedLines(batch), line => line.itemId),
    stopIndexesByBinId: new Map(
      batch.stops.map(({binId}, index) => [binId, index]),
    ),
  }),
  {cache: new WeakMap()},
);

const sumBinQty = (lines, binId) =>
  sumDecimals(lines.filter(line => line.fromBinId === binId));

/** Fills `needs` from a bin that the picker chose, then the planned bins, then stock that no other batch has. */
function supplyNeeds(state, batch, {itemId, needs, sources, preferredBinId}) {
  function supplyNeed(need, binId, maxQty = need.qty) {
    const portions = takeStock(sources, Math.min(need.qty, maxQty), binId);
    need.portions.push(...portions);
    need.qty = getRemainder(need.qty, sumDecimals(portions));
  }
  if (preferredBinId) {
    needs.forEach(need => supplyNeed(need, preferredBinId));
  }
  for (const line of sortBy(indexBatch(batch).linesByItemId.get(itemId) ?? [], [
    other => isInBulk(state, other),
  ])) {
    const {orderId, binId, qty, avoidsShortBin} = line;
    const need = needs.find(other => other.orderId === orderId);
    if (!need) {
      continue;
    }
    const pickedQty = sumBinQty(need.lines, binId);
    // A pick face that was filled after the planning comes before bulk storage, within first-expiry order.
    const sparePortions =
      isInBulk(state, line) && pickedQty === 0 && !avoidsShortBin
        ? takeStock(
            listSpareStock(
              state,
              takeWhile(sources, source => source.binId !== binId),
              {itemId, excludedBatchId: batch.id},
            ),
            qty,
          )
        : [];
    sparePortions.forEach(portion =>
      supplyNeed(need, portion.target.binId, portion.qty),
    );
    supplyNeed(
      need,
      binId,
      getRemainder(qty, pickedQty || sumDecimals(sparePortions)),
    );
  }
  if (needs.some(need => need.qty > 0)) {
    subtractAssignedStock(state, sources, {itemId, excludedBatchId: batch.id});
    needs.forEach(need => supplyNeed(need));
  }
}

/** Memoized, so that a scan plans only the scanned item again. */
const planItem = memoizeByState(
  (state, itemId, batch, today, demands, itemLines, binChoices) => {
    const sources = listSources(state, itemId, today, itemLines, binChoices);
    const qtyByBinId = sumQtyBy(
      sources.map(source => pick(source, ['binId', 'qty'])),
      source => source.binId,
    );
    const needs = demands.map(({orderId, qty}) => {
      const lines = itemLines.filter(line => line.orderId === orderId);
      return {
        orderId,
        lines,
        qty: getRemainder(qty, sumDecimals(lines)),
        portions: [],
      };
    });
    supplyNeeds(state, batch, {
      itemId,
      needs,
      sources,
      preferredBinId: binChoices[0],
    });
    return needs.flatMap(({orderId, lines, portions}) => {
      const portionsByBinId = indexRecords(
        portions,
        ({target}) => target.binId,
      );
      const scannedBinIds = lines
        .filter(awaitsTote)
        .map(line => line.fromBinId);
      return union([...portionsByBinId.keys()], scannedBinIds).map(binId => {
        const binPortions = portionsByBinId.get(binId) ?? [];
        const bin = state.get('bins', binId);
        return {
          key: `${itemId}|${binId}|${orderId}`,
          stopIndex:
            indexBatch(batch).stopIndexesByBinId.get(binId) ??
            batch.stops.length,
          sortKey: getNaturalSortKey(
            `${bin.code} ${state.get('items', itemId).sku}`,
          ),
          orderId,
          toteNumber: batch.orderIds.indexOf(orderId) + 1,
          itemId,
          bin,
          ...pick(binPortions[0]?.target ?? {}, ['lotOrSerial', 'expiryDate']),
          remainingQty: sumDecimals(binPortions),
          suggestedLotQty: binPortions[0]?.qty ?? 0,
          pickedQty: sumBinQty(lines, binId),
          binQty: qtyByBinId.get(binId) ?? 0,
          awaitsTote: scannedBinIds.includes(binId),
        };
      });
    });
  },
);

/**
 * Returns the remaining steps of the batch, one per order, item and bin; the first one is current. They
 * follow the route from `draft.stopIndex` on. Unplanned bins, and then stops that were passed, come last.
 */
export const listBatchSteps = memoizeByDraft(context => {
  const {state, draft, refId, today} = context;
  const linesByItemId = indexRecords(draft.lines, line => line.itemId);
  const demands = listWorkableOrders(context)
    .filter(
      order =>
        !getPickRestriction(state, order, today) ||
        draft.lines.some(line => line.orderId === order.id),
    )
    .flatMap(order => listPickDemands(state, order.id, today));
  const steps = [...indexRecords(demands, demand => demand.itemId)].flatMap(
    ([itemId, itemDemands]) =>
      planItem(
        state,
        itemId,
        state.get('pickBatches', refId),
        today,
        itemDemands,
        linesByItemId.get(itemId) ?? [],
        getBinChoices(draft, itemId),
      ),
  );
  return sortBy(steps, [
    step => !step.awaitsTote,
    step =>
      !(draft.selectedStepKey && step.key.startsWith(draft.selectedStepKey)),
    step => step.stopIndex < (draft.stopIndex ?? 0),
    'stopIndex',
    'sortKey',
    'toteNumber',
  ]);
});
