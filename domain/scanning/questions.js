import {compact, pick, uniq} from 'es-toolkit';
import {getLotId} from '../common/codes.js';
import {isMeasuredUnit} from '../common/units.js';
import {
  createRestrictionError,
  getLotRestriction,
} from '../ledger/availability.js';
import {describeStock} from '../ledger/errors.js';
import {getPendingScan} from './draft.js';
import {createQuestion} from './errors.js';
import {findStockLine} from './scanTask.js';

function findPendingScanQuestion({state, draft}) {
  const item = state.get('items', getPendingScan(draft)?.itemId);
  return (
    item && createQuestion('PENDING_SCAN', pick(item, ['sku', 'tracking']))
  );
}

function findUnusedBinQuestion({state, draft: {binId, lines}}) {
  const bin = state.get('bins', binId);
  const isUnused =
    lines.some(line => line.toBinId !== undefined) &&
    !lines.some(line => [line.fromBinId, line.toBinId].includes(binId));
  return bin && isUnused && createQuestion('UNUSED_BIN', {binCode: bin.code});
}

/** Returns the questions that the user must accept before the draft is confirmed as `transaction`. */
export function listDraftQuestions(
  task,
  context,
  transaction = task.buildTransaction(context),
) {
  return compact([
    findPendingScanQuestion(context),
    findUnusedBinQuestion(context),
    ...(task.listQuestions?.(context, transaction) ?? []),
  ]);
}

/** Returns one sentence per held or expired lot of `lines`, or '' when all are usable. */
export function describeRestrictions({state, today}, lines) {
  const reasons = lines.flatMap(line => {
    const code = getLotRestriction(state.get('lots', getLotId(line)), today);
    return code ? createRestrictionError(state, line, code).message : [];
  });
  return uniq(reasons).join('\n');
}

/** Returns a list of at most one question, about the held or expired stock that `lines` put where goods are picked. */
export function listRestockQuestions(context, lines) {
  const reason = describeRestrictions(
    context,
    lines.filter(
      line => context.state.get('bins', line.toBinId)?.kind !== 'quarantine',
    ),
  );
  return reason ? [createQuestion('RESTRICTED_RESTOCK', {reason})] : [];
}

/**
 * Returns the questions about typed `stock`. `shownLine` is the line whose quantity the user saw while
 * typing, if any.
 */
export function listEntryQuestions(task, context, stock, shownLine) {
  const item = context.state.get('items', stock.itemId);
  const details = {
    ...describeStock(item, stock.lotOrSerial),
    field: 'qty',
    qty: stock.qty,
    uom: item.uom,
  };
  const line = item.tracking === 'lot' && findStockLine(task, context, stock);
  return compact([
    !Number.isInteger(stock.qty) &&
      !isMeasuredUnit(item.uom) &&
      item.tracking !== 'serial' &&
      createQuestion('FRACTIONAL_PIECES', details),
    line &&
      line.lotOrSerial !== shownLine?.lotOrSerial &&
      createQuestion('QUANTITY_REPLACED', {...details, scannedQty: line.qty}),
  ]);
}
