import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {isNotNil, partition, range} from 'es-toolkit';
import {cleanCell, isFilled} from './cells.js';

const TOTALS_LABEL =
  /^(grand |sub-? ?)?(totals?|sum)( \(?\d+( \p{L}+)?\)?)?:?$/iu;

/** Beside the name Total, such digits are a company's phone number or postal code. */
const CODE_DIGITS = /^[+0]\d|^[\d ]{7,}$/;

/**
 * Skips the last row of the TableReader `reader` when it holds totals: numbers with a label such as
 * Total, or numbers alone that are the sums of their columns. Warns about a total that differs.
 */
export function skipTotalsRow({rows, columns, lastCells, cellParser, report}) {
  if (rows.length < 2) {
    return;
  }
  const row = rows.at(-1);
  const labelIndex = lastCells.findIndex(cell =>
    TOTALS_LABEL.test(cleanCell(cell)),
  );
  const hasLabel = labelIndex >= 0;
  const [numberColumns, otherColumns] = partition(columns, ({type}) =>
    ['number', 'percent'].includes(type),
  );
  const isTotal = (cell, index) =>
    cellParser.isNumeric(cell) &&
    (!otherColumns.some(column => column.index === index) ||
      (hasLabel && index > labelIndex && !CODE_DIGITS.test(cell)));
  const totalIndexes = range(lastCells.length).filter(
    index => index !== labelIndex && isFilled(lastCells[index]),
  );
  if (
    totalIndexes.length === 0 ||
    !totalIndexes.every(index => isTotal(cleanCell(lastCells[index]), index))
  ) {
    return;
  }
  const totals = numberColumns
    .filter(({name}) => isNotNil(row[name]))
    .map(({name, header}) => ({
      header,
      fileTotal: row[name],
      sum: sumDecimals(rows.slice(0, -1), other => other[name] ?? 0),
    }));
  const differences = totals.filter(
    ({fileTotal, sum}) => Math.abs(fileTotal - sum) > 0.005,
  );
  if (!hasLabel && totals.length > 0 && differences.length === totals.length) {
    return;
  }
  rows.pop();
  report.errorsByRow.delete(row.rowNumber);
  report.skipRow(row, MESSAGES.totalsRow);
  for (const {header, fileTotal, sum} of differences) {
    report.addWarning(row, MESSAGES.sumDiffers(header, fileTotal, sum));
  }
}
