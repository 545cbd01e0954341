import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {uniq} from 'es-toolkit';
import {createBadgeHolder} from '../../../dev/testing/badgeFixtures.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import TestDevice from '../../../dev/testing/TestDevice.js';
import {enrolDevice, signInWithBadge} from '../badges/badgeActions.js';
import {updateIdleLock} from '../badges/idleLock.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const backend = await createTestBackend();
after(backend.close);
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const bin = await fixtures.createBin();

const getAuth = device => device.services.store.getState().auth;
const switchUser = (device, {credentials}, overrides) =>
  device.dispatch(signInWithBadge({...credentials, ...overrides}));

/** Returns a locked, enrolled device on which each of `holders` has signed in online. */
async function createSharedDevice(...holders) {
  const device = await new TestDevice(serverUrl).restartApp();
  await device.signIn(await backend.signIn('manager'));
  await device.dispatch(enrolDevice({name: 'Handheld'}));
  for (const holder of holders) {
    await switchUser(device, holder);
    await device.runSync();
  }
  device.signOut();
  await device.runSync();
  await device.services.flushSlice('auth');
  return device;
}

async function confirmAdjustment(device, item) {
  const entry = await device.confirmTransaction({
    type: 'adjust',
    reason: 'Found',
    lines: [{itemId: item.id, toBinId: bin.id, qty: 1}],
  });
  return entry.transaction.id;
}

test('users switch offline, download nothing again and stay the authors of their work', async () => {
  const item = await fixtures.createItem();
  const holders = [
    await createBadgeHolder(manager),
    await createBadgeHolder(manager, {
      role: 'rental',
      additionalRoles: ['production'],
    }),
  ];
  const device = await createSharedDevice(...holders);
  await device.restartApp();
  device.setOffline(true);
  const ids = [];
  for (const holder of holders) {
    await switchUser(device, holder);
    ids.push(await confirmAdjustment(device, item));
  }
  assert.equal(device.getQty(item, bin), 2);
  await assert.rejects(switchUser(device, await createBadgeHolder(manager)), {
    code: 'BADGE_NEEDS_CONNECTION',
  });

  const resets = [];
  device.interceptRequest = async (forwardRequest, {url}) => {
    const body = await forwardRequest();
    resets.push(...(url === '/sync' ? [body.reset] : []));
    return body;
  };
  await switchUser(device, holders[0]);
  await device.runSync();
  assert.deepEqual(uniq(resets), [false]);
  for (const [index, id] of ids.entries()) {
    assert.equal(
      (await manager.get(`/stock-txns/${id}`)).userId,
      holders[index].user.id,
    );
  }
});

test('a locked device without open work holds no code, PIN or readable token', async () => {
  const holder = await createBadgeHolder(manager);
  const device = await createSharedDevice();
  await switchUser(device, holder);
  const {token} = getAuth(device);
  device.setOffline(true);
  device.signOut();
  await device.runSync();
  await device.services.flushSlice('auth');
  await device.restartApp();
  const storedText = JSON.stringify(device.services.store.getState());
  for (const secret of [token, ...Object.values(holder.credentials)]) {
    assert.ok(!storedText.includes(secret));
  }
  await switchUser(device, holder);
  assert.equal(getAuth(device).token, token);
});

test('wrong PINs are counted across restarts, and an online sign-in ends the lock-out', async () => {
  const holder = await createBadgeHolder(manager);
  const device = await createSharedDevice(holder);
  device.setOffline(true);
  for (const code of [...Array(4).fill('WRONG_PIN'), 'BADGE_LOCKED_OFFLINE']) {
    await assert.rejects(switchUser(device, holder, {pin: '0000'}), {code});
    await device.restartApp();
  }
  await assert.rejects(switchUser(device, holder), {
    code: 'BADGE_LOCKED_OFFLINE',
  });
  device.interceptRequest = forwardRequest => forwardRequest({timeout: 0});
  await switchUser(device, holder);
  device.setOffline(true);
  await switchUser(device, holder);
  assert.equal(getAuth(device).user.id, holder.user.id);
});

test('an offline sign-in does not extend the 7 days', async () => {
  const holder = await createBadgeHolder(manager);
  const device = await createSharedDevice(holder);
  device.setOffline(true);
  device.clockErrorMs = 6.9 * DAY_MS;
  await switchUser(device, holder);
  device.clockErrorMs = 7.1 * DAY_MS;
  await assert.rejects(switchUser(device, holder), {
    code: 'BADGE_NEEDS_CONNECTION',
  });
});

for (const [subject, revokeAccess] of Object.entries({
  badge: ({user}) => manager.delete(`/users/${user.id}/badge`),
  user: ({user}) =>
    manager.patch(`/users/${user.id}`, {version: 1, active: false}),
  device: (holder, {id}) => manager.post(`/device-enrolments/${id}/revoke`),
})) {
  test(`a sync removes a revoked ${subject}, whose unsent work goes to the managers`, async () => {
    const item = await fixtures.createItem();
    const holder = await createBadgeHolder(manager);
    const device = await createSharedDevice(holder);
    device.setOffline(true);
    await switchUser(device, holder);
    const id = await confirmAdjustment(device, item);
    await revokeAccess(holder, getAuth(device).enrolment);
    device.setOffline(false);
    await device.runSync();

    const {token, badges, endedSessions, enrolment} = getAuth(device);
    assert.deepEqual(
      [token, badges, endedSessions, device.openEntries, enrolment === null],
      [null, [], [], [], subject === 'device'],
    );
    const {userId, actions} = (
      await manager.get('/stock-exceptions')
    ).data.find(({txnId}) => txnId === id);
    assert.deepEqual([userId, actions], [holder.user.id, ['post', 'review']]);
  });
}

test("work done by a manager's badge is not sent with their e-mail session", async () => {
  const item = await fixtures.createItem({unitCost: 600});
  const email = 'deputy@aisleworks.test';
  const holder = await createBadgeHolder(manager, {role: 'manager', email});
  const device = await createSharedDevice(holder);
  await switchUser(device, holder);
  await confirmAdjustment(device, item);
  device.signOut();
  await device.signIn(await backend.signIn('manager', {email}));
  assert.deepEqual(
    device.openEntries.map(entry => entry.syncState),
    ['awaitingApproval'],
  );
});

test('a device locks 5 minutes after the last input, also across a restart', async () => {
  const device = await createSharedDevice();
  await switchUser(device, await createBadgeHolder(manager));
  for (const [minutes, hasInput, isLockExpected] of [
    [0, false, false],
    [4, true, false],
    [8, false, false],
    [9.5, true, true],
  ]) {
    await device.services.flushSlice('auth');
    await device.restartApp();
    device.clockErrorMs = minutes * MINUTE_MS;
    device.dispatch(updateIdleLock({hasInput}));
    assert.equal(getAuth(device).token === null, isLockExpected);
  }
});
