import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager, fixtures, signIn} = backend;
const [operator, supervisor] = [
  await signIn('operator'),
  await signIn('supervisor'),
];

async function holdAdjustment(client) {
  const item = await fixtures.createItem({unitCost: 600});
  const bin = await fixtures.createBin();
  const {status, body} = await client.tryTransaction({
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
    qty: 1,
  });
  assert.equal(status, 202);
  return body;
}

const sendDecision = (client, {id}, action) =>
  client.request('POST', `/stock-txns/${id}/${action}`, {});

test("a supervisor approves others' adjustments, but neither their own nor an over-receipt", async () => {
  const othersWork = await holdAdjustment(operator);
  const ownWork = await holdAdjustment(supervisor);
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const overReceipt = await operator.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 5,
    requestApproval: true,
  });

  const {data: exceptions} = await supervisor.get('/stock-exceptions');
  assert.deepEqual(
    Object.fromEntries(exceptions.map(({txnId, actions}) => [txnId, actions])),
    {[othersWork.id]: ['approve', 'decline'], [ownWork.id]: []},
  );
  assert.equal((await supervisor.get('/work-counts')).exceptions, 2);
  const {data: allExceptions} = await manager.get('/stock-exceptions');
  for (const [transaction, code] of [
    [ownWork, 'OWN_WORK'],
    [overReceipt, 'MANAGER_ONLY'],
  ]) {
    const {id} = allExceptions.find(({txnId}) => txnId === transaction.id);
    for (const action of ['approve', 'decline']) {
      await assertApiError(
        sendDecision(supervisor, transaction, action),
        403,
        code,
      );
      await assertApiError(
        supervisor.request('POST', `/stock-exceptions/${id}/resolve`, {action}),
        403,
        code,
      );
    }
  }
  const {body} = await sendDecision(supervisor, othersWork, 'approve');
  assert.deepEqual([body.status, body.userId], ['posted', operator.user.id]);
});

test('an added role applies to the next request and reloads the replica', async () => {
  const client = await signIn('production');
  const item = await fixtures.createItem({unitCost: 7});
  const {nextCursor} = await client.post('/sync', {});
  assert.equal((await client.get(`/items/${item.id}`)).unitCost, undefined);
  await manager.patch(`/users/${client.user.id}`, {
    version: 1,
    additionalRoles: ['buyer'],
  });
  assert.equal((await client.get(`/items/${item.id}`)).unitCost, 7);
  assert.equal((await client.post('/sync', {cursor: nextCursor})).reset, true);
  assert.deepEqual(
    (await manager.get('/users?role=buyer')).data.map(({id}) => id),
    [client.user.id],
  );
  await assertApiError(
    manager.request('PATCH', `/users/${client.user.id}`, {
      version: 2,
      additionalRoles: ['manager'],
    }),
    422,
    'INVALID_VALUES',
  );
});

test('an accountant reads another warehouse, where their other roles do not apply', async () => {
  const client = await signIn('accountant', {additionalRoles: ['buyer']});
  const {id: warehouseId} = await fixtures.createWarehouse();
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder(
    [{itemId: item.id, qtyOrdered: 1}],
    {warehouseId},
  );
  const url = `/purchase-orders/${order.id}`;
  assert.equal((await client.get(url)).warehouseId, warehouseId);
  await assertApiError(
    client.request('POST', `${url}/close`),
    403,
    'OTHER_WAREHOUSE',
  );
  await assertApiError(
    client.request('POST', `${url}/close`, undefined, {
      'x-warehouse-id': warehouseId,
    }),
    403,
    'MANAGER_ONLY',
  );
});
