import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {hasOpenApproval} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {attemptAsync, delay} from 'es-toolkit';
import {createApiClient} from '../../../../dev/testing/apiClient.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const DAY_MS = 24 * 3_600_000;
const backend = await createTestBackend({timeZone: 'UTC'});
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

async function startDevice(role = 'operator') {
  return (await new TestDevice(serverUrl).restartApp()).signIn(
    await backend.signIn(role),
  );
}

async function listExceptions(order) {
  return (await manager.get(`/stock-exceptions?refId=${order.id}`)).data;
}

async function createStock(qty, {lotOrSerial, ...lineFields} = {}) {
  const item = await fixtures.createItem({
    tracking: lotOrSerial ? 'lot' : 'none',
    unitPrice: 9,
  });
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, qty, {lotOrSerial, ...lineFields});
  return {
    item,
    bin,
    line: {itemId: item.id, lotOrSerial, fromBinId: bin.id, qty: 1},
  };
}

const createOrder = (item, qtyOrdered = 1) =>
  fixtures.createSalesOrder([{itemId: item.id, qtyOrdered, unitPrice: 7}]);
const getOrder = ({id}) => manager.get(`/sales-orders/${id}`);

async function shipOnDevice(device, order, line, pickFields) {
  const stage = {refId: order.id, lines: [line], completesStage: true};
  await device.confirmTransaction({type: 'pick', ...stage, ...pickFields});
  await device.confirmTransaction({
    type: 'pack',
    ...stage,
    carton: {id: randomUUID(), weightKg: 1},
  });
  return device.confirmTransaction({
    type: 'shipment',
    refId: order.id,
    carrier: 'UPS',
  });
}

test('orders shipped offline post at their time, and a cancelled one gives one exception, also after a sign-out', async () => {
  const {item, line} = await createStock(10);
  const orders = [];
  while (orders.length < 10) {
    orders.push(await createOrder(item));
  }
  const device = await startDevice();
  const shippingTimes = [];
  for (const order of orders) {
    shippingTimes.push(
      (await shipOnDevice(device, order, line)).transaction.createdAt,
    );
  }

  await manager.post(`/sales-orders/${orders[0].id}/cancel`);
  await delay(50);
  device.signOut();
  await device.runSync();

  assert.deepEqual(
    (await Promise.all(orders.map(getOrder))).map(({status, shippedAt}) => [
      status,
      shippedAt,
    ]),
    shippingTimes.map(time => ['shipped', time]),
  );
  assert.deepEqual(
    (await manager.get('/stock-exceptions')).data.map(({kind, refNumber}) => [
      kind,
      refNumber,
    ]),
    [['lateWork', orders[0].number]],
  );
});

test('a pick of an order that was cancelled meanwhile leaves it cancelled, with goods to put back', async () => {
  const {item, line} = await createStock(1);
  const order = await createOrder(item);
  const device = await startDevice();
  await device.confirmTransaction({
    type: 'pick',
    refId: order.id,
    lines: [line],
    completesStage: true,
  });

  await manager.post(`/sales-orders/${order.id}/cancel`);
  await device.runSync();

  const {status, pickedStock} = await getOrder(order);
  assert.deepEqual(
    [status, pickedStock.length, (await listExceptions(order)).length],
    ['cancelled', 1, 1],
  );
});

test('a backorder that was shipped offline posts although its order was cancelled meanwhile', async () => {
  const {item, line} = await createStock(2);
  const order = await createOrder(item, 2);
  const device = await startDevice();
  await shipOnDevice(device, order, line, {
    shortReasons: [{itemId: item.id, reason: 'Not found'}],
  });
  await shipOnDevice(
    device,
    device.state
      .list('salesOrders')
      .find(({backorderOfId}) => backorderOfId === order.id),
    line,
  );
  await manager.post(`/sales-orders/${order.id}/cancel`);

  await device.runSync();

  assert.deepEqual(
    [device.openEntries, await fixtures.getOnHand(item)],
    [[], 0],
  );
});

test('a recall lists the customer of a lot that was shipped offline before its hold', async () => {
  const {item, line} = await createStock(5, {lotOrSerial: 'L1'});
  const [order, laterOrder] = [
    await createOrder(item),
    await createOrder(item),
  ];
  const device = await startDevice();
  await shipOnDevice(device, order, line);
  const stalePosition = device.openEntries[0].transaction.replicaPosition;

  await manager.post('/lots/hold', {
    itemId: item.id,
    lotOrSerial: 'L1',
    reason: 'Recall',
  });
  await device.runSync();

  const {shipments} = await manager.get(
    `/trace?itemId=${item.id}&lotOrSerial=L1`,
  );
  assert.deepEqual(
    [
      shipments.map(({customerId}) => customerId),
      (await listExceptions(order)).length,
    ],
    [[order.customerId], 1],
  );

  const apiClient = createApiClient(
    backend.app,
    await manager.post('/api-keys', {name: 'Shop', role: 'operator'}),
  );
  const currentPosition = {
    ...stalePosition,
    ...device.services.store.getState().sync.position,
  };
  for (const [client, replicaPosition] of [
    [manager, undefined],
    [manager, currentPosition],
    [apiClient, stalePosition],
  ]) {
    const {body} = await client.tryTransaction({
      type: 'pick',
      refId: laterOrder.id,
      lines: [line],
      createdAt: stalePosition.time,
      replicaPosition,
    });
    assert.equal(body.code, 'LOT_HELD');
  }
});

