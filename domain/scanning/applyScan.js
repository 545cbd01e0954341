import {createTaskError} from './errors.js';
import {getTrackingFields} from './resolveScan.js';
import {addStock} from './scanTask.js';
import {applyTagRead} from './tagReads.js';

/**
 * At a prompt, any code other than a bin's, an item's own or a certain RFID tag is the lot or
 * serial. A GS1 code, such as the second barcode of a supplier's label, supplies its fields.
 */
function interpretResolution(task, context, resolution) {
  const {state, draft} = context;
  const {kind, value, isLotMatch, epc, isEpcAssumed, fields = {}} = resolution;
  if (kind === 'bin' || (kind === 'item' && !isLotMatch)) {
    return resolution;
  }
  const draftLine = draft.lines.findLast(line => line.lotOrSerial === value);
  const stock =
    draft.prompt ??
    (draftLine && {itemId: draftLine.itemId, qty: 1}) ??
    (['unknown', 'ambiguous'].includes(kind) &&
      task.getImpliedPrompt?.(context, value));
  // While tags wait at the prompt, a bulk read is in progress and an assumed tag is a real one.
  if (!stock || (epc && (!isEpcAssumed || stock.epcs))) {
    return resolution;
  }
  const item = state.get('items', stock.itemId);
  return {
    ...stock,
    kind: 'item',
    value,
    item,
    lotOrSerial: value,
    ...getTrackingFields(item, fields),
  };
}

function scanItem(task, context, resolution) {
  const {draft} = context;
  const {item, qty, packQty, lotOrSerial, expiryDate} = resolution;
  const isSerial = item.tracking === 'serial';
  const stock = {itemId: item.id, ...(isSerial ? {qty: 1} : {qty, packQty})};
  if (item.tracking !== 'none') {
    task.getLineFields(context, {...stock, lotOrSerial});
    stock.expiryDate = expiryDate;
    stock.lotOrSerial =
      lotOrSerial ?? task.inferLot?.(context, item, resolution);
    if (!stock.lotOrSerial) {
      return {
        draft: {...draft, prompt: stock, lastItemId: item.id},
        outcome: {kind: 'prompt', item},
      };
    }
  }
  const {prompt} = draft;
  // A lot label that also names the item answers the prompt, and keeps the quantity waiting there.
  if (item.tracking === 'lot' && prompt?.itemId === item.id) {
    stock.expiryDate ??= prompt.expiryDate;
    if (prompt.epcs || (lotOrSerial && qty === 1)) {
      Object.assign(stock, {qty: prompt.qty, packQty: prompt.packQty});
    }
  }
  return {
    draft: addStock(task, context, stock),
    outcome: {kind: 'stock', item, stock},
  };
}

/** Applies a result of `resolveScan` and returns `{draft, outcome}`, or throws a DomainError. */
export function applyScan(task, context, scanResolution) {
  const {draft} = context;
  const resolution = interpretResolution(task, context, scanResolution);
  const {kind, value, epc} = resolution;
  if (epc && kind !== 'bin') {
    return applyTagRead(draft, resolution, tagDraft =>
      scanItem(task, {...context, draft: tagDraft}, resolution),
    );
  }
  if (kind === 'item') {
    return scanItem(task, context, resolution);
  }
  if (kind === 'bin' && task.scanBin) {
    return {
      draft: {...draft, ...task.scanBin(context, resolution.bin)},
      outcome: resolution,
    };
  }
  if (kind === 'ambiguous') {
    return {draft, outcome: resolution};
  }
  throw createTaskError(
    kind === 'unknown' ? 'UNKNOWN_CODE' : 'UNEXPECTED_CODE',
    {value},
  );
}
