import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

async function listAllPages(path, query) {
  const records = [];
  let cursor = '';
  do {
    const page = await manager.get(
      `${path}?${new URLSearchParams({limit: 2, cursor, ...query})}`,
    );
    records.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}

test('of two concurrent edits one is stale, and the history records the other', async () => {
  const url = `/customers/${(await fixtures.createCustomer({name: 'Old'})).id}`;

  const responses = await Promise.all(
    ['First', 'Second'].map(name =>
      manager.request('PATCH', url, {version: 1, name}),
    ),
  );

  const [savedResponse, staleResponse] = responses.sort(
    (left, right) => left.status - right.status,
  );
  const {details} = await assertApiError(staleResponse, 409, 'STALE_VERSION');
  assert.equal(details.currentVersion, 2);
  const {data: entries} = await manager.get(`${url}/history`);
  assert.deepEqual(
    entries.map(({version, userName, changes}) => [version, userName, changes]),
    [
      [
        2,
        manager.user.name,
        [{field: 'name', oldValue: 'Old', newValue: savedResponse.body.name}],
      ],
      [1, manager.user.name, []],
    ],
  );
});

test('an edit keeps absent fields and clears blank ones', async () => {
  const {id} = await fixtures.createSupplier({
    phone: '555 0100',
    address: {city: 'Malmö'},
  });
  const {phone, address} = await manager.patch(`/suppliers/${id}`, {
    version: 1,
    phone: ' ',
  });
  assert.deepEqual([phone, address], [null, {city: 'Malmö'}]);
});

test('a repeated create with the same id returns the first record', async () => {
  const input = {id: crypto.randomUUID(), name: 'Repeated'};
  const createdRecord = await manager.post('/suppliers', input);
  const {status, body} = await manager.request('POST', '/suppliers', input);
  assert.deepEqual([status, body], [200, createdRecord]);
});

test('PUT by externalId creates once, and adds a version only for a change', async () => {
  const putCustomer = (externalId, name) =>
    manager.request(
      'PUT',
      `/customers/external/${encodeURIComponent(externalId)}`,
      {name},
    );
  const responses = await Promise.all([
    putCustomer('qb/00123', 'Acme'),
    putCustomer('qb/00123', 'Acme'),
  ]);
  assert.deepEqual(
    responses.map(({status, body}) => [status, body.version]).sort(),
    [
      [200, 1],
      [201, 1],
    ],
  );

  const {body} = await putCustomer('qb/00123', 'Acme Ltd');

  assert.deepEqual([body.id, body.version], [responses[0].body.id, 2]);
  assert.equal((await putCustomer('QB/00123', 'Other')).status, 201);
  await assertApiError(
    manager.request('POST', '/customers', {
      name: 'Copy',
      externalId: 'qb/00123',
    }),
    409,
    'DUPLICATE',
  );
});

test('pages return each record once when the sort values are equal', async () => {
  const customers = await Promise.all(
    Array.from({length: 5}, () => fixtures.createCustomer({name: 'Paged'})),
  );
  const listedRecords = await listAllPages('/customers', {search: 'paged'});
  assert.deepEqual(
    listedRecords.map(({id}) => id),
    customers.map(({id}) => id).sort(),
  );
});

test('a search matches every word literally, ignoring case and accents', async () => {
  for (const name of ['José & Sons', '100% Cotton', "O'Neil_Tools?", 'A\\B']) {
    await fixtures.createSupplier({name});
  }
  for (const [search, expectedNames] of [
    ['sons JOSE', ['José & Sons']],
    ['sons cotton', []],
    ['%', ['100% Cotton']],
    ["_ ' ?", ["O'Neil_Tools?"]],
    ['\\', ['A\\B']],
  ]) {
    assert.deepEqual(
      (await listAllPages('/suppliers', {search})).map(({name}) => name),
      expectedNames,
    );
  }
});

test('invalid list parameters and ids get a 422', async () => {
  for (const path of [
    '/customers?limit=1001',
    '/customers?cursor=x',
    '/customers/1',
  ]) {
    await assertApiError(manager.request('GET', path), 422, 'INVALID_VALUES');
  }
});

test("another list's cursor gets a 422", async () => {
  const {nextCursor} = await manager.get('/bins?limit=1');
  await assertApiError(
    manager.request('GET', `/purchase-orders?cursor=${nextCursor}`),
    422,
    'INVALID_VALUES',
  );
});

test('a deleted supplier stays on its orders, and takes new ones after a restore', async () => {
  const lines = [{itemId: (await fixtures.createItem()).id, qtyOrdered: 1}];
  const {id, supplierId, supplierName} =
    await fixtures.createPurchaseOrder(lines);
  const tryOrder = () =>
    manager.request('POST', '/purchase-orders', {supplierId, lines});

  await manager.delete(`/suppliers/${supplierId}`);

  assert.equal(
    (await manager.get(`/purchase-orders/${id}`)).supplierName,
    supplierName,
  );
  await assertApiError(tryOrder(), 422, 'DELETED_REFERENCE');
  await manager.post(`/suppliers/${supplierId}/restore`);
  assert.equal((await tryOrder()).status, 201);
});
