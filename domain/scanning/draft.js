import {partition} from 'es-toolkit';
import {mergeLines} from '../ledger/lines.js';
import {createTaskError} from './errors.js';
import {removeLineTags} from './tagReads.js';

/**
 * `id` becomes the transaction's id. `prompt` is the stock that still needs its lot or serial; with
 * `isOptional`, it only invites another serial.
 */
export function createDraft(id) {
  return {
    id,
    lines: [],
    binId: null,
    prompt: null,
    lastItemId: null,
    lastLotOrSerial: null,
    lastScan: null,
    tagReads: [],
  };
}

/** `assignmentIndex` (destinationBins.js) keeps further scans off a line whose bin is final. */
export function getDraftLineKey({
  itemId,
  fromBinId,
  toBinId,
  lotOrSerial,
  palletCode,
  toPalletCode,
  assignmentIndex,
  orderId,
}) {
  const key = [itemId, fromBinId, toBinId, lotOrSerial]
    .concat(palletCode || toPalletCode ? [palletCode, toPalletCode] : [])
    .join('|');
  const prefix = assignmentIndex || orderId;
  return prefix ? `${prefix}|${key}` : key;
}

/** Returns the scanned stock that still waits for its lot or serial, or null. */
export function getPendingScan({prompt}) {
  return prompt && !prompt.isOptional ? prompt : null;
}

export function getRequiredBinId(draft) {
  if (!draft.binId) {
    throw createTaskError('BIN_REQUIRED');
  }
  return draft.binId;
}

export function isSameItem(left, right) {
  return left.itemId === right.itemId;
}

export function isSameLot(left, right) {
  return (
    (left.lotOrSerial || '') === (right.lotOrSerial || '') &&
    isSameItem(left, right)
  );
}

export function findLine(draft, line) {
  const key = getDraftLineKey(line);
  return draft.lines.find(
    other => isSameLot(other, line) && getDraftLineKey(other) === key,
  );
}

export function findLineByKey(lines, key) {
  return lines.find(line => getDraftLineKey(line) === key);
}

/** Returns the draft with complete `lines` merged into it. */
export function addDraftLines(draft, lines) {
  return {
    ...draft,
    prompt: null,
    lastScan: null,
    lines: mergeLines([...draft.lines, ...lines], getDraftLineKey),
  };
}

export function removeLine(draft, line) {
  const existingLine = findLine(draft, line);
  return {
    ...removeLineTags(draft, getDraftLineKey(line)),
    lines: draft.lines.filter(other => other !== existingLine),
    lastScan: null,
  };
}

export function isLastScannedStock(draft, {itemId, lotOrSerial}) {
  return (
    itemId === draft.lastItemId &&
    (!lotOrSerial || lotOrSerial === draft.lastLotOrSerial)
  );
}

/** Returns one copy of `row` per draft line in `lines`, each with `line` and a key of its own. */
export function splitRowByLine(row, lines) {
  return lines
    .map((line, index) => ({
      ...row,
      line,
      key: index === 0 ? row.key : `${index}|${row.key}`,
    }))
    .reverse();
}

/** Returns `rows` with those of the last scanned item first. */
export function sortLastItemFirst(rows, {lastItemId}) {
  return partition(rows, row => row.itemId === lastItemId).flat();
}
