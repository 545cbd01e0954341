import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const {id: supplierId} = await fixtures.createSupplier();
const {id: itemId} = await fixtures.createItem({unitCost: 0.335});

const tryCreate = (fields, lineFields) =>
  manager.request('POST', '/purchase-orders', {
    supplierId,
    lines: [{itemId, qtyOrdered: 3, ...lineFields}],
    ...fields,
  });
const tryReceipt = (order, qty) =>
  manager.tryTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: order.lines[0].itemId,
    qty,
  });
const assertWrongStatus = response =>
  assertApiError(response, 409, 'INVALID_STATUS');

test('an order goes from draft to closed short, and each status limits its actions', async () => {
  const {body: order} = await tryCreate();
  const url = `/purchase-orders/${order.id}`;
  assert.deepEqual([order.status, order.totalCost], ['draft', 1.01]);
  await assertWrongStatus(tryReceipt(order, 1));
  await assertWrongStatus(manager.request('POST', `${url}/close`));

  await manager.post(`${url}/open`);
  await assertWrongStatus(manager.request('DELETE', url));
  await tryReceipt(order, 1);
  assert.equal((await manager.get(url)).status, 'partial');

  const closedOrder = await manager.post(`${url}/close`);
  assert.deepEqual(
    [closedOrder.status, closedOrder.lines[0].qtyReceived],
    ['closed', 1],
  );
  await assertWrongStatus(
    manager.request('PATCH', url, {
      version: closedOrder.version,
      lines: order.lines,
    }),
  );
  await assertWrongStatus(tryReceipt(order, 1));
});

test('a draft records its line edits and can be deleted', async () => {
  const {
    id,
    lines: [line],
  } = (await tryCreate()).body;
  const url = `/purchase-orders/${id}`;
  await manager.patch(url, {version: 1, lines: [{...line, qtyOrdered: 5}]});
  assert.deepEqual((await manager.get(`${url}/history`)).data[0].changes, [
    {line: line.sku, field: 'qtyOrdered', oldValue: 3, newValue: 5},
  ]);
  await manager.delete(url);
  await assertApiError(manager.request('GET', url), 404, 'NOT_FOUND');
});

test('concurrent orders get distinct numbers, skipping one that a user took', async () => {
  const {number} = (await tryCreate()).body;
  const takenNumber = number.replace(/\d+/, digits =>
    String(Number(digits) + 1).padStart(5, '0'),
  );
  await tryCreate({number: takenNumber});

  const responses = await Promise.all([tryCreate(), tryCreate(), tryCreate()]);

  assert.deepEqual(
    responses.map(({status}) => status),
    [201, 201, 201],
  );
  assert.equal(
    new Set([takenNumber, ...responses.map(({body}) => body.number)]).size,
    4,
  );
  await assertApiError(
    tryCreate({number: takenNumber.toLowerCase()}),
    409,
    'DUPLICATE',
  );
});

test('invalid lines are refused', async () => {
  await assertApiError(tryCreate({lines: []}), 422, 'INVALID_VALUES');
  for (const [lineFields, expectedCode] of [
    [{qtyOrdered: 0}, 'INVALID_VALUES'],
    [{qtyOrdered: 0.00001}, 'INVALID_VALUES'],
    [{dueDate: '2027-02-30'}, 'INVALID_VALUES'],
    [{itemId: crypto.randomUUID()}, 'UNKNOWN_REFERENCE'],
    [{qtyOrdered: 999_999_999, unitCost: 999_999_999}, 'TOTAL_TOO_LARGE'],
  ]) {
    await assertApiError(tryCreate({}, lineFields), 422, expectedCode);
  }
});

test('the open filter includes partial orders, and late means an overdue remainder', async () => {
  const item = await fixtures.createItem();
  const createOrder = (...dueDates) =>
    fixtures.createPurchaseOrder(
      dueDates.map(dueDate => ({itemId: item.id, qtyOrdered: 2, dueDate})),
    );
  const [lateOrder, partial, receivedOrder] = [
    await createOrder('2020-01-01'),
    await createOrder('2020-01-01', '2020-03-01'),
    await createOrder('2020-01-01'),
  ];
  await tryReceipt(partial, 2);
  await tryReceipt(receivedOrder, 2);

  for (const [query, expectedOrders] of [
    ['status=open', [partial, lateOrder]],
    ['status=open&dueBefore=2020-03-01', [lateOrder]],
    [`search=${receivedOrder.supplierName}`, [receivedOrder]],
  ]) {
    const {data} = await manager.get(
      `/purchase-orders?itemId=${item.id}&${query}`,
    );
    assert.deepEqual(
      data.map(({id}) => id),
      expectedOrders.map(({id}) => id),
    );
  }
});

test("an operator reads only their warehouse's orders, without costs", async () => {
  const operator = await backend.signIn('operator');
  const {id: warehouseId} = await fixtures.createWarehouse();
  const [ownOrder, other] = [
    (await tryCreate()).body,
    (await tryCreate({warehouseId})).body,
  ];

  assert.doesNotMatch(
    JSON.stringify(await operator.get(`/purchase-orders/${ownOrder.id}`)),
    /Cost/,
  );
  await assertApiError(
    operator.request('GET', `/purchase-orders/${other.id}`),
    403,
    'OTHER_WAREHOUSE',
  );
  await assertApiError(
    operator.request('POST', `/purchase-orders/${ownOrder.id}/open`),
    403,
    'MANAGER_ONLY',
  );
});
