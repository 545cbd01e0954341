import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures, db} = backend;
after(backend.close);
const operator = await backend.signIn('operator');
const bin = await fixtures.createBin();

const buildReturn = (order, line) => ({
  type: 'return',
  refType: order.customerId ? 'salesOrder' : 'purchaseOrder',
  refId: order.id,
  itemId: order.lines[0].itemId,
  qty: 1,
  ...(order.supplierId && {fromBinId: bin.id}),
  ...line,
});

/** Resolves with the error code, or with `posted`. */
async function tryReturn(order, line, client = operator) {
  const {body} = await client.tryTransaction(buildReturn(order, line));
  return body.code ?? body.status;
}

const buildReceipt = (order, line) => ({
  type: 'receipt',
  refId: order.id,
  itemId: order.lines[0].itemId,
  toBinId: bin.id,
  qty: 1,
  ...line,
});
const receiveStock = (order, line) =>
  operator.postTransaction(buildReceipt(order, line));

async function postBatch(transactions) {
  const {results} = await operator.post('/stock-txns/batch', {
    transactions: transactions.map(fields => ({id: randomUUID(), ...fields})),
  });
  return results.map(result => result.status);
}

async function shipNewStock(item, stock) {
  await fixtures.addStock(item, bin, stock.qty, stock);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: stock.qty},
  ]);
  return fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, ...stock},
  ]);
}

async function readReceiptState({id}) {
  const {status, lines} = await manager.get(`/purchase-orders/${id}`);
  return [status, ...lines.map(line => line.qtyReceived)];
}

const listValueChanges = (item, type) =>
  db('ledger_entries')
    .where({itemId: item.id, type})
    .orderBy('id')
    .pluck('valueChange');

test('a customer return goes to quarantine and is capped per shipped lot', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const order = await shipNewStock(item, {lotOrSerial: 'L1', qty: 3});

  assert.equal(await tryReturn(order), 'LOT_REQUIRED');
  assert.equal(await tryReturn(order, {lotOrSerial: 'L2'}), 'NOT_SHIPPED');
  const lot = {lotOrSerial: 'L1'};
  assert.equal(
    await tryReturn(order, {...lot, toBinId: bin.id}),
    'QUARANTINE_REQUIRED',
  );
  assert.equal(await tryReturn(order, {...lot, qty: 2}), 'posted');
  assert.equal(await tryReturn(order, {...lot, qty: 2}), 'RETURN_LIMIT');
  const lines = range(2).map(() => ({...lot, itemId: item.id, qty: 1}));
  assert.equal(await tryReturn(order, {lines}), 'ALREADY_RETURNED');

  assert.deepEqual(await fixtures.getBalances(item), {'QUARANTINE/L1': 2});
});

test('concurrent customer returns never exceed the shipped quantity', async () => {
  const item = await fixtures.createItem();
  const order = await shipNewStock(item, {qty: 3});
  await Promise.all(range(8).map(() => tryReturn(order)));
  assert.deepEqual(await fixtures.getBalances(item), {QUARANTINE: 3});
});

test('returned goods regain exactly the value that they left with, also in the batch of their shipment', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, bin, 1, {unitCost: 2});
  await fixtures.addStock(item, bin, 2, {unitCost: 4});
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 3},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 3},
  ]);
  assert.equal(await tryReturn(order), 'INVALID_STATUS');

  await postBatch([
    {type: 'shipment', refId: order.id, carrier: 'UPS'},
    buildReturn(order),
  ]);
  await fixtures.addStock(item, bin, 5, {unitCost: 100});
  await tryReturn(order);
  await tryReturn(order);

  assert.deepEqual(
    await listValueChanges(item, 'return'),
    [3.3333, 3.3334, 3.3333],
  );
});

test('a serial is received, returned to the supplier and received again', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const serial = {lotOrSerial: 'S1'};
  await receiveStock(order, serial);
  await tryReturn(order, serial);
  assert.deepEqual(await readReceiptState(order), ['open', 0]);
  await receiveStock(order, serial);

  assert.deepEqual(await readReceiptState(order), ['received', 1]);
  assert.equal(await fixtures.getOnHand(item), 1);
  assert.deepEqual(
    await db('ledger_entries')
      .where({itemId: item.id})
      .orderBy('id')
      .pluck('type'),
    ['receipt', 'return', 'receipt'],
  );
});

test('a return to the supplier reopens the line that received the lot and leaves at the average', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const order = await fixtures.createPurchaseOrder(
    [2, 3].map(unitCost => ({itemId: item.id, qtyOrdered: 5, unitCost})),
  );
  const statuses = await postBatch([
    buildReceipt(order, {lotOrSerial: 'A', qty: 5}),
    buildReceipt(order, {lotOrSerial: 'B', qty: 5}),
    buildReturn(order, {lotOrSerial: 'A', qty: 4}),
  ]);

  assert.deepEqual(statuses, [201, 201, 201]);
  assert.deepEqual(await readReceiptState(order), ['partial', 1, 5]);
  // 4 leave at the average of 2.5, and the supplier credits 2 for each.
  assert.deepEqual(
    await db('ledger_entries')
      .where({itemId: item.id, type: 'return'})
      .select('valueChange', 'priceVariance'),
    [{valueChange: -10, priceVariance: 2}],
  );
});

test('a return to the supplier is capped at what that order received, less reversals', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 20},
  ]);
  await fixtures.addStock(item, bin, 50, {lotOrSerial: 'A'});
  await fixtures.addStock(item, bin, 50, {lotOrSerial: 'B'});
  await receiveStock(order, {lotOrSerial: 'A', qty: 5});
  const mistake = await receiveStock(order, {lotOrSerial: 'B', qty: 5});
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Wrong order',
  });

  assert.equal(await tryReturn(order, {lotOrSerial: 'B'}), 'NOT_RECEIVED');
  assert.equal(
    await tryReturn(order, {lotOrSerial: 'A', qty: 6}),
    'RETURN_LIMIT',
  );
  await manager.post(`/purchase-orders/${order.id}/close`);
  assert.equal(await tryReturn(order, {lotOrSerial: 'A', qty: 5}), 'posted');
  assert.deepEqual(await readReceiptState(order), ['closed', 0]);
});

test('a receipt whose lot went back to the supplier cannot be reversed from other stock', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  await fixtures.addStock(item, bin, 9, {lotOrSerial: 'A'});
  const receipt = await receiveStock(order, {lotOrSerial: 'A'});
  await receiveStock(order, {lotOrSerial: 'B'});
  await tryReturn(order, {lotOrSerial: 'A'});

  const {body} = await manager.tryTransaction({
    type: 'reversal',
    refId: receipt.id,
    reason: 'Mistake',
  });
  assert.equal(body.code, 'RECEIPT_RETURNED');
});

test('returns are refused for other roles and warehouses', async () => {
  const order = await shipNewStock(await fixtures.createItem(), {qty: 1});
  const warehouse = await fixtures.createWarehouse();
  const clientsByCode = {
    FORBIDDEN: await backend.signIn('production'),
    OTHER_WAREHOUSE: await backend.signIn('operator', {
      email: 'south@aisleworks.test',
      warehouseId: warehouse.id,
    }),
  };
  for (const [expectedCode, client] of Object.entries(clientsByCode)) {
    const {body} = await client.request(
      'POST',
      `/sales-orders/${order.id}/prepare-return`,
    );
    assert.equal(body.code, expectedCode);
    assert.equal(await tryReturn(order, {}, client), expectedCode);
  }
});
