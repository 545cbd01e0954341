import assert from 'node:assert/strict';
import process from 'node:process';
import {test} from 'node:test';
import fc from 'fast-check';
import {timeZoneArbitrary} from '../../../dev/testing/calendarCases.js';
import {countDuePeriods, getSubscriptionPeriod} from './subscriptions.js';

const formatUtcDate = (...parts) =>
  new Date(Date.UTC(...parts)).toISOString().slice(0, 10);

/** Returns `dayOffset` days after the anchor `day` of a month of 2027 or later, or after its last day. */
function getAnchorDate(monthIndex, day, dayOffset = 0) {
  const monthLength = new Date(Date.UTC(2027, monthIndex + 1, 0)).getUTCDate();
  return formatUtcDate(
    2027,
    monthIndex,
    Math.min(day, monthLength) + dayOffset,
  );
}

test('periods keep their anchor day: 31 January, 28 February, 31 March', () => {
  const subscription = {startDate: '2027-01-31', intervalMonths: 1};
  assert.deepEqual(
    [0, 1, 2, 13].map(
      index => getSubscriptionPeriod(subscription, index).periodStart,
    ),
    ['2027-01-31', '2027-02-28', '2027-03-31', '2028-02-29'],
  );
});

test('periods adjoin and fall due on their first day, in any time zone', () => {
  const caseArbitrary = fc.record({
    timeZone: timeZoneArbitrary,
    monthIndex: fc.nat(23),
    day: fc.constantFrom(1, 5, 14, 28, 29, 30, 31),
    intervalMonths: fc.constantFrom(1, 2, 3, 12),
    periodIndex: fc.nat(30),
  });
  fc.assert(
    fc.property(
      caseArbitrary,
      ({timeZone, monthIndex, day, intervalMonths, periodIndex}) => {
        process.env.TZ = timeZone;
        const startDate = getAnchorDate(monthIndex, day);
        const getExpectedDate = (index, dayOffset) =>
          getAnchorDate(
            monthIndex + index * intervalMonths,
            Number(startDate.slice(8)),
            dayOffset,
          );
        const subscription = {startDate, intervalMonths, billedPeriodCount: 0};
        assert.deepEqual(getSubscriptionPeriod(subscription, periodIndex), {
          periodStart: getExpectedDate(periodIndex),
          periodEnd: getExpectedDate(periodIndex + 1, -1),
        });
        assert.deepEqual(
          [-1, 0].map(dayOffset =>
            countDuePeriods(
              subscription,
              getExpectedDate(periodIndex, dayOffset),
            ),
          ),
          [periodIndex, periodIndex + 1],
        );
      },
    ),
    {seed: 21, numRuns: 500},
  );
});
