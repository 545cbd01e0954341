import assert from 'node:assert/strict';
import {test} from 'node:test';
import {calculateOnTimeRate} from './onTimeRate.js';

test('an undelivered line of a closed order is late only if it was overdue when the order closed', () => {
  const countLines = closedDate =>
    calculateOnTimeRate(
      [{dueDate: '2028-03-10', qtyOrdered: 1, receipts: [], closedDate}],
      '2028-04-01',
    ).lineCount;
  assert.deepEqual(['2028-03-10', '2028-03-11'].map(countLines), [0, 1]);
});