test('goods that an edit removed from an order are put back on it at their price, and added ones are backordered', async () => {
  const {item, line} = await createStock(5);
  const otherItem = await fixtures.createItem();
  const order = await createOrder(item, 5);
  const device = await startDevice();
  await shipOnDevice(device, order, {...line, qty: 5});

  await manager.patch(`/sales-orders/${order.id}`, {
    version: order.version,
    lines: [{itemId: otherItem.id, qtyOrdered: 2}],
  });
  await device.runSync();

  const {status, lines, backorderId} = await getOrder(order);
  assert.deepEqual(
    [
      status,
      lines.map(({qtyPicked, unitPrice}) => [qtyPicked, unitPrice]),
      (await listExceptions(order)).length,
    ],
    [
      'shipped',
      [
        [0, 0],
        [5, 7],
      ],
      1,
    ],
  );
  assert.equal((await getOrder({id: backorderId})).lines[0].qtyOrdered, 2);
});

test('a line that another device has picked is rejected, and unrelated work in the same bin posts', async () => {
  const {item, line} = await createStock(5);
  const [order, otherOrder] = [
    await createOrder(item),
    await createOrder(item),
  ];
  const device = await startDevice();
  await shipOnDevice(device, order, line);
  await shipOnDevice(device, otherOrder, line);

  await manager.postTransaction({type: 'pick', refId: order.id, lines: [line]});
  await device.runSync();

  assert.deepEqual(
    device.openEntries.map(({syncState}) => syncState),
    ['rejected', 'pending', 'pending'],
  );
  assert.equal((await getOrder(otherOrder)).status, 'shipped');
});

for (const [decision, applyDecision] of Object.entries({
  closed: ({id}) => manager.post(`/purchase-orders/${id}/close`),
  reduced: ({id, version, lines}) =>
    manager.patch(`/purchase-orders/${id}`, {
      version,
      lines: [{itemId: lines[0].itemId, qtyOrdered: 2}],
    }),
})) {
  test(`a receipt posts on a purchase order that was ${decision} meanwhile`, async () => {
    const item = await fixtures.createItem();
    const order = await fixtures.createPurchaseOrder([
      {itemId: item.id, qtyOrdered: 10},
    ]);
    const device = await startDevice();
    await device.confirmTransaction({
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      qty: 10,
    });

    await applyDecision(order);
    await device.runSync();

    assert.deepEqual(
      [await fixtures.getOnHand(item), (await listExceptions(order)).length],
      [10, 1],
    );
  });
}

test('every device sees a receipt that awaits approval, and it can be approved after its order is closed', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 12,
    requestApproval: true,
  });
  const device = await startDevice();
  assert.equal(hasOpenApproval(device.state, order.id), true);

  await manager.post(`/purchase-orders/${order.id}/close`);
  await manager.post(
    `/stock-exceptions/${(await listExceptions(order))[0].id}/resolve`,
    {action: 'approve'},
  );
  await device.runSync();

  assert.deepEqual(
    [await fixtures.getOnHand(item), hasOpenApproval(device.state, order.id)],
    [12, false],
  );
});

test('a manager posts a discarded action once, unless corrected scans replaced it', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  const operator = await backend.signIn('operator');
  for (const isReplaced of [false, true]) {
    await operator.post('/discarded-stock-txns', {
      id: randomUUID(),
      type: 'receipt',
      refType: 'purchaseOrder',
      refId: order.id,
      itemId: item.id,
      qty: 4,
      isReplaced,
    });
  }
  const [replacedDiscard, discard] = await listExceptions(order);
  const postDiscard = ({id}) =>
    manager.request('POST', `/stock-exceptions/${id}/resolve`, {
      action: 'post',
    });

  const responses = await Promise.all(
    [discard, discard, replacedDiscard].map(postDiscard),
  );

  assert.deepEqual(
    [responses.map(({status}) => status), await fixtures.getOnHand(item)],
    [[200, 200, 409], 4],
  );
  assert.equal(
    (await manager.get(`/stock-txns/${responses[0].body.postedTxnId}`)).userId,
    operator.user.id,
  );
});

