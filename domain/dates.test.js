import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, splitDateRange} from './dates.js';

test('the parts of a date range cover each of its days once', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.oneof(fc.nat(6), fc.nat(300_000)),
      fc.integer({min: 1, max: 5}),
      (startOffset, length, maxPartCount) => {
        const from = addDays('2024-01-01', startOffset);
        const to = addDays(from, length);

        const parts = splitDateRange({from, to}, maxPartCount);

        assert.ok(parts.length <= maxPartCount);
        assert.ok(parts.every(part => part.from <= part.to));
        assert.deepEqual(
          [...parts.map(part => part.from), addDays(to, 1)],
          [from, ...parts.map(part => addDays(part.to, 1))],
        );
      },
    ),
    {seed: 1},
  );
});
