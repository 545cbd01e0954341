import {z} from 'zod';
import {getDateInZone, getLaterDate} from '../../common/dates.js';
import {createValidationError, defineErrors} from '../../common/errors.js';
import {dateField} from '../../common/fields.js';
import {formatDate} from '../../common/format.js';

export const periodInputSchema = z.object({through: dateField});

const createPeriodError = defineErrors({
  PERIOD_CLOSED: [409, 'The books are already closed through {{date}}.'],
});

/** Returns the date on which work counts: its own in `timeZone`, or the first open day when that is closed. */
export function getBookingDate(occurredAt, timeZone, firstOpenDate) {
  return getOpenDate(getDateInZone(occurredAt, timeZone), firstOpenDate);
}

export function getOpenDate(date, firstOpenDate) {
  return getLaterDate(firstOpenDate, date);
}

/** Throws unless the day `through` has ended in all of `timeZones`, and is not before `closedThrough`. */
export function assertClosable(through, {closedThrough, timeZones, now}) {
  if (timeZones.some(timeZone => through >= getDateInZone(now, timeZone))) {
    throw createValidationError([
      {
        path: ['through'],
        message: 'Enter a day that has ended in every warehouse.',
      },
    ]);
  }
  if (closedThrough && through < closedThrough) {
    throw createPeriodError('PERIOD_CLOSED', {
      field: 'through',
      date: formatDate(closedThrough),
    });
  }
}
