import {DomainError} from '@aisleworks/domain/common/errors.js';
import {ADDRESS_COLUMN_NAMES} from '@aisleworks/domain/features/exchange/entities.js';
import {
  createInvalidImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';

const MAX_LISTED_ERROR_COUNT = 10_000;

function getIssueColumn({path: [field, part]}) {
  if (field === 'address' || field === 'shipTo') {
    return ADDRESS_COLUMN_NAMES[part];
  }
  return field === 'barcodes' ? 'extraBarcodes' : (field ?? null);
}

const compareRows = (left, right) => left.row - right.row;

/** Collects the errors and the skipped rows of one import. A cell keeps its first error. */
export default class ImportReport {
  errors = [];
  errorCount = 0;
  invalidColumnsByRow = new Map();
  skipReasonsByRow = new Map();

  /** Set for an outside product's export, which its user cannot be expected to correct. */
  skipsConflicts = false;

  constructor({includeLayout}) {
    this.includeLayout = includeLayout;
  }

  addError({rowNumber}, column, error) {
    const columns = this.invalidColumnsByRow.get(rowNumber) ?? [];
    if (columns.includes(column)) {
      return;
    }
    this.invalidColumnsByRow.set(rowNumber, [...columns, column]);
    this.errorCount += 1;
    if (this.errors.length < MAX_LISTED_ERROR_COUNT) {
      this.errors.push({row: rowNumber, column, error});
    }
  }

  /** Reports the DomainError that `assertRule` throws, if any. */
  captureError(row, column, assertRule) {
    try {
      assertRule();
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      this.addError(row, column, error.message);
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
    return !this.invalidColumnsByRow.has(row.rowNumber) && !this.isSkipped(row);
  }

  /** Returns the output of the zod `schema`, or undefined after reporting its issues on `row`. */
  parseInput(row, schema, input) {
    const {data, error} = schema.safeParse(input);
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

  listSkippedRows() {
    return [...this.skipReasonsByRow]
      .map(([row, reason]) => ({row, reason}))
      .sort(compareRows);
  }

  /** Throws the 422 for the collected errors, naming each column by its header in the file. */
  assertValid(layout) {
    if (this.errorCount > 0) {
      const errors = this.errors.sort(compareRows).map(error => ({
        ...error,
        column: layout.mapping[error.column] ?? error.column,
      }));
      throw createInvalidImportError(errors, {
        errorCount: this.errorCount,
        ...(this.includeLayout && {layout}),
      });
    }
  }
}
