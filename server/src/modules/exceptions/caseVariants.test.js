import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {
  createExchangeClient,
  listErrorCells,
} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {up as migrateObservations} from '../../../migrations/115_observations.js';

const {db, manager, fixtures, close} = await createTestBackend();
after(close);

test('stored lots that differ in letter case stay apart and become one exception', async () => {
  const [item, otherItem, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'ab77'});
  await fixtures.addStock(otherItem, bin, 1, {lotOrSerial: 'Ab77'});
  // Earlier releases stored the second spelling as a lot of its own.
  await db('lots').insert({itemId: item.id, lotOrSerial: 'AB77'});
  await fixtures.addStock(item, bin, 2, {lotOrSerial: 'AB77'});

  await migrateObservations(db);
  await migrateObservations(db);

  const {data: exceptions} = await manager.get('/stock-exceptions');
  assert.deepEqual(
    exceptions.map(({kind, itemId, lotOrSerial, details, actions}) => [
      kind,
      itemId,
      lotOrSerial,
      details.otherCode,
      actions,
    ]),
    [['caseVariant', item.id, 'AB77', 'ab77', ['review']]],
  );
  assert.deepEqual(await fixtures.getBalances(item), {
    [`${bin.code}/ab77`]: 1,
    [`${bin.code}/AB77`]: 2,
  });
});

test('holds, traces, expiry corrections and rentals find a code in another letter case', async () => {
  const {createUnit, getUnit} = createRentalFixtures({manager, fixtures});
  const {itemId} = await createUnit('sn-4x');
  const stock = {itemId, lotOrSerial: 'SN-4X'};
  const query = new URLSearchParams(stock);
  const body = {...stock, reason: 'Recall'};

  for (const path of [
    '/lots/hold',
    '/lots/release',
    '/trace/hold',
    '/trace/release',
  ]) {
    assert.equal((await manager.post(path, body)).changedCount, 1, path);
  }
  await manager.post('/lots/expiry', {...body, expiryDate: '2090-01-31'});

  const {lots} = await manager.get(`/trace?${query}`);
  assert.deepEqual(
    lots.map(lot => [lot.lotOrSerial, lot.expiryDate]),
    [['sn-4x', '2090-01-31']],
  );
  assert.notDeepEqual((await manager.get(`/lots/history?${query}`)).data, []);
  assert.equal((await getUnit({serial: 'SN-4X'})).serial, 'sn-4x');
});

test('a stock file in another letter case corrects its lot instead of adding to it', async () => {
  const [item, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  const importLots = (...rows) =>
    createExchangeClient(manager).importCsv(
      'stock',
      ['sku,bin,lot,qty', ...rows.map(row => `${item.sku},${bin.code},${row}`)],
      {otherStock: 'keep'},
    );
  assert.deepEqual(listErrorCells(await importLots('cd1,5', 'CD1,5')), [
    '3:sku',
  ]);

  await importLots('cd1,5');
  await importLots('CD1,6');

  assert.deepEqual(await fixtures.getBalances(item), {[`${bin.code}/cd1`]: 6});
});
