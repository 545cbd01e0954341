import dayjs from 'dayjs';
import {memoize} from 'es-toolkit';

const MILLISECONDS_PER_QUARTER_HOUR = 15 * 60_000;
const MAX_CACHED_DATE_COUNT = 2000;

const getDateFormat = memoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Formatting is slow, and each sync asks again for the date of every queued transaction. */
const getDatesByQuarterHour = memoize(() => new Map());

/** Returns the calendar date (YYYY-MM-DD) of `timestamp` in the IANA zone `timeZone`. */
export function getDateInZone(timestamp, timeZone) {
  const time = new Date(timestamp);
  const quarterHour = Math.floor(time / MILLISECONDS_PER_QUARTER_HOUR);
  const dates = getDatesByQuarterHour(timeZone);
  if (!dates.has(quarterHour)) {
    const [month, day, year] = getDateFormat(timeZone).format(time).split('/');
    if (dates.size === MAX_CACHED_DATE_COUNT) {
      dates.clear();
    }
    dates.set(quarterHour, `${year}-${month}-${day}`);
  }
  return dates.get(quarterHour);
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the first instant of the calendar `date` in `timeZone`. Zone offsets are quarter hours. */
export function getStartOfDay(date, timeZone) {
  let time = Date.parse(addDays(date, -1));
  while (getDateInZone(time, timeZone) < date) {
    time += MILLISECONDS_PER_QUARTER_HOUR;
  }
  return new Date(time);
}

export function isTimeZone(timeZone) {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Sorts after every real date, so that records without a date come last. */
export const MAX_DATE = '9999-12-31';
