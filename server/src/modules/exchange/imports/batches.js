import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

export const ROWS_PER_BATCH = 500;

/** Returns how many rows `entry` stands for: it is a row, an array of rows, or a record with `lines`. */
function countRows(entry) {
  return (entry.lines ?? entry).length || 1;
}

/**
 * Yields `entries` in batches of about ROWS_PER_BATCH rows. After each batch it calls
 * `onProgress(fraction)` and yields to the event loop.
 */
export async function* generateBatches(entries, onProgress) {
  let endIndex = 0;
  while (endIndex < entries.length) {
    const startIndex = endIndex;
    let rowCount = 0;
    while (endIndex < entries.length && rowCount < ROWS_PER_BATCH) {
      rowCount += countRows(entries[endIndex]);
      endIndex += 1;
    }
    yield entries.slice(startIndex, endIndex);
    await onProgress?.(endIndex / entries.length);
    await yieldToEventLoop();
  }
}

/** Returns the groups of `rows` with equal keys, in the order of their first rows. */
export async function groupRows(rows, getKey) {
  const groupsByKey = new Map();
  for await (const batch of generateBatches(rows)) {
    for (const row of batch) {
      const key = getKey(row);
      if (!groupsByKey.get(key)?.push(row)) {
        groupsByKey.set(key, [row]);
      }
    }
  }
  return [...groupsByKey.values()];
}

/** Returns the distinct non-empty values of `column`. */
export function listValues(rows, column) {
  return [...new Set(rows.map(row => row[column]).filter(Boolean))];
}
