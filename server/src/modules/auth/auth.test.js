import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {MailError} from '../../mailer.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const logLines = [];
const backend = await createTestBackend({
  environment: {LOG_LEVEL: 'debug', TRUST_PROXY: 'true'},
  logStream: {write: line => logLines.push(line)},
});
const {app, anonymous, db, mailbox, manager} = backend;
after(backend.close);

// Mail is sent after the response, so its absence is known only once the background task has ended.
let lastBackgroundTask;
const {runInBackground} = app;
app.runInBackground = (name, task) =>
  runInBackground(name, () => (lastBackgroundTask = task()));

function createAccount() {
  return manager.post('/users', {
    email: `${crypto.randomUUID()}@aisleworks.test`,
    role: 'operator',
  });
}

/** Returns the code that arrived over SMTP, or undefined when no mail was sent. */
async function requestCode(email) {
  const messageCount = mailbox.messages.length;
  const {status} = await anonymous.request('POST', '/auth/request', {email});
  assert.equal(status, 204);
  await lastBackgroundTask;
  return mailbox.messages[messageCount]?.code;
}

const verifyCode = (email, code, headers) =>
  anonymous.request('POST', '/auth/verify', {email, code}, headers);
const assertCodeRefused = (...args) =>
  assertApiError(verifyCode(...args), 400, 'INVALID_SIGN_IN_CODE');
const obtainToken = async email =>
  (await verifyCode(email, await requestCode(email))).body.token;
const sendWithToken = (token, method = 'GET', path = '/items') =>
  anonymous.request(method, path, undefined, {
    authorization: `Bearer ${token}`,
  });
const assertTokenRefused = token =>
  assertApiError(sendWithToken(token), 401, 'UNAUTHENTICATED');

function freezeClock({mock: {timers}}) {
  timers.enable({apis: ['Date'], now: Date.now()});
  return timers;
}

test('a mailed code signs in once, whatever the case of the address', async () => {
  const {id, email} = await createAccount();
  const code = await requestCode(email.toUpperCase());
  assert.equal(mailbox.messages.at(-1).to, email);

  const responses = await Promise.all([
    verifyCode(email, code),
    verifyCode(email, code),
  ]);

  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 400]);
  const {token, user} = responses.find(({status}) => status === 200).body;
  assert.deepEqual(user, {
    id,
    email,
    name: null,
    role: 'operator',
    additionalRoles: [],
    warehouseId: backend.warehouseId,
  });
  assert.equal((await sendWithToken(token)).status, 200);
});

test('an unknown address gets the answers of a known one, and no mail', async () => {
  const {email} = await createAccount();
  await requestCode(email);
  assert.equal(await requestCode('nobody@aisleworks.test'), undefined);
  assert.deepEqual(
    await assertCodeRefused('nobody@aisleworks.test', '1'),
    await assertCodeRefused(email, '1'),
  );
});

test('a code allows five attempts, also when they are concurrent', async () => {
  const {email} = await createAccount();
  for (const [wrongCount, expectedStatus] of [
    [4, 200],
    [5, 400],
  ]) {
    const code = await requestCode(email);
    await Promise.all(
      Array.from({length: wrongCount}, () => assertCodeRefused(email, '1')),
    );
    assert.equal((await verifyCode(email, code)).status, expectedStatus);
  }
});

test('a code expires after 10 minutes, or when a newer one is requested', async context => {
  const clock = freezeClock(context);
  const {email} = await createAccount();
  const replacedCode = await requestCode(email);
  const code = await requestCode(email);
  clock.tick(10 * MINUTE_MS - 1);
  await assertCodeRefused(email, replacedCode);
  assert.equal((await verifyCode(email, code)).status, 200);

  const expiredCode = await requestCode(email);
  clock.tick(10 * MINUTE_MS);
  await assertCodeRefused(email, expiredCode);
});

test('an address gets ten codes in 15 minutes, and the last one stays valid', async context => {
  const clock = freezeClock(context);
  const {email} = await createAccount();
  let code;
  for (let index = 0; index < 10; index += 1) {
    code = await requestCode(email);
  }
  assert.equal(await requestCode(email), undefined);
  assert.equal((await verifyCode(email, code)).status, 200);
  clock.tick(15 * MINUTE_MS);
  assert.match(await requestCode(email), /^\d{8}$/);
});

test('an IP address gets 1,000 sign-in calls in 15 minutes', async context => {
  const clock = freezeClock(context);
  const verifyFrom = forwardedFor =>
    verifyCode('nobody@aisleworks.test', '1', {
      'x-forwarded-for': forwardedFor,
    });
  await db('rate_limits').delete();
  await verifyFrom('192.0.2.1');
  await db('rate_limits').increment('requestCount', 998);

  assert.equal((await verifyFrom('192.0.2.1')).status, 400);
  await assertApiError(verifyFrom('192.0.2.1'), 429, 'RATE_LIMITED');
  await assertApiError(verifyFrom('192.0.2.9, 192.0.2.1'), 429, 'RATE_LIMITED');
  assert.equal((await verifyFrom('192.0.2.2')).status, 400);
  const {headers} = await verifyFrom('192.0.2.1');
  clock.tick((headers['retry-after'] - 1) * 1000);
  assert.equal((await verifyFrom('192.0.2.1')).headers['retry-after'], '1');
  clock.tick(1000);
  assert.equal((await verifyFrom('192.0.2.1')).status, 400);
});

