import {createIndex} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/** Makes a fleet serial unique per item instead of per company. */
export async function up(db) {
  await createIndex(db, 'rental_units', 'serialLookup', 'serial');
  const [uniqueColumns] = await db.raw(
    "SHOW INDEX FROM rental_units WHERE Key_name = 'serial'",
  );
  if (uniqueColumns.length > 0) {
    await db.raw(
      'ALTER TABLE rental_units DROP INDEX `serial`, ADD UNIQUE itemSerial (itemId, serial)',
    );
  }
}
