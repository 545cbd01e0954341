import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createApiClient} from '../../../../../dev/testing/apiClient.js';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {up as migrateKeyOwners} from '../../../../migrations/120_mail_and_key_owners.js';

const {app, db, manager, signIn, close} = await createTestBackend();
after(close);

const createManager = (name = crypto.randomUUID()) =>
  signIn('manager', {name, email: `${crypto.randomUUID()}@aisleworks.test`});

async function createKeyClient(owner, name = 'Shop') {
  const apiKey = await owner.post('/api-keys', {name, role: 'manager'});
  return createApiClient(app, {token: apiKey.token, user: apiKey});
}

const readStatus = async client =>
  (await client.request('GET', '/items')).status;

test('a manager key manages staff, but neither keys nor managers', async () => {
  const client = await createKeyClient(manager);
  const otherManager = (await createManager()).user;
  const operator = await client.post('/users', {
    email: 'new@aisleworks.test',
    role: 'operator',
  });
  for (const request of [
    ['POST', '/api-keys', {name: 'Second', role: 'sales'}],
    ['POST', `/api-keys/${client.user.id}/revoke`],
    ['POST', `/api-keys/${client.user.id}/take-over`],
    ['POST', '/users', {email: 'other@aisleworks.test', role: 'manager'}],
    ['PATCH', `/users/${operator.id}`, {version: 1, role: 'manager'}],
    [
      'PATCH',
      `/users/${otherManager.id}`,
      {version: 1, email: 'other@aisleworks.test'},
    ],
    ['PATCH', `/users/${otherManager.id}`, {version: 1, role: 'sales'}],
    ['DELETE', `/users/${otherManager.id}`],
  ]) {
    await assertApiError(client.request(...request), 403, 'PERSON_REQUIRED');
  }
  assert.equal(
    (await client.patch(`/users/${operator.id}`, {version: 1, active: false}))
      .active,
    false,
  );
});

for (const [change, method, body, expectedStatus] of [
  ['deactivating', 'PATCH', {version: 1, active: false}, 401],
  ['demoting', 'PATCH', {version: 1, role: 'sales'}, 401],
  ['deleting', 'DELETE', undefined, 401],
  ['renaming', 'PATCH', {version: 1, name: 'Renamed'}, 200],
]) {
  test(`after ${change} its owner a key gets ${expectedStatus}, and one that was taken over works`, async () => {
    const owner = await createManager();
    const ownedKey = await createKeyClient(owner);
    const transferredKey = await createKeyClient(owner);
    const {ownerName} = await manager.post(
      `/api-keys/${transferredKey.user.id}/take-over`,
    );
    assert.equal(ownerName, manager.user.name);
    const {data} = await manager.get(`/api-keys?ownerId=${owner.user.id}`);
    assert.deepEqual(
      data.map(({id}) => id),
      [ownedKey.user.id],
    );

    await manager.request(method, `/users/${owner.user.id}`, body);

    assert.deepEqual(
      [await readStatus(ownedKey), await readStatus(transferredKey)],
      [expectedStatus, 200],
    );
  });
}

test('the migration finds the person behind a chain of keys, and does not choose among namesakes', async () => {
  const owner = await createManager();
  await createManager('Namesake');
  const clients = [
    await createKeyClient(owner, 'Parent key'),
    await createKeyClient(manager),
    await createKeyClient(await createManager('Namesake')),
  ];
  const ids = clients.map(({user}) => user.id);
  await db('record_history')
    .where({recordId: ids[1]})
    .update({userName: 'Parent key'});
  await db('users').update({ownerId: null});

  await migrateKeyOwners(db);

  assert.deepEqual(
    await db('users').whereIn('id', ids).orderBy('id').pluck('ownerId'),
    [owner.user.id, owner.user.id, null],
  );
});
