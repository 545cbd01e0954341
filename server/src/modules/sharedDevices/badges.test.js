import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {listRoles} from '@aisleworks/domain/common/roles.js';
import {parseBadgeCode} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {countBy, range} from 'es-toolkit';
import {createApiClient} from '../../../../dev/testing/apiClient.js';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createBadgeHolder} from '../../../../dev/testing/badgeFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager, anonymous, fixtures, db} = backend;

const createEnrolment = input =>
  manager.post('/device-enrolments', {name: 'Handheld', ...input});
const enrolment = await createEnrolment();
const requestSession = (credentials, {deviceToken} = enrolment) =>
  anonymous.request('POST', '/auth/badge', {deviceToken, ...credentials});

async function createBadgeClient(credentials, device) {
  const {status, body} = await requestSession(credentials, device);
  assert.equal(status, 200);
  return createApiClient(backend.app, body);
}

test('a badge works only on an enrolled device of its warehouse, and is stored as hashes', async () => {
  const {user, credentials} = await createBadgeHolder(manager);
  assert.equal(
    parseBadgeCode(`]C0${credentials.code.toLowerCase()}`),
    credentials.code,
  );
  const client = await createBadgeClient(credentials);
  assert.deepEqual([client.user.id, client.user.email], [user.id, null]);
  await assertApiError(
    requestSession(credentials, {deviceToken: manager.token}),
    403,
    'DEVICE_NOT_ENROLLED',
  );
  const otherDevice = await createEnrolment({
    warehouseId: (await fixtures.createWarehouse()).id,
  });
  await assertApiError(
    requestSession(credentials, otherDevice),
    403,
    'BADGE_NOT_VALID',
  );
  const storedText = JSON.stringify(
    await Promise.all(
      ['badges', 'device_enrolments', 'auth_tokens', 'record_history'].map(
        table => db(table),
      ),
    ),
  );
  for (const secret of [
    credentials.code,
    credentials.pin,
    enrolment.deviceToken,
    client.token,
  ]) {
    assert.ok(!storedText.includes(secret));
  }
});

test("a manager's badge has floor roles only, and does not renew an e-mail session", async () => {
  const pin = '5820';
  const {code} = await manager.post(`/users/${manager.user.id}/badge`, {pin});
  const client = await createBadgeClient({
    code,
    pin,
    previousToken: manager.token,
  });
  assert.notEqual(client.token, manager.token);
  assert.deepEqual(listRoles(client.user), [
    'operator',
    'production',
    'rental',
    'supervisor',
  ]);
  for (const path of [
    '/device-enrolments',
    '/valuation',
    '/suppliers',
    '/quotes',
  ]) {
    assert.equal((await client.request('GET', path)).status, 403, path);
  }
  const {id} = await fixtures.createItem({unitCost: 7});
  assert.equal((await client.get(`/items/${id}`)).unitCost, undefined);
  const {body} = await client.request('GET', '/sync', undefined, {
    'x-warehouse-id': (await fixtures.createWarehouse()).id,
  });
  assert.equal(body.user.warehouseId, backend.warehouseId);
  assert.equal(
    (await createBadgeClient({code, pin, previousToken: client.token})).token,
    client.token,
  );
});

test('five wrong PINs lock a badge, also when concurrent, until a manager unlocks it', async () => {
  const {user, credentials} = await createBadgeHolder(manager);
  const responses = await Promise.all(
    range(8).map(() => requestSession({...credentials, pin: '0000'})),
  );
  assert.deepEqual(
    countBy(responses, ({body}) => body.code),
    {WRONG_PIN: 4, BADGE_LOCKED: 4},
  );
  await assertApiError(requestSession(credentials), 403, 'BADGE_LOCKED');
  assert.equal(
    (await manager.get(`/users/${user.id}/badge`)).badge.isLocked,
    true,
  );
  await manager.post(`/users/${user.id}/badge/unlock`);
  await createBadgeClient(credentials);
});

