import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {getCover} from './cover.js';

const formatDay = (...parts) =>
  new Date(Date.UTC(...parts)).toISOString().slice(0, 10);

test('a cover includes the same day of its last month, or the end of a shorter month', () => {
  for (const dayNumber of range(1, 732)) {
    const warrantyStart = formatDay(2027, 0, dayNumber);
    const [year, month, day] = warrantyStart.split('-').map(Number);
    for (const warrantyMonths of [1, 6, 12, 25]) {
      const monthIndex = month - 1 + warrantyMonths;
      const lastDay = Math.min(
        day,
        new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate(),
      );
      const warrantyEnd = formatDay(year, monthIndex, lastDay);
      const unit = {warrantyStart, warrantyMonths};
      assert.deepEqual(getCover(unit, warrantyEnd), {
        warrantyEnd,
        isCovered: true,
      });
      assert.equal(
        getCover(unit, formatDay(year, monthIndex, lastDay + 1)).isCovered,
        false,
      );
    }
  }
});

test('a unit without a term is not covered on its first day', () => {
  for (const warrantyMonths of [null, 0]) {
    assert.deepEqual(
      getCover({warrantyStart: '2027-01-31', warrantyMonths}, '2027-01-31'),
      {
        warrantyEnd: null,
        isCovered: false,
      },
    );
  }
});
