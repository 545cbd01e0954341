import {once} from 'es-toolkit';

const MAX_BATCH_SIZE = 64;
/** By the number of running batches, the size from which another is worth its fixed cost. */
const MIN_BATCH_SIZES = [1, 3];
/** A batch that takes longer is assumed to wait for a lock, and no longer delays the next one. */
const STALL_TIMEOUT_MS = 60;

/**
 * Returns `load(input)`. Calls that arrive together, or while earlier batches run, share one call of
 * `loadAll(inputs)`, which returns a result, a promise or an Error per input. Nothing is cached and a call
 * never joins a running batch, so it sees everything that was committed before it.
 */
export function createBatchLoader(loadAll) {
  const calls = [];
  let runningCount = 0;

  async function runBatch() {
    const batch = calls.splice(0, MAX_BATCH_SIZE);
    const releasePermit = once(() => {
      runningCount -= 1;
      scheduleBatch();
    });
    const timer = setTimeout(releasePermit, STALL_TIMEOUT_MS);
    try {
      const results = await loadAll(batch.map(call => call.input));
      batch.forEach(({resolve, reject}, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    } catch (error) {
      batch.forEach(({reject}) => reject(error));
    }
    clearTimeout(timer);
    releasePermit();
  }

  let isScheduled = false;
  function scheduleBatch() {
    if (!isScheduled && calls.length >= MIN_BATCH_SIZES[runningCount]) {
      isScheduled = true;
      runningCount += 1;
      setImmediate(() => {
        isScheduled = false;
        runBatch();
        scheduleBatch();
      });
    }
  }

  return input =>
    new Promise((resolve, reject) => {
      calls.push({input, resolve, reject});
      scheduleBatch();
    });
}
