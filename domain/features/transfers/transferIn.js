import {z} from 'zod';
import {addDecimals, subtractDecimals} from '../../common/decimal.js';
import {createLinesField} from '../../common/fields.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {getUnseenReduction} from '../../ledger/orderEdits.js';
import {inboundLineSchema} from '../../ledger/schemas.js';
import {defineTransferHandler} from './defineTransferHandler.js';
import {
  allocateArrival,
  listTransitPalletLines,
  postArrival,
} from './transitStock.js';
import {recoverWrittenOffStock} from './writtenOffStock.js';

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
  listImpliedLines: listTransitPalletLines,
  moveLines(progress, {lines, precedesDispatch}) {
    const allocation = allocateArrival(progress, lines);
    const {missingLines} = allocation;
    if (
      missingLines.length > 0 &&
      precedesDispatch &&
      canAwaitDispatch(progress, missingLines)
    ) {
      progress.posting.needsApproval = true;
      return;
    }
    postArrival(progress, allocation);
    missingLines.forEach(line => recoverWrittenOffStock(progress, line));
  },
});
