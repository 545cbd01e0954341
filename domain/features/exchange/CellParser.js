import {isNotNil} from 'es-toolkit';
import {
  hasScale,
  multiplyDecimals,
  QUANTITY_SCALE,
} from '../../common/decimal.js';
import {DATE_TYPE} from './dates.js';
import {MESSAGES} from './messages.js';
import {CURRENCY_SYMBOL, NUMBER_TYPE} from './numbers.js';

const LOCALIZED_TYPES = {
  number: NUMBER_TYPE,
  percent: NUMBER_TYPE,
  date: DATE_TYPE,
};
export const SPREADSHEET_PRECISION = 15;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d\d$/i;
const INTEGER_AS_DECIMAL = /^[1-9]\d{2,}\.0$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(,\d{3}){2,}$/;
const CURRENCY_CODE = /^[A-Z]{3}(?=\s?[\d$€£¥])|(?<=\d\s?)[A-Z]{3}$/i;
const PERCENT_SIGN = /%$/;

// The ways in which people and programs keep a spreadsheet from dropping leading zeros.
const TEXT_FORMULA = /^=(?:T\("(.+)"\)|"(.+)")$/i;
const GUARDED_DIGITS =
  /^(?:['‘’`]|\u200b|\u200c|\u200e|\u2060)(\d[\w -]*)$|^(?:"(\d+)"|'(\d+)'|=(0\d+))$/;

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

/** Returns the text that `pattern` captures, or else `text`. */
function unwrapText(text, pattern) {
  return pattern.exec(text)?.findLast(Boolean) ?? text;
}

/** Returns true when `text` needs an apostrophe before it, to be imported as it is. */
export function matchesCorruptionPattern(text) {
  const value = text.replace(/^'+/, '');
  return (
    SPREADSHEET_ERROR.test(value) ||
    isCorruptedCode(value) ||
    TEXT_FORMULA.test(value) ||
    GUARDED_DIGITS.test(value) ||
    GUARDED_DIGITS.test(text.replace(/^'+/, "'"))
  );
}

function getCurrencySymbol(currency) {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(part => part.type === 'currency').value;
}

function findCurrencySign(text) {
  return (CURRENCY_SYMBOL.exec(text) ?? CURRENCY_CODE.exec(text))?.[0].trim();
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
 * its delimiter implies. `options.currency` is the code that an amount may have. Problems go to
 * `onError(row, column, message, question)` and `onWarning(row, message, key)`.
 */
export default class CellParser {
  detectedConventions = new Set();

  constructor(options, {onError, onWarning}) {
    this.options = options;
    this.onError = onError;
    this.onWarning = onWarning;
    this.currencySigns = options.currency && [
      options.currency,
      getCurrencySymbol(options.currency),
    ];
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
      this.readUnit(row, column, type, cell);
      this.parseLocalizedCell(row, column, type, this.removeUnit(cell, type));
    } else if (type === 'currency') {
      this.checkCurrency(row, cell);
    } else {
      this.parseTextCell(row, column, type, cell);
    }
  }

  checkCurrency(row, sign) {
    if (
      this.currencySigns &&
      !this.currencySigns.includes(sign.toUpperCase())
    ) {
      this.onWarning(
        row,
        MESSAGES.assumedCurrency(sign, this.options.currency),
      );
    }
  }

  /** Checks the currency of `cell`. In a `percent` column, its sign sets `row[column + 'Unit']` to `percent` or `amount`. */
  readUnit(row, column, type, cell) {
    const sign =
      LOCALIZED_TYPES[type] === NUMBER_TYPE && findCurrencySign(cell);
    if (sign) {
      this.checkCurrency(row, sign);
    }
    if (type === 'percent' && (sign || PERCENT_SIGN.test(cell))) {
      row[`${column}Unit`] = sign ? 'amount' : 'percent';
    }
  }

  /** Returns true when a `number` column would accept `cell`. */
  isNumeric(cell) {
    return typeof cell === 'string'
      ? NUMBER_TYPE.parseCandidates(this.removeUnit(cell, 'number')).some(
          isNotNil,
        )
      : !(cell instanceof Date);
  }

  removeUnit(cell, type) {
    const text = unwrapText(cell, TEXT_FORMULA).replace(CURRENCY_CODE, code =>
      code.toUpperCase() === this.options.currency ? '' : code,
    );
    return (type === 'percent' ? text.replace(PERCENT_SIGN, '') : text).trim();
  }

  /** Sets a parsed number or date. A number is rounded to the scale that is stored. */
  setValue(row, column, value) {
    const needsRounding =
      typeof value === 'number' && !hasScale(value, QUANTITY_SCALE);
    row[column] = needsRounding ? multiplyDecimals(value, 1) : value;
    if (needsRounding) {
      this.onWarning(row, MESSAGES.roundedNumber(value, row[column]), column);
    }
  }

  parseTextCell(row, column, type, cell) {
    if (cell[0] === "'" && matchesCorruptionPattern(cell.slice(1))) {
      // An apostrophe says that the value is meant as it is.
      row[column] = cell.slice(1);
      return;
    }
    const error = findTextError(cell, type);
    if (error) {
      this.onError(row, column, error);
      return;
    }
    const text = unwrapText(cell, TEXT_FORMULA);
    row[column] =
      type === 'text' ? normalizeText(text) : unwrapText(text, GUARDED_DIGITS);
  }

  parseNumericCell(row, column, type, cell) {
    // A formula's result carries binary noise that the spreadsheet does not display.
    const value = Number(cell.toPrecision(SPREADSHEET_PRECISION));
    if (LOCALIZED_TYPES[type] === NUMBER_TYPE) {
      this.setValue(row, column, value);
    } else if (value >= 10 ** SPREADSHEET_PRECISION) {
      this.onError(row, column, MESSAGES.corruptedCode(value.toExponential()));
    } else {
      this.parseCell(row, column, type, String(value));
    }
  }

  parseFormattedCell(row, column, type, cell) {
    const text = LOCALIZED_TYPES[type] ? null : cell.text;
    if (cell.format.includes('%')) {
      this.readUnit(row, column, type, '%');
    }
    if (type === 'percent' && cell.isPercent) {
      this.parseCell(row, column, type, cell.number * 100);
    } else if (text === null && type === 'code') {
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
      const {currency} = this.options;
      this.onError(
        row,
        column,
        currency && type === NUMBER_TYPE && CURRENCY_CODE.test(text)
          ? MESSAGES.otherCurrency(text, currency)
          : type.describeInvalid(text),
      );
    } else if (firstCandidate === secondCandidate) {
      this.setValue(row, column, firstCandidate);
    } else if (firstCandidate === undefined || secondCandidate === undefined) {
      this.setValue(row, column, firstCandidate ?? secondCandidate);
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
        this.setValue(
          row,
          column,
          type.parseCandidates(text)[type.conventions.indexOf(convention)],
        );
      } else {
        this.onError(row, column, type.describeAmbiguous(text), type.option);
      }
    }
  }
}
