import {generatePages} from '../../../records/paging.js';
import {yieldToDevices} from '../../../yieldToDevices.js';

export const ROWS_PER_BATCH = 500;

/** Saving is not sliced, so its batches are smaller. */
export const ROWS_PER_WRITE = 200;

/** Returns how many rows `entry` stands for: it is a row, an array of rows, or a record with `lines`. */
function countRows(entry) {
  return (entry.lines ?? entry).length || 1;
}

/** Returns the entries from `startIndex` on that stand for about `batchSize` rows. */
function sliceBatch(entries, startIndex, batchSize) {
  let endIndex = startIndex;
  let rowCount = 0;
  while (endIndex < entries.length && rowCount < batchSize) {
    rowCount += countRows(entries[endIndex]);
    endIndex += 1;
  }
  return entries.slice(startIndex, endIndex);
}

/** Yields `entries` in batches. After each batch it calls `onProgress(fraction)` and yields to the event loop. */
export async function* generateBatches(
  entries,
  onProgress,
  batchSize = ROWS_PER_BATCH,
) {
  for (let index = 0; index < entries.length;) {
    const batch = sliceBatch(entries, index, batchSize);
    index += batch.length;
    yield batch;
    await onProgress?.(index / entries.length);
    await yieldToDevices();
  }
}

/** Yields `[batch, await prepareBatch(batch)]` for `generateBatches`. Each is prepared while its predecessor is consumed. */
export async function* generatePreparedBatches(
  entries,
  prepareBatch,
  onProgress,
) {
  const preparations = generatePages(async ({limit, cursor: index = 0}) => {
    const batch = sliceBatch(entries, index, limit);
    const nextIndex = index + batch.length;
    return {
      data: await prepareBatch(batch),
      nextCursor: nextIndex < entries.length ? nextIndex : null,
    };
  }, ROWS_PER_BATCH);
  for await (const batch of generateBatches(entries, onProgress)) {
    yield [batch, (await preparations.next()).value];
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
