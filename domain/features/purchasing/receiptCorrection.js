import {pick} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {createError} from '../../common/errors.js';
import {
  codeField,
  decimalField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {changeStockValue, getEntryCost} from '../../ledger/entries.js';
import {createStockError} from '../../ledger/errors.js';
import {copyOrder} from '../../ledger/lines.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import {
  getAverageCost,
  getValuation,
  getValueAtAverage,
  replayWithoutMistakes,
} from '../../ledger/valuation.js';
import {assertTotalInRange} from '../sales/totals.js';
import {buildCorrectedLine, findReceiptLine} from './correctedLine.js';
import {correctStock} from './correctStock.js';
import {
  PURCHASE_ORDER_STATUSES,
  updateReceiptStatus,
} from './purchaseOrders.js';
import {assertNothingReturned} from './receipt.js';
import {updateReceivedStock} from './receivedStock.js';
import {trimUnorderedLines} from './unorderedGoods.js';

export const receiptCorrectionSchema = z.object({
  qty: decimalField.optional(),
  lotOrSerial: makeOptional(codeField),
  unitCost: decimalField.optional(),
  // In place of `unitCost`, for an order line in packs.
  packCost: decimalField.optional(),
  // The bin that holds the goods now, when it is not the one to which the ledger traces them.
  binId: makeOptional(idField),
  reason: noteField,
});

/** Gives the stock the average that it would have had without the mistake. The rest of `costChange` is a price variance. */
function correctValue(posting, itemId, costChange) {
  const {state} = posting;
  const intendedValuation = replayWithoutMistakes(state, itemId);
  const {qty, stockValue} = getValuation(state, itemId);
  const valueChange = subtractDecimals(
    getValueAtAverage(intendedValuation, {}, qty),
    stockValue,
  );
  const priceVariance = subtractDecimals(
    costChange,
    addDecimals(sumDecimals(posting.entries, getEntryCost), valueChange),
  );
  if (valueChange !== 0 || priceVariance !== 0) {
    changeStockValue(posting, {itemId, valueChange, priceVariance});
  }
  if (qty === 0) {
    state.put('valuations', {
      ...getValuation(state, itemId),
      averageCost: getAverageCost(intendedValuation, {}),
    });
  }
}

/** The order line takes a corrected cost when it has no other receipt, because supplier returns are valued by it. */
function correctOrder(posting, line, correctedLine, packCost) {
  const order = updateReceivedStock(
    copyOrder(posting.getOrder(line, PURCHASE_ORDER_STATUSES)),
    posting.entries,
  );
  assertNothingReturned(order);
  const orderLine = order.lines.find(({id}) => id === line.refLineId);
  if (!orderLine) {
    throw createStockError('NOT_ON_ORDER', {
      sku: posting.getItem(line.itemId).sku,
      number: order.number,
    });
  }
  const otherQty = subtractDecimals(orderLine.qtyReceived, line.qty);
  orderLine.qtyReceived = addDecimals(otherQty, correctedLine.qty);
  if (
    otherQty === 0 &&
    (correctedLine.unitCost !== line.unitCost || packCost !== undefined)
  ) {
    orderLine.unitCost = correctedLine.unitCost;
    orderLine.packCost =
      packCost ??
      (orderLine.packQty &&
        multiplyDecimals(orderLine.unitCost, orderLine.packQty));
    assertTotalInRange(order.lines);
  }
  posting.state.put(
    'purchaseOrders',
    updateReceiptStatus(trimUnorderedLines(order, line.txnId)),
  );
}

export default {
  schema: createTransactionSchema('receiptCorrection', {
    ...createReferenceShape('stockTxn'),
    entryId: z.int().positive(),
    ...receiptCorrectionSchema.shape,
  }),
  permission: 'manage',
  category: 'purchase',
  readsValueHistory: true,

  listImpliedLines(state, transaction) {
    const line = findReceiptLine(state, transaction);
    return line
      ? [
          line,
          {...line, lotOrSerial: transaction.lotOrSerial ?? line.lotOrSerial},
        ]
      : [];
  },

  applyEffects(posting, transaction) {
    const {refId, entryId, binId} = transaction;
    const receipt = posting.getWarehouseRecord('stockTxns', refId, 'receipt');
    const line = findReceiptLine(posting.state, transaction);
    if (!line) {
      throw createError('UNKNOWN_REFERENCE', {
        label: 'receipt line',
        id: entryId,
      });
    }
    if (receipt.reversedById) {
      throw createStockError('ALREADY_REVERSED');
    }
    if (binId) {
      posting.assertManualBin(binId);
    }
    const correctedLine = buildCorrectedLine(posting, line, transaction);
    posting.state.put(
      'entryCorrections',
      pick(correctedLine, [
        'id',
        'itemId',
        'lotOrSerial',
        'qty',
        'unitCost',
        'totalCost',
      ]),
    );
    correctStock(posting, line, correctedLine, binId);
    correctOrder(posting, line, correctedLine, transaction.packCost);
    correctValue(
      posting,
      line.itemId,
      subtractDecimals(correctedLine.totalCost, line.totalCost),
    );
    // The entries belong to the order, so that its returns and the trace include them.
    posting.entries.forEach(entry =>
      Object.assign(entry, pick(line, ['refType', 'refId'])),
    );
  },
};
