import {Piscina} from 'piscina';

// One thread leaves the other cores to requests and the database. Further plans wait in the pool's queue.
const pool = new Piscina({
  filename: new URL('./plannerWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * 60_000,
});

/**
 * Resolves with `planBatches(input)`, calculated in a worker thread. `input` must be plain data.
 * Aborting `signal` rejects the call and stops the calculation.
 */
export function runPlanner(input, {signal} = {}) {
  return pool.run(input, {signal});
}
