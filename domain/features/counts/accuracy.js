import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  getRemainder,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {defineRecord} from '../../common/defineRecord.js';

export const ACCURACY_PERIODS = ['week', 'month'];
const PERIOD_COUNT = 12;
const SUMMED_FIELDS = [
  'lineCount',
  'differenceCount',
  'lostValue',
  'foundValue',
  'removedValue',
];

/** The counted lines of a period, and the value that its counts and adjustments changed. */
export const accuracyRecord = defineRecord({
  collection: 'countAccuracy',
  label: 'count accuracy',
  fields: {
    lineCount: {schema: z.int()},
    differenceCount: {schema: z.int()},
    accuracyPct: {schema: z.number().nullable()},
    ...Object.fromEntries(
      ['lostValue', 'foundValue', 'removedValue', 'shrinkageValue'].map(
        name => [
          name,
          {schema: z.number().optional(), permission: 'viewCosts'},
        ],
      ),
    ),
  },
});

/** Returns the first days of the reported periods, oldest first. A week starts on Monday. */
export function listPeriodStarts(today, period) {
  const day = dayjs(today);
  const start =
    period === 'week'
      ? day.subtract((day.day() + 6) % 7, 'day')
      : day.startOf('month');
  return range(1 - PERIOD_COUNT, 1).map(offset =>
    start.add(offset, period).format('YYYY-MM-DD'),
  );
}

/** Returns the fields of `accuracyRecord` for `rows`, each of which has some of the summed fields. */
export function summarizeAccuracy(rows) {
  const sums = Object.fromEntries(
    SUMMED_FIELDS.map(name => [name, sumDecimals(rows, row => row[name] ?? 0)]),
  );
  const {lineCount, differenceCount, lostValue, foundValue, removedValue} =
    sums;
  return {
    ...sums,
    accuracyPct:
      lineCount > 0
        ? prorateDecimal(
            100,
            getRemainder(lineCount, differenceCount),
            lineCount,
            1,
          )
        : null,
    shrinkageValue: subtractDecimals(
      addDecimals(lostValue, removedValue),
      foundValue,
    ),
  };
}
