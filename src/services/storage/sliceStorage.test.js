import assert from 'node:assert/strict';
import {test} from 'node:test';
import {omitBy} from 'es-toolkit';
import fc from 'fast-check';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage.js';
import {createSliceStorage} from './sliceStorage.js';

const LENGTHS = {small: 1, medium: 3000, large: 60_000};

const createValue = (character, size) => [character.repeat(LENGTHS[size])];
const openStorage = memory => createSliceStorage(memory, ['slice/drafts']);

test('a series of changes to one draft writes neither the entries nor the other drafts', async () => {
  const memory = createMemoryStorage();
  await openStorage(memory).setItem('slice', {
    entries: createValue('a', 'medium'),
    drafts: {
      pick: createValue('b', 'medium'),
      count: createValue('c', 'large'),
    },
  });
  const storage = openStorage(memory);
  const {entries, drafts} = await storage.getItem('slice');
  await storage.setItem('slice', {entries, drafts: {...drafts, move: [1]}});
  const writtenKeys = [];
  memory.beforeWrite = key => writtenKeys.push(key);

  await storage.setItem('slice', {entries, drafts: {...drafts, move: [1, 2]}});

  assert.deepEqual(writtenKeys, ['slice']);
  assert.ok(memory.values.get('slice').length < 200);
});

test('drafts that version 1.1 stored under one key are read, and removing them leaves no key behind', async () => {
  const memory = createMemoryStorage();
  const drafts = {pick: createValue('a', 'large'), move: [1]};
  await memory.setItem('slice', '{"drafts":{"key":"slice/drafts.1"}}');
  await memory.setItem('slice/drafts.1', JSON.stringify(drafts));
  const storage = openStorage(memory);

  await storage.setItem('slice', await storage.getItem('slice'));
  assert.deepEqual(await openStorage(memory).getItem('slice'), {drafts});

  await storage.setItem('slice', {drafts: {}});
  assert.deepEqual([...memory.values.keys()], ['slice']);
});

test('storage that accepts no new key still stores a smaller state', async () => {
  const memory = createMemoryStorage();
  const storage = openStorage(memory);
  const drafts = {pick: createValue('a', 'medium')};
  await storage.setItem('slice', {entries: createValue('b', 'medium'), drafts});
  memory.beforeWrite = key => assert.equal(key, 'slice');

  await storage.setItem('slice', {entries: [], drafts});

  assert.deepEqual(await openStorage(memory).getItem('slice'), {
    entries: [],
    drafts,
  });
});

test('whichever write fails, a restart reads all fields of the last committed state', async () => {
  const valueArbitrary = fc
    .tuple(
      fc.constantFrom('a', 'b', 'c'),
      fc.constantFrom(...Object.keys(LENGTHS)),
    )
    .map(args => createValue(...args));
  const stepArbitrary = fc.record({
    entries: fc.option(valueArbitrary, {freq: 2}),
    draftChanges: fc.record(
      {pick: fc.option(valueArbitrary), move: fc.option(valueArbitrary)},
      {requiredKeys: []},
    ),
    allowedWriteCount: fc.integer({min: 0, max: 6}),
    shouldRestart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8}), async steps => {
      const memory = createMemoryStorage();
      let storage = openStorage(memory);
      let committedState = null;
      for (const step of steps) {
        let writeCount = 0;
        memory.beforeWrite = () =>
          assert.ok((writeCount += 1) <= step.allowedWriteCount);
        const state = {
          entries: step.entries ?? committedState?.entries ?? [],
          drafts: omitBy(
            {...committedState?.drafts, ...step.draftChanges},
            draft => !draft,
          ),
        };
        const [{status}] = await Promise.allSettled([
          storage.setItem('slice', state),
        ]);
        assert.ok(
          status === 'fulfilled' || writeCount > step.allowedWriteCount,
        );
        committedState = status === 'fulfilled' ? state : committedState;
        const restartedStorage = openStorage(memory);
        assert.deepEqual(
          await restartedStorage.getItem('slice'),
          committedState,
        );
        storage = step.shouldRestart ? restartedStorage : storage;
      }
    }),
    {seed: 1, numRuns: 50},
  );
});
