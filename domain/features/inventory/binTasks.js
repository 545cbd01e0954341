import {partition, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {indexRecords} from '../../common/indexRecords.js';
import {MAX_LINE_COUNT} from '../../common/limits.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {getLocationQty} from '../../ledger/availability.js';
import {assertManualBin, getSystemBin} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {findPalletBinId, listPalletContents} from '../../ledger/pallets.js';
import {
  assignDestinationBin,
  listUnassignedLines,
} from '../../scanning/destinationBins.js';
import {
  getPendingScan,
  getRequiredBinId,
  isLastScannedStock,
  splitRowByLine,
} from '../../scanning/draft.js';
import {createTaskError} from '../../scanning/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {findOnlyLot, listLocationStock} from '../../scanning/scanTask.js';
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
const listBalanceRows = memoizeByState((state, binId, palletCode) =>
  sortBy(
    listLocationStock(state, {binId, palletCode})
      .map(balance => createRow(state, balance, balance.qty))
      .filter(row => row.item),
    ROW_ORDER,
  ),
);

/**
 * Returns one row per item and lot that is in the draft's bin, or on its pallet, or in the draft:
 * `{key, item, itemId, lotOrSerial, binQty, line}`. The last scanned lot and its item come first.
 */
export const listBinRows = memoizeByDraft(({state, draft}) => {
  const rowsByKey = new Map(
    listBalanceRows(state, draft.binId, draft.palletCode).map(row => [
      row.key,
      row,
    ]),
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

/** Returns `listBinRows` with a row for each destination bin or pallet of a lot. */
export function listMoveRows(context) {
  const rows = listBinRows(context);
  const {toBinId, lines} = context.draft;
  if (!toBinId && !lines.some(line => line.palletCode)) {
    return rows;
  }
  const linesByLotId = indexRecords(lines, getLotId);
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

/** The `scanBin` of a task whose draft covers one bin or one pallet. */
function selectLocation(context, bin, palletCode = null) {
  const changes = selectBin(context, bin);
  if (palletCode === (context.draft.palletCode ?? null)) {
    return changes;
  }
  if (context.draft.lines.length > 0) {
    throw createTaskError('PALLET_IN_PROGRESS');
  }
  return {...changes, prompt: null, tagReads: []};
}

const getPalletField = ({palletCode}) => palletCode && {palletCode};

function inferLot({state, draft}, item) {
  return findOnlyLot(listLocationStock(state, draft), item);
}

/** Until the destination is scanned, a move is validated against any other bin. */
function getDestinationId({state, draft, warehouseId}) {
  const kind =
    state.get('bins', draft.binId)?.kind === 'receiving'
      ? 'quarantine'
      : 'receiving';
  return draft.toBinId ?? getSystemBin(state, warehouseId, kind).id;
}

/** Returns true when a pallet and then a bin were scanned, with no goods in between. */
export function isPalletMove({movesPallet, toBinId, lines}) {
  return Boolean(movesPallet && toBinId) && lines.length === 0;
}

/** Goods that go onto an empty pallet stay in their bin, unless another one is scanned next. */
function assignDestinationPallet({state, draft}, {palletCode, palletBin}) {
  if (palletCode === draft.palletCode) {
    throw createTaskError('SAME_PALLET', {palletCode});
  }
  const palletLine = draft.lines.find(line => line.toPalletCode === palletCode);
  const bin =
    palletBin ?? state.get('bins', palletLine?.toBinId ?? draft.binId);
  assertManualBin(bin);
  return {
    palletCode: draft.palletCode,
    toBinId: bin.id,
    toPalletCode: palletCode,
    ...assignDestinationBin(draft, bin, {toPalletCode: palletCode}),
  };
}

/** A bin that follows an empty pallet is where that pallet goes. Otherwise the goods go into it loose. */
function assignDestination({state, draft}, bin) {
  const {palletCode, toPalletCode} = draft;
  if (!palletCode && !toPalletCode) {
    return {toBinId: bin.id, ...assignDestinationBin(draft, bin)};
  }
  const keepsPallet =
    listUnassignedLines(draft).length === 0 &&
    (findPalletBinId(state, toPalletCode) ?? bin.id) === bin.id;
  const fields = {toPalletCode: keepsPallet ? toPalletCode : null};
  return {
    palletCode,
    toBinId: bin.id,
    ...fields,
    ...assignDestinationBin(draft, bin, fields),
  };
}

export const moveTask = {
  handler: transferHandler,
  hasIndependentLots: true,

  buildTransaction(context) {
    const {palletCode, binId: fromBinId} = context.draft;
    const toBinId = getDestinationId(context);
    if (isPalletMove(context.draft)) {
      return {type: 'palletMove', palletCode, fromBinId, toBinId};
    }
    return {
      type: 'transfer',
      lines: context.draft.lines.map(line => ({
        ...line,
        toBinId: line.toBinId ?? toBinId,
      })),
    };
  },

  listQuestions: (context, {lines, palletCode}) =>
    context.state.get('bins', context.draft.binId)?.kind === 'quarantine'
      ? listRestockQuestions(
          context,
          lines ?? listPalletContents(context.state, palletCode),
        )
      : [],

  getLineFields: ({draft}) => ({
    fromBinId: getRequiredBinId(draft),
    toBinId: draft.toBinId,
    ...getPalletField(draft),
    ...(draft.toPalletCode && {toPalletCode: draft.toPalletCode}),
  }),

  /**
   * A bin or pallet scanned before the items is the source; each later one is the destination of the items
   * before it. Another bin straight after a pallet is the destination of the whole pallet.
   */
  scanBin(context, bin, palletCode) {
    const {draft} = context;
    assertManualBin(bin);
    if (draft.lines.length === 0) {
      return draft.palletCode &&
        !palletCode &&
        !getPendingScan(draft) &&
        bin.id !== draft.binId
        ? {palletCode: draft.palletCode, toBinId: bin.id, movesPallet: true}
        : {
            binId: bin.id,
            toBinId: null,
            toPalletCode: null,
            movesPallet: false,
          };
    }
    const changes = assignDestination(context, bin);
    if (bin.id === draft.binId && !draft.palletCode && !changes.toPalletCode) {
      throw createStockError('SAME_BIN', {binCode: bin.code});
    }
    return changes;
  },

  scanPallet: (context, resolution) =>
    context.draft.lines.length > 0 &&
    assignDestinationPallet(context, resolution),

  inferLot,
};

export const countTask = {
  handler: countHandler,
  verifiesLots: true,
  hasIndependentLots: true,

  buildTransaction: ({draft}) => ({
    type: 'count',
    lines: draft.lines.map(({qty, ...line}) => ({...line, countedQty: qty})),
  }),

  /** These are fixed when a line is first counted, so that a movement during the count forces a recount. */
  getLineFields({state, draft, now}, stock) {
    const location = {binId: getRequiredBinId(draft), ...getPalletField(draft)};
    return {
      ...location,
      startedAt: now,
      expectedQty: getLocationQty(state, {...stock, ...location}),
    };
  },

  scanBin: selectLocation,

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

export const addStockTask = {
  ...createAdjustTask('toBinId'),
  addsSerials: true,
  fillsPallets: true,
};
export const removeStockTask = {
  ...createAdjustTask('fromBinId'),
  scanBin: selectLocation,
  inferLot,
};

export function selectAllBinStock({state, draft}) {
  const lines = listLocationStock(state, draft)
    .slice(0, MAX_LINE_COUNT)
    .map(({itemId, lotOrSerial, binId, qty}) => ({
      itemId,
      lotOrSerial,
      fromBinId: binId,
      ...getPalletField(draft),
      qty,
    }));
  return {...draft, lines, toBinId: null, prompt: null};
}
