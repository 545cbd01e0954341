import {createTables} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/** A dump has its tables in alphabetical order, so one that was cut off anywhere lacks this row. */
export async function up(db) {
  await createTables(db, {zz_backup_end: 'id INT NOT NULL PRIMARY KEY'});
  await db('zz_backup_end').insert({id: 1}).onConflict('id').ignore();
}
