import assert from 'node:assert/strict';
import {v7 as createUuid} from 'uuid';
import {assertApiError} from './assertApiError.js';
import {waitUntilResolved} from './waitUntilResolved.js';

export function assertUnavailable(pendingResponse) {
  return assertApiError(pendingResponse, 503, 'DATABASE_UNAVAILABLE');
}

/** Returns checks of a database outage. Like a device, they keep sending one transaction through the API `client`. */
export async function createOutageChecks(client, fixtures) {
  const item = await fixtures.createItem();
  const transaction = {
    id: createUuid(),
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: (await fixtures.getBin('RECEIVING')).id,
    qty: 1,
  };
  const sendBatch = () =>
    client.request('POST', '/stock-txns/batch', {transactions: [transaction]});

  return {
    sendBatch,

    assertOutage: () =>
      Promise.all(
        [
          sendBatch(),
          client.request('POST', '/stock-txns', transaction),
          client.request('GET', '/health'),
        ].map(assertUnavailable),
      ),

    /** Asserts that the transaction gets only 503 until it is posted, once, and that health returns. */
    async assertRecovery(timeoutMs) {
      const {body} = await waitUntilResolved(async () => {
        const response = await sendBatch();
        assert.notEqual(response.status, 503);
        return response;
      }, timeoutMs);
      assert.ok(body.results?.[0].status <= 201, JSON.stringify(body));
      await waitUntilResolved(() => client.get('/health'), timeoutMs);
      assert.equal(await fixtures.getOnHand(item), 1);
    },
  };
}
