import {partition} from 'es-toolkit';
import {prorateDecimal, sumDecimals} from '../../common/decimal.js';

/**
 * Rates purchase order `lines`, each `{dueDate, qtyOrdered, closedDate, receipts: [{date, qty}]}`. A line
 * is on time when all of it arrived by its due date, and late when that date passed first. A line
 * that is not due yet, or whose order was closed before it became late, is not counted.
 */
export function calculateOnTimeRate(lines, today) {
  const [onTimeLines, otherLines] = partition(
    lines,
    ({receipts, dueDate, qtyOrdered}) =>
      sumDecimals(receipts.filter(({date}) => date <= dueDate)) >= qtyOrdered,
  );
  const onTimeLineCount = onTimeLines.length;
  const lineCount =
    onTimeLineCount +
    otherLines.filter(line => line.dueDate < (line.closedDate ?? today)).length;
  return {
    lineCount,
    onTimeLineCount,
    onTimePct:
      lineCount > 0 ? prorateDecimal(100, onTimeLineCount, lineCount, 1) : null,
  };
}
