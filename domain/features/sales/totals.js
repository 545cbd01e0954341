import {calculateTotal, subtractDecimals} from '../../common/decimal.js';
import {MAX_DECIMAL_SUM} from '../../common/limits.js';
import {createSalesError} from './errors.js';

/** Returns `{qty, unitPrice}` for a line of an opportunity, a quote or a sales order. */
export function getLinePricing(line) {
  return {
    qty: line.qty ?? line.qtyOrdered,
    unitPrice: line.unitPrice ?? line.price,
  };
}

/** Returns `{subtotal, discount, total}` of an opportunity, a quote or a sales order. */
export function calculateTotals({lines, discountPct}) {
  const pricedLines = lines.map(getLinePricing);
  const subtotal = calculateTotal(pricedLines);
  const total = calculateTotal(pricedLines, discountPct);
  return {subtotal, discount: subtractDecimals(subtotal, total), total};
}

/** Throws a 422 when the sum of `lines` before discount exceeds MAX_DECIMAL_SUM. */
export function assertTotalInRange(lines) {
  if (calculateTotal(lines.map(getLinePricing)) > MAX_DECIMAL_SUM) {
    throw createSalesError('TOTAL_TOO_LARGE', {
      field: 'lines',
      maxTotal: MAX_DECIMAL_SUM.toLocaleString('en-US'),
    });
  }
}
