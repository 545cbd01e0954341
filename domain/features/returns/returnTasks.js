import {maxBy, memoize} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {
  listStockBalances,
  listSummedLines,
  summarizeBalances,
} from '../../ledger/balanceSummaries.js';
import {getSystemBin, MANUAL_BIN_KINDS} from '../../ledger/bins.js';
import {describeStock} from '../../ledger/errors.js';
import {mergePalletBalances} from '../../ledger/pallets.js';
import {
  redirectDraft,
  selectDestinationBin,
} from '../../scanning/destinationBins.js';
import {
  getDraftLineKey,
  isLastScannedStock,
  splitRowByLine,
} from '../../scanning/draft.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {findOnlyLot, selectManualBin} from '../../scanning/scanTask.js';
import {summarizeStock} from '../fulfilment/staging.js';
import transferHandler from '../inventory/transfer.js';
import customerReturnHandler, {listShippedStock} from './customerReturn.js';
import {createReturnError} from './errors.js';
import supplierReturnHandler from './supplierReturn.js';

// These scan tasks also have `listRows(context)`: `[{stock, maxQty, ...quantities}]`, where `stock`
// is a draft line without its quantity. Of the draft, the rows depend only on `separateStocks` (balanceSummaries.js).

const listTaskRows = memoizeByState(
  (state, task, refId, warehouseId, separateStocks) =>
    task.listRows({state, refId, warehouseId, separateStocks}).map(row => ({
      ...row,
      key: getDraftLineKey(row.stock),
      item: state.get('items', row.stock.itemId),
    })),
);

/**
 * Returns the task's rows, each with its `item` and draft `line`, in this order: the last scan, the
 * rest of its item, other scanned stock, unscanned stock, and unscanned stock outside the source bin.
 */
export function listReturnRows(task, {state, draft, refId, warehouseId}) {
  const linesByKey = indexRecords(
    draft.lines,
    ({itemId, fromBinId, lotOrSerial}) =>
      getDraftLineKey({itemId, fromBinId, lotOrSerial}),
  );
  const sourceBinId = task.scansSourceBin && draft.binId;
  const groups = {
    lastScan: [],
    lastItem: [],
    scanned: [],
    unscanned: [],
    otherBin: [],
  };

  function getGroup(stock, line) {
    const isInOtherBin = sourceBinId && stock.fromBinId !== sourceBinId;
    if (isInOtherBin) {
      return line ? groups.scanned : groups.otherBin;
    }
    if (stock.itemId === draft.lastItemId) {
      return line && isLastScannedStock(draft, stock)
        ? groups.lastScan
        : groups.lastItem;
    }
    return line ? groups.scanned : groups.unscanned;
  }

  const separateStocks = listSummedLines(state, draft.lines);
  for (const row of listTaskRows(
    state,
    task,
    refId,
    warehouseId,
    separateStocks,
  )) {
    const lines = linesByKey.get(row.key);
    getGroup(row.stock, lines?.[0]).push(
      ...(lines ? splitRowByLine(row, lines) : [row]),
    );
  }
  return [].concat(...Object.values(groups));
}

function getSourceStock({itemId, lotOrSerial, binId}) {
  return {itemId, lotOrSerial, fromBinId: binId};
}

function listOrderShippedStock({state, refId}) {
  return listShippedStock(state.get('salesOrders', refId));
}

export const customerReturnTask = {
  handler: customerReturnHandler,
  hasIndependentLots: true,

  buildTransaction: ({draft, refId}) => ({
    type: 'return',
    refType: 'salesOrder',
    refId,
    lines: draft.lines,
  }),

  listRows: context =>
    listOrderShippedStock(context).map(
      ({qtyShipped, qtyReturned, ...stock}) => ({
        stock,
        qtyShipped,
        qtyReturned,
        maxQty: subtractDecimals(qtyShipped, qtyReturned),
      }),
    ),

  getLineFields({state, refId}, {itemId}) {
    const {pickedStock, number} = state.get('salesOrders', refId);
    if (!pickedStock.some(pickedLine => pickedLine.itemId === itemId)) {
      throw createReturnError('NOT_SHIPPED', {
        ...describeStock(state.get('items', itemId)),
        number,
      });
    }
    return {};
  },

  listOrderLots: ({state, refId}) =>
    state.get('salesOrders', refId).pickedStock,

  inferLot: (context, item) =>
    findOnlyLot(listOrderShippedStock(context), item),
};

