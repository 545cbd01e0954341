import {getLotId} from '../../common/codes.js';
import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {getSystemBin} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {distributeQty, mergeLines} from '../../ledger/lines.js';
import {addDraftLines, isSameLot} from '../../scanning/draft.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {findOnlyLot, selectManualBin} from '../../scanning/scanTask.js';
import packHandler from './pack.js';
import {hasPutBacks, suggestPutBackStock} from './putBacks.js';
import {listUnpackedStock, summarizeStock} from './staging.js';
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

/** Returns the picked lines of the stock's item. */
function getPickedLines({state, refId}, {itemId}) {
  const pickedLines = indexPickedStock(state, refId).get(itemId);
  if (!pickedLines) {
    throw createStockError('NOT_ON_ORDER', {
      sku: state.get('items', itemId).sku,
      number: state.get('salesOrders', refId).number,
    });
  }
  return pickedLines;
}

/** Returns the bin that `pickedLine` came from, or the receiving bin when that one has been deleted. */
function getOriginBinId({state, warehouseId}, {fromBinId}) {
  const bin = state.get('bins', fromBinId);
  return bin && !bin.deleted
    ? bin.id
    : getSystemBin(state, warehouseId, 'receiving').id;
}

/** Returns `[{toBinId, qty}]`: what each bin supplied of the stock's lot, less what the draft returns to it. */
function listOrigins(context, stock) {
  const isOfLot = line => isSameLot(line, stock);
  const origins = getPickedLines(context, stock)
    .filter(isOfLot)
    .map(line => ({toBinId: getOriginBinId(context, line), qty: line.qty}));
  if (origins.length === 1) {
    return origins;
  }
  const returnedLines = context.draft.lines
    .filter(isOfLot)
    .map(line => ({...line, qty: -line.qty}));
  return mergeLines(
    [...origins, ...returnedLines],
    line => line.toBinId,
  ).filter(origin => origin.qty > 0);
}

function splitByOrigin(context, stock) {
  const {portions} = distributeQty(
    stock.qty,
    listOrigins(context, stock),
    origin => origin.qty,
  );
  return portions.map(({target, qty}) => ({
    ...stock,
    qty,
    toBinId: target.toBinId,
  }));
}

/** Memoized, so that a scan splits only the stock of scanned items again. */
const splitUnscannedStock = memoizeByState((state, refId, warehouseId) => {
  const context = {state, refId, warehouseId, draft: {lines: []}};
  return new Map(
    listOrderStock(state, refId).map(stock => [
      stock,
      splitByOrigin(context, stock),
    ]),
  );
});

/** Returns the remaining put-backs, or without any all staged stock, split by the bin that each part goes back to. */
const listPutBackLines = memoizeByDraft(context => {
  const {state, draft, refId, warehouseId} = context;
  const linesByStock = splitUnscannedStock(state, refId, warehouseId);
  const order = state.get('salesOrders', refId);
  const remainingStock = hasPutBacks(order)
    ? suggestPutBackStock(order, draft.lines)
    : listRemainingStagedStock(context);
  return remainingStock.flatMap(stock =>
    draft.binId
      ? {...stock, toBinId: draft.binId}
      : (linesByStock.get(stock) ?? splitByOrigin(context, stock)),
  );
});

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
    getPickedLines(context, stock);
    return {};
  },

  listRemainingLines: listRemainingStagedStock,

  inferLot,
};

export const unpickTask = {
  handler: unpickHandler,
  hasIndependentLots: true,

  hasItemRule: ({state, refId}) => hasPutBacks(state.get('salesOrders', refId)),

  buildTransaction: ({draft, refId}) => ({
    type: 'unpick',
    refId,
    lines: draft.lines,
  }),

  /** Stock returns to the bin that it was picked from, unless another bin was scanned. */
  getLineFields(context, stock) {
    const origins = listOrigins(context, stock);
    const origin = origins.find(({qty}) => qty >= stock.qty) ?? origins[0];
    return {
      toBinId:
        context.draft.binId ??
        origin?.toBinId ??
        getOriginBinId(context, getPickedLines(context, stock)[0]),
    };
  },

  listRemainingLines: listPutBackLines,

  scanBin: selectManualBin,

  inferLot(context, item) {
    const order = context.state.get('salesOrders', context.refId);
    return hasPutBacks(order)
      ? findOnlyLot(summarizeStock(order.pickedStock), item)
      : inferLot(context, item);
  },
};

export function addRemainingStagedStock(task, context) {
  return addDraftLines(context.draft, task.listRemainingLines(context));
}
