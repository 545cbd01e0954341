import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(() => backend.close());
const {manager, fixtures} = backend;
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const bin = await fixtures.createBin();

const findRow = async (url, item) =>
  (await manager.get(`${url}?search=${item.sku}`)).data[0];
const findShortfall = item => findRow('/planning', item);
const findRequirement = item => findRow('/planning/requirements', item);
const draftItems = (list, items, fields) =>
  manager.post('/planning/drafts', {
    list,
    itemIds: items.map(item => item.id),
    ...fields,
  });

test('the shortfall counts the remainders of open orders, and no drafts', async () => {
  const item = await fixtures.createItem({reorderPoint: 40});
  await fixtures.addStock(item, bin, 5);
  const purchase = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  await manager.postTransaction({
    type: 'receipt',
    refId: purchase.id,
    itemId: item.id,
    qty: 4,
  });
  await releaseBom(item, [[await fixtures.createItem(), 1]]);
  const order = await releaseWorkOrder(item, 3);
  await manager.postTransaction({
    type: 'output',
    refId: order.id,
    itemId: item.id,
    qty: 1,
  });
  await manager.post('/work-orders', {itemId: item.id, qtyPlanned: 20});
  await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 0.1}]);
  const row = await findShortfall(item);
  assert.deepEqual(
    [
      row.onHand,
      row.openPoQty,
      row.openWoQty,
      row.openSoQty,
      row.shortfall,
      row.suggestedQty,
    ],
    [10, 6, 2, 0.1, 22.1, 2.1],
  );
});

test('quarantined, expired, held and rental stock is not on hand', async () => {
  const lotItem = await fixtures.createItem({
    reorderPoint: 99,
    tracking: 'lot',
  });
  await fixtures.addStock(lotItem, bin, 1, {lotOrSerial: 'VALID'});
  await fixtures.addStock(lotItem, await fixtures.getBin('QUARANTINE'), 2, {
    lotOrSerial: 'VALID',
  });
  await fixtures.addStock(lotItem, bin, 4, {
    lotOrSerial: 'EXPIRED',
    expiryDate: '2001-01-01',
  });
  await fixtures.addStock(lotItem, bin, 8, {lotOrSerial: 'HELD'});
  await backend
    .db('lots')
    .where({lotOrSerial: 'HELD'})
    .update({holdReason: 'Recall'});
  assert.equal((await findShortfall(lotItem)).onHand, 1);

  const serialItem = await fixtures.createItem({
    reorderPoint: 9,
    tracking: 'serial',
  });
  await fixtures.addStock(serialItem, bin, 1, {lotOrSerial: 'S1'});
  await fixtures.addStock(serialItem, bin, 1, {lotOrSerial: 'S2'});
  await manager.post('/rental-units', {itemId: serialItem.id, serial: 'S2'});
  assert.equal((await findShortfall(serialItem)).onHand, 1);
});

test('projected stock is the same before picking, after picking and after shipping', async () => {
  const item = await fixtures.createItem({reorderPoint: 25});
  await fixtures.addStock(item, bin, 30);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  assert.equal((await findShortfall(item)).projectedQty, 20);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 10},
  ]);
  assert.equal((await findShortfall(item)).projectedQty, 20);
  await manager.postTransaction({
    type: 'shipment',
    refId: order.id,
    carrier: 'UPS',
    trackingNo: '1Z',
  });
  assert.equal((await findShortfall(item)).projectedQty, 20);
});

test('a component in stock is not short before or after its issue', async () => {
  const [product, part] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  await fixtures.addStock(part, bin, 30);
  await releaseBom(product, [[part, 20]]);
  const order = await releaseWorkOrder(product, 1);
  assert.equal(await findRequirement(part), undefined);
  await manager.postTransaction({
    type: 'issue',
    refId: order.id,
    itemId: part.id,
    fromBinId: bin.id,
    qty: 20,
  });
  assert.equal(await findRequirement(part), undefined);
  await releaseWorkOrder(product, 1);
  assert.equal((await findRequirement(part)).shortfall, 10);
});

