import {groupBy, keyBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {describeStock} from '../../ledger/errors.js';
import {copyOrder, distributeQty} from '../../ledger/lines.js';
import {outboundLineSchema} from '../../ledger/schemas.js';
import {assertTracking} from '../../ledger/tracking.js';
import {getValuation} from '../../ledger/valuation.js';
import {
  PURCHASE_ORDER_STATUSES,
  updateReceiptStatus,
} from '../purchasing/purchaseOrders.js';
import {settleMovementCost} from '../purchasing/receivedCost.js';
import {updateReceivedStock} from '../purchasing/receivedStock.js';
import {createReturnError} from './errors.js';
import {createReturnSchema} from './schemas.js';

export function allowsSupplierReturn(order) {
  return order.lines.some(line => line.qtyReceived > 0);
}

/**
 * Returns `{orderLine, qty}` lists by lot id, for the items of `returnedLines`. The order line that
 * was filled last comes first.
 */
function groupReceipts(order, returnedLines) {
  const itemIds = new Set(returnedLines.map(line => line.itemId));
  const isReturned = ({itemId}) => itemIds.has(itemId);
  const orderLinesById = keyBy(order.lines.filter(isReturned), line => line.id);
  const receipts = (order.receivedStock ?? [])
    .filter(isReturned)
    .map(stock => ({
      ...stock,
      orderLine: orderLinesById[stock.refLineId],
    }));
  return groupBy(receipts.reverse(), getLotId);
}

export default {
  schema: createReturnSchema('purchaseOrder', outboundLineSchema),
  permission: 'receive',
  category: 'supplierReturn',

  applyEffects(posting, transaction) {
    const order = copyOrder(
      posting.getOrder(transaction, PURCHASE_ORDER_STATUSES),
    );
    const receiptsByLotId = groupReceipts(order, transaction.lines);
    for (const line of transaction.lines) {
      const item = posting.getItem(line.itemId);
      assertTracking(item, line);
      posting.assertManualBin(line.fromBinId);
      const {portions, excessQty} = distributeQty(
        line.qty,
        receiptsByLotId[getLotId(line)] ?? [],
        receipt => receipt.qty,
      );
      if (excessQty > 0) {
        throw createReturnError(
          portions.length > 0 ? 'RETURN_LIMIT' : 'NOT_RECEIVED',
          {
            ...describeStock(item, line.lotOrSerial),
            number: order.number,
            returnableQty: subtractDecimals(line.qty, excessQty),
          },
        );
      }
      for (const {target: receipt, qty} of portions) {
        const {orderLine} = receipt;
        posting.moveStock({
          ...line,
          qty,
          ...settleMovementCost(orderLine, -qty),
          remainingAverage: getValuation(posting.state, line.itemId),
          refLineId: orderLine.id,
        });
        receipt.qty = subtractDecimals(receipt.qty, qty);
        orderLine.qtyReceived = subtractDecimals(orderLine.qtyReceived, qty);
      }
    }
    posting.state.put(
      'purchaseOrders',
      updateReceivedStock(updateReceiptStatus(order), posting.entries),
    );
  },
};
