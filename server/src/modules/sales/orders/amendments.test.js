import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {sortBy} from 'es-toolkit';
import Papa from 'papaparse';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../../dev/testing/TestDevice.js';
import {up as migrateTotals} from '../../../../migrations/151_backorder_totals.js';
import {buildOrderConfirmation} from '../../documents/pricedDocuments.js';

const backend = await createTestBackend();
const {manager, fixtures, db} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);
const bin = await fixtures.createBin();

const getOrder = ({id}) => manager.get(`/sales-orders/${id}`);
const buildLine = (item, qtyOrdered) => ({
  itemId: item.id,
  qtyOrdered,
  unitPrice: 7,
});
const buildPick = (item, qty) => ({itemId: item.id, fromBinId: bin.id, qty});
const buildShipment = order => ({
  type: 'shipment',
  refId: order.id,
  carrier: 'UPS',
});
const buildPack = (order, item, qty) => ({
  type: 'pack',
  refId: order.id,
  lines: [{itemId: item.id, qty}],
  carton: {id: randomUUID(), weightKg: 1},
  completesStage: true,
});
const buildUnpick = (order, item, qty) => ({
  type: 'unpick',
  refId: order.id,
  lines: [{itemId: item.id, toBinId: bin.id, qty}],
});
const summarizeOrder = ({status, lines, putBacks}) => [
  status,
  lines.map(line => `${line.qtyPicked}/${line.qtyOrdered}`).join(),
  putBacks.map(putBack => putBack.qty),
];

async function amendOrder(order, changes) {
  const {version} = await getOrder(order);
  return manager.patch(`/sales-orders/${order.id}`, {version, ...changes});
}

async function createStockedItem() {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, bin, 10);
  return item;
}

async function createPackedOrder(overrides) {
  const item = await createStockedItem();
  const order = await fixtures.createSalesOrder(
    [buildLine(item, 5)],
    overrides,
  );
  await fixtures.pickAndPack(order, [buildPick(item, 5)]);
  return {item, order};
}

async function queueOffline(...transactions) {
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(await backend.signIn('operator'));
  for (const transaction of transactions) {
    await device.confirmTransaction(transaction);
  }
  return device;
}

test('a packed order keeps its status for a new address, and is picked again for a raised line', async () => {
  const {item, order} = await createPackedOrder();
  const readdressedOrder = await amendOrder(order, {
    shipTo: 'Gate 4',
    dueDate: '2031-03-30',
    lines: [buildLine(item, 5)],
  });
  assert.deepEqual(summarizeOrder(readdressedOrder), ['packed', '5/5', []]);

  const raisedOrder = await amendOrder(order, {lines: [buildLine(item, 8)]});
  assert.deepEqual(summarizeOrder(raisedOrder), ['picking', '5/8', []]);
  assert.equal(raisedOrder.lines[0].qtyReserved, 8);

  const shippedOrder = await fixtures.shipOrder(order, [buildPick(item, 3)]);
  assert.deepEqual([shippedOrder.total, shippedOrder.cartons.length], [56, 2]);
});

test('a reduced packed order ships only after its put-back', async () => {
  const {item, order} = await createPackedOrder();
  assert.deepEqual(
    summarizeOrder(await amendOrder(order, {lines: [buildLine(item, 3)]})),
    ['packing', '3/3', [2]],
  );
  for (const [transaction, expectedCode] of [
    [buildShipment(order), 'INVALID_STATUS'],
    [
      {type: 'pack', refId: order.id, completesStage: true},
      'PUT_BACK_REQUIRED',
    ],
    [buildUnpick(order, item, 3), 'PUT_BACK_LIMIT'],
  ]) {
    await assertApiError(
      manager.tryTransaction(transaction),
      409,
      expectedCode,
    );
  }

  await manager.postTransaction(buildUnpick(order, item, 2));
  assert.deepEqual(summarizeOrder(await getOrder(order)), [
    'packing',
    '3/3',
    [],
  ]);
  await manager.postTransaction(buildPack(order, item, 3));
  await manager.postTransaction(buildShipment(order));
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 7});
});

test('a replaced line is put back whole, which reopens the order', async () => {
  const {item, order} = await createPackedOrder();
  const lines = [buildLine(await createStockedItem(), 1)];
  assert.deepEqual(summarizeOrder(await amendOrder(order, {lines})), [
    'picking',
    '0/1',
    [5],
  ]);
  await manager.postTransaction(buildUnpick(order, item, 5));
  assert.deepEqual(summarizeOrder(await getOrder(order)), ['open', '0/1', []]);
});

test('undoing an amendment leaves nothing to pick or put back', async () => {
  const {item, order} = await createPackedOrder();
  for (const qty of [2, 9]) {
    await amendOrder(order, {lines: [buildLine(item, qty)]});
    const lines = [buildLine(item, 4), buildLine(item, 1)];
    assert.deepEqual(summarizeOrder(await amendOrder(order, {lines})), [
      'packing',
      '4/4,1/1',
      [],
    ]);
  }
});

test('create-or-update does not change a picked order', async () => {
  const {item, order} = await createPackedOrder({externalId: 'WEB-7'});
  const putOrder = qty =>
    manager.request('PUT', '/sales-orders/external/WEB-7', {
      customerId: order.customerId,
      lines: [buildLine(item, qty)],
    });
  assert.equal((await putOrder(5)).status, 200);
  await assertApiError(putOrder(4), 409, 'INVALID_STATUS');
});

