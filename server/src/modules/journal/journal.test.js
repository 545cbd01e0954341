import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {runInTransaction} from '../../database/transactions.js';
import {postAllOrThrow} from '../ledger/posting/postStockTransactions.js';

const backend = await createTestBackend({timeZone: 'UTC'});
after(backend.close);
const {db, manager, fixtures} = backend;
const {postOnDate, receiveStock, sellStock, listFields} =
  createDatedFixtures(backend);
const JANUARY = 'from=2025-01-01&to=2025-01-31';
const FEBRUARY = 'from=2025-02-01&to=2025-02-28';
const ALL_TIME = 'from=1900-01-01&to=2999-12-31';
const AMOUNTS = ['account', 'debit', 'credit'];

const bin = await fixtures.createBin();
const depot = await fixtures.createWarehouse({name: 'Depot'});
const depotBin = await fixtures.createBin({warehouseId: depot.id});
const valve = await fixtures.createItem({category: 'Valves'});
const pump = await fixtures.createItem();

// 40 valves at an average of 5.00. Of those, 4 are sold, 1 comes back, 2 become a pump and 1 is lost.
const firstReceipt = await receiveStock('2025-01-05', valve, bin, {
  qty: 10,
  unitCost: 2,
});
await receiveStock('2025-01-06', valve, depotBin, {qty: 30, unitCost: 6});
const salesOrder = await sellStock('2025-01-10', valve, bin, {qty: 4});
const valveLine = {itemId: valve.id, qty: 1};
await postOnDate('2025-01-11', {
  type: 'return',
  refType: 'salesOrder',
  refId: salesOrder.id,
  reason: 'Unused',
  ...valveLine,
});
await postOnDate('2025-01-12', {
  type: 'return',
  refType: 'purchaseOrder',
  refId: firstReceipt.refId,
  reason: 'Faulty',
  fromBinId: bin.id,
  ...valveLine,
});
const production = createProductionFixtures(manager);
await production.releaseBom(pump, [[valve, 2]]);
const {id: workOrderId} = await production.releaseWorkOrder(pump, 1);
await postOnDate('2025-01-20', {
  type: 'issue',
  refId: workOrderId,
  fromBinId: bin.id,
  ...valveLine,
  qty: 2,
});
await postOnDate('2025-01-31', {
  type: 'adjust',
  reason: 'Lost',
  fromBinId: bin.id,
  ...valveLine,
});
await postOnDate('2025-02-02', {
  type: 'output',
  refId: workOrderId,
  itemId: pump.id,
  qty: 1,
  completesStage: true,
});

const getAverageCost = async item =>
  (await manager.get(`/items/${item.id}`)).averageCost;
const listCategoryLines = async category =>
  (
    await listFields(`/journal?${ALL_TIME}&groupBy=category`, [
      'category',
      'account',
      'balance',
    ])
  )
    .filter(([name]) => name === category)
    .map(([, ...values]) => values);

test('the journal balances, with the company’s codes', async () => {
  await manager.put('/accounts/inventory', {accountCode: '1400'});
  assert.deepEqual(
    await listFields(`/journal?${JANUARY}`, [...AMOUNTS, 'accountCode']),
    [
      ['inventory', 205, 40, '1400'],
      ['workInProgress', 10, 0, null],
      ['goodsReceived', 2, 200, null],
      ['costOfGoodsSold', 20, 5, null],
      ['stockAdjustments', 5, 0, null],
      ['priceVariance', 3, 0, null],
    ],
  );
  const {totals, openingValue, closingValue} = await manager.get(
    `/journal?${FEBRUARY}&totals=true`,
  );
  assert.deepEqual(
    [openingValue, closingValue, totals],
    [165, 175, {count: 2, debit: 10, credit: 10, balance: 0}],
  );
});

