import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {parseStockTransaction} from '@aisleworks/domain/transactions.js';
import {countBy, range} from 'es-toolkit';
import fc from 'fast-check';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {runInTransaction} from '../../database/transactions.js';
import {postStockTransactions} from './posting/postStockTransactions.js';
import {verifyLedger} from './queries/verifyLedger.js';

const backend = await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
const {db, manager, fixtures} = backend;
after(backend.close);

async function createRecords(count, createRecord) {
  const records = [];
  while (records.length < count) {
    records.push(await createRecord());
  }
  return records;
}

const items = await createRecords(30, fixtures.createItem);
const bins = await createRecords(2, fixtures.createBin);

function parseRequests(transactions) {
  return transactions.map(input => ({
    transaction: parseStockTransaction(input),
  }));
}

/** Returns the statuses that `transactions` get in one database transaction, which is rolled back. */
async function getSequentialStatuses(transactions) {
  const rollbackError = new Error('Rollback');
  let results;
  await assert.rejects(
    runInTransaction(db, async trx => {
      [results] = await postStockTransactions(trx, [
        {user: manager.user, requests: parseRequests(transactions)},
      ]);
      throw rollbackError;
    }),
    rollbackError,
  );
  return results.map(({status}) => status);
}

test('a long batch has the results of posting it in one database transaction', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('add', 'move', 'moveBack', 'receive'),
    itemIndex: fc.noBias(fc.nat(items.length - 1)),
    idIndex: fc.noBias(fc.nat(600)),
    qty: fc.integer({min: 1, max: 4}),
  });
  const samples = fc.sample(
    fc.array(stepArbitrary, {minLength: 100, maxLength: 150}),
    {seed: 1, numRuns: 5},
  );
  const seenStatuses = new Set();
  for (const steps of samples) {
    const order = await fixtures.createPurchaseOrder(
      items.slice(0, 3).map(item => ({itemId: item.id, qtyOrdered: 10})),
    );
    const ids = range(601).map(() => randomUUID());
    const transactions = steps.map(({kind, itemIndex, idIndex, qty}) => ({
      id: ids[idIndex],
      itemId: items[kind === 'receive' ? itemIndex % 3 : itemIndex].id,
      qty,
      ...{
        add: {type: 'adjust', reason: 'Found', toBinId: bins[0].id},
        move: {type: 'transfer', fromBinId: bins[0].id, toBinId: bins[1].id},
        moveBack: {
          type: 'transfer',
          fromBinId: bins[1].id,
          toBinId: bins[0].id,
        },
        receive: {type: 'receipt', refId: order.id, toBinId: bins[0].id},
      }[kind],
    }));
    transactions.push(...transactions.slice(0, 10));

    const expectedStatuses = await getSequentialStatuses(transactions);

    const {results} = await manager.post('/stock-txns/batch', {transactions});

    assert.deepEqual(
      results.map(({id, status}) => [id, status]),
      transactions.map(({id}, index) => [id, expectedStatuses[index]]),
    );
    expectedStatuses.forEach(status => seenStatuses.add(status));
  }
  assert.deepEqual(
    [200, 201, 409, 424].filter(status => !seenStatuses.has(status)),
    [],
  );
  assert.deepEqual((await verifyLedger(db)).differences, []);
});

test('a batch in which one transaction failed is applied once when it is sent again', async () => {
  const bin = await fixtures.createBin();
  const transactions = range(90).map(index => ({
    id: randomUUID(),
    type: 'adjust',
    reason: 'Found',
    itemId: items[index % items.length].id,
    toBinId: bin.id,
    qty: index === 0 ? 13 : 1,
  }));
  async function countStatuses() {
    const {results} = await manager.post('/stock-txns/batch', {transactions});
    return countBy(results, ({status}) => status);
  }

  await db.raw(
    'ALTER TABLE ledger_entries ADD CONSTRAINT injected_fault CHECK (qty <> 13)',
  );
  const firstCounts = await countStatuses();
  await db.raw('ALTER TABLE ledger_entries DROP CONSTRAINT injected_fault');

  assert.deepEqual(firstCounts, {201: 87, 424: 2, 500: 1});
  assert.deepEqual(await countStatuses(), {200: 87, 201: 3});
  assert.deepEqual(
    await db('stock_balances').where({binId: bin.id}).sum({qty: 'qty'}),
    [{qty: 102}],
  );
});
