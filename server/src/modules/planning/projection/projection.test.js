import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, close} = await createTestBackend({
  timeZone: 'UTC',
});
after(close);
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const sales = await signIn('sales');
const bin = await fixtures.createBin();
const getDate = dayCount =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);

test('the projection runs through open orders by date, and names only those that the role may read', async () => {
  const item = await fixtures.createItem({leadTimeDays: 30});
  const product = await fixtures.createItem({leadTimeDays: 2});
  const buildLines = (qtyOrdered, dueDate) => [
    {itemId: item.id, qtyOrdered, dueDate},
  ];
  await fixtures.addStock(item, bin, 10);
  await fixtures.createSalesOrder(buildLines(0.1), {dueDate: getDate(-3)});
  await fixtures.createSalesOrder(buildLines(30), {dueDate: getDate(5)});
  await manager.post(
    `/sales-orders/${(await fixtures.createSalesOrder(buildLines(99))).id}/cancel`,
  );
  const purchase = await fixtures.createPurchaseOrder(
    buildLines(20, getDate(5)),
  );
  await manager.postTransaction({
    type: 'receipt',
    refId: purchase.id,
    itemId: item.id,
    toBinId: bin.id,
    qty: 4,
  });
  await fixtures.createPurchaseOrder(buildLines(7));
  await releaseBom(product, [[item, 2]]);
  await releaseWorkOrder(product, 3, {dueDate: getDate(10)});

  const {openingQty, rows, points} = await sales.get(
    `/items/${item.id}/projection`,
  );

  assert.equal(openingQty, 14);
  assert.deepEqual(
    rows.map(row => [
      row.date,
      row.refType,
      row.qtyChange,
      row.projectedQty,
      'number' in row,
    ]),
    [
      [getDate(0), 'salesOrder', -0.1, 13.9, true],
      [getDate(5), 'purchaseOrder', 16, 29.9, false],
      [getDate(5), 'salesOrder', -30, -0.1, true],
      [getDate(8), 'workOrder', -6, -6.1, false],
      [getDate(30), 'purchaseOrder', 7, 0.9, false],
    ],
  );
  // The 14 in stock go to the orders by age: 0.1, 13.9 of 30, and none of 6.
  assert.deepEqual(
    rows.map(row => row.qtyShort),
    [0, undefined, 16.1, 6, undefined],
  );
  assert.deepEqual(
    points.map(point => point.qty),
    [13.9, -0.1, -6.1, 0.9],
  );
  assert.deepEqual(
    (await manager.get(`/items/${product.id}/projection`)).points,
    [
      {date: getDate(0), qty: 0},
      {date: getDate(10), qty: 3},
    ],
  );
});

test("sales are net of the customer's returns, and only a manager sees other warehouses", async () => {
  const item = await fixtures.createItem();
  const itemId = item.id;
  const warehouse = await fixtures.createWarehouse();
  await fixtures.addStock(item, bin, 10);
  await fixtures.addStock(
    item,
    await fixtures.createBin({warehouseId: warehouse.id}),
    31,
  );
  const order = await fixtures.createSalesOrder([{itemId, qtyOrdered: 5}]);
  await fixtures.shipOrder(order, [{itemId, fromBinId: bin.id, qty: 5}]);
  await manager.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: order.id,
    itemId,
    qty: 2,
    reason: 'Damaged',
  });
  await manager.postTransaction({
    type: 'count',
    lines: [{itemId, binId: bin.id, expectedQty: 5, countedQty: 5}],
  });
  const path = `/items/${itemId}/stock-summary`;

  const {soldQty, otherBalances, lastCounts} = await manager.get(path);

  assert.equal(soldQty, 3);
  assert.deepEqual(
    otherBalances.map(({warehouseName, qty}) => [warehouseName, qty]),
    [[warehouse.name, 31]],
  );
  assert.deepEqual(
    lastCounts.map(count => count.binId),
    [bin.id],
  );
  assert.deepEqual((await sales.get(path)).otherBalances, []);
  const {data: returns} = await sales.get(
    `/customers/${order.customerId}/returns`,
  );
  assert.deepEqual(
    returns.map(({orderNumber, sku, qty}) => [orderNumber, sku, qty]),
    [[order.number, item.sku, 2]],
  );
  assert.deepEqual(
    (
      await sales.get(
        `/customers/${(await fixtures.createCustomer()).id}/returns`,
      )
    ).data,
    [],
  );
});
