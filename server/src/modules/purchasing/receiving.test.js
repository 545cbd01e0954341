import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {pick, round, sumBy} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createExchangeClient} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);
const operator = await backend.signIn('operator');
const [shelf, receivingBin] = [
  await fixtures.createBin({code: 'A'}),
  await fixtures.getBin('RECEIVING'),
];

const readOrder = id => manager.get(`/purchase-orders/${id}`);

/** Receives a new order in full, and puts it away in bin A. */
async function receiveOrder(item, qty, unitCost, {palletCode, ...lot} = {}) {
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: qty, unitCost},
  ]);
  const stock = {itemId: item.id, lotOrSerial: lot.lotOrSerial, qty};
  const {id: refId} = await operator.postTransaction({
    type: 'receipt',
    refId: order.id,
    ...stock,
    ...lot,
    palletCode,
  });
  await operator.postTransaction({
    ...(palletCode
      ? {type: 'palletMove', palletCode}
      : {type: 'transfer', ...stock}),
    fromBinId: receivingBin.id,
    toBinId: shelf.id,
  });
  const readLine = async () =>
    (
      await manager.get(
        `/purchase-orders/${order.id}/receipt-lines?search=${item.sku}`,
      )
    ).data[0];
  const correction = {
    type: 'receiptCorrection',
    refId,
    entryId: (await readLine()).id,
    reason: 'Typo',
  };
  return {
    order,
    correction,
    readLine,
    correctLine: changes =>
      manager.postTransaction({...correction, ...changes}),
  };
}

const removeStock = (item, qty, lotOrSerial) =>
  manager.postTransaction({
    type: 'adjust',
    reason: 'Sample',
    itemId: item.id,
    fromBinId: shelf.id,
    lotOrSerial,
    qty,
  });

async function readCosts(item) {
  const {onHand, averageCost} = await manager.get(`/items/${item.id}`);
  const {data: entries} = await manager.get(
    `/ledger-entries?itemId=${item.id}`,
  );
  return {
    onHand,
    averageCost,
    priceVariance: sumBy(entries, entry => entry.priceVariance),
  };
}

test('an item that is not on the order waits for a manager, and then gets a line that a reversal removes', async () => {
  const [item, extraItem] = [
    await fixtures.createItem(),
    await fixtures.createItem({unitCost: 3}),
  ];
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  const receipt = {
    type: 'receipt',
    refId: order.id,
    itemId: extraItem.id,
    qty: 2,
  };
  await assertApiError(
    manager.tryTransaction({...receipt, overReceiptConfirmed: true}),
    422,
    'NOT_ON_ORDER',
  );
  await assertApiError(
    operator.tryTransaction({
      ...receipt,
      requestApproval: true,
      overReceiptConfirmed: true,
    }),
    403,
    'MANAGER_ONLY',
  );

  const {status, body} = await operator.tryTransaction({
    ...receipt,
    requestApproval: true,
  });
  assert.deepEqual([status, await fixtures.getOnHand(extraItem)], [202, 0]);
  await manager.post(`/stock-txns/${body.id}/approve`, {});

  assert.deepEqual(await readCosts(extraItem), {
    onHand: 2,
    averageCost: 3,
    priceVariance: 0,
  });
  assert.deepEqual(
    (await readOrder(order.id)).lines.map(line => [
      line.qtyOrdered,
      line.qtyReceived,
    ]),
    [
      [5, 0],
      [2, 2],
    ],
  );
  await manager.postTransaction({
    type: 'reversal',
    refId: body.id,
    reason: 'Sent back',
  });
  assert.equal((await readOrder(order.id)).lines.length, 1);
});

test('a delivery without an order gets one when it is approved', async () => {
  const [item, supplier] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createSupplier(),
  ];
  const refId = randomUUID();
  const receipt = {
    type: 'receipt',
    refId,
    supplierId: supplier.id,
    itemId: item.id,
    lotOrSerial: 'L1',
    qty: 4,
  };
  await assertApiError(
    operator.tryTransaction({...receipt, supplierId: randomUUID()}),
    422,
    'UNKNOWN_REFERENCE',
  );

  const {id} = await operator.postTransaction(receipt);
  await assertApiError(
    manager.request('GET', `/purchase-orders/${refId}`),
    404,
    'NOT_FOUND',
  );
  await manager.post(`/stock-txns/${id}/approve`, {});

  const {receipts} = await manager.get(
    `/trace?itemId=${item.id}&lotOrSerial=L1`,
  );
  assert.deepEqual(
    [(await readOrder(refId)).status, receipts[0].supplierId, receipts[0].qty],
    ['received', supplier.id, 4],
  );
});

// 10 at 2 and 100 at 5 arrive, and 11 leave at the average of 4.7273, for 52. The remaining 99 are worth 468.
for (const [changes, expectedCosts, expectedBill] of [
  // 10 at 2 and 10 at 5 average 3.5. Of their 70, 52 have left and 31.5 remain.
  [{qty: 10}, {onHand: 9, averageCost: 3.5, priceVariance: -13.5}, [10, 5]],
  // 10 at 2 and 140 at 5 average 4.8. Of their 720, 52 have left and 667.2 remain.
  [{qty: 140}, {onHand: 139, averageCost: 4.8, priceVariance: 0.8}, [140, 5]],
  // 10 at 2 and 100 at 3.1 average 3. Of their 330, 52 have left and 297 remain.
  [
    {unitCost: 3.1},
    {onHand: 99, averageCost: 3, priceVariance: -19},
    [100, 3.1],
  ],
]) {
  test(`a correction to ${JSON.stringify(changes)} after put-away leaves the average of a right receipt`, async () => {
    const item = await fixtures.createItem();
    await receiveOrder(item, 10, 2);
    const {order, correctLine} = await receiveOrder(item, 100, 5);
    await removeStock(item, 11);

    await correctLine({qty: 90, unitCost: 7});
    await correctLine({qty: 100, unitCost: 5, ...changes});

    const costs = await readCosts(item);
    assert.deepEqual(
      {...costs, priceVariance: round(costs.priceVariance, 4)},
      expectedCosts,
    );
    assert.deepEqual(await fixtures.getBalances(item), {
      A: expectedCosts.onHand,
    });
    const [orderLine] = (await readOrder(order.id)).lines;
    assert.deepEqual([orderLine.qtyReceived, orderLine.unitCost], expectedBill);
    const rows = await createExchangeClient(manager).exportRows('xero-bills', {
      from: '2020-01-01',
      to: '2999-01-01',
      accountCode: '200',
      taxType: 'None',
    });
    assert.deepEqual(
      rows
        .filter(row => row['*InvoiceNumber'] === `${order.number}-R1`)
        .map(row => [Number(row['*Quantity']), Number(row['*UnitAmount'])]),
      [expectedBill],
    );
  });
}

