import {addDecimals, roundIncrement} from '../../common/decimal.js';

// An invoice or a bill is `{number, reference, date, partner, discountPct, value, priorValue, lines}`,
// with its order's `paymentDays`, the `freightAmount` that it charges, and any `taxCodeId` and `taxRates`.
// A line is `{sku, name, qty, unitPrice, value}`. `value` is the exact sum of the lines before discount,
// as a string, and `priorValue` that of the order's earlier shipments or receipts.

export function getDocumentTotal({
  priorValue,
  value,
  discountPct,
  freightAmount,
}) {
  return addDecimals(
    roundIncrement(priorValue, value, discountPct),
    freightAmount,
  );
}
