import {groupBy, intersection} from 'es-toolkit';
import {createLimiter} from '../createLimiter.js';
import {createBatchLoader} from './batching.js';
import {isDatabaseUnavailable} from './connection.js';
import {RowsLockedError, waitForRows} from './rowLocks.js';
import {attemptTransaction} from './transactions.js';

const MAX_CONNECTION_COUNT = 8;
const MAX_PENDING_INPUT_COUNT = 1000;

/** Calls `commitPart(part)` for the `inputs` that share a key, and returns a promise per input. */
function splitGroup(inputs, getKey, commitPart) {
  const resultsByInput = new Map();
  for (const part of Object.values(groupBy(inputs, getKey))) {
    const results = commitPart(part);
    part.forEach((input, index) =>
      resultsByInput.set(
        input,
        results.then(values => values[index]),
      ),
    );
  }
  return inputs.map(input => resultsByInput.get(input));
}

/**
 * Returns `commitInput(input)`. Inputs that arrive while a commit is in progress share the next transaction,
 * in which `work(trx, inputs)` returns a result for each. An input that fails, or whose rows
 * `listRowIds(input)` are locked, leaves its group, so that it delays no other.
 */
export function createGroupCommit(db, {work, listRowIds}) {
  const runOnConnection = createLimiter({
    concurrency: MAX_CONNECTION_COUNT,
    maxWaitMs: 10_000,
  });
  const admitInput = createLimiter({
    concurrency: MAX_PENDING_INPUT_COUNT,
    maxQueueLength: 0,
  });

  function retryAfterLocks(inputs, blockingTables, {table, ids}) {
    const listOwnIds = input => intersection(ids, listRowIds(input));
    const isAttributed = inputs.some(input => listOwnIds(input).length > 0);
    const listLockedIds = isAttributed ? listOwnIds : () => ids;
    return splitGroup(inputs, listLockedIds, async part => {
      const lockedIds = listLockedIds(part[0]);
      await waitForRows(db, table, lockedIds);
      return commitGroup(
        part,
        lockedIds.length > 0 ? [...blockingTables, table] : blockingTables,
      );
    });
  }

  /** Resolves after one attempt, with a result or a promise per input. */
  async function commitGroup(inputs, blockingTables = []) {
    try {
      return await runOnConnection(() =>
        attemptTransaction(db, trx => work(trx, inputs), {blockingTables}),
      );
    } catch (error) {
      if (error instanceof RowsLockedError) {
        return retryAfterLocks(inputs, blockingTables, error);
      }
      const affectsAll =
        error.code === 'SERVER_BUSY' ||
        (isDatabaseUnavailable(error) && error.code !== 'ER_LOCK_WAIT_TIMEOUT');
      if (affectsAll || inputs.length === 1) {
        throw error;
      }
      return splitGroup(inputs, input => inputs.indexOf(input), commitGroup);
    }
  }

  const loadResult = createBatchLoader(commitGroup);
  return input => admitInput(() => loadResult(input));
}
