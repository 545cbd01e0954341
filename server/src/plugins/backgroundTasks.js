import {loadModuleExports} from '../loadModules.js';

const LEASE_DURATION_MS = 2 * 60_000;

async function runJobWithLease(app, {name, run}) {
  const {db} = app;
  await db('job_leases')
    .insert({name, expiresAt: new Date(0)})
    .onConflict('name')
    .ignore();
  const expiresAt = new Date(Date.now() + LEASE_DURATION_MS);
  if (
    await db('job_leases')
      .where({name})
      .where('expiresAt', '<=', new Date())
      .update({expiresAt})
  ) {
    try {
      await run(app);
    } finally {
      await db('job_leases')
        .where({name, expiresAt})
        .update({expiresAt: new Date()});
    }
  }
}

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
        () => app.runInBackground(job.name, () => runJobWithLease(app, job)),
        job.intervalMs,
      ),
    );
  });

  app.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    await Promise.all(runningTasks);
  });
}
