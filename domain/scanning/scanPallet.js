import {pickBy} from 'es-toolkit';
import {normalizePalletCode} from '../common/codes.js';
import {sumDecimals} from '../common/decimal.js';
import {isGeneratedPalletCode} from '../common/shortCodes.js';
import {createStockError} from '../ledger/errors.js';
import {listPalletContents} from '../ledger/pallets.js';
import {addDraftLines, getPendingScan} from './draft.js';
import {createTaskError} from './errors.js';
import {isSscc} from './gtin.js';
import {isLabel, isProductLabel, readLabelFields} from './labelFields.js';
import {revertLastScan} from './lastScan.js';
import {scanItem} from './scanItem.js';
import {evaluateDraft} from './scanTask.js';

// A GS1 logistic label spreads its SSCC, product, quantity, lot and date over up to three barcodes,
// which are scanned in any order. `draft.palletFields` collects those that follow the SSCC, until the
// product is scanned. Goods that a label states close their pallet; other goods stay on `draft.palletCode`.

/** Returns the result of the task's `changes` for a scanned bin or pallet. */
export function applyLocationScan(
  {draft},
  resolution,
  {assignedLines, ...changes},
) {
  const {palletCode = null} = resolution;
  return {
    draft: {
      ...draft,
      lastScan: null,
      ...((palletCode || draft.palletCode) && {palletCode}),
      ...changes,
    },
    outcome: {...resolution, assignedLines},
  };
}

export function closePallet(draft) {
  return {...draft, palletCode: null, palletFields: null};
}

const mergeFields = (earlierFields, fields) => ({
  ...earlierFields,
  ...pickBy(fields, value => value && value.length !== 0),
});

/** Returns the error for a label whose item is already on its pallet, in stock or in the draft. */
function findRepeatError({state, draft}, palletCode, item) {
  const isRepeat =
    palletCode &&
    !isGeneratedPalletCode(palletCode) &&
    item.tracking !== 'serial' &&
    [...draft.lines, ...listPalletContents(state, palletCode)].some(
      line => line.palletCode === palletCode && line.itemId === item.id,
    );
  return isRepeat && createTaskError('PALLET_ALREADY_SCANNED', {palletCode});
}

/** The pallet of a serial item stays open, because its serials follow one by one. */
function scanPalletContent(task, context, resolution, palletCode) {
  const error = findRepeatError(context, palletCode, resolution.item);
  if (error) {
    throw error;
  }
  const draft = {
    ...closePallet(context.draft),
    ...(resolution.item.tracking === 'serial' && {palletCode}),
  };
  return scanItem(
    task,
    {...context, draft},
    {...resolution, palletLabel: {code: palletCode}},
  );
}

/** Puts the goods at the prompt of `draft`, whose label was scanned up to its SSCC, onto that pallet. */
function completeLabel(task, {state, ...context}, draft, {palletCode, fields}) {
  const {prompt} = draft;
  const item = state.get('items', prompt.itemId);
  const error = findRepeatError({state, draft}, palletCode, item);
  if (error) {
    return {
      draft: {...draft, prompt: null, lastScan: null},
      outcome: {kind: 'error', error, item},
    };
  }
  const result = scanPalletContent(
    task,
    {...context, state, draft},
    {...prompt, item, ...readLabelFields({...prompt, item}, fields)},
    palletCode,
  );
  return {...result, outcome: {...result.outcome, isContinuation: true}};
}

/** Returns the draft with the goods of a label that still lacks its SSCC at the prompt, or null. */
function reopenIncompleteLabel(draft) {
  const pendingScan = getPendingScan(draft);
  if ((pendingScan ?? draft.lastScan?.stock)?.palletLabel?.code !== null) {
    return null;
  }
  return pendingScan ? draft : revertLastScan(draft);
}

