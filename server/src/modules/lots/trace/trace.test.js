import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import Papa from 'papaparse';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const bin = await fixtures.createBin();
const resin = await fixtures.createItem({tracking: 'lot'});
const housing = await fixtures.createItem({tracking: 'lot'});
const pump = await fixtures.createItem({tracking: 'serial'});
await releaseBom(housing, [[resin, 2]]);
await releaseBom(pump, [[housing, 1]]);
// Covers what the work orders that stay open reserve.
await fixtures.addStock(resin, bin, 1000, {lotOrSerial: 'R-SPARE'});

// A stock is `[item, lotOrSerial, qty]`.
const buildKey = ([item, lotOrSerial]) => ({itemId: item.id, lotOrSerial});
const buildLine = (stock, binField) => ({
  ...buildKey(stock),
  qty: stock[2] ?? 1,
  [binField]: bin.id,
});
const getTrace = (stock, path = '/trace') =>
  manager.get(`${path}?${new URLSearchParams(buildKey(stock))}`);
const postHold = (path, stock, reason) =>
  manager.post(path, {...buildKey(stock), reason});
const formatRows = (rows, ...fields) =>
  rows.map(row => fields.map(field => row[field]).join(' '));

function postLines(type, order, binField, stocks, overrides) {
  const lines = stocks.map(stock => buildLine(stock, binField));
  return manager.postTransaction({type, refId: order.id, lines, ...overrides});
}

async function receiveResin(lot, qty) {
  const order = await fixtures.createPurchaseOrder([
    {itemId: resin.id, qtyOrdered: qty},
  ]);
  await postLines('receipt', order, 'toBinId', [[resin, lot, qty]]);
  return order;
}

async function produceStock(inputs, outputs, {completesStage = true} = {}) {
  const order = await releaseWorkOrder(outputs[0][0], 10);
  await postLines('issue', order, 'fromBinId', inputs);
  await postLines('output', order, 'toBinId', outputs, {completesStage});
  return order;
}

async function shipStock(customerName, stock) {
  const customer = await fixtures.createCustomer({
    name: customerName,
    email: 'buyer@customer.example',
  });
  const line = buildLine(stock, 'fromBinId');
  const order = await fixtures.createSalesOrder(
    [{itemId: line.itemId, qtyOrdered: line.qty}],
    {customerId: customer.id},
  );
  return fixtures.shipOrder(order, [line]);
}

test('a lot consumed through two BOM levels traces to exactly its two customers, and back to its supplier', async () => {
  const purchaseOrder = await receiveResin('R-BAD', 10);
  await receiveResin('R-GOOD', 10);
  await produceStock([[resin, 'R-BAD', 6]], [[housing, 'H-BAD', 3]]);
  await produceStock([[resin, 'R-GOOD', 2]], [[housing, 'H-GOOD', 1]]);
  await produceStock(
    [[housing, 'H-BAD', 3]],
    ['P-1', 'P-2', 'P-3'].map(serial => [pump, serial]),
  );
  await produceStock([[housing, 'H-GOOD', 1]], [[pump, 'P-9']]);
  const firstOrder = await shipStock('=Alder', [pump, 'P-1']);
  const secondOrder = await shipStock('Birch', [pump, 'P-2']);
  await shipStock('Cedar', [pump, 'P-9']);

  const trace = await getTrace([resin, 'R-BAD']);
  assert.deepEqual(formatRows(trace.shipments, 'customerId'), [
    firstOrder.customerId,
    secondOrder.customerId,
  ]);
  assert.deepEqual(trace.shipments[0].cartons, [
    {number: firstOrder.cartons[0].number, qty: 1},
  ]);
  assert.deepEqual(formatRows(trace.workOrders, 'sku'), [
    housing.sku,
    pump.sku,
  ]);
  assert.deepEqual(formatRows(trace.balances, 'lotOrSerial', 'qty'), [
    'R-BAD 4',
    'P-3 1',
  ]);
  assert.deepEqual(
    formatRows(trace.lots, 'qtyUnaccounted'),
    Array(5).fill('0'),
  );

  const backwardTrace = await getTrace([pump, 'P-1']);
  assert.deepEqual(
    formatRows(backwardTrace.receipts, 'number', 'lotOrSerial'),
    [`${purchaseOrder.number} R-BAD`],
  );
  assert.deepEqual(formatRows(backwardTrace.shipments, 'customerName'), [
    '=Alder',
  ]);

  const csv = await getTrace([resin, 'R-BAD'], '/trace/customers');
  const {data: rows} = Papa.parse(csv.toString().trim(), {header: true});
  assert.deepEqual(formatRows(rows, 'customerName', 'email', 'lotOrSerial'), [
    "'=Alder buyer@customer.example P-1",
    'Birch buyer@customer.example P-2',
  ]);

  const hold = {...buildKey([housing, 'H-BAD']), reason: 'Recall'};
  await manager.post('/trace/hold', hold);
  const {data: heldLots} = await manager.get('/lots?filter=held');
  assert.deepEqual(formatRows(heldLots, 'lotOrSerial').sort(), [
    'H-BAD',
    'P-1',
    'P-2',
    'P-3',
  ]);
  assert.deepEqual(await manager.post('/trace/release', hold), {
    changedCount: 4,
  });
});

