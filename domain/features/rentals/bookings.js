import {countBy, groupBy, keyBy, pick} from 'es-toolkit';
import {z} from 'zod';
import {countCalendarDays} from '../../common/dates.js';
import {multiplyDecimals, sumDecimals} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {createStatusError} from '../../common/errors.js';
import {
  createLinesField,
  dateField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {MAX_ID_LIST_LENGTH} from '../../common/limits.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {createRentalError} from './errors.js';
import {
  calculateRentalPrice,
  hasRentalRates,
  RATE_FIELDS,
  rentalAmountField,
} from './rates.js';

export const BOOKING_STATUSES = [
  'booked',
  'partial',
  'rented',
  'completed',
  'cancelled',
];
/** The statuses in which units are still to be picked up. */
export const PICK_UP_STATUSES = ['booked', 'partial'];
export const OPEN_BOOKING_STATUSES = [...PICK_UP_STATUSES, 'rented'];
export const EDITABLE_BOOKING_STATUSES = ['booked'];

export const bookedQtyField = z.int().positive().max(100_000);

const lineFields = defineFields({
  id: {schema: idField.optional(), replica: false},
  itemId: {schema: idField, replica: true},
  ...createItemLookups(),
  qty: {schema: bookedQtyField, replica: true},
  // Includes `qtyReturned`.
  qtyPickedUp: {replica: true},
  qtyReturned: {replica: true},
  ...Object.fromEntries(
    RATE_FIELDS.map(field => [field, {permission: 'viewRentalRates'}]),
  ),
});

/** Holds a quantity of each line's item from `startDate` to `endDate`, both included. */
export const rentalBookingRecord = defineRecord({
  collection: 'rentalBookings',
  label: 'booking',
  numberPrefix: 'BK',
  isWarehouseScoped: true,
  replicaPermission: 'rent',
  fields: {
    number: {replica: true},
    warehouseId: {schema: idField.optional(), replica: true},
    customerId: {schema: idField, replica: true},
    customerName: {lookup: ['customerId', 'customers', 'name'], replica: true},
    status: {defaultValue: 'booked', replica: true},
    isCancelled: {type: 'boolean', defaultValue: false, replica: true},
    startDate: {schema: dateField, replica: true},
    endDate: {schema: dateField, replica: true},
    depositAmount: {schema: rentalAmountField, replica: true},
    note: {schema: makeOptional(noteField), replica: true},
    total: {replica: false},
    lines: {
      schema: createLinesField(lineFields.inputSchema).max(
        MAX_ID_LIST_LENGTH,
        `Use at most ${MAX_ID_LIST_LENGTH} lines.`,
      ),
      child: lineFields,
      replica: true,
    },
  },
});

export const bookingInputSchema = rentalBookingRecord.inputSchema;

export function assertBookingDates({startDate, endDate}, today) {
  if (endDate < startDate) {
    throw createRentalError('END_BEFORE_START', {field: 'endDate'});
  }
  if (endDate < today) {
    throw createRentalError('END_IN_PAST', {field: 'endDate'});
  }
}

/** Returns one line per item. */
export function mergeBookingLines(lines) {
  return Object.values(groupBy(lines, line => line.itemId)).map(group => ({
    ...group[0],
    qty: sumDecimals(group),
  }));
}

/** Returns the rates that the optional `storedBooking` has for `item`, or else the item's. */
export function getBookedRates(item, storedBooking) {
  const line = storedBooking?.lines.find(({itemId}) => itemId === item.id);
  return pick(hasRentalRates(line) ? line : item, RATE_FIELDS);
}

/** Returns `booking` with its `dayCount`, each line's `amount`, and their `total` before tax. */
export function priceBooking(booking) {
  const dayCount = countCalendarDays(booking.startDate, booking.endDate);
  const lines = booking.lines.map(line => ({
    ...line,
    amount: multiplyDecimals(line.qty, calculateRentalPrice(line, dayCount)),
  }));
  return {
    ...booking,
    dayCount,
    lines,
    total: sumDecimals(lines, line => line.amount),
  };
}

/** Returns the demands (fleet.js) of the units that `booking` has yet to pick up. */
export function listBookingDemands(booking) {
  return PICK_UP_STATUSES.includes(booking.status)
    ? booking.lines
        .filter(line => line.qty > line.qtyPickedUp)
        .map(({itemId, qty, qtyPickedUp}) => ({
          bookingId: booking.id,
          ...pick(booking, ['number', 'warehouseId', 'startDate', 'endDate']),
          itemId,
          qty: qty - qtyPickedUp,
        }))
    : [];
}

export function getBookingStatus({lines, isCancelled}) {
  if (lines.every(line => line.qtyPickedUp === 0)) {
    return isCancelled ? 'cancelled' : 'booked';
  }
  if (!isCancelled && lines.some(line => line.qtyPickedUp < line.qty)) {
    return 'partial';
  }
  return lines.some(line => line.qtyReturned < line.qtyPickedUp)
    ? 'rented'
    : 'completed';
}

export function getDisplayedBookingStatus({status, shortQty}) {
  return shortQty > 0 ? 'endangered' : status;
}

/** Returns `booking` with each of `units` counted in its line's `field`: `qtyPickedUp` or `qtyReturned`. */
export function addBookingProgress(booking, field, units) {
  const countsByItemId = countBy(units, unit => unit.itemId);
  const lines = booking.lines.map(line => ({
    ...line,
    [field]: line[field] + (countsByItemId[line.itemId] ?? 0),
  }));
  return {...booking, lines, status: getBookingStatus({...booking, lines})};
}

/** Returns the DomainError that keeps the check-out of `lines` to `customerId` off `booking`, or null. */
export function getPickUpError(state, booking, {customerId, lines}) {
  const {number, customerName} = booking;
  if (!PICK_UP_STATUSES.includes(booking.status)) {
    return createStatusError(booking);
  }
  if (customerId !== booking.customerId) {
    return createRentalError('BOOKED_FOR_OTHER_CUSTOMER', {
      number,
      customerName,
    });
  }
  const demandsByItemId = keyBy(
    listBookingDemands(booking),
    demand => demand.itemId,
  );
  for (const [itemId, qty] of Object.entries(
    countBy(lines, line => line.itemId),
  )) {
    const bookedQty = demandsByItemId[itemId]?.qty ?? 0;
    if (qty > bookedQty) {
      return createRentalError(
        bookedQty > 0 ? 'BOOKED_QTY_EXCEEDED' : 'NOT_ON_BOOKING',
        {
          number,
          bookedQty,
          sku: state.get('items', itemId).sku,
        },
      );
    }
  }
  return null;
}
