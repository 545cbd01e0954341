import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDays, getDateInZone} from '@aisleworks/domain/common/dates.js';
import {listCountRoute} from '@aisleworks/domain/features/counts/dueBins.js';
import {mapAsync, pick, range} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {refreshCountClasses} from './classification.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const device = new TestDevice(
  await backend.app.listen({host: '127.0.0.1', port: 0}),
);
await device.restartApp();
await device.signIn(await backend.signIn('operator'));
after(backend.close);

const {timeZone} = await manager.get(`/warehouses/${backend.warehouseId}`);
const today = getDateInZone(Date.now(), timeZone);
const getPastTime = dayCount =>
  new Date(Date.now() - dayCount * 24 * 3_600_000).toISOString();
const listDueCodes = (dayOffset = 0) =>
  listCountRoute(device.state, addDays(today, dayOffset)).map(
    row => row.bin.code,
  );

test('items are classed by shipped value, and each bin is first due within its highest class’s interval', async () => {
  const items = [];
  for (const [index, unitCost] of [80, 15, 5].entries()) {
    const item = await fixtures.createItem({unitCost});
    const bin = await fixtures.createBin({code: `A-0${index + 1}`});
    await fixtures.addStock(item, bin, 2);
    await fixtures.shipOrder(
      await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 1}]),
      [{itemId: item.id, fromBinId: bin.id, qty: 1}],
    );
    items.push(item);
  }
  await fixtures.addStock(
    await fixtures.createItem({unitCost: 9000}),
    await fixtures.getBin('A-01'),
    1,
  );

  await refreshCountClasses(backend.db);
  await fixtures.addStock(
    items[1],
    await fixtures.createBin({code: 'A-04'}),
    1,
  );
  await refreshCountClasses(backend.db);
  await device.runSync();

  const {data, totals} = await manager.get(
    '/item-classes?sort=-movedValue&totals=true',
  );
  assert.deepEqual(
    data.map(row => row.countClass + row.movedValue),
    ['A80', 'B15', 'C5', 'C0'],
  );
  assert.deepEqual(totals, {count: 4, movedValue: 100});
  const matches = await manager.get(
    `/item-classes?search=${items[1].sku}&sort=itemName&totals=true`,
  );
  assert.deepEqual(
    [matches.data.map(row => row.itemName), matches.totals],
    [[items[1].name], {count: 1, movedValue: 15}],
  );
  assert.deepEqual(
    (await manager.post('/count-classes/refresh')).data.map(row => [
      row.itemCount,
      row.binCount,
    ]),
    [
      [1, 1],
      [1, 2],
      [2, 1],
    ],
  );
  assert.deepEqual([0, 29, 89, 179].map(listDueCodes), [
    [],
    ['A-01'],
    ['A-01', 'A-02', 'A-04'],
    ['A-01', 'A-02', 'A-03', 'A-04'],
  ]);
});

test('a programme makes its zone due, offline counts advance it, and closing withdraws the rest', async () => {
  const bins = await mapAsync(['Z-1-1', 'Z-1-2', 'Z-10-1'], code =>
    fixtures.createBin({code}),
  );
  await assertApiError(
    manager.request('POST', '/count-programmes', {name: 'Typo', zone: 'Y'}),
    422,
    'EMPTY_ZONE',
  );
  const {id} = await manager.post('/count-programmes', {
    name: 'Bay 1',
    zone: 'z-1',
  });
  const getProgress = async () =>
    pick(await manager.get(`/count-programmes/${id}`), [
      'binCount',
      'countedBinCount',
    ]);
  await device.runSync();
  assert.deepEqual(listDueCodes(), ['Z-1-1', 'Z-1-2']);

  device.setOffline(true);
  await device.confirmTransaction({
    type: 'count',
    lines: [],
    completedBinId: bins[0].id,
  });
  assert.deepEqual(listDueCodes(), ['Z-1-2']);
  device.setOffline(false);
  await device.runSync();
  assert.deepEqual(listDueCodes(), ['Z-1-2']);

  const count = await manager.postTransaction({
    type: 'count',
    lines: [],
    completedBinId: bins[1].id,
  });
  assert.deepEqual(await getProgress(), {binCount: 2, countedBinCount: 2});
  await manager.postTransaction({
    type: 'reversal',
    refId: count.id,
    reason: 'Wrong bin',
  });
  await manager.post(`/count-programmes/${id}/close`);
  await device.runSync();
  assert.deepEqual(await getProgress(), {binCount: 2, countedBinCount: 1});
  assert.deepEqual(listDueCodes(), []);
});

