import {getLotId} from '../../common/codes.js';
import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {createStockError} from '../../ledger/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {
  addDraftLines,
  findOnlyLot,
  selectManualBin,
} from '../../scanning/scanTask.js';
import packHandler from './pack.js';
import {listUnpackedStock} from './staging.js';
import unpickHandler from './unpick.js';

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

const indexPickedStock = memoizeByState((state, orderId) =>
  indexRecords(
    state.get('salesOrders', orderId).pickedStock,
    pickedLine => pickedLine.itemId,
  ),
);

/** Returns the picked line of the stock's lot, or else any of its item. */
function findPickedLine({state, refId}, stock) {
  const candidates = indexPickedStock(state, refId).get(stock.itemId);
  if (!candidates) {
    throw createStockError('NOT_ON_ORDER', {
      sku: state.get('items', stock.itemId).sku,
      number: state.get('salesOrders', refId).number,
    });
  }
  return (
    candidates.find(pickedLine => getLotId(pickedLine) === getLotId(stock)) ??
    candidates[0]
  );
}

function inferLot({state, refId}, item) {
  return findOnlyLot(listOrderStock(state, refId), item);
}

export const packTask = {
  handler: packHandler,
  hasIndependentLots: true,

  // The draft is one carton. It is weighed last, so scans are validated with a nominal weight.
  buildTransaction: ({draft, refId}) => ({
    type: 'pack',
    refId,
    lines: draft.lines,
    carton: {id: draft.id, weightKg: 1},
  }),

  getLineFields(context, stock) {
    findPickedLine(context, stock);
    return {};
  },

  inferLot,
};

export const unpickTask = {
  handler: unpickHandler,
  hasIndependentLots: true,

  buildTransaction: ({draft, refId}) => ({
    type: 'unpick',
    refId,
    lines: draft.lines,
  }),

  /** Stock returns to the bin that it was picked from, unless another bin was scanned. */
  getLineFields(context, stock) {
    const {fromBinId} = findPickedLine(context, stock);
    return {toBinId: context.draft.binId ?? fromBinId};
  },

  scanBin: selectManualBin,

  inferLot,
};

export function addRemainingStagedStock(task, context) {
  return addDraftLines(
    context.draft,
    listRemainingStagedStock(context).map(stock => ({
      ...stock,
      ...task.getLineFields(context, stock),
    })),
  );
}
