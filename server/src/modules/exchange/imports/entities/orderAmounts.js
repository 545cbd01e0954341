import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {resolveDiscounts} from '@aisleworks/domain/features/exchange/orderDiscounts.js';
import {getFileTotal} from '@aisleworks/domain/features/exchange/orderRows.js';
import {getNetPriceField} from '@aisleworks/domain/features/pricing/linePrices.js';
import {attempt, compact} from 'es-toolkit';

/** Returns the quantity and the price of `row`, in packs if it has one. Neither is defined for an invalid row. */
function readRowPricing(
  row,
  {resolveItem, resolveLine, lineSchema, fieldNames},
) {
  const [, line] = attempt(() =>
    resolveLine(lineSchema.parse(row), resolveItem(row, 'sku')),
  );
  if (!line) {
    return {row};
  }
  const priceColumn = getNetPriceField(line, fieldNames);
  return {
    row,
    priceColumn,
    qty: addPackCount(line).packCount ?? line.qtyOrdered,
    unitPrice: line[priceColumn],
  };
}

/** Returns the `discountPct` of the order in `rows`, and `netRows`, whose prices have every other discount taken off. */
export function applyDiscounts(report, rows, definition) {
  const {fieldNames, hasOrderDiscount, discountConvention} = definition;
  const hasDiscount = rows.some(row => row.discountPct);
  const lines = rows.map(row =>
    hasDiscount ? readRowPricing(row, definition) : {row},
  );
  // Such a line has an error of its own.
  if (
    hasDiscount &&
    !lines.every(({qty, unitPrice}) => qty > 0 && unitPrice >= 0)
  ) {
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
    return {
      ...row,
      [fieldNames.unitPrice]: undefined,
      [lines[index].priceColumn]: netPrices[index],
    };
  });
  return {discountPct, netRows};
}

/**
 * Completes the `summary` of the order whose values are in `row`, and warns about the money in `orderRows` that
 * its total lacks. That total includes freight and tax, unless the file's own evidently does not.
 */
export function summarizeOrder(report, row, orderRows, {totals, ...summary}) {
  const {number} = summary;
  const fileTotal = getFileTotal(orderRows, totals.grandTotal);
  const total = [
    totals.total,
    addDecimals(totals.total, totals.freightAmount),
  ].includes(fileTotal)
    ? fileTotal
    : totals.grandTotal;
  const isDifferent = fileTotal !== undefined && fileTotal !== total;
  const isTaxDifferent =
    row.taxAmount > 0 && row.taxAmount !== totals.taxAmount;
  if (isDifferent || isTaxDifferent) {
    const sentences = [
      isDifferent
        ? MESSAGES.totalDiffers(number, fileTotal, total)
        : `${number}:`,
      isTaxDifferent && MESSAGES.taxDiffers(row.taxAmount, totals.taxAmount),
      orderRows.some(line => line.hasSkippedRows || report.isSkipped(line)) &&
        MESSAGES.omittedRows,
    ];
    report.addWarning(row, compact(sentences).join(' '));
  }
  return {row: row.rowNumber, ...summary, total, fileTotal};
}
