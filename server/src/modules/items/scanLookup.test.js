import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {encodeStockCode} from '@aisleworks/domain/scanning/stockCode.js';
import {encodeSgtin} from '../../../../dev/testing/encodeSgtin.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, close} = await createTestBackend();
after(close);

async function findSkus(value) {
  const {data} = await manager.get(
    `/items?barcode=${encodeURIComponent(value)}`,
  );
  return data.map(item => item.sku);
}

test('the barcode filter finds an item by every code that a device resolves', async () => {
  const item = await fixtures.createItem({
    barcode: '042100005264',
    barcodes: [{barcode: '14012345000013', packQty: 12}],
    rfidEpc: 'E28011700000020F00000001',
    tracking: 'lot',
  });
  const lotOrSerial = 'Ö 1';
  await fixtures.addStock(item, await fixtures.createBin(), 1, {lotOrSerial});

  for (const value of [
    '04252614',
    ']E00042100005264',
    ']C1011401234500001310AB\x1d2177',
    'https://example.com/01/00042100005264/10/AB',
    encodeSgtin(item.barcode, 5),
    item.rfidEpc.toLowerCase(),
    item.sku.toLowerCase(),
    lotOrSerial,
    encodeStockCode({item, lotOrSerial}),
  ]) {
    assert.deepEqual(await findSkus(value), [item.sku], value);
  }
  for (const value of [
    '42100005264',
    '(01)00042100005264(17)271332',
    "' OR ?",
  ]) {
    assert.deepEqual(await findSkus(value), [], value);
  }
});

test('concurrent lookups each receive their own item, warehouse and visible fields', async () => {
  const [bolt, nut] = [
    await fixtures.createItem({unitCost: 2}),
    await fixtures.createItem(),
  ];
  const {id: warehouseId} = await fixtures.createWarehouse();
  await fixtures.addStock(bolt, await fixtures.createBin(), 3);
  await fixtures.addStock(bolt, await fixtures.createBin({warehouseId}), 5);
  const operator = await signIn('operator', {warehouseId});

  const pages = await Promise.all([
    operator.get(`/items?barcode=${bolt.barcode}`),
    manager.get(`/items?barcode=${bolt.barcode}`),
    manager.get('/items?barcode=UNKNOWN'),
    manager.get(`/items?barcode=${nut.barcode}`),
  ]);

  assert.deepEqual(
    pages.map(({data}) =>
      data.flatMap(item => [item.sku, item.onHand, item.averageCost]),
    ),
    [[bolt.sku, 5, undefined], [bolt.sku, 3, 2], [], [nut.sku, 0, 0]],
  );
});
