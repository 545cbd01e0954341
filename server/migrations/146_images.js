import {
  addColumns,
  createTables,
  ID,
  KEYWORD,
  TIMESTAMP,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const defineImageTable = ownerTable => `
  id ${ID} NOT NULL PRIMARY KEY,
  mediaType ${KEYWORD} NOT NULL,
  content MEDIUMBLOB NOT NULL,
  thumbnail MEDIUMBLOB NOT NULL,
  FOREIGN KEY (id) REFERENCES ${ownerTable} (id) ON DELETE CASCADE`;

export async function up(db) {
  await createTables(db, {
    item_photos: defineImageTable('items'),
    company_logos: defineImageTable('companies'),
  });
  await addColumns(
    db,
    'items',
    'photoUpdatedAt',
    `ADD photoUpdatedAt ${TIMESTAMP}`,
  );
}
