import {attempt} from 'es-toolkit';
import {getPendingScan} from './draft.js';
import {createTaskError} from './errors.js';
import {listKnownLots, preferExactLots} from './knownLots.js';
import {isLabel, isProductLabel} from './labelFields.js';
import {reopenLastScan} from './lastScan.js';
import {isBinOrItemCode, readLotCode} from './readLotCode.js';
import {scanItem} from './scanItem.js';
import {applyLocationScan, scanPallet} from './scanPallet.js';
import {applyTagRead} from './tagReads.js';

function buildAnswer({state}, prompt, value, values = {lotOrSerial: value}) {
  return {
    ...prompt,
    kind: 'item',
    item: state.get('items', prompt.itemId),
    value,
    ...values,
  };
}

function isAccepted(task, context, resolution) {
  const [error] = attempt(() => scanItem(task, context, resolution));
  return !error;
}

function offerChoice({draft}, value, matches) {
  return {draft, outcome: {kind: 'ambiguous', value, matches}};
}

function scanRecord(task, context, resolution) {
  const {kind, value} = resolution;
  if (kind === 'item') {
    return scanItem(task, context, resolution);
  }
  if (kind === 'bin' && task.scanBin) {
    const {palletCode, palletFields} = context.draft;
    return applyLocationScan(context, resolution, {
      // A pallet that was scanned just before its bin stays open for the goods that follow.
      ...(palletFields && {palletCode}),
      ...task.scanBin(context, resolution.bin),
    });
  }
  if (kind === 'ambiguous') {
    return offerChoice(context, value, resolution.matches);
  }
  const result = task.scanOtherCode?.(context, resolution);
  if (result) {
    return result;
  }
  if (
    isLabel(resolution) &&
    !isProductLabel(resolution) &&
    !resolution.fields.sscc
  ) {
    throw createTaskError('ITEM_REQUIRED');
  }
  throw createTaskError(
    kind === 'unknown' ? 'UNKNOWN_CODE' : 'UNEXPECTED_CODE',
    {value},
  );
}

/** A serial can equal a SKU or a bin code. Typed, it is offered as either; scanned, only after a refusal. */
function scanRecordAtPrompt(task, context, prompt, resolution) {
  const {value, isTyped, lotOrSerial} = resolution;
  const answer = buildAnswer(context, prompt, value);
  const [error, result] = attempt(() => scanRecord(task, context, resolution));
  const isAnswerOffered =
    (error || (isTyped && context.draft.prompt)) &&
    value &&
    !lotOrSerial &&
    !isLabel(resolution) &&
    isAccepted(task, context, answer);
  if (error) {
    throw Object.assign(error, isAnswerOffered && {acceptedResolution: answer});
  }
  const matches = (resolution.matches ?? [resolution]).map(match => ({
    ...match,
    isTyped: false,
  }));
  return isAnswerOffered
    ? offerChoice(context, value, [answer, ...matches])
    : result;
}

function answerPrompt(task, context, prompt, resolution) {
  const {values, question} = readLotCode(task, context, prompt, resolution);
  const answer = buildAnswer(context, prompt, resolution.value, values);
  // A refusal comes first, because no answer to the question would change it.
  const result = scanItem(task, context, answer);
  if (question) {
    throw Object.assign(question, {acceptedResolution: answer});
  }
  return result;
}

/** A lot number that several items have counts without asking only when the task has a use for just one. */
function scanKnownLot(task, context, value, lots) {
  const matches = lots.map(({item, lotOrSerial}) => ({
    kind: 'item',
    value,
    item,
    lotOrSerial,
    qty: 1,
  }));
  const isPlausible = match =>
    isAccepted(task, context, match) ||
    context.draft.lines.some(
      line =>
        line.itemId === match.item.id && line.lotOrSerial === match.lotOrSerial,
    );
  const candidates = matches.length > 1 ? matches.filter(isPlausible) : matches;
  return candidates.length > 1
    ? offerChoice(context, value, candidates)
    : scanItem(task, context, candidates[0] ?? matches[0]);
}

function scanCode(task, context, resolution) {
  const {draft} = context;
  const {kind, value, epc, isEpcAssumed} = resolution;
  const prompt = draft.prompt ?? task.getImpliedPrompt?.(context);
  const lots =
    prompt || isBinOrItemCode(resolution)
      ? []
      : preferExactLots(listKnownLots(task, context, value), value);
  // While tags wait at the prompt, a bulk read is in progress and an assumed tag is a real one.
  const isLotExpected = prompt ? !prompt.epcs : lots.length > 0;
  if (epc && kind !== 'bin' && !(isEpcAssumed && isLotExpected)) {
    return applyTagRead(draft, resolution, tagDraft =>
      scanItem(task, {...context, draft: tagDraft}, resolution),
    );
  }
  if (prompt) {
    return isBinOrItemCode(resolution)
      ? scanRecordAtPrompt(task, context, prompt, resolution)
      : answerPrompt(task, context, prompt, resolution);
  }
  return lots.length > 0
    ? scanKnownLot(task, context, value, lots)
    : scanRecord(task, context, resolution);
}

/** Returns the item of a scan that waited for its lot or serial in `draft` and that `result` abandons. */
function findAbandonedItem({state, draft}, result) {
  const itemId = getPendingScan(draft)?.itemId;
  return itemId &&
    result.draft.prompt?.itemId !== itemId &&
    result.outcome.item?.id !== itemId
    ? state.get('items', itemId)
    : null;
}

/**
 * Applies a result of `resolveScan` and returns `{draft, outcome}`, or throws a DomainError. When the
 * user can overrule that error, its `acceptedResolution` is the resolution to apply instead. The
 * outcome has `isContinuation` when the scan completed the previous one, and `abandonedItem`.
 */
export function applyScan(task, context, resolution) {
  const palletResult = scanPallet(task, context, resolution);
  const reopenedDraft =
    !palletResult && !resolution.epc && reopenLastScan(context, resolution);
  const result =
    palletResult ||
    scanCode(
      task,
      reopenedDraft ? {...context, draft: reopenedDraft} : context,
      resolution,
    );
  const abandonedItem = findAbandonedItem(context, result);
  return {
    draft: result.draft,
    outcome: {
      ...result.outcome,
      ...(reopenedDraft && {isContinuation: true}),
      ...(abandonedItem && {abandonedItem}),
    },
  };
}
