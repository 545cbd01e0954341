import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {createFakeTabs} from '../../../dev/fakes/fakeTabs.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice, {
  createNetworkError,
} from '../../../dev/testing/TestDevice.js';
import {sendHttpRequest} from '../../services/http/httpClient.js';
import {updateSettings} from '../settingsSlice.js';
import {createTabServices} from './tabServices.js';

const backend = await createTestBackend();
const {fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const bin = await fixtures.createBin();
after(backend.close);

/** Signs in to a new browser profile, and returns `openTab`, the network switch and a new item. */
async function startBrowser(context) {
  const item = await fixtures.createItem();
  const createTabPlatform = createFakeTabs();
  const network = {isOffline: false};
  async function openTab() {
    const tab = new TestDevice(serverUrl);
    const platform = createTabPlatform();
    tab.services = await createTabServices(platform, {
      sendHttpRequest: (...args) =>
        network.isOffline
          ? Promise.reject(createNetworkError())
          : sendHttpRequest(...args),
    });
    context.after(() => {
      // A pending write would take the lease again, and its timers would keep the process running.
      platform.tabs.acquireLease = () => new Promise(noop);
      tab.services.syncEngine.stopSyncLoop();
    });
    return tab;
  }
  const buildAdjustment = qty => ({
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
    qty,
  });
  await (await openTab()).signIn(await backend.signIn('operator'));
  return {openTab, network, item, buildAdjustment};
}

for (const isOffline of [true, false]) {
  test(`concurrent confirmations in three tabs each post once, with isOffline ${isOffline}`, async context => {
    const {openTab, network, item, buildAdjustment} =
      await startBrowser(context);
    const tabs = await Promise.all(range(3).map(openTab));
    network.isOffline = isOffline;

    await Promise.all(
      tabs.map(async (tab, index) => {
        for (let count = 0; count < 7; count += 1) {
          await tab.confirmTransaction(buildAdjustment(10 ** index));
        }
      }),
    );

    const newTab = await openTab();
    assert.equal(newTab.getQty(item, bin), 777);
    network.isOffline = false;
    await newTab.runSync();
    assert.equal(await fixtures.getOnHand(item), 777);
    await tabs[0].runSync();
    assert.deepEqual(
      [tabs[0].getQty(item, bin), tabs[0].openEntries],
      [777, []],
    );
  });
}

test('a draft that two tabs confirm is queued once', async context => {
  const {openTab, network, item, buildAdjustment} = await startBrowser(context);
  const tabs = [await openTab(), await openTab()];
  network.isOffline = true;
  const transaction = {...buildAdjustment(3), id: randomUUID()};

  await Promise.all(tabs.map(tab => tab.confirmTransaction(transaction)));

  assert.equal((await openTab()).getQty(item, bin), 3);
});

test("a stale tab's write keeps the settings and the sign-out of another tab", async context => {
  const {openTab, network} = await startBrowser(context);
  const [staleTab, otherTab] = [await openTab(), await openTab()];
  network.isOffline = true;
  staleTab.dispatch(updateSettings({scanSource: 'camera'}));
  await staleTab.services.flushSlice('settings');
  otherTab.dispatch(updateSettings({scanSource: 'manual'}));
  otherTab.signOut();
  await Promise.all(['settings', 'auth'].map(otherTab.services.flushSlice));

  staleTab.dispatch(updateSettings({lastCarrier: 'UPS'}));
  await staleTab.services.flushSlice('settings');

  for (const tab of [staleTab, await openTab()]) {
    const {settings, auth} = tab.services.store.getState();
    assert.deepEqual(
      [
        settings.scanSource,
        settings.lastCarrier,
        auth.token,
        auth.retiredSessions.length,
      ],
      ['manual', 'UPS', null, 1],
    );
  }
});

test('a tab asks for an update, and writes nothing, after a newer build has migrated the queue', async context => {
  context.mock.method(console, 'warn', noop);
  const {openTab, buildAdjustment} = await startBrowser(context);
  const [oldTab, newTab] = [await openTab(), await openTab()];
  await newTab.runSync();
  await newTab.services.flushSlice('queue');
  const {storage} = newTab.services.platform;
  const newerQueue = (await storage.getItem('persist:queue')).replace(
    /\\"version\\":\d+/,
    '\\"version\\":99',
  );
  await storage.setItem('persist:queue', newerQueue);

  await assert.rejects(oldTab.confirmTransaction(buildAdjustment(1)), {
    code: 'STORAGE_WRITE_FAILED',
  });
  await oldTab.runSync();

  assert.equal(
    oldTab.services.store.getState().sync.error.code,
    'APP_OUTDATED',
  );
  assert.equal(await storage.getItem('persist:queue'), newerQueue);
});
