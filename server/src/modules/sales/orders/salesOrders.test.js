import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, close} = await createTestBackend();
after(close);
const item = await fixtures.createItem();

test('a renumbered backorder can be shipped short again', async () => {
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 3);
  const shipOneUnit = id =>
    fixtures.shipOrder({id, lines: order.lines}, [
      {itemId: item.id, fromBinId: bin.id, qty: 1},
    ]);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 4},
  ]);
  const {backorderId} = await shipOneUnit(order.id);
  await manager.patch(`/sales-orders/${backorderId}`, {
    version: 1,
    number: 'RUSH',
  });

  const secondOrder = await shipOneUnit(backorderId);
  const third = await shipOneUnit(secondOrder.backorderId);
  assert.deepEqual(
    [secondOrder.backorderNumber, third.backorderNumber],
    ['RUSH-B1', 'RUSH-B2'],
  );
});

test('create-or-update applies an address that only drops a part, and a repeat changes nothing', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  const putOrder = shipTo =>
    manager.put('/sales-orders/external/WEB-1', {
      customerId,
      shipTo,
      lines: [{itemId: item.id, qtyOrdered: 1}],
    });
  await putOrder({line1: '5 Landing Drive', line2: 'Unit 4'});
  const updatedOrder = await putOrder({line1: '5 Landing Drive'});
  assert.deepEqual(updatedOrder.shipTo, {line1: '5 Landing Drive'});
  const repeatedOrder = await putOrder({line1: '5 Landing Drive', line2: null});
  assert.equal(repeatedOrder.version, updatedOrder.version);
});

test('sales demand can be restricted to the items of one order', async () => {
  const lines = [await fixtures.createItem(), await fixtures.createItem()].map(
    ({id}) => ({itemId: id, qtyOrdered: 2}),
  );
  await fixtures.createSalesOrder(lines);
  const {id} = await fixtures.createSalesOrder([lines[0]]);

  assert.deepEqual(
    await manager.get(
      `/sales-demand?excludedOrderId=${id}&itemsOfOrderId=${id}`,
    ),
    {[lines[0].itemId]: 2},
  );
  assert.deepEqual(
    await manager.get(`/sales-demand?itemId=${lines[0].itemId}`),
    {[lines[0].itemId]: 4},
  );
});

test('unfiltered sales demand counts every unshipped order once', async () => {
  const {id: itemId} = await fixtures.createItem();
  for (let index = 0; index < 12; index += 1) {
    await fixtures.createSalesOrder([{itemId, qtyOrdered: 1}]);
  }

  assert.equal((await manager.get('/sales-demand'))[itemId], 12);
});
