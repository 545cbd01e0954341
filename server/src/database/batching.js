import {setImmediate as waitForIo} from 'node:timers/promises';

const MAX_JOBS_PER_RUN = 64;

/** A run that takes longer is assumed to wait for a lock, and no longer delays the next one. */
const STALL_TIMEOUT_MS = 50;

/**
 * Returns `enqueue(input)`. Calls that arrive together, or during a run, share the next call of
 * `runJobs([{input, resolve, reject}])`. A job never joins a run that has started, so it sees
 * everything that was committed before it was enqueued.
 */
export function createBatchQueue(runJobs) {
  const waitingJobs = [];
  let isDraining = false;

  function runUntilStalled(jobs) {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, STALL_TIMEOUT_MS);
      runJobs(jobs)
        .catch(error => jobs.forEach(job => job.reject(error)))
        .then(() => {
          clearTimeout(timer);
          resolve();
        });
    });
  }

  async function drainQueue() {
    isDraining = true;
    while (waitingJobs.length > 0) {
      await waitForIo();
      await runUntilStalled(waitingJobs.splice(0, MAX_JOBS_PER_RUN));
    }
    isDraining = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      waitingJobs.push({input, resolve, reject});
      if (!isDraining) {
        drainQueue();
      }
    });
}

/** Returns `load(input)`, which merges concurrent reads. `loadAll(inputs)` returns one result per input. */
export function createBatchLoader(loadAll) {
  return createBatchQueue(async jobs => {
    const results = await loadAll(jobs.map(job => job.input));
    jobs.forEach((job, index) => job.resolve(results[index]));
  });
}
