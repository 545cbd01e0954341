import assert from 'node:assert/strict';
import {test} from 'node:test';
import {constants, inflateRawSync} from 'node:zlib';
import {listPageFragments} from './blocks.js';
import DeltaLog from './DeltaLog.js';
import {MAX_PAGE_LENGTH} from './fillPage.js';

const createPosition = sequenceNumber => ({
  feed: {sequenceNumber, createdAt: 0},
});

function appendRecords(log, end, records, {hasMore = false} = {}) {
  const jsonById = new Map(
    records.map(record => [record.id, JSON.stringify(record)]),
  );
  return log.appendDelta({
    changes: {balances: {records: jsonById}},
    end,
    hasMore,
  });
}

function decodeRecords({blocks, hasMore}) {
  const fragments = listPageFragments(blocks, {hasMore});
  const json = inflateRawSync(
    Buffer.concat(fragments.map(({deflated}) => deflated)),
    {finishFlush: constants.Z_SYNC_FLUSH},
  );
  return JSON.parse(json).changes.balances.records;
}

test('a page that is not sent yet keeps the records that a later read replaces', async () => {
  const log = new DeltaLog(createPosition(1));
  const records = [
    {id: 'source', qty: 3},
    {id: 'destination', qty: 7},
  ];
  await appendRecords(log, createPosition(2), records);
  const page = log.readPage(createPosition(1));

  await appendRecords(log, createPosition(3), [{id: 'source', qty: 2}]);

  assert.deepEqual(decodeRecords(page), records);
});

test('a full page never ends at the position that requested it', async () => {
  const start = createPosition(1);
  const log = new DeltaLog(start);
  const note = 'x'.repeat(MAX_PAGE_LENGTH);
  // A delta of several pages whose feed rows have no number yet returns to its start.
  const delta = {stepIndex: 0, afterId: 'b', end: start.feed};
  await appendRecords(log, {...start, delta}, [{id: 'b', note}], {
    hasMore: true,
  });
  await appendRecords(log, start, [], {hasMore: true});
  await appendRecords(log, createPosition(2), [{id: 'a', note}]);

  assert.deepEqual(log.readPage(start).end, createPosition(2));
});
