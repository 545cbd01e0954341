import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {noop} from 'es-toolkit';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {isDatabaseUnavailable} from './connection.js';
import {forEachRow, runSql} from './runSql.js';
import {runInTransaction} from './transactions.js';

const {db, close} = await createTestBackend();
after(close);

const selectTwoRows = () =>
  db.raw('SELECT ? AS value UNION ALL SELECT ?', ['first?', "second'"]);

test('runSql refuses a transaction that has ended', async () => {
  const [trx] = await runInTransaction(db, openTrx => [openTrx]);

  await assert.rejects(runSql(trx, 'SELECT 1'), /trx has committed/);
});

test('a transaction has no member that would run on another connection', () =>
  runInTransaction(db, trx => {
    assert.deepEqual(
      [trx.schema, trx.batchInsert, trx.transaction, trx.client],
      Array(4).fill(undefined),
    );
  }));

test('forEachRow rejects with the error of its query or callback, and leaves the transaction usable', () =>
  runInTransaction(db, async trx => {
    await assert.rejects(forEachRow(trx, trx('missing_table'), noop), {
      code: 'ER_NO_SUCH_TABLE',
    });
    await assert.rejects(
      forEachRow(trx, selectTwoRows(), ({value}) => assert.fail(value)),
      /first/,
    );

    const values = [];
    await forEachRow(trx, selectTwoRows(), ({value}) => values.push(value));
    assert.deepEqual(values, ['first?', "second'"]);
  }));

test('forEachRow rejects when its connection is lost', async () => {
  const readUntilKilled = async trx => {
    const [{id}] = await runSql(trx, 'SELECT CONNECTION_ID() AS id');
    await Promise.all([
      forEachRow(trx, trx.raw('SELECT SLEEP(60)'), noop),
      db.raw('KILL ?', [id]),
    ]);
  };

  await assert.rejects(
    runInTransaction(db, readUntilKilled),
    isDatabaseUnavailable,
  );
});
