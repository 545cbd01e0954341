import dayjs from 'dayjs';
import {attempt, memoize} from 'es-toolkit';

const MILLISECONDS_PER_QUARTER_HOUR = 15 * 60_000;
const MAX_CACHED_DATE_COUNT = 2000;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Hermes uses the operating system's zones, which may list only one name of a renamed zone. */
const ZONE_ALIASES = [
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

/** Returns null when this runtime lacks `timeZone`. An undefined `timeZone` is the device's. */
const findDateFormat = memoize(timeZone => {
  const aliases = ZONE_ALIASES.find(names => names.includes(timeZone));
  for (const name of aliases ?? [timeZone]) {
    const [, format] = attempt(
      () =>
        new Intl.DateTimeFormat('en-US', {
          timeZone: name,
          year: 'numeric',
          month: '2-digit',
          day: '2-digit',
        }),
    );
    if (format) {
      return format;
    }
  }
  return null;
});

/** Formatting is slow, and each sync asks again for the date of every queued transaction. */
const getDatesByQuarterHour = memoize(() => new Map());

/**
 * Returns the calendar date (YYYY-MM-DD) of `timestamp` in the IANA zone `timeZone`. A device that
 * lacks the zone uses its own; the server stores only zones that it has.
 */
export function getDateInZone(timestamp, timeZone) {
  const time = new Date(timestamp);
  const quarterHour = Math.floor(time / MILLISECONDS_PER_QUARTER_HOUR);
  const dates = getDatesByQuarterHour(timeZone);
  if (!dates.has(quarterHour)) {
    const dateFormat = findDateFormat(timeZone) ?? findDateFormat(undefined);
    const [month, day, year] = dateFormat.format(time).split('/');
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

/** Returns the first day of the month that is `monthCount` after that of `date`. */
export function getMonthStart(date, monthCount = 0) {
  return dayjs(date)
    .startOf('month')
    .add(monthCount, 'month')
    .format('YYYY-MM-DD');
}

/** Compares two calendar dates or two ISO timestamps. An absent `left` gives `right`. */
export function getLaterDate(left, right) {
  return left > right ? left : right;
}

/** Compares two calendar dates or two ISO timestamps. An absent `left` gives `right`. */
export function getEarlierDate(left, right) {
  return left < right ? left : right;
}

/** Returns the days from 1970-01-01 to the calendar `date`, which is parsed as UTC. */
export function getDayNumber(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function getDateOfDay(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Counts the days from `firstDate` to `lastDate`, both included. */
export function countCalendarDays(firstDate, lastDate) {
  return Math.max(0, getDayNumber(lastDate) - getDayNumber(firstDate) + 1);
}

/** Returns the first instant of the calendar `date` in `timeZone`. Zone offsets are quarter hours. */
export function getStartOfDay(date, timeZone) {
  let time = Date.parse(addDays(date, -1));
  while (getDateInZone(time, timeZone) < date) {
    time += MILLISECONDS_PER_QUARTER_HOUR;
  }
  return new Date(time);
}

/** Returns the minutes by which `timeZone` is ahead of UTC at the start of `date`. */
export function getZoneOffsetMinutes(date, timeZone) {
  return (Date.parse(date) - getStartOfDay(date, timeZone)) / 60_000;
}

export function isTimeZone(timeZone) {
  return findDateFormat(timeZone) !== null;
}

/** Sorts after every real date, so that records without a date come last. */
export const MAX_DATE = '9999-12-31';
