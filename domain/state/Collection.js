const NO_RECORDS = Object.freeze([]);

function getKeys(getKey, record) {
  const keys = getKey(record);
  if (Array.isArray(keys)) {
    return keys;
  }
  return keys ? [keys] : NO_RECORDS;
}

/** Records by id, with secondary indexes. A null record marks a deletion. */
export default class Collection {
  records = new Map();

  constructor(indexFunctions = {}) {
    // Most keys have one record, so an entry is the record itself until a second one needs a Set.
    this.indexes = new Map(
      Object.entries(indexFunctions).map(([name, getKey]) => [
        name,
        {getKey, entries: new Map()},
      ]),
    );
  }

  set(id, record) {
    this.removeFromIndexes(id);
    this.records.set(id, record);
    if (!record) {
      return;
    }
    for (const {getKey, entries} of this.indexes.values()) {
      for (const key of getKeys(getKey, record)) {
        const entry = entries.get(key);
        if (entry instanceof Set) {
          entry.add(record);
        } else {
          entries.set(key, entry ? new Set([entry, record]) : record);
        }
      }
    }
  }

  delete(id) {
    this.removeFromIndexes(id);
    this.records.delete(id);
  }

  find(indexName, key) {
    const entry = this.indexes.get(indexName).entries.get(key);
    if (!entry) {
      return NO_RECORDS;
    }
    return entry instanceof Set ? [...entry] : [entry];
  }

  removeFromIndexes(id) {
    const record = this.records.get(id);
    if (!record) {
      return;
    }
    for (const {getKey, entries} of this.indexes.values()) {
      for (const key of getKeys(getKey, record)) {
        const entry = entries.get(key);
        if (entry === record || (entry?.delete?.(record) && entry.size === 0)) {
          entries.delete(key);
        }
      }
    }
  }
}
