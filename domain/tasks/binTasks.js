import {sortBy} from 'es-toolkit';
import {getLotId} from '../codes.js';
import {assertManualBin, getSystemBin} from '../masterData/bins.js';
import {getBalanceQty} from '../stock/availability.js';
import {createStockError} from '../stock/errors.js';
import {createTaskError} from './errors.js';
import {findOnlyLot, getRequiredBinId} from './scanTask.js';

export function isLastScannedStock(draft, {itemId, lotOrSerial}) {
  return (
    itemId === draft.lastItemId &&
    (!lotOrSerial || lotOrSerial === draft.lastLotOrSerial)
  );
}

/**
 * Returns one row per item and lot that is in the draft's bin or in the draft:
 * `{key, item, itemId, lotOrSerial, binQty, line}`. The last scanned lot and its item come first.
 */
export function listBinRows({state, draft}) {
  const rowsByKey = new Map();
  function putRow({itemId, lotOrSerial}, fields) {
    const key = getLotId({itemId, lotOrSerial});
    const row = rowsByKey.get(key) ?? {
      key,
      itemId,
      lotOrSerial,
      item: state.get('items', itemId),
      binQty: 0,
    };
    rowsByKey.set(key, {...row, ...fields});
  }
  state
    .find('balances', 'binId', draft.binId)
    .forEach(balance => putRow(balance, {binQty: balance.qty}));
  draft.lines.forEach(line => putRow(line, {line}));
  return sortBy(
    [...rowsByKey.values()].filter(row => row.item),
    [
      row => row.itemId !== draft.lastItemId,
      row => !isLastScannedStock(draft, row),
      row => row.item.sku,
      row => row.key,
    ],
  );
}

/** Returns the storage bins that already hold the draft's items, largest balance first. */
export function suggestDestinationBins({state, draft}) {
  const balances = draft.lines.flatMap(line =>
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
  hasIndependentLots: true,

  buildTransaction(context) {
    const toBinId = getDestinationId(context);
    return {
      type: 'transfer',
      lines: context.draft.lines.map(line => ({...line, toBinId})),
    };
  },

  getLineFields: ({draft}) => ({fromBinId: getRequiredBinId(draft)}),

  /** A bin scanned before the items is the source; one scanned after them is the destination. */
  scanBin({draft}, bin) {
    assertManualBin(bin);
    if (draft.lines.length === 0) {
      return {binId: bin.id, toBinId: null};
    }
    if (bin.id === draft.binId) {
      throw createStockError('SAME_BIN', {binCode: bin.code});
    }
    return {toBinId: bin.id, prompt: null};
  },

  inferLot,
};

export const countTask = {
  hasIndependentLots: true,

  buildTransaction: ({draft}) => ({
    type: 'count',
    lines: draft.lines.map(({qty, ...line}) => ({...line, countedQty: qty})),
  }),

  /** `expectedQty` is fixed when a line is first counted, so that a later movement forces a recount. */
  getLineFields({state, draft}, stock) {
    const binId = getRequiredBinId(draft);
    return {binId, expectedQty: getBalanceQty(state, {...stock, binId})};
  },

  scanBin: selectBin,

  /** A count verifies lots, but an RFID tag carries none. */
  inferLot: (context, item, {epc}) => epc && inferLot(context, item),
};

/** `binField` is `toBinId` to add stock and `fromBinId` to remove it. */
function createAdjustTask(binField) {
  return {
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

export const addStockTask = createAdjustTask('toBinId');
export const removeStockTask = {...createAdjustTask('fromBinId'), inferLot};
