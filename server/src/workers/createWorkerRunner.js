import {compact, once} from 'es-toolkit';
import {Piscina} from 'piscina';
import {createLimiter} from '../createLimiter.js';
import {restoreError} from './failures.js';

const IDLE_TIMEOUT_MS = 5000;

/**
 * Returns `runTask(input, {name, signal, timeoutMs})`, which calls the export `name` of the module `url` in
 * a worker thread. One thread leaves the other cores to requests and the database, and it exits when idle,
 * which frees its memory. `signal` and `timeoutMs` stop the thread; the latter throws `createTimeoutError()`
 * and excludes the time in the queue. `queueLimits` go to `createLimiter`, and other options to Piscina.
 */
export function createWorkerRunner(
  url,
  {queueLimits, createTimeoutError, ...poolOptions} = {},
) {
  const runLimited = createLimiter({concurrency: 1, ...queueLimits});
  const getPool = once(
    () =>
      new Piscina({
        filename: url.href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: IDLE_TIMEOUT_MS,
        ...poolOptions,
      }),
  );

  async function runTask(input, {name, signal, timeoutMs}) {
    const timeoutSignal = timeoutMs && AbortSignal.timeout(timeoutMs);
    const result = await getPool()
      .run(input, {
        name,
        signal: AbortSignal.any(compact([signal, timeoutSignal])),
      })
      .catch(error => {
        throw timeoutSignal?.aborted ? createTimeoutError() : error;
      });
    if (result?.failure) {
      throw restoreError(result.failure);
    }
    return result;
  }

  return (input, options = {}) =>
    runLimited(() => runTask(input, options), options);
}
