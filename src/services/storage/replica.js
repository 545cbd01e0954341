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

  /** Stores and then applies the `segments` of one complete sync. Calls must not overlap. */
  async function commitSegments({reset, segments, ...fields}) {
    const hasChanges =
      reset ||
      segments.length > 0 ||
      !isEqual(
        [fields.scope, fields.postedIds],
        [header.scope, header.postedIds],
      );
    if (!hasChanges && fields.cursor === header.cursor) {
      return;
    }
    await writeLog(fields, reset ? [] : segmentParts, segments);
    if (hasChanges) {
      const store = reset ? new RecordStore() : snapshot.store;
      segments.forEach(segment => applySegment(store, segment));
      publishSnapshot(store);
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

    /** Loads the stored replica. An unreadable one stays empty and is downloaded again. */
    async loadSegments() {
      try {
        const document = await documents.readDocument(REPLICA_KEY);
        isOutdated =
          document?.header[0].value.formatVersion !== REPLICA_FORMAT_VERSION;
        if (!isOutdated) {
          const store = new RecordStore();
          document.segments.forEach(part => applySegment(store, part.value));
          retainDocument(document);
          publishSnapshot(store);
        }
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
