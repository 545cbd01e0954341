import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createUnitFilters, listCoverageWarnings} from './units.js';

const TODAY = '2028-03-30';

test('a unit is due soon from today to 7 days ahead, and overdue from the day after its due date', () => {
  const filters = createUnitFilters(TODAY);
  const listFilterNames = dueDate =>
    Object.keys(filters).filter(name =>
      filters[name]({state: 'loaned', dueDate}),
    );
  assert.deepEqual(
    ['2028-03-29', TODAY, '2028-04-06', '2028-04-07'].map(listFilterNames),
    [['overdue', 'out'], ['dueSoon', 'out'], ['dueSoon', 'out'], ['out']],
  );
});

test('a warranty or subscription is flagged from 30 days before its end, and has ended the day after', () => {
  assert.deepEqual(
    listCoverageWarnings(
      {warrantyEnd: '2028-04-29', subscriptionEnd: '2028-04-30'},
      TODAY,
    ),
    [{field: 'warrantyEnd', date: '2028-04-29', hasEnded: false}],
  );
  assert.deepEqual(
    listCoverageWarnings(
      {warrantyEnd: TODAY, subscriptionEnd: '2028-03-29'},
      TODAY,
    ).map(warning => warning.hasEnded),
    [false, true],
  );
});
