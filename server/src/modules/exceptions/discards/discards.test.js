import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const PATH = '/discarded-stock-txns';
const operator = await backend.signIn('operator');

test('a discard is recorded once, counted, and reviewed by a manager', async () => {
  const {id: itemId} = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([{itemId, qtyOrdered: 1}]);
  const report = {
    id: crypto.randomUUID(),
    type: 'receipt',
    refType: 'purchaseOrder',
    refId: order.id,
    itemId,
    qty: 5,
    error: 'Too many',
  };
  for (const expectedStatus of [201, 200]) {
    assert.equal(
      (await operator.request('POST', PATH, report)).status,
      expectedStatus,
    );
  }
  assert.equal((await manager.get('/work-counts')).discards, 1);
  await assertApiError(
    operator.request('POST', `${PATH}/${report.id}/review`),
    403,
    'MANAGER_ONLY',
  );

  await manager.post(`${PATH}/${report.id}/review`);

  const [discard] = (await manager.get(`${PATH}?reviewed=true`)).data;
  assert.deepEqual(
    [
      discard.refNumber,
      discard.lines,
      discard.error,
      discard.userName,
      discard.reviewedByName,
    ],
    [
      order.number,
      [{itemId, qty: 5}],
      'Too many',
      operator.user.name,
      manager.user.name,
    ],
  );
  assert.equal((await manager.get('/work-counts')).discards, 0);
});

test('a transaction that was rejected as invalid can still be reported', async () => {
  const transaction = {
    id: crypto.randomUUID(),
    type: 'transfer',
    lines: [{itemId: 'unknown', qty: -1}],
  };
  await assertApiError(
    operator.tryTransaction(transaction),
    422,
    'INVALID_VALUES',
  );
  await operator.post(PATH, transaction);
  assert.deepEqual(
    (await manager.get(`${PATH}?reviewed=false`)).data[0].lines,
    [{qty: -1}],
  );
});

async function buildReceipt(overrides) {
  const {id: itemId} = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([{itemId, qtyOrdered: 1}]);
  return {
    id: crypto.randomUUID(),
    type: 'receipt',
    refId: order.id,
    itemId,
    qty: 1,
    ...overrides,
  };
}

test('a delayed request cannot post a transaction after its discard', async () => {
  const receipt = await buildReceipt();
  await operator.post(PATH, receipt);
  await assertApiError(
    operator.tryTransaction(receipt),
    409,
    'TRANSACTION_DISCARDED',
  );
});

test('a discard withdraws a held receipt from approval', async () => {
  const receipt = await buildReceipt({qty: 5, requestApproval: true});
  await operator.postTransaction(receipt);
  await operator.post(PATH, receipt);
  await assertApiError(
    manager.request('POST', `/stock-txns/${receipt.id}/approve`),
    409,
    'ALREADY_DECIDED',
  );
});

test('the discard of a posted transaction keeps it and warns the managers', async () => {
  const receipt = await buildReceipt();
  await operator.postTransaction(receipt);
  await operator.post(PATH, receipt);
  assert.equal((await operator.tryTransaction(receipt)).status, 200);
  const {data} = await manager.get(PATH);
  assert.match(data.find(({id}) => id === receipt.id).error, /already posted/);
});
