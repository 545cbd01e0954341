import {insertRows} from '../../server/src/database/bulk.js';
import {
  runInSnapshot,
  runInTransaction,
} from '../../server/src/database/connection.js';

/** Copies all rows except job leases, which running jobs write, and returns a function that restores them. */
export async function backUpDatabase(db) {
  const rowsByTable = new Map();
  await runInSnapshot(db, async trx => {
    const [tables] = await trx.raw('SHOW TABLES');
    for (const table of tables.flatMap(Object.values)) {
      rowsByTable.set(table, await trx(table));
    }
  });
  rowsByTable.delete('job_leases');
  return () =>
    runInTransaction(db, async trx => {
      await trx.raw('SET foreign_key_checks = 0');
      for (const [table, rows] of rowsByTable) {
        await trx(table).delete();
        await insertRows(trx, table, rows);
      }
      await trx.raw('SET foreign_key_checks = 1');
    });
}
