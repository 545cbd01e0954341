import {partition, sortBy} from 'es-toolkit';
import {getRemainder, sumDecimals} from '../../common/decimal.js';
import {
  createRestrictionError,
  getLocationQty,
  getStockRestriction,
} from '../../ledger/availability.js';
import {isSameLot} from '../../scanning/draft.js';
import {createTaskError} from '../../scanning/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {buildLine} from '../../scanning/scanTask.js';
import {moveTask} from '../inventory/moveTask.js';
import {createReplenishmentError} from './errors.js';
import {getMoveKey, listReplenishmentMoves} from './moves.js';

// A draft is one move. Its lines keep the move's `plannedQty`, so that a sync cannot change a move whose
// goods have left the shelf. `selectedMoveKey` is the move that the user chose from the list.

/** Returns the open moves; the first one is current. */
export const listDraftMoves = memoizeByDraft(({state, draft, today}) => {
  const moves = listReplenishmentMoves(state, today);
  const [line] = draft.lines;
  if (!line) {
    return sortBy(moves, [
      move => move.key !== draft.selectedMoveKey,
      move => move.fromBinId !== draft.binId,
      move => move.itemId !== draft.prompt?.itemId,
    ]);
  }
  const key = getMoveKey(line);
  const [[listedMove], otherMoves] = partition(moves, move => move.key === key);
  return [{...listedMove, ...line, key, qty: line.plannedQty}, ...otherMoves];
});

/** Until goods are scanned, any move can be started. */
function listStartableMoves(context) {
  const moves = listDraftMoves(context);
  if (moves.length === 0) {
    throw createReplenishmentError('NOTHING_TO_REPLENISH');
  }
  return context.draft.lines.length > 0 ? moves.slice(0, 1) : moves;
}

const getBinCode = (state, binId) => state.get('bins', binId)?.code;

function getItemMove(context, itemId) {
  const {state, draft} = context;
  const moves = listStartableMoves(context);
  const itemMoves = moves.filter(move => move.itemId === itemId);
  if (itemMoves.length === 0) {
    throw createTaskError('WRONG_ITEM', {
      scannedSku: state.get('items', itemId).sku,
      sku: state.get('items', moves[0].itemId).sku,
    });
  }
  const itemMove = itemMoves.find(move => move.fromBinId === draft.binId);
  if (!itemMove) {
    throw createTaskError('PICK_BIN_REQUIRED', {
      binCode: getBinCode(state, itemMoves[0].fromBinId),
    });
  }
  return itemMove;
}

function getRemainingQty(context, itemId) {
  return getRemainder(
    getItemMove(context, itemId).qty,
    sumDecimals(context.draft.lines),
  );
}

/** Returns whether the scan with `outcome` was that of the pick face, which confirms the move. */
export function isDestinationScan({lines}, {kind, bin}) {
  return kind === 'bin' && bin.id === lines[0]?.toBinId;
}

/** Three scans make a move: the bulk bin, the goods, and the pick face. */
export const replenishTask = {
  handler: moveTask.handler,
  inferLot: moveTask.inferLot,
  hasIndependentLots: true,

  buildTransaction: ({draft}) => ({
    type: 'transfer',
    lines: draft.lines.map(({plannedQty, ...line}) => line),
  }),

  getLineFields(context, stock) {
    const {fromBinId, toBinId, qty} = getItemMove(context, stock.itemId);
    const code = getStockRestriction(context.state, stock, context.today);
    if (code) {
      throw createRestrictionError(context.state, stock, code);
    }
    return {fromBinId, toBinId, plannedQty: qty};
  },

  /** One scan takes the rest of the move, or as much of it as the scanned lot has. */
  getScanQty(context, stock) {
    const {state, draft} = context;
    const remainingQty = getRemainingQty(context, stock.itemId);
    if (remainingQty === 0) {
      throw createReplenishmentError('MOVE_ALREADY_TAKEN', {
        binCode: getBinCode(state, draft.lines[0].toBinId),
      });
    }
    const line = buildLine(replenishTask, context, stock);
    const lotQty = getRemainder(
      getLocationQty(state, {...line, binId: draft.binId}),
      sumDecimals(draft.lines.filter(other => isSameLot(other, line))),
    );
    // Without stock, the scanned quantity stands, and the transfer refuses it.
    return Math.min(remainingQty, lotQty) || stock.qty;
  },

  expectsMore: (context, item) => getRemainingQty(context, item.id) > 0,

  scanBin(context, bin) {
    const isCarrying = context.draft.lines.length > 0;
    const binIds = listStartableMoves(context).map(move =>
      isCarrying ? move.toBinId : move.fromBinId,
    );
    if (!binIds.includes(bin.id)) {
      throw createTaskError('WRONG_BIN', {
        scannedCode: bin.code,
        binCode: getBinCode(context.state, binIds[0]),
      });
    }
    return isCarrying
      ? {}
      : {
          binId: bin.id,
          prompt: null,
          ...(bin.id !== binIds[0] && {selectedMoveKey: null}),
        };
  },
};
