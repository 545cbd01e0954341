import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range, uniq} from 'es-toolkit';
import {assertApiError} from '../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';

const {db, manager, fixtures, close} = await createTestBackend({
  environment: {LOG_LEVEL: 'silent'},
});
after(close);

test('while office work holds every connection, devices go on and excess requests get 503', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const transactions = await Promise.all(
    range(db.client.pool.max).map(() => db.transaction()),
  );
  const responses = range(600).map(() =>
    manager.request('GET', `/bins/${bin.id}`),
  );
  try {
    const refusal = await Promise.race(responses);
    await assertApiError(refusal, 503, 'SERVER_BUSY');
    assert.equal(refusal.headers['retry-after'], '5');
    await fixtures.addStock(item, bin, 3);
    const {changes} = await manager.post('/sync', {});
    assert.equal(changes.balances.records[0].qty, 3);
  } finally {
    await Promise.all(transactions.map(trx => trx.commit()));
  }
  const statuses = (await Promise.all(responses)).map(({status}) => status);
  assert.deepEqual(uniq(statuses).sort(), [200, 503]);
});
