import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

test('received goods are moved, picked, packed and shipped, and the remainder is backordered', async () => {
  const operator = await backend.signIn('operator');
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  const receivingBin = await fixtures.getBin('RECEIVING');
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
    fromBinId: receivingBin.id,
    toBinId: bin.id,
    qty: 10,
  });
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 6},
  ]);

  const shippedOrder = await fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 4},
  ]);

  assert.equal(shippedOrder.status, 'shipped');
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

async function createPickedOrder(qtyOrdered) {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 10);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered},
  ]);
  /** Returns the error code, or else the order's status after the transaction. */
  async function postStep(type, fields) {
    const {body} = await manager.tryTransaction({
      type,
      refId: order.id,
      ...(fields.qty && {itemId: item.id}),
      ...fields,
    });
    return body.code ?? (await manager.get(`/sales-orders/${order.id}`)).status;
  }
  assert.equal(await postStep('pick', {fromBinId: bin.id, qty: 3}), 'picking');
  return {item, bin, postStep};
}

test('a pick cannot exceed the order, and a short one needs a reason', async () => {
  const {item, bin, postStep} = await createPickedOrder(4);
  assert.equal(
    await postStep('pick', {fromBinId: bin.id, qty: 2}),
    'OVER_PICK',
  );
  assert.equal(
    await postStep('pick', {completesStage: true}),
    'SHORT_REASON_REQUIRED',
  );
  assert.equal(
    await postStep('pick', {
      completesStage: true,
      shortReasons: [{itemId: item.id, reason: 'Damaged'}],
    }),
    'packing',
  );
});

test('staged stock cannot be moved by hand or taken by another order', async () => {
  const {item, bin} = await createPickedOrder(3);
  const line = {
    itemId: item.id,
    fromBinId: (await fixtures.getBin('STAGING')).id,
    toBinId: bin.id,
    qty: 2,
  };
  const {id: refId} = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  await manager.postTransaction({
    type: 'pick',
    refId,
    itemId: item.id,
    fromBinId: bin.id,
    qty: 1,
  });
  const expectedCodes = {
    transfer: 'BIN_NOT_MANUAL',
    pick: 'BIN_NOT_PICKABLE',
    unpick: 'NOT_STAGED',
  };
  for (const [type, expectedCode] of Object.entries(expectedCodes)) {
    assert.equal(
      (await manager.tryTransaction({type, refId, ...line})).body.code,
      expectedCode,
    );
  }
});

test('packed must equal picked, and unpacking and unpicking move the order back', async () => {
  const {item, bin, postStep} = await createPickedOrder(3);
  const carton = {id: crypto.randomUUID(), weightKg: 2};
  await postStep('pick', {completesStage: true});
  assert.equal(await postStep('pack', {carton, qty: 4}), 'NOT_STAGED');
  assert.equal(
    await postStep('pack', {carton, qty: 2, completesStage: true}),
    'PACK_INCOMPLETE',
  );
  assert.equal(await postStep('shipment', {carrier: 'UPS'}), 'INVALID_STATUS');
  assert.equal(
    await postStep('pack', {carton, qty: 3, completesStage: true}),
    'packed',
  );
  assert.equal(await postStep('unpack', {cartonId: carton.id}), 'packing');
  assert.equal(await postStep('unpick', {toBinId: bin.id, qty: 1}), 'picking');
  assert.equal(await postStep('unpick', {toBinId: bin.id, qty: 2}), 'open');
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 10});
});

test('a carton number that another order has is refused', async () => {
  const outcomes = [];
  for (const {postStep} of [
    await createPickedOrder(3),
    await createPickedOrder(3),
  ]) {
    await postStep('pick', {completesStage: true});
    outcomes.push(
      await postStep('pack', {
        carton: {id: crypto.randomUUID(), number: 'C-1', weightKg: 1},
        qty: 1,
      }),
    );
  }
  assert.deepEqual(outcomes, ['packing', 'DUPLICATE_RECORD']);
});
