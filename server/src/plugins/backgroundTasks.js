import {runWithLease} from '../database/leases.js';
import {loadModuleExports} from '../loadModules.js';

/**
 * Adds `app.runInBackground(name, task)`, which shutdown waits for, and schedules each module's
 * `jobs.js`: `[{name, intervalMs, run(app)}]`. A lease keeps a job to one process at a time.
 */
export async function registerBackgroundTasks(app) {
  const runningTasks = new Set();
  const jobs = await loadModuleExports('jobs.js');
  let timers = [];

  app.decorate('runInBackground', (name, task) => {
    const promise = task()
      .catch(error =>
        app.log.error(
          {task: name, code: error.code, stack: error.stack},
          'background task failed',
        ),
      )
      .finally(() => runningTasks.delete(promise));
    runningTasks.add(promise);
  });

  app.addHook('onListen', async () => {
    timers = jobs.map(job =>
      setInterval(
        () =>
          app.runInBackground(job.name, () =>
            runWithLease(app.db, job.name, () => job.run(app)),
          ),
        job.intervalMs,
      ),
    );
  });

  app.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    // A running task may start another.
    while (runningTasks.size > 0) {
      await Promise.all(runningTasks);
    }
  });
}
