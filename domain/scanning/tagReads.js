import {addDecimals} from '../common/decimal.js';
import {DomainError} from '../common/errors.js';
import {createStockError} from '../ledger/errors.js';

/*
 * `draft.tagReads` has one entry per RFID tag:
 * - counted: `{epc, lineKey}`
 * - unexpected, a known tag that the task refused: `{epc, itemId, lotOrSerial, refusal}`
 * - unknown: `{epc}`
 * Only a counted tag is final; the others are evaluated again on their next read. Tags that wait
 * for a lot or serial are also in `draft.prompt.epcs`, and are unexpected if the prompt is abandoned.
 */

/** Refusals caused by the operator's next step and not by the tag. */
const STEP_ERROR_CODES = ['BIN_REQUIRED', 'PICK_BIN_REQUIRED'];

/** The Map from EPC to array index for the latest version of each `tagReads` array. */
const indexesByTagReads = new WeakMap();

function getIndexByEpc(tagReads) {
  if (!indexesByTagReads.has(tagReads)) {
    indexesByTagReads.set(
      tagReads,
      new Map(tagReads.map(({epc}, index) => [epc, index])),
    );
  }
  return indexesByTagReads.get(tagReads);
}

function findTagRead({tagReads}, epc) {
  return tagReads[getIndexByEpc(tagReads).get(epc)];
}

function putTagReads(draft, entries) {
  const indexByEpc = getIndexByEpc(draft.tagReads);
  const tagReads = [...draft.tagReads];
  for (const entry of entries) {
    const index = indexByEpc.get(entry.epc) ?? tagReads.length;
    indexByEpc.set(entry.epc, index);
    tagReads[index] = entry;
  }
  indexesByTagReads.delete(draft.tagReads);
  indexesByTagReads.set(tagReads, indexByEpc);
  return {...draft, tagReads};
}

export function markTagsCounted(draft, epcs, lineKey) {
  return putTagReads(
    draft,
    epcs.map(epc => ({epc, lineKey})),
  );
}

/** Returns the draft without the tags of the line `lineKey`, so that they can be counted again. */
export function removeLineTags(draft, lineKey) {
  return {
    ...draft,
    tagReads: draft.tagReads.filter(read => read.lineKey !== lineKey),
  };
}

/** Returns the `unexpected` and `unknown` entries of `draft.tagReads`, and the number of others. */
export function summarizeTagReads({tagReads, prompt}) {
  const pendingEpcs = new Set(prompt?.epcs);
  const skippedReads = tagReads.filter(
    read => !read.lineKey && !pendingEpcs.has(read.epc),
  );
  return {
    acceptedCount: tagReads.length - skippedReads.length,
    unexpected: skippedReads.filter(read => read.refusal),
    unknown: skippedReads.filter(read => !read.refusal),
  };
}

function buildRefusedRead({epc, item, lotOrSerial}, error) {
  return {epc, itemId: item.id, lotOrSerial, refusal: error.toJSON()};
}

function skipTag(draft, entry) {
  const earlierRead = findTagRead(draft, entry.epc);
  return earlierRead && earlierRead.refusal?.code === entry.refusal?.code
    ? {draft, outcome: {kind: 'ignored'}}
    : {draft: putTagReads(draft, [entry]), outcome: {kind: 'ignored'}};
}

function countTag(draft, resolution, scanItem) {
  const {epc, item, qty} = resolution;
  const tagPrompt = draft.prompt?.epcs ? draft.prompt : null;
  const result = scanItem({
    ...draft,
    prompt: {itemId: item.id, qty, epcs: [epc]},
  });
  if (result.outcome.kind === 'stock') {
    return {...result, draft: {...result.draft, prompt: tagPrompt}};
  }

  // Tags of one lot-tracked item share a prompt, so that one lot scan answers for all of them.
  const isLot = item.tracking === 'lot';
  const entry = buildRefusedRead(
    resolution,
    createStockError(isLot ? 'LOT_REQUIRED' : 'SERIAL_REQUIRED', {
      sku: item.sku,
    }),
  );
  if (tagPrompt && !(isLot && tagPrompt.itemId === item.id)) {
    return skipTag(draft, entry);
  }
  const prompt = {
    itemId: item.id,
    qty: addDecimals(tagPrompt?.qty ?? 0, result.draft.prompt.qty),
    epcs: [...(tagPrompt?.epcs ?? []), epc],
  };
  return {...result, draft: {...putTagReads(result.draft, [entry]), prompt}};
}

/**
 * Applies a resolution that has an `epc`; `scanItem(draft)` applies it as an item scan. A read that
 * changes nothing returns the same `draft` object.
 */
export function applyTagRead(draft, resolution, scanItem) {
  const {epc, kind} = resolution;
  const unchangedResult = {draft, outcome: {kind: 'ignored'}};
  if (findTagRead(draft, epc)?.lineKey || draft.prompt?.epcs?.includes(epc)) {
    return unchangedResult;
  }
  if (kind === 'ambiguous') {
    return {draft, outcome: resolution};
  }
  if (kind !== 'item') {
    return skipTag(draft, {epc});
  }
  try {
    return countTag(draft, resolution, scanItem);
  } catch (error) {
    if (
      !(error instanceof DomainError) ||
      STEP_ERROR_CODES.includes(error.code)
    ) {
      throw error;
    }
    // A duplicate is a unit that was already counted by its barcode.
    return error.code === 'DUPLICATE_SERIAL'
      ? unchangedResult
      : skipTag(draft, buildRefusedRead(resolution, error));
  }
}
