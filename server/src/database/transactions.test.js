import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {insertRows} from './bulk.js';
import {forEachRow, runSql} from './runSql.js';
import {runInTransaction} from './transactions.js';

const {db, close} = await createTestBackend();
after(close);

const selectRows = source => source('counters').where('name', 'like', 'test.%');
const listNames = () => selectRows(db).orderBy('name').pluck('name');
const insertNames = (trx, ...names) =>
  insertRows(
    trx,
    'counters',
    names.map(name => ({name: `test.${name}`, value: 1})),
  );
beforeEach(() => selectRows(db).delete());

test('every kind of read sees the queued writes before it, whose text stays text', async () => {
  const name = "a'; DELETE FROM counters; -- ?\\";
  await runInTransaction(db, async trx => {
    await insertNames(trx, name);
    const [rows, nestedRows] = await Promise.all([
      selectRows(trx),
      selectRows(trx).options({nestTables: true}),
    ]);
    assert.deepEqual(
      [rows[0].name, nestedRows[0].counters.name],
      [`test.${name}`, `test.${name}`],
    );
    await insertNames(trx, ...range(20_000));
    let rowCount = 0;
    await forEachRow(trx, selectRows(trx), () => (rowCount += 1));
    assert.equal(rowCount, 20_001);
  });
  assert.equal((await listNames()).length, 20_001);
});

test('a queued write that fails rolls everything back, even when its error is caught', async () => {
  for (const continueWork of [noop, trx => selectRows(trx).catch(noop)]) {
    await assert.rejects(
      runInTransaction(db, async trx => {
        await insertNames(trx, 'first');
        await insertNames(trx, 'first');
        await insertNames(trx, 'second');
        await continueWork(trx);
      }),
      {code: 'ER_DUP_ENTRY'},
    );
    await runInTransaction(db, noop);
    assert.deepEqual(await listNames(), []);
  }
});

test('a transaction goes on after the handled error of an awaited statement', async () => {
  await runInTransaction(db, async trx => {
    await insertNames(trx, 'first');
    await assert.rejects(
      trx('counters').insert({name: 'test.first', value: 2}),
      {code: 'ER_DUP_ENTRY'},
    );
    await insertNames(trx, 'second');
  });
  assert.deepEqual(await listNames(), ['test.first', 'test.second']);
});

test('the victim of a deadlock applies each write once', async () => {
  await insertNames(db, 'a', 'b', 'total');
  const incrementRow = (trx, name) =>
    runSql(trx, 'UPDATE counters SET value = value + 1 WHERE name = ?', [
      `test.${name}`,
    ]);
  let lockCount = 0;
  let openBarrier;
  const barrier = new Promise(resolve => (openBarrier = resolve));
  await Promise.all(
    [
      ['a', 'b'],
      ['b', 'a'],
    ].map(([firstName, secondName]) =>
      runInTransaction(db, async trx => {
        await incrementRow(trx, firstName);
        if ((lockCount += 1) === 2) {
          openBarrier();
        }
        await barrier;
        await Promise.all([
          incrementRow(trx, secondName),
          incrementRow(trx, 'total'),
        ]);
      }),
    ),
  );
  assert.equal(lockCount, 3);
  assert.deepEqual(await selectRows(db).pluck('value'), [3, 3, 3]);
});
