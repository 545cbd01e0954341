import {groupBy} from 'es-toolkit';
import {insertRows} from '../../server/src/database/bulk.js';
import {
  runInSnapshot,
  runInTransaction,
} from '../../server/src/database/transactions.js';

/** Reads all rows except job leases, which running jobs write. */
export async function readAllRows(db) {
  const rowsByTable = new Map();
  await runInSnapshot(db, async trx => {
    // A generated column cannot be inserted.
    const [columns] = await trx.raw(
      `SELECT TABLE_NAME AS tableName, COLUMN_NAME AS name FROM information_schema.COLUMNS
       WHERE TABLE_SCHEMA = DATABASE() AND COALESCE(GENERATION_EXPRESSION, '') = ''`,
    );
    const columnsByTable = groupBy(columns, column => column.tableName);
    for (const [table, tableColumns] of Object.entries(columnsByTable)) {
      const names = tableColumns.map(({name}) => name);
      rowsByTable.set(table, await trx(table).select(names));
    }
  });
  rowsByTable.delete('job_leases');
  return rowsByTable;
}

export function replaceAllRows(db, rowsByTable) {
  return runInTransaction(db, async trx => {
    await trx.raw('SET foreign_key_checks = 0');
    for (const [table, rows] of rowsByTable) {
      await trx(table).delete();
      await insertRows(trx, table, rows);
    }
    await trx.raw('SET foreign_key_checks = 1');
  });
}

/** Returns a function that restores the current rows of `db`. */
export async function backUpDatabase(db) {
  const rowsByTable = await readAllRows(db);
  return () => replaceAllRows(db, rowsByTable);
}
