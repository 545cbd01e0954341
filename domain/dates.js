import dayjs from 'dayjs';
import {memoize} from 'es-toolkit';

const getDateFormat = memoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the calendar date (YYYY-MM-DD) of `timestamp` in the IANA zone `timeZone`. */
export function getDateInZone(timestamp, timeZone) {
  const [month, day, year] = getDateFormat(timeZone)
    .format(new Date(timestamp))
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function isTimeZone(timeZone) {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
