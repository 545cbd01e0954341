import {foldCase} from '../../../common/codes.js';
import {parseInput} from '../../../common/errors.js';
import {codeField} from '../../../common/fields.js';
import {createBatchError} from '../errors.js';
import {listBatchSteps} from './batchSteps.js';

/** Returns `{draft, outcome}` with the scanned goods of `step` in their tote. A tote needs no `toteCode`. */
export function putInTote(
  {draft},
  step,
  toteCode = draft.toteCodes?.[step.orderId],
) {
  const {orderId, toteNumber, bin, stopIndex} = step;
  const wasSelected =
    draft.selectedStepKey && step.key.startsWith(draft.selectedStepKey);
  return {
    draft: {
      ...draft,
      lines: draft.lines.map(line =>
        line.orderId === orderId && line.toteQty !== line.qty
          ? {...line, toteQty: line.qty}
          : line,
      ),
      toteCodes: {...draft.toteCodes, ...(toteCode && {[orderId]: toteCode})},
      binId: draft.binId === bin.id ? bin.id : null,
      // A step that was taken out of turn does not move the picker along the route.
      ...(!wasSelected && {stopIndex}),
      prompt: null,
      lastScan: null,
    },
    outcome: {kind: 'tote', toteCode, toteNumber},
  };
}

function findToteOrderId({toteCodes = {}}, toteCode) {
  return Object.keys(toteCodes).find(
    orderId => toteCodes[orderId] === toteCode,
  );
}

/** Checks a code for an order that has no tote yet. The picker can overrule a doubt with `acceptedTote`. */
function assertToteEmpty({draft}, {orderId}, resolution) {
  const {kind, value, format, record, isAccepted} = resolution;
  if (findToteOrderId(draft, foldCase(value))) {
    throw createBatchError('TOTE_OF_OTHER_ORDER', {value});
  }
  const question =
    (record &&
      record.id !== orderId &&
      createBatchError('TOTE_IN_USE', {value, number: record.number})) ||
    (kind === 'unknown' &&
      (format !== 'text' || draft.lastScan?.stock.lotOrSerial) &&
      createBatchError('UNLIKELY_TOTE', {value}));
  if (question && !isAccepted) {
    throw Object.assign(question, {
      acceptedTote: {...resolution, isAccepted: true},
    });
  }
}

/** Applies a scan as that of a tote, or returns null when it is none. Any unknown code can label a tote. */
export function scanTote(context, resolution) {
  const {kind, value} = resolution;
  const toteCode = foldCase(value);
  const [step] = listBatchSteps(context);
  const isKnownTote =
    resolution.isTote || findToteOrderId(context.draft, toteCode);
  if (!isKnownTote && !(kind === 'unknown' && step?.awaitsTote)) {
    return null;
  }
  if (!step?.awaitsTote) {
    throw createBatchError('ITEM_BEFORE_TOTE');
  }
  const expectedCode = context.draft.toteCodes?.[step.orderId];
  if (!expectedCode) {
    parseInput(codeField, toteCode);
    assertToteEmpty(context, step, resolution);
  } else if (toteCode !== expectedCode) {
    throw createBatchError('WRONG_TOTE', {value, toteCode: expectedCode});
  }
  return putInTote(context, step, toteCode);
}
