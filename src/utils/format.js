import {DATE_FORMAT, formatQty} from '@aisleworks/domain/common/format.js';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

export {
  formatDate,
  formatMoney,
  formatPercent,
  formatQty,
  formatQtyWithUnit,
  formatUnitPrice,
  joinDetails,
} from '@aisleworks/domain/common/format.js';

dayjs.extend(customParseFormat);

/** Only formats in which the day cannot be taken for the month. Separators are reduced to a space. */
const TYPED_DATE_FORMATS = [
  'YYYY MM DD',
  'YYYY M D',
  DATE_FORMAT,
  'DD MMM YYYY',
  'D MMMM YYYY',
  'DD MMMM YYYY',
  'MMM D YYYY',
  'MMM DD YYYY',
  'MMMM D YYYY',
  'MMMM DD YYYY',
];

export function formatDateRange(firstDate, lastDate) {
  return [...new Set([firstDate, lastDate])]
    .map(date => dayjs(date).format(DATE_FORMAT))
    .join(' – ');
}

export function formatQtyChange(qty) {
  return qty === 0 ? '0' : `${qty > 0 ? '+' : '−'}${formatQty(Math.abs(qty))}`;
}

export function formatFullTimestamp(timestamp) {
  return dayjs(timestamp).format(`${DATE_FORMAT}, HH:mm`);
}

/** Formats a timestamp in the device's zone, without the date when it is today. */
export function formatTimestamp(timestamp) {
  const time = dayjs(timestamp);
  return time.isSame(dayjs(), 'day')
    ? time.format('HH:mm')
    : formatFullTimestamp(timestamp);
}

/** One comma before three digits may be a decimal comma or a group separator. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2},\d{3}$/;
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Returns the number typed with a decimal point or comma, or grouped as the app displays it, with at
 * most one of `unitSymbols` before or after it. Other text, such as "1,000", is returned as is.
 */
export function parseTypedNumber(text, unitSymbols = []) {
  const unsignedText = text.trim().replace(/^-/, '');
  const symbol = unitSymbols.find(
    other => unsignedText.startsWith(other) || unsignedText.endsWith(other),
  );
  const digits = text.replace(symbol ?? '', '').trim();
  if (AMBIGUOUS_NUMBER.test(digits)) {
    return text;
  }
  if (GROUPED_NUMBER.test(digits)) {
    return Number(digits.replace(/,/g, ''));
  }
  return PLAIN_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : text;
}

/** Returns the typed date as YYYY-MM-DD. Other text, such as "01/02/2028", is returned as is. */
export function parseTypedDate(text) {
  const normalizedText = text
    .replace(/[\s,./-]+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/[a-z]/, letter => letter.toUpperCase());
  const date = dayjs(normalizedText, TYPED_DATE_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : text;
}
