import {multiplyDecimals} from '../../common/decimal.js';
import {DATE_TYPE} from './dates.js';
import {MESSAGES} from './messages.js';
import {NUMBER_TYPE} from './numbers.js';

const LOCALIZED_TYPES = {number: NUMBER_TYPE, date: DATE_TYPE};
export const SPREADSHEET_PRECISION = 15;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d\d$/i;
const INTEGER_AS_DECIMAL = /^[1-9]\d{2,}\.0$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(,\d{3}){2,}$/;
const UNROUNDED_QUOTIENT = /\.\d{9,}$/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\x00\x1b]/;

export function normalizeText(text) {
  return text
    .normalize()
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n');
}

function isCorruptedCode(text) {
  return (
    SCIENTIFIC_NOTATION.test(text) ||
    INTEGER_AS_DECIMAL.test(text) ||
    GROUPED_INTEGER.test(text)
  );
}

/** Returns true when `text`, after any apostrophes, would be refused as corrupted by a spreadsheet. */
export function matchesCorruptionPattern(text) {
  const value = text.replace(/^'+/, '');
  return SPREADSHEET_ERROR.test(value) || isCorruptedCode(value);
}

function findTextError(text, type) {
  if (SPREADSHEET_ERROR.test(text)) {
    return MESSAGES.spreadsheetError(text);
  }
  if (type === 'code' && isCorruptedCode(text)) {
    return MESSAGES.corruptedCode(text);
  }
  return CONTROL_CHARACTER.test(text) ? MESSAGES.controlCharacter : null;
}

/**
 * Converts the cells of one file to the values of rows. A cell such as 1,234 or 01/02/2028 takes
 * the convention in `options`, or else the one that the file's other cells prove, or else the one that
 * its delimiter implies. Errors go to `onError(row, column, message)`.
 */
export default class CellParser {
  detectedConventions = new Set();

  constructor(options, onError) {
    this.options = options;
    this.onError = onError;
  }

  /**
   * Sets `row[column]` from `cell`: a non-empty trimmed string, or a workbook's number, Date or
   * `{number, format, text, isPercent}`.
   */
  parseCell(row, column, type, cell) {
    if (typeof cell === 'number') {
      this.parseNumericCell(row, column, type, cell);
    } else if (cell.format) {
      this.parseFormattedCell(row, column, type, cell);
    } else if (cell instanceof Date) {
      this.parseDateCell(row, column, type, cell);
    } else if (LOCALIZED_TYPES[type]) {
      this.parseLocalizedCell(row, column, type, cell);
    } else if (cell[0] === "'" && matchesCorruptionPattern(cell)) {
      // An apostrophe says that the value is meant as it is.
      row[column] = cell.slice(1);
    } else {
      const error = findTextError(cell, type);
      if (error) {
        this.onError(row, column, error);
      } else {
        row[column] = type === 'text' ? normalizeText(cell) : cell;
      }
    }
  }

  parseNumericCell(row, column, type, cell) {
    // A formula's result carries binary noise that the spreadsheet does not display.
    const value = Number(cell.toPrecision(SPREADSHEET_PRECISION));
    if (type === 'number') {
      // A formula such as =10/3 has more decimals than anyone would type.
      row[column] = UNROUNDED_QUOTIENT.test(String(value))
        ? multiplyDecimals(value, 1)
        : value;
    } else if (value >= 10 ** SPREADSHEET_PRECISION) {
      this.onError(row, column, MESSAGES.corruptedCode(value.toExponential()));
    } else {
      this.parseCell(row, column, type, String(value));
    }
  }

  parseFormattedCell(row, column, type, cell) {
    const text = LOCALIZED_TYPES[type] ? null : cell.text;
    if (text === null && type === 'code') {
      this.onError(row, column, MESSAGES.formattedCode(cell));
    } else {
      this.parseCell(row, column, type, text ?? cell.number);
    }
  }

  parseDateCell(row, column, type, cell) {
    if (type === 'date') {
      this.parseCell(row, column, type, String(cell.toJSON()));
    } else {
      this.onError(row, column, MESSAGES.unexpectedDate);
    }
  }

  parseLocalizedCell(row, column, typeName, text) {
    const type = LOCALIZED_TYPES[typeName];
    const candidates = type.parseCandidates(text);
    const [firstCandidate, secondCandidate] = candidates;
    if (firstCandidate === undefined && secondCandidate === undefined) {
      this.onError(row, column, type.describeInvalid(text));
    } else if (firstCandidate === secondCandidate) {
      row[column] = firstCandidate;
    } else if (firstCandidate === undefined || secondCandidate === undefined) {
      row[column] = firstCandidate ?? secondCandidate;
      this.detectedConventions.add(
        type.conventions[firstCandidate === undefined ? 1 : 0],
      );
    } else {
      (row.ambiguousCells ??= []).push({column, typeName, text});
    }
  }

  /** Call it for each row after the file's last cell. */
  resolveAmbiguousCells(row, delimiter) {
    const {ambiguousCells = []} = row;
    delete row.ambiguousCells;
    for (const {column, typeName, text} of ambiguousCells) {
      const type = LOCALIZED_TYPES[typeName];
      const detectedConventions = type.conventions.filter(name =>
        this.detectedConventions.has(name),
      );
      const convention =
        this.options[type.option] ??
        (detectedConventions.length < 2 &&
          (detectedConventions[0] ??
            type.getImpliedConvention?.(text, delimiter)));
      if (convention) {
        row[column] =
          type.parseCandidates(text)[type.conventions.indexOf(convention)];
      } else {
        this.onError(row, column, type.describeAmbiguous(text));
      }
    }
  }
}
