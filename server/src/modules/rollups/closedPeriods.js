import {addDays} from '@aisleworks/domain/common/dates.js';
import {getBookingDate} from '@aisleworks/domain/features/journal/periods.js';
import {queueWrite, runSql} from '../../database/runSql.js';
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

// The company's row is the lock. No secondary index covers `currency`, so both modes lock the same record.
const PERIOD_LOCK_SQL = 'SELECT currency FROM companies';

/** `getFirstOpenDate`, which stays open until `trx` ends. */
export async function lockFirstOpenDate(trx) {
  await queueWrite(trx, `${PERIOD_LOCK_SQL} LOCK IN SHARE MODE`);
  return getFirstOpenDate(trx);
}

/** Waits for the callers of `lockFirstOpenDate` to commit, and blocks new ones until `trx` ends. */
export async function lockPeriods(trx) {
  await runSql(trx, `${PERIOD_LOCK_SQL} FOR UPDATE`);
}
