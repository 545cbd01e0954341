import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {runInTransaction} from '../database/transactions.js';
import {customerRepository} from '../modules/partners/repository.js';
import {saveRecords} from './saveRecords.js';

const {db, manager, fixtures, close} = await createTestBackend();
after(close);

async function searchIds(path, search) {
  const {data} = await manager.get(`${path}?${new URLSearchParams({search})}`);
  return data.map(record => record.id);
}

async function createOrder(customerName, fields) {
  const item = await fixtures.createItem();
  const customer = await fixtures.createCustomer({name: customerName});
  return manager.post('/sales-orders', {
    customerId: customer.id,
    lines: [{itemId: item.id, qtyOrdered: 1}],
    ...fields,
  });
}

test('an item search ignores case, accents and letter variants in any script', async () => {
  for (const [name, search] of [
    ['Crème brûlée torch', 'TORCH brulee'],
    ['Jalapeno', 'JALAPEÑO'],
    ['Straße', 'STRAßE'],
    ['İzmir', 'izmir'],
    ['Σωλήνας', 'ΣΩΛΗΝΑΣ'],
    ['Ґрунт ёлка', 'грунт ЕЛКА'],
    ['שולחנות', 'שולחן'],
    ['برغي ٧٩٣', '793'],
    ['पेंच ८६४', 'पेंच 864'],
    ['キャップ', 'きやつぷ'],
    ['ﾈｼ ＸＹＺ', 'ネシ xyz'],
    ['육각 볼트', '볼트'],
    ['Size ❽', 'size 8'],
    ['100%_\\cotton', '%_\\'],
  ]) {
    const {id} = await fixtures.createItem({name});
    assert.deepEqual(await searchIds('/items', search), [id], search);
  }
});

test('a search follows a rename, and reaches the end of the longest values', async () => {
  const {id, version} = await fixtures.createItem({
    sku: '鋼'.repeat(128),
    name: 'Flange',
  });
  await manager.patch(`/items/${id}`, {version, name: `${'鉄'.repeat(254)}管`});

  assert.deepEqual(await searchIds('/items', 'flange'), []);
  assert.deepEqual(await searchIds('/items', '鉄管'), [id]);
});

test('each word may match the order or its customer, however many customers match', async () => {
  const revisions = range(1001).map(index => ({
    before: null,
    after: {name: `Builders ${index}`, deleted: false},
    user: manager.user,
  }));
  await runInTransaction(db, trx =>
    saveRecords(trx, customerRepository, revisions),
  );
  const {id} = await createOrder('Zenith Builders', {
    customerReference: 'Job-Ä',
  });
  await createOrder('Other', {customerReference: 'Job-B'});

  for (const search of [
    'zenith',
    'builders',
    'job-a',
    'job zenith',
    'builders zen job',
  ]) {
    assert.deepEqual(await searchIds('/sales-orders', search), [id], search);
  }
  assert.deepEqual(await searchIds('/sales-orders', 'zenith job-b'), []);
});

test('a search ignores the case of codes that are stored exactly', async () => {
  const item = await fixtures.createItem({
    tracking: 'serial',
    barcode: 'KX-Bar7',
  });
  const bin = await fixtures.createBin({barcode: 'KX-Bin7'});
  const customer = await fixtures.createCustomer({externalId: 'KX-Ext7'});
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'KX-Ser7'});
  const unit = await manager.post('/rental-units', {
    itemId: item.id,
    serial: 'KX-Ser7',
  });

  for (const [path, search, {id}] of [
    ['/items', 'kx-BAR', item],
    ['/bins', 'kx-BIN', bin],
    ['/customers', 'kx-EXT', customer],
    ['/rental-units', 'kx-SER', unit],
  ]) {
    assert.deepEqual(await searchIds(path, search), [id], path);
  }
});
