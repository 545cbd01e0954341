import {groupBy, keyBy, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {MAX_DATE} from '../../common/dates.js';
import {
  addDecimals,
  getRemainder,
  multiplyDecimals,
  subtractDecimals,
} from '../../common/decimal.js';
import {defineErrors} from '../../common/errors.js';
import {createLinesField, idField, makeOptional} from '../../common/fields.js';
import {assertPermission} from '../../common/roles.js';
import {createStockError} from '../../ledger/errors.js';
import {
  copyOrder,
  distributeQty,
  mergeLines,
  sumQtyBy,
} from '../../ledger/lines.js';
import {
  getUnseenReduction,
  reportOrderEdit,
  restoreOrderedQty,
} from '../../ledger/orderEdits.js';
import {
  createReferenceShape,
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {
  checkShippedSerials,
  SHIPPED_SERIALS_SHAPE,
} from '../serials/shippedSerials.js';
import {
  PURCHASE_ORDER_STATUSES,
  RECEIVABLE_STATUSES,
  updateReceiptStatus,
} from './purchaseOrders.js';
import {reverseReceivedEntry, settleMovementCost} from './receivedCost.js';
import {updateReceivedStock} from './receivedStock.js';
import {
  addUnorderedLines,
  buildDeliveryOrder,
  trimUnorderedLines,
} from './unorderedGoods.js';

const MAX_RECEIPT_RATIO = 1.1;

const createReceiptError = defineErrors({
  OVER_RECEIPT: [
    409,
    '{{qtyReceived}} of {{sku}} is more than 110% of the {{qtyOrdered}} ordered. A manager must confirm it.',
  ],
  RECEIPT_RETURNED: [
    409,
    'Part of this receipt has been returned to the supplier.',
  ],
});

/** Returns the largest storable cumulative quantity that needs no manager confirmation. */
function getReceiptLimit({qtyOrdered}) {
  const exactLimit = multiplyDecimals(qtyOrdered, MAX_RECEIPT_RATIO, 5);
  const roundedLimit = multiplyDecimals(qtyOrdered, MAX_RECEIPT_RATIO);
  return roundedLimit > exactLimit
    ? subtractDecimals(roundedLimit, 0.0001)
    : roundedLimit;
}

// A quantity fills the ordered quantities first, then the tolerances, and only then exceeds one.
const CAPACITY_FUNCTIONS = [
  line => getRemainder(line.qtyOrdered, line.qtyReceived),
  line => getRemainder(getReceiptLimit(line), line.qtyReceived),
  () => Infinity,
];

/** Adds `qty` to the `qtyReceived` of `orderLines` and returns `[{target: orderLine, qty}]`. */
function fillOrderLines(orderLines, qty) {
  let remainingQty = qty;
  const allPortions = CAPACITY_FUNCTIONS.flatMap(getCapacity => {
    const {portions, excessQty} = distributeQty(
      remainingQty,
      remainingQty > 0 ? orderLines : [],
      getCapacity,
    );
    for (const portion of portions) {
      portion.target.qtyReceived = addDecimals(
        portion.target.qtyReceived,
        portion.qty,
      );
    }
    remainingQty = excessQty;
    return portions;
  });
  return mergeLines(allPortions, portion => portion.target.id);
}

/** Adds again the lines of received items that an unseen edit removed. */
function restoreReceivedLines(posting, order, lines) {
  const orderedItemIds = new Set(order.lines.map(line => line.itemId));
  for (const [itemId, qty] of sumQtyBy(
    lines.filter(line => !orderedItemIds.has(line.itemId)),
    line => line.itemId,
  )) {
    const item = posting.getItem(itemId);
    const reduction = getUnseenReduction(posting, item);
    if (reduction.qty > 0) {
      restoreOrderedQty(posting, order, item, Math.min(qty, reduction.qty), {
        qtyReceived: 0,
        unitCost: reduction.price,
      });
    }
  }
}

const exceedsReceiptLimit = line =>
  line.qtyReceived > line.qtyOrdered &&
  line.qtyReceived > getReceiptLimit(line);

function checkReceiptLimit(posting, order, orderLines) {
  const {transaction} = posting;
  if (transaction.overReceiptConfirmed) {
    assertPermission(posting.user, 'manage');
    return;
  }
  const excessLines = orderLines.filter(exceedsReceiptLimit);
  const excessLine = excessLines.find(line =>
    exceedsReceiptLimit({
      ...line,
      qtyOrdered: addDecimals(
        line.qtyOrdered,
        getUnseenReduction(posting, line).qty,
      ),
    }),
  );
  if (excessLines.length > 0 && !excessLine) {
    reportOrderEdit(posting, order);
  }
  if (excessLine && !transaction.requestApproval) {
    const {itemId, qtyOrdered, qtyReceived} = excessLine;
    throw createReceiptError('OVER_RECEIPT', {
      sku: posting.getItem(itemId).sku,
      qtyOrdered,
      qtyReceived,
    });
  }
  posting.needsApproval = Boolean(excessLine);
}

/** Checks that `order`, after a reversal or correction, has still received what it returned to the supplier. */
export function assertNothingReturned(order) {
  if (order.receivedStock.some(stock => stock.qty < 0)) {
    throw createReceiptError('RECEIPT_RETURNED');
  }
}

export default {
  schema: createTransactionSchema('receipt', {
    ...createReferenceShape('purchaseOrder'),
    lines: createLinesField(inboundLineSchema),
    // For a delivery without an order. `refId` is then a new id, which its order gets.
    supplierId: makeOptional(idField),
    overReceiptConfirmed: z.boolean().optional(),
    requestApproval: z.boolean().optional(),
    ...SHIPPED_SERIALS_SHAPE,
  }),
  permission: 'receive',
  category: 'purchase',
  defaultBinKind: 'receiving',
  isReversible: true,

  applyEffects(posting, transaction) {
    const {refId, supplierId, requestApproval} = transaction;
    const isNewOrder =
      supplierId && !posting.state.get('purchaseOrders', refId);
    const order = isNewOrder
      ? buildDeliveryOrder(posting, transaction)
      : copyOrder(
          posting.getOrder(transaction, RECEIVABLE_STATUSES, ['closed']),
        );
    restoreReceivedLines(posting, order, transaction.lines);
    const hasUnorderedGoods =
      (isNewOrder || requestApproval) &&
      addUnorderedLines(posting, order, transaction);
    const linesByItemId = groupBy(
      sortBy(order.lines, [line => line.dueDate ?? MAX_DATE]),
      line => line.itemId,
    );
    const changedLines = new Set();
    for (const line of transaction.lines) {
      const {sku} = posting.getItem(line.itemId);
      if (!linesByItemId[line.itemId]) {
        throw createStockError('NOT_ON_ORDER', {sku, number: order.number});
      }
      const toBinId = line.toBinId ?? posting.getSystemBin('receiving').id;
      posting.assertManualBin(toBinId);
      for (const {target, qty} of fillOrderLines(
        linesByItemId[line.itemId],
        line.qty,
      )) {
        posting.moveStock({
          ...line,
          toBinId,
          qty,
          ...settleMovementCost(target, qty),
          refLineId: target.id,
        });
        changedLines.add(target);
      }
    }
    checkShippedSerials(posting);
    checkReceiptLimit(posting, order, [...changedLines]);
    if (hasUnorderedGoods && !transaction.overReceiptConfirmed) {
      posting.needsApproval = true;
    }
    posting.state.put(
      'purchaseOrders',
      updateReceivedStock(updateReceiptStatus(order), posting.entries),
    );
  },

  reverseEffects(posting, original) {
    const order = updateReceivedStock(
      copyOrder(posting.getOrder(original, PURCHASE_ORDER_STATUSES)),
      posting.entries,
    );
    assertNothingReturned(order);
    const linesById = keyBy(order.lines, line => line.id);
    for (const entry of original.entries) {
      reverseReceivedEntry(linesById[entry.refLineId], entry);
    }
    posting.state.put(
      'purchaseOrders',
      updateReceiptStatus(trimUnorderedLines(order, original.id)),
    );
  },
};
