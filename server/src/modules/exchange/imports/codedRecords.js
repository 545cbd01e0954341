import {foldCase} from '@aisleworks/domain/common/codes.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';

/**
 * For records that the case-insensitive code in `column` identifies. Returns
 * `matchRows(records, planRow)`, whose result is a `planEntry` that refuses a repeated code, skips a
 * deleted record, and takes the record's values from `planRow(row, before)`.
 */
export function createCodeMatcher(report, column, label) {
  const claimCode = report.createDuplicateCheck(label);
  return (records, planRow) => {
    const recordsByKey = new Map(
      records.map(record => [foldCase(record[column]), record]),
    );
    return row => {
      const key = row[column] && foldCase(row[column]);
      if (!key || !claimCode(row, column, row[column], key)) {
        return null;
      }
      const before = recordsByKey.get(key);
      if (before?.deleted) {
        report.skipRow(row, MESSAGES.deleted(row[column]));
        return null;
      }
      return {row, before, values: planRow(row, before)};
    };
  };
}
