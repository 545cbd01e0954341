import {assertSchemaComplete} from '../../database/schemaCheck.js';

/** Rejects unless the database is complete and accepts writes. */
export function assertHealthy({db, commitMonitor}) {
  return commitMonitor.runUnlessStalled(async () => {
    await assertSchemaComplete(db);
    await commitMonitor.assertWritable();
  });
}
