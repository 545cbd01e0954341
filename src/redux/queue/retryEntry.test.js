import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice from '../../../dev/testing/TestDevice.js';
import {
  confirmTransaction,
  discardEntry,
  reopenEntry,
  retryEntry,
} from './queueActions.js';
import {saveDraft} from './queueSlice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

/** Returns a device whose replica has 5 of an item in `source`, where the server has only 4. */
async function setUpStaleDevice() {
  const item = await fixtures.createItem();
  const [source, destination] = [
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, source, 5);
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(await backend.signIn('operator'));
  const stock = {itemId: item.id, fromBinId: source.id};
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Lost',
    ...stock,
    qty: 1,
  });
  return {
    item,
    source,
    destination,
    device,
    stock,
    move: {type: 'transfer', ...stock, toBinId: destination.id, qty: 5},
    addition: {
      type: 'adjust',
      reason: 'Found',
      itemId: item.id,
      toBinId: source.id,
      qty: 1,
    },
  };
}

function retryFirstEntry(device) {
  device.dispatch(retryEntry(device.openEntries[0]));
  return device.runSync();
}

const listOpenEntries = device =>
  device.openEntries.map(
    entry => `${entry.transaction.type} ${entry.syncState}`,
  );

test('the pack and shipment of a discarded pick post after the pick that corrects it', async () => {
  const {item, source, destination, device, stock} = await setUpStaleDevice();
  await fixtures.addStock(item, source, 1);
  await fixtures.addStock(item, destination, 5);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  await device.runSync();
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Lost',
    ...stock,
    qty: 1,
  });
  const stage = {
    refId: order.id,
    itemId: item.id,
    qty: 5,
    completesStage: true,
  };
  await device.confirmTransaction({
    type: 'pick',
    ...stage,
    fromBinId: source.id,
  });
  await device.confirmTransaction({
    type: 'pack',
    ...stage,
    carton: {id: crypto.randomUUID(), weightKg: 1},
  });
  await device.confirmTransaction({
    type: 'shipment',
    refId: order.id,
    carrier: 'UPS',
    trackingNo: '1Z-1',
  });
  await device.runSync();
  const [rejectedPick] = device.openEntries;
  device.dispatch(discardEntry(rejectedPick, rejectedPick.user.id));
  await device.confirmTransaction({
    type: 'pick',
    ...stage,
    fromBinId: destination.id,
  });

  await device.runSync();

  assert.deepEqual(device.openEntries, []);
  assert.deepEqual(await fixtures.getBalances(item), {[source.code]: 4});
});

test('stock added after a rejection makes the retry valid, and its dependents follow', async () => {
  const {item, destination, device, move, addition} = await setUpStaleDevice();
  await device.confirmTransaction(move);
  await device.confirmTransaction({
    type: 'adjust',
    reason: 'Sample',
    itemId: item.id,
    fromBinId: destination.id,
    qty: 2,
  });
  await device.runSync();
  await device.confirmTransaction(addition);

  await retryFirstEntry(device);

  assert.deepEqual(device.openEntries, []);
  assert.deepEqual(await fixtures.getBalances(item), {[destination.code]: 3});
});

test('a retried move leaves a later count of its bin standing', async () => {
  const {item, source, destination, device, move} = await setUpStaleDevice();
  await device.confirmTransaction(move);
  await device.runSync();
  await device.confirmTransaction({
    type: 'count',
    itemId: item.id,
    binId: source.id,
    expectedQty: 4,
    countedQty: 7,
  });

  await retryFirstEntry(device);

  assert.deepEqual(device.openEntries, []);
  assert.deepEqual(await fixtures.getBalances(item), {
    [source.code]: 7,
    [destination.code]: 5,
  });
});

test('stock added after a rejected count does not make its retry valid', async () => {
  const {item, source, device, addition} = await setUpStaleDevice();
  await device.confirmTransaction({
    type: 'count',
    itemId: item.id,
    binId: source.id,
    expectedQty: 5,
    countedQty: 2,
    startedAt: device.services.store.getState().sync.position.time,
  });
  await device.runSync();
  await device.confirmTransaction(addition);

  await retryFirstEntry(device);

  assert.deepEqual(listOpenEntries(device), ['count rejected']);
  assert.equal(await fixtures.getOnHand(item), 5);
});

test('a retry leaves other rejections as they are', async () => {
  const {source, device, move, addition} = await setUpStaleDevice();
  const otherItem = await fixtures.createItem();
  const removal = {
    type: 'adjust',
    reason: 'Lost',
    itemId: otherItem.id,
    fromBinId: source.id,
  };
  await device.confirmTransaction(move);
  await fixtures.addStock(otherItem, source, 5);
  await device.runSync();
  await manager.postTransaction({...removal, qty: 1});
  await device.confirmTransaction({...removal, qty: 5});
  await device.runSync();
  await device.confirmTransaction({...removal, qty: 2});
  await device.confirmTransaction(addition);

  await retryFirstEntry(device);

  assert.deepEqual(listOpenEntries(device), ['adjust rejected']);
  assert.equal(await fixtures.getOnHand(otherItem), 2);
});

test('scans that are edited keep their time, so a count since then stands', async () => {
  const {item, destination, device, move} = await setUpStaleDevice();
  const draftKey = 'move';
  device.dispatch(saveDraft({draftKey, draft: {lines: [move]}}));
  await device.dispatch(confirmTransaction(move, {draftKey}));
  await device.runSync();
  await device.confirmTransaction({
    type: 'count',
    itemId: item.id,
    binId: destination.id,
    expectedQty: 0,
    countedQty: 4,
  });

  device.dispatch(reopenEntry(device.openEntries[0]));
  await device.dispatch(confirmTransaction({...move, qty: 4}, {draftKey}));
  await device.runSync();

  assert.deepEqual(await fixtures.getBalances(item), {[destination.code]: 4});
});
