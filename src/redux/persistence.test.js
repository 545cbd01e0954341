import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import TestDevice from '../../dev/testing/TestDevice.js';
import {runInTransaction} from '../../server/src/database/transactions.js';
import {itemRepository} from '../../server/src/modules/items/repository.js';
import {buildItem} from '../../server/src/modules/items/service.js';
import {saveRecords} from '../../server/src/records/saveRecords.js';
import {confirmTransaction} from './queue/queueActions.js';
import {saveDraft} from './queue/queueSlice.js';

const backend = await createTestBackend();
const {fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
const ADJUSTMENT = {
  type: 'adjust',
  reason: 'Found',
  itemId: item.id,
  toBinId: bin.id,
  qty: 1,
};
after(backend.close);

async function startDevice() {
  return (await new TestDevice(serverUrl).restartApp()).signIn(
    await backend.signIn('operator'),
  );
}

function failForQueue(key) {
  if (key.startsWith('persist:queue')) {
    throw new Error(`Injected storage failure for ${key}`);
  }
}

test('a read of the queue that takes an hour still loads it', async context => {
  const device = await startDevice();
  await device.confirmTransaction(ADJUSTMENT);
  context.mock.timers.enable({apis: ['setTimeout']});
  device.storage.beforeRead = () => context.mock.timers.tick(3_600_000);
  await device.restartApp();
  device.storage.beforeRead = null;
  assert.equal(device.openEntries.length, 1);
});

test('a failed read or an unknown version stops the start and leaves the stored queue intact', async () => {
  const device = await startDevice();
  await device.confirmTransaction(ADJUSTMENT);
  const storedQueue = device.storage.values.get('persist:queue');

  device.storage.beforeRead = failForQueue;
  await assert.rejects(device.restartApp(), /Injected storage failure/);
  device.storage.beforeRead = null;
  assert.equal((await device.restartApp()).openEntries.length, 1);

  const newerQueue = storedQueue.replace(
    /\\"version\\":\d+/,
    '\\"version\\":99',
  );
  device.storage.values.set('persist:queue', newerQueue);
  await assert.rejects(device.restartApp(), /has version 99/);
  assert.equal(device.storage.values.get('persist:queue'), newerQueue);
});

test('a failed write on confirm reports no success, sends nothing and keeps the draft', async () => {
  const device = await startDevice();
  await device.confirmTransaction(ADJUSTMENT);
  device.dispatch(saveDraft({draftKey: 'task', draft: {lines: ['scanned']}}));
  const onHandBefore = await fixtures.getOnHand(item);
  device.storage.beforeWrite = failForQueue;

  const confirmation = device.dispatch(
    confirmTransaction({...ADJUSTMENT, qty: 7}, {draftKey: 'task'}),
  );
  await Promise.all([
    assert.rejects(confirmation, {code: 'STORAGE_WRITE_FAILED'}),
    device.runSync(),
  ]);

  assert.equal(await fixtures.getOnHand(item), onHandBefore + 1);
  assert.deepEqual(device.services.store.getState().queue.drafts, {
    task: {lines: ['scanned']},
  });
  assert.deepEqual(
    (await device.restartApp()).openEntries.map(
      entry => entry.transaction.lines[0].qty,
    ),
    [1],
  );
});

test('a confirmation writes one page of a long queue, and a scan writes only its draft', async context => {
  const device = await startDevice();
  await Promise.all(
    range(210).map(() => device.confirmTransaction(ADJUSTMENT)),
  );
  const {mock} = context.mock.method(device.storage, 'setItem');
  await device.restartApp();
  const ids = device.openEntries.map(entry => entry.transaction.id);
  const getWrittenText = () => mock.calls.map(call => call.arguments[1]).join();
  device.dispatch(
    saveDraft({draftKey: 'count', draft: {lines: ['counted'.repeat(50)]}}),
  );
  await device.services.flushSlice('queue');

  await device.confirmTransaction(ADJUSTMENT);
  assert.deepEqual(
    ids.filter(id => getWrittenText().includes(id)),
    ids.slice(200),
  );

  mock.resetCalls();
  device.dispatch(saveDraft({draftKey: 'move', draft: {lines: ['scanned']}}));
  await device.services.flushSlice('queue');
  assert.equal(mock.callCount(), 1);
  assert.match(getWrittenText(), /scanned/);
  assert.doesNotMatch(getWrittenText(), /counted|Found/);
});

test('a start removes orphaned chunks and a replica of version 1.2, which is downloaded again', async () => {
  const device = await startDevice();
  await device.confirmTransaction(ADJUSTMENT);
  const {values} = device.storage;
  const unusedKeys = [
    'persist:queue@99',
    'replica',
    'replica:a',
    'replica:a#1.0',
  ];
  unusedKeys.forEach(key => values.set(key, '{}'));
  values.set('replica', '{"formatVersion":1,"segmentKeys":["replica:a"]}');

  await device.restartApp();

  assert.deepEqual(
    unusedKeys.filter(key => values.has(key)),
    [],
  );
  assert.equal(device.openEntries.length, 1);
  await device.runSync();
  assert.equal(device.state.get('items', item.id).sku, item.sku);
});

test('20,000 items and 500 queued actions survive a restart on storage limited to 2 MB values', async () => {
  const revisions = range(20_000).map(index => ({
    before: null,
    after: buildItem({sku: `BULK-${index}`, name: `Bulk item ${index}`}),
  }));
  await runInTransaction(backend.db, trx =>
    saveRecords(trx, itemRepository, revisions),
  );
  const device = await startDevice();
  const qtyBefore = device.getQty(item, bin);
  const lines = range(30).map(() => ADJUSTMENT);
  await Promise.all(
    range(500).map(() =>
      device.confirmTransaction({
        type: 'adjust',
        reason: '€'.repeat(1000),
        lines,
      }),
    ),
  );

  await device.restartApp();

  assert.equal(device.openEntries.length, 500);
  assert.equal(device.state.list('items').length, 20_001);
  assert.equal(device.getQty(item, bin), qtyBefore + 15_000);
});
