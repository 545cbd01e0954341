import dayjs from 'dayjs';
import {memoize} from 'es-toolkit';
import {MONEY_SCALE} from './decimal.js';

// Formats shared by the app's screens and the server's documents.

const LOCALE = 'en-US';
export const DATE_FORMAT = 'D MMM YYYY';

const quantityFormat = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 4,
});
const createCurrencyFormats = options =>
  memoize(
    currency =>
      new Intl.NumberFormat(LOCALE, {style: 'currency', currency, ...options}),
  );
const getMoneyFormat = createCurrencyFormats();
const getUnitPriceFormat = createCurrencyFormats({maximumFractionDigits: 4});

export function formatQty(qty) {
  return quantityFormat.format(qty);
}

export function formatQtyWithUnit(qty, uom) {
  return `${formatQty(qty)} ${uom}`;
}

export function formatPercent(percent) {
  return `${formatQty(percent)}%`;
}

/** Formats an amount with the currency's fraction digits. One that rounds to zero has no sign. */
export function formatMoney(amount, currency) {
  return getMoneyFormat(currency)
    .format(amount)
    .replace(/^-(?=[^1-9]*$)/, '');
}

/** Formats the price or cost of one unit, with up to 4 fraction digits. */
export function formatUnitPrice(price, currency) {
  return getUnitPriceFormat(currency).format(price);
}

export function getFractionDigitCount(currency) {
  return getMoneyFormat(currency).resolvedOptions().maximumFractionDigits;
}

/** Returns the fraction digits to which tax and exported journals are rounded in `currency`. */
export function getMoneyScale(currency) {
  return Math.min(MONEY_SCALE, getFractionDigitCount(currency));
}

/** Formats a calendar date, which dayjs reads as local time, so no zone shifts the day. */
export function formatDate(date) {
  return date && dayjs(date).format(DATE_FORMAT);
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
