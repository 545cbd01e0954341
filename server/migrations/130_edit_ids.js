import {addColumns, createIndex, ID} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(db, 'record_history', 'editId', `ADD COLUMN editId ${ID}`);
  await addColumns(db, 'opportunity_lines', 'id', `ADD COLUMN id ${ID} UNIQUE`);
  await db('opportunity_lines')
    .whereNull('id')
    .update({id: db.raw('UUID()')});
  await db.raw(`ALTER TABLE opportunity_lines MODIFY id ${ID} NOT NULL`);
  await createIndex(db, 'bom_lines', 'bom_lines_id', 'id');
}
