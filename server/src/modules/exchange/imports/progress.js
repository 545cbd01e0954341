import {insertRows} from '../../../database/bulk.js';

// Progress is stored in MySQL, because another process may answer the request that polls it.

const UPDATE_INTERVAL_MS = 300;
const RETENTION_MS = 24 * 3_600_000;

/**
 * Runs `work(onProgress)` and publishes its progress under `id` until it ends. `work` never waits for
 * a write, because scans that wait for the import's locks can hold every connection.
 */
export async function runWithProgress(db, id, work) {
  let updatedAt = new Date();
  let pendingWrite = null;
  const clearWrite = () => {
    pendingWrite = null;
  };
  try {
    return await work((phase, fraction) => {
      if (!pendingWrite && Date.now() - updatedAt >= UPDATE_INTERVAL_MS) {
        updatedAt = new Date();
        const values = {phase, percent: Math.floor(fraction * 100), updatedAt};
        pendingWrite = insertRows(
          db,
          'import_progress',
          [{id, ...values}],
          Object.keys(values),
        ).then(clearWrite, clearWrite);
      }
    });
  } finally {
    await pendingWrite;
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
