import Big from 'big.js';
import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import {
  hasScale,
  MONEY_SCALE,
  prorateDecimal,
  QUANTITY_SCALE,
  splitDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {defineErrors} from '../../common/errors.js';
import {
  createLinesField,
  idField,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {changeStockValue} from '../../ledger/entries.js';
import {createTransactionSchema} from '../../ledger/schemas.js';
import {getCorrectedEntry, getQtyChange} from '../../ledger/valuation.js';

export const LANDED_COST_BASES = ['value', 'quantity', 'weight'];
export const MAX_RECEIPT_COUNT = 100;

export const createLandedCostError = defineErrors({
  LANDED_COST_ADDED: [
    409,
    'This cost has already been added as you first entered it. Add or take back the difference separately.',
  ],
  RECEIPT_NOT_POSTED: [
    409,
    'One of these receipts does not exist, or has been reversed.',
  ],
  ITEM_WITHOUT_WEIGHT: [
    422,
    '{{sku}} has no weight. Enter it, or spread the cost another way.',
  ],
  RECEIPTS_WITHOUT_VALUE: [
    422,
    'These receipts have no value. Spread the cost another way.',
  ],
});

const CHARGE_SHAPE = {reason: noteField, isRefund: z.boolean().default(false)};

export const landedCostInputSchema = z.object({
  id: idField,
  receiptIds: z.array(idField).min(1).max(MAX_RECEIPT_COUNT),
  amount: quantityField,
  basis: z.enum(LANDED_COST_BASES).default('value'),
  ...CHARGE_SHAPE,
});

/** Returns the transaction's lines for `receivedItems`: `[{receiptId, itemId, sku, value, quantity, weight}]`. */
export function allocateLandedCost({receiptIds, amount, basis}, receivedItems) {
  const postedIds = new Set(receivedItems.map(({receiptId}) => receiptId));
  if (!receiptIds.every(id => postedIds.has(id))) {
    throw createLandedCostError('RECEIPT_NOT_POSTED');
  }
  const weights = receivedItems.map(item => item[basis]);
  if (basis === 'weight' && !weights.every(Boolean)) {
    const {sku} = receivedItems.find(item => !item.weight);
    throw createLandedCostError('ITEM_WITHOUT_WEIGHT', {field: 'basis', sku});
  }
  if (!weights.some(Boolean)) {
    throw createLandedCostError('RECEIPTS_WITHOUT_VALUE', {field: 'basis'});
  }
  const scale = hasScale(amount, MONEY_SCALE) ? MONEY_SCALE : QUANTITY_SCALE;
  return splitDecimal(amount, weights, scale).flatMap((share, index) => {
    const {receiptId, itemId} = receivedItems[index];
    return share > 0 ? {receiptId, itemId, amount: share} : [];
  });
}

/**
 * Returns the part of `amount` that the stock would still carry, had the receipt included it. At a
 * moving average, every later issue takes the same fraction of the receipt as of the whole stock.
 */
function getRetainedAmount(state, {itemId, receiptId}, amount) {
  const entries = sortBy(state.find('ledgerEntries', 'itemId', itemId), [
    'occurredAt',
    'id',
  ]).flatMap(entry => getCorrectedEntry(state, entry) ?? []);
  const isReceived = entry =>
    entry.txnId === receiptId && entry.type === 'receipt';
  const receivedQty = sumDecimals(entries.filter(isReceived));
  if (receivedQty === 0) {
    throw createLandedCostError('RECEIPT_NOT_POSTED');
  }
  let stockQty = Big(0);
  let retainedQty = Big(0);
  for (const entry of entries) {
    const nextQty = stockQty.plus(getQtyChange(entry));
    if (isReceived(entry)) {
      retainedQty = retainedQty.plus(entry.qty);
    } else if (nextQty.lt(stockQty) && entry.category !== 'purchase') {
      retainedQty = nextQty.gt(0)
        ? retainedQty.times(nextQty).div(stockQty)
        : Big(0);
    }
    stockQty = nextQty;
  }
  return prorateDecimal(amount, retainedQty, receivedQty);
}

export default {
  schema: createTransactionSchema('landedCost', {
    ...CHARGE_SHAPE,
    lines: createLinesField(
      z.object({itemId: idField, receiptId: idField, amount: quantityField}),
    ),
  }),
  permission: 'manage',
  category: 'landedCost',
  readsValueHistory: true,

  applyEffects(posting, {lines, isRefund}) {
    // The change is calculated from the current stock, so it cannot be backdated.
    posting.occurredAt = posting.now;
    for (const line of lines) {
      const amount = isRefund ? -line.amount : line.amount;
      const {id: itemId} = posting.getItem(line.itemId);
      const valueChange = getRetainedAmount(posting.state, line, amount);
      changeStockValue(posting, {
        itemId,
        refLineId: line.receiptId,
        valueChange,
        priceVariance: subtractDecimals(amount, valueChange),
      });
    }
  },
};
