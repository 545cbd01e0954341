import Big from 'big.js';
import {applyDiscount, subtractDecimals} from '../../common/decimal.js';

// An invoice or a bill is `{number, reference, date, partner, discountPct, value, priorValue, lines}`,
// and a line is `{sku, name, qty, unitPrice}`. `value` is the exact sum of the lines before discount,
// as a string, and `priorValue` that of the order's earlier shipments or receipts.

/** Rounds the order's running total, so that its documents and their lines add up to its total. */
function getRoundedAmount(priorValue, value, {discountPct}) {
  if (Number(priorValue) === 0) {
    return applyDiscount(value, discountPct);
  }
  return subtractDecimals(
    applyDiscount(Big(priorValue).plus(value), discountPct),
    applyDiscount(priorValue, discountPct),
  );
}

export function getDocumentTotal(document) {
  return getRoundedAmount(document.priorValue, document.value, document);
}

/** Returns the lines with an `amount` after discount. The amounts add up to the document's total. */
export function allocateAmounts(document) {
  let priorValue = Big(document.priorValue);
  return document.lines.map(line => {
    const value = Big(line.qty).times(line.unitPrice);
    const amount = getRoundedAmount(priorValue, value, document);
    priorValue = priorValue.plus(value);
    return {...line, amount};
  });
}
