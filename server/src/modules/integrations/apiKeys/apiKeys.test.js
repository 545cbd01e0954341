import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createApiClient} from '../../../../../dev/testing/apiClient.js';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {app, db, manager, fixtures, close} = await createTestBackend();
after(close);

async function createKeyClient(role, overrides) {
  const apiKey = await manager.post('/api-keys', {
    name: 'Shop',
    role,
    ...overrides,
  });
  return createApiClient(app, {token: apiKey.token, user: apiKey});
}

test('a key is shown once, stored hashed, and works until it is revoked', async () => {
  const client = await createKeyClient('sales');
  const path = `/api-keys/${client.user.id}`;
  assert.equal((await manager.get(path)).lastUsedAt, null);
  await client.get('/items');
  const storedData = await Promise.all([
    manager.get('/api-keys'),
    db('users'),
    db('auth_tokens'),
    db('record_history'),
  ]);
  assert.ok(!JSON.stringify(storedData).includes(client.token));

  const revokedKey = await manager.post(`${path}/revoke`);
  assert.equal(revokedKey.active, false);
  assert.ok(revokedKey.lastUsedAt >= revokedKey.createdAt);
  await assertApiError(client.request('GET', '/items'), 401, 'UNAUTHENTICATED');
});

test('a key is confined to its role and warehouse', async () => {
  const {id: warehouseId} = await fixtures.createWarehouse();
  const client = await createKeyClient('sales', {warehouseId});
  await assertApiError(
    client.request('POST', '/api-keys', {name: 'Second', role: 'manager'}),
    403,
    'MANAGER_ONLY',
  );
  await assertApiError(
    client.request(
      'GET',
      `/sales-orders?warehouseId=${manager.user.warehouseId}`,
    ),
    403,
    'OTHER_WAREHOUSE',
  );
});

test('people and keys cannot be changed through each other’s routes', async () => {
  const {user} = await createKeyClient('sales');
  await assertApiError(
    manager.request('POST', `/api-keys/${manager.user.id}/revoke`),
    404,
    'NOT_FOUND',
  );
  await assertApiError(
    manager.request('PATCH', `/users/${user.id}`, {active: true, version: 1}),
    404,
    'NOT_FOUND',
  );
});

for (const collection of [
  'customers',
  'suppliers',
  'opportunities',
  'sales-orders',
]) {
  test(`${collection} are created once and updated by externalId`, async () => {
    const client = await createKeyClient('manager');
    const item = await fixtures.createItem();
    const input = {
      name: 'Harbor',
      customerId: (await fixtures.createCustomer()).id,
      lines: [{itemId: item.id, qty: 1, qtyOrdered: 1}],
    };
    const externalId = 'gid://shop/Record/#1';
    const path = `/${collection}/external/${encodeURIComponent(externalId)}`;
    const responses = await Promise.all(
      [1, 2, 3].map(() => client.request('PUT', path, input)),
    );
    assert.deepEqual(
      responses.map(({status}) => status).sort(),
      [200, 200, 201],
    );
    const updatedRecord = await client.put(path, {
      ...input,
      name: 'Changed',
      note: 'Changed',
    });
    assert.deepEqual(
      [
        updatedRecord.id,
        updatedRecord.externalId,
        updatedRecord.version,
        updatedRecord.name ?? updatedRecord.note,
      ],
      [responses[0].body.id, externalId, 2, 'Changed'],
    );
  });
}
