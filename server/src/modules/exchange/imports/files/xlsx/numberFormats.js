import {SPREADSHEET_PRECISION} from '@aisleworks/domain/features/exchange/CellParser.js';
import {attempt} from 'es-toolkit';
import SSF from 'ssf';

const DAY_MS = 86_400_000;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

/** ssf prints a locale token such as `[$-409]` as a dollar sign. */
const LOCALE_TOKEN = /\[\$-[^\]]*\]/g;
const NON_PLACEHOLDER = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const PLAIN_NUMBER = /^[\p{Sc}\s]*1(\.0*)?(E\+0+)?[\p{Sc}\s]*$/u;

/** Returns the format that a workbook's `numFmtId` stands for when the workbook does not define it. */
export function getBuiltInFormat(id) {
  const isEastAsianDate = (id >= 27 && id <= 36) || (id >= 50 && id <= 58);
  return SSF.get_table()[isEastAsianDate ? 14 : id] ?? 'General';
}

/** Returns null for a format that ssf does not support. */
function formatNumber(format, number) {
  const [, text] = attempt(() =>
    SSF.format(format.replace(LOCALE_TOKEN, ''), number).trim(),
  );
  return text;
}

/** Returns the displayed text, or null unless it has every digit of the integer `number`. */
function formatCode(format, number) {
  const text = /^\d{1,15}$/.test(number) ? formatNumber(format, number) : null;
  return text?.replace(/\D/g, '').includes(number) ? text : null;
}

/**
 * Returns the function that converts a number with `format` to a cell of CellParser: a Date, a
 * percentage, a code that the format pads or labels (000123, SKU-123), or the number itself.
 */
export function createNumberConverter(format, {isDate1904} = {}) {
  if (SSF.is_date(format)) {
    const epochMs = isDate1904 ? EPOCH_1904_MS : EPOCH_1900_MS;
    return number => new Date(epochMs + Math.round(number * DAY_MS));
  }
  if (format.replace(NON_PLACEHOLDER, '').includes('%')) {
    return number => ({
      number,
      format,
      text: `${Number((number * 100).toPrecision(SPREADSHEET_PRECISION))}%`,
      isPercent: true,
    });
  }
  return PLAIN_NUMBER.test(formatNumber(format, 1)) && !format.startsWith('00')
    ? number => number
    : number => ({number, format, text: formatCode(format, number)});
}
