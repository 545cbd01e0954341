import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice, {
  createNetworkError,
} from '../../../dev/testing/TestDevice.js';
import {ApiError} from '../../services/http/httpClient.js';
import {discardPendingEntry} from '../queue/discardReports.js';
import {
  confirmTransaction,
  discardEntry,
  reopenEntry,
} from '../queue/queueActions.js';
import {isFailing} from '../queue/queueDependencies.js';
import {saveDraft} from '../queue/queueSlice.js';

const backend = await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const receivingBin = await fixtures.getBin('RECEIVING');
after(backend.close);

async function setUpDevice(role) {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const session = await backend.signIn(role);
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(session);
  return {
    item,
    bin,
    device,
    user: session.user,
    queueAdjustment: (qty, overrides) =>
      device.confirmTransaction({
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
  device.interceptRequest = (forwardRequest, {data = {}}) =>
    JSON.stringify(data).length > maxLength
      ? Promise.reject(new ApiError(failure))
      : forwardRequest();
}

const listSyncStates = device =>
  device.openEntries.map(entry => entry.syncState);

/** Makes a posting of 13 units of `item` cause a server error, until the returned function is called. */
async function injectLedgerFault(item) {
  const alterLedger = clause =>
    backend.db.raw(`ALTER TABLE ledger_entries ${clause}`);
  await alterLedger(
    `ADD CONSTRAINT injected_fault CHECK (qty <> 13 OR itemId <> '${item.id}')`,
  );
  return () => alterLedger('DROP CONSTRAINT injected_fault');
}

async function findDiscard({transaction}) {
  const {data: discards} = await manager.get('/discarded-stock-txns');
  return discards.find(({id}) => id === transaction.id);
}

async function runCycles(device, cycleCount) {
  for (let cycle = 0; cycle < cycleCount; cycle += 1) {
    await device.runSync();
  }
}

test('a transaction that always fails on the server delays only its dependents', async () => {
  const {item, bin, device, queueAdjustment} = await setUpDevice('operator');
  await queueAdjustment(13);
  await queueAdjustment(1);
  await queueAdjustment(2, {toBinId: receivingBin.id});
  const newItem = await fixtures.createItem();
  const removeFault = await injectLedgerFault(item);

  await device.runSync();

  const syncStates = listSyncStates(device);
  await removeFault();
  assert.deepEqual(syncStates, ['pending', 'pending']);
  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 2});
  assert.equal(device.state.get('items', newItem.id).sku, newItem.sku);
  assert.equal(device.services.store.getState().sync.error.status, 500);

  await device.runSync();
  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 2,
    [bin.code]: 14,
  });
});

test('a transaction is marked as failing after three server errors, and its discard is reported', async t => {
  const {item, device, user, queueAdjustment} = await setUpDevice('operator');
  const entry = await queueAdjustment(13);
  await queueAdjustment(1);
  t.after(await injectLedgerFault(item));

  await runCycles(device, 2);
  assert.deepEqual(device.openEntries.map(isFailing), [false, false]);
  await device.runSync();
  assert.deepEqual(device.openEntries.map(isFailing), [true, false]);

  await device.dispatch(discardPendingEntry(entry, user.id));
  await device.runSync();
  assert.deepEqual(
    [await fixtures.getOnHand(item), listSyncStates(device)],
    [1, []],
  );
  assert.match((await findDiscard(entry)).error, /failed on this action/);
});

test('a failing transaction is still retried, and is not discarded when the attempt in flight posts it', async () => {
  const {item, device, user, queueAdjustment} = await setUpDevice('operator');
  const entry = await queueAdjustment(13);
  await queueAdjustment(1);
  const removeFault = await injectLedgerFault(item);
  await runCycles(device, 4);
  await removeFault();

  device.runSync();

  await assert.rejects(device.dispatch(discardPendingEntry(entry, user.id)), {
    code: 'ALREADY_SENT',
  });
  assert.deepEqual(
    [await fixtures.getOnHand(item), device.openEntries],
    [14, []],
  );
});

test('a failing transaction that an unanswered request posted cannot be discarded', async () => {
  const {item, device, user, queueAdjustment} = await setUpDevice('operator');
  const entry = await queueAdjustment(13);
  await queueAdjustment(1);
  const removeFault = await injectLedgerFault(item);
  await runCycles(device, 3);
  await removeFault();
  const tryDiscard = () => device.dispatch(discardPendingEntry(entry, user.id));

  device.interceptRequest = async (forwardRequest, {url}) => {
    const body = await forwardRequest();
    return url === '/discarded-stock-txns'
      ? body
      : Promise.reject(createNetworkError());
  };
  await assert.rejects(tryDiscard, {code: 'ALREADY_SENT'});
  await assert.rejects(tryDiscard, {code: 'ALREADY_SENT'});
  device.setOffline(true);
  await assert.rejects(tryDiscard, {status: 0});

  assert.deepEqual(listSyncStates(device), ['pending', 'pending']);
  device.setOffline(false);
  await device.runSync();
  assert.deepEqual(
    [await fixtures.getOnHand(item), device.openEntries],
    [14, []],
  );
});