test('a discard that an app of release 1.2 replaced through Edit scans cannot be posted', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);

  await manager.post('/discarded-stock-txns', {
    id: randomUUID(),
    type: 'receipt',
    refType: 'purchaseOrder',
    refId: order.id,
    lines: [{itemId: item.id, qty: 40}],
    error:
      'A manager must confirm it. Its author reopened the scans to correct them.',
  });

  const [discard] = await listExceptions(order);
  assert.deepEqual(discard.actions, ['review']);
});

test('an offline receipt posts when its lot has got another expiry date meanwhile, and a manager decides', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  const receipt = {
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    lotOrSerial: 'L1',
    qty: 3,
  };
  const device = await startDevice();
  await device.confirmTransaction({...receipt, expiryDate: '2039-06-30'});
  await manager.postTransaction({...receipt, expiryDate: '2093-06-30'});

  await device.runSync();

  assert.equal(await fixtures.getOnHand(item), 6);
  assert.deepEqual(
    (await listExceptions(order)).map(({kind, details}) => [kind, details]),
    [
      [
        'expiryConflict',
        {expiryDate: '2039-06-30', recordedDate: '2093-06-30'},
      ],
    ],
  );
});

test('an expired lot that comes back offline is not usable', async () => {
  const {item, bin, line} = await createStock(1, {
    lotOrSerial: 'L1',
    expiryDate: '2999-01-01',
  });
  const order = await createOrder(item);
  await fixtures.shipOrder(order, [line]);
  const stock = {itemId: item.id, lotOrSerial: 'L1'};
  const device = await startDevice();
  await manager.post('/lots/expiry', {
    ...stock,
    expiryDate: '2020-01-01',
    reason: 'Mistyped',
  });
  await device.runSync();

  await device.confirmTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: order.id,
    ...stock,
    qty: 1,
  });
  await device.confirmTransaction({
    type: 'transfer',
    ...stock,
    qty: 1,
    fromBinId: (await fixtures.getBin('QUARANTINE')).id,
    toBinId: bin.id,
  });

  assert.deepEqual(
    [
      device.getQty(item, bin, 'L1'),
      listUsableStock(device.state, item.id, '2027-01-01'),
    ],
    [1, []],
  );
  const {
    data: [event],
  } = await manager.get(`/lots/history?${new URLSearchParams(stock)}`);
  assert.deepEqual(
    [event.previousExpiryDate, event.expiryDate, event.reason],
    ['2999-01-01', '2020-01-01', 'Mistyped'],
  );
});

for (const [clockErrorDays, expiryDayOffset, expectedCode] of [
  [-5, -3, 'LOT_EXPIRED'],
  [5, 3, undefined],
]) {
  test(`a device whose clock is off by ${clockErrorDays} days judges expiry by the server's date`, async () => {
    const {item, line} = await createStock(1, {
      lotOrSerial: 'L1',
      expiryDate: getDateInZone(Date.now() + expiryDayOffset * DAY_MS, 'UTC'),
    });
    const order = await createOrder(item);
    const device = await new TestDevice(serverUrl).restartApp();
    device.clockErrorMs = clockErrorDays * DAY_MS;
    await device.signIn(await backend.signIn('operator'));

    const [error] = await attemptAsync(() =>
      device.confirmTransaction({type: 'pick', refId: order.id, lines: [line]}),
    );

    assert.equal(error?.code, expectedCode);
  });
}

test('a backorder takes the next free number', async () => {
  const {item, line} = await createStock(1);
  const order = await createOrder(item, 2);
  const namesake = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 1}],
    {number: `${order.number}-b1`},
  );
  await manager.post(`/sales-orders/${namesake.id}/cancel`);

  assert.equal(
    (await fixtures.shipOrder(order, [line])).backorderNumber,
    `${order.number}-B2`,
  );
});

test('a lot or serial in another letter case is the recorded one', async () => {
  const {item, bin} = await createStock(1, {lotOrSerial: 'ab77'});
  const serialItem = await fixtures.createItem({tracking: 'serial'});
  await fixtures.addStock(serialItem, bin, 1, {lotOrSerial: 'sn-1'});

  await fixtures.addStock(item, bin, 2, {lotOrSerial: 'AB77'});
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Found',
    lines: ['new', 'NEW'].map(lotOrSerial => ({
      itemId: item.id,
      toBinId: bin.id,
      qty: 1,
      lotOrSerial,
    })),
  });

  assert.deepEqual(await fixtures.getBalances(item), {
    [`${bin.code}/ab77`]: 3,
    [`${bin.code}/new`]: 2,
  });
  await assert.rejects(
    fixtures.addStock(serialItem, bin, 1, {lotOrSerial: 'SN-1'}),
    /SERIAL_IN_STOCK/,
  );
});
