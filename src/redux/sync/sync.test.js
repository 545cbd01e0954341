import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice, {
  createNetworkError,
} from '../../../dev/testing/TestDevice.js';
import {discardEntry, retryEntry} from '../queue/queueActions.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receivingBin = await fixtures.getBin('RECEIVING');
after(backend.close);

async function setUpReceipt(qtyOrdered = 10) {
  const [item, bin, operator] = [
    await fixtures.createItem(),
    await fixtures.createBin(),
    await backend.signIn('operator'),
  ];
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered},
  ]);
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(operator);
  return {
    item,
    bin,
    order,
    device,
    operator,
    buildReceipt: qty => ({
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      qty,
    }),
    buildPutAway: qty => ({
      type: 'transfer',
      itemId: item.id,
      fromBinId: receivingBin.id,
      toBinId: bin.id,
      qty,
    }),
  };
}

const listSyncStates = device =>
  device.openEntries.map(entry => entry.syncState);

test('a receipt whose response is lost counts once, on the server and on screen', async () => {
  const {item, device, buildReceipt} = await setUpReceipt();
  const shownQuantities = new Set();
  await device.confirmTransaction(buildReceipt(5));
  for (const source of [device.services.store, device.services.replica]) {
    source.subscribe(() =>
      shownQuantities.add(device.getQty(item, receivingBin)),
    );
  }

  device.interceptRequest = forwardRequest =>
    forwardRequest().then(() => Promise.reject(createNetworkError()));
  await device.runSync();
  assert.deepEqual(listSyncStates(device), ['pending']);
  device.setOffline(false);
  await device.runSync();

  assert.deepEqual([...shownQuantities], [5]);
  assert.deepEqual(
    [await fixtures.getOnHand(item), device.openEntries],
    [5, []],
  );
});

test('a crash between storing the replica and the queue does not double a receipt', async () => {
  const {item, device, buildReceipt} = await setUpReceipt();
  await device.confirmTransaction(buildReceipt(5));
  device.storage.beforeWrite = key => assert.notEqual(key, 'persist:queue');
  await device.runSync();

  await device.restartApp();

  assert.deepEqual(
    [device.getQty(item, receivingBin), listSyncStates(device)],
    [5, ['pending']],
  );
});

test('a failed queue write is repeated before the replica forgets the posted receipt', async () => {
  const {item, device, buildReceipt} = await setUpReceipt();
  await device.confirmTransaction(buildReceipt(5));
  device.storage.beforeWrite = key => assert.notEqual(key, 'persist:queue');
  await device.runSync();
  await assert.rejects(device.services.flushSlice('queue'));
  device.storage.beforeWrite = null;
  await device.runSync();

  await device.restartApp();

  assert.deepEqual(
    [device.getQty(item, receivingBin), device.openEntries],
    [5, []],
  );
});

test('an impossible pick is rejected and an unrelated move behind it posts', async () => {
  const {item, bin, device, buildPutAway} = await setUpReceipt();
  const pickedItem = await fixtures.createItem();
  await fixtures.addStock(item, receivingBin, 3);
  await fixtures.addStock(pickedItem, bin, 2);
  const order = await fixtures.createSalesOrder([
    {itemId: pickedItem.id, qtyOrdered: 2},
  ]);
  await device.runSync();
  await device.confirmTransaction({
    type: 'pick',
    refId: order.id,
    itemId: pickedItem.id,
    fromBinId: bin.id,
    qty: 2,
  });
  await device.confirmTransaction(buildPutAway(3));
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Damaged',
    itemId: pickedItem.id,
    fromBinId: bin.id,
    qty: 1,
  });

  await device.runSync();

  assert.deepEqual(
    device.openEntries.map(entry => [
      entry.transaction.type,
      entry.rejection.code,
    ]),
    [['pick', 'INSUFFICIENT_STOCK']],
  );
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 3});
});

test('the put-away of a rejected receipt waits for it, and is judged on its own after a discard', async () => {
  const {item, bin, order, device, operator, buildReceipt, buildPutAway} =
    await setUpReceipt();
  const {transaction} = await device.confirmTransaction(buildReceipt(8));
  await device.confirmTransaction(buildPutAway(8));
  await manager.postTransaction(buildReceipt(7));

  await device.runSync();
  assert.deepEqual(
    [listSyncStates(device), device.getQty(item, bin)],
    [['rejected', 'pending'], 0],
  );

  device.dispatch(discardEntry(device.openEntries[0], operator.user.id));
  await device.runSync();
  assert.deepEqual(
    device.openEntries.map(({rejection}) => rejection.code),
    ['INSUFFICIENT_STOCK'],
  );
  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 7});
  const discard = (await manager.get('/discarded-stock-txns')).data.find(
    ({id}) => id === transaction.id,
  );
  assert.equal(discard.refId, order.id);
});

