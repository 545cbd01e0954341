import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../dev/testBackend.js';
import TestDevice from '../../dev/TestDevice.js';
import {ApiError} from '../services/httpClient.js';
import {discardEntry} from './queueActions.js';

const backend = await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receiving = await fixtures.getBin('RECEIVING');
after(backend.close);

async function setUpDevice(role) {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const session = await backend.signIn(role);
  const device = await new TestDevice(serverUrl).restart();
  await device.signIn(session);
  return {
    item,
    bin,
    device,
    user: session.user,
    queueAdjustment: (qty, overrides) =>
      device.confirm({
        type: 'adjust',
        reason: 'Found',
        itemId: item.id,
        toBinId: bin.id,
        qty,
        ...overrides,
      }),
  };
}

/** Fails every request whose body is longer than `maxLength` with the ApiError `failure`. */
function limitBodyLength(device, maxLength, failure) {
  device.interceptRequest = (send, {data = {}}) =>
    JSON.stringify(data).length > maxLength
      ? Promise.reject(new ApiError(failure))
      : send();
}

const listSyncStates = device =>
  device.openEntries.map(entry => entry.syncState);

test('a transaction that always fails on the server delays only its dependents', async () => {
  const {item, bin, device, queueAdjustment} = await setUpDevice('operator');
  await queueAdjustment(13);
  await queueAdjustment(1);
  await queueAdjustment(2, {toBinId: receiving.id});
  const newItem = await fixtures.createItem();
  await backend.db.raw(
    'ALTER TABLE ledger_entries ADD CONSTRAINT injected_fault CHECK (qty <> 13)',
  );

  await device.synchronize();

  const syncStates = listSyncStates(device);
  await backend.db.raw(
    'ALTER TABLE ledger_entries DROP CONSTRAINT injected_fault',
  );
  assert.deepEqual(syncStates, ['pending', 'pending']);
  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 2});
  assert.equal(device.state.get('items', newItem.id).sku, newItem.sku);
  assert.equal(device.services.store.getState().sync.error.status, 500);

  await device.synchronize();
  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 2,
    [bin.code]: 14,
  });
});

test('a queue that is too large to upload within the timeout drains in smaller batches', async () => {
  const {item, device, queueAdjustment} = await setUpDevice('operator');
  for (let index = 0; index < 20; index += 1) {
    await queueAdjustment(1);
  }
  limitBodyLength(device, 2000, {status: 0, code: 'TIMEOUT'});

  for (let cycle = 0; cycle < 3; cycle += 1) {
    await device.synchronize();
  }

  assert.deepEqual(
    [await fixtures.getOnHand(item), device.openEntries],
    [20, []],
  );
});

test("a transaction above a proxy's body limit is rejected alone, and its discard is reported", async () => {
  const {item, device, user, queueAdjustment} = await setUpDevice('operator');
  const {transaction} = await queueAdjustment(1, {
    lines: Array(50).fill({itemId: item.id, toBinId: receiving.id, qty: 1}),
  });
  await queueAdjustment(3);
  limitBodyLength(device, 2000, {status: 413, code: 'UNEXPECTED_RESPONSE'});

  await device.synchronize();
  assert.deepEqual(
    [await fixtures.getOnHand(item), listSyncStates(device)],
    [3, ['rejected']],
  );

  device.dispatch(discardEntry(device.openEntries[0], user.id));
  await device.synchronize();
  const {data: discards} = await manager.get('/discarded-stock-txns');
  assert.ok(discards.some(({id}) => id === transaction.id));
});