test('the dependent of a discarded transaction is rejected once no earlier rejection could supply its stock', async t => {
  const {item, bin, device, user, queueAdjustment} =
    await setUpDevice('operator');
  const removal = {
    type: 'adjust',
    reason: 'Lost',
    itemId: item.id,
    fromBinId: receivingBin.id,
  };
  await fixtures.addStock(item, receivingBin, 5);
  await device.runSync();
  await manager.postTransaction({...removal, qty: 1});
  const entry = await queueAdjustment(13);
  await device.confirmTransaction({...removal, qty: 5});
  t.after(await injectLedgerFault(item));
  await runCycles(device, 3);
  await device.confirmTransaction({
    type: 'transfer',
    itemId: item.id,
    fromBinId: bin.id,
    toBinId: receivingBin.id,
    qty: 12,
  });

  await device.dispatch(discardPendingEntry(entry, user.id));

  await device.runSync();
  assert.deepEqual(listSyncStates(device), ['rejected', 'pending']);

  device.dispatch(discardEntry(device.openEntries[0], user.id));
  await device.runSync();
  assert.deepEqual(
    device.openEntries.map(({rejection}) => rejection.code),
    ['NOT_IN_BIN'],
  );
});

test('a 500 for a whole batch is narrowed down to the transaction that causes it', async () => {
  const {item, device, queueAdjustment} = await setUpDevice('operator');
  for (const qty of [1, 13, 2]) {
    await queueAdjustment(qty);
  }
  device.interceptRequest = (forwardRequest, {data}) =>
    data.transactions?.some(({lines}) => lines[0].qty === 13)
      ? Promise.reject(new ApiError({status: 500, code: 'INTERNAL_ERROR'}))
      : forwardRequest();

  await runCycles(device, 5);

  assert.deepEqual(device.openEntries.map(isFailing), [true, false]);
  assert.equal(await fixtures.getOnHand(item), 1);
});

test('a rejected transaction is reopened under a new id, unless its task holds other scans', async () => {
  const {item, bin, device} = await setUpDevice('operator');
  const draftKey = 'task';
  const lines = [{itemId: item.id, toBinId: bin.id, qty: 2}];
  const draft = {id: crypto.randomUUID(), lines};
  device.dispatch(saveDraft({draftKey, draft}));
  await device.dispatch(
    confirmTransaction({...draft, type: 'adjust', reason: 'Found'}, {draftKey}),
  );
  await manager.delete(`/bins/${bin.id}`);
  await device.runSync();
  const [entry] = device.openEntries;

  device.dispatch(saveDraft({draftKey, draft: {lines}}));
  assert.throws(() => device.dispatch(reopenEntry(entry)), {
    code: 'DRAFT_IN_PROGRESS',
  });
  assert.deepEqual(listSyncStates(device), ['rejected']);

  device.dispatch(saveDraft({draftKey, draft: null}));
  device.dispatch(reopenEntry(entry));
  await device.services.flushSlice('queue');
  await device.restartApp();
  await device.runSync();
  const {entries, drafts} = device.services.store.getState().queue;
  assert.deepEqual([entries, drafts[draftKey].lines], [[], lines]);
  assert.notEqual(drafts[draftKey].id, draft.id);
  assert.match((await findDiscard(entry)).error, /reopened the scans/);
});

test('a queue that is too large to upload within the timeout drains in smaller batches', async () => {
  const {item, device, queueAdjustment} = await setUpDevice('operator');
  for (let index = 0; index < 20; index += 1) {
    await queueAdjustment(1);
  }
  limitBodyLength(device, 2000, {status: 0, code: 'TIMEOUT'});

  await runCycles(device, 4);

  assert.deepEqual(
    [await fixtures.getOnHand(item), device.openEntries],
    [20, []],
  );
});

test("a transaction above a proxy's body limit is rejected alone, and its discard is reported", async () => {
  const {item, device, user, queueAdjustment} = await setUpDevice('operator');
  const {transaction} = await queueAdjustment(1, {
    lines: Array(50).fill({itemId: item.id, toBinId: receivingBin.id, qty: 1}),
  });
  await queueAdjustment(3);
  limitBodyLength(device, 2000, {status: 413, code: 'UNEXPECTED_RESPONSE'});

  await device.runSync();
  assert.deepEqual(
    [await fixtures.getOnHand(item), listSyncStates(device)],
    [3, ['rejected']],
  );

  device.dispatch(discardEntry(device.openEntries[0], user.id));
  await device.runSync();
  assert.ok(await findDiscard({transaction}));
});

test('an entry that waits for a decision delays no later work when its author has no session', async () => {
  const {item, bin, device, queueAdjustment} = await setUpDevice('operator');
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  const receipt = {type: 'receipt', refId: order.id, itemId: item.id};
  await device.runSync();
  await device.confirmTransaction({...receipt, qty: 10});
  await device.confirmTransaction({
    type: 'transfer',
    itemId: item.id,
    fromBinId: receivingBin.id,
    toBinId: bin.id,
    qty: 10,
  });
  await manager.postTransaction({...receipt, qty: 5});
  await device.runSync();
  assert.deepEqual(listSyncStates(device), ['rejected', 'pending']);

  await device.signIn(await backend.signIn('manager'));
  await queueAdjustment(2);
  await device.runSync();

  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 5,
    [bin.code]: 2,
  });
});
