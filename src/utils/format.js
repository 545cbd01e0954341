import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import {memoize} from 'es-toolkit';

dayjs.extend(customParseFormat);

const LOCALE = 'en-US';
const DATE_FORMAT = 'D MMM YYYY';
const TYPED_DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY-M-D',
  DATE_FORMAT,
  'DD MMM YYYY',
  'D MMMM YYYY',
];

const quantityFormat = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 4,
});
const getMoneyFormat = memoize(
  currency =>
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    }),
);

export function formatQty(qty) {
  return quantityFormat.format(qty);
}

export function formatQtyChange(qty) {
  return qty === 0 ? '0' : `${qty > 0 ? '+' : '−'}${formatQty(Math.abs(qty))}`;
}

export function formatMoney(amount, currency) {
  return getMoneyFormat(currency).format(amount);
}

/** Formats a calendar date, which dayjs reads as local time, so no zone shifts the day. */
export function formatDate(date) {
  return date && dayjs(date).format(DATE_FORMAT);
}

/** Formats a timestamp in the device's zone, without the date when it is today. */
export function formatTimestamp(timestamp) {
  const time = dayjs(timestamp);
  return time.format(
    time.isSame(dayjs(), 'day') ? 'HH:mm' : `${DATE_FORMAT}, HH:mm`,
  );
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the number typed with a decimal point or comma. Other text, such as "1,000", is returned as is. */
export function parseTypedNumber(text) {
  const trimmed = text.trim();
  const isNumber =
    /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) &&
    !/^-?[1-9]\d{0,2},\d{3}$/.test(trimmed);
  return isNumber ? Number(trimmed.replace(',', '.')) : text;
}

/** Returns the typed date as YYYY-MM-DD. Other text, such as "01/02/2028", is returned as is. */
export function parseTypedDate(text) {
  const normalized = text
    .trim()
    .toLowerCase()
    .replace(/[a-z]/, letter => letter.toUpperCase());
  const date = dayjs(normalized, TYPED_DATE_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : text;
}
