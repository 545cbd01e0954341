import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {prepareSummaries} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {REPLICA_FORMAT_VERSION} from '@aisleworks/domain/records.js';
import {isEqual, sumBy} from 'es-toolkit';
import {deferEvictions} from './deferEvictions.js';
import {createDocumentStorage} from './documentStorage.js';
import {
  applySegment,
  needsCompaction,
  planCompaction,
} from './replicaSegments.js';

const REPLICA_KEY = 'replica';

const EMPTY_HEADER = {
  formatVersion: REPLICA_FORMAT_VERSION,
  scope: null,
  cursor: null,
  postedIds: [],
  deferredIds: [],
};

const EMPTY_DOCUMENT = {header: [{value: EMPTY_HEADER}], segments: []};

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
  let garbageLength = 0;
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
    segmentParts = document.segments;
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
    garbageLength =
      (reset ? 0 : garbageLength) +
      sumBy(segments, segment => applySegment(store, segment));
    segments.forEach(({balances}) =>
      prepareSummaries(store, balances?.records ?? []),
    );
    publishSnapshot(store);
  }

  async function compactLog() {
    const segments = segmentParts.map(part => part.value);
    if (needsCompaction(snapshot.store, segments, garbageLength)) {
      const {keptSegments, addedSegments} = planCompaction(
        snapshot.store,
        segments,
      );
      await writeLog(
        {},
        segmentParts.filter(part => keptSegments.has(part.value)),
        addedSegments,
      );
      garbageLength = 0;
    }
  }

  /** Applies the stored segments that follow the known ones, or all of them when the log was rewritten. */
  async function readLog() {
    const storedDocument = await documents.readDocument(REPLICA_KEY, {
      segments: segmentParts,
    });
    isOutdated =
      storedDocument?.header[0].value.formatVersion !== REPLICA_FORMAT_VERSION;
    const document = isOutdated ? EMPTY_DOCUMENT : storedDocument;
    const reset = segmentParts.some(
      ({location}, index) =>
        !isEqual(location, document.segments[index]?.location),
    );
    const knownParts = reset ? [] : segmentParts;
    const newParts = document.segments.slice(knownParts.length);
    const segments = newParts.map(part => part.value);
    const update = {...document.header[0].value, reset, segments};
    const hasChanges = changesSnapshot(update);
    // A part in the manifest is parsed by every read, and only its first value has the records of the store.
    retainDocument({...document, segments: [...knownParts, ...newParts]});
    if (hasChanges) {
      applySegments(update);
    }
  }

  /**
   * Stores and then applies the `segments` of one complete sync. `neededIds` are the orders that unsent work
   * refers to. Calls must not overlap.
   */
  async function commitSegments({neededIds = [], ...download}) {
    const update = {
      ...download,
      ...deferEvictions(snapshot.store, header.deferredIds, {
        ...download,
        neededIds: download.scope === header.scope ? neededIds : [],
      }),
    };
    const {reset, segments, ...fields} = update;
    const hasChanges = changesSnapshot(update);
    if (!hasChanges && fields.cursor === header.cursor) {
      return;
    }
    await writeLog(fields, reset ? [] : segmentParts, segments);
    if (hasChanges) {
      applySegments(update);
    }
    await compactLog();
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
        await readLog();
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
