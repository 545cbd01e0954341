import {retryAfterDeadlock} from './connection.js';
import {runSql} from './runSql.js';

const IDLE_TIMEOUT_MS = 50;

/**
 * Returns `runChainedTransaction(work)`, which is `runInTransaction` for transactions that follow
 * each other closely. They reuse a knex transaction, because creating one costs a round trip and
 * 20 KB of V8's old generation. `work` must not use its `trx` once it has resolved.
 */
export function createTransactionChain(db) {
  /** These transactions have run no statement, so they hold no lock and no snapshot. */
  const timersByIdleTransaction = new Map();

  function takeIdleTransaction(trx) {
    clearTimeout(timersByIdleTransaction.get(trx));
    timersByIdleTransaction.delete(trx);
    return trx;
  }

  async function runAttempt(work) {
    // The newest is taken, so that a surplus times out.
    const idleTransaction = [...timersByIdleTransaction.keys()].at(-1);
    const trx =
      takeIdleTransaction(idleTransaction) ?? (await db.transaction());
    try {
      const result = await work(trx);
      await runSql(trx, 'COMMIT AND CHAIN');
      timersByIdleTransaction.set(
        trx,
        setTimeout(() => takeIdleTransaction(trx).rollback(), IDLE_TIMEOUT_MS),
      );
      return result;
    } catch (error) {
      await trx.rollback();
      throw error;
    }
  }

  return work => retryAfterDeadlock(() => runAttempt(work));
}