test('an item’s value is split between warehouses by quantity, at any date', async () => {
  const listValues = to =>
    listFields(`/reports/stock-value?to=${to}`, ['id', 'closingValue']);
  assert.deepEqual(await listValues('2025-01-05'), [[bin.warehouseId, 20]]);
  assert.deepEqual(await listValues('2025-01-06'), [
    [depot.id, 150],
    [bin.warehouseId, 50],
  ]);
  assert.deepEqual(
    await listFields(`/valuation?${JANUARY}&location=${depot.id}`, [
      'closingQty',
      'inValue',
      'movedValue',
      'closingValue',
    ]),
    [[30, 180, -30, 150]],
  );
});

test('before a close, the devices that may hold its work are listed', async () => {
  const operator = await backend.signIn('operator', {warehouseId: depot.id});
  let page;
  do {
    page = await operator.post('/sync', {
      deviceName: 'Dock',
      cursor: page?.nextCursor,
    });
  } while (page.hasMore);
  const listDevices = through =>
    listFields(`/periods/unsynced-devices?through=${through}`, ['deviceName']);
  await db('devices').update({lastSyncAt: new Date('2025-01-31T23:59:00Z')});
  assert.deepEqual(await listDevices('2025-01-31'), [['Dock']]);
  assert.deepEqual(await listDevices('2025-01-30'), []);
});

test('a closed period keeps its figures after late work, a new category and a new time zone', async () => {
  const depotStock = {warehouseId: depot.id, itemId: valve.id};
  await postOnDate('2025-01-25', {
    type: 'count',
    ...depotStock,
    binId: depotBin.id,
    expectedQty: 30,
    countedQty: 27,
  });
  const readJanuary = () =>
    Promise.all(
      [
        '/journal?groupBy=category',
        '/journal/entries?account=inventory',
        '/reports/stock-value?groupBy=category',
        '/reports/stock-value?groupBy=location',
        '/reports/stock-turns?groupBy=category',
        '/reports/sales?groupBy=category',
      ].map(async path => (await manager.get(`${path}&${JANUARY}`)).data),
    );
  const period = await manager.post('/periods/close', {through: '2025-01-31'});
  assert.equal(period.closingValue, 150);
  const expected = await readJanuary();

  // The count of 25 January already missed these 3.
  await postOnDate('2025-01-24', {
    type: 'adjust',
    reason: 'Broken',
    ...depotStock,
    fromBinId: depotBin.id,
    qty: 3,
  });
  await sellStock('2025-01-30', valve, bin, {qty: 1, unitPrice: 9});
  await manager.patch(`/items/${valve.id}`, {
    version: valve.version,
    category: 'Fittings',
  });
  const warehouseUrl = `/warehouses/${bin.warehouseId}`;
  await manager.patch(warehouseUrl, {
    version: (await manager.get(warehouseUrl)).version,
    timeZone: 'Pacific/Kiritimati',
  });

  assert.deepEqual(await readJanuary(), expected);
  assert.deepEqual(
    await listFields('/journal/entries?from=2025-02-01&to=2025-02-01', [
      'category',
      'balance',
      'occurredAt',
    ]),
    [
      ['sale', -5, '2025-01-30T12:00:00.000Z'],
      ['count', 15, '2025-01-25T12:00:00.000Z'],
      ['adjustment', -15, '2025-01-24T12:00:00.000Z'],
    ],
  );
  assert.deepEqual(
    await listFields(`/valuation?${FEBRUARY}&location=${depot.id}`, [
      'closingQty',
    ]),
    [[27]],
  );
  assert.deepEqual(
    await listFields(`/reports/stock-value?${FEBRUARY}&groupBy=category`, [
      'id',
      'openingValue',
      'movedValue',
      'closingValue',
    ]),
    [
      ['Fittings', 0, 150, 145],
      ['', 0, 0, 10],
      ['Valves', 150, -150, 0],
    ],
  );
});