test('a component on two levels nets its stock once, and is dated by the first uncovered demand', async () => {
  const product = await fixtures.createItem({leadTimeDays: 2});
  const assembly = await fixtures.createItem({leadTimeDays: 3});
  const part = await fixtures.createItem({leadTimeDays: 10});
  await fixtures.addStock(assembly, bin, 4);
  await fixtures.addStock(part, bin, 7);
  await releaseBom(assembly, [[part, 3]]);
  await releaseBom(product, [
    [part, 1],
    [assembly, 2],
  ]);
  const order = await releaseWorkOrder(product, 5, {dueDate: '2900-06-20'});
  const row = await findRequirement(part);
  assert.deepEqual(
    [row.componentDemandQty, row.shortfall, row.needByDate, row.orderByDate],
    [23, 16, '2900-06-15', '2900-06-05'],
  );
  assert.deepEqual(
    row.demands.map(demand => [demand.parentSku, demand.number, demand.qty]),
    [
      [assembly.sku, null, 18],
      [product.sku, order.number, 5],
    ],
  );

  await draftItems('requirements', [assembly]);
  const {shortfall, needByDate} = await findRequirement(part);
  assert.deepEqual([shortfall, needByDate], [16, '2900-06-15']);
});

test('concurrent and repeated bulk drafts order each suggestion once, grouped by supplier', async () => {
  const suppliers = [
    await fixtures.createSupplier(),
    await fixtures.createSupplier(),
  ];
  const items = [];
  for (const supplier of [suppliers[0], ...suppliers, null, null]) {
    items.push(
      await fixtures.createItem({reorderPoint: 5, supplierId: supplier?.id}),
    );
  }
  await releaseBom(items[3], [[await fixtures.createItem(), 1]]);
  const results = await Promise.all(
    [1, 2, 3, 4].map(() => draftItems('shortfalls', items)),
  );
  assert.equal(results.flatMap(result => result.workOrders).length, 1);
  const orders = await Promise.all(
    results
      .flatMap(result => result.purchaseOrders)
      .map(({id}) => manager.get(`/purchase-orders/${id}`)),
  );
  assert.deepEqual(
    orders.map(order => [
      order.supplierId,
      order.lines.map(line => line.qtyOrdered),
    ]),
    [
      [suppliers[0].id, [5, 5]],
      [suppliers[1].id, [5]],
    ],
  );
  assert.deepEqual(await draftItems('shortfalls', items), {
    purchaseOrders: [],
    workOrders: [],
    withoutSupplierCount: 1,
  });

  await draftItems('shortfalls', items, {supplierId: suppliers[1].id});
  const {shortfall, suggestedQty} = await findShortfall(items[4]);
  assert.deepEqual([shortfall, suggestedQty], [5, 0]);
});

test('pages cover every row once, and the tile counts the same rows', async () => {
  await Promise.all(
    [1, 2, 3].map(reorderPoint => fixtures.createItem({reorderPoint})),
  );
  const skus = [];
  let cursor = '';
  do {
    const page = await manager.get(`/planning?limit=2&cursor=${cursor}`);
    skus.push(...page.data.map(row => row.sku));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(skus, [...new Set(skus)].sort());
  assert.equal(
    skus.length,
    (await manager.get('/overview/shortages')).itemCount,
  );
});

test('requirement pages are sorted by SKU, and count the rows of all pages', async () => {
  const product = await fixtures.createItem({reorderPoint: 2});
  const parts = [];
  for (const suffix of 'gCeAfBd') {
    parts.push(await fixtures.createItem({sku: `PAGED-${suffix}`}));
  }
  await releaseBom(parts[0], [[parts[1], 1]]);
  await releaseBom(
    product,
    parts.map(part => [part, 3]),
  );
  const pages = [];
  let cursor = '';
  do {
    const page = await manager.get(
      `/planning/requirements?search=paged&limit=2&cursor=${cursor}`,
    );
    assert.deepEqual(page.counts, {buy: 6, make: 1, draftable: 1});
    pages.push(page.data.map(row => row.sku.at(-1)).join(''));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(pages, ['AB', 'Cd', 'ef', 'g']);

  const {data} = await manager.get(
    `/planning/requirements/${parts[1].id}/demands`,
  );
  assert.deepEqual(
    data.map(demand => [demand.parentSku, demand.qty]),
    [
      [product.sku, 6],
      [parts[0].sku, 6],
    ],
  );
});

test('each warehouse is planned from its own stock, by managers only', async () => {
  const item = await fixtures.createItem({reorderPoint: 20});
  await fixtures.addStock(item, bin, 5);
  const {id} = await fixtures.createWarehouse();
  await fixtures.addStock(item, await fixtures.createBin({warehouseId: id}), 2);
  const {data} = await manager.get(
    `/planning?search=${item.sku}&warehouseId=${id}`,
  );
  assert.equal(data[0].shortfall, 18);
  const producer = await backend.signIn('production');
  assert.equal((await producer.request('GET', '/planning')).status, 403);
});
