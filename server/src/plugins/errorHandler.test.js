import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createError} from '@aisleworks/domain/common/errors.js';
import Fastify from 'fastify';
import {sendError} from './errorHandler.js';

/** Returns the response to `error`, unless the client has disconnected, and the codes of the logged errors. */
async function injectError(error, {isDisconnected = false} = {}) {
  const loggedCodes = [];
  const stream = {write: line => loggedCodes.push(JSON.parse(line).code)};
  const app = Fastify({logger: {level: 'error', stream}});
  app.get('/', (request, reply) => {
    if (isDisconnected) {
      reply.raw.destroy();
    }
    sendError(error, request, reply);
  });
  const [{value: response}] = await Promise.allSettled([app.inject('/')]);
  return {response, loggedCodes};
}

test('a lock timeout is not reported as a database outage', async () => {
  const {response} = await injectError(
    Object.assign(new Error('Lock wait timeout exceeded'), {
      code: 'ER_LOCK_WAIT_TIMEOUT',
    }),
  );
  assert.deepEqual(
    [
      response.statusCode,
      response.json().code,
      response.headers['retry-after'],
    ],
    [503, 'RECORD_LOCKED', '5'],
  );
});

test('SERVER_BUSY is logged as an error only while the client is connected', async () => {
  for (const [isDisconnected, expectedCodes] of [
    [false, ['SERVER_BUSY']],
    [true, []],
  ]) {
    const {loggedCodes} = await injectError(createError('SERVER_BUSY'), {
      isDisconnected,
    });
    assert.deepEqual(loggedCodes, expectedCodes);
  }
});
