import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_JSON_BYTES} from '@aisleworks/domain/common/limits.js';
import {assertApiError} from '../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {anonymous, manager} = backend;
after(backend.close);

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
