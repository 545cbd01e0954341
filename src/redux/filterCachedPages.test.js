import assert from 'node:assert/strict';
import {test} from 'node:test';
import {filterCachedPages} from './filterCachedPages.js';

const PAGE = {
  params: {limit: 50},
  nextCursor: null,
  data: [
    {
      id: 'a',
      status: 'draft',
      customerName: 'Oakes',
      dueDate: '2028-01-01',
      lines: [{itemId: 'x'}],
    },
    {
      id: 'b',
      status: 'sent',
      customerName: 'Brandt',
      dueDate: null,
      lines: [{itemId: 'y'}],
    },
  ],
};
const listIds = (pages, params) =>
  filterCachedPages(pages, params)?.data.map(record => record.id);

test('a cached list is narrowed by each known filter, and sorted', () => {
  for (const [params, expectedIds] of [
    [{status: 'sent,accepted', search: undefined}, ['b']],
    [{search: 'oak'}, ['a']],
    [{itemId: 'y'}, ['b']],
    [{dueBefore: '2028-01-02'}, ['a']],
    [{status: 'rejected'}, []],
    [{sort: 'customerName'}, ['b', 'a']],
    [{sort: '-status'}, ['b', 'a']],
  ]) {
    assert.deepEqual(listIds([PAGE], params), expectedIds);
  }
});

test('the newest cached copy of a record decides whether it matches', () => {
  const newerPage = {
    params: {status: 'sent'},
    data: [{id: 'a', status: 'sent'}],
  };
  assert.deepEqual(listIds([PAGE, newerPage], {status: 'draft'}), []);
});

test('a list is not reported as empty when its records may not be cached', () => {
  assert.equal(
    listIds([{...PAGE, nextCursor: 'c'}], {status: 'rejected'}),
    undefined,
  );
  assert.equal(listIds([PAGE], {deleted: true}), undefined);
  assert.equal(listIds([PAGE], {cursor: 'c'}), undefined);
  assert.equal(listIds([], undefined), undefined);
});
