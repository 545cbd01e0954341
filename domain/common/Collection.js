import {compact, mapValues} from 'es-toolkit';

function listKeys(getKey, record) {
  const keys = record && getKey(record);
  return Array.isArray(keys) ? new Set(keys) : compact([keys]);
}

/** Records by id, with secondary indexes. A null record marks a deletion. */
export default class Collection {
  records = new Map();

  constructor(indexFunctions = {}) {
    this.indexes = mapValues(indexFunctions, getKey => ({
      getKey,
      recordsByKey: new Map(),
    }));
  }

  set(id, record) {
    this.removeFromIndexes(this.records.get(id));
    this.records.set(id, record);
    for (const {getKey, recordsByKey} of Object.values(this.indexes)) {
      for (const key of listKeys(getKey, record)) {
        if (recordsByKey.has(key)) {
          recordsByKey.get(key).push(record);
        } else {
          recordsByKey.set(key, [record]);
        }
      }
    }
  }

  delete(id) {
    this.removeFromIndexes(this.records.get(id));
    this.records.delete(id);
  }

  find(indexName, key) {
    return [...(this.indexes[indexName].recordsByKey.get(key) ?? [])];
  }

  removeFromIndexes(record) {
    if (!record) {
      return;
    }
    for (const {getKey, recordsByKey} of Object.values(this.indexes)) {
      for (const key of listKeys(getKey, record)) {
        const records = recordsByKey.get(key);
        records.splice(records.indexOf(record), 1);
        if (records.length === 0) {
          recordsByKey.delete(key);
        }
      }
    }
  }
}