test('accuracy and shrinkage follow late corrections, and omit reversed work and added stock', async () => {
  const warehouseId = (await fixtures.createWarehouse()).id;
  const bin = await fixtures.createBin({warehouseId});
  const items = await mapAsync([1, 2, 3, 4], unitCost =>
    fixtures.createItem({unitCost}),
  );
  const postWork = (dayCount, input) =>
    manager.postTransaction({
      warehouseId,
      createdAt: getPastTime(dayCount),
      ...input,
    });
  const postCount = (dayCount, quantities) =>
    postWork(dayCount, {
      type: 'count',
      lines: quantities.map((countedQty, index) => ({
        itemId: items[index].id,
        binId: bin.id,
        expectedQty: 10,
        countedQty,
      })),
    });
  for (const item of items) {
    await fixtures.addStock(item, bin, 10, {createdAt: getPastTime(30)});
  }
  const wholeCount = await postCount(14, [10, 7, 11, 8]);
  await postWork(21, {
    type: 'adjust',
    reason: 'Damaged',
    itemId: items[3].id,
    fromBinId: bin.id,
    qty: 2,
  });
  await postCount(7, [10]);
  await postWork(0, {
    type: 'reversal',
    refId: (await postCount(1, [3])).id,
    reason: 'Typo',
  });

  const {data, totals} = await manager.get(
    `/count-accuracy?warehouseId=${warehouseId}`,
  );

  assert.deepEqual(
    data.slice(-4).map(row => [row.accuracyPct, row.shrinkageValue]),
    [
      [null, 8],
      [50, 3],
      [100, 0],
      [null, 0],
    ],
  );
  assert.deepEqual(totals, {
    lineCount: 5,
    differenceCount: 2,
    accuracyPct: 60,
    lostValue: 6,
    foundValue: 3,
    removedValue: 8,
    shrinkageValue: 11,
  });
  assert.equal(
    (await manager.get(`/bins/${bin.id}`)).countedAt,
    wholeCount.occurredAt,
  );
});

test('a search that matches over 1,000 item classes lists them in each order', async () => {
  const {id: warehouseId} = await fixtures.createWarehouse({
    name: 'Bolt depot',
  });
  const bin = await fixtures.createBin({warehouseId});
  const skus = range(1000, 2002).map(number => `BOLT-${number}`);
  const importRows = (path, lines) =>
    manager.post(path, lines.join('\n'), {'content-type': 'text/csv'});
  const allSkus = [...skus, 'NUT-1'];
  await importRows('/imports/items', [
    'sku,name',
    ...allSkus.map(sku => `${sku},${sku}`),
  ]);
  await importRows(`/imports/stock?warehouseId=${warehouseId}`, [
    'sku,bin,qty',
    ...allSkus.map(sku => `${sku},${bin.code},1`),
  ]);
  await manager.post(`/count-classes/refresh?warehouseId=${warehouseId}`);
  const url = `/item-classes?warehouseId=${warehouseId}&search=bolt&limit=500&totals=true`;

  for (const [query, expectedSkus] of [
    ['', skus],
    ['&sort=-sku', skus.toReversed()],
    ['&sort=itemName', skus],
    ['&sort=movedValue', skus],
  ]) {
    const page = await manager.get(url + query);
    const nextPage = await manager.get(
      `${url}${query}&cursor=${page.nextCursor}`,
    );
    assert.deepEqual(
      [page.totals.count, [...page.data, ...nextPage.data].map(row => row.sku)],
      [skus.length, expectedSkus.slice(0, 1000)],
    );
  }
});
