import {compact, mapValues} from 'es-toolkit';

/** An index entry is an array, which is smaller, until it exceeds this length, and then a Set, which deletes faster. */
const MAX_ARRAY_LENGTH = 200;

function listKeys(getKey, record) {
  const keys = record && getKey(record);
  return Array.isArray(keys) ? new Set(keys) : compact([keys]);
}

const getEntrySize = records => records.length ?? records.size;

/**
 * Records by id, with secondary indexes. A null record marks a deletion. The optional `onChange(before, after)` is
 * called after each change.
 */
export default class Collection {
  records = new Map();
  onChange = null;

  constructor(indexFunctions = {}) {
    this.indexes = mapValues(indexFunctions, getKey => ({
      getKey,
      recordsByKey: new Map(),
    }));
  }

  set(id, record) {
    const previousRecord = this.records.get(id);
    this.removeFromIndexes(previousRecord);
    this.records.set(id, record);
    for (const {getKey, recordsByKey} of Object.values(this.indexes)) {
      for (const key of listKeys(getKey, record)) {
        const records = recordsByKey.get(key);
        if (!records) {
          recordsByKey.set(key, [record]);
        } else if (!Array.isArray(records)) {
          records.add(record);
        } else if (records.push(record) > MAX_ARRAY_LENGTH) {
          recordsByKey.set(key, new Set(records));
        }
      }
    }
    this.onChange?.(previousRecord, record);
  }

  delete(id) {
    const record = this.records.get(id);
    this.removeFromIndexes(record);
    if (this.records.delete(id)) {
      this.onChange?.(record, null);
    }
  }

  find(indexName, key) {
    return [...(this.indexes[indexName].recordsByKey.get(key) ?? [])];
  }

  hasMatch(indexName, key, predicate) {
    for (const record of this.indexes[indexName].recordsByKey.get(key) ?? []) {
      if (predicate(record)) {
        return true;
      }
    }
    return false;
  }

  countRecords(indexName, key) {
    return getEntrySize(this.indexes[indexName].recordsByKey.get(key) ?? []);
  }

  removeFromIndexes(record) {
    if (!record) {
      return;
    }
    for (const {getKey, recordsByKey} of Object.values(this.indexes)) {
      for (const key of listKeys(getKey, record)) {
        const records = recordsByKey.get(key);
        if (Array.isArray(records)) {
          records.splice(records.indexOf(record), 1);
        } else {
          records.delete(record);
        }
        if (getEntrySize(records) === 0) {
          recordsByKey.delete(key);
        }
      }
    }
  }
}
