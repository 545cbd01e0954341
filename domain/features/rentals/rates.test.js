import assert from 'node:assert/strict';
import {test} from 'node:test';
import {chunk, range} from 'es-toolkit';
import fc from 'fast-check';
import {sumDecimals} from '../../common/decimal.js';
import {calculateRentalPrice} from './rates.js';

test('at 40, 150 and 400, four days cost 150 and nine cost 230', () => {
  const rates = {dayRate: 40, weekRate: 150, monthRate: 400};
  assert.deepEqual(
    [1, 4, 9, 20, 28, 29].map(dayCount =>
      calculateRentalPrice(rates, dayCount),
    ),
    [40, 150, 230, 400, 400, 440],
  );
});

test('the price equals the cheapest of all combinations, and the sum of its 28-day periods', () => {
  const centsArbitrary = maxCents =>
    fc.oneof(
      fc.integer({min: 1, max: maxCents}),
      fc.constantFrom(null, 0, 700),
    );
  fc.assert(
    fc.property(
      fc.tuple(
        centsArbitrary(9000),
        centsArbitrary(50_000),
        centsArbitrary(200_000),
      ),
      fc.integer({min: 1, max: 200}),
      ([dayCents, weekCents, monthCents], dayCount) => {
        const prices = [];
        for (const monthCount of range(monthCents ? 9 : 1)) {
          for (const weekCount of range(weekCents ? 30 : 1)) {
            const remainingDayCount = Math.max(
              0,
              dayCount - 28 * monthCount - 7 * weekCount,
            );
            if (dayCents || remainingDayCount === 0) {
              prices.push(
                monthCount * monthCents +
                  weekCount * weekCents +
                  remainingDayCount * dayCents,
              );
            }
          }
        }
        const expected = prices.length > 0 ? Math.min(...prices) / 100 : 0;
        const rates = {
          dayRate: dayCents && dayCents / 100,
          weekRate: weekCents && weekCents / 100,
          monthRate: monthCents && monthCents / 100,
        };
        assert.equal(calculateRentalPrice(rates, dayCount), expected);
        assert.equal(
          sumDecimals(chunk(range(dayCount), 28), days =>
            calculateRentalPrice(rates, days.length),
          ),
          expected,
        );
      },
    ),
    {seed: 21, numRuns: 2000},
  );
});
