import {addDays} from '@aisleworks/domain/common/dates.js';
import {getBookingDate} from '@aisleworks/domain/features/journal/periods.js';
import {runSql} from '../../database/runSql.js';
import {loadTimeZonesById} from './timeZones.js';

const MIN_DATE = '1900-01-01';

/** Returns the last closed day, or null. */
export async function getClosedThrough(db) {
  const [{date}] = await runSql(
    db,
    'SELECT MAX(through) AS date FROM closed_periods',
  );
  return date;
}

export async function getFirstOpenDate(db) {
  const closedThrough = await getClosedThrough(db);
  return closedThrough ? addDays(closedThrough, 1) : MIN_DATE;
}

/** Returns `getDate({warehouseId, occurredAt, postedAt})`: the booking date, given the periods that were closed at `postedAt`. */
export async function loadBookingDates(db) {
  const timeZonesById = await loadTimeZonesById(db);
  const periods = await db('closed_periods').orderBy('through', 'desc');
  return ({warehouseId, occurredAt, postedAt}) => {
    const period = periods.find(({closedAt}) => closedAt <= postedAt);
    return getBookingDate(
      occurredAt,
      timeZonesById[warehouseId],
      period ? addDays(period.through, 1) : MIN_DATE,
    );
  };
}
