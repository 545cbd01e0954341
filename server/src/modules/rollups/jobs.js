import {refreshRollups} from './refreshRollups.js';

export default [
  {
    name: 'refreshRollups',
    intervalMs: 10_000,
    // Shutdown waits for a running job, so a backlog is spread over several runs.
    run: ({db}) => refreshRollups(db, {timeoutMs: 5000}),
  },
];
