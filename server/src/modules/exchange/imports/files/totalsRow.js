import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {isNotNil, range} from 'es-toolkit';
import {cleanCell, isFilled} from './cells.js';

const TOTALS_LABEL =
  /^(grand |sub-? ?)?(totals?|sum)( \(?\d+( \p{L}+)?\)?)?:?$/iu;

/** Beside the name Total, such digits are a company's phone number or postal code. */
const CODE_DIGITS = /^[+0]\d|^[\d ]{7,}$/;

const isNumberColumn = ({type}) => ['number', 'percent'].includes(type);

const findLabelIndex = cells =>
  cells.findIndex(cell => TOTALS_LABEL.test(cleanCell(cell)));

/** Returns true when `cells` hold numbers and, at most, a label such as Total. */
function hasOnlyTotals({columns, cellParser}, cells) {
  const labelIndex = findLabelIndex(cells);
  const isTotal = (cell, index) =>
    cellParser.isNumeric(cell) &&
    (!columns.some(
      column => column.index === index && !isNumberColumn(column),
    ) ||
      (labelIndex >= 0 && index > labelIndex && !CODE_DIGITS.test(cell)));
  const totalIndexes = range(cells.length).filter(
    index => index !== labelIndex && isFilled(cells[index]),
  );
  return (
    totalIndexes.length > 0 &&
    totalIndexes.every(index => isTotal(cleanCell(cells[index]), index))
  );
}

/** Returns the totals of `rows[rowIndex]` that differ from the sums above it, or null when it is no totals row. */
function compareTotals(reader, rowIndex, cells) {
  const {rows, columns} = reader;
  if (rowIndex === 0 || !hasOnlyTotals(reader, cells)) {
    return null;
  }
  const totals = columns
    .filter(
      column => isNumberColumn(column) && isNotNil(rows[rowIndex][column.name]),
    )
    .map(({name, header}) => ({
      header,
      fileTotal: rows[rowIndex][name],
      sum: sumDecimals(rows.slice(0, rowIndex), row => row[name] ?? 0),
    }));
  const differences = totals.filter(
    ({fileTotal, sum}) => Math.abs(fileTotal - sum) > 0.005,
  );
  return findLabelIndex(cells) < 0 &&
    totals.length > 0 &&
    differences.length === totals.length
    ? null
    : differences;
}

/**
 * Skips the totals at the end of the TableReader `reader`: numbers with a label such as Total, or
 * numbers alone that are the sums of their columns. Only further totals and one-cell notes may
 * follow, and are skipped too. Warns about a total that differs.
 */
export function skipTotalsRows(reader) {
  const {rows, trailingCells, report} = reader;
  const isFooter = cells =>
    cells.filter(isFilled).length === 1 || hasOnlyTotals(reader, cells);
  for (const [index, cells] of trailingCells.entries()) {
    const rowIndex = rows.length - trailingCells.length + index;
    const differences =
      trailingCells.slice(index + 1).every(isFooter) &&
      compareTotals(reader, rowIndex, cells);
    if (differences) {
      const skippedRows = rows.splice(rowIndex);
      for (const row of skippedRows) {
        report.errorsByRow.delete(row.rowNumber);
        report.skipRow(
          row,
          row === skippedRows[0] ? MESSAGES.totalsRow : MESSAGES.belowTotals,
        );
      }
      for (const {header, fileTotal, sum} of differences) {
        report.addWarning(
          skippedRows[0],
          MESSAGES.sumDiffers(header, fileTotal, sum),
        );
      }
      return;
    }
  }
}
