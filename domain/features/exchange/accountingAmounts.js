import Big from 'big.js';
import {roundIncrement} from '../../common/decimal.js';

// An invoice or a bill is `{number, reference, date, partner, discountPct, value, priorValue, lines}`,
// and a line is `{sku, name, qty, unitPrice}`. `value` is the exact sum of the lines before discount,
// as a string, and `priorValue` that of the order's earlier shipments or receipts.

export function getDocumentTotal(document) {
  return roundIncrement(
    document.priorValue,
    document.value,
    document.discountPct,
  );
}

/** Returns the lines with an `amount` after discount. The amounts add up to the document's total. */
export function allocateAmounts(document) {
  let priorValue = Big(document.priorValue);
  return document.lines.map(line => {
    const value = Big(line.qty).times(line.unitPrice);
    const amount = roundIncrement(priorValue, value, document.discountPct);
    priorValue = priorValue.plus(value);
    return {...line, amount};
  });
}