test('open days follow an item’s category, also when it has not moved', async () => {
  const {version} = await manager.get(`/items/${pump.id}`);
  await manager.patch(`/items/${pump.id}`, {version, category: 'Pumps'});
  assert.deepEqual(
    await listFields(`/valuation?${FEBRUARY}&category=Pumps`, [
      'sku',
      'inValue',
    ]),
    [[pump.sku, 10]],
  );
  assert.deepEqual(
    await listFields(`/valuation?${FEBRUARY}&uncategorized=true`, ['sku']),
    [],
  );
});

test('a close can be repeated, but neither undone nor reach today', async () => {
  const requestClose = through =>
    manager.request('POST', '/periods/close', {through});
  assert.equal((await requestClose('2025-01-31')).status, 200);
  await assertApiError(requestClose('2025-01-30'), 409, 'PERIOD_CLOSED');
  await assertApiError(
    requestClose(new Date().toISOString().slice(0, 10)),
    422,
    'INVALID_VALUES',
  );
  assert.deepEqual(await listFields('/periods', ['through']), [['2025-01-31']]);
});

test('a revaluation sets the average, which survives the reversal of an earlier receipt', async () => {
  const item = await fixtures.createItem();
  const revaluation = {
    type: 'revaluation',
    itemId: item.id,
    unitCost: 2.5,
    reason: 'Market price',
  };
  await assertApiError(
    manager.tryTransaction(revaluation),
    409,
    'NOTHING_TO_REVALUE',
  );
  await fixtures.addStock(item, bin, 10);
  assert.deepEqual(
    await listFields('/reports/uncosted-stock', ['sku', 'qty']),
    [[item.sku, 10]],
  );
  const mistake = await receiveStock(undefined, item, bin, {
    qty: 10,
    unitCost: 100,
  });

  await manager.postTransaction(revaluation);
  assert.deepEqual(await listCategoryLines('revaluation'), [
    ['stockAdjustments', 950],
    ['inventory', -950],
  ]);
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Wrong item',
  });

  assert.equal(await getAverageCost(item), 2.5);
  assert.deepEqual(await listFields('/reports/uncosted-stock', ['sku']), []);
});

test('freight is spread over receipts, and the share of sold goods goes to their cost', async () => {
  const [hose, clamp] = [
    await fixtures.createItem({weightKg: 1}),
    await fixtures.createItem(),
  ];
  const receipts = [
    await receiveStock('2025-03-01', hose, bin, {qty: 10, unitCost: 30}),
    await receiveStock('2025-03-01', clamp, bin, {qty: 10, unitCost: 10}),
  ];
  await sellStock('2025-03-02', hose, bin, {qty: 4});
  await sellStock('2025-03-02', clamp, bin, {qty: 10});
  await receiveStock('2025-03-03', clamp, bin, {qty: 10, unitCost: 10});
  const charge = {
    id: crypto.randomUUID(),
    receiptIds: receipts.map(({id}) => id),
    amount: 100,
    reason: 'Freight',
  };
  const requestCharge = changes =>
    manager.request('POST', '/landed-costs', {
      ...charge,
      id: crypto.randomUUID(),
      ...changes,
    });

  await manager.post('/landed-costs', charge);
  await manager.post('/landed-costs', charge);

  // The hoses take 75.00, and 6 of 10 are left. The clamps take 25.00, and those of that receipt are gone.
  assert.deepEqual(await listCategoryLines('landedCost'), [
    ['inventory', 45],
    ['costOfGoodsSold', 55],
    ['landedCosts', -100],
  ]);
  assert.deepEqual(
    [await getAverageCost(hose), await getAverageCost(clamp)],
    [37.5, 10],
  );
  assert.deepEqual(
    await listFields(`/landed-costs/receipts?orderId=${receipts[0].refId}`, [
      'totalCost',
      'landedCost',
    ]),
    [[300, 75]],
  );
  const {number, supplierName} = await manager.get(
    `/purchase-orders/${receipts[0].refId}`,
  );
  for (const [search, expectedRows] of [
    [`${number} ${supplierName}`, [[number]]],
    [`${number} qzx`, []],
  ]) {
    assert.deepEqual(
      await listFields(
        `/landed-costs/receipts?${new URLSearchParams({search})}`,
        ['orderNumber'],
      ),
      expectedRows,
    );
  }
  await assertApiError(
    requestCharge({basis: 'weight'}),
    422,
    'ITEM_WITHOUT_WEIGHT',
  );
  await requestCharge({isRefund: true});
  assert.deepEqual(await listCategoryLines('landedCost'), []);
  assert.equal(await getAverageCost(hose), 30);

  const mistake = await receiveStock(undefined, hose, bin, {
    qty: 6,
    unitCost: 30,
  });
  await requestCharge({receiptIds: [mistake.id]});
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Wrong item',
  });
  assert.equal(await getAverageCost(hose), 30);
  await assertApiError(
    requestCharge({receiptIds: [mistake.id]}),
    409,
    'RECEIPT_NOT_POSTED',
  );
});

