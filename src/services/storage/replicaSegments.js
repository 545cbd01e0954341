// A segment is `{collection: {records, deletedIds}}`. A stored record is live while the store holds that same object.
import {chunk, partition, sumBy} from 'es-toolkit';

const RECORDS_PER_SEGMENT = 2000;
const MAX_SMALL_RECORD_COUNT = 200;
const MAX_SMALL_SEGMENT_COUNT = 400;
const MAX_SUPERSEDED_RATIO = 0.1;
const MIN_GARBAGE_LENGTH = 2_000_000;
/** A compaction visits every record, so a large replica waits for more garbage: about a tenth of its size. */
const GARBAGE_LENGTH_PER_RECORD = 25;

function isSmallSegment(segment) {
  return (
    sumBy(Object.values(segment), ({records}) => records.length) <=
    MAX_SMALL_RECORD_COUNT
  );
}

/** Applies `segment` to `store`, and returns the length of the stored JSON that this makes garbage. */
export function applySegment(store, segment) {
  let garbageLength = 0;
  for (const [collection, {records, deletedIds}] of Object.entries(segment)) {
    const getStoredLength = id => {
      const record = store.get(collection, id);
      return record ? JSON.stringify(record).length : 0;
    };
    for (const record of records) {
      garbageLength += getStoredLength(record.id);
      store.put(collection, record);
    }
    for (const id of deletedIds) {
      garbageLength += getStoredLength(id) + id.length;
      store.delete(collection, id);
    }
  }
  return garbageLength;
}

export function needsCompaction(store, segments, garbageLength) {
  const recordCount = sumBy(
    [...store.collections.values()],
    ({records}) => records.size,
  );
  return (
    garbageLength >
      Math.max(MIN_GARBAGE_LENGTH, recordCount * GARBAGE_LENGTH_PER_RECORD) ||
    segments.filter(isSmallSegment).length > MAX_SMALL_SEGMENT_COUNT
  );
}

/**
 * Returns `{keptSegments, addedSegments}`, which together give the same `store` as `segments`. Large segments that
 * are mostly live are kept, so that a day's orders do not rewrite the catalogue.
 */
export function planCompaction(store, segments) {
  const isLive = (collection, record) =>
    store.get(collection, record.id) === record;
  const [keptSegments, replacedSegments] = partition(
    segments,
    segment =>
      !isSmallSegment(segment) &&
      Object.entries(segment).every(
        ([collection, {records, deletedIds}]) =>
          deletedIds.length +
            records.filter(record => !isLive(collection, record)).length <=
          records.length * MAX_SUPERSEDED_RATIO,
      ),
  );
  const addedSegments = [...store.collections.keys()].flatMap(collection => {
    const filterRecords = (part, isSelected) =>
      part.flatMap(
        segment => segment[collection]?.records.filter(isSelected) ?? [],
      );
    const liveRecords = filterRecords(replacedSegments, record =>
      isLive(collection, record),
    );
    const deletedIds = filterRecords(
      keptSegments,
      ({id}) => !store.get(collection, id),
    ).map(({id}) => id);
    return [
      ...chunk(liveRecords, RECORDS_PER_SEGMENT).map(records => ({
        records,
        deletedIds: [],
      })),
      ...(deletedIds.length > 0 ? [{records: [], deletedIds}] : []),
    ].map(changes => ({[collection]: changes}));
  });
  return {keptSegments: new Set(keptSegments), addedSegments};
}
