import {
  applyDiscount,
  calculateTotal,
  subtractDecimals,
  sumDecimals,
  sumLineValues,
} from '../../common/decimal.js';
import {MAX_DECIMAL_SUM} from '../../common/limits.js';
import {createSalesError} from './errors.js';

/** Returns `{qty, unitPrice}` for a line of an opportunity, a quote or a sales order. */
export function getLinePricing(line) {
  return {
    qty: line.qty ?? line.qtyOrdered,
    unitPrice: line.unitPrice ?? line.price,
  };
}

/** Returns a document's lines with the `qty` and `unitPrice` that it charges. A shipped order charges what it shipped. */
export function listChargedLines({lines, status}) {
  return lines.map(line => ({
    ...line,
    ...getLinePricing(line),
    ...(status === 'shipped' && {qty: line.qtyPicked}),
  }));
}

/** Returns the `priorValue` of the backorder of `order`. It is 0 on a device, which holds no prices. */
export function getCumulativeValue({lines, priorValue}) {
  return sumLineValues(
    lines.map(({qtyPicked, unitPrice}) => ({
      qty: qtyPicked,
      unitPrice: unitPrice ?? 0,
    })),
    priorValue ?? 0,
  ).toFixed();
}

/**
 * Returns `{subtotal, discount, rounding, total}` of a priced document. `total` is rounded once,
 * whereas `subtotal` sums the rounded line amounts: subtotal - discount + rounding = total.
 */
export function calculateTotals(document) {
  const {discountPct, priorValue} = document;
  const pricedLines = listChargedLines(document);
  const subtotal = sumDecimals(pricedLines, line => calculateTotal([line]));
  const discountedSubtotal = applyDiscount(subtotal, discountPct);
  const total = calculateTotal(pricedLines, discountPct, priorValue ?? 0);
  return {
    subtotal,
    discount: subtractDecimals(subtotal, discountedSubtotal),
    rounding: subtractDecimals(total, discountedSubtotal),
    total,
  };
}

/**
 * Returns the `{kind, amount}` rows to show above a document's total, which add up to it. There are
 * none when the line amounts already do.
 */
export function listTotalBreakdown(document) {
  const {subtotal, discount, rounding} = calculateTotals(document);
  const adjustments = [
    {kind: 'discount', amount: -discount},
    {kind: 'rounding', amount: rounding},
  ].filter(({amount}) => amount !== 0);
  return adjustments.length > 0
    ? [{kind: 'subtotal', amount: subtotal}, ...adjustments]
    : [];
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
