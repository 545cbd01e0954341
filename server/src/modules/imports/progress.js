import {insertRows} from '../../database/bulk.js';

// Progress is stored in MySQL, because another process may answer the request that polls it.

const UPDATE_INTERVAL_MS = 300;
const RETENTION_MS = 24 * 3_600_000;

/** Runs `work(onProgress)` and publishes its progress under `id` until it ends. */
export async function runWithProgress(db, id, work) {
  let updatedAt = new Date();
  try {
    return await work(async (phase, fraction) => {
      if (Date.now() - updatedAt >= UPDATE_INTERVAL_MS) {
        updatedAt = new Date();
        const values = {phase, percent: Math.floor(fraction * 100), updatedAt};
        await insertRows(
          db,
          'import_progress',
          [{id, ...values}],
          Object.keys(values),
        );
      }
    });
  } finally {
    await db('import_progress')
      .where({id})
      .orWhere('updatedAt', '<', new Date(Date.now() - RETENTION_MS))
      .delete();
  }
}

export async function getProgress(db, id) {
  const progress = await db('import_progress')
    .where({id})
    .first('phase', 'percent');
  return progress ?? {phase: null, percent: 0};
}
