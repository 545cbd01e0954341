import {sortBy, uniq} from 'es-toolkit';
import {MAX_LINE_COUNT} from '../../common/limits.js';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {assertManualBin, getSystemBin} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {findPalletBinId, listPalletContents} from '../../ledger/pallets.js';
import {
  assignDestinationBin,
  listUnassignedLines,
} from '../../scanning/destinationBins.js';
import {getPendingScan, getRequiredBinId} from '../../scanning/draft.js';
import {createTaskError} from '../../scanning/errors.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {listLocationStock} from '../../scanning/scanTask.js';
import {getPalletField, inferLocationLot} from './draftLocation.js';
import transferHandler from './transfer.js';

/** Returns the storage bins that already hold the items without a destination, largest balance first. */
export function suggestDestinationBins({state, draft}) {
  const balances = uniq(
    listUnassignedLines(draft).map(line => line.itemId),
  ).flatMap(itemId => summarizeBalances(state, 'itemId', itemId));
  const binIds = new Set(
    sortBy(balances, [balance => -balance.qty]).map(balance => balance.binId),
  );
  binIds.delete(draft.binId);
  return [...binIds]
    .map(id => state.get('bins', id))
    .filter(bin => bin.kind === 'storage');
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

  inferLot: inferLocationLot,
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
