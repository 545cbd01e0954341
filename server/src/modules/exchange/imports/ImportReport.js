import {DomainError} from '@aisleworks/domain/common/errors.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {ADDRESS_COLUMN_NAMES} from '@aisleworks/domain/features/exchange/entities.js';
import {
  createInvalidImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {isUndefined, memoize, omitBy, pick} from 'es-toolkit';
import {z} from 'zod';

/** The length limit of each list of errors, warnings or orders in a response. */
export const MAX_LISTED_COUNT = 10_000;
const SAMPLE_ROW_COUNT = 20;

function getIssueColumn({path: [field, part]}) {
  if (field === 'address' || field === 'shipTo') {
    return ADDRESS_COLUMN_NAMES[part];
  }
  return field === 'barcodes' ? 'extraBarcodes' : (field ?? null);
}

const compileSchema = memoize(schema => z.compile(schema), {
  cache: new WeakMap(),
});

const compareRows = (left, right) => left.row - right.row;

export function listRowReasons(reasonsByRow) {
  return [...reasonsByRow]
    .map(([row, reason]) => ({row, reason}))
    .sort(compareRows);
}

/** Collects the errors, warnings, skipped rows and sample rows of one import. A cell keeps its first error. */
export default class ImportReport {
  errorsByRow = new Map();
  skipReasonsByRow = new Map();
  samplesByRow = new Map();
  warnings = [];

  /** The options that would resolve an error or change which rows are skipped. */
  questions = new Set();

  /** Set for an outside product's export, which its user cannot be expected to correct. */
  skipsConflicts = false;

  /** Set by the reader, once it has found the header. */
  layout = null;

  constructor({includeLayout}) {
    this.includeLayout = includeLayout;
  }

  /** Returns the report for planning `rows`: a copy without what concerns the row numbers in `excludedRows`. */
  createCopy(rows, excludedRows) {
    const copyMap = map =>
      new Map([...map].filter(([row]) => !excludedRows.has(row)));
    return Object.assign(new ImportReport(this), this, {
      errorsByRow: copyMap(this.errorsByRow),
      skipReasonsByRow: copyMap(this.skipReasonsByRow),
      samplesByRow: new Map(
        rows.slice(0, SAMPLE_ROW_COUNT).map(row => [row.rowNumber, {...row}]),
      ),
      warnings: this.warnings.filter(({row}) => !excludedRows.has(row)),
    });
  }

  addError({rowNumber}, column, error, question) {
    const errors = this.errorsByRow.get(rowNumber) ?? [];
    if (!errors.some(other => other.column === column)) {
      this.errorsByRow.set(rowNumber, [...errors, {column, error}]);
    }
    if (question) {
      this.questions.add(question);
    }
  }

  /** Warnings with the same `key` are listed once, with the first one's text. */
  addWarning({rowNumber}, warning, key = warning) {
    this.warnings.push({row: rowNumber, warning, key});
  }

  /** Overwrites the sample of `row`, if it has one, with the defined values of `records`, as they will be stored. */
  reviseSample({rowNumber}, ...records) {
    const sample = this.samplesByRow.get(rowNumber);
    if (sample) {
      Object.assign(
        sample,
        ...records.map(record => omitBy(record ?? {}, isUndefined)),
      );
    }
  }

  /** Returns the result of `applyRule`, or reports its DomainError. An undefined `column` is the error's field. */
  captureError(row, column, applyRule) {
    try {
      return applyRule();
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      this.addError(
        row,
        column === undefined ? error.details.field : column,
        error.message,
      );
      return undefined;
    }
  }

  skipRow({rowNumber}, reason) {
    if (!this.skipReasonsByRow.has(rowNumber)) {
      this.skipReasonsByRow.set(rowNumber, reason);
    }
  }

  /** Reports a valid row that conflicts with another row or with a stored record. */
  addConflict(row, column, message) {
    if (this.skipsConflicts) {
      this.skipRow(row, message);
    } else {
      this.addError(row, column, message);
    }
  }

  isSkipped(row) {
    return this.skipReasonsByRow.has(row.rowNumber);
  }

  isAccepted(row) {
    return !this.errorsByRow.has(row.rowNumber) && !this.isSkipped(row);
  }

  /** Returns the output of the zod `schema`, or undefined after reporting its issues on `row`. */
  parseInput(row, schema, input) {
    const {data, error} = compileSchema(schema).safeParse(input);
    for (const issue of error?.issues ?? []) {
      this.addError(
        row,
        getIssueColumn(issue),
        issue.values ? MESSAGES.invalidChoice(issue.values) : issue.message,
      );
    }
    return data;
  }

  /**
   * Returns `claimValue(row, column, value, key)`, which is true for the first claim of `key` (by
   * default `value`) and reports every later one as a duplicate `label`.
   */
  createDuplicateCheck(label) {
    const rowNumbersByKey = new Map();
    return (row, column, value, key = value) => {
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber) {
        this.addConflict(
          row,
          column,
          MESSAGES.duplicate(label, value, firstRowNumber),
        );
      } else {
        rowNumbersByKey.set(key, row.rowNumber);
      }
      return !firstRowNumber;
    };
  }

  listWarnings() {
    return [...indexRecords(this.warnings, ({key}) => key).values()]
      .map(warnings => ({
        ...pick(warnings[0], ['row', 'warning']),
        rowCount: warnings.length,
      }))
      .sort(compareRows)
      .slice(0, MAX_LISTED_COUNT);
  }

  listSampleRows(columns) {
    return [...this.samplesByRow.values()]
      .filter(row => this.isAccepted(row))
      .map(row => pick(row, ['rowNumber', ...columns]));
  }

  /** Returns `[{row, column, error}]`, naming each column by its header in the file. */
  listErrors() {
    const headersByColumn = new Map(Object.entries(this.layout.mapping));
    return [...this.errorsByRow]
      .flatMap(([row, errors]) =>
        errors.map(({column, error}) => ({
          row,
          column: headersByColumn.get(column) ?? column,
          error,
        })),
      )
      .sort(compareRows);
  }

  /** Throws the 422 for the collected errors, with `details` added to its own. */
  assertValid(details) {
    if (this.errorsByRow.size > 0) {
      const errors = this.listErrors();
      throw createInvalidImportError(errors.slice(0, MAX_LISTED_COUNT), {
        errorCount: errors.length,
        questions: [...this.questions],
        ...(this.includeLayout && {layout: this.layout}),
        ...details,
      });
    }
  }
}
