import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../dev/testBackend.js';
import {createTransactionChain} from './chainedTransactions.js';
import {isDatabaseUnavailable} from './connection.js';
import {runSql} from './runSql.js';

const {db, close} = await createTestBackend();
after(close);

const insertCounter = (trx, name) => trx('counters').insert({name, value: 0});
const listCounters = prefix =>
  db('counters')
    .where('name', 'like', `${prefix}%`)
    .orderBy('name')
    .pluck('name');

async function getConnectionId(trx) {
  const [{id}] = await runSql(trx, 'SELECT CONNECTION_ID() AS id');
  return id;
}

test('each chained transaction commits or rolls back on its own', async () => {
  const runChainedTransaction = createTransactionChain(db);
  await runChainedTransaction(trx => insertCounter(trx, 'chain1'));
  await assert.rejects(
    runChainedTransaction(async trx => {
      await insertCounter(trx, 'chain2');
      throw new Error('work failed');
    }),
    /work failed/,
  );
  await runChainedTransaction(trx => insertCounter(trx, 'chain3'));

  assert.deepEqual(await listCounters('chain'), ['chain1', 'chain3']);
});

test('a lost connection fails only the transaction that was using it', async () => {
  const runChainedTransaction = createTransactionChain(db);
  await runChainedTransaction(trx => insertCounter(trx, 'lost1'));
  await assert.rejects(
    runChainedTransaction(async trx => {
      await insertCounter(trx, 'lost2');
      await db.raw('KILL ?', [await getConnectionId(trx)]);
    }),
    isDatabaseUnavailable,
  );
  await runChainedTransaction(trx => insertCounter(trx, 'lost3'));

  assert.deepEqual(await listCounters('lost'), ['lost1', 'lost3']);
});
