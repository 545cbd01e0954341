import {setTimeout as delay} from 'node:timers/promises';
import {noop} from 'es-toolkit';
import {RowsLockedError, waitForRows} from './rowLocks.js';
import StatementPipeline from './StatementPipeline.js';
import {transactionStates} from './transactionStates.js';

const MAX_TRANSACTION_ATTEMPTS = 4;

/**
 * Calls `runTask(trx)` once, after the transaction's work and the tasks that were requested before it.
 * Returns false when `trx` is no transaction of this module.
 */
export function runBeforeCommit(trx, runTask) {
  const finalTasks = transactionStates.get(trx)?.finalTasks;
  finalTasks?.delete(runTask);
  return Boolean(finalTasks?.add(runTask));
}

async function runPipelinedTransaction(
  db,
  work,
  {isolationLevel, blockingTables = []},
) {
  const connection = await db.client.acquireConnection();
  const pipeline = new StatementPipeline(connection);
  const endListeners = [];
  let workError;
  async function runWork(trx) {
    const finalTasks = new Set();
    const startTime = performance.now();
    transactionStates.set(trx, {
      pipeline,
      finalTasks,
      blockingTables,
      startTime,
      endListeners,
    });
    endListeners.push(() => transactionStates.delete(trx));
    pipeline.hasBegun = true;
    try {
      const result = await work(trx);
      for (const runTask of finalTasks) {
        await runTask(trx);
      }
      return result;
    } catch (error) {
      workError = error;
      // knex's ROLLBACK fails with this error, and knex then adds that SQL to its message.
      pipeline.abortStatements(new Error('trx has failed', {cause: error}));
      throw error;
    }
  }
  try {
    return await db.transaction(runWork, {
      connection: pipeline,
      isolationLevel,
    });
  } catch (error) {
    // Only a lost connection fails here, and its transaction has ended with it.
    await connection.promise().query('ROLLBACK').catch(noop);
    throw workError ?? error;
  } finally {
    db.client.releaseConnection(connection);
    endListeners.forEach(listener => listener());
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
