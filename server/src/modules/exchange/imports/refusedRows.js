import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {
  formatRowError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import Papa from 'papaparse';
import {FORMULA_PATTERN} from '../../../csv/formulaEscaping.js';
import {generateBatches, groupRows} from './batches.js';
import {listRowReasons} from './ImportReport.js';

const REASON_HEADER = 'Import problem';

/** Returns a Map from each row number to the rows of its record. A row without a key may continue the record above it. */
async function indexRecordRows(rows, getKey) {
  let previousKey;
  const groups = await groupRows(rows, row => {
    previousKey = getKey(row) || previousKey;
    return previousKey;
  });
  return new Map(
    groups.flatMap(group => group.map(row => [row.rowNumber, group])),
  );
}

/** Adds the reason of each row that has one of `errors`, and of the other rows of its record. */
async function addRefusals(refusalsByRow, errors, groupsByRow) {
  const errorsByRow = indexRecords(errors, ({row}) => row);
  const refusedGroups = new Set();
  for await (const rowNumbers of generateBatches([...errorsByRow.keys()])) {
    for (const rowNumber of rowNumbers) {
      const group = groupsByRow?.get(rowNumber);
      if (group && !refusedGroups.has(group)) {
        refusedGroups.add(group);
        group.forEach(row =>
          refusalsByRow.set(row.rowNumber, MESSAGES.refusedRecord(rowNumber)),
        );
      }
      refusalsByRow.set(
        rowNumber,
        errorsByRow
          .get(rowNumber)
          .map(({column, error}) => (column ? `${column}: ${error}` : error))
          .join(' '),
      );
    }
  }
}

/**
 * Runs `planRows(rows, report)` and returns `{plan, report, refusalsByRow}`. Errors throw the 422,
 * unless `isPartial`: then their records are left out and the remaining rows are planned again.
 * Rows with the same `getRecordKey(row)` form one record.
 */
export async function planValidRecords(
  file,
  {isPartial, getRecordKey},
  planRows,
) {
  const refusalsByRow = new Map();
  let {rows} = file;
  let groupsByRow;
  for (;;) {
    const report = file.report.createCopy(rows, refusalsByRow);
    const plan = await planRows(rows, report);
    if (report.errorsByRow.size === 0) {
      return {plan, report, refusalsByRow};
    }
    groupsByRow ??=
      getRecordKey && (await indexRecordRows(file.allRows, getRecordKey));
    await addRefusals(refusalsByRow, report.listErrors(), groupsByRow);
    rows = rows.filter(row => !refusalsByRow.has(row.rowNumber));
    if (!isPartial) {
      report.assertValid({
        validRowCount: rows.filter(row => !report.isSkipped(row)).length,
      });
    }
  }
}

/**
 * Returns the refused rows of `source` as CSV that can be corrected and imported. It keeps the file's
 * delimiter, which decides how 1.234 is read. The reason comes first, because a row may have extra fields.
 */
export function formatRefusedFile(
  {headers, delimiter, getTexts},
  refusalsByRow,
) {
  const firstIndex = headers[0] === REASON_HEADER ? 1 : 0;
  const lines = [
    [REASON_HEADER, ...headers.slice(firstIndex)],
    ...listRowReasons(refusalsByRow).map(({row, reason}) => [
      formatRowError({row, error: reason}),
      ...getTexts(row).slice(firstIndex),
    ]),
  ];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(lines, {delimiter, escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
