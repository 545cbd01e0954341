import {createTables, ID, KEYWORD, TIMESTAMP} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export function up(db) {
  return createTables(db, {
    import_progress: `
      id ${ID} NOT NULL PRIMARY KEY,
      phase ${KEYWORD} NOT NULL,
      percent INT NOT NULL,
      updatedAt ${TIMESTAMP} NOT NULL`,
  });
}