const summarizeReceipts = memoizeByState((state, orderId) =>
  summarizeStock(state.get('purchaseOrders', orderId).receivedStock).filter(
    stock => stock.qty > 0,
  ),
);

function listReceivedStock({state, refId}) {
  return summarizeReceipts(state, refId);
}

function listSourceBalances(state, stock) {
  return mergePalletBalances(listStockBalances(state, stock)).filter(
    balance =>
      getLotId(balance) === getLotId(stock) &&
      MANUAL_BIN_KINDS.includes(state.get('bins', balance.binId).kind),
  );
}

export const supplierReturnTask = {
  handler: supplierReturnHandler,
  hasIndependentLots: true,
  scansSourceBin: true,

  buildTransaction: ({draft, refId}) => ({
    type: 'return',
    refType: 'purchaseOrder',
    refId,
    lines: draft.lines,
  }),

  listRows: context =>
    listReceivedStock(context).flatMap(receivedStock =>
      listSourceBalances(context.state, receivedStock).map(balance => ({
        stock: getSourceStock(balance),
        qtyReceived: receivedStock.qty,
        binQty: balance.qty,
        maxQty: Math.min(receivedStock.qty, balance.qty),
      })),
    ),

  /** Without a scanned bin, stock leaves the only bin that holds it. */
  getLineFields(context, stock) {
    const {state, draft, refId} = context;
    const item = state.get('items', stock.itemId);
    const errorDetails = {
      ...describeStock(item, stock.lotOrSerial),
      number: state.get('purchaseOrders', refId).number,
    };
    if (!listReceivedStock(context).some(({itemId}) => itemId === item.id)) {
      throw createReturnError('NOT_RECEIVED', errorDetails);
    }
    const isLotPending = item.tracking !== 'none' && !stock.lotOrSerial;
    if (draft.binId || isLotPending) {
      return {fromBinId: draft.binId};
    }
    const balances = listSourceBalances(state, stock);
    if (balances.length !== 1) {
      throw createReturnError(
        balances.length > 1 ? 'SOURCE_BIN_REQUIRED' : 'NOT_IN_STOCK',
        errorDetails,
      );
    }
    return {fromBinId: balances[0].binId};
  },

  scanBin: selectManualBin,

  inferLot: (context, item) => findOnlyLot(listReceivedStock(context), item),
};

export function listQuarantineBalances({state, warehouseId, separateStocks}) {
  return mergePalletBalances(
    summarizeBalances(
      state,
      'binId',
      getSystemBin(state, warehouseId, 'quarantine').id,
      separateStocks,
    ),
  );
}

/** Returns the scanned bin, or else the storage bin that holds most of the item, or else receiving. */
export function getRestockBin({state, draft, warehouseId}, itemId) {
  const balances = summarizeBalances(state, 'itemId', itemId).filter(
    balance => state.get('bins', balance.binId).kind === 'storage',
  );
  const binId = draft.binId ?? maxBy(balances, balance => balance.qty)?.binId;
  return (
    state.get('bins', binId) ?? getSystemBin(state, warehouseId, 'receiving')
  );
}

/** Restocks quarantined goods. The same draft lines are scrapped as an adjustment. */
export const quarantineTask = {
  handler: transferHandler,
  hasIndependentLots: true,

  buildTransaction(context) {
    const getBin = memoize(itemId => getRestockBin(context, itemId));
    return {
      type: 'transfer',
      lines: context.draft.lines.map(line => ({
        ...line,
        toBinId: line.toBinId ?? getBin(line.itemId).id,
      })),
    };
  },

  listQuestions: (context, {type, lines}) =>
    type === 'transfer' ? listRestockQuestions(context, lines) : [],

  listRows: context =>
    listQuarantineBalances(context).map(balance => ({
      stock: getSourceStock(balance),
      maxQty: balance.qty,
      otherSerialCount: balance.otherSerialCount,
    })),

  getLineFields: ({state, draft, warehouseId}) => ({
    fromBinId: getSystemBin(state, warehouseId, 'quarantine').id,
    toBinId: draft.binId,
  }),

  /** Scanning the quarantine bin itself restores the suggested destinations. */
  scanBin: (context, bin) =>
    bin.kind === 'quarantine'
      ? redirectDraft(context.draft, null)
      : selectDestinationBin(context, bin),

  inferLot: (context, item) =>
    findOnlyLot(listQuarantineBalances(context), item),
};
