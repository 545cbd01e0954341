import {attempt, uniqBy} from 'es-toolkit';
import {getLotId} from '../common/codes.js';
import {addDecimals} from '../common/decimal.js';
import {DomainError, parseInput} from '../common/errors.js';
import {MAX_LINE_COUNT} from '../common/limits.js';
import {getBalanceQty} from '../ledger/availability.js';
import {summarizeBalances} from '../ledger/balanceSummaries.js';
import {assertManualBin} from '../ledger/bins.js';
import {createStockError} from '../ledger/errors.js';
import {evaluateTransaction} from '../ledger/evaluateTransaction.js';
import {listPalletContents, mergePalletBalances} from '../ledger/pallets.js';
import {
  findLine,
  getDraftLineKey,
  getPendingScan,
  isSameItem,
  isSameLot,
} from './draft.js';
import {getKnownSpelling} from './knownLots.js';
import {memoizeByDraft} from './memoizeByDraft.js';
import {markTagsCounted, removeLineTags} from './tagReads.js';

/*
 * A scan task turns scans into a draft, and the draft into one transaction of its `handler`. Its
 * functions receive a context `{state, draft, user, warehouseId, now, today, refId}`:
 * - `buildTransaction(context)`: the transaction without `id`, `warehouseId` and `createdAt`.
 * - `getLineFields(context, stock)`: a line's bins and other fields. It throws for a wrong item, and
 *   is also called before a lot or serial is asked for.
 * - `scanBin(context, bin, palletCode)`, optional: the changes to the draft. A scanned pallet stands for its
 *   bin, and becomes `draft.palletCode`: the source of the lines that follow, where it holds their lot.
 * - `scanPallet(context, resolution)`, optional: changes to the draft that replace that default.
 * - `listPalletLines(context, palletCode)`, optional: the lines with which one scan takes a whole pallet.
 * - `scanOtherCode(context, resolution)`, optional: `{draft, outcome}` for a code that is no item or bin.
 * - `inferLot(context, item, resolution)`, optional: the lot to use without asking.
 * - `getScanQty(context, stock)`, optional: the quantity that a scan adds, in place of the one it states.
 * - `expectsMore(context, item)`, optional: true keeps the serial prompt open after a serial.
 * - `getImpliedPrompt(context)`, optional: the stock that a code is the lot or serial of, without a prompt.
 * - `listOrderLots(context)`, optional: the order's stock, whose lots the replica may no longer hold.
 * - `listQuestions(context, transaction)`, optional: what to ask before confirming (questions.js).
 * A task whose draft becomes several transactions has `findLineError(context, line)` in place of `handler`
 * and `buildTransaction`. Its lines have `orderId`.
 * `verifiesLots` says that a lot is asked for even when the scanned pallet holds only one.
 * `fillsPallets` says that its lines go onto the scanned pallet, which may be empty (scanPallet.js).
 * `addsSerials` says that its serials enter stock, so the app checks that no customer holds them.
 * `hasIndependentLots` says that no rule spans lots, so a scan is validated without the other lines.
 * `hasItemRule(context, line)`, optional, is true when one does span the lots of the line's item.
 */

/** Returns the stock on the draft's pallet, or without one in its whole bin, per lot. */
export function listLocationStock(state, {binId, palletCode}) {
  return palletCode
    ? listPalletContents(state, palletCode)
    : mergePalletBalances(state.find('balances', 'binId', binId));
}

/** `listLocationStock` with the stock of a whole bin as `summarizeBalances` gives it. */
export function summarizeLocationStock(state, location, separateStocks) {
  return location.palletCode
    ? listLocationStock(state, location)
    : mergePalletBalances(
        summarizeBalances(state, 'binId', location.binId, separateStocks),
      );
}

/** Returns the lot of a lot-tracked item when `stocks` has exactly one lot of it. */
export function findOnlyLot(stocks, item) {
  const candidates = stocks.filter(stock => stock.itemId === item.id);
  return item.tracking === 'lot' && uniqBy(candidates, getLotId).length === 1
    ? candidates[0].lotOrSerial
    : undefined;
}

const runEvaluation = memoizeByDraft((context, task) => {
  const {state, draft, warehouseId} = context;
  try {
    const transaction = parseInput(task.handler.schema, {
      ...task.buildTransaction(context),
      id: draft.id,
      warehouseId,
    });
    return evaluateTransaction(task.handler, state, transaction, context);
  } catch (error) {
    if (error instanceof DomainError) {
      return {error};
    }
    throw error;
  }
});

/** Returns the evaluation of the draft's transaction, cached per draft and state. */
export function evaluateDraft(task, context) {
  return context.draft.lines.length === 0 || !task.handler
    ? {changes: []}
    : runEvaluation(context, task);
}

