import {addDays} from '@aisleworks/domain/common/dates.js';

const MIN_DATE = '1900-01-01';

/** Returns the last closed day, or null. */
export async function getClosedThrough(db) {
  const {date} = await db('closed_periods').max({date: 'through'}).first();
  return date;
}

export async function getFirstOpenDate(db) {
  const closedThrough = await getClosedThrough(db);
  return closedThrough ? addDays(closedThrough, 1) : MIN_DATE;
}
