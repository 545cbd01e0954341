import {assertSchemaComplete} from '../../database/schemaCheck.js';

/** Rejects unless the database is complete and accepts writes. */
export function assertHealthy({floorDb, commitMonitor}) {
  return commitMonitor.runUnlessStalled(async () => {
    await assertSchemaComplete(floorDb);
    await commitMonitor.assertWritable();
  });
}
