import {union} from 'es-toolkit';
import Collection from './Collection.js';
import {COLLECTION_INDEXES} from './collections.js';

/**
 * The state that business rules read: the replica on a device, the locked rows on the server.
 * An overlay reads through to its parent and keeps its own writes. Records are immutable.
 */
export default class RecordStore {
  collections = new Map();

  constructor(parent = null) {
    this.parent = parent;
    this.root = parent?.root ?? this;
  }

  /** Creates a store from `{collectionName: records}`. */
  static from(recordsByCollection) {
    const store = new RecordStore();
    store.putAll(recordsByCollection);
    return store;
  }

  createOverlay() {
    return new RecordStore(this);
  }

  /** Returns the record, or null. */
  get(name, id) {
    const record = this.collections.get(name)?.records.get(id);
    return record === undefined ? (this.parent?.get(name, id) ?? null) : record;
  }

  /** Returns the records whose index `indexName` contains `key`. */
  find(name, indexName, key) {
    const ownRecords = this.collections.get(name)?.find(indexName, key) ?? [];
    return this.mergeRecords(
      name,
      this.parent?.find(name, indexName, key),
      ownRecords,
    );
  }

  /** Returns whether `find` has a record that satisfies `predicate`, without listing its records. */
  hasMatch(name, indexName, key, predicate = Boolean) {
    const collection = this.collections.get(name);
    return Boolean(
      collection?.hasMatch(indexName, key, predicate) ||
      this.parent?.hasMatch(
        name,
        indexName,
        key,
        record => predicate(record) && !collection?.records.has(record.id),
      ),
    );
  }

  list(name) {
    const ownRecords = [...this.getCollection(name).records.values()].filter(
      Boolean,
    );
    return this.mergeRecords(name, this.parent?.list(name), ownRecords);
  }

  /** Returns the keys of an index. An overlay also returns those whose records it has deleted. */
  listIndexKeys(name, indexName) {
    return union(this.parent?.listIndexKeys(name, indexName) ?? [], [
      ...this.getCollection(name).indexes[indexName].recordsByKey.keys(),
    ]);
  }

  /** Returns the ids that this overlay and those below it have written or deleted. An id can occur twice. */
  listOverlayIds(name) {
    return this.parent
      ? [
          ...this.parent.listOverlayIds(name),
          ...(this.collections.get(name)?.records.keys() ?? []),
        ]
      : [];
  }

  /** Returns true when `listIndexKeys` would return a key, without listing them. */
  hasIndexKeys(name, indexName) {
    return (
      this.getCollection(name).indexes[indexName].recordsByKey.size > 0 ||
      Boolean(this.parent?.hasIndexKeys(name, indexName))
    );
  }

  hasRecords(name, viewer = this) {
    for (const id of this.collections.get(name)?.records.keys() ?? []) {
      if (viewer.get(name, id)) {
        return true;
      }
    }
    return this.parent?.hasRecords(name, viewer) ?? false;
  }

  put(name, record) {
    this.getCollection(name).set(record.id, record);
  }

  putAll(recordsByCollection) {
    for (const [name, records] of Object.entries(recordsByCollection)) {
      records.forEach(record => this.put(name, record));
    }
  }

  delete(name, id) {
    if (this.parent) {
      this.getCollection(name).set(id, null);
    } else {
      this.getCollection(name).delete(id);
    }
  }

  /** Returns an overlay's own writes as `{collection, id, record}`; `record` is null when deleted. */
  getChanges() {
    return [...this.collections].flatMap(([collection, {records}]) =>
      [...records].map(([id, record]) => ({collection, id, record})),
    );
  }

  applyChanges(changes) {
    for (const {collection, id, record} of changes) {
      if (record) {
        this.put(collection, record);
      } else {
        this.delete(collection, id);
      }
    }
  }

  getCollection(name) {
    if (!this.collections.has(name)) {
      this.collections.set(name, new Collection(COLLECTION_INDEXES[name]));
    }
    return this.collections.get(name);
  }

  mergeRecords(name, parentRecords, ownRecords) {
    if (!parentRecords) {
      return ownRecords;
    }
    const records = this.collections.get(name)?.records;
    return records?.size
      ? parentRecords
          .filter(record => !records.has(record.id))
          .concat(ownRecords)
      : parentRecords;
  }
}
