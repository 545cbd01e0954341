import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager, fixtures, warehouseId} = backend;
const operator = await backend.signIn('operator');
const colleague = await backend.signIn('operator', {
  email: 'colleague@aisleworks.test',
  name: 'Colleague',
});
const customer = await fixtures.createCustomer();
const warehouse = await manager.get(`/warehouses/${warehouseId}`);
await manager.patch(`/warehouses/${warehouseId}`, {
  version: warehouse.version,
  layout: {aisleSpacing: 3, aisleLength: 20, depotAisle: 1},
  batchLimits: {maxOrderCount: 2},
});

afterEach(async () => {
  for (const {id} of (await manager.get('/sales-orders?status=open,picking'))
    .data) {
    await manager.post(`/sales-orders/${id}/cancel`);
  }
  assert.deepEqual((await manager.get('/pick-batches?status=open')).data, []);
});

async function createStockedItem(qty, {weightKg, ...location} = {}) {
  const item = await fixtures.createItem({weightKg});
  const bin = await fixtures.createBin({aisle: 1, position: 1, ...location});
  await fixtures.addStock(item, bin, qty);
  return {...item, bin};
}

const createOrder = (item, qtyOrdered = 1, overrides) =>
  fixtures.createSalesOrder([{itemId: item.id, qtyOrdered}], {
    customerId: customer.id,
    ...overrides,
  });

async function createOrders(item, count) {
  const orders = [];
  while (orders.length < count) {
    orders.push(await createOrder(item));
  }
  return orders;
}

const planBatches = async body =>
  (await manager.post('/pick-batches/plan', body)).data;
const readBatch = ({id}) => manager.get(`/pick-batches/${id}`);
const readOrder = ({id}) => manager.get(`/sales-orders/${id}`);
const listIds = records => records.map(({id}) => id);
const buildPick = (order, item) => ({
  type: 'pick',
  refId: order.id,
  itemId: item.id,
  fromBinId: item.bin.id,
  qty: 1,
  completesStage: true,
});

test('global search finds a batch by its number', async () => {
  await createOrder(await createStockedItem(1));
  const [{id, number}] = await planBatches();

  const {data} = await operator.get(`/search?search=${number}`);

  assert.deepEqual(
    data
      .filter(({kind}) => kind === 'pickBatches')
      .map(({record}) => record.id),
    [id],
  );
});

test('a plan groups orders by distance, and only the given limits apply', async () => {
  const nearItem = await createStockedItem(9, {
    aisle: 1,
    position: 2,
    weightKg: 1,
  });
  const farItem = await createStockedItem(9, {
    aisle: 5,
    position: 4,
    weightKg: 30,
  });
  const orders = [];
  for (const item of [nearItem, farItem, nearItem, farItem]) {
    orders.push(await createOrder(item));
  }
  async function describePlan(limits) {
    const batches = await planBatches(limits);
    for (const {id} of batches) {
      await manager.post(`/pick-batches/${id}/cancel`);
    }
    return batches.map(batch => [
      batch.orderIds.map(id => listIds(orders).indexOf(id)),
      batch.distance,
    ]);
  }

  // To aisle 5 and back: 2 * (4 * 3 + 4).
  assert.deepEqual(await describePlan(), [
    [[0, 2], 4],
    [[1, 3], 32],
  ]);
  assert.deepEqual(await describePlan({maxQty: 4}), [[[0, 1, 2, 3], 36]]);
  assert.deepEqual(await describePlan({maxWeightKg: 30}), [
    [[0, 2], 4],
    [[1], 32],
    [[3], 32],
  ]);
  const [batch] = await planBatches({orderIds: [orders[1].id]});
  assert.deepEqual(batch.stops, [{binId: farItem.bin.id}]);
  assert.equal((await readOrder(orders[1])).batchNumber, batch.number);
  const {open, plannableOrderCount} = await manager.get(
    '/pick-batches/summary',
  );
  assert.deepEqual(
    [open, plannableOrderCount],
    [{count: 1, orderCount: 1, distance: 32, singleOrderDistance: 32}, 3],
  );
  assert.equal(
    (await operator.get(`/pick-batches/${batch.id}/pdf`)).toString(
      'ascii',
      0,
      4,
    ),
    '%PDF',
  );
  assert.equal(
    (
      await manager.request('POST', '/pick-batches/plan', {
        orderIds: [crypto.randomUUID()],
      })
    ).status,
    422,
  );
});

