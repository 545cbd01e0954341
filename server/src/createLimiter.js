import {createError} from '@aisleworks/domain/common/errors.js';

/**
 * Returns `runLimited(task, {signal})`, which runs at most `concurrency` tasks at a time, in order of
 * arrival. It throws a 503 instead of starting a task when `maxQueueLength` others already wait, when
 * the task has waited for `maxWaitMs`, or when `signal` aborts first.
 */
export function createLimiter({
  concurrency,
  maxQueueLength = Infinity,
  maxWaitMs,
}) {
  const waiters = new Set();
  let runningCount = 0;

  function waitForPermit(signal) {
    return new Promise((resolve, reject) => {
      const rejectWaiter = () => settleWaiter(createError('SERVER_BUSY'));
      const timer = maxWaitMs && setTimeout(rejectWaiter, maxWaitMs);
      function settleWaiter(error) {
        waiters.delete(settleWaiter);
        clearTimeout(timer);
        signal?.removeEventListener('abort', rejectWaiter);
        return error ? reject(error) : resolve();
      }
      waiters.add(settleWaiter);
      signal?.addEventListener('abort', rejectWaiter);
    });
  }

  function releasePermit() {
    const [settleNextWaiter] = waiters;
    if (settleNextWaiter) {
      settleNextWaiter();
    } else {
      runningCount -= 1;
    }
  }

  return async (task, {signal} = {}) => {
    const isFull = runningCount === concurrency;
    if (signal?.aborted || (isFull && waiters.size >= maxQueueLength)) {
      throw createError('SERVER_BUSY');
    }
    if (isFull) {
      await waitForPermit(signal);
    } else {
      runningCount += 1;
    }
    try {
      return await task();
    } finally {
      releasePermit();
    }
  };
}