/** `palletLabel` is `{code}` for goods that a logistic label states; the code is null until its SSCC is scanned. */
function getLinePalletCode(task, {state, draft}, line, palletLabel) {
  const {palletCode, prompt} = draft;
  if (task.fillsPallets) {
    const label =
      palletLabel ?? (prompt?.itemId === line.itemId && prompt.palletLabel);
    return label ? label.code : palletCode;
  }
  return (
    palletCode &&
    getBalanceQty(state, {...line, binId: line.fromBinId, palletCode}) > 0 &&
    palletCode
  );
}

export function buildLine(task, context, {itemId, expiryDate, qty, ...values}) {
  const lotOrSerial =
    getKnownSpelling(task, context, {...values, itemId}) ?? null;
  const stock = {itemId, lotOrSerial, qty, ...(expiryDate && {expiryDate})};
  const line = {...stock, ...task.getLineFields(context, stock)};
  const palletCode = getLinePalletCode(task, context, line, values.palletLabel);
  return palletCode ? {...line, palletCode} : line;
}

/** Returns the latest line of the lot and bins that `stock` would use, if the task accepts it. */
export function findStockLine(task, context, stock) {
  const [, line] = attempt(() => buildLine(task, context, stock));
  return context.draft.lines.findLast(
    other =>
      line &&
      isSameLot(other, line) &&
      getDraftLineKey({...other, assignmentIndex: null}) ===
        getDraftLineKey(line),
  );
}

function assertLineValid(task, context, line) {
  const {draft} = context;
  const isRelated = task.hasItemRule?.(context, line) ? isSameItem : isSameLot;
  const validatedDraft =
    task.hasIndependentLots && draft.lines.length <= MAX_LINE_COUNT
      ? {...draft, lines: draft.lines.filter(other => isRelated(other, line))}
      : draft;
  const error = task.findLineError
    ? task.findLineError(context, line)
    : evaluateDraft(task, {...context, draft: validatedDraft}).error;
  if (error) {
    throw error;
  }
}

function putLine(task, context, line) {
  const {lines} = context.draft;
  const pendingScan = getPendingScan(context.draft);
  const existingLine = findLine(context.draft, line);
  const draft = {
    ...(line.qty === 0
      ? removeLineTags(context.draft, getDraftLineKey(line))
      : context.draft),
    lines: existingLine
      ? lines.map(other => (other === existingLine ? line : other))
      : [...lines, line],
    lastItemId: line.itemId,
    lastLotOrSerial: line.lotOrSerial,
    lastScan: null,
    ...(context.draft.palletFields && {palletFields: null}),
    prompt: pendingScan?.itemId === line.itemId ? null : pendingScan,
  };
  const item = context.state.get('items', line.itemId);
  if (
    item.tracking === 'serial' &&
    !draft.prompt &&
    !context.draft.prompt?.epcs &&
    task.expectsMore?.({...context, draft}, item)
  ) {
    draft.prompt = {itemId: item.id, qty: 1, isOptional: true};
  }
  assertLineValid(task, {...context, draft}, line);
  return draft;
}

/** Returns the draft with `stock` (`{itemId, lotOrSerial, expiryDate, qty}`) added to its line. */
export function addStock(task, context, stock) {
  const line = buildLine(task, context, stock);
  const existingLine = findLine(context.draft, line);
  if (
    existingLine?.qty &&
    context.state.get('items', line.itemId).tracking === 'serial'
  ) {
    throw createStockError('DUPLICATE_SERIAL', line);
  }
  if (
    existingLine?.expiryDate &&
    line.expiryDate &&
    existingLine.expiryDate !== line.expiryDate
  ) {
    throw createStockError('EXPIRY_CONFLICT', existingLine);
  }
  const draft = putLine(task, context, {
    ...line,
    ...existingLine,
    ...(line.expiryDate && {expiryDate: line.expiryDate}),
    qty: addDecimals(existingLine?.qty ?? 0, line.qty),
  });
  const {prompt} = context.draft;
  return prompt?.epcs && prompt.itemId === line.itemId
    ? markTagsCounted(draft, prompt.epcs, getDraftLineKey(line))
    : draft;
}

/** Returns the draft with the line of `stock` set to `stock.qty`. */
export function setStock(task, context, stock) {
  return putLine(task, context, buildLine(task, context, stock));
}

export function updateLine(task, context, line, changes) {
  return putLine(task, context, {...line, ...changes});
}

/** Applies a typed quantity, which is the total of its line and so includes earlier scans. */
export function enterStock(task, context, stock) {
  const {itemId, qty, expiryDate} = stock;
  const line =
    context.state.get('items', itemId).tracking !== 'serial' &&
    findStockLine(task, context, stock);
  return line
    ? updateLine(task, context, line, {qty, ...(expiryDate && {expiryDate})})
    : addStock(task, context, stock);
}

/** The `scanBin` of a task whose lines can use any bin that is changed by hand. */
export function selectManualBin(context, bin) {
  assertManualBin(bin);
  return {binId: bin.id};
}
