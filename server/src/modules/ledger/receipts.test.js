import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const operator = await backend.signIn('operator');
after(backend.close);

async function createOrder(lineFields, itemFields) {
  const item = await fixtures.createItem(itemFields);
  const order = await fixtures.createPurchaseOrder(
    lineFields.map(fields => ({itemId: item.id, ...fields})),
  );
  return {
    item,
    order,
    buildReceipt: (qty, fields) => ({
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      qty,
      ...fields,
    }),
    readOrder: () => manager.get(`/purchase-orders/${order.id}`),
  };
}

const getOutcome = ({status, body}) => [status, body.code];

test('one receipt sent twice concurrently and again later posts once', async () => {
  const {item, buildReceipt} = await createOrder([{qtyOrdered: 10}]);
  const receipt = buildReceipt(5, {id: randomUUID()});
  const responses = await Promise.all([
    operator.tryTransaction(receipt),
    operator.tryTransaction(receipt),
  ]);
  responses.push(await operator.tryTransaction(receipt));
  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 200, 201],
  );
  assert.deepEqual(
    getOutcome(await operator.tryTransaction({...receipt, qty: 4})),
    [409, 'TRANSACTION_ID_REUSED'],
  );
  assert.equal(await fixtures.getOnHand(item), 5);
});

test('the 110% limit is exact and cumulative, and only a manager can confirm above it', async () => {
  const {buildReceipt} = await createOrder([{qtyOrdered: 100}]);
  assert.deepEqual(
    getOutcome(await operator.tryTransaction(buildReceipt(110.002))),
    [409, 'OVER_RECEIPT'],
  );
  await operator.postTransaction(buildReceipt(110));
  assert.deepEqual(
    getOutcome(await manager.tryTransaction(buildReceipt(0.0001))),
    [409, 'OVER_RECEIPT'],
  );
  const confirmedReceipt = buildReceipt(1, {overReceiptConfirmed: true});
  assert.deepEqual(
    getOutcome(await operator.tryTransaction(confirmedReceipt)),
    [403, 'MANAGER_ONLY'],
  );
  assert.equal((await manager.tryTransaction(confirmedReceipt)).status, 201);
});

test('a held receipt posts under its author on approval, and never after a decline', async () => {
  const {item, buildReceipt} = await createOrder([{qtyOrdered: 10}]);
  const [approvedReceipt, declinedReceipt] = [12, 13].map(qty =>
    buildReceipt(qty, {id: randomUUID(), requestApproval: true}),
  );
  for (const receipt of [approvedReceipt, approvedReceipt, declinedReceipt]) {
    assert.equal((await operator.tryTransaction(receipt)).status, 202);
  }
  assert.equal(await fixtures.getOnHand(item), 0);

  const approvals = await Promise.all(
    [1, 2].map(() =>
      manager.request('POST', `/stock-txns/${approvedReceipt.id}/approve`),
    ),
  );
  await manager.post(`/stock-txns/${declinedReceipt.id}/decline`, {
    reason: 'Send it back.',
  });

  assert.deepEqual(
    approvals.map(response => response.status).sort(),
    [200, 409],
  );
  assert.equal(
    (await operator.postTransaction(approvedReceipt)).userId,
    operator.user.id,
  );
  assert.deepEqual(getOutcome(await operator.tryTransaction(declinedReceipt)), [
    409,
    'TRANSACTION_DECLINED',
  ]);
  assert.equal(await fixtures.getOnHand(item), 12);
});

test('approval evaluates the receipt again and keeps it held when it no longer applies', async () => {
  const {buildReceipt} = await createOrder([{qtyOrdered: 1}], {
    tracking: 'serial',
  });
  await operator.postTransaction(buildReceipt(1, {lotOrSerial: 'S1'}));
  const receipt = buildReceipt(1, {lotOrSerial: 'S2', requestApproval: true});
  const {id} = await operator.postTransaction(receipt);
  await manager.postTransaction(
    buildReceipt(1, {lotOrSerial: 'S2', overReceiptConfirmed: true}),
  );

  assert.deepEqual(
    getOutcome(await manager.request('POST', `/stock-txns/${id}/approve`)),
    [409, 'SERIAL_IN_STOCK'],
  );
  assert.equal((await manager.get(`/stock-txns/${id}`)).status, 'held');
});

