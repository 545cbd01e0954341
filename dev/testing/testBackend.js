import assert from 'node:assert/strict';
import {noop} from 'es-toolkit';
import {verifyLedger} from '../../server/src/modules/ledger/queries/verifyLedger.js';
import {createBackend} from './backend.js';
import {acquireDatabase} from './databasePool.js';
import {createFixtures} from './fixtures.js';

/**
 * Creates a backend with `fixtures`, on `options.databaseUrl` or else on an empty database of the pool.
 * `close` fails when a ledger invariant is violated or a response did not match its route's schema.
 */
export async function createTestBackend(options) {
  const {databaseUrl, releaseDatabase = noop} = options?.databaseUrl
    ? options
    : await acquireDatabase();
  const backend = await createBackend({databaseUrl, ...options}).catch(
    async error => {
      await releaseDatabase();
      throw error;
    },
  );
  const schemaViolations = [];

  backend.app.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    const result = schema?.safeParse?.(JSON.parse(JSON.stringify(payload)));
    if (result?.error) {
      schemaViolations.push({
        route: `${request.method} ${request.url}`,
        issue: result.error.issues[0],
      });
    }
    return payload;
  });

  return {
    ...backend,
    fixtures: createFixtures(backend.manager),
    async close() {
      try {
        assert.deepEqual((await verifyLedger(backend.db)).differences, []);
        assert.deepEqual(schemaViolations, []);
      } finally {
        await backend.close().finally(releaseDatabase);
      }
    },
  };
}
