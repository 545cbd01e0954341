import assert from 'node:assert/strict';
import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {after, test} from 'node:test';
import {MAX_JSON_BYTES} from '@aisleworks/domain/common/limits.js';
import {createApiClient} from '../../dev/testing/apiClient.js';
import {assertApiError} from '../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import {createServer} from './createServer.js';
import {connectDatabase} from './database/connection.js';

const backend = await createTestBackend();
const {anonymous, config, manager} = backend;
after(backend.close);

/** Starts a TCP proxy to the test database. `setAvailable(false)` drops current and new connections. */
async function startDatabaseProxy() {
  const url = new URL(config.DATABASE_URL);
  const target = {host: url.hostname, port: url.port || 3306};
  const sockets = [];
  let isAvailable = true;
  const server = net.createServer(socket => {
    sockets.push(socket);
    return isAvailable
      ? pipeline(socket, net.connect(target), socket, () => {})
      : socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    close: () => server.close(),
    setAvailable(value) {
      isAvailable = value;
      sockets.splice(0).forEach(socket => socket.destroy());
    },
  };
}

async function listOperations() {
  const {paths} = await anonymous.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace('/api', ''),
    })),
  );
}

test('a database outage gives 503, and the server recovers by itself', async context => {
  const proxy = await startDatabaseProxy();
  const db = connectDatabase(proxy.url);
  const app = await createServer({
    config: {...config, LOG_LEVEL: 'silent'},
    db,
  });
  context.after(async () => {
    await app.close();
    await db.destroy();
    proxy.close();
  });
  const client = createApiClient(app, manager);
  assert.deepEqual(await client.get('/health'), {status: 'ok'});

  proxy.setAvailable(false);
  for (const request of [
    ['GET', '/health'],
    ['GET', '/items'],
    ['POST', '/auth/verify', {email: manager.user.email, code: '1'}],
  ]) {
    await assertApiError(
      client.request(...request),
      503,
      'DATABASE_UNAVAILABLE',
    );
  }

  proxy.setAvailable(true);
  assert.deepEqual(await client.get('/health'), {status: 'ok'});
});

test('OpenAPI gives each operation a summary and a success response', async () => {
  const operations = await listOperations();
  const undocumentedOperations = operations.filter(
    ({summary, responses}) =>
      !summary || !Object.keys(responses).some(status => status < 300),
  );
  assert.deepEqual(
    undocumentedOperations.map(({path}) => path),
    [],
  );
  const {requestBody} = operations.find(
    ({method, path}) => method === 'POST' && path === '/items',
  );
  assert.deepEqual(requestBody.content['application/json'].schema.required, [
    'sku',
    'name',
  ]);
});

test('only sign-in and the health check work without a token', async () => {
  const publicPaths = [];
  for (const {method, path} of await listOperations()) {
    const {status} = await anonymous.request(
      method,
      path.replace(/{\w+}/g, '1'),
    );
    if (status !== 401) {
      publicPaths.push(path);
    }
  }
  assert.deepEqual(publicPaths.sort(), [
    // These two take an enrolled device's secret in the body.
    '/auth/badge',
    '/auth/device',
    '/auth/request',
    '/auth/verify',
    '/health',
  ]);
});

test('an unreadable request gets an error in the standard form', async () => {
  const postJson = text =>
    manager.request('POST', '/items', text, {
      'content-type': 'application/json',
    });
  await assertApiError(postJson('{"sku":'), 400, 'MALFORMED_REQUEST');
  await assertApiError(
    postJson(' '.repeat(MAX_JSON_BYTES + 1)),
    413,
    'TOO_LARGE',
  );
  await assertApiError(manager.request('GET', '/unknown'), 404, 'NOT_FOUND');
  const {details} = await assertApiError(
    postJson('{"sku":1111}'),
    422,
    'INVALID_VALUES',
  );
  assert.deepEqual(
    details.errors.map(({field}) => field),
    ['sku', 'name'],
  );
});
