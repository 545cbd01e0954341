import dayjs from 'dayjs';
import {z} from 'zod';
import {addDays, getEarlierDate} from '../../common/dates.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {defineErrors} from '../../common/errors.js';
import {
  codeField,
  createLinesField,
  dateField,
  decimalField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {createItemLookups} from '../../common/sharedFields.js';

export const SUBSCRIPTION_STATUSES = ['active', 'cancelled'];

/** The fields that decide who is billed and when. They cannot change after the first invoice. */
export const SCHEDULE_FIELDS = ['customerId', 'startDate', 'intervalMonths'];

export const createSubscriptionError = defineErrors({
  SUBSCRIPTION_BILLED: [
    409,
    '{{number}} has been invoiced, so this cannot change. Cancel it and start a new subscription.',
  ],
  UNKNOWN_SUBSCRIPTION_SERIAL: [422, 'No unit has the serial {{serial}}.'],
});

const lineFields = defineFields({
  id: {schema: idField.optional()},
  itemId: {schema: idField},
  ...createItemLookups(),
  qty: {schema: quantityField},
  unitPrice: {schema: makeOptional(decimalField), permission: 'viewPrices'},
});

export const subscriptionRecord = defineRecord({
  collection: 'subscriptions',
  label: 'subscription',
  numberPrefix: 'SUB',
  isWarehouseScoped: true,
  replicaPermission: 'viewSales',
  fields: {
    number: {replica: true},
    status: {defaultValue: 'active', replica: true},
    warehouseId: {schema: idField.optional(), replica: false},
    customerId: {schema: idField, replica: false},
    customerName: {lookup: ['customerId', 'customers', 'name'], replica: false},
    startDate: {schema: dateField, replica: false},
    intervalMonths: {schema: z.int().min(1).max(120), replica: false},
    serial: {schema: makeOptional(codeField), replica: false},
    serialItemId: {schema: makeOptional(idField), replica: false},
    serialItemName: {lookup: ['serialItemId', 'items', 'name'], replica: false},
    note: {schema: makeOptional(noteField), replica: false},
    billedPeriodCount: {defaultValue: 0, replica: false},
    cancelDate: {replica: false},
    // The start of the first period without an invoice, or null when a cancellation leaves none to invoice.
    nextBillingDate: {replica: false},
    // The price of one period, before tax.
    total: {permission: 'viewPrices'},
    lines: {
      schema: createLinesField(lineFields.inputSchema),
      child: lineFields,
      replica: false,
    },
  },
});

export const subscriptionInputSchema = subscriptionRecord.inputSchema;

/** Counts from `startDate` instead of from the previous period, so that a short month does not move the anchor day. */
function getPeriodStart({startDate, intervalMonths}, periodIndex) {
  return dayjs(startDate)
    .add(periodIndex * intervalMonths, 'month')
    .format('YYYY-MM-DD');
}

export function getSubscriptionPeriod(subscription, periodIndex) {
  return {
    periodStart: getPeriodStart(subscription, periodIndex),
    periodEnd: addDays(getPeriodStart(subscription, periodIndex + 1), -1),
  };
}

/** Returns the start of the first period without an invoice, or null when it is after `cancelDate`. */
export function getNextBillingDate(subscription) {
  const {billedPeriodCount, cancelDate} = subscription;
  const periodStart = getPeriodStart(subscription, billedPeriodCount);
  return cancelDate && periodStart > cancelDate ? null : periodStart;
}

const getMonthNumber = date => dayjs(date).year() * 12 + dayjs(date).month();

/** Counts the periods without an invoice that start by `through` and by `cancelDate`. */
export function countDuePeriods(subscription, through) {
  const {startDate, intervalMonths, billedPeriodCount, cancelDate} =
    subscription;
  const lastDate = getEarlierDate(cancelDate, through);
  const lastIndex = Math.floor(
    (getMonthNumber(lastDate) - getMonthNumber(startDate)) / intervalMonths,
  );
  const startedCount =
    getPeriodStart(subscription, lastIndex) <= lastDate
      ? lastIndex + 1
      : lastIndex;
  return Math.max(0, startedCount - billedPeriodCount);
}

/** Returns the last day that has been invoiced, or null. */
export function getInvoicedUntil(subscription) {
  const {billedPeriodCount} = subscription;
  return billedPeriodCount > 0
    ? getSubscriptionPeriod(subscription, billedPeriodCount - 1).periodEnd
    : null;
}
