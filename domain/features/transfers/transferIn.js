import {pick} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  prorateDecimal,
  subtractDecimals,
} from '../../common/decimal.js';
import {createLinesField} from '../../common/fields.js';
import {listLotEntries} from '../../ledger/balanceHistory.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {CLOCK_TOLERANCE_MS} from '../../ledger/observations.js';
import {getUnseenReduction} from '../../ledger/orderEdits.js';
import {inboundLineSchema} from '../../ledger/schemas.js';
import {defineTransferHandler} from './defineTransferHandler.js';
import {getSentStockKey} from './transferOrders.js';
import {
  allocateArrival,
  createTransitError,
  listTransitPalletLines,
  postArrival,
} from './transitStock.js';

/** A lot keeps the expiry date with which it was sent. */
export const arrivalLineSchema = inboundLineSchema.omit({expiryDate: true});

/** Returns true when the source can have sent `lines` without the server knowing yet. */
function canAwaitDispatch({posting, order}, lines) {
  const unsentQtyByItemId = sumQtyBy(
    order.lines.map(({itemId, qtyOrdered, qtySent}) => ({
      itemId,
      qty: subtractDecimals(qtyOrdered, qtySent),
    })),
    line => line.itemId,
  );
  const getUnsentQty = itemId =>
    addDecimals(
      unsentQtyByItemId.get(itemId) ?? 0,
      Math.max(0, getUnseenReduction(posting, posting.getItem(itemId)).qty),
    );
  return (
    !posting.isApproved &&
    [...sumQtyBy(lines, line => line.itemId)].every(
      ([itemId, qty]) => qty <= getUnsentQty(itemId),
    )
  );
}

function getWriteOff({stockByKey}, line) {
  const {qtyWrittenOff = 0, writtenOffCost = 0} =
    stockByKey.get(getSentStockKey({...line, palletCode: null})) ?? {};
  return {qtyWrittenOff, writtenOffCost};
}

/** Returns true when goods of `line` were written off before its queued receipt, whose device still took them to be in transit. */
function followsWriteOff(progress, line) {
  const {posting, order} = progress;
  return (
    posting.mayBeLate &&
    getWriteOff(progress, line).qtyWrittenOff > 0 &&
    !listLotEntries(posting.state, line).some(
      entry =>
        entry.type === 'transferWriteOff' &&
        entry.refId === order.id &&
        entry.occurredAt > posting.occurredAt,
    )
  );
}

/** Takes `line` back from what a manager wrote off while its receipt was queued, at the cost of that write-off. */
function recoverWrittenOffStock(progress, line) {
  const {posting, order} = progress;
  const error = createTransitError(posting, order, line);
  const {qtyWrittenOff, writtenOffCost} = getWriteOff(progress, line);
  if (line.qty > qtyWrittenOff || posting.isApproved) {
    throw error;
  }
  posting.refuseUnlessLate(error, {
    collection: 'transferOrders',
    id: order.id,
    ...pick(line, ['itemId', 'lotOrSerial']),
    message: `These goods had been written off on ${order.number}, and are in stock again.`,
  });
  progress.moveStock({
    ...line,
    toPalletCode: line.palletCode,
    category: 'adjustment',
    totalCost: prorateDecimal(writtenOffCost, line.qty, qtyWrittenOff),
  });
}

export const transferInHandler = defineTransferHandler({
  type: 'transferIn',
  shape: {
    lines: createLinesField(arrivalLineSchema),
    precedesDispatch: z
      .boolean()
      .optional()
      .describe(
        'Waits, with status 202, for goods that are not recorded as sent yet',
      ),
  },
  warehouseField: 'toWarehouseId',
  defaultBinKind: 'receiving',
  approvalKind: 'earlyReceipt',
  readsLaterEntries: true,
  /** Only a worker who knew that the dispatch was missing expects it to be recorded after the receipt. */
  isUnblockedBy: ({payload, occurredAt}, dispatch) =>
    payload.precedesDispatch ||
    Date.parse(dispatch.occurredAt) <
      Date.parse(occurredAt) + CLOCK_TOLERANCE_MS,
  listImpliedLines: listTransitPalletLines,
  moveLines(progress, {lines, precedesDispatch}) {
    const allocation = allocateArrival(progress, lines);
    const {missingLines} = allocation;
    if (
      missingLines.length > 0 &&
      (precedesDispatch ||
        missingLines.every(line => followsWriteOff(progress, line))) &&
      canAwaitDispatch(progress, missingLines)
    ) {
      progress.posting.needsApproval = true;
      progress.posting.approvalDetails = precedesDispatch
        ? null
        : {followsWriteOff: true};
      return;
    }
    postArrival(progress, allocation);
    missingLines.forEach(line => recoverWrittenOffStock(progress, line));
  },
});
