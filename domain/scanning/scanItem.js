import {attempt, pick} from 'es-toolkit';
import {getRemainder} from '../common/decimal.js';
import {listPalletContents} from '../ledger/pallets.js';
import {findLine, getDraftLineKey} from './draft.js';
import {createTaskError} from './errors.js';
import {getKnownSpelling} from './knownLots.js';
import {addStock, buildLine, findOnlyLot} from './scanTask.js';

/** A scan that states no quantity takes what is left when that is less than 1. Returns `{draft, stock}`. */
function addScannedStock(task, context, stock) {
  const [error, draft] = attempt(() => addStock(task, context, stock));
  if (!error) {
    return {draft, stock};
  }
  const {availableQty, remainingQty, returnableQty} = error.details ?? {};
  const maxLineQty = availableQty ?? remainingQty ?? returnableQty;
  if (!maxLineQty || stock.qty > 1 || stock.hasLabelQty || stock.packQty) {
    throw error;
  }
  const line = findLine(context.draft, buildLine(task, context, stock));
  const qty = getRemainder(maxLineQty, line?.qty ?? 0);
  if (qty === 0 || qty >= stock.qty) {
    throw error;
  }
  return addScannedStock(task, context, {...stock, qty});
}

const pickQuantity = ({qty, packQty, hasLabelQty}) => ({
  qty,
  packQty,
  hasLabelQty,
});

/** A lot label that also names the item answers `prompt`, and keeps the values waiting there. */
function mergePrompt(stock, prompt, {item, lotOrSerial}) {
  const keepsQty =
    item.tracking === 'lot' &&
    (prompt.epcs || (lotOrSerial && stock.qty === 1 && !stock.hasLabelQty));
  return {
    ...pick(prompt, ['palletLabel']),
    ...stock,
    ...(keepsQty && pickQuantity(prompt)),
    expiryDate: stock.expiryDate ?? prompt.expiryDate,
  };
}

/** A task that takes the only lot in a bin also takes the only lot on the scanned pallet. */
function inferLot(task, context, resolution) {
  const {state, draft} = context;
  const {item} = resolution;
  return (
    task.inferLot?.(context, item, resolution) ??
    (task.inferLot && !task.verifiesLots
      ? findOnlyLot(listPalletContents(state, draft.palletCode), item)
      : undefined)
  );
}

/** Applies an `item` resolution: adds its stock, or opens the prompt for its lot or serial. */
export function scanItem(task, context, resolution) {
  const {item, expiryDate, linkCharacter, unconvertedMeasure, epcs} =
    resolution;
  if (unconvertedMeasure) {
    throw createTaskError('UNIT_MISMATCH', {
      ...unconvertedMeasure,
      sku: item.sku,
      itemUom: item.uom,
    });
  }
  const scannedStock = {
    itemId: item.id,
    linkCharacter,
    ...pick(resolution, ['palletLabel']),
    ...(item.tracking === 'serial' ? {qty: 1} : pickQuantity(resolution)),
  };
  if (item.tracking !== 'none') {
    const lotOrSerial = getKnownSpelling(task, context, {
      ...resolution,
      itemId: item.id,
    });
    task.getLineFields(context, {...scannedStock, lotOrSerial});
    scannedStock.expiryDate = expiryDate;
    scannedStock.lotOrSerial =
      lotOrSerial ?? inferLot(task, context, resolution);
    if (!scannedStock.lotOrSerial) {
      return {
        draft: {
          ...context.draft,
          ...(context.draft.palletFields && {palletFields: null}),
          prompt: {...scannedStock, epcs},
          lastItemId: item.id,
          lastScan: null,
        },
        outcome: {kind: 'prompt', item},
      };
    }
  }
  const prompt =
    context.draft.prompt?.itemId === item.id ? context.draft.prompt : null;
  const statedStock = prompt
    ? mergePrompt(scannedStock, prompt, resolution)
    : scannedStock;
  const {draft, stock} = addScannedStock(
    task,
    prompt === context.draft.prompt
      ? context
      : {...context, draft: {...context.draft, prompt}},
    {
      ...statedStock,
      qty: task.getScanQty?.(context, statedStock) ?? statedStock.qty,
    },
  );
  // `draft` is new and may have memoized results, which a copy would lose.
  draft.lastScan = prompt?.epcs
    ? null
    : {
        stock,
        lineKey: getDraftLineKey(buildLine(task, context, stock)),
        isLotInferred: Boolean(stock.lotOrSerial) && !resolution.lotOrSerial,
      };
  return {draft, outcome: {kind: 'stock', item, stock}};
}