for (const [qty, expectedAfterPack, expectedAfterShipment] of [
  [3, ['packing', '3/3', [2]], ['shipped', '5/5', []]],
  [8, ['picking', '5/8', []], ['shipped', '5/8', []]],
]) {
  for (const isShipped of [false, true]) {
    test(`5 units ${isShipped ? 'shipped' : 'packed'} offline post on an order amended to ${qty}`, async () => {
      const item = await createStockedItem();
      const order = await fixtures.createSalesOrder([buildLine(item, 5)]);
      await manager.postTransaction({
        type: 'pick',
        refId: order.id,
        lines: [buildPick(item, 5)],
        completesStage: true,
      });
      const device = await queueOffline(
        buildPack(order, item, 5),
        ...(isShipped ? [buildShipment(order)] : []),
      );

      await amendOrder(order, {lines: [buildLine(item, qty)]});
      await device.runSync();

      assert.deepEqual(device.openEntries, []);
      assert.deepEqual(
        summarizeOrder(await getOrder(order)),
        isShipped ? expectedAfterShipment : expectedAfterPack,
      );
      const {data} = await manager.get(`/stock-exceptions?refId=${order.id}`);
      assert.equal(data[0].kind, 'lateWork');
    });
  }
}

test('a late shipment restores a removed line, and stock picked for an added one moves to the backorder', async () => {
  const {order} = await createPackedOrder();
  const addedItem = await createStockedItem();
  const device = await queueOffline(buildShipment(order));
  await amendOrder(order, {lines: [buildLine(addedItem, 2)]});
  await manager.postTransaction({
    type: 'pick',
    refId: order.id,
    lines: [buildPick(addedItem, 1)],
  });

  await device.runSync();

  const shippedOrder = await getOrder(order);
  assert.deepEqual(summarizeOrder(shippedOrder), ['shipped', '0/2,5/5', []]);
  assert.equal(shippedOrder.total, 35);
  assert.deepEqual(
    summarizeOrder(await getOrder({id: shippedOrder.backorderId})),
    ['picking', '1/2', []],
  );
});

test('an order and its backorders add up to the original total everywhere, also after the migration', async () => {
  const item = await createStockedItem();
  // A unit costs 1.005 after discount, so 1, 2 and 3 units round to 1.01, 2.01 and 3.02.
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 3, unitPrice: 1.34}],
    {discountPct: 25},
  );
  const expectedTotals = [1.01, 1, 1.01];
  const {backorderId} = await fixtures.shipOrder(order, [buildPick(item, 1)]);
  await fixtures.shipOrder({...order, id: backorderId}, [buildPick(item, 1)]);
  const selectChain = () =>
    db('sales_orders').where({customerId: order.customerId});

  async function assertTotals() {
    const {data} = await manager.get(
      `/sales-orders?customerId=${order.customerId}&sort=number`,
    );
    assert.deepEqual(
      data.map(({total}) => total),
      expectedTotals,
    );
    assert.deepEqual(
      await selectChain().orderBy('number').pluck('total'),
      expectedTotals,
    );

    const context = {
      db,
      company: {currency: 'USD'},
      warehouse: {timeZone: 'UTC'},
    };
    const documents = await Promise.all(
      data.map(part => buildOrderConfirmation(context, part)),
    );
    assert.deepEqual(
      documents.map(({totals}) => totals.at(-1)[1]),
      ['$1.01', '$1.00', '$1.01'],
    );

    const csv = String(await manager.get('/exports/sales-orders'));
    const rows = Papa.parse(csv, {header: true}).data.filter(
      row => row.sku === item.sku,
    );
    assert.deepEqual(
      sortBy(rows, ['number']).map(row => [
        row.qtyCharged,
        Number(row.amountCharged),
      ]),
      expectedTotals.map(total => ['1', total]),
    );
  }

  assert.equal(order.total, 3.02);
  await assertTotals();
  await selectChain().update({priorValue: null, total: 99});
  await migrateTotals(db);
  await assertTotals();
});

test('a partly received purchase order can be amended, but not against its receipts', async () => {
  const [item, otherItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const {id} = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10, unitCost: 2},
  ]);
  await manager.postTransaction({
    type: 'receipt',
    refId: id,
    itemId: item.id,
    qty: 4,
  });
  const url = `/purchase-orders/${id}`;
  const patchLines = async (...lines) =>
    manager.request('PATCH', url, {
      version: (await manager.get(url)).version,
      lines,
    });
  const addedLine = {itemId: otherItem.id, qtyOrdered: 1, unitCost: 5};

  for (const [line, expectedCode] of [
    [addedLine, 'RECEIVED_LINE_REMOVED'],
    [{itemId: item.id, qtyOrdered: 3}, 'BELOW_RECEIVED_QUANTITY'],
    [{itemId: item.id, qtyOrdered: 10, unitCost: 3}, 'RECEIVED_COST_LOCKED'],
  ]) {
    await assertApiError(patchLines(line), 409, expectedCode);
  }
  const {body} = await patchLines(addedLine, {itemId: item.id, qtyOrdered: 6});
  assert.deepEqual(
    [body.status, body.totalCost, body.lines.map(line => line.qtyReceived)],
    ['partial', 17, [0, 4]],
  );
  assert.equal(
    (await patchLines({itemId: item.id, qtyOrdered: 4})).body.status,
    'received',
  );
});
