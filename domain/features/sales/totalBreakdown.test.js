import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sum} from 'es-toolkit';
import fc from 'fast-check';
import {calculateTotals, listTotalRows} from './totals.js';

const divideHalfUp = (dividend, divisor) =>
  Math.floor((dividend + divisor / 2) / divisor);
const convertToCents = amount => Math.round(amount * 100);

test('the printed line amounts and the breakdown add up to the total that is rounded once', () => {
  const lineArbitrary = fc.record({
    qty: fc.integer({min: 1, max: 99}),
    priceInMills: fc.nat(99_999),
  });
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.nat(100), (lines, discountPct) => {
      const mills = lines.map(line => line.qty * line.priceInMills);
      const lineCents = sum(mills.map(value => divideHalfUp(value, 10)));
      const totalCents = divideHalfUp(sum(mills) * (100 - discountPct), 1000);
      const document = {
        lines: lines.map(({qty, priceInMills}) => ({
          qty,
          unitPrice: priceInMills / 1000,
        })),
        discountPct,
      };
      const [subtotalCents = lineCents, ...adjustmentCents] = listTotalRows(
        calculateTotals(document),
      )
        .slice(0, -1)
        .map(row => convertToCents(row.amount));

      assert.equal(subtotalCents, lineCents);
      assert.equal(lineCents + sum(adjustmentCents), totalCents);
      assert.equal(convertToCents(calculateTotals(document).total), totalCents);
    }),
    {seed: 1746, numRuns: 300},
  );
});
