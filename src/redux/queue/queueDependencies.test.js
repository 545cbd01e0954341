import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice from '../../../dev/testing/TestDevice.js';
import {selectWarehouse} from '../auth/authSlice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receivingBin = await fixtures.getBin('RECEIVING');
const otherBin = await fixtures.createBin();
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
  };
}

const receiveInFull = receipt =>
  manager.postTransaction({...receipt, toBinId: otherBin.id, qty: 10});

const listSyncStates = device =>
  device.openEntries.map(entry => entry.syncState);

for (const [change, replaceReplica, expectedStates] of [
  ['signs out', device => device.signOut(), []],
  [
    'switches warehouse',
    async device =>
      device.dispatch(selectWarehouse((await fixtures.createWarehouse()).id)),
    ['rejected', 'pending'],
  ],
]) {
  test(`the put-away of a rejected receipt does not post after the manager ${change}`, async () => {
    const {item, device, receipts, putAway} = await setUpOrders('manager');
    await device.confirmTransaction(receipts[0]);
    await device.confirmTransaction(putAway);
    await receiveInFull(receipts[0]);

    await replaceReplica(device);
    await device.runSync();
    await device.runSync();

    const {data: discards} = await manager.get('/discarded-stock-txns');
    assert.deepEqual(await fixtures.getBalances(item), {[otherBin.code]: 10});
    assert.deepEqual(listSyncStates(device), expectedStates);
    assert.equal(
      discards.filter(({lines}) => lines[0].itemId === item.id).length,
      2 - expectedStates.length,
    );
  });
}

test('a receipt and its put-away do not wait for an earlier rejection in the same bin', async () => {
  const {item, bin, device, receipts, putAway} = await setUpOrders('operator');
  await device.confirmTransaction(receipts[0]);
  await device.confirmTransaction(receipts[1]);
  await device.confirmTransaction(putAway);
  await receiveInFull(receipts[0]);

  await device.runSync();

  assert.deepEqual(listSyncStates(device), ['rejected']);
  assert.deepEqual(await fixtures.getBalances(item), {
    [otherBin.code]: 10,
    [bin.code]: 5,
  });
});

test('work that does not need an unapproved receipt posts ahead of it', async () => {
  const {item, bin, device, receipts, putAway} = await setUpOrders('operator');
  await device.confirmTransaction({
    ...receipts[0],
    qty: 12,
    requestApproval: true,
  });
  await device.confirmTransaction(receipts[1]);
  await device.confirmTransaction(putAway);

  await device.runSync();

  assert.deepEqual(listSyncStates(device), ['awaitingApproval']);
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 5});
  assert.equal(device.getQty(item, bin), 5);
});
