import {defineErrors} from '../../common/errors.js';
import {getUnitValue} from '../sales/totals.js';
import {updateReceiptStatus} from './purchaseOrders.js';

const createAmendmentError = defineErrors({
  RECEIVED_LINE_REMOVED: [
    409,
    '{{qtyReceived}} of {{sku}} has been received, so its line cannot be removed.',
  ],
  BELOW_RECEIVED_QUANTITY: [
    409,
    '{{qtyReceived}} of {{sku}} has been received. Enter at least that, or return the goods first.',
  ],
  RECEIVED_COST_LOCKED: [
    409,
    '{{sku}} has been received at its cost. For another cost, lower this line and add a new one.',
  ],
});

function assertReceiptsKept(receivedLine, lines) {
  const {id, sku, qtyOrdered, qtyReceived} = receivedLine;
  const index = lines.findIndex(line => line.id === id);
  const createLineError = (code, field) =>
    createAmendmentError(code, {field, sku, qtyReceived});
  if (index < 0) {
    throw createLineError('RECEIVED_LINE_REMOVED', 'lines');
  }
  if (lines[index].qtyOrdered < Math.min(qtyOrdered, qtyReceived)) {
    throw createLineError(
      'BELOW_RECEIVED_QUANTITY',
      `lines.${index}.qtyOrdered`,
    );
  }
  // A supplier return is valued at the line's cost, which must therefore stay that of its receipts.
  if (!getUnitValue(lines[index]).eq(getUnitValue(receivedLine))) {
    throw createLineError('RECEIVED_COST_LOCKED', `lines.${index}.unitCost`);
  }
}

/** Returns `after`, an edit of the purchase order `before`, with the status that follows. Throws when it contradicts a receipt. */
export function amendPurchaseOrder(before, after) {
  before.lines
    .filter(line => line.qtyReceived > 0)
    .forEach(line => assertReceiptsKept(line, after.lines));
  return before.status === 'draft' ? after : updateReceiptStatus(after);
}
