import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createMemoryStorage} from '../../dev/fakes/memoryStorage.js';
import {createSliceStorage} from './sliceStorage.js';

const createValue = (character, isLarge) => [
  character.repeat(isLarge ? 60_000 : 1),
];

test('a change to a small field does not write a large field again', async () => {
  const memory = createMemoryStorage();
  await createSliceStorage(memory).setItem('slice', {
    entries: createValue('a', true),
    drafts: [],
  });
  const storage = createSliceStorage(memory);
  const state = await storage.getItem('slice');
  const writtenKeys = [];
  memory.beforeWrite = key => writtenKeys.push(key);

  await storage.setItem('slice', {...state, drafts: ['scanned']});

  assert.deepEqual(writtenKeys, ['slice']);
  assert.ok(memory.values.get('slice').length < 100);
});

test('whichever write fails, a restart reads all fields of the last committed state', async () => {
  const valueArbitrary = fc
    .tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean())
    .map(args => createValue(...args));
  const stepArbitrary = fc.record({
    changes: fc.record(
      {entries: valueArbitrary, drafts: valueArbitrary},
      {requiredKeys: []},
    ),
    allowedWriteCount: fc.integer({min: 0, max: 5}),
    restarts: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8}), async steps => {
      const memory = createMemoryStorage();
      let storage = createSliceStorage(memory);
      let committedState = null;
      for (const {changes, allowedWriteCount, restarts} of steps) {
        let writeCount = 0;
        memory.beforeWrite = () =>
          assert.ok((writeCount += 1) <= allowedWriteCount);
        const state = {...committedState, ...changes};
        const [{status}] = await Promise.allSettled([
          storage.setItem('slice', state),
        ]);
        committedState = status === 'fulfilled' ? state : committedState;
        const restartedStorage = createSliceStorage(memory);
        assert.deepEqual(
          await restartedStorage.getItem('slice'),
          committedState,
        );
        storage = restarts ? restartedStorage : storage;
      }
    }),
    {seed: 1, numRuns: 50},
  );
});
