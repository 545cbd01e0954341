import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {REPLICA_FORMAT_VERSION} from '@aisleworks/domain/records.js';
import {chunk, isEqual} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';

const MANIFEST_KEY = 'replica';
const SEGMENT_PREFIX = 'replica:';
const MAX_SEGMENT_COUNT = 400;
const RECORDS_PER_SEGMENT = 5000;

const EMPTY_MANIFEST = {
  formatVersion: REPLICA_FORMAT_VERSION,
  scope: null,
  cursor: null,
  segmentKeys: [],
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
 * sync page. The manifest is written last and commits the segments, the cursor and `postedIds`, the
 * queued transactions whose effects the segments hold, in one step.
 */
export function createReplica(storage) {
  const listeners = new Set();
  let manifest = EMPTY_MANIFEST;
  let snapshot = {store: new RecordStore(), scope: null, postedIds: new Set()};

  function publishSnapshot(store) {
    snapshot = {
      store,
      scope: manifest.scope,
      postedIds: new Set(manifest.postedIds),
    };
    listeners.forEach(listener => listener());
  }

  async function writeLog(fields, retainedKeys, segments) {
    const newKeys = segments.map(() => SEGMENT_PREFIX + createUuid());
    for (const [index, segment] of segments.entries()) {
      await storage.setItem(newKeys[index], JSON.stringify(segment));
    }
    const nextManifest = {
      ...manifest,
      ...fields,
      segmentKeys: [...retainedKeys, ...newKeys],
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(nextManifest));
    manifest = nextManifest;
  }

  /** Stores and then applies the `segments` of one complete sync. Calls must not overlap. */
  async function commitSegments({reset, segments, ...fields}) {
    const hasChanges =
      reset ||
      segments.length > 0 ||
      !isEqual(
        [fields.scope, fields.postedIds],
        [manifest.scope, manifest.postedIds],
      );
    if (!hasChanges && fields.cursor === manifest.cursor) {
      return;
    }
    await writeLog(fields, reset ? [] : manifest.segmentKeys, segments);
    if (hasChanges) {
      const store = reset ? new RecordStore() : snapshot.store;
      segments.forEach(segment => applySegment(store, segment));
      publishSnapshot(store);
    }
    const needsCompaction = manifest.segmentKeys.length > MAX_SEGMENT_COUNT;
    if (needsCompaction) {
      await writeLog({}, [], splitIntoSegments(snapshot.store));
    }
    if (reset || needsCompaction) {
      await storage.removeUnusedItems(SEGMENT_PREFIX, manifest.segmentKeys);
    }
  }

  return {
    commitSegments,
    clearRecords: () =>
      commitSegments({
        ...EMPTY_MANIFEST,
        postedIds: manifest.postedIds,
        reset: true,
        segments: [],
      }),
    getCursor: () => manifest.cursor,

    /** Returns `{store, scope, postedIds}`; the object changes whenever the replica does. */
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Loads the stored replica. An unreadable one stays empty and is downloaded again. */
    async loadSegments() {
      try {
        const storedManifest = JSON.parse(await storage.getItem(MANIFEST_KEY));
        if (storedManifest?.formatVersion === REPLICA_FORMAT_VERSION) {
          const store = new RecordStore();
          const texts = await Promise.all(
            storedManifest.segmentKeys.map(key => storage.getItem(key)),
          );
          texts.forEach(text => applySegment(store, JSON.parse(text)));
          manifest = storedManifest;
          publishSnapshot(store);
        }
      } catch (error) {
        console.warn('The stored replica is unreadable', error);
      }
    },
  };
}
