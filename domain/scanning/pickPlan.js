import {groupBy, sortBy} from 'es-toolkit';
import {getBalanceId, getNaturalSortKey} from '../common/codes.js';
import {getRemainder, sumDecimals} from '../common/decimal.js';
import {indexRecords} from '../common/indexRecords.js';
import {memoizeByState} from '../common/memoizeByState.js';
import {listUsableStock} from '../ledger/availability.js';
import {distributeQty} from '../ledger/lines.js';

const listItemStock = memoizeByState(listUsableStock);

function getBinChoices({preferredBinIds, skippedBinIds}, itemId) {
  return [preferredBinIds?.[itemId], skippedBinIds?.[itemId]];
}

function listSources(
  state,
  itemId,
  today,
  draftLines,
  [preferredBinId, skippedBinIds],
) {
  const takenQtyById = new Map(
    draftLines.map(line => [
      getBalanceId({...line, binId: line.fromBinId}),
      line.qty,
    ]),
  );
  const sources = listItemStock(state, itemId, today)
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
  (state, itemId, today, demandQty, draftLines, binChoices) => {
    const pickedQty = sumDecimals(draftLines);
    const remainingQty = getRemainder(demandQty, pickedQty);
    if (remainingQty === 0) {
      return [];
    }
    const sources = listSources(state, itemId, today, draftLines, binChoices);
    const {portions, excessQty} = distributeQty(
      remainingQty,
      sources,
      source => source.qty,
    );
    const steps = Object.values(
      groupBy(portions, portion => portion.target.binId),
    ).map(binPortions => {
      const {bin, lotOrSerial, expiryDate} = binPortions[0].target;
      const binPickedQty = sumDecimals(
        draftLines.filter(line => line.fromBinId === bin.id),
      );
      return {
        key: `${itemId}|${bin.id}`,
        sortKey: getNaturalSortKey(bin.code),
        itemId,
        bin,
        lotOrSerial,
        expiryDate,
        remainingQty: sumDecimals(binPortions),
        suggestedLotQty: binPortions[0].qty,
        pickedQty: binPickedQty,
        binQty: sumDecimals(sources.filter(source => source.binId === bin.id)),
      };
    });
    return excessQty > 0
      ? [...steps, {key: itemId, itemId, bin: null, remainingQty: excessQty}]
      : steps;
  },
);

/**
 * Returns the steps that remain to pick `demands` (`[{itemId, qty}]`, one per item), in walking
 * order. A step without `bin` is demand that no stock covers. The step whose key is
 * `draft.selectedStepKey` comes first.
 */
export function planPickSteps({state, draft, today}, demands) {
  const draftLinesByItemId = indexRecords(draft.lines, line => line.itemId);
  return sortBy(
    demands.flatMap(({itemId, qty}) =>
      planItem(
        state,
        itemId,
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
