import {setTimeout as delay} from 'node:timers/promises';
import {noop} from 'es-toolkit';
import {RowsLockedError, waitForRows} from './rowLocks.js';
import {runSql} from './runSql.js';
import StatementPipeline from './StatementPipeline.js';

const MAX_TRANSACTION_ATTEMPTS = 4;

/**
 * Calls `runTask(trx)` once, after the transaction's work and the tasks that were requested before it.
 * Returns false when `trx` is no transaction of this module.
 */
export function runBeforeCommit(trx, runTask) {
  const finalTasks = trx.transactionState?.finalTasks;
  finalTasks?.delete(runTask);
  return Boolean(finalTasks?.add(runTask));
}

/** Runs the tasks of `runBeforeCommit` now, for work that reads their results. */
export async function runFinalTasks(trx) {
  const {finalTasks} = trx.transactionState;
  for (const runTask of finalTasks) {
    finalTasks.delete(runTask);
    await runTask(trx);
  }
}

/** Other members of knex, such as `schema` and `batchInsert`, would run on another connection. */
function startsQuery(db, name) {
  return (
    typeof db[name] === 'function' &&
    (['raw', 'ref', 'queryBuilder'].includes(name) || name in db.queryBuilder())
  );
}

/** Returns `db` with its queries bound to the state's pipeline. A knex transaction costs more to create than most statements to run. */
function createTransaction(db, transactionState) {
  const {pipeline} = transactionState;
  const members = {isTransaction: true, transactionState};
  return new Proxy(db, {
    apply: (target, receiver, args) => db(...args).connection(pipeline),
    get: (target, name) =>
      startsQuery(db, name)
        ? (...args) => db[name](...args).connection(pipeline)
        : members[name],
  });
}

async function runPipelinedTransaction(
  db,
  work,
  {isolationLevel, blockingTables = []},
) {
  const connection = await db.client.acquireConnection();
  const pipeline = new StatementPipeline(connection);
  const endListeners = [];
  const trx = createTransaction(db, {
    pipeline,
    finalTasks: new Set(),
    blockingTables,
    startTime: performance.now(),
    endListeners,
  });
  if (isolationLevel) {
    pipeline.appendStatement(
      `SET TRANSACTION ISOLATION LEVEL ${isolationLevel}`,
    );
  }
  pipeline.appendStatement('BEGIN');
  try {
    const result = await work(trx);
    await runFinalTasks(trx);
    await runSql(trx, 'COMMIT');
    pipeline.abortStatements(new Error('trx has committed'));
    return result;
  } catch (error) {
    pipeline.abortStatements(new Error('trx has failed', {cause: error}));
    // Only a lost connection fails here, and its transaction has ended with it.
    await connection.promise().query('ROLLBACK').catch(noop);
    throw error;
  } finally {
    db.client.releaseConnection(connection);
    endListeners.splice(0).forEach(listener => listener());
  }
}

/** `runInTransaction`, except that a RowsLockedError is thrown. `options.blockingTables` never cause one. */
export async function attemptTransaction(db, work, options) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runPipelinedTransaction(db, work, options);
    } catch (error) {
      if (
        error.code !== 'ER_LOCK_DEADLOCK' ||
        attemptCount === MAX_TRANSACTION_ATTEMPTS
      ) {
        throw error;
      }
      await delay(Math.random() * 20 * attemptCount);
    }
  }
}

/**
 * Runs `work(trx)`, by default at READ COMMITTED. It starts again after a deadlock, and after waiting
 * for locked rows (rowLocks.js), so it must do no other I/O.
 */
export async function runInTransaction(db, work, options) {
  const blockingTables = [];
  for (;;) {
    try {
      return await attemptTransaction(db, work, {...options, blockingTables});
    } catch (error) {
      if (!(error instanceof RowsLockedError)) {
        throw error;
      }
      await waitForRows(db, error.table, error.ids);
      blockingTables.push(error.table);
    }
  }
}

/** Runs `work(trx)` with all reads taken from one consistent snapshot. */
export function runInSnapshot(db, work) {
  return runInTransaction(db, work, {isolationLevel: 'repeatable read'});
}