test('an ended badge session can only report its own work', async () => {
  const {id: warehouseId} = await fixtures.createWarehouse();
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  for (const endAccess of [
    url => manager.delete(`${url}/badge`),
    url => manager.post(`${url}/badge`, {pin: '9051'}),
    url => manager.patch(url, {version: 1, active: false}),
    url => manager.patch(url, {version: 1, role: 'sales'}),
    url => manager.patch(url, {version: 1, warehouseId}),
    (url, {id}) => manager.post(`/device-enrolments/${id}/revoke`),
    (url, {id}) =>
      db('auth_tokens')
        .where({enrolmentId: id})
        .update({createdAt: new Date(Date.now() - 15 * 86_400_000)}),
  ]) {
    const device = await createEnrolment();
    const {user, credentials} = await createBadgeHolder(manager);
    const client = await createBadgeClient(credentials, device);
    await endAccess(`/users/${user.id}`, device);
    const transaction = {
      id: crypto.randomUUID(),
      type: 'adjust',
      reason: 'Found',
      itemId: item.id,
      toBinId: bin.id,
      qty: 1,
    };
    await assertApiError(
      client.tryTransaction(transaction),
      401,
      'UNAUTHENTICATED',
    );
    await client.post('/discarded-stock-txns', {
      ...transaction,
      authorId: manager.user.id,
      authorName: 'Someone else',
    });
    const exception = (await manager.get('/stock-exceptions')).data.find(
      ({txnId}) => txnId === transaction.id,
    );
    const {postedTxnId} = await manager.post(
      `/stock-exceptions/${exception.id}/resolve`,
      {action: 'post'},
    );
    assert.deepEqual(
      [
        exception.details.authorName,
        (await manager.get(`/stock-txns/${postedTxnId}`)).userId,
      ],
      [user.name, user.id],
    );
  }
});

test('an API key issues neither badges nor enrolments', async () => {
  const apiKey = createApiClient(
    backend.app,
    await manager.post('/api-keys', {name: 'Key', role: 'manager'}),
  );
  const {user} = await createBadgeHolder(manager);
  for (const path of [
    '/device-enrolments',
    `/users/${user.id}/badge`,
    `/users/${user.id}/badge/unlock`,
  ]) {
    await assertApiError(
      apiKey.request('POST', path, {name: 'Handheld', pin: '9051'}),
      403,
      'PERSON_REQUIRED',
    );
  }
});

test('a user needs an address or a name, and a manager an address', async () => {
  for (const input of [{role: 'operator'}, {role: 'manager', name: 'Ann'}]) {
    await assertApiError(
      manager.request('POST', '/users', input),
      422,
      'INVALID_VALUES',
    );
  }
});

test("a supervisor's badge approves only others' adjustments", async () => {
  const [operator, supervisor] = [
    await createBadgeHolder(manager),
    await createBadgeHolder(manager, {additionalRoles: ['supervisor']}),
  ];
  const client = await createBadgeClient(operator.credentials);
  const [item, bin] = [
    await fixtures.createItem({unitCost: 600}),
    await fixtures.createBin(),
  ];
  const adjustment = {
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
    qty: 1,
  };
  const othersWork = await client.postTransaction(adjustment);
  const ownWork = await (
    await createBadgeClient(supervisor.credentials)
  ).postTransaction(adjustment);
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const overReceipt = await client.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 5,
    requestApproval: true,
  });
  const requestApproval = ({id}, credentials) =>
    client.request('POST', `/stock-txns/${id}/badge-approval`, {
      ...credentials,
      deviceToken: enrolment.deviceToken,
    });

  await assertApiError(
    requestApproval(othersWork, operator.credentials),
    403,
    'SUPERVISOR_REQUIRED',
  );
  await assertApiError(
    requestApproval(othersWork, {...supervisor.credentials, pin: '0000'}),
    400,
    'WRONG_PIN',
  );
  await assertApiError(
    requestApproval(ownWork, supervisor.credentials),
    403,
    'OWN_WORK',
  );
  await assertApiError(
    requestApproval(overReceipt, supervisor.credentials),
    403,
    'MANAGER_ONLY',
  );
  assert.equal(
    (await requestApproval(othersWork, supervisor.credentials)).status,
    204,
  );
  const {status, userId} = await manager.get(`/stock-txns/${othersWork.id}`);
  assert.deepEqual([status, userId], ['posted', operator.user.id]);
});
