import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {constants, deflateRawSync, inflateRawSync} from 'node:zlib';

const ROWS_PER_PAGE = 500;

/** Returns how many rows `entry` stands for: it is a row, an array of rows, or a record with `lines`. */
export function countRows(entry) {
  return (entry.lines ?? entry).length || 1;
}

/**
 * An append-only list of JSON values, compressed outside the heap, which V8 lets grow to four times
 * its live size. Iteration is asynchronous and yields copies.
 */
export default class PackedList {
  length = 0;
  pages = [];
  pendingValues = [];
  pendingRowCount = 0;

  push(value) {
    this.length += 1;
    this.pendingValues.push(value);
    this.pendingRowCount += countRows(value);
    if (this.pendingRowCount >= ROWS_PER_PAGE) {
      this.packPendingValues();
    }
  }

  packPendingValues() {
    const json = JSON.stringify(this.pendingValues.splice(0));
    this.pages.push(deflateRawSync(json, {level: constants.Z_BEST_SPEED}));
    this.pendingRowCount = 0;
  }

  async *[Symbol.asyncIterator]() {
    this.packPendingValues();
    for (const page of this.pages) {
      yield* JSON.parse(inflateRawSync(page));
      await yieldToEventLoop();
    }
  }
}
