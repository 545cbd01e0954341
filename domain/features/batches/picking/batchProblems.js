import {partition} from 'es-toolkit';
import {getBinStockId} from '../../../common/codes.js';
import {getRemainder, sumDecimals} from '../../../common/decimal.js';
import {indexRecords} from '../../../common/indexRecords.js';
import {memoizeByState} from '../../../common/memoizeByState.js';
import {getLocationQty} from '../../../ledger/availability.js';
import {createStockError, describeStock} from '../../../ledger/errors.js';
import {createDraft} from '../../../scanning/draft.js';
import {memoizeByDraft} from '../../../scanning/memoizeByDraft.js';
import {evaluateDraft} from '../../../scanning/scanTask.js';
import {pickTask} from '../../fulfilment/pickTask.js';
import {createBatchError} from '../errors.js';
import {listPendingOrders} from '../pickBatches.js';

export const listBatchOrders = memoizeByState((state, batchId) => {
  const batch = state.get('pickBatches', batchId);
  return batch ? listPendingOrders(state, batch) : [];
});

const getCacheEntry = memoizeByState(() => ({}));

/** Evaluates the `lines` of one order and item as a pick. Memoized, so that a scan evaluates only its own. */
function findPickError(context, lines) {
  const {state, draft, today} = context;
  const [{orderId, itemId}] = lines;
  const entry = getCacheEntry(state, `${orderId}|${itemId}`, lines, today);
  entry.evaluation ??= evaluateDraft(pickTask, {
    ...context,
    refId: orderId,
    draft: {...createDraft(draft.id), lines},
  });
  return entry.evaluation.error;
}

const getSourceId = line => getBinStockId({...line, binId: line.fromBinId});

function findSharedStockError(state, line, otherLines) {
  const sourceId = getSourceId(line);
  const availableQty = getRemainder(
    getLocationQty(state, {...line, binId: line.fromBinId}),
    sumDecimals(
      otherLines.filter(
        other =>
          getSourceId(other) === sourceId &&
          (!line.palletCode || other.palletCode === line.palletCode),
      ),
    ),
  );
  if (line.qty <= availableQty) {
    return undefined;
  }
  const item = state.get('items', line.itemId);
  return item.tracking === 'serial'
    ? createStockError('DUPLICATE_SERIAL', line)
    : createStockError('INSUFFICIENT_STOCK', {
        ...describeStock(item, line.lotOrSerial),
        availableQty,
        binCode: state.get('bins', line.fromBinId).code,
      });
}

/** Returns the error of a draft `line`: as part of its order's pick, or with what other totes hold. */
export function findBatchLineError(context, line) {
  const itemLines = context.draft.lines.filter(
    ({itemId}) => itemId === line.itemId,
  );
  const [ownLines, otherLines] = partition(
    itemLines,
    ({orderId}) => orderId === line.orderId,
  );
  return (
    findPickError(context, ownLines) ??
    findSharedStockError(context.state, line, otherLines)
  );
}

/** Returns `[{orderId, lines, error}]` for the orders whose scans can no longer be confirmed. */
export const listBatchProblems = memoizeByDraft(context => {
  const {state, draft, refId} = context;
  const orders = listBatchOrders(state, refId);
  return [...indexRecords(draft.lines, line => line.orderId)].flatMap(
    ([orderId, lines]) => {
      const error = orders.some(({id}) => id === orderId)
        ? [...indexRecords(lines, line => line.itemId).values()]
            .map(itemLines => findPickError(context, itemLines))
            .find(Boolean)
        : createBatchError('ORDER_LEFT_BATCH');
      return error ? {orderId, lines, error} : [];
    },
  );
});

/** Returns the pending orders that the draft has not confirmed, and that have no problem. */
export const listWorkableOrders = memoizeByDraft(context => {
  const {state, draft, refId} = context;
  const excludedIds = new Set([
    ...(draft.confirmedOrderIds ?? []),
    ...listBatchProblems(context).map(problem => problem.orderId),
  ]);
  return listBatchOrders(state, refId).filter(({id}) => !excludedIds.has(id));
});