test('a reversed issue, a reversed output and a component returned in full link nothing', async () => {
  for (const lot of ['R-REVERSED', 'R-RETURNED', 'R-USED']) {
    await receiveResin(lot, 4);
  }
  const order = await produceStock(
    [
      [resin, 'R-RETURNED', 4],
      [resin, 'R-USED', 4],
    ],
    [[housing, 'H-KEPT', 1]],
    {completesStage: false},
  );
  await postLines(
    'return',
    order,
    'toBinId',
    [
      [resin, 'R-RETURNED', 4],
      [resin, 'R-USED', 1.5],
    ],
    {refType: 'workOrder'},
  );
  for (const {id} of [
    await postLines('output', order, 'toBinId', [[housing, 'H-TYPO', 1]]),
    await postLines('issue', order, 'fromBinId', [[resin, 'R-REVERSED', 4]]),
  ]) {
    await manager.postTransaction({
      type: 'reversal',
      refId: id,
      reason: 'Mistake',
    });
  }
  for (const stock of [
    [resin, 'R-REVERSED'],
    [resin, 'R-RETURNED'],
    [housing, 'H-TYPO'],
  ]) {
    const {lots, workOrders} = await getTrace(stock);
    assert.deepEqual(
      [formatRows(lots, 'qtyUnaccounted'), workOrders],
      [['0'], []],
    );
  }
  const {lots} = await getTrace([housing, 'H-KEPT']);
  assert.deepEqual(formatRows(lots, 'lotOrSerial', 'qtyConsumed'), [
    'H-KEPT 0',
    'R-USED 2.5',
  ]);
  assert.deepEqual(
    formatRows((await getTrace([resin, 'R-USED'])).lots, 'lotOrSerial'),
    ['R-USED', 'H-KEPT'],
  );
});

test('customer and supplier returns, write-offs and packed stock all reconcile', async () => {
  const purchaseOrder = await receiveResin('R-MIXED', 20);
  const buildStock = qty => [resin, 'R-MIXED', qty];
  const salesOrder = await shipStock('Dogwood', buildStock(5));
  await manager.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: salesOrder.id,
    ...buildKey(buildStock()),
    qty: 2,
  });
  await postLines('return', purchaseOrder, 'fromBinId', [buildStock(4)], {
    refType: 'purchaseOrder',
  });
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Spilled',
    ...buildLine(buildStock(0.1), 'fromBinId'),
  });
  const packedOrder = await fixtures.createSalesOrder([
    {itemId: resin.id, qtyOrdered: 3},
  ]);
  await fixtures.pickAndPack(packedOrder, [
    buildLine(buildStock(3), 'fromBinId'),
  ]);

  const {lots, shipments, receipts, stagedOrders} =
    await getTrace(buildStock());
  assert.deepEqual(
    formatRows(shipments, 'qty', 'qtyReturned', 'qtyAtCustomer'),
    ['5 2 3'],
  );
  assert.deepEqual(formatRows(receipts, 'qty', 'qtyReturned'), ['20 4']);
  assert.deepEqual(formatRows(stagedOrders, 'number', 'qty'), [
    `${packedOrder.number} 3`,
  ]);
  assert.deepEqual(
    formatRows(lots, 'qtyAdjusted', 'qtyOnHand', 'qtyUnaccounted'),
    ['-0.1 12.9 0'],
  );
});

test('a trace names the customer of a rented unit, and reports output that has no lot', async () => {
  const spacer = await fixtures.createItem();
  await releaseBom(spacer, [[housing, 1]]);
  await fixtures.addStock(housing, bin, 2, {lotOrSerial: 'H-SPLIT'});
  await produceStock([[housing, 'H-SPLIT']], [[pump, 'P-RENTED']]);
  await produceStock([[housing, 'H-SPLIT']], [[spacer, null, 7]]);
  const unit = await manager.post('/rental-units', {
    itemId: pump.id,
    serial: 'P-RENTED',
  });
  const customer = await fixtures.createCustomer({name: 'Elm'});
  await manager.postTransaction(
    createRentalFixtures(backend).buildCheckOut(unit, customer),
  );

  const {rentals, workOrders} = await getTrace([housing, 'H-SPLIT']);
  assert.deepEqual(formatRows(rentals, 'customerName', 'lotOrSerial'), [
    'Elm P-RENTED',
  ]);
  assert.deepEqual(formatRows(workOrders, 'qtyUntracked'), ['0', '7']);
});

