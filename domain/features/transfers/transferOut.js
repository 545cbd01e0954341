import {getRemainder} from '../../common/decimal.js';
import {createLinesField} from '../../common/fields.js';
import {
  createRestrictionError,
  getStockRestriction,
  isFleetUnit,
} from '../../ledger/availability.js';
import {
  MANUAL_BIN_KINDS,
  PICKABLE_BIN_KINDS,
  TRANSIT_BIN,
} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {
  getUnseenReduction,
  restoreOrderedQty,
} from '../../ledger/orderEdits.js';
import {listPalletCodes, listPalletContents} from '../../ledger/pallets.js';
import {outboundLineSchema} from '../../ledger/schemas.js';
import {defineTransferHandler} from './defineTransferHandler.js';
import {createTransferError} from './errors.js';
import {
  assertOnTransfer,
  getSentStockKey,
  sumFieldByItem,
} from './transferOrders.js';

/** Checks `lines` against the unsent quantities. An unseen edit is undone as far as they need it. */
function checkOrderedQty(posting, order, lines) {
  const [orderedQtyByItemId, sentQtyByItemId] = ['qtyOrdered', 'qtySent'].map(
    field => sumFieldByItem(order.lines, field),
  );
  for (const [itemId, qty] of sumQtyBy(lines, line => line.itemId)) {
    const item = posting.getItem(itemId);
    const remainingQty = getRemainder(
      orderedQtyByItemId.get(itemId) ?? 0,
      sentQtyByItemId.get(itemId) ?? 0,
    );
    const excessQty = getRemainder(qty, remainingQty);
    if (excessQty === 0) {
      continue;
    }
    if (excessQty > getUnseenReduction(posting, item).qty) {
      assertOnTransfer(order, item);
      throw createTransferError('OVER_SEND', {
        sku: item.sku,
        number: order.number,
        remainingQty,
      });
    }
    restoreOrderedQty(posting, order, item, excessQty);
  }
}

/** A hold or an expiry date travels with its lot. Quarantine does not, so only such lots may leave from there. */
function assertSendable(posting, line) {
  const {state, today} = posting;
  const bin = posting.getBin(line.fromBinId);
  if (isFleetUnit(state, line)) {
    throw createRestrictionError(state, line, 'FLEET_UNIT');
  }
  if (!listSendableBinKinds(state, line, today).includes(bin.kind)) {
    throw createStockError('BIN_NOT_PICKABLE', {binCode: bin.code});
  }
}

export function listSendableBinKinds(state, stock, today) {
  return getStockRestriction(state, stock, today)
    ? MANUAL_BIN_KINDS
    : PICKABLE_BIN_KINDS;
}

/** Returns the pallets of which `lines` take everything. Goods that are taken off a pallet travel loose. */
function listWholePalletCodes(state, lines) {
  const qtyByKey = sumQtyBy(lines, getSentStockKey);
  return listPalletCodes(lines).filter(code =>
    listPalletContents(state, code).every(
      balance => qtyByKey.get(getSentStockKey(balance)) >= balance.qty,
    ),
  );
}

export const transferOutHandler = defineTransferHandler({
  type: 'transferOut',
  shape: {lines: createLinesField(outboundLineSchema)},
  warehouseField: 'warehouseId',
  takesReservedStock: true,
  unblocksType: 'transferIn',
  moveLines(progress, {lines}) {
    const {posting, order} = progress;
    if (order.isCancelled) {
      posting.refuseUnlessLate(
        createTransferError('TRANSFER_CANCELLED', {number: order.number}),
        {
          collection: 'transferOrders',
          id: order.id,
        },
      );
    }
    checkOrderedQty(posting, order, lines);
    const wholePalletCodes = new Set(
      listWholePalletCodes(posting.state, lines),
    );
    for (const line of lines) {
      assertSendable(posting, line);
      progress.moveStock({
        ...line,
        toBinId: TRANSIT_BIN.id,
        toPalletCode: wholePalletCodes.has(line.palletCode)
          ? line.palletCode
          : null,
      });
    }
    posting.assertUnreserved(lines);
  },
});
