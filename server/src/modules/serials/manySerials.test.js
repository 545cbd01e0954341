import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {inRange, pickBy, range} from 'es-toolkit';
import {countRowsRead} from '../../../../dev/testing/countRowsRead.js';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {
  measureSerialRequests,
  stockSerials,
} from '../../../../dev/testing/scale/serialRequests.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {generatePages} from '../../records/paging.js';

const SERIAL_COUNT = 1500;

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);
const stock = await stockSerials(backend, SERIAL_COUNT);

const listSerials = balances => balances.map(balance => balance.lotOrSerial);

test('an item with many serials lists some, says so, and pages through all of them', async () => {
  const {item, getCode} = stock;
  const describeItem = ({onHand, availableQty, hasMoreBalances, balances}) => [
    onHand,
    availableQty,
    hasMoreBalances,
    listSerials(balances),
  ];
  const lookUpCode = async code =>
    describeItem((await manager.get(`/items?barcode=${code}`)).data[0]);
  const figures = [SERIAL_COUNT, SERIAL_COUNT, true];

  assert.deepEqual(await lookUpCode(getCode(1234)), [
    ...figures,
    [getCode(1234)],
  ]);
  assert.deepEqual(await lookUpCode(item.barcode), [
    ...figures,
    range(100).map(getCode),
  ]);
  const serials = [];
  for await (const balances of generatePages(({limit, cursor}) =>
    manager.get(
      `/stock-balances?itemId=${item.id}&limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`,
    ),
  )) {
    serials.push(...listSerials(balances));
  }
  assert.deepEqual(serials, range(SERIAL_COUNT).map(getCode));

  const {id: warehouseId} = await fixtures.createWarehouse();
  await fixtures.addStock(item, await fixtures.createBin({warehouseId}), 1, {
    lotOrSerial: 'ZZ-1',
  });
  const rowCount = await countRowsRead(backend.db, async () =>
    assert.deepEqual(await lookUpCode(`ZZ-1&warehouseId=${warehouseId}`), [
      1,
      1,
      false,
      ['ZZ-1'],
    ]),
  );
  assert.ok(rowCount < 100, `The lookup read ${rowCount} rows`);
  const summary = await manager.get(
    `/items/${item.id}/stock-summary?warehouseId=${warehouseId}`,
  );
  assert.deepEqual(
    [summary.otherBalances.length, summary.hasMoreBalances],
    [100, true],
  );
});

test('no request about one serial reads or returns the others', async () => {
  const costsByName = await measureSerialRequests(backend, stock);
  assert.deepEqual(
    pickBy(
      costsByName,
      cost => !inRange(cost.rowCount, 1, 500) || cost.byteCount > 25_000,
    ),
    {},
  );
});

test('held, expired, quarantined and rented serials cover no reservation', async () => {
  const {item, bin, getCode} = await stockSerials(backend, 10);
  const itemId = item.id;
  const getStock = index => ({itemId, lotOrSerial: getCode(index)});
  const buildLine = index => ({...getStock(index), fromBinId: bin.id, qty: 1});
  const getAvailable = async () =>
    (await manager.get(`/items/${itemId}`)).availableQty;
  await manager.post('/lots/hold', {...getStock(0), reason: 'Recall'});
  await manager.post('/lots/expiry', {
    ...getStock(1),
    expiryDate: '2020-01-01',
    reason: 'Label',
  });
  await manager.post('/rental-units', {itemId, serial: getCode(2)});
  await manager.postTransaction({
    type: 'transfer',
    lines: [
      {...buildLine(3), toBinId: (await fixtures.getBin('QUARANTINE')).id},
    ],
  });
  assert.equal(await getAvailable(), 6);

  await fixtures.createSalesOrder([{itemId, qtyOrdered: 3}]);
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const product = await fixtures.createItem();
  await releaseBom(product, [[item, 1]]);
  const {id: refId} = await releaseWorkOrder(product, 1);
  const {results} = await manager.post('/stock-txns/batch', {
    transactions: [4, 5, 6, 7].map(index => ({
      id: crypto.randomUUID(),
      type: 'issue',
      refId,
      excessConfirmed: true,
      lines: [buildLine(index)],
    })),
  });
  assert.deepEqual(
    results.map(({status, code}) => code ?? status),
    [201, 201, 201, 'STOCK_RESERVED'],
  );

  await manager.post('/lots/release', {...getStock(0), reason: 'Checked'});
  await manager.delete(`/rental-units/${getCode(2)}`);
  assert.equal(await getAvailable(), 2);
});