test('an unknown lot is a 404, and only managers trace', async () => {
  const path = `/trace?itemId=${resin.id}&lotOrSerial=ABSENT`;
  assert.equal((await manager.request('GET', path)).status, 404);
  const operator = await backend.signIn('operator');
  assert.equal((await operator.request('GET', path)).status, 403);
});

test('lifting one recall keeps the holds of another recall and of a single lot', async () => {
  const [firstLot, secondLot] = [
    [resin, 'R-FIRST', 2],
    [resin, 'R-SECOND', 2],
  ];
  const [blendedLot, crackedLot] = [
    [housing, 'H-BLENDED'],
    [housing, 'H-CRACKED'],
  ];
  await receiveResin('R-FIRST', 2);
  await receiveResin('R-SECOND', 2);
  await produceStock([firstLot, secondLot], [blendedLot, crackedLot]);
  const listReasons = async () =>
    (await getTrace(firstLot)).lots.map(lot => lot.holdReason);

  await postHold('/trace/hold', firstLot, 'First recall');
  await postHold('/trace/hold', secondLot, 'Second recall');
  await postHold('/lots/hold', crackedLot, 'Cracked');
  assert.deepEqual(await listReasons(), Array(3).fill('First recall'));
  await postHold('/trace/release', firstLot, 'Cleared');
  assert.deepEqual(await listReasons(), [
    null,
    'Second recall',
    'Second recall',
  ]);
  await postHold('/trace/release', secondLot, 'Cleared');
  assert.deepEqual(await listReasons(), [null, null, 'Cracked']);
});

async function issueResin(product, lots) {
  const order = await releaseWorkOrder(product, 10);

  for (const lot of lots) {
    await receiveResin(lot, 2);
    await postLines('issue', order, 'fromBinId', [[resin, lot, 2]]);
  }
  return order;
}

const getHoldReason = async stock => (await getTrace(stock)).lots[0].holdReason;

test('output reported after a recall inherits each hold of its components', async () => {
  const order = await issueResin(housing, ['R-EARLY', 'R-LATE']);
  await postHold('/trace/hold', [resin, 'R-LATE'], 'First recall');
  await postHold('/trace/hold', [resin, 'R-EARLY'], 'Second recall');
  const [inspectedLot, pendingLot] = [
    [housing, 'H-INSPECTED'],
    [housing, 'H-PENDING'],
  ];
  const {id} = await postLines('output', order, 'toBinId', [inspectedLot]);
  assert.equal(await getHoldReason(inspectedLot), 'First recall');

  await postHold('/lots/release', inspectedLot, 'Passed inspection');
  await postLines('output', order, 'toBinId', [inspectedLot], {id});
  await postLines('output', order, 'toBinId', [pendingLot]);
  await postLines('output', order, 'toBinId', [pendingLot]);
  assert.equal(await getHoldReason(inspectedLot), null);
  const history = await getTrace(pendingLot, '/lots/history');
  assert.deepEqual(
    formatRows(
      history.data.filter(({type}) => type === 'hold'),
      'reason',
    ),
    ['Second recall', 'First recall'],
  );

  await postHold('/trace/release', [resin, 'R-LATE'], 'Cleared');
  assert.equal(await getHoldReason(pendingLot), 'Second recall');
  await postHold('/trace/release', [resin, 'R-EARLY'], 'Cleared');
  assert.equal(await getHoldReason(pendingLot), null);
});

test('queued output of a recalled lot is posted, and its pick in the same batch is refused', async () => {
  const order = await issueResin(housing, ['R-OFFLINE']);
  const salesOrder = await fixtures.createSalesOrder([
    {itemId: housing.id, qtyOrdered: 1},
  ]);
  await postHold('/trace/hold', [resin, 'R-OFFLINE'], 'Recall');
  const buildTransaction = (type, refId, binField) => ({
    id: randomUUID(),
    type,
    refId,
    lines: [buildLine([housing, 'H-OFFLINE'], binField)],
  });
  const {results} = await manager.post('/stock-txns/batch', {
    transactions: [
      buildTransaction('output', order.id, 'toBinId'),
      buildTransaction('pick', salesOrder.id, 'fromBinId'),
    ],
  });
  assert.deepEqual(
    results.map(({status, code}) => [status, code]),
    [
      [201, undefined],
      [409, 'LOT_HELD'],
    ],
  );
});
