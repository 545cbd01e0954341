import {readFileSync} from 'node:fs';
import {createError} from '@aisleworks/domain/common/errors.js';
import {difference, intersection} from 'es-toolkit';

/** The tables of the current schema, by the migration that creates them. */
const TABLES_BY_MIGRATION = JSON.parse(
  readFileSync(new URL('./tablesByMigration.json', import.meta.url)),
);
const KNEX_TABLES = ['knex_migrations', 'knex_migrations_lock'];
const MAX_NAMED_TABLE_COUNT = 12;

export const EXPECTED_TABLES = [
  ...KNEX_TABLES,
  ...Object.values(TABLES_BY_MIGRATION).flat(),
];
/** The last table of a dump. It has one row. */
export const END_MARKER_TABLE = 'zz_backup_end';

export async function listTables(db) {
  const [rows] = await db.raw('SHOW TABLES');
  return rows.flatMap(Object.values);
}

async function assertTables(db, tables, expectedTables) {
  const missingTables = difference(expectedTables, tables).sort();
  if (missingTables.length > 0) {
    const names = missingTables.slice(0, MAX_NAMED_TABLE_COUNT).join(', ');
    const ellipsis = missingTables.length > MAX_NAMED_TABLE_COUNT ? ', …' : '';
    throw createError('DATABASE_INCOMPLETE', {
      missingPart: `${missingTables.length} of its ${expectedTables.length} tables (${names}${ellipsis})`,
    });
  }
  if (
    expectedTables.includes(END_MARKER_TABLE) &&
    !(await db(END_MARKER_TABLE).first())
  ) {
    throw createError('DATABASE_INCOMPLETE', {
      missingPart: `the row of its last table (${END_MARKER_TABLE})`,
    });
  }
}

/** Throws DATABASE_INCOMPLETE unless the migrated `db` has every table, and the last row of a dump. */
export async function assertSchemaComplete(db) {
  await assertTables(db, await listTables(db), EXPECTED_TABLES);
}

/**
 * Like `assertSchemaComplete`, for only the migrations that `db` records as applied. It must precede
 * the pending ones, which would replace missing tables with empty ones.
 */
export async function assertAppliedSchemaComplete(db) {
  const tables = await listTables(db);
  const knownTables = intersection(tables, EXPECTED_TABLES);
  if (difference(knownTables, KNEX_TABLES).length === 0) {
    return;
  }
  // knex creates its tables before the first migration, so without them the version is unknown.
  const migrationNames =
    difference(KNEX_TABLES, tables).length === 0
      ? await db('knex_migrations').pluck('name')
      : Object.keys(TABLES_BY_MIGRATION);
  await assertTables(db, tables, [
    ...KNEX_TABLES,
    ...migrationNames.flatMap(name => TABLES_BY_MIGRATION[name] ?? []),
  ]);
}
