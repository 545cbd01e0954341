import {
  assertNotDeleted,
  createError,
} from '@aisleworks/domain/common/errors.js';
import {keyBy, range} from 'es-toolkit';
import {selectByKeys} from '../database/bulk.js';
import {lockCounter, setCounter} from '../database/counters.js';

/** Returns `getReference(id, field, {allowDeleted})`, which returns one of `records` or throws a 422 for the input `field`. */
export function indexReferences(repository, records) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  return (id, field, {allowDeleted = false} = {}) => {
    const record = recordsById.get(id);
    if (!record) {
      throw createError('UNKNOWN_REFERENCE', {
        field,
        label: repository.label,
        id,
      });
    }
    if (!allowDeleted) {
      assertNotDeleted(record, field);
    }
    return record;
  };
}

/** Returns `indexReferences` of the records that `ids` name. */
export async function loadReferences(db, repository, ids) {
  return indexReferences(
    repository,
    await repository.findByIds(db, ids.filter(Boolean)),
  );
}

export async function loadReference(db, repository, id, field, options) {
  const getReference = await loadReferences(db, repository, [id]);
  return getReference(id, field, options);
}

/** Throws a 409 for `field` when a record other than `record` matches `where`. */
export async function assertUnique(
  db,
  repository,
  record,
  {field, label, where = {[field]: record[field]}},
) {
  const duplicate =
    record[field] &&
    (await db(repository.table)
      .where(where)
      .whereNot({id: record.id ?? ''})
      .first());
  if (duplicate) {
    throw createError(
      duplicate.deleted ? 'DUPLICATE_OF_DELETED' : 'DUPLICATE',
      {field, label, value: record[field]},
    );
  }
}

/**
 * Returns the next `count` free numbers, such as PO-00042, skipping numbers that users or imports took.
 * The counter stays locked until `trx` ends, so the caller locks the documents' items first.
 */
export async function allocateDocumentNumbers(trx, repository, count) {
  if (count === 0) {
    return [];
  }
  const {numberPrefix: prefix, counterName = repository.table} = repository;
  const formatNumbers = offset =>
    range(offset + 1, offset + 1 + count).map(
      value => `${prefix}-${String(value).padStart(5, '0')}`,
    );
  let lastValue = await lockCounter(trx, counterName);
  const takenRows = await selectByKeys(
    trx,
    `SELECT id FROM ${repository.table} WHERE number IN (?)`,
    formatNumbers(lastValue),
  );
  if (takenRows.length > 0) {
    const {highestValue} = await trx(repository.table)
      .whereRaw('number REGEXP ?', [`^${prefix}-[0-9]{5,12}$`])
      .first(
        trx.raw('MAX(CAST(SUBSTRING(number, ?) AS UNSIGNED)) AS highestValue', [
          prefix.length + 2,
        ]),
      );
    lastValue = highestValue;
  }
  await setCounter(trx, counterName, lastValue + count);
  return formatNumbers(lastValue);
}

export async function allocateDocumentNumber(trx, repository) {
  const [number] = await allocateDocumentNumbers(trx, repository, 1);
  return number;
}

export function assertUniqueNumber(db, repository, order) {
  return assertUnique(db, repository, order, {
    field: 'number',
    label: 'Order number',
  });
}

/** Returns the number entered for `order` when it is free, or else its previous or a new number. */
export async function resolveOrderNumber(trx, repository, {before, order}) {
  await assertUniqueNumber(trx, repository, order);
  return (
    order.number ?? before?.number ?? allocateDocumentNumber(trx, repository)
  );
}

export async function loadRecordsById(db, repository, ids) {
  return keyBy(await repository.findByIds(db, ids), record => record.id);
}
