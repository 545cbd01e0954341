import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

test('received goods are moved, picked, packed and shipped, and the remainder is backordered', async () => {
  const operator = await backend.signIn('operator');
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  const receiving = await fixtures.getBin('RECEIVING');
  const purchaseOrder = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10, unitCost: 2.5},
  ]);
  await operator.postTransaction({
    type: 'receipt',
    refId: purchaseOrder.id,
    itemId: item.id,
    qty: 10,
  });
  await operator.postTransaction({
    type: 'transfer',
    itemId: item.id,
    fromBinId: receiving.id,
    toBinId: bin.id,
    qty: 10,
  });
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 6},
  ]);

  const shipped = await fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 4},
  ]);

  assert.equal(shipped.status, 'shipped');
  assert.equal(
    (await manager.get(`/purchase-orders/${purchaseOrder.id}`)).status,
    'received',
  );
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 6});
  const [backorder] = (
    await manager.get(`/sales-orders?status=open&itemId=${item.id}`)
  ).data;
  assert.deepEqual(
    [backorder.backorderOfId, backorder.number, backorder.lines[0].qtyOrdered],
    [order.id, `${order.number}-B1`, 2],
  );
  const history = await manager.get(`/ledger-entries?itemId=${item.id}`);
  assert.deepEqual(
    history.data.map(entry => [
      entry.type,
      entry.balanceAfter,
      entry.valueChange,
    ]),
    [
      ['shipment', 6, -10],
      ['pick', 10, 0],
      ['transfer', 10, 0],
      ['receipt', 10, 25],
    ],
  );
});
