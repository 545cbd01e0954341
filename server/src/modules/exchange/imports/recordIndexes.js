import {foldCase} from '@aisleworks/domain/common/codes.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';

/** Returns the key under which names that differ only in case, spacing or typography are equal. */
export function getNameKey(name) {
  return foldCase(name.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐–—]/g, '-');
}

function createIndex(records, getKey, {includeDeleted} = {}) {
  const recordsByKey = indexRecords(
    records.filter(record => includeDeleted || !record.deleted),
    getKey,
  );
  return key => (key && recordsByKey.get(key)) || [];
}

/** Returns `findRecords(value)` over the undeleted records whose `field` is one of `values`. */
export async function loadValueIndex(db, repository, field, values) {
  return createIndex(
    await repository.findByColumn(db, field, values),
    record => record[field],
  );
}

/**
 * Returns `findRecords(name)` over the records with one of `names`, deleted ones only with
 * `options.includeDeleted`. No collation equals `getNameKey`, so a table's names are read once per import.
 */
export async function loadNameIndex(
  {db, nameCache},
  repository,
  names,
  options,
) {
  const {table} = repository;
  if (names.length > 0 && !nameCache.has(table)) {
    nameCache.set(
      table,
      indexRecords(await db(table).select('id', 'name'), row =>
        getNameKey(row.name),
      ),
    );
  }
  const matches = names.flatMap(
    name => nameCache.get(table).get(getNameKey(name)) ?? [],
  );
  const findByKey = createIndex(
    await repository.findByIds(
      db,
      matches.map(({id}) => id),
    ),
    record => getNameKey(record.name),
    options,
  );
  return name => findByKey(getNameKey(name));
}
