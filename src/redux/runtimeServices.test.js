import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {delay, noop} from 'es-toolkit';
import {createMemoryStorage} from '../../dev/fakes/memoryStorage.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import TestDevice, {createNetworkError} from '../../dev/testing/TestDevice.js';
import {sendHttpRequest} from '../services/http/httpClient.js';
import {confirmTransaction} from './queue/queueActions.js';
import {getRuntimeServices} from './runtimeServices.js';
import {createAppServices} from './store.js';

const backend = await createTestBackend();
const {fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const createPlatform = storage => ({
  storage,
  deviceName: 'Test phone',
  subscribeToNetwork: () => noop,
});

test('an upload that outlives its activity does not overwrite an action confirmed in the next one', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const adjustment = {
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
  };
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(await backend.signIn('operator'));
  await device.confirmTransaction({...adjustment, qty: 1});

  // The first request gets its response on 'resume'. All later ones fail.
  const events = new EventEmitter();
  let requestCount = 0;
  async function sendDelayedRequest(...args) {
    requestCount += 1;
    if (requestCount > 1) {
      throw createNetworkError();
    }
    const body = await sendHttpRequest(...args);
    events.emit('posted');
    await once(events, 'resume');
    return body;
  }
  const platform = createPlatform(device.storage);
  const getServices = () =>
    getRuntimeServices(platform, () =>
      createAppServices(platform, {sendHttpRequest: sendDelayedRequest}),
    );

  const firstServices = await getServices();
  const releaseSyncLoop = firstServices.retainSyncLoop();
  await once(events, 'posted');
  releaseSyncLoop();
  await (
    await getServices()
  ).store.dispatch(confirmTransaction({...adjustment, qty: 2}));
  events.emit('resume');
  await firstServices.syncEngine.runSync();
  await firstServices.flushSlice('queue');

  await device.restartApp();
  assert.deepEqual(
    device.openEntries.map(entry => entry.transaction.lines[0].qty),
    [2],
  );
});

test('the sync loop runs until the last of two overlapping activities ends', async context => {
  const syncEngine = {
    startSyncLoop: context.mock.fn(),
    stopSyncLoop: context.mock.fn(),
  };
  const getCallCounts = () =>
    Object.values(syncEngine).map(({mock}) => mock.callCount());
  const {retainSyncLoop} = await getRuntimeServices({}, async () => ({
    syncEngine,
  }));
  const [releaseFirst, releaseSecond] = [retainSyncLoop(), retainSyncLoop()];

  releaseFirst();
  assert.deepEqual(getCallCounts(), [1, 0]);
  releaseSecond();
  assert.deepEqual(getCallCounts(), [1, 1]);
});

test('a start that could not read the storage can be retried', async () => {
  const platform = createPlatform(createMemoryStorage());
  platform.storage.beforeRead = key => assert.notEqual(key, 'persist:queue');
  await assert.rejects(getRuntimeServices(platform, createAppServices));

  platform.storage.beforeRead = null;
  const {store} = await getRuntimeServices(platform, createAppServices);

  assert.deepEqual(store.getState().queue.entries, []);
});

test('a confirmation survives a power failure, and is refused when storage cannot be flushed', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const adjustment = {
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
  };
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(await backend.signIn('operator'));
  let diskEntries = [...device.storage.values];
  const platform = {
    ...createPlatform(device.storage),
    async flushStorage() {
      const entries = [...device.storage.values];
      await delay(20);
      diskEntries = entries;
    },
  };
  const {store} = await createAppServices(platform);

  await store.dispatch(confirmTransaction({...adjustment, qty: 3}));
  const restartedDevice = await new TestDevice(
    serverUrl,
    createMemoryStorage(diskEntries),
  ).restartApp();
  assert.equal(restartedDevice.getQty(item, bin), 3);

  platform.flushStorage = () => Promise.reject(new Error('EIO'));
  await assert.rejects(
    store.dispatch(confirmTransaction({...adjustment, qty: 4})),
    {code: 'STORAGE_WRITE_FAILED'},
  );
  assert.equal(store.getState().queue.entries.length, 1);
});
