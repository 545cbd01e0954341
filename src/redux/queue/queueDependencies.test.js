import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice from '../../../dev/testing/TestDevice.js';
import {selectWarehouse} from '../auth/authSlice.js';
import {discardEntry, retryEntry} from './queueActions.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receivingBin = await fixtures.getBin('RECEIVING');
after(backend.close);

/** Creates two purchase orders for 10 of one item. `receipts` holds a receipt of 5 for each. */
async function setUpOrders(role) {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const stock = {itemId: item.id, qty: 5};
  async function createReceipt() {
    const order = await fixtures.createPurchaseOrder([
      {itemId: item.id, qtyOrdered: 10},
    ]);
    return {type: 'receipt', refId: order.id, ...stock};
  }
  const receipts = [await createReceipt(), await createReceipt()];
  const session = await backend.signIn(role);
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(session);
  return {
    item,
    bin,
    device,
    receipts,
    putAway: {
      type: 'transfer',
      fromBinId: receivingBin.id,
      toBinId: bin.id,
      ...stock,
    },
    discardFirstEntry() {
      device.dispatch(discardEntry(device.openEntries[0], session.user.id));
      return device.runSync();
    },
  };
}

const receiveInFull = receipt => manager.postTransaction({...receipt, qty: 10});

for (const [change, replaceReplica] of Object.entries({
  'signs out': device => device.signOut(),
  'switches warehouse': async device =>
    device.dispatch(selectWarehouse((await fixtures.createWarehouse()).id)),
})) {
  test(`the put-away of a rejected receipt does not post after the manager ${change}`, async () => {
    const {item, device, receipts, putAway} = await setUpOrders('manager');
    await device.confirmTransaction(receipts[0]);
    await device.confirmTransaction(putAway);
    await receiveInFull(receipts[0]);

    await replaceReplica(device);
    await device.runSync();
    await device.runSync();

    assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 10});
  });
}

test('a put-away still depends on its receipt when both were confirmed behind a rejection', async () => {
  const {item, bin, device, receipts, putAway, discardFirstEntry} =
    await setUpOrders('operator');
  await device.confirmTransaction(receipts[0]);
  await receiveInFull(receipts[0]);
  await device.runSync();
  await device.confirmTransaction(receipts[1]);
  await device.confirmTransaction(putAway);
  device.dispatch(retryEntry(device.openEntries[0]));
  await device.runSync();
  assert.equal(device.getQty(item, bin), 5);

  await receiveInFull(receipts[1]);
  await discardFirstEntry();
  const shownQty = device.getQty(item, bin);
  await discardFirstEntry();

  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 20});
  assert.equal(shownQty, 0);
});

test('work confirmed behind an unsent approval request stays on screen while the request is held', async () => {
  const {item, bin, device, receipts, putAway} = await setUpOrders('operator');
  await device.confirmTransaction({
    ...receipts[0],
    qty: 12,
    requestApproval: true,
  });
  await device.confirmTransaction(receipts[1]);
  await device.confirmTransaction(putAway);

  await device.runSync();

  assert.equal(device.openEntries[0].syncState, 'awaitingApproval');
  assert.equal(device.getQty(item, bin), 5);
});
