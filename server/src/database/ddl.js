// Column types for migrations. Released migrations depend on these values: add, never change.

export const ID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
export const HASH = 'CHAR(64) CHARACTER SET ascii COLLATE ascii_bin';
export const KEYWORD = 'VARCHAR(32) CHARACTER SET ascii COLLATE ascii_bin';
export const EXACT_CODE = 'VARCHAR(128) COLLATE utf8mb4_bin';
export const DOCUMENT_NUMBER = 'VARCHAR(48)';
export const DECIMAL = 'DECIMAL(18, 4)';
export const TIMESTAMP = 'DATETIME(3)';

/** JSON is stored as text, because the drivers return MySQL's and MariaDB's JSON types differently. */
export const JSON_TEXT = 'MEDIUMTEXT';

export const RECORD_COLUMNS = `
  id ${ID} NOT NULL PRIMARY KEY,
  version INT NOT NULL,
  createdAt ${TIMESTAMP} NOT NULL,
  updatedAt ${TIMESTAMP} NOT NULL`;

/** Creates the missing tables of `{tableName: columnAndKeyDefinitions}`, in order. */
export async function createTables(db, definitionsByTable) {
  for (const [table, definitions] of Object.entries(definitionsByTable)) {
    await db.raw(
      `CREATE TABLE IF NOT EXISTS ?? (${definitions})
       ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci`,
      [table],
    );
  }
}

async function hasIndex(db, table, indexName) {
  const [columns] = await db.raw('SHOW INDEX FROM ?? WHERE Key_name = ?', [
    table,
    indexName,
  ]);
  return columns.length > 0;
}

/** Creates the index unless `table` has one named `indexName`. */
export async function createIndex(db, table, indexName, columnsSql) {
  if (!(await hasIndex(db, table, indexName))) {
    await db.raw(`CREATE INDEX ?? ON ?? (${columnsSql})`, [indexName, table]);
  }
}

export async function dropIndex(db, table, indexName) {
  if (await hasIndex(db, table, indexName)) {
    await db.raw('DROP INDEX ?? ON ??', [indexName, table]);
  }
}

/** The `down` of every migration. */
export async function refuseRollback() {
  throw new Error('Migrations are forward-only; restore a backup to downgrade');
}

/** Runs `ALTER TABLE table specification` unless the table has `column`, which the statement adds. */
export async function addColumns(db, table, column, specification) {
  if (!(await db.schema.hasColumn(table, column))) {
    await db.raw(`ALTER TABLE ?? ${specification}`, [table]);
  }
}

export async function dropColumns(db, table, ...columns) {
  if (await db.schema.hasColumn(table, columns[0])) {
    await db.schema.alterTable(table, builder =>
      builder.dropColumns(...columns),
    );
  }
}
