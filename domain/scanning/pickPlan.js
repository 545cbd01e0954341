import {groupBy, sortBy} from 'es-toolkit';
import {getBinStockId} from '../common/codes.js';
import {getRemainder, sumDecimals} from '../common/decimal.js';
import {indexRecords} from '../common/indexRecords.js';
import {memoizeByState} from '../common/memoizeByState.js';
import {
  getAvailableQty,
  getUsableQty,
  summarizeUsableStock,
} from '../ledger/availability.js';
import {listSummedLines} from '../ledger/balanceSummaries.js';
import {getBinSortKey} from '../ledger/bins.js';
import {distributeQty, sumQtyBy} from '../ledger/lines.js';

const listItemStock = memoizeByState(summarizeUsableStock);

/** Returns the quantity of the one lot or serial that `source` names. */
export const getNamedLotQty = source =>
  source.otherSerialCount ? 1 : source.qty;

const getItemAvailableQty = memoizeByState((state, itemId, refId, today) =>
  getAvailableQty(state, {itemId, refId}, today),
);

export function getBinChoices({preferredBinIds, skippedBinIds}, itemId) {
  return [preferredBinIds?.[itemId], skippedBinIds?.[itemId]];
}

export function listSources(
  state,
  itemId,
  today,
  draftLines,
  [preferredBinId, skippedBinIds],
) {
  const takenQtyById = sumQtyBy(draftLines, line =>
    getBinStockId({...line, binId: line.fromBinId}),
  );
  const sources = listItemStock(
    state,
    itemId,
    today,
    listSummedLines(state, draftLines),
  )
    .map(balance => ({
      ...balance,
      qty: getRemainder(balance.qty, takenQtyById.get(balance.id) ?? 0),
    }))
    .filter(
      balance => balance.qty > 0 && !skippedBinIds?.includes(balance.binId),
    );
  return preferredBinId
    ? sortBy(sources, [source => source.binId !== preferredBinId])
    : sources;
}

/** Returns an item's available stock, less what the draft has taken, in the order to take it. */
export function listPickSources({state, draft, today}, itemId, draftLines) {
  const itemLines = draftLines.filter(line => line.itemId === itemId);
  return listSources(
    state,
    itemId,
    today,
    itemLines,
    getBinChoices(draft, itemId),
  );
}

/** Memoized, so that a scan plans only the scanned item again. */
const planItem = memoizeByState(
  (state, itemId, refId, today, demandQty, draftLines, binChoices) => {
    const pickedQty = sumDecimals(draftLines);
    const remainingQty = getRemainder(demandQty, pickedQty);
    if (remainingQty === 0) {
      return [];
    }
    const sources = listSources(state, itemId, today, draftLines, binChoices);
    const availableQty = getRemainder(
      getItemAvailableQty(state, itemId, refId, today),
      pickedQty,
    );
    const {portions} = distributeQty(
      Math.min(remainingQty, availableQty),
      sources,
      source => source.qty,
    );
    const excessQty = getRemainder(remainingQty, sumDecimals(portions));
    const steps = Object.values(
      groupBy(portions, portion => portion.target.binId),
    ).map(binPortions => {
      const {bin, lotOrSerial, expiryDate} = binPortions[0].target;
      const binPickedQty = sumDecimals(
        draftLines.filter(line => line.fromBinId === bin.id),
      );
      return {
        key: `${itemId}|${bin.id}`,
        sortKey: getBinSortKey(bin),
        itemId,
        bin,
        lotOrSerial,
        expiryDate,
        remainingQty: sumDecimals(binPortions),
        suggestedLotQty: Math.min(
          binPortions[0].qty,
          getNamedLotQty(binPortions[0].target),
        ),
        pickedQty: binPickedQty,
        binQty: sumDecimals(sources.filter(source => source.binId === bin.id)),
      };
    });
    if (excessQty === 0) {
      return steps;
    }
    const isReserved =
      availableQty < remainingQty &&
      getItemAvailableQty(state, itemId, refId, today) <
        getUsableQty(state, {itemId}, today);
    return [
      ...steps,
      {key: itemId, itemId, bin: null, remainingQty: excessQty, isReserved},
    ];
  },
);

/**
 * Returns the steps that remain to pick `demands` (`[{itemId, qty}]`, one per item), in walking
 * order. A step without `bin` is demand that no stock covers, or that `isReserved` for other orders.
 * The step whose key is `draft.selectedStepKey` comes first.
 */
export function planPickSteps({state, draft, refId, today}, demands) {
  const draftLinesByItemId = indexRecords(draft.lines, line => line.itemId);
  return sortBy(
    demands.flatMap(({itemId, qty}) =>
      planItem(
        state,
        itemId,
        refId,
        today,
        qty,
        draftLinesByItemId.get(itemId) ?? [],
        getBinChoices(draft, itemId),
      ),
    ),
    [
      step => step.key !== draft.selectedStepKey,
      step => !step.bin,
      step => step.sortKey ?? '',
    ],
  );
}
