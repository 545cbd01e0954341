import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {REPLICA_FORMAT_VERSION} from '@aisleworks/domain/records.js';
import {chunk, isEqual} from 'es-toolkit';
import {createDocumentStorage} from './documentStorage.js';

const REPLICA_KEY = 'replica';
const MAX_SEGMENT_COUNT = 400;
const RECORDS_PER_SEGMENT = 5000;

const EMPTY_HEADER = {
  formatVersion: REPLICA_FORMAT_VERSION,
  scope: null,
  cursor: null,
  postedIds: [],
};

const EMPTY_DOCUMENT = {header: [{value: EMPTY_HEADER}], segments: []};

function applySegment(store, segment) {
  for (const [collection, {records, deletedIds}] of Object.entries(segment)) {
    store.putAll({[collection]: records});
    deletedIds.forEach(id => store.delete(collection, id));
  }
}

function splitIntoSegments(store) {
  return [...store.collections.keys()].flatMap(collection =>
    chunk(store.list(collection), RECORDS_PER_SEGMENT).map(records => ({
      [collection]: {records, deletedIds: []},
    })),
  );
}

/**
 * The device's copy of one warehouse. It is stored as a log of segments, each the `changes` of one
 * sync page. One write commits the segments, the cursor and `postedIds`, the queued transactions
 * whose effects the segments hold.
 */
export function createReplica(storage) {
  const documents = createDocumentStorage(storage);
  const listeners = new Set();
  let header = EMPTY_HEADER;
  let segmentParts = [];
  let isOutdated = false;
  let snapshot = {store: new RecordStore(), scope: null, postedIds: new Set()};

  function publishSnapshot(store) {
    snapshot = {
      store,
      scope: header.scope,
      postedIds: new Set(header.postedIds),
    };
    listeners.forEach(listener => listener());
  }

  function retainDocument(document) {
    header = document.header[0].value;
    // Without their values, the parts keep no superseded records in memory.
    segmentParts = document.segments.map(({location}) => ({location}));
  }

  async function writeLog(fields, retainedParts, segments) {
    retainDocument(
      await documents.writeDocument(REPLICA_KEY, {
        header: [{value: {...header, ...fields}, isVolatile: true}],
        segments: [...retainedParts, ...segments.map(value => ({value}))],
      }),
    );
  }

  function changesSnapshot({reset, segments, scope, postedIds}) {
    return (
      reset ||
      segments.length > 0 ||
      !isEqual([scope, postedIds], [header.scope, header.postedIds])
    );
  }

  function applySegments({reset, segments}) {
    const store = reset ? new RecordStore() : snapshot.store;
    segments.forEach(segment => applySegment(store, segment));
    publishSnapshot(store);
  }

  /** Applies the stored segments that follow `knownParts`, or all of them when the log was rewritten. */
  async function readLog(knownParts) {
    const storedDocument = await documents.readDocument(REPLICA_KEY, {
      segments: knownParts,
    });
    isOutdated =
      storedDocument?.header[0].value.formatVersion !== REPLICA_FORMAT_VERSION;
    const document = isOutdated ? EMPTY_DOCUMENT : storedDocument;
    const reset = segmentParts.some(
      ({location}, index) =>
        !isEqual(location, document.segments[index]?.location),
    );
    const segments = document.segments
      .slice(reset ? 0 : segmentParts.length)
      .map(part => part.value);
    // A rewritten log can retain known parts, which have no values.
    if (segments.includes(undefined)) {
      return readLog([]);
    }
    const update = {...document.header[0].value, reset, segments};
    const hasChanges = changesSnapshot(update);
    retainDocument(document);
    if (hasChanges) {
      applySegments(update);
    }
  }

  /** Stores and then applies the `segments` of one complete sync. Calls must not overlap. */
  async function commitSegments(update) {
    const {reset, segments, ...fields} = update;
    const hasChanges = changesSnapshot(update);
    if (!hasChanges && fields.cursor === header.cursor) {
      return;
    }
    await writeLog(fields, reset ? [] : segmentParts, segments);
    if (hasChanges) {
      applySegments(update);
    }
    if (segmentParts.length > MAX_SEGMENT_COUNT) {
      await writeLog({}, [], splitIntoSegments(snapshot.store));
    }
  }

  return {
    commitSegments,
    clearRecords: () =>
      commitSegments({
        ...EMPTY_HEADER,
        postedIds: header.postedIds,
        reset: true,
        segments: [],
      }),
    getCursor: () => header.cursor,

    /** Returns `{store, scope, postedIds}`; the object changes whenever the replica does. */
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Loads what was stored since the last call. An unreadable replica is downloaded again. */
    async loadSegments() {
      try {
        await readLog(segmentParts);
      } catch (error) {
        console.warn('The stored replica is unreadable', error);
      }
    },

    /** Removes orphans, or all of an outdated replica. Call it after `loadSegments` and before any commit. */
    removeUnusedKeys: () =>
      isOutdated
        ? documents.removeDocument(REPLICA_KEY)
        : documents.removeOrphans(REPLICA_KEY),
  };
}