test('held, incomplete, started and unreserved orders are not planned', async () => {
  const item = await createStockedItem(4);
  const [heldOrder, startedOrder, order] = await createOrders(item, 3);
  await createOrder(item, 2, {shipComplete: true});
  await createOrder(item);
  await manager.post(`/sales-orders/${heldOrder.id}/hold`, {});
  await operator.postTransaction({type: 'pick', refId: startedOrder.id});

  assert.deepEqual(
    (await planBatches()).map(batch => batch.orderIds),
    [[order.id]],
  );
  assert.deepEqual(await planBatches(), []);
});

test('two open batches are not sent to the same units', async () => {
  const item = await createStockedItem(3);
  const otherBin = await fixtures.createBin({aisle: 2, position: 1});
  await fixtures.addStock(item, otherBin, 3);
  const orders = [
    await createOrder(item, 2),
    await createOrder(item, 2),
    await createOrder(item, 2),
  ];

  const plans = await Promise.all(
    orders.map(({id}) => planBatches({orderIds: [id]})),
  );

  const qtyByBinId = {[item.bin.id]: 0, [otherBin.id]: 0};
  for (const [batch] of plans) {
    for (const {binId, lines} of (await readBatch(batch)).stops) {
      qtyByBinId[binId] += lines[0].qty;
    }
  }
  assert.deepEqual(Object.values(qtyByBinId), [3, 3]);
});

test('concurrent requests for the next batch get one each, and a repeat gets the same', async () => {
  const orders = await createOrders(await createStockedItem(6), 6);
  const deviceIds = range(4).map(() => crypto.randomUUID());
  const requestBatches = () =>
    Promise.all(
      deviceIds.map(deviceId =>
        operator.request('POST', '/pick-batches/next', {deviceId}),
      ),
    );

  const responses = await requestBatches();

  assert.deepEqual(responses.map(({body}) => body.code ?? body.status).sort(), [
    'NO_BATCH',
    'picking',
    'picking',
    'picking',
  ]);
  assert.deepEqual(
    responses.flatMap(({body}) => body.orderIds ?? []).sort(),
    listIds(orders).sort(),
  );
  assert.deepEqual(
    (await requestBatches()).map(({body}) => body.id),
    responses.map(({body}) => body.id),
  );
});

test('the next batch has the most urgent order, whether or not that was planned', async () => {
  const item = await createStockedItem(9);
  const orders = await createOrders(item, 3);
  await planBatches({maxOrderCount: 1});
  await manager.post(`/sales-orders/${orders[2].id}/prioritize`);
  const lateOrder = await createOrder(item, 1, {dueDate: '2020-01-01'});

  const orderIds = [];
  while (orderIds.length < 4) {
    orderIds.push(
      ...(
        await operator.post('/pick-batches/next', {
          deviceId: crypto.randomUUID(),
        })
      ).orderIds,
    );
  }

  assert.deepEqual(
    orderIds,
    listIds([orders[2], lateOrder, orders[0], orders[1]]),
  );
});

test('a batch is drafted, assigned, released, claimed and taken over', async () => {
  const [order] = await createOrders(await createStockedItem(1), 1);
  const [batch] = await planBatches({isDraft: true});
  const url = `/pick-batches/${batch.id}`;
  const getCode = async (client, path, body = {}) =>
    (await client.request('POST', path, body)).body.code;
  const sales = await backend.signIn('sales');

  assert.equal(
    await getCode(manager, `${url}/assign`, {assigneeId: sales.user.id}),
    'INVALID_PICKER',
  );
  await manager.post(`${url}/assign`, {assigneeId: colleague.user.id});
  assert.equal(await getCode(colleague, '/pick-batches/next'), 'NO_BATCH');
  await manager.post(`${url}/release`);
  assert.equal(await getCode(operator, '/pick-batches/next'), 'NO_BATCH');
  assert.equal(await getCode(operator, `${url}/claim`), 'BATCH_ASSIGNED');
  assert.equal((await colleague.post('/pick-batches/next')).id, batch.id);

  assert.equal(await getCode(operator, `${url}/claim`), 'ALREADY_CLAIMED');
  assert.equal(await getCode(operator, `${url}/release`), 'MANAGER_ONLY');
  assert.equal(
    (await operator.tryTransaction({type: 'pick', refId: order.id})).body.code,
    'ALREADY_CLAIMED',
  );
  const takenBatch = await operator.post(`${url}/claim`, {takesOver: true});
  assert.deepEqual(
    [takenBatch.orders[0].isPending, (await readOrder(order)).pickerName],
    [true, operator.user.name],
  );
  assert.equal((await operator.post(`${url}/release`)).status, 'ready');
  assert.equal((await readOrder(order)).status, 'open');
});

