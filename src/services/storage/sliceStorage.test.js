import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {omitBy, range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage.js';
import {
  captureCrashStates,
  listOrphanedKeys,
} from '../../../dev/testing/storageFaults.js';
import {createSliceStorage} from './sliceStorage.js';

const createEntries = count =>
  range(count).map(id => ({id, note: 'entry'.repeat(10)}));
const readSlice = memory => createSliceStorage(memory).getItem('slice');

async function openStorage(memory) {
  const storage = createSliceStorage(memory);
  const state = await storage.getItem('slice');
  await storage.enableWrites();
  return {storage, state};
}

async function storeSlice(state) {
  const memory = createMemoryStorage();
  const {storage} = await openStorage(memory);
  await storage.setItem('slice', state);
  return {memory, storage};
}

test('large and numerous drafts stay under the value limit, and leave no chunk when removed', async () => {
  const drafts = {
    ...range(20).map(() => '€'.repeat(45_000)),
    'a/b[]': '📦'.repeat(600_000),
  };
  const {memory, storage} = await storeSlice({drafts});
  assert.deepEqual(await readSlice(memory), {drafts});

  await storage.setItem('slice', {drafts: {}});
  assert.deepEqual([...memory.values.keys()], ['slice']);
});

test('a missing chunk or an unknown layout fails the read', async () => {
  const {memory} = await storeSlice({entries: createEntries(30)});
  memory.values.delete('slice@1');
  await assert.rejects(readSlice(memory), /slice@1 is missing/);
  memory.values.set('slice', '{"layoutVersion":3,"sections":{}}');
  await assert.rejects(readSlice(memory));
});

test('appending, changing or removing one of 5,000 entries writes at most one chunk', async context => {
  let entries = createEntries(5000);
  const {memory, storage} = await storeSlice({entries});
  const {mock} = context.mock.method(memory, 'setItem');
  const splices = [
    [0, 1],
    [2510, 1],
    [1000, 1, {id: 'changed'}],
    ...createEntries(60).map(entry => [Infinity, 0, entry]),
  ];
  for (const splice of splices) {
    mock.resetCalls();
    entries = entries.toSpliced(...splice);
    await storage.setItem('slice', {entries});
    assert.ok(mock.callCount() <= 2);
    assert.ok(sumBy(mock.calls, call => call.arguments[1].length) < 4000);
  }
  assert.deepEqual(await readSlice(memory), {entries});
});

test('storage that accepts no new key still stores a smaller state and frees its chunks', async () => {
  const entries = createEntries(100);
  const drafts = {pick: ['a'.repeat(3000)]};
  const {memory, storage} = await storeSlice({entries, drafts});
  memory.beforeWrite = key => assert.ok(memory.values.has(key));
  const state = {entries: entries.slice(60), drafts};

  await storage.setItem('slice', state);

  assert.deepEqual(await readSlice(memory), state);
  assert.deepEqual([...memory.values.keys()].sort(), ['slice', 'slice@4']);
});

test('a crash at any write or a failed write leaves a whole state, and a start removes the orphans', async () => {
  const draftArbitrary = fc.option(
    fc
      .tuple(fc.constantFrom('a', 'b'), fc.constantFrom(1, 3000, 310_000))
      .map(([character, length]) => [character.repeat(length)]),
  );
  const stepArbitrary = fc.record({
    index: fc.nat(100),
    removedCount: fc.nat(30),
    addedCount: fc.nat(60),
    draftChanges: fc.record(
      {pick: draftArbitrary, move: draftArbitrary},
      {requiredKeys: []},
    ),
    failingWriteNumbers: fc.subarray(range(1, 8), {maxLength: 3}),
    shouldRestart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 8, maxLength: 10}),
      async steps => {
        const memory = createMemoryStorage();
        let {storage, state} = await openStorage(memory);
        for (const step of steps) {
          const nextState = {
            entries: (state?.entries ?? []).toSpliced(
              step.index,
              step.removedCount,
              ...createEntries(step.addedCount),
            ),
            drafts: omitBy(
              {...state?.drafts, ...step.draftChanges},
              draft => !draft,
            ),
          };
          const expectedStates = [state, nextState];
          let writeCount = 0;
          memory.beforeWrite = () =>
            assert.ok(
              !step.failingWriteNumbers.includes((writeCount += 1)),
              'Injected failure',
            );
          const crashStates = await captureCrashStates(memory, () =>
            storage.setItem('slice', nextState).then(
              () => (state = nextState),
              error => assert.equal(error.message, 'Injected failure'),
            ),
          );
          memory.beforeWrite = null;

          assert.deepEqual(await readSlice(memory), state);
          for (const crashState of crashStates) {
            await openStorage(crashState);
            const recoveredState = await readSlice(crashState);
            assert.ok(
              expectedStates.some(expected =>
                isDeepStrictEqual(recoveredState, expected),
              ),
            );
            assert.deepEqual(listOrphanedKeys(crashState, 'slice'), []);
          }
          if (step.shouldRestart) {
            ({storage, state} = await openStorage(memory));
          }
        }
      },
    ),
    {seed: 1, numRuns: 20, endOnFailure: true},
  );
});