test('an over-receipt waits for approval, and the put-away behind it then posts', async () => {
  const {item, bin, device, buildReceipt, buildPutAway} = await setUpReceipt();
  const {transaction} = await device.confirmTransaction(buildReceipt(10));
  await device.confirmTransaction(buildPutAway(10));
  await manager.postTransaction(buildReceipt(4));
  await device.runSync();
  device.dispatch(retryEntry(device.openEntries[0], {requestApproval: true}));
  await device.runSync();
  assert.deepEqual(listSyncStates(device), ['awaitingApproval', 'pending']);

  await manager.post(`/stock-txns/${transaction.id}/approve`);
  await device.runSync();
  await device.runSync();

  assert.deepEqual(device.openEntries, []);
  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 4,
    [bin.code]: 10,
  });
});

test('a rejected receipt that a delayed attempt got held is shown as awaiting approval', async () => {
  const {device, operator, buildReceipt} = await setUpReceipt();
  const {transaction} = await device.confirmTransaction(buildReceipt(10));
  await manager.postTransaction(buildReceipt(10));
  await device.runSync();
  await operator.postTransaction({...transaction, requestApproval: true});
  await device.runSync();
  assert.deepEqual(listSyncStates(device), ['awaitingApproval']);
});

test('an unsent receipt is shown to the next user and posts once under its author', async () => {
  const {item, device, operator, buildReceipt} = await setUpReceipt();
  const {transaction} = await device.confirmTransaction(buildReceipt(5));
  device.setOffline(true);
  device.signOut();
  await device.signIn(
    await backend.signIn('operator', {email: 'second@aisleworks.test'}),
  );
  assert.equal(device.getQty(item, receivingBin), 5);

  device.setOffline(false);
  await device.runSync();

  assert.equal(await fixtures.getOnHand(item), 5);
  assert.equal(
    (await manager.get(`/stock-txns/${transaction.id}`)).userId,
    operator.user.id,
  );
  assert.equal((await operator.request('GET', '/items')).status, 401);
});

test("after a 401 the queue waits for its author and is never sent with another user's token", async () => {
  const {item, device, operator, buildReceipt} = await setUpReceipt();
  await device.confirmTransaction(buildReceipt(5));
  await operator.post('/auth/logout');
  await device.runSync();
  assert.equal(device.services.store.getState().auth.token, null);

  await device.signIn(await backend.signIn('manager'));
  assert.deepEqual(
    [await fixtures.getOnHand(item), device.getQty(item, receivingBin)],
    [0, 5],
  );

  device.signOut();
  await device.signIn(await backend.signIn('operator'));
  assert.equal(await fixtures.getOnHand(item), 5);
});

test('signing out removes customers from the device', async () => {
  await fixtures.createCustomer({name: 'Confidential Customer'});
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(await backend.signIn('rental'));
  const isCustomerStored = () =>
    [...device.storage.values.values()].some(text =>
      text.includes('Confidential Customer'),
    );
  assert.equal(isCustomerStored(), true);
  device.setOffline(true);
  device.signOut();
  await device.runSync();
  assert.equal(isCustomerStored(), false);
});

test('deletions arrive as deltas, and an expired cursor reloads the replica', async () => {
  const {device} = await setUpReceipt();
  const [firstItem, secondItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  await device.runSync();
  await manager.delete(`/items/${firstItem.id}`);
  await device.runSync();
  assert.deepEqual(
    [
      device.state.get('items', firstItem.id),
      device.state.get('items', secondItem.id).sku,
    ],
    [null, secondItem.sku],
  );

  await manager.delete(`/items/${secondItem.id}`);
  await backend.db('change_feed').delete();
  await fixtures.createBin();
  await device.runSync();

  assert.equal(device.state.get('items', secondItem.id), null);
});

test('a renamed supplier reaches the orders on the device', async () => {
  const {order, device} = await setUpReceipt();
  await manager.patch(`/suppliers/${order.supplierId}`, {
    version: 1,
    name: 'New name',
  });
  await device.runSync();
  assert.equal(
    device.state.get('purchaseOrders', order.id).supplierName,
    'New name',
  );
});
