import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {backUpDatabase} from '../../../dev/testing/backUpDatabase.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice, {
  createNetworkError,
} from '../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {db, manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receivingBin = await fixtures.getBin('RECEIVING');
after(backend.close);

async function startDevice() {
  return (await new TestDevice(serverUrl).restartApp()).signIn(
    await backend.signIn('operator'),
  );
}

test('a device that is ahead of a restored database reloads, also once the feed has reused its position', async () => {
  const item = await fixtures.createItem();
  const [firstDevice, secondDevice] = [
    await startDevice(),
    await startDevice(),
  ];
  const restoreBackup = await backUpDatabase(db);
  await fixtures.addStock(item, receivingBin, 5);
  await firstDevice.runSync();
  await secondDevice.runSync();
  assert.equal(secondDevice.getQty(item, receivingBin), 5);

  await restoreBackup();
  await firstDevice.runSync();
  const bin = await fixtures.createBin();
  await secondDevice.runSync();

  assert.deepEqual(
    [
      firstDevice.getQty(item, receivingBin),
      secondDevice.getQty(item, receivingBin),
    ],
    [0, 0],
  );
  assert.equal(secondDevice.state.get('bins', bin.id).code, bin.code);
});

test('work that is still on a device reaches a restored database once, even if it was accepted before', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  const receipt = {
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    requestApproval: true,
  };
  const restoreBackup = await backUpDatabase(db);
  const device = await startDevice();
  const listSyncStates = () =>
    device.services.store
      .getState()
      .queue.entries.map(entry => entry.syncState);
  for (const qty of [1, 10]) {
    await device.confirmTransaction({...receipt, qty});
  }
  await device.confirmTransaction({
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: receivingBin.id,
    qty: 1,
  });
  device.interceptRequest = (send, {url}) =>
    url === '/sync' ? Promise.reject(createNetworkError()) : send();
  await device.runSync();
  assert.deepEqual(listSyncStates(), ['synced', 'awaitingApproval', 'synced']);

  await restoreBackup();
  device.setOffline(false);
  await device.runSync();
  assert.equal(device.services.store.getState().auth.token, null);
  await device.signIn(await backend.signIn('operator'));
  await device.runSync();
  await manager.post(
    `/stock-txns/${device.openEntries[0].transaction.id}/approve`,
  );
  await device.runSync();
  await device.runSync();

  assert.deepEqual(
    [
      await fixtures.getOnHand(item),
      device.getQty(item, receivingBin),
      listSyncStates(),
    ],
    [12, 12, []],
  );
});
