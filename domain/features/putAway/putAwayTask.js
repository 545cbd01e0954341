import {memoize, partition, sortBy} from 'es-toolkit';
import {addDecimals, sumDecimals} from '../../common/decimal.js';
import {defineErrors} from '../../common/errors.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {getBalanceQty, getStockRestriction} from '../../ledger/availability.js';
import {assertManualBin} from '../../ledger/bins.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {isSerialItem} from '../../ledger/tracking.js';
import {isSameLot} from '../../scanning/draft.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {findOnlyLot} from '../../scanning/scanTask.js';
import {moveTask} from '../inventory/moveTask.js';
import BinAllocator from './BinAllocator.js';
import {getReceivingBin, isItemAwaited, listWaitingLoads} from './loads.js';

const createPutAwayError = defineErrors({
  GOODS_REQUIRED: [422, 'Scan a pallet or an item before its bin.'],
  DESTINATION_REQUIRED: [
    422,
    'Scan the bin for the goods that you have already scanned.',
  ],
  NOT_LOOSE_IN_RECEIVING: [
    422,
    'No loose {{stockName}} is waiting. If it is on a pallet, scan the pallet.',
  ],
});

/**
 * Returns the waiting loads with a suggested `toBinId` and `isAwaited`; awaited ones come first. A loose
 * load that fills a pick face has one move per bin.
 */
export const listPutAwayMoves = memoizeByState((state, today) => {
  const isUsable = balance => !getStockRestriction(state, balance, today);
  const isAwaited = memoize(itemId => isItemAwaited(state, itemId, today));
  const loads = listWaitingLoads(state).map(load => ({
    ...load,
    sku: state.get('items', load.balances[0].itemId).sku,
    isAwaited: load.balances.some(
      balance => isAwaited(balance.itemId) && isUsable(balance),
    ),
  }));
  const allocator = new BinAllocator(
    state,
    state.get('warehouses', getReceivingBin(state).warehouseId).layout,
  );
  return sortBy(loads, [load => !load.isAwaited, 'sku', 'key']).flatMap(load =>
    allocator
      .allocateLoad(load, {isPickable: load.balances.every(isUsable)})
      .map((portion, index) => ({
        ...load,
        ...portion,
        key: `${index}|${load.key}`,
      })),
  );
});

function isLooseMoveOf(state, move, {itemId, lotOrSerial}) {
  if (move.palletCode || move.itemId !== itemId) {
    return false;
  }
  const [{binId}] = move.balances;
  // One load has all the loose serials of an item.
  return (
    !lotOrSerial ||
    (isSerialItem(state, itemId)
      ? getBalanceQty(state, {itemId, lotOrSerial, binId}) > 0
      : move.lotOrSerial === lotOrSerial)
  );
}

/** Returns the moves, of which those with scanned goods come first, with `isScanned` and their draft `lines`. */
export const listPutAwayRows = memoizeByDraft(({state, draft, today}) => {
  const moves = listPutAwayMoves(state, today);
  const linesByMove = indexRecords(draft.lines, line =>
    moves.find(move => isLooseMoveOf(state, move, line)),
  );
  const [scannedMoves, otherMoves] = partition(
    moves,
    move =>
      linesByMove.has(move) ||
      (move.palletCode && move.palletCode === draft.palletCode),
  );
  return scannedMoves
    .map(move => ({
      ...move,
      isScanned: true,
      lines: linesByMove.get(move) ?? [],
    }))
    .concat(otherMoves);
});

/** Throws when no loose `stock` is waiting. */
function getLooseMoves({state, today}, stock) {
  const moves = listPutAwayMoves(state, today).filter(move =>
    isLooseMoveOf(state, move, stock),
  );
  if (moves.length === 0) {
    throw createPutAwayError(
      'NOT_LOOSE_IN_RECEIVING',
      describeStock(state.get('items', stock.itemId), stock.lotOrSerial),
    );
  }
  return moves;
}

/** Two scans make a move: the pallet or item, and any bin. */
export const putAwayTask = {
  handler: moveTask.handler,
  hasIndependentLots: true,

  buildTransaction: context =>
    moveTask.buildTransaction({
      ...context,
      draft: {...context.draft, binId: getReceivingBin(context.state).id},
    }),

  getLineFields(context, stock) {
    if (context.draft.palletCode) {
      throw createPutAwayError('DESTINATION_REQUIRED');
    }
    return {fromBinId: getLooseMoves(context, stock)[0].balances[0].binId};
  },

  /** One scan takes the quantity that is suggested for the next bin. */
  getScanQty(context, stock) {
    if (context.state.get('items', stock.itemId).tracking === 'serial') {
      return 1;
    }
    let qty = -sumDecimals(
      context.draft.lines.filter(line => isSameLot(line, stock)),
    );
    for (const move of getLooseMoves(context, stock)) {
      qty = addDecimals(qty, move.qty);
      if (qty > 0) {
        return qty;
      }
    }
    throw createPutAwayError('DESTINATION_REQUIRED');
  },

  inferLot: (context, item) =>
    findOnlyLot(getLooseMoves(context, {itemId: item.id}), item),

  scanPallet({draft}, {palletCode, palletBin}) {
    if (draft.lines.length > 0 || draft.toBinId) {
      throw createPutAwayError('DESTINATION_REQUIRED');
    }
    if (palletBin && palletBin.kind !== 'receiving') {
      throw createStockError('PALLET_IN_OTHER_BIN', {
        palletCode,
        binCode: palletBin.code,
      });
    }
    return palletBin && {prompt: null};
  },

  scanBin({draft: {palletCode, lines}}, bin) {
    if (!palletCode && lines.length === 0) {
      throw createPutAwayError('GOODS_REQUIRED');
    }
    assertManualBin(bin);
    if (bin.kind === 'receiving') {
      throw createStockError('SAME_BIN', {binCode: bin.code});
    }
    return {palletCode, toBinId: bin.id, movesPallet: Boolean(palletCode)};
  },
};
