const NO_RECORDS = Object.freeze([]);
const MAX_ARRAY_LENGTH = 8;

function getKeys(getKey, record) {
  const keys = getKey(record);
  if (Array.isArray(keys)) {
    return keys;
  }
  return keys ? [keys] : NO_RECORDS;
}

// An index entry takes the least memory that its records allow: the only record, an array, or a Set.

function listEntryRecords(entry) {
  if (!entry) {
    return NO_RECORDS;
  }
  return entry instanceof Set || Array.isArray(entry) ? [...entry] : [entry];
}

function addToEntry(entry, record) {
  if (!entry) {
    return record;
  }
  if (entry instanceof Set) {
    return entry.add(record);
  }
  const records = listEntryRecords(entry)
    .filter(other => other !== record)
    .concat(record);
  return records.length > MAX_ARRAY_LENGTH ? new Set(records) : records;
}

/** Returns null when `record` was the last of `entry`. */
function removeFromEntry(entry, record) {
  if (entry instanceof Set) {
    entry.delete(record);
    return entry.size > 0 ? entry : null;
  }
  const records = listEntryRecords(entry).filter(other => other !== record);
  return records.length > 0 ? records : null;
}

/** Records by id, with secondary indexes. A null record marks a deletion. */
export default class Collection {
  constructor(MapClass, indexFunctions = {}) {
    this.records = new MapClass();
    this.indexes = new Map(
      Object.entries(indexFunctions).map(([name, getKey]) => [
        name,
        {getKey, entries: new MapClass()},
      ]),
    );
  }

  set(id, record) {
    this.updateIndexes(this.records.get(id), removeFromEntry);
    this.records.set(id, record);
    this.updateIndexes(record, addToEntry);
  }

  delete(id) {
    this.updateIndexes(this.records.get(id), removeFromEntry);
    this.records.delete(id);
  }

  find(indexName, key) {
    return listEntryRecords(this.indexes.get(indexName).entries.get(key));
  }

  updateIndexes(record, updateEntry) {
    if (!record) {
      return;
    }
    for (const {getKey, entries} of this.indexes.values()) {
      for (const key of getKeys(getKey, record)) {
        const entry = updateEntry(entries.get(key), record);
        if (entry) {
          entries.set(key, entry);
        } else {
          entries.delete(key);
        }
      }
    }
  }
}