test('a corrected lot replaces the wrong one on its pallet, with its expiry date and its supplier', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const {order, correction, correctLine, readLine} = await receiveOrder(
    item,
    10,
    2,
    {palletCode: 'P1', lotOrSerial: 'WRONG', expiryDate: '2999-01-01'},
  );

  await correctLine({lotOrSerial: 'RIGHT'});
  await correctLine({qty: 8});

  const {binId, contents} = await manager.get('/pallets/P1');
  const {receipts} = await manager.get(
    `/trace?itemId=${item.id}&lotOrSerial=RIGHT`,
  );
  assert.deepEqual(
    [
      binId,
      ...contents.map(line => [line.lotOrSerial, line.qty, line.expiryDate]),
    ],
    [shelf.id, ['RIGHT', 8, '2999-01-01']],
  );
  assert.deepEqual(
    [receipts[0].purchaseOrderId, receipts[0].qty],
    [order.id, 8],
  );
  assert.deepEqual(
    pick(await readLine(), ['lotOrSerial', 'qty', 'isCorrected']),
    {lotOrSerial: 'RIGHT', qty: 8, isCorrected: true},
  );

  await removeStock(item, 1, 'RIGHT');
  await assertApiError(
    manager.tryTransaction({...correction, lotOrSerial: 'THIRD'}),
    409,
    'RECEIVED_GOODS_GONE',
  );
  await manager.post('/lots/hold', {
    itemId: item.id,
    lotOrSerial: 'RIGHT',
    reason: 'Recall',
  });
  await assertApiError(
    manager.tryTransaction({...correction, lotOrSerial: 'THIRD'}),
    409,
    'LOT_HELD',
  );
});

test('a correction takes over the variance of a count that had already found the mistake', async () => {
  const item = await fixtures.createItem();
  const {correctLine} = await receiveOrder(item, 960, 2);
  await manager.postTransaction({
    type: 'count',
    itemId: item.id,
    binId: shelf.id,
    expectedQty: 960,
    countedQty: 96,
  });

  await correctLine({qty: 96});

  const {data: countEntries} = await manager.get(
    `/stock-movements?itemId=${item.id}&category=count`,
  );
  assert.deepEqual(await readCosts(item), {
    onHand: 96,
    averageCost: 2,
    priceVariance: 0,
  });
  assert.equal(
    sumBy(countEntries, entry => entry.valueChange),
    0,
  );
});

test('an impossible correction is refused, and a corrected receipt cannot be reversed', async () => {
  const item = await fixtures.createItem();
  const {order, correction, correctLine} = await receiveOrder(item, 10, 2);
  await fixtures.addStock(item, shelf, 50);
  await manager.postTransaction({
    type: 'return',
    refType: 'purchaseOrder',
    refId: order.id,
    itemId: item.id,
    fromBinId: shelf.id,
    qty: 4,
  });

  await assertApiError(
    operator.tryTransaction({...correction, qty: 9}),
    403,
    'MANAGER_ONLY',
  );
  for (const [changes, status, code] of [
    [{qty: 10}, 422, 'NOTHING_TO_CORRECT'],
    [{qty: 3}, 409, 'RECEIPT_RETURNED'],
    [{lotOrSerial: 'L1'}, 422, 'NOT_TRACKED'],
    [{qty: 9, binId: receivingBin.id}, 409, 'RECEIVED_GOODS_GONE'],
    [{qty: 9, entryId: correction.entryId + 1}, 422, 'UNKNOWN_REFERENCE'],
  ]) {
    await assertApiError(
      manager.tryTransaction({...correction, ...changes}),
      status,
      code,
    );
  }
  await correctLine({qty: 9, binId: shelf.id});
  await assertApiError(
    manager.tryTransaction({
      type: 'reversal',
      refId: correction.refId,
      reason: 'Mistake',
    }),
    409,
    'ALREADY_CORRECTED',
  );
  assert.equal(await fixtures.getOnHand(item), 55);
});

test('freight is spread over a receipt as corrected', async () => {
  const item = await fixtures.createItem();
  const {order, correction, correctLine} = await receiveOrder(item, 100, 2);
  await removeStock(item, 5);
  await correctLine({qty: 10});

  await manager.post('/landed-costs', {
    id: randomUUID(),
    receiptIds: [correction.refId],
    amount: 10,
    reason: 'Freight',
  });

  const {data: receipts} = await manager.get(
    `/landed-costs/receipts?orderId=${order.id}`,
  );
  assert.equal(receipts[0].totalCost, 20);
  assert.deepEqual(await readCosts(item), {
    onHand: 5,
    averageCost: 3,
    priceVariance: 5,
  });
});
