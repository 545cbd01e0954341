import assert from 'node:assert/strict';
import {test} from 'node:test';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {range} from 'es-toolkit';
import {searchReplica} from './searchReplica.js';

const state = RecordStore.from({
  items: [
    ...range(20_000).map(index => ({
      id: `${index}`,
      sku: `A-${index}`,
      name: 'Hex bolt',
    })),
    {id: 'deleted', sku: 'D', name: 'Bolt', deleted: true},
    {id: 'prefix', sku: 'B', name: 'Bólt cutter'},
    {id: 'exact', sku: 'BOLT', name: 'Fastener'},
  ],
});
const listTexts = item => [item.sku, item.name];

test('exact and prefix matches precede earlier partial ones, and words match in any order', async () => {
  for (const [search, expectedIds] of [
    ['bolt', ['exact', 'prefix', '0']],
    ['19999 HEX', ['19999']],
    ['.*', []],
  ]) {
    const results = await searchReplica(
      state,
      [{kind: 'items', listTexts}, {kind: 'quotes'}],
      {search, limit: 3},
    );
    assert.deepEqual(
      results.map(({record}) => record.id),
      expectedIds,
    );
  }
});

test('a search lets other tasks run, and stops when one aborts it', async () => {
  const controller = new AbortController();
  let readCount = 0;
  const kind = {
    kind: 'items',
    listTexts(item) {
      readCount += 1;
      if (readCount === 1) {
        setTimeout(() => controller.abort());
      }
      return listTexts(item);
    },
  };

  await assert.rejects(
    searchReplica(state, [kind], {
      search: 'bolt',
      limit: 3,
      signal: controller.signal,
    }),
  );

  assert.ok(readCount <= 5000, `readCount is ${readCount}`);
});
