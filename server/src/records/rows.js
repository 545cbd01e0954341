const COLUMN_TYPES = {
  boolean: {readValue: Boolean, writeValue: Boolean},
  json: {
    readValue: text => JSON.parse(text),
    writeValue: value => (value === null ? null : JSON.stringify(value)),
  },
  timestamp: {
    readValue: date => date && date.toISOString(),
    writeValue: value => value && new Date(value),
  },
  // A nullable column would allow duplicates in unique keys, so an absent lot is stored as ''.
  lot: {readValue: text => text || null, writeValue: value => value ?? ''},
};

/** Converts the columns of `row` named in `columnTypes` to record values, in place. */
export function readRow(row, columnTypes) {
  for (const column in columnTypes) {
    row[column] = COLUMN_TYPES[columnTypes[column]].readValue(row[column]);
  }
  return row;
}

export function buildRow(
  record,
  {columns, columnTypes = {}, derivedColumns = {}},
) {
  const row = {};
  for (const column of columns) {
    const value = record[column] ?? null;
    row[column] = columnTypes[column]
      ? COLUMN_TYPES[columnTypes[column]].writeValue(value)
      : value;
  }
  for (const column in derivedColumns) {
    row[column] = derivedColumns[column](record);
  }
  return row;
}

/** Returns the scalar subquery of a lookup `[foreignKeyColumn, foreignTable, sqlExpression]`. */
function getLookupSql(table, [foreignKey, foreignTable, expression]) {
  return `(SELECT ${expression} FROM ${foreignTable} AS referenced WHERE referenced.id = ${table}.${foreignKey})`;
}

export function createUserNameLookup(foreignKey) {
  return [foreignKey, 'users', 'COALESCE(name, email)'];
}

/** The lookups that name the item of a document line. */
export const LINE_ITEM_LOOKUPS = {
  sku: ['itemId', 'items', 'sku'],
  itemName: ['itemId', 'items', 'name'],
  uom: ['itemId', 'items', 'uom'],
};

export function buildColumnsSql({table, columns, lookups = {}}) {
  return [
    ...columns.map(column => `${table}.${column}`),
    ...Object.entries(lookups).map(
      ([alias, lookup]) => `${getLookupSql(table, lookup)} AS ${alias}`,
    ),
  ].join(', ');
}

export function selectColumns(db, definition) {
  return db(definition.table).select(db.raw(buildColumnsSql(definition)));
}