test('of two claims on an order one wins, and only a takeover ends it', async () => {
  const [order] = await createOrders(await createStockedItem(1), 1);
  const claim = {type: 'pick', refId: order.id};
  const responses = await Promise.all(
    [operator, colleague].map(client => client.tryTransaction(claim)),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
  const [holder, other] =
    responses[0].status === 201 ? [operator, colleague] : [colleague, operator];

  await other.postTransaction({...claim, claim: 'release'});
  await other.postTransaction({...claim, completesStage: true});
  assert.equal((await readOrder(order)).pickerName, holder.user.name);
  await other.postTransaction({...claim, claim: 'takeOver'});
  assert.equal((await readOrder(order)).pickerName, other.user.name);
  await other.postTransaction({...claim, claim: 'release'});
  assert.equal((await readOrder(order)).status, 'open');
});

test('a batch completes when its orders are picked, cancelled, held or taken by other means', async () => {
  const item = await createStockedItem(4);
  const orders = await createOrders(item, 4);
  const [batch] = await planBatches({maxOrderCount: 4});
  await operator.post('/pick-batches/next');

  await Promise.all([
    manager.postTransaction(buildPick(orders[0], item)),
    manager.post(`/sales-orders/${orders[1].id}/cancel`),
    manager.post(`/sales-orders/${orders[2].id}/hold`, {}),
  ]);
  assert.deepEqual(
    (await readBatch(batch)).orders.map(order => order.isPending),
    [false, false, false, true],
  );
  await colleague.postTransaction({
    type: 'pick',
    refId: orders[3].id,
    claim: 'takeOver',
  });

  assert.equal((await readBatch(batch)).status, 'completed');
  await manager.post(`/sales-orders/${orders[2].id}/resume`);
  assert.deepEqual((await operator.post('/pick-batches/next')).orderIds, [
    orders[2].id,
  ]);
});

test('plans avoid a bin that was short until it is counted', async () => {
  const item = await createStockedItem(2);
  const [order] = await createOrders(item, 1);
  const shortBin = {itemId: item.id, binId: item.bin.id};
  const listFlags = async () =>
    (await manager.get('/stock-exceptions?kind=shortPick')).data;

  await operator.postTransaction({
    type: 'pick',
    refId: order.id,
    completesStage: true,
    shortBins: [shortBin],
  });

  assert.deepEqual(
    (await listFlags()).map(({details}) => details.binCode),
    [item.bin.code],
  );
  assert.deepEqual(await planBatches(), []);
  await operator.postTransaction({
    type: 'count',
    lines: [{...shortBin, expectedQty: 2, countedQty: 1}],
  });
  assert.deepEqual(await listFlags(), []);
  assert.equal((await planBatches()).length, 1);
});

test('a queued pick that found nothing is accepted after a colleague has picked the order', async () => {
  const item = await createStockedItem(1);
  const order = await createOrder(item);
  const deviceId = crypto.randomUUID();
  let page;
  do {
    page = await operator.post('/sync', {deviceId, cursor: page?.nextCursor});
  } while (page.hasMore);
  await colleague.postTransaction(buildPick(order, item));
  const emptyPick = {type: 'pick', refId: order.id, completesStage: true};

  const responses = [
    await operator.tryTransaction(emptyPick),
    await operator.tryTransaction({
      ...emptyPick,
      replicaPosition: {deviceId, ...page.position},
    }),
  ];

  assert.deepEqual(
    responses.map(({status}) => status),
    [409, 201],
  );
  assert.equal((await readOrder(order)).status, 'packing');
});
