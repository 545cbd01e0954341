import {clamp, noop, uniqBy} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {omitHiddenFields} from '../../records/hiddenFields.js';
import {applyKeyset} from '../../records/paging.js';
import {getLookupFeedKey} from '../../records/replicatedChanges.js';
import {describeColumns} from '../../records/rows.js';

/** A page ends with the record that takes it past this size. */
export const MAX_PAGE_LENGTH = 1_000_000;
const FIRST_READ_COUNT = 100;
/** Bounds the time for which one read blocks the event loop. */
const MAX_READ_COUNT = 1000;

// A step is `{collection, readEntries(afterId, limit)}`. It returns the next `[{id, record}]` in a
// stable order, where an absent `record` is a deletion.

/** Reads the records of `source` that `modifyQuery` selects. */
export function createScanStep(trx, source, modifyQuery = noop) {
  const {definition, keyColumns, getKey, findRecords} = source;
  return {
    collection: definition.collection,
    async readEntries(afterId, limit) {
      const records = await findRecords(trx, query =>
        applyKeyset(
          query.modify(modifyQuery).limit(limit),
          {columns: keyColumns},
          afterId && getKey(afterId),
        ),
      );
      return records.map(record => ({id: record.id, record}));
    },
  };
}

/** Reads `ids` from `source`. Those that it does not select are deleted from the device. */
function createIdStep(trx, {definition, keyColumns, getKey, findRecords}, ids) {
  const sortedIds = [...ids].sort();
  return {
    collection: definition.collection,
    async readEntries(afterId, limit) {
      const nextIds = sortedIds
        .filter(id => id > (afterId ?? ''))
        .slice(0, limit);
      const records = await queryInChunks(nextIds.map(getKey), keys =>
        findRecords(trx, query => query.whereIn(keyColumns, keys)),
      );
      const recordsById = new Map(records.map(record => [record.id, record]));
      return nextIds.map(id => ({id, record: recordsById.get(id)}));
    },
  };
}

/** Reads the records that changed, and those that copy a changed field, such as a customer's name. */
export function listDeltaSteps(trx, source, getChangedIds) {
  const {definition} = source;
  const lookups = uniqBy(
    Object.values(describeColumns(definition).lookups),
    ([foreignKey]) => foreignKey,
  );
  return [
    createIdStep(
      trx,
      source,
      getChangedIds(definition.feedKey ?? definition.collection),
    ),
    ...lookups.map(([foreignKey, collection]) => {
      const ids = [...getChangedIds(getLookupFeedKey(collection))];
      // The list keeps its length, because a cursor holds an index into it.
      return ids.length > 0
        ? createScanStep(trx, source, query => query.whereIn(foreignKey, ids))
        : createIdStep(trx, source, []);
    }),
  ];
}

/** Returns `steps` with their first reads done, which share their round trips. */
export function prefetchSteps(steps) {
  return Promise.all(
    steps.map(async ({collection, readEntries}) => {
      const firstEntries = await readEntries(undefined, FIRST_READ_COUNT);
      return {
        collection,
        readEntries: (afterId, limit) =>
          afterId ? readEntries(afterId, limit) : firstEntries,
      };
    }),
  );
}

/**
 * Runs `steps` from `progress` on. Returns `{changes, progress}`, without `progress` once all are complete.
 * `changes` is `{collection: {records, deletedIds}}`, each a Map from an id to the JSON that `user` may see.
 */
export async function fillPage(
  steps,
  user,
  {stepIndex, afterId} = {stepIndex: 0},
) {
  const changes = {};
  let remainingLength = MAX_PAGE_LENGTH;
  let limit = FIRST_READ_COUNT;
  while (stepIndex < steps.length) {
    const {collection, readEntries} = steps[stepIndex];
    const entries = await readEntries(afterId, limit);
    const lengthBefore = remainingLength;
    for (const {id, record} of entries) {
      if (remainingLength <= 0) {
        return {changes, progress: {stepIndex, afterId}};
      }
      const json = JSON.stringify(omitHiddenFields(user, record ?? id));
      changes[collection] ??= {records: new Map(), deletedIds: new Map()};
      changes[collection][record ? 'records' : 'deletedIds'].set(id, json);
      remainingLength -= json.length;
      afterId = id;
    }
    if (entries.length < limit) {
      [stepIndex, afterId, limit] = [
        stepIndex + 1,
        undefined,
        FIRST_READ_COUNT,
      ];
    } else {
      const meanLength = (lengthBefore - remainingLength) / entries.length;
      limit = clamp(
        Math.ceil(remainingLength / meanLength) + 1,
        1,
        MAX_READ_COUNT,
      );
    }
  }
  return {changes};
}
