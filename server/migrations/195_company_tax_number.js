import {addColumns} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(db, 'companies', 'taxNumber', 'ADD taxNumber VARCHAR(255)');
}
