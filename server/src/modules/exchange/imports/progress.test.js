import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {getProgress, runWithProgress} from './progress.js';

const {db, close} = await createTestBackend();
after(close);

test('an import continues while blocked scans hold every connection', async context => {
  const id = randomUUID();
  const transactions = await Promise.all(
    range(db.client.pool.max).map(() => db.transaction()),
  );
  context.mock.timers.enable({apis: ['Date'], now: Date.now()});
  await runWithProgress(db, id, async onProgress => {
    context.mock.timers.tick(1000);
    try {
      await onProgress('saving', 0.5);
    } finally {
      await Promise.all(transactions.map(trx => trx.commit()));
    }
  });
  assert.deepEqual(await getProgress(db, id), {phase: null, percent: 0});
});
