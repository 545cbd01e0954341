import {addDays, getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {
  codeField,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';

// A filter is an optional query parameter of a list route: `{schema, applyFilter(query, value, name, filters)}`.

const whereEqual = (query, value, column) => query.where(column, value);

export const ID_FILTER = {schema: idField, applyFilter: whereEqual};
export const BOOLEAN_FILTER = {schema: z.stringbool(), applyFilter: whereEqual};
export const CODE_FILTER = {schema: codeField, applyFilter: whereEqual};
export const DUE_BEFORE_FILTER = {
  schema: dateField,
  applyFilter: (query, date) => query.where('dueDate', '<', date),
};

/** Matches any of several `values`, separated by commas. A key of `groups` stands for the values that it lists. */
export function createEnumFilter(values, groups = {}) {
  return {
    schema: z
      .string()
      .transform(list => list.split(','))
      .pipe(z.array(z.enum([...values, ...Object.keys(groups)]))),
    applyFilter: (query, names, column) =>
      query.whereIn(
        column,
        names.flatMap(name => groups[name] ?? name),
      ),
  };
}

/** Matches the records of `repository` that have a line of the item. */
export function createLineItemFilter(repository) {
  const {table, parentColumn} = repository.children.lines;
  return {
    schema: idField,
    applyFilter: (query, itemId) =>
      query.whereIn('id', lines =>
        lines.select(parentColumn).from(table).where({itemId}),
      ),
  };
}

/** Matches the rows whose `itemId` names an item with the value in `column`. */
export function createItemFieldFilter(column, schema) {
  return {
    schema,
    applyFilter: (query, value) =>
      query.whereIn('itemId', items =>
        items.select('id').from('items').where(column, value),
      ),
  };
}

export const ITEM_CATEGORY_FILTER = createItemFieldFilter(
  'category',
  codeField,
);

/** Returns the `filterShape` and `applyFilters` of `registerRecordRoutes` for `{name: filter}`. */
export function defineFilters(filters) {
  return {
    filterShape: mapValues(filters, ({schema}) => schema.optional()),
    applyFilters(query, values) {
      for (const [name, {applyFilter}] of Object.entries(filters)) {
        if (values[name] !== undefined) {
          applyFilter(query, values[name], name, values);
        }
      }
    },
  };
}

/** Restricts `query` to rows whose timestamp `column` is on the days `from` to `to`, both optional. */
export function applyDateRange(query, column, {from, to}, timeZone) {
  if (from) {
    query.where(column, '>=', getStartOfDay(from, timeZone));
  }
  if (to) {
    query.where(column, '<', getStartOfDay(addDays(to, 1), timeZone));
  }
}

function createRangeFilters(name, applyRange) {
  const createFilter = bound => ({
    schema: dateField,
    applyFilter: (query, date, filterName, {timeZone}) =>
      applyRange(query, {[bound]: date}, timeZone),
  });
  return {
    [`${name}From`]: createFilter('from'),
    [`${name}To`]: createFilter('to'),
  };
}

/** Returns the inclusive filters `<name>From` and `<name>To` on a date `column`. */
export function createDateFilters(name, column) {
  return createRangeFilters(name, (query, {from, to}) =>
    query.where(column, from ? '>=' : '<=', from ?? to),
  );
}

/** `createDateFilters` for a timestamp `column`, with the days of the warehouse's time zone. */
export function createTimestampFilters(name, column) {
  return createRangeFilters(name, (query, range, timeZone) =>
    applyDateRange(query, column, range, timeZone),
  );
}