test('stock in transit is valued apart from both warehouses', async () => {
  const item = await fixtures.createItem({unitCost: 3, category: 'Hoses'});
  await fixtures.addStock(item, bin, 10);
  const {id: refId} = await manager.post('/transfer-orders', {
    toWarehouseId: depot.id,
    lines: [{itemId: item.id, qtyOrdered: 4}],
  });
  const postTransfer = fields =>
    manager.postTransaction({refId, itemId: item.id, ...fields});
  await postTransfer({type: 'transferOut', fromBinId: bin.id, qty: 4});
  await postTransfer({type: 'transferIn', warehouseId: depot.id, qty: 1});

  const path = `/reports/stock-value?${ALL_TIME}&category=Hoses`;
  assert.deepEqual(await listFields(path, ['id', 'closingValue']), [
    [bin.warehouseId, 18],
    ['transit', 9],
    [depot.id, 3],
  ]);
});

test('an entry that commits after a later one is booked once', async () => {
  const [slowItem, fastItem] = [
    await fixtures.createItem({unitCost: 1}),
    await fixtures.createItem({unitCost: 10}),
  ];
  const adjustment = {
    type: 'adjust',
    reason: 'Found',
    toBinId: bin.id,
    qty: 1,
    createdAt: '2025-06-10T00:00:00Z',
  };
  const readInventory = async () =>
    (await listFields('/journal?from=2025-06-01&to=2025-06-30', AMOUNTS))[0];
  await runInTransaction(db, async trx => {
    await postAllOrThrow(trx, manager.user, [
      {...adjustment, id: crypto.randomUUID(), itemId: slowItem.id},
    ]);
    await manager.postTransaction({...adjustment, itemId: fastItem.id});
    assert.deepEqual(await readInventory(), ['inventory', 10, 0]);
  });
  const expected = ['inventory', 11, 0];
  assert.deepEqual(await Promise.all([readInventory(), readInventory()]), [
    expected,
    expected,
  ]);
});

test('every figure equals the sum of its entries, and inventory equals the valuation', async () => {
  for (const groupBy of ['account', 'category']) {
    const {data} = await manager.get(`/journal?${ALL_TIME}&groupBy=${groupBy}`);
    for (const {account, category, balance} of data) {
      const entries = await manager.get(
        `/journal/entries?${ALL_TIME}&totals=true&account=${account}${category ? `&category=${category}` : ''}`,
      );
      assert.equal(
        sumDecimals(entries.data, entry => entry.balance),
        balance,
      );
      assert.deepEqual(entries.totals, {count: entries.data.length, balance});
    }
  }
  const {stockValue} = await manager.get('/overview/stock-value');
  for (const path of ['/journal', '/valuation/totals']) {
    assert.equal(
      (await manager.get(`${path}?${ALL_TIME}`)).closingValue,
      stockValue,
    );
  }
});