test('an item on two lines fills the earliest due line first', async () => {
  const {buildReceipt, readOrder} = await createOrder([
    {qtyOrdered: 5, dueDate: '2030-02-01'},
    {qtyOrdered: 5, dueDate: '2030-01-01'},
  ]);
  await operator.postTransaction(buildReceipt(7));
  const {status, lines} = await readOrder();
  assert.deepEqual(
    [status, lines.map(line => line.qtyReceived)],
    ['partial', [2, 5]],
  );
});

test('receipts set the moving average, and a reversal restores cost, quantity and status once', async () => {
  const {item, buildReceipt, readOrder} = await createOrder(
    [{qtyOrdered: 10, unitCost: 4}],
    {unitCost: 1},
  );
  await fixtures.addStock(item, await fixtures.createBin(), 5);
  const readAverageCost = async () =>
    (await manager.get(`/items/${item.id}`)).averageCost;
  const {id} = await operator.postTransaction(buildReceipt(10));
  assert.equal(await readAverageCost(), 3);

  const reversal = {type: 'reversal', refId: id, reason: 'Wrong order'};
  assert.equal((await operator.tryTransaction(reversal)).status, 403);
  await manager.postTransaction(reversal);

  assert.deepEqual(
    [await readAverageCost(), (await readOrder()).status],
    [1, 'open'],
  );
  assert.deepEqual(getOutcome(await manager.tryTransaction(reversal)), [
    409,
    'ALREADY_REVERSED',
  ]);
});

test('a receipt cannot be reversed after its lot has left the bin', async () => {
  const {item, buildReceipt} = await createOrder([{qtyOrdered: 10}], {
    tracking: 'lot',
  });
  const {id} = await operator.postTransaction(
    buildReceipt(5, {lotOrSerial: 'L1'}),
  );
  await operator.postTransaction(buildReceipt(5, {lotOrSerial: 'L2'}));
  const [receivingBin, bin] = [
    await fixtures.getBin('RECEIVING'),
    await fixtures.createBin(),
  ];
  await operator.postTransaction({
    type: 'transfer',
    itemId: item.id,
    lotOrSerial: 'L1',
    fromBinId: receivingBin.id,
    toBinId: bin.id,
    qty: 1,
  });
  assert.deepEqual(
    getOutcome(
      await manager.tryTransaction({
        type: 'reversal',
        refId: id,
        reason: 'Mistake',
      }),
    ),
    [409, 'INSUFFICIENT_STOCK'],
  );
});

test('a batch holds back what fails without a refused or invalid transaction, and posts the rest', async () => {
  const {item, buildReceipt} = await createOrder([{qtyOrdered: 10}]);
  const [receivingBin, bin, otherBin] = [
    await fixtures.getBin('RECEIVING'),
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await operator.postTransaction(buildReceipt(10));
  for (const [qty, expectedStatus] of [
    [5, 409],
    [-5, 422],
  ]) {
    const transactions = [
      buildReceipt(qty),
      ...[15, 2].map(movedQty => ({
        type: 'transfer',
        itemId: item.id,
        fromBinId: receivingBin.id,
        toBinId: bin.id,
        qty: movedQty,
      })),
      {
        type: 'adjust',
        reason: 'Found',
        itemId: item.id,
        toBinId: otherBin.id,
        qty: 1,
      },
    ].map(transaction => ({id: randomUUID(), ...transaction}));
    const {results} = await operator.post('/stock-txns/batch', {transactions});
    assert.deepEqual(
      results.map(result => result.status),
      [expectedStatus, 424, 201, 201],
    );
  }
  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 6,
    [bin.code]: 4,
    [otherBin.code]: 2,
  });
});

test('sync gives the reason for a decline only within the warehouse', async () => {
  const {buildReceipt} = await createOrder([{qtyOrdered: 10}]);
  const {id} = await operator.postTransaction(
    buildReceipt(12, {requestApproval: true}),
  );
  await manager.post(`/stock-txns/${id}/decline`, {reason: 'Send it back.'});
  const otherWarehouseClient = await backend.signIn('operator', {
    email: 'outsider@aisleworks.test',
    warehouseId: (await fixtures.createWarehouse()).id,
  });
  async function readReason(client) {
    const {nextCursor} = await client.get('/sync');
    const {results} = await client.post('/sync', {
      cursor: nextCursor,
      transactionIds: [id],
    });
    return results[0].details.reason;
  }
  assert.deepEqual(
    [await readReason(operator), await readReason(otherWarehouseClient)],
    ['Send it back.', ''],
  );
});
