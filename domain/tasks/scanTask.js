import {addDecimals} from '../decimal.js';
import {DomainError} from '../errors.js';
import {createStockError} from '../stock/errors.js';
import {evaluateStockTransaction} from '../stock/evaluateStockTransaction.js';
import {parseStockTransaction} from '../stock/transactionTypes.js';
import {createTaskError} from './errors.js';

/*
 * A scan task turns scans into a draft, and the draft into one transaction. Its functions receive a
 * context `{state, draft, user, warehouseId, now, today, refId}`:
 * - `buildTransaction(context)`: the transaction without `id`, `warehouseId` and `createdAt`.
 * - `getLineFields(context, stock)`: a line's bins and other fields. It throws for a wrong item, and
 *   is also called before a lot or serial is asked for.
 * - `scanBin(context, bin)`, optional: the changes to the draft.
 * - `inferLot(context, item)`, optional: the lot to use without asking.
 * - `expectsMore(context, item)`, optional: true keeps the serial prompt open after a serial.
 */

/** `id` becomes the transaction's id. `prompt` is the stock that still needs its lot or serial. */
export function createDraft(id) {
  return {
    id,
    lines: [],
    binId: null,
    prompt: null,
    lastItemId: null,
    epcs: [],
    unknownEpcs: [],
  };
}

export function getDraftLineKey({itemId, fromBinId, toBinId, lotOrSerial}) {
  return [itemId, fromBinId, toBinId, lotOrSerial].join('|');
}

export function getRequiredBinId(draft) {
  if (!draft.binId) {
    throw createTaskError('BIN_REQUIRED');
  }
  return draft.binId;
}

/** Returns the lot of a lot-tracked item when `stocks` has exactly one lot of it. */
export function findOnlyLot(stocks, item) {
  const candidates = stocks.filter(stock => stock.itemId === item.id);
  return item.tracking === 'lot' && candidates.length === 1
    ? candidates[0].lotOrSerial
    : undefined;
}

const evaluationsByDraft = new WeakMap();

function runEvaluation(task, context) {
  const {state, draft, warehouseId} = context;
  try {
    const transaction = parseStockTransaction({
      ...task.buildTransaction(context),
      id: draft.id,
      warehouseId,
    });
    return evaluateStockTransaction(state, transaction, context);
  } catch (error) {
    if (error instanceof DomainError) {
      return {error};
    }
    throw error;
  }
}

/** Returns the evaluation of the draft's transaction, cached per draft and state. */
export function evaluateDraft(task, context) {
  const {state, draft} = context;
  if (draft.lines.length === 0) {
    return {changes: []};
  }
  if (evaluationsByDraft.get(draft)?.state !== state) {
    evaluationsByDraft.set(draft, {
      state,
      evaluation: runEvaluation(task, context),
    });
  }
  return evaluationsByDraft.get(draft).evaluation;
}

function buildLine(
  task,
  context,
  {itemId, lotOrSerial = null, expiryDate, qty},
) {
  const stock = {itemId, lotOrSerial, qty, ...(expiryDate && {expiryDate})};
  return {...stock, ...task.getLineFields(context, stock)};
}

function findLine(draft, line) {
  const key = getDraftLineKey(line);
  return draft.lines.find(
    other => other.itemId === line.itemId && getDraftLineKey(other) === key,
  );
}

function putLine(task, context, line) {
  const {lines} = context.draft;
  const existing = findLine(context.draft, line);
  const draft = {
    ...context.draft,
    lines: existing
      ? lines.map(other => (other === existing ? line : other))
      : [...lines, line],
    lastItemId: line.itemId,
    prompt: null,
  };
  const item = context.state.get('items', line.itemId);
  if (
    item.tracking === 'serial' &&
    task.expectsMore?.({...context, draft}, item)
  ) {
    draft.prompt = {itemId: item.id, qty: 1};
  }
  const {error} = evaluateDraft(task, {...context, draft});
  if (error) {
    throw error;
  }
  return draft;
}

/** Returns the draft with `stock` (`{itemId, lotOrSerial, expiryDate, qty}`) added to its line. */
export function addStock(task, context, stock) {
  const line = buildLine(task, context, stock);
  const existing = findLine(context.draft, line);
  if (
    existing?.qty &&
    context.state.get('items', line.itemId).tracking === 'serial'
  ) {
    throw createStockError('DUPLICATE_SERIAL', line);
  }
  if (
    existing?.expiryDate &&
    line.expiryDate &&
    existing.expiryDate !== line.expiryDate
  ) {
    throw createStockError('EXPIRY_CONFLICT', existing);
  }
  return putLine(task, context, {
    ...line,
    ...existing,
    qty: addDecimals(existing?.qty ?? 0, line.qty),
  });
}

/** Returns the draft with the line of `stock` set to `stock.qty`. */
export function setStock(task, context, stock) {
  return putLine(task, context, buildLine(task, context, stock));
}

export function updateLine(task, context, line, changes) {
  return putLine(task, context, {...line, ...changes});
}

export function removeLine(draft, line) {
  const existing = findLine(draft, line);
  return {...draft, lines: draft.lines.filter(other => other !== existing)};
}

/** At a prompt, any code other than a bin's or an item's own is the lot or serial. */
function interpretResolution({state, draft}, resolution) {
  const {kind, value, isLotMatch} = resolution;
  if (kind === 'bin' || (kind === 'item' && !isLotMatch)) {
    return resolution;
  }
  const draftLine = draft.lines.findLast(line => line.lotOrSerial === value);
  const stock =
    draft.prompt ?? (draftLine && {itemId: draftLine.itemId, qty: 1});
  return stock && !resolution.epc
    ? {
        ...stock,
        kind: 'item',
        value,
        item: state.get('items', stock.itemId),
        lotOrSerial: value,
      }
    : resolution;
}

function scanItem(task, context, {item, qty, lotOrSerial, expiryDate, epc}) {
  const stock = {itemId: item.id, qty: item.tracking === 'serial' ? 1 : qty};
  if (item.tracking !== 'none') {
    task.getLineFields(context, stock);
    Object.assign(stock, {
      expiryDate,
      lotOrSerial: lotOrSerial ?? task.inferLot?.(context, item),
    });
  }
  const draft = epc
    ? {...context.draft, epcs: [...context.draft.epcs, epc]}
    : context.draft;
  if (item.tracking !== 'none' && !stock.lotOrSerial) {
    return {
      draft: {...draft, prompt: stock, lastItemId: item.id},
      outcome: {kind: 'prompt', item},
    };
  }
  return {
    draft: addStock(task, {...context, draft}, stock),
    outcome: {kind: 'stock', item, stock},
  };
}

/** Applies a result of `resolveScan` and returns `{draft, outcome}`, or throws a DomainError. */
export function applyScan(task, context, scanResolution) {
  const {draft} = context;
  const resolution = interpretResolution(context, scanResolution);
  const {kind, value, epc} = resolution;
  if (epc && (draft.epcs.includes(epc) || draft.unknownEpcs.includes(epc))) {
    return {draft, outcome: {kind: 'ignored'}};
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
  if (epc) {
    return {
      draft: {...draft, unknownEpcs: [...draft.unknownEpcs, epc]},
      outcome: {kind: 'ignored'},
    };
  }
  throw createTaskError(
    kind === 'unknown' ? 'UNKNOWN_CODE' : 'UNEXPECTED_CODE',
    {value},
  );
}
