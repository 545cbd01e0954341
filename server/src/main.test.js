// Runs the server and the admin CLI as real processes.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {on, once} from 'node:events';
import {readdirSync} from 'node:fs';
import http from 'node:http';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {
  createDatabase,
  dropDatabase,
  getTemporaryDatabaseUrl,
} from '../../dev/testing/database.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import {connectDatabase} from './database/connection.js';
import {migrateDatabase} from './database/migrate.js';

const MIGRATION_NAMES = readdirSync(
  new URL('../migrations', import.meta.url),
).sort();

const backend = await createTestBackend();
const {db, fixtures, mailbox, manager} = backend;
after(backend.close);

function runScript(path, args, environment) {
  const {DATABASE_URL, SMTP_URL, MAIL_FROM} = backend.config;
  return promisify(execFile)(
    process.execPath,
    [fileURLToPath(new URL(path, import.meta.url)), ...args],
    {
      // Another working directory keeps the developer's .env out.
      cwd: tmpdir(),
      env: {DATABASE_URL, SMTP_URL, MAIL_FROM, PORT: '0', ...environment},
    },
  );
}

const runAdmin = (commandLine, environment) =>
  runScript('./cli/main.js', commandLine.split(' '), environment);

async function startServer(context, environment) {
  const completion = runScript('./main.js', [], environment);
  const {child} = completion;
  context.after(() => child.kill('SIGKILL'));
  const logLines = on(createInterface(child.stdout), 'line');

  async function waitForLog(pattern) {
    const {value} = await Promise.race([logLines.next(), completion]);
    return pattern.exec(value[0]) ?? waitForLog(pattern);
  }

  const [url] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  return {
    url,
    waitForLog,
    /** Resolves when the process has exited with code 0. */
    stop() {
      child.kill('SIGTERM');
      return completion;
    },
  };
}

test('processes that start together on an empty database migrate it once, and share sign-in', async context => {
  const environment = {DATABASE_URL: getTemporaryDatabaseUrl()};
  await createDatabase(environment.DATABASE_URL);
  const newDb = connectDatabase(environment.DATABASE_URL);
  context.after(() => newDb.destroy());
  context.after(() => dropDatabase(environment.DATABASE_URL));
  const email = 'owner@aisleworks.test';
  const postJson = ({url}, path, body) =>
    fetch(`${url}/api${path}`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });

  const [firstServer, secondServer] = await Promise.all([
    startServer(context, environment),
    startServer(context, environment),
    runAdmin(
      `create-manager --email ${email} --warehouse Main --time-zone Europe/Berlin`,
      environment,
    ),
  ]);

  assert.deepEqual(
    await newDb('knex_migrations').pluck('name'),
    MIGRATION_NAMES,
  );
  const message = mailbox.waitForMessage(email);
  await postJson(firstServer, '/auth/request', {email});
  await firstServer.stop();
  const response = await postJson(secondServer, '/auth/verify', {
    email,
    code: (await message).code,
  });
  assert.equal((await response.json()).user.role, 'manager');
  await secondServer.stop();
});

test('SIGTERM lets a request on a keep-alive connection finish, closes an unused connection, then exits cleanly', async context => {
  const server = await startServer(context);
  const unusedSocket = connect(new URL(server.url).port, '127.0.0.1');
  context.after(() => unusedSocket.destroy());
  await once(unusedSocket, 'connect');
  const request = http.request(`${server.url}/api/customers`, {
    method: 'POST',
    agent: new http.Agent({keepAlive: true}),
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const completion = server.stop();
  await server.waitForLog(/shutting down/);
  const [response] = await once(
    request.end('{"name":"Last customer"}'),
    'response',
  );

  assert.equal(response.resume().statusCode, 201);
  await completion;
});

test('migrations that were interrupted run again and keep the data', async () => {
  const item = await fixtures.createItem();
  await db('knex_migrations').delete();
  await db('knex_migrations_lock').update({is_locked: 1});

  await migrateDatabase(db);

  assert.deepEqual(await db('knex_migrations').pluck('name'), MIGRATION_NAMES);
  assert.deepEqual(await manager.get(`/items/${item.id}`), item);
});

test('a mistake on the command line or in the configuration exits with its explanation', async () => {
  await assert.rejects(runScript('./main.js', [], {SMTP_URL: ''}), {
    code: 1,
    stderr: /could not start.*SMTP_URL: Set it/s,
  });
  for (const [commandLine, stderr] of [
    ['unknown', /Usage:.*create-manager --email/s],
    [
      'create-manager --email a@aisleworks.test --warehouse W --time-zone Nowhere',
      /time-zone: Enter a time zone/,
    ],
    [
      `create-manager --email ${manager.user.email} --warehouse W --time-zone UTC`,
      /already in use/,
    ],
  ]) {
    await assert.rejects(runAdmin(commandLine), {code: 1, stderr});
  }
  assert.equal((await manager.get('/warehouses')).data.length, 1);
});

test('send-test-mail delivers over SMTP', async () => {
  await runAdmin('send-test-mail --email admin@aisleworks.test');
  const {to, subject} = mailbox.messages.at(-1);
  assert.deepEqual(
    [to, subject],
    ['admin@aisleworks.test', 'Aisleworks test mail'],
  );
});

test('verify-ledger fails only while a balance differs from the ledger', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, await fixtures.createBin(), 5);
  await db('stock_balances').increment('qty');
  await assert.rejects(runAdmin('verify-ledger'), {
    code: 1,
    stdout: new RegExp(item.id),
  });
  await db('stock_balances').decrement('qty');
  assert.match((await runAdmin('verify-ledger')).stdout, /0 differences/);
});
