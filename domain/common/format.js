import dayjs from 'dayjs';
import {memoize} from 'es-toolkit';

// Formats shared by the app's screens and the server's documents.

const LOCALE = 'en-US';
export const DATE_FORMAT = 'D MMM YYYY';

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

export function formatMoney(amount, currency) {
  return getMoneyFormat(currency).format(amount);
}

/** Formats a calendar date, which dayjs reads as local time, so no zone shifts the day. */
export function formatDate(date) {
  return date && dayjs(date).format(DATE_FORMAT);
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
