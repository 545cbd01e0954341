import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {
  createMemoryStorage,
  sumStoredBytes,
} from '../../../dev/fakes/memoryStorage.js';
import {
  captureCrashStates,
  listOrphanedKeys,
} from '../../../dev/testing/storageFaults.js';
import {createDocumentStorage} from './documentStorage.js';
import {createReplica} from './replica.js';

const buildCustomer = index => ({
  id: `customer-${index}`,
  name: 'n'.repeat(200),
});
const listCustomers = replica => replica.getSnapshot().store.list('customers');

async function openReplica(memory) {
  const replica = createReplica(memory);
  await replica.loadSegments();
  await replica.removeUnusedKeys();
  return replica;
}

function commitCustomer(replica, index, deletedIds = []) {
  return replica.commitSegments({
    scope: 'scope',
    cursor: `cursor-${index}`,
    postedIds: [`posted-${index}`],
    segments: [{customers: {records: [buildCustomer(index)], deletedIds}}],
  });
}

test('compaction keeps the records, the cursor and postedIds, also after a crash at any write', async () => {
  const memory = createMemoryStorage();
  const replica = await openReplica(memory);
  for (const index of range(400)) {
    await commitCustomer(replica, index);
  }

  const crashStates = await captureCrashStates(memory, () =>
    commitCustomer(replica, 400, ['customer-0']),
  );

  assert.equal(memory.values.size, 2);
  for (const [writeCount, crashState] of [...crashStates, memory].entries()) {
    // The second write, the manifest, commits the new segment.
    const [firstIndex, lastIndex] = writeCount < 2 ? [0, 399] : [1, 400];
    const restartedReplica = await openReplica(crashState);
    assert.deepEqual(
      listCustomers(restartedReplica),
      range(firstIndex, lastIndex + 1).map(buildCustomer),
    );
    assert.equal(restartedReplica.getCursor(), `cursor-${lastIndex}`);
    assert.deepEqual(
      [...restartedReplica.getSnapshot().postedIds],
      [`posted-${lastIndex}`],
    );
    assert.deepEqual(listOrphanedKeys(crashState, 'replica'), []);
  }
});

test('superseded records leave storage, and unchanged ones are not written again', async () => {
  const memory = createMemoryStorage();
  let replica = await openReplica(memory);
  const expectedById = new Map();
  const commitChanges = (records, deletedIds) => {
    records.forEach(record => expectedById.set(record.id, record));
    deletedIds.forEach(id => expectedById.delete(id));
    return replica.commitSegments({
      scope: 'scope',
      postedIds: [],
      segments: [{customers: {records, deletedIds}}],
    });
  };
  await commitChanges(range(1000).map(buildCustomer), []);
  const firstChunk = memory.values.get('replica@1');

  // Each round deletes one of those, and replaces 0.5 MB of other records.
  for (const round of range(20)) {
    await commitChanges(
      range(250).map(index => ({
        id: `busy-${index}`,
        round,
        name: 'n'.repeat(2000),
      })),
      [`customer-${round}`],
    );
    await commitChanges([{id: `small-${round}`}], []);
    await replica.loadSegments();
    assert.ok(sumStoredBytes(memory) < 3_000_000);
    replica = round % 7 === 6 ? await openReplica(memory) : replica;
  }

  assert.equal(memory.values.get('replica@1'), firstChunk);
  assert.deepEqual(
    new Map(
      listCustomers(await openReplica(memory)).map(record => [
        record.id,
        record,
      ]),
    ),
    expectedById,
  );
});

test('a replica of another format version is not loaded, and is removed', async () => {
  const memory = createMemoryStorage();
  await commitCustomer(await openReplica(memory), 1);
  const documents = createDocumentStorage(memory);
  const {header, segments} = await documents.readDocument('replica');
  await documents.writeDocument('replica', {
    header: [{value: {...header[0].value, formatVersion: 'other'}}],
    segments,
  });

  const replica = await openReplica(memory);

  assert.deepEqual(
    [listCustomers(replica), replica.getCursor(), memory.values.size],
    [[], null, 0],
  );
});

test('a failed read leaves the stored replica for the next start', async context => {
  context.mock.method(console, 'warn', () => {});
  const memory = createMemoryStorage();
  await commitCustomer(await openReplica(memory), 1);

  memory.beforeRead = key => assert.equal(key, 'replica');
  assert.equal((await openReplica(memory)).getCursor(), null);
  memory.beforeRead = null;

  assert.deepEqual(listCustomers(await openReplica(memory)), [
    buildCustomer(1),
  ]);
});

test('a second reader loads only new segments, and everything after the log was rewritten', async () => {
  const memory = createMemoryStorage();
  const writer = await openReplica(memory);
  await commitCustomer(writer, 1);
  const reader = await openReplica(memory);
  await commitCustomer(writer, 2);
  const readKeys = [];
  memory.beforeRead = key => readKeys.push(key);

  await reader.loadSegments();
  const snapshot = reader.getSnapshot();
  await reader.loadSegments();

  assert.deepEqual(readKeys, ['replica', 'replica@2', 'replica']);
  assert.equal(reader.getSnapshot(), snapshot);
  assert.deepEqual(listCustomers(reader), [1, 2].map(buildCustomer));

  await writer.clearRecords();
  await commitCustomer(writer, 3);
  await commitCustomer(writer, 4);
  await reader.loadSegments();
  await commitCustomer(reader, 5);
  await writer.loadSegments();

  for (const replica of [reader, writer, await openReplica(memory)]) {
    assert.deepEqual(listCustomers(replica), [3, 4, 5].map(buildCustomer));
  }
});
