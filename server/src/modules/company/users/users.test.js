import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

test('e-mail addresses are unique whatever their case', async () => {
  await manager.post('/users', {email: ' Ada@Aisleworks.test ', role: 'sales'});
  const {details} = await assertApiError(
    manager.request('POST', '/users', {
      email: 'ADA@aisleworks.test',
      role: 'rental',
    }),
    409,
    'DUPLICATE',
  );
  assert.equal(details.field, 'email');
});

test('a change of role or warehouse applies to the next request', async () => {
  const client = await backend.signIn('production');
  const warehouse = await fixtures.createWarehouse();
  await assertApiError(client.request('GET', '/users'), 403, 'MANAGER_ONLY');
  await assertApiError(client.request('GET', '/customers'), 403, 'FORBIDDEN');

  await manager.patch(`/users/${client.user.id}`, {
    version: 1,
    role: 'sales',
    warehouseId: warehouse.id,
  });

  assert.equal((await client.request('GET', '/customers')).status, 200);
  await assertApiError(
    client.request('GET', `/bins?warehouseId=${backend.warehouseId}`),
    403,
    'OTHER_WAREHOUSE',
  );
});

test('the last manager cannot be demoted, deactivated or deleted', async () => {
  const url = `/users/${manager.user.id}`;
  for (const [method, body] of [
    ['PATCH', {version: 1, role: 'operator'}],
    ['PATCH', {version: 1, active: false}],
    ['DELETE'],
  ]) {
    await assertApiError(
      manager.request(method, url, body),
      409,
      'LAST_MANAGER',
    );
  }
});

test('one manager remains when two resign concurrently', async context => {
  const ownBackend = await createTestBackend();
  context.after(ownBackend.close);
  const clients = [
    ownBackend.manager,
    await ownBackend.signIn('manager', {email: 'second@aisleworks.test'}),
  ];
  const responses = await Promise.all(
    clients.map(client =>
      client.request('PATCH', `/users/${client.user.id}`, {
        version: 1,
        role: 'sales',
      }),
    ),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409]);
});

test('only a user without recorded work can be deleted', async () => {
  const [idle, operator] = [
    await backend.signIn('rental'),
    await backend.signIn('operator'),
  ];
  const reviewer = await backend.signIn('manager', {
    email: 'reviewer@aisleworks.test',
  });
  const {id} = await operator.post('/discarded-stock-txns', {
    id: crypto.randomUUID(),
    type: 'transfer',
  });
  await reviewer.post(`/discarded-stock-txns/${id}/review`);

  await manager.delete(`/users/${idle.user.id}`);

  await assertApiError(idle.request('GET', '/items'), 401, 'UNAUTHENTICATED');
  for (const {user} of [operator, reviewer]) {
    await assertApiError(
      manager.request('DELETE', `/users/${user.id}`),
      409,
      'USER_HAS_HISTORY',
    );
  }
});
