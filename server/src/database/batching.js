const MAX_JOBS_PER_RUN = 64;

/** A run that takes longer is assumed to wait for a lock, and no longer delays the next one. */
const STALL_TIMEOUT_MS = 50;

/**
 * Returns `enqueue(input)`. Calls that arrive together, or wait for a run, share the next call of
 * `runJobs([{input, resolve, reject}])`. A job never joins a run that has started, so it sees
 * everything that was committed before it was enqueued.
 */
export function createBatchQueue(runJobs) {
  const waitingJobs = [];
  let runningJobCount = 0;
  let isScheduled = false;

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

  async function startRun() {
    const jobs = waitingJobs.splice(0, MAX_JOBS_PER_RUN);
    isScheduled = false;
    runningJobCount += jobs.length;
    await runUntilStalled(jobs);
    runningJobCount -= jobs.length;
    scheduleRun();
  }

  /** Runs overlap, to keep server and database both busy, only when that does not make them smaller. */
  function scheduleRun() {
    const jobCount = Math.min(waitingJobs.length, MAX_JOBS_PER_RUN);
    if (!isScheduled && jobCount > 0 && jobCount >= runningJobCount) {
      isScheduled = true;
      setImmediate(startRun);
    }
  }

  return input =>
    new Promise((resolve, reject) => {
      waitingJobs.push({input, resolve, reject});
      scheduleRun();
    });
}

/** Returns `load(input)`, which merges concurrent reads. `loadAll(inputs)` returns one result per input. */
export function createBatchLoader(loadAll) {
  return createBatchQueue(async jobs => {
    const results = await loadAll(jobs.map(job => job.input));
    jobs.forEach((job, index) => job.resolve(results[index]));
  });
}
