import {sumBy} from 'es-toolkit';
import {countRows} from './PackedList.js';

export const ROWS_PER_BATCH = 500;

/** Returns the groups of `rows` with equal keys, as a list that holds only unfinished groups in memory. */
export async function groupRows(rows, getKey) {
  const sizesByKey = new Map();
  for await (const row of rows) {
    const key = getKey(row);
    sizesByKey.set(key, (sizesByKey.get(key) ?? 0) + 1);
  }
  const length = sizesByKey.size;
  sizesByKey.forEach((size, key) => size === 1 && sizesByKey.delete(key));
  return {
    length,
    async *[Symbol.asyncIterator]() {
      const openGroups = new Map();
      for await (const row of rows) {
        const key = getKey(row);
        const group = openGroups.get(key) ?? [];
        if (group.push(row) < sizesByKey.get(key)) {
          openGroups.set(key, group);
        } else {
          openGroups.delete(key);
          yield group;
        }
      }
    },
  };
}

/** Returns the distinct non-empty values of `column`. */
export function listValues(rows, column) {
  return [...new Set(rows.map(row => row[column]).filter(Boolean))];
}

/** Yields the entries of `lists` in batches of about ROWS_PER_BATCH rows, and calls `onProgress(fraction)`. */
export async function* generateBatches(lists, onProgress) {
  const entryCount = sumBy(lists, list => list.length);
  const batch = [];
  let readCount = 0;
  let rowCount = 0;
  for (const list of lists) {
    for await (const entry of list) {
      batch.push(entry);
      readCount += 1;
      rowCount += countRows(entry);
      if (rowCount >= ROWS_PER_BATCH || readCount === entryCount) {
        yield batch.splice(0);
        rowCount = 0;
        await onProgress(readCount / entryCount);
      }
    }
  }
}