test('a token expires after 30 idle days, and each use extends it', async context => {
  const clock = freezeClock(context);
  const token = await obtainToken((await createAccount()).email);
  for (const [idleDayCount, expectedStatus] of [
    [29, 200],
    [29, 200],
    [31, 401],
  ]) {
    clock.tick(idleDayCount * DAY_MS);
    assert.equal((await sendWithToken(token)).status, expectedStatus);
  }
});

test('signing out revokes one token, and deactivation revokes all for good', async () => {
  const {id, email} = await createAccount();
  const [firstToken, secondToken] = [
    await obtainToken(email),
    await obtainToken(email),
  ];
  await sendWithToken(firstToken, 'POST', '/auth/logout');
  await assertTokenRefused(firstToken);
  assert.equal((await sendWithToken(secondToken)).status, 200);

  const unusedCode = await requestCode(email);
  await manager.patch(`/users/${id}`, {version: 1, active: false});
  await assertCodeRefused(email, unusedCode);
  assert.equal(await requestCode(email), undefined);

  await manager.patch(`/users/${id}`, {version: 2, active: true});
  await assertTokenRefused(secondToken);
  assert.equal((await sendWithToken(await obtainToken(email))).status, 200);
});

test('neither the log nor the database holds a code or a token', async () => {
  const {email} = await createAccount();
  const usedCode = await requestCode(email);
  const {token} = (await verifyCode(email, usedCode)).body;
  await sendWithToken(token);
  const unusedCode = await requestCode(email);

  const storedText = JSON.stringify([
    logLines,
    await db('sign_in_codes'),
    await db('auth_tokens'),
  ]);

  assert.match(storedText, /\/api\/auth\/verify/);
  assert.ok(!storedText.includes(token));
  assert.doesNotMatch(
    storedText,
    new RegExp(`\\b(${usedCode}|${unusedCode})\\b`),
  );
});

test('a token in regular use expires after 90 days, and an API key does not', async context => {
  const clock = freezeClock(context);
  const token = await obtainToken((await createAccount()).email);
  const apiKey = await manager.post('/api-keys', {name: 'Shop', role: 'sales'});
  for (const [dayCount, expectedStatus] of [
    [29, 200],
    [29, 200],
    [29, 200],
    [2, 200],
    [2, 401],
  ]) {
    clock.tick(dayCount * DAY_MS);
    assert.equal((await sendWithToken(token)).status, expectedStatus);
  }
  assert.equal((await sendWithToken(apiKey.token)).status, 200);
});

test('a change of address signs its previous holder out, and a change of name does not', async () => {
  const {id, email} = await createAccount();
  const token = await obtainToken(email);
  const unusedCode = await requestCode(email);
  await manager.patch(`/users/${id}`, {
    version: 1,
    name: 'Ada',
    email: email.toUpperCase(),
  });
  assert.equal((await sendWithToken(token)).status, 200);

  await manager.patch(`/users/${id}`, {version: 2, email: `new-${email}`});

  await assertTokenRefused(token);
  await assertCodeRefused(email, unusedCode);
});

test('managers see a mail server failure until any mail succeeds, and a refused address until its own does', async context => {
  const emails = [];
  for (const reason of ['recipient', 'authentication']) {
    const {email} = await createAccount();
    context.mock.method(
      app.mailer,
      'sendMail',
      () => Promise.reject(new MailError(reason, new Error('Refused'))),
      {times: 1},
    );
    await assert.rejects(requestCode(email), {reason});
    emails.push(email);
  }
  const listFailures = async () =>
    (await manager.get('/mail-status')).failures
      .map(({email, reason}) => [reason, email])
      .sort();

  assert.deepEqual(await listFailures(), [
    ['authentication', emails[1]],
    ['recipient', emails[0]],
  ]);
  await requestCode((await createAccount()).email);
  assert.deepEqual(await listFailures(), [['recipient', emails[0]]]);
  await requestCode(emails[0]);
  assert.deepEqual(await listFailures(), []);
});

// Last, because listening starts jobs, which would replace lastBackgroundTask.
test('work that is queued when a token reaches its maximum age posts after the next sign-in', async () => {
  const {fixtures} = backend;
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const operator = await backend.signIn('operator');
  const device = await new TestDevice(
    await app.listen({host: '127.0.0.1', port: 0}),
  ).restartApp();
  await device.signIn(operator);
  await device.confirmTransaction({
    type: 'adjust',
    reason: 'Found',
    lines: [{itemId: item.id, toBinId: bin.id, qty: 3}],
  });
  await db('auth_tokens')
    .where({userId: operator.user.id})
    .update({createdAt: new Date(Date.now() - 91 * DAY_MS)});

  await Promise.allSettled([device.runSync()]);
  assert.deepEqual(await fixtures.getBalances(item), {});
  await device.signIn(await backend.signIn('operator'));
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 3});
});
