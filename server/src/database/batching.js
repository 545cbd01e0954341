import DataLoader from 'dataloader';
import {once, Semaphore} from 'es-toolkit';

const MAX_BATCH_SIZE = 64;
const MAX_RUNNING_BATCH_COUNT = 2;
/** A batch that takes longer is assumed to wait for a lock, and no longer delays the next one. */
const STALL_TIMEOUT_MS = 100;

/**
 * Returns `load(input)`. Calls that arrive together, or while earlier batches run, share one call of
 * `loadAll(inputs)`, which returns a result or an Error per input. Nothing is cached and a call never
 * joins a running batch, so it sees everything that was committed before it.
 */
export function createBatchLoader(loadAll) {
  const semaphore = new Semaphore(MAX_RUNNING_BATCH_COUNT);
  const loader = new DataLoader(
    inputs => {
      const releasePermit = once(() => semaphore.release());
      const timer = setTimeout(releasePermit, STALL_TIMEOUT_MS);
      return loadAll(inputs).finally(() => {
        clearTimeout(timer);
        releasePermit();
      });
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: startBatch =>
        semaphore.acquire().then(() => setImmediate(startBatch)),
    },
  );
  return input => loader.load(input);
}
