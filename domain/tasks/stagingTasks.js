import {getLotId} from '../codes.js';
import {subtractDecimals, sumDecimals} from '../decimal.js';
import {listUnpackedStock} from '../fulfilment/staging.js';
import {indexRecords} from '../indexRecords.js';
import {memoizeByState} from '../state/memoizeByState.js';
import {createStockError} from '../stock/errors.js';
import {assertManualBin} from '../masterData/bins.js';
import {memoizeByDraft} from './memoizeByDraft.js';
import {findOnlyLot} from './scanTask.js';

const listOrderStock = memoizeByState((state, orderId) =>
  listUnpackedStock(state.get('salesOrders', orderId)),
);

function subtractLines(stock, itemLines) {
  const lotLines = itemLines.filter(line => getLotId(line) === getLotId(stock));
  return {...stock, qty: subtractDecimals(stock.qty, sumDecimals(lotLines))};
}

/** Returns the order's unpacked stock that the draft has not taken yet. */
export const listRemainingStagedStock = memoizeByDraft(
  ({state, draft, refId}) => {
    const linesByItemId = indexRecords(draft.lines, line => line.itemId);
    return listOrderStock(state, refId)
      .map(stock =>
        linesByItemId.has(stock.itemId)
          ? subtractLines(stock, linesByItemId.get(stock.itemId))
          : stock,
      )
      .filter(stock => stock.qty > 0);
  },
);

const indexAllocations = memoizeByState((state, orderId) =>
  indexRecords(
    state.get('salesOrders', orderId).allocations,
    allocation => allocation.itemId,
  ),
);

/** Returns the allocation of the stock's lot, or else any allocation of its item. */
function findAllocation({state, refId}, stock) {
  const candidates = indexAllocations(state, refId).get(stock.itemId);
  if (!candidates) {
    throw createStockError('NOT_ON_ORDER', {
      sku: state.get('items', stock.itemId).sku,
      number: state.get('salesOrders', refId).number,
    });
  }
  return (
    candidates.find(allocation => getLotId(allocation) === getLotId(stock)) ??
    candidates[0]
  );
}

function inferLot({state, refId}, item) {
  return findOnlyLot(listOrderStock(state, refId), item);
}

export const packTask = {
  hasIndependentLots: true,

  // The draft is one carton. It is weighed last, so scans are validated with a nominal weight.
  buildTransaction: ({draft, refId}) => ({
    type: 'pack',
    refId,
    lines: draft.lines,
    carton: {id: draft.id, weightKg: 1},
  }),

  getLineFields(context, stock) {
    findAllocation(context, stock);
    return {};
  },

  inferLot,
};

export const unpickTask = {
  hasIndependentLots: true,

  buildTransaction: ({draft, refId}) => ({
    type: 'unpick',
    refId,
    lines: draft.lines,
  }),

  /** Stock returns to the bin that it was picked from, unless another bin was scanned. */
  getLineFields(context, stock) {
    const {fromBinId} = findAllocation(context, stock);
    return {toBinId: context.draft.binId ?? fromBinId};
  },

  scanBin(context, bin) {
    assertManualBin(bin);
    return {binId: bin.id};
  },

  inferLot,
};
