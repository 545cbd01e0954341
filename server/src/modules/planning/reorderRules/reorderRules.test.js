import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick, range} from 'es-toolkit';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {createTransferFixtures} from '../../../../../dev/testing/transferFixtures.js';

const backend = await createTestBackend({timeZone: 'UTC'});
const {manager, fixtures} = backend;
after(backend.close);
const {depot, depotBin, createTransfer} = await createTransferFixtures(backend);
const bin = await fixtures.createBin();
const {warehouseId: firstId} = backend;

const findRow = async ({sku}, warehouseId = firstId) =>
  (await manager.get(`/planning?warehouseId=${warehouseId}&search=${sku}`))
    .data[0];

const putLevels = (item, warehouseId, levels) =>
  manager.put(`/items/${item.id}/warehouses/${warehouseId}`, levels);

test('the minimum order, the multiple and the maximum change suggestedQty and not shortfall', async () => {
  for (const [fields, expectedQty] of [
    [{}, 15],
    [{minOrderQty: 50}, 50],
    [{orderMultiple: 12}, 24],
    [{orderMultiple: 0.7}, 15.4],
    [{orderMultiple: 5}, 15],
    [{minOrderQty: 50, orderMultiple: 12}, 60],
    [{maxQty: 100}, 95],
    [{maxQty: 100, orderMultiple: 24}, 96],
    [{maxQty: 10, minOrderQty: 0, orderMultiple: 0}, 15],
  ]) {
    const item = await fixtures.createItem({reorderPoint: 20, ...fields});
    await fixtures.addStock(item, bin, 5);
    const {shortfall, suggestedQty} = await findRow(item);
    assert.deepEqual(
      [shortfall, suggestedQty],
      [15, expectedQty],
      JSON.stringify(fields),
    );
  }
});

test('a rounded suggestion is drafted once', async () => {
  const {id: supplierId} = await fixtures.createSupplier();
  const item = await fixtures.createItem({
    reorderPoint: 20,
    maxQty: 30,
    orderMultiple: 12,
    supplierId,
  });
  const draftOrders = () =>
    manager.post('/planning/drafts', {list: 'shortfalls', itemIds: [item.id]});

  await draftOrders();
  await draftOrders();

  assert.deepEqual(pick(await findRow(item), ['draftPoQty', 'suggestedQty']), {
    draftPoQty: 36,
    suggestedQty: 0,
  });
});

test("an item's own reorder point applies in the first warehouse and where it was stocked or ordered", async () => {
  const items = [];
  for (let index = 0; index < 5; index += 1) {
    items.push(await fixtures.createItem({reorderPoint: 20}));
  }
  assert.deepEqual(
    (await manager.get(`/planning?warehouseId=${depot.id}`)).data,
    [],
  );
  const [, stocked, bought, sold, ruled] = items;
  const warehouseId = depot.id;

  await fixtures.addStock(stocked, depotBin, 1);
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Lost',
    warehouseId,
    itemId: stocked.id,
    fromBinId: depotBin.id,
    qty: 1,
  });
  await fixtures.createPurchaseOrder([{itemId: bought.id, qtyOrdered: 3}], {
    warehouseId,
  });
  await fixtures.createSalesOrder([{itemId: sold.id, qtyOrdered: 2}], {
    warehouseId,
  });
  await putLevels(ruled, warehouseId, {reorderPoint: 4, maxQty: 9});
  await putLevels(ruled, firstId, {reorderPoint: 0});

  const listShortfalls = id =>
    Promise.all(
      items.map(async item => (await findRow(item, id))?.shortfall ?? 0),
    );
  assert.deepEqual(await listShortfalls(warehouseId), [0, 20, 17, 22, 4]);
  assert.deepEqual(await listShortfalls(firstId), [20, 20, 20, 20, 0]);
  assert.equal((await findRow(ruled, warehouseId)).suggestedQty, 9);
  assert.equal(
    (await putLevels(ruled, firstId, {reorderPoint: null})).reorderPoint,
    20,
  );
  await assertApiError(
    manager.request('PUT', `/items/${ruled.id}/warehouses/${firstId}`, {
      reorderPoint: 5,
      maxQty: 4,
    }),
    422,
    'INVALID_VALUES',
  );
});

test('planning offers only a surplus, orders it once, and keeps the shortfall', async () => {
  const item = await fixtures.createItem({reorderPoint: 10, minOrderQty: 4});
  await fixtures.addStock(item, bin, 25);
  await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 8}]);
  await putLevels(item, depot.id, {reorderPoint: 9});
  const readFigures = async () => {
    const row = await findRow(item, depot.id);
    return [row.shortfall, row.suggestedQty, row.suggestedTransfer?.qty];
  };
  assert.deepEqual(await readFigures(), [9, 9, 25 - 8 - 10]);

  const results = await Promise.all(
    range(2).map(() =>
      manager.post('/planning/transfers', {
        list: 'shortfalls',
        warehouseId: depot.id,
        itemIds: [item.id],
      }),
    ),
  );

  assert.equal(results.flatMap(result => result.transferOrders).length, 1);
  assert.deepEqual(await readFigures(), [9, 4, undefined]);
  const readProjection = async warehouseId =>
    (
      await manager.get(
        `/items/${item.id}/projection?warehouseId=${warehouseId}`,
      )
    ).rows.map(row => [row.refType, row.projectedQty]);
  assert.deepEqual(await readProjection(firstId), [
    ['salesOrder', 17],
    ['transferOrder', 10],
  ]);
  assert.deepEqual(await readProjection(depot.id), [['transferOrder', 7]]);
});

test('an unsent transfer raises the suggestion at its source', async () => {
  const item = await fixtures.createItem({reorderPoint: 20});
  await fixtures.addStock(item, bin, 5);
  await createTransfer([[item, 4]]);

  assert.deepEqual(pick(await findRow(item), ['shortfall', 'suggestedQty']), {
    shortfall: 15,
    suggestedQty: 19,
  });
  const {data} = await (
    await backend.signIn('sales')
  ).get(`/items/${item.id}/warehouses`);
  assert.deepEqual(
    data.map(row => [row.onHand, row.availableQty, row.incomingQty]),
    [
      [5, 1, 0],
      [0, 0, 4],
    ],
  );
});

test('order rules and warehouse levels are import columns, and an export imports unchanged', async () => {
  const {importCsv} = createExchangeClient(manager);
  await importCsv('items', [
    'sku,name,reorderPoint,minOrderQty,orderMultiple',
    'IMPORTED,Part,1,10,4',
  ]);

  const result = await importCsv('reorder-points', [
    'sku,reorderPoint,maxQty',
    'imported,6,13',
  ]);

  assert.deepEqual(getCounts(result), [1, 0, 0]);
  assert.deepEqual(
    pick(await findRow({sku: 'IMPORTED'}), ['shortfall', 'suggestedQty']),
    {shortfall: 6, suggestedQty: 16},
  );
  const exportedLines = `${await manager.get('/exports/reorder-points')}`
    .trim()
    .split(/\r?\n/);
  assert.deepEqual(
    getCounts(await importCsv('reorder-points', exportedLines)),
    [0, 0, exportedLines.length - 1],
  );
  assert.equal(
    listErrorCells(
      await importCsv('reorder-points', [
        'sku,reorderPoint',
        'IMPORTED,14',
        'MISSING,1',
      ]),
    ).length,
    2,
  );
});
