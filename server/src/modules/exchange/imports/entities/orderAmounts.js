import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {resolveDiscounts} from '@aisleworks/domain/features/exchange/orderDiscounts.js';
import {getFileTotal} from '@aisleworks/domain/features/exchange/orderRows.js';
import {compact} from 'es-toolkit';

const CHARGE_LABELS = {shippingAmount: 'Shipping', taxAmount: 'Tax'};

/** Returns the `discountPct` of the order in `rows`, and `netRows`, whose prices have every other discount taken off. */
export function applyDiscounts(report, rows, definition) {
  const {priceColumn, resolveItem, hasOrderDiscount, discountConvention} =
    definition;
  const lines = rows.map(row => ({
    row,
    qty: row.qtyOrdered,
    unitPrice: row[priceColumn] ?? resolveItem(row, 'sku')?.[priceColumn],
  }));
  // Such a line has an error of its own.
  if (!lines.every(({qty, unitPrice}) => qty > 0 && unitPrice >= 0)) {
    return {netRows: rows};
  }
  const {discountPct, netPrices = []} = resolveDiscounts(lines, {
    ...discountConvention,
    hasOrderDiscount,
    onError: (row, message, question) =>
      report.addError(row, 'discountPct', message, question),
  });
  const isPercentColumn =
    discountConvention.unit === 'percent' && report.layout.mapping.discountPct;
  const netRows = rows.map((row, index) => {
    if (
      isPercentColumn &&
      !row.discountPctUnit &&
      row.discountPct > 0 &&
      row.discountPct < 1
    ) {
      report.addWarning(
        row,
        MESSAGES.fractionalDiscount(row.discountPct),
        'fractionalDiscount',
      );
    }
    if (netPrices[index] === undefined) {
      return row;
    }
    report.addWarning(row, MESSAGES.netPrices);
    return {...row, [priceColumn]: netPrices[index]};
  });
  return {discountPct, netRows};
}

/**
 * Completes the `summary` of the order whose values are in `row`, and warns about the money in
 * `orderRows` that its total lacks.
 */
export function summarizeOrder(report, row, orderRows, summary) {
  const {number, total} = summary;
  const fileTotal = getFileTotal(orderRows, total);
  const isDifferent = fileTotal !== undefined && fileTotal !== total;
  const charges = Object.entries(CHARGE_LABELS)
    .filter(([column]) => row[column])
    .map(([column, label]) => MESSAGES.omittedCharge(label, row[column]));
  if (isDifferent || charges.length > 0) {
    const sentences = [
      isDifferent
        ? MESSAGES.totalDiffers(number, fileTotal, total)
        : `${number}:`,
      ...charges,
      orderRows.some(line => line.hasSkippedRows || report.isSkipped(line)) &&
        MESSAGES.omittedRows,
    ];
    report.addWarning(row, compact(sentences).join(' '));
  }
  return {row: row.rowNumber, ...summary, fileTotal};
}