function scanDestinationPallet(task, context, resolution) {
  const {draft} = context;
  const {palletCode, palletBin, fields} = resolution;
  const reopenedDraft = !fields.gtin && reopenIncompleteLabel(draft);
  if (reopenedDraft) {
    return completeLabel(task, context, reopenedDraft, resolution);
  }
  if (fields.gtin) {
    throw createTaskError('PALLET_ALREADY_SCANNED', {palletCode});
  }
  return (
    !getPendingScan(draft) &&
    applyLocationScan(context, resolution, {
      ...(palletBin &&
        draft.lines.length === 0 &&
        task.scanBin(context, palletBin, palletCode)),
      palletFields: mergeFields({}, fields),
      prompt: null,
    })
  );
}

function scanProductLabel(task, context, resolution) {
  const {palletCode, palletFields} = context.draft;
  const {sscc, isPalletContent} = resolution.fields;
  if (sscc) {
    return scanPalletContent(task, context, resolution, sscc);
  }
  // The labels of several cartons can go onto one pallet of the company's own.
  if (!isPalletContent || isGeneratedPalletCode(palletCode)) {
    return null;
  }
  const fields = mergeFields(palletFields, resolution.fields);
  return scanPalletContent(
    task,
    context,
    {...resolution, ...readLabelFields(resolution, fields)},
    palletFields ? palletCode : null,
  );
}

function scanInbound(task, context, resolution) {
  const {draft} = context;
  const {kind, value, fields} = resolution;
  const isBareSscc =
    kind === 'unknown' &&
    !draft.prompt &&
    !task.getImpliedPrompt?.(context) &&
    isSscc(value);
  if (kind === 'pallet' || isBareSscc) {
    return scanDestinationPallet(task, context, {
      palletCode: value,
      ...resolution,
      kind: 'pallet',
    });
  }
  if (!isLabel(resolution)) {
    return null;
  }
  if (kind === 'item') {
    return scanProductLabel(task, context, resolution);
  }
  return (
    draft.palletFields &&
    !isProductLabel(resolution) && {
      draft: {...draft, palletFields: mergeFields(draft.palletFields, fields)},
      outcome: {kind: 'pallet', palletCode: draft.palletCode},
    }
  );
}

function scanSourcePallet(task, context, resolution) {
  const {palletCode, palletBin} = resolution;
  if (!task.scanBin || (!palletBin && getPendingScan(context.draft))) {
    return null;
  }
  const changes = task.scanPallet?.(context, resolution);
  if (!changes && !palletBin) {
    throw createStockError('PALLET_EMPTY', {palletCode});
  }
  return applyLocationScan(
    context,
    resolution,
    changes || task.scanBin(context, palletBin, palletCode),
  );
}

/** Adds the lines of `task.listPalletLines`, when the task accepts all of them. */
function scanWholePallet(task, context, {kind, value, fields, ...resolution}) {
  const palletCode =
    resolution.palletCode ??
    fields?.sscc ??
    (kind === 'unknown' &&
      !getPendingScan(context.draft) &&
      normalizePalletCode(value));
  const addedLines = palletCode
    ? task.listPalletLines(context, palletCode)
    : [];
  if (addedLines.length === 0) {
    return null;
  }
  const scannedQty = sumDecimals(
    context.draft.lines.filter(line => line.palletCode === palletCode),
  );
  if (scannedQty >= sumDecimals(addedLines)) {
    throw createTaskError('PALLET_ALREADY_SCANNED', {palletCode});
  }
  const draft = addDraftLines(closePallet(context.draft), addedLines);
  return (
    scannedQty === 0 &&
    !evaluateDraft(task, {...context, draft}).error && {
      draft,
      outcome: {kind: 'wholePallet', palletCode, addedLines},
    }
  );
}

/** Applies the scan of a pallet or of a part of its label. Returns a falsy value for any other scan. */
export function scanPallet(task, context, resolution) {
  const result =
    task.listPalletLines && scanWholePallet(task, context, resolution);
  if (result) {
    return result;
  }
  return task.fillsPallets
    ? scanInbound(task, context, resolution)
    : resolution.kind === 'pallet' &&
        scanSourcePallet(task, context, resolution);
}
