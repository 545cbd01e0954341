import assert from 'node:assert/strict';
import {test} from 'node:test';
import RecordStore from '@aisleworks/domain/state/RecordStore.js';
import {range, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import HashedKeyMap, {hashKey} from './HashedKeyMap.js';

const COLLIDING_KEYS = ['SKU-LWHT', 'SKU-1ZZ93', 'SKU-L37P'];
const IDS = [...COLLIDING_KEYS, ...range(30).map(String)];

const sortById = records => sortBy(records, ['id']);

test('two fixture keys share a hash, and the third has the slot after it', () => {
  const [first, second, third] = COLLIDING_KEYS.map(hashKey);
  assert.deepEqual([second, third], [first, first + 1]);
});

for (const MapClass of [HashedKeyMap, Map]) {
  test(`a store on ${MapClass.name} finds exactly its records after any puts and deletions`, () => {
    const changeArbitrary = fc.record({
      id: fc.oneof(fc.constantFrom(...COLLIDING_KEYS), fc.constantFrom(...IDS)),
      binId: fc.option(fc.constantFrom(...COLLIDING_KEYS)),
    });
    const changesArbitrary = fc.array(changeArbitrary, {
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(changesArbitrary, changes => {
        const store = new RecordStore({MapClass});
        const expectedById = new Map();
        for (const {id, binId} of changes) {
          const record = binId && {id, binId};
          store.applyChanges([{collection: 'balances', id, record}]);
          expectedById.set(id, record);
        }

        const expected = sortById([...expectedById.values()].filter(Boolean));
        assert.deepEqual(sortById(store.list('balances')), expected);
        assert.equal(store.hasRecords('balances'), expected.length > 0);
        for (const id of [...IDS, null, undefined]) {
          assert.equal(store.get('balances', id), expectedById.get(id) ?? null);
        }
        for (const binId of COLLIDING_KEYS) {
          assert.deepEqual(
            sortById(store.find('balances', 'binId', binId)),
            expected.filter(record => record.binId === binId),
          );
        }
      }),
      {seed: 1, numRuns: 200},
    );
  });
}
