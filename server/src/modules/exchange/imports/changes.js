import {foldCase} from '@aisleworks/domain/common/codes.js';
import {normalizeText} from '@aisleworks/domain/features/exchange/CellParser.js';
import {ADDRESS_COLUMN_NAMES} from '@aisleworks/domain/features/exchange/entities.js';
import {mapValues, memoize} from 'es-toolkit';

const isNullable = memoize(schema => schema.safeParse(null).success);
const isObject = value => typeof value === 'object' && value !== null;

/** Compares deeply, ignoring what a file cannot express: null against absent, and text encodings. */
function isSameValue(left, right) {
  if ((left ?? null) === (right ?? null)) {
    return true;
  }
  if (typeof left === 'string' && typeof right === 'string') {
    return normalizeText(left) === normalizeText(right);
  }
  return (
    (isObject(left) || isObject(right)) &&
    Object.keys({...left, ...right}).every(key =>
      isSameValue(left?.[key], right?.[key]),
    )
  );
}

/** Returns the defined `values` that differ from those of `record`, which may be undefined. */
export function pickChanges(record, values) {
  const changes = {};
  for (const field in values) {
    if (
      values[field] !== undefined &&
      !(record && isSameValue(record[field], values[field]))
    ) {
      changes[field] = values[field];
    }
  }
  return changes;
}

export function hasChanges(record, values) {
  return Object.keys(pickChanges(record, values)).length > 0;
}

/** Returns the one of `spellings` that equals `text` but for case, or else `text`. Null becomes undefined. */
export function matchSpelling(text, spellings) {
  return text
    ? (spellings.find(spelling => foldCase(spelling) === foldCase(text)) ??
        text)
    : undefined;
}

/** Returns `storedAddress` with the address columns that `row` has, or null when that is empty. */
export function mergeAddress(storedAddress, row) {
  const address = mapValues(ADDRESS_COLUMN_NAMES, (column, field) =>
    row[column] === undefined ? storedAddress?.[field] : row[column],
  );
  return Object.values(address).some(Boolean) ? address : null;
}

const listImportedFields = memoize(({fields}) =>
  Object.entries(fields).filter(
    ([, {schema, importColumn}]) =>
      schema && importColumn && !importColumn.name,
  ),
);

/** Returns the cells of `row` that are input fields of `definition`. An empty cell clears a nullable field only. */
export function readFieldColumns(definition, row) {
  const values = {};
  for (const [name, {schema}] of listImportedFields(definition)) {
    const cell = row[name];
    if (cell === null ? isNullable(schema) : cell !== undefined) {
      values[name] = cell;
    }
  }
  return values;
}
