import {createItemLookups} from '@aisleworks/domain/common/sharedFields.js';
import {mapValues, memoize, pickBy, snakeCase} from 'es-toolkit';

const COLUMN_TYPES = {
  amount: {readValue: Number, writeValue: value => value ?? 0},
  boolean: {readValue: Boolean, writeValue: Boolean},
  json: {
    readValue: text => JSON.parse(text),
    writeValue: value => (value === null ? null : JSON.stringify(value)),
  },
  jsonList: {
    readValue: text => JSON.parse(text) ?? [],
    writeValue: entries =>
      entries?.length > 0 ? JSON.stringify(entries) : null,
  },
  timestamp: {
    readValue: date => date && date.toISOString(),
    writeValue: value => value && new Date(value),
  },
  // A nullable column would allow duplicates in unique keys, so an absent code is stored as ''.
  optionalCode: {
    readValue: text => text || null,
    writeValue: value => value ?? '',
  },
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

/** Returns the columns and lookups of `record` with the values that storing and reading it would give. */
export function normalizeRow(record, {columns, columnTypes, lookups}) {
  return readRow(
    buildRow(record, {
      columns: [...columns, ...Object.keys(lookups)],
      columnTypes,
    }),
    columnTypes,
  );
}

/** Returns the columns that any of `revisions`, `[{before, after}]`, may change. */
export function listChangedColumns(revisions, {columns, derivedColumns = {}}) {
  return columns
    .filter(column =>
      revisions.some(({before, after}) => before[column] !== after[column]),
    )
    .concat(Object.keys(derivedColumns));
}

/** Returns the scalar subquery of a lookup `[foreignKey, collectionOrTable, ...sqlExpressions]`. */
function getLookupSql(table, [foreignKey, collection, ...expressions]) {
  const valueSql =
    expressions.length > 1 ? `COALESCE(${expressions})` : expressions[0];
  return `(SELECT ${valueSql} FROM ${getTableName(collection)} AS referenced FORCE INDEX (PRIMARY) WHERE referenced.id = ${table}.${foreignKey})`;
}

export const getTableName = memoize(snakeCase);

/** Returns the `{columns, columnTypes, lookups}` of a record or child definition. */
export function describeColumns({fields}) {
  const collectOption = option =>
    pickBy(
      mapValues(fields, field => field[option]),
      Boolean,
    );
  return {
    columns: Object.keys(
      pickBy(
        fields,
        field => !field.lookup && !field.child && !field.isComputed,
      ),
    ),
    columnTypes: collectOption('type'),
    lookups: collectOption('lookup'),
  };
}

/** The lookups that name the item of a row. */
export const LINE_ITEM_LOOKUPS = describeColumns({
  fields: createItemLookups(),
}).lookups;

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

/** Returns `{columnsSql, readRecord(row)}` for every column of `definition`. Lists and lookups are not loaded. */
export function createReader(definition) {
  const {columns, columnTypes} = describeColumns(definition);
  return {
    columnsSql: ['id', ...columns].map(column => `\`${column}\``).join(),
    readRecord: row => readRow(row, columnTypes),
  };
}
