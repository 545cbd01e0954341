import {memoize, Mutex} from 'es-toolkit';
import {lockCounter} from '../../database/counters.js';
import {runInTransaction} from '../../database/transactions.js';
import {sequenceChanges} from '../../records/changeFeed.js';
import {bookEntries} from './bookEntries.js';
import {bookRevenue} from './bookRevenue.js';
import {getFirstOpenDate} from './closedPeriods.js';
import {refreshItems} from './refreshItems.js';

// The `rollup_` tables hold daily sums for the journal, the valuation and the reports. Nothing is
// written to a closed day, so they are the record of closed periods, and must not be emptied.

/** Runs one batch of the first step that has a backlog. Returns true when no step has any left. */
async function runBatch(trx) {
  await lockCounter(trx, 'rollups');
  const firstOpenDate = await getFirstOpenDate(trx);
  for (const runStep of [bookEntries, bookRevenue, refreshItems]) {
    if (!(await runStep(trx, firstOpenDate))) {
      return false;
    }
  }
  return true;
}

/** Callers wait here instead of for the counter's row lock, where each would hold a connection. */
const getMutex = memoize(() => new Mutex(), {cache: new WeakMap()});

/**
 * Adds everything that was committed before this call to the rollups, or stops after `timeoutMs`.
 * `beforeBatch(trx)` starts each transaction.
 * `onCurrent(trx)` runs in the transaction that completes them, while no other can write to them.
 */
export async function refreshRollups(
  db,
  {timeoutMs = Infinity, beforeBatch, onCurrent} = {},
) {
  const deadline = performance.now() + timeoutMs;
  const mutex = getMutex(db);
  await mutex.acquire();
  try {
    await sequenceChanges(db);
    let isDone = false;
    while (!isDone && performance.now() < deadline) {
      isDone = await runInTransaction(db, async trx => {
        await beforeBatch?.(trx);
        const isCurrent = await runBatch(trx);
        if (isCurrent) {
          await onCurrent?.(trx);
        }
        return isCurrent;
      });
    }
  } finally {
    mutex.release();
  }
}

/** Returns `readRollups(db, ...args)`, preceded by `refreshRollups`. */
export function createRollupReader(readRollups) {
  return async (db, ...args) => {
    await refreshRollups(db);
    return readRollups(db, ...args);
  };
}
