import assert from 'node:assert/strict';
import {verifyLedger} from '../../server/src/modules/ledger/queries/verifyLedger.js';
import {createBackend} from './backend.js';
import {dropDatabase, getTemporaryDatabaseUrl} from './database.js';
import {createFixtures} from './fixtures.js';

/**
 * Creates a backend on a temporary database, with `fixtures`. `close` drops the database, and fails
 * when a ledger invariant is violated or a response did not match its route's schema.
 */
export async function createTestBackend(options) {
  const databaseUrl = getTemporaryDatabaseUrl();
  const backend = await createBackend({databaseUrl, ...options});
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
        await backend.close();
        await dropDatabase(databaseUrl);
      }
    },
  };
}