const LEGACY_STATE = {
  entries: createEntries(60),
  drafts: {pick: ['a'.repeat(310_000)], count: [2], move: [1]},
};

function buildLegacyChunks(key, value) {
  const text = JSON.stringify(value);
  const keys = [`${key}#3.0`, `${key}#3.1`];
  return {
    [key]: `chunks:${JSON.stringify({generation: 3, keys})}`,
    [keys[0]]: text.slice(0, 1000),
    [keys[1]]: text.slice(1000),
  };
}

const LEGACY_LAYOUTS = {
  'a chunked manifest': buildLegacyChunks('slice', {
    entries: JSON.stringify(LEGACY_STATE.entries),
    drafts: JSON.stringify(LEGACY_STATE.drafts),
  }),
  'fields under their own keys': {
    slice:
      '{"entries":{"key":"slice/entries.0"},"drafts":{"key":"slice/drafts.1"}}',
    'slice/entries.0': JSON.stringify(LEGACY_STATE.entries),
    'slice/entries.1': '["uncommitted"]',
    ...buildLegacyChunks('slice/drafts.1', LEGACY_STATE.drafts),
  },
  'drafts under their own keys': {
    slice: JSON.stringify({
      entries: {key: 'slice/entries.1'},
      drafts: {
        children: {
          pick: {key: 'slice/drafts/pick.0'},
          count: {key: 'slice/drafts/count.1'},
          move: '[1]',
        },
      },
    }),
    'slice/drafts/count.1': '[2]',
    ...buildLegacyChunks('slice/entries.1', LEGACY_STATE.entries),
    ...buildLegacyChunks('slice/drafts/pick.0', LEGACY_STATE.drafts.pick),
  },
};

for (const [layoutName, values] of Object.entries(LEGACY_LAYOUTS)) {
  test(`a legacy slice with ${layoutName} opens whole on full storage and after a crash at any write`, async () => {
    const memory = createMemoryStorage(Object.entries(values));
    memory.beforeWrite = key => assert.ok(memory.values.has(key));
    assert.deepEqual((await openStorage(memory)).state, LEGACY_STATE);
    assert.deepEqual(Object.fromEntries(memory.values), values);
    memory.beforeWrite = null;

    const crashStates = await captureCrashStates(memory, () =>
      openStorage(memory),
    );

    assert.ok(crashStates.length > 5);
    for (const crashState of [...crashStates, memory]) {
      assert.deepEqual((await openStorage(crashState)).state, LEGACY_STATE);
      assert.deepEqual(listOrphanedKeys(crashState, 'slice'), []);
      assert.deepEqual(await readSlice(crashState), LEGACY_STATE);
    }
  });
}
