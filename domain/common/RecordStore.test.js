import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import RecordStore from './RecordStore.js';

const changeArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c'),
  binId: fc.constantFrom('A-1', 'A-2', null),
  qty: fc.integer({min: 1, max: 2}),
});

test('hasMatch sees the latest version of each record through overlays', () => {
  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary), {minLength: 1}), layers => {
      const latestById = new Map();
      let store = null;
      for (const records of layers) {
        store = new RecordStore(store);
        for (const record of records) {
          latestById.set(record.id, record);
          store.applyChanges([
            {
              collection: 'balances',
              id: record.id,
              record: record.binId && record,
            },
          ]);
        }
      }

      assert.equal(
        store.hasMatch('balances', 'binId', 'A-1', ({qty}) => qty === 2),
        [...latestById.values()].some(
          ({binId, qty}) => binId === 'A-1' && qty === 2,
        ),
      );
    }),
    {seed: 1},
  );
});
