import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const tryCreate = input =>
  manager.request('POST', '/items', {name: 'Part', ...input});

async function findSkus(query) {
  return (await manager.get(`/items?${new URLSearchParams(query)}`)).data.map(
    item => item.sku,
  );
}

test('SKUs ignore case, but not accents or leading zeros', async () => {
  for (const sku of ['josé', 'jose', '007', '7']) {
    await fixtures.createItem({sku});
    assert.deepEqual(await findSkus({sku: sku.toUpperCase()}), [sku]);
  }
  await assertApiError(tryCreate({sku: ' JOSÉ '}), 409, 'DUPLICATE');
});

test('barcodes are exact', async () => {
  for (const barcode of ['00123', '123', 'abc', 'ABC']) {
    const {sku} = await fixtures.createItem({barcode});
    assert.deepEqual(await findSkus({barcode}), [sku]);
  }
});

test('a barcode is unique across items, their extra barcodes and bins', async () => {
  const bin = await fixtures.createBin();
  const item = await fixtures.createItem({
    barcodes: [{barcode: 'CASE-12', packQty: 12}],
  });
  for (const barcode of [bin.barcode, item.barcode, 'CASE-12']) {
    await assertApiError(
      tryCreate({sku: 'NEW', barcode}),
      409,
      'DUPLICATE_BARCODE',
    );
    await assertApiError(
      tryCreate({sku: 'NEW', barcodes: [{barcode}]}),
      409,
      'DUPLICATE_BARCODE',
    );
  }
  const responses = await Promise.all([
    tryCreate({sku: 'RACE'}),
    manager.request('POST', '/bins', {code: 'RACE'}),
  ]);
  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
});

test('stock history locks tracking and unit, and makes a deletion soft', async () => {
  const item = await fixtures.createItem();
  const url = `/items/${item.id}`;
  const {version} = await manager.patch(url, {version: 1, uom: 'KG'});
  await fixtures.addStock(item, await fixtures.createBin(), 2.5);
  for (const changes of [{uom: 'EA'}, {tracking: 'lot'}]) {
    await assertApiError(
      manager.request('PATCH', url, {version, ...changes}),
      409,
      'ITEM_HAS_HISTORY',
    );
  }

  await manager.delete(url);

  const {deleted, onHand} = await manager.get(url);
  assert.deepEqual([deleted, onHand], [true, 2.5]);
  assert.deepEqual(await findSkus({search: item.sku}), []);
  assert.deepEqual(await findSkus({deleted: true}), [item.sku]);
  const {error} = await assertApiError(
    tryCreate({sku: item.sku}),
    409,
    'DUPLICATE_OF_DELETED',
  );
  assert.match(error, /Restore/);
});

test('an unused item is deleted for good, which frees its codes', async () => {
  const input = {sku: 'TYPO', barcodes: [{barcode: 'TYPO-CASE'}]};
  const {id} = await fixtures.createItem(input);
  await manager.delete(`/items/${id}`);
  await assertApiError(
    manager.request('GET', `/items/${id}`),
    404,
    'NOT_FOUND',
  );
  assert.equal((await tryCreate(input)).status, 201);
});

test('costs and prices are hidden by role, in the history too', async () => {
  const url = `/items/${(await fixtures.createItem()).id}`;
  await manager.patch(url, {version: 1, unitCost: 1.5, unitPrice: 4});
  for (const [role, expectedFields] of Object.entries({
    operator: [],
    sales: ['unitPrice'],
    manager: ['unitCost', 'unitPrice'],
  })) {
    const client = await backend.signIn(role);
    const [{changes}] = (await client.get(`${url}/history`)).data;
    assert.deepEqual(
      Object.keys(await client.get(url)).filter(field =>
        field.startsWith('unit'),
      ),
      expectedFields,
    );
    assert.deepEqual(
      changes.map(change => change.field),
      expectedFields,
    );
  }
});
