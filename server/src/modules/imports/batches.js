import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

export const ROWS_PER_BATCH = 2000;

/** Returns a Map from each `getKey(record)` to its records, in first-seen order. */
export function indexRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (groups.has(key)) {
      groups.get(key).push(record);
    } else {
      groups.set(key, [record]);
    }
  }
  return groups;
}

export function groupRows(rows, getKey) {
  return [...indexRecords(rows, getKey).values()];
}

/** Returns the distinct non-empty values of `column`. */
export function listValues(rows, column) {
  return [...new Set(rows.map(row => row[column]).filter(Boolean))];
}

/**
 * Yields `entries` in batches of about ROWS_PER_BATCH rows, lets other requests run in between, and
 * calls `onProgress(fraction)`. An entry is a row, an array of rows, or a record with `lines`.
 */
export async function* generateBatches(entries, onProgress) {
  let start = 0;
  let rowCount = 0;
  for (const [index, entry] of entries.entries()) {
    rowCount += (entry.lines ?? entry).length || 1;
    if (rowCount >= ROWS_PER_BATCH || index === entries.length - 1) {
      yield entries.slice(start, index + 1);
      start = index + 1;
      rowCount = 0;
      await onProgress(start / entries.length);
      await yieldToEventLoop();
    }
  }
}
