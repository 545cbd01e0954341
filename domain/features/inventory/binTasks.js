import {partition, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {indexRecords} from '../../common/indexRecords.js';
import {MAX_LINE_COUNT} from '../../common/limits.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {assertManualBin, getSystemBin} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {
  assignDestinationBin,
  listUnassignedLines,
} from '../../scanning/destinationBins.js';
import {createTaskError} from '../../scanning/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {
  findOnlyLot,
  getRequiredBinId,
  isLastScannedStock,
  splitRowByLine,
} from '../../scanning/scanTask.js';
import adjustHandler from './adjust.js';
import countHandler from './count.js';
import transferHandler from './transfer.js';

const ROW_ORDER = [row => row.item.sku, row => row.key];

function createRow(state, {itemId, lotOrSerial}, binQty) {
  return {
    key: getLotId({itemId, lotOrSerial}),
    itemId,
    lotOrSerial,
    item: state.get('items', itemId),
    binQty,
  };
}

/** Sorted once, so that the sort after each scan finds the rows in order. */
const listBalanceRows = memoizeByState((state, binId) =>
  sortBy(
    state
      .find('balances', 'binId', binId)
      .map(balance => createRow(state, balance, balance.qty))
      .filter(row => row.item),
    ROW_ORDER,
  ),
);

/**
 * Returns one row per item and lot that is in the draft's bin or in the draft:
 * `{key, item, itemId, lotOrSerial, binQty, line}`. The last scanned lot and its item come first.
 */
export const listBinRows = memoizeByDraft(({state, draft}) => {
  const rowsByKey = new Map(
    listBalanceRows(state, draft.binId).map(row => [row.key, row]),
  );
  for (const line of draft.lines) {
    const row = rowsByKey.get(getLotId(line)) ?? createRow(state, line, 0);
    if (row.item) {
      rowsByKey.set(row.key, {...row, line});
    }
  }
  const [lastItemRows, otherRows] = partition(
    sortBy([...rowsByKey.values()], ROW_ORDER),
    row => row.itemId === draft.lastItemId,
  );
  return [
    ...sortBy(lastItemRows, [row => !isLastScannedStock(draft, row)]),
    ...otherRows,
  ];
});

/** Returns `listBinRows` with a row for each destination of a lot. */
export function listMoveRows(context) {
  const rows = listBinRows(context);
  if (!context.draft.toBinId) {
    return rows;
  }
  const linesByLotId = indexRecords(context.draft.lines, getLotId);
  return rows.flatMap(row =>
    row.line ? splitRowByLine(row, linesByLotId.get(row.key)) : row,
  );
}

/** Returns the storage bins that already hold the items without a destination, largest balance first. */
export function suggestDestinationBins({state, draft}) {
  const balances = listUnassignedLines(draft).flatMap(line =>
    state.find('balances', 'itemId', line.itemId),
  );
  const binIds = new Set(
    sortBy(balances, [balance => -balance.qty]).map(balance => balance.binId),
  );
  binIds.delete(draft.binId);
  return [...binIds]
    .map(id => state.get('bins', id))
    .filter(bin => bin.kind === 'storage');
}

function selectBin({state, draft}, bin) {
  assertManualBin(bin);
  if (draft.lines.length > 0 && bin.id !== draft.binId) {
    throw createTaskError('BIN_IN_PROGRESS', {
      binCode: state.get('bins', draft.binId)?.code,
    });
  }
  return bin.id === draft.binId
    ? {}
    : {binId: bin.id, prompt: null, tagReads: []};
}

function inferLot({state, draft}, item) {
  return findOnlyLot(state.find('balances', 'binId', draft.binId), item);
}

/** Until the destination is scanned, a move is validated against any other bin. */
function getDestinationId({state, draft, warehouseId}) {
  const kind =
    state.get('bins', draft.binId)?.kind === 'receiving'
      ? 'quarantine'
      : 'receiving';
  return draft.toBinId ?? getSystemBin(state, warehouseId, kind).id;
}

export const moveTask = {
  handler: transferHandler,
  hasIndependentLots: true,

  buildTransaction(context) {
    const toBinId = getDestinationId(context);
    return {
      type: 'transfer',
      lines: context.draft.lines.map(line => ({
        ...line,
        toBinId: line.toBinId ?? toBinId,
      })),
    };
  },

  listQuestions: (context, {lines}) =>
    context.state.get('bins', context.draft.binId)?.kind === 'quarantine'
      ? listRestockQuestions(context, lines)
      : [],

  getLineFields: ({draft}) => ({
    fromBinId: getRequiredBinId(draft),
    toBinId: draft.toBinId,
  }),

  /** A bin scanned before the items is the source; each later one is the destination of the items before it. */
  scanBin({draft}, bin) {
    assertManualBin(bin);
    if (draft.lines.length === 0) {
      return {binId: bin.id, toBinId: null};
    }
    if (bin.id === draft.binId) {
      throw createStockError('SAME_BIN', {binCode: bin.code});
    }
    return {toBinId: bin.id, ...assignDestinationBin(draft, bin)};
  },

  inferLot,
};

export const countTask = {
  handler: countHandler,
  hasIndependentLots: true,

  buildTransaction: ({draft}) => ({
    type: 'count',
    lines: draft.lines.map(({qty, ...line}) => ({...line, countedQty: qty})),
  }),

  /** These are fixed when a line is first counted, so that a movement during the count forces a recount. */
  getLineFields({state, draft, now}, stock) {
    const binId = getRequiredBinId(draft);
    return {
      binId,
      startedAt: now,
      expectedQty: getBalanceQty(state, {...stock, binId}),
    };
  },

  scanBin: selectBin,

  /** A count verifies lots, but an RFID tag carries none. */
  inferLot: (context, item, {epc}) => epc && inferLot(context, item),
};

/** `binField` is `toBinId` to add stock and `fromBinId` to remove it. */
function createAdjustTask(binField) {
  return {
    handler: adjustHandler,
    hasIndependentLots: true,
    // The reason is asked for on confirmation and replaces this value.
    buildTransaction: ({draft}) => ({
      type: 'adjust',
      reason: '-',
      lines: draft.lines,
    }),
    getLineFields: ({draft}) => ({[binField]: getRequiredBinId(draft)}),
    scanBin: selectBin,
  };
}

export const addStockTask = {...createAdjustTask('toBinId'), addsSerials: true};
export const removeStockTask = {...createAdjustTask('fromBinId'), inferLot};

export function selectAllBinStock({state, draft}) {
  const lines = state
    .find('balances', 'binId', draft.binId)
    .slice(0, MAX_LINE_COUNT)
    .map(({itemId, lotOrSerial, binId, qty}) => ({
      itemId,
      lotOrSerial,
      fromBinId: binId,
      qty,
    }));
  return {...draft, lines, toBinId: null, prompt: null};
}
