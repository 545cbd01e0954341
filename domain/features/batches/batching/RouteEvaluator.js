/* eslint-disable no-bitwise */
import {buildPickGrid, MAX_ROUTE_LENGTH, WORD_SIZE} from './buildPickGrid.js';

const UNREACHABLE = 2 * MAX_ROUTE_LENGTH;
const CACHE_ENTRY_COUNT = 2 ** 16;

// A batch's summary of one column: two words each for the slots that at least one, two and three of its
// orders need, then the lengths of the return visits (routing/singleBlockRoute.js).
const ONCE = 0;
const TWICE = 2;
const THRICE = 4;
const FRONT_RETURN = 6;
const BACK_RETURN = 7;
const SHORTEST_RETURN = 8;
const SUMMARY_SIZE = 9;

/** The cost of a column in `workCount`, relative to that of a slot. */
const COLUMN_WORK = 6;

/**
 * Calculates the length of the shortest single-block route of a batch after it exchanges up to two
 * orders, in time that does not depend on its order count. Batches and orders are indexes, and the
 * order index `orders.length` means no order. Lengths are in the units of `buildPickGrid`.
 */
export default class RouteEvaluator {
  /** A deterministic measure of the time spent. */
  workCount = 0;

  constructor(layout, orders, batchCount, random) {
    this.grid = buildPickGrid(layout, orders);
    this.depotRow = orders.length + 1;
    this.batchSize = this.grid.columnWidths.length * SUMMARY_SIZE;
    this.scratchOffset = batchCount * this.batchSize;
    this.summaries = new Int32Array(this.scratchOffset + SUMMARY_SIZE);
    // Zobrist hashes of two words: one selects a cache entry, and the other verifies it.
    this.orderHashes = Int32Array.from(
      {length: 2 * (orders.length + 1)},
      (value, index) =>
        index < 2 * orders.length
          ? Math.imul(random.drawInt32(), 0x2545f491)
          : 0,
    );
    this.batchHashes = new Int32Array(2 * batchCount);
    this.cache = new Int32Array(2 * CACHE_ENTRY_COUNT);
  }

  /** Stores that `batch` consists of the orders `members`. */
  setMembers(batch, members) {
    const {summaries, batchHashes, orderHashes} = this;
    const {masks, wordCount} = this.grid;
    let offset = batch * this.batchSize;
    for (let word = 0; word < wordCount; word += 2, offset += SUMMARY_SIZE) {
      let isChanged = false;
      for (let half = 0; half < 2; half += 1) {
        let once = masks[this.depotRow * wordCount + word + half];
        let twice = once;
        let thrice = once;
        for (let index = 0; index < members.length; index += 1) {
          const mask = masks[members[index] * wordCount + word + half];
          thrice |= twice & mask;
          twice |= once & mask;
          once |= mask;
        }
        isChanged ||= once !== summaries[offset + ONCE + half];
        summaries[offset + ONCE + half] = once;
        summaries[offset + TWICE + half] = twice;
        summaries[offset + THRICE + half] = thrice;
      }
      if (isChanged) {
        this.writeReturnLengths(
          offset,
          word,
          summaries[offset + ONCE],
          summaries[offset + ONCE + 1],
        );
      }
    }
    batchHashes[2 * batch] = 0;
    batchHashes[2 * batch + 1] = 0;
    for (const order of members) {
      batchHashes[2 * batch] ^= orderHashes[2 * order];
      batchHashes[2 * batch + 1] ^= orderHashes[2 * order + 1];
    }
    this.workCount += (wordCount >> 1) * (members.length + COLUMN_WORK);
  }

  /** Summarizes the slots `lowMask` and `highMask` of the column that starts at `word`. */
  writeReturnLengths(offset, word, lowMask, highMask) {
    const {slotPositions, aisleLength} = this.grid;
    let lastPosition = 0;
    let firstPosition = aisleLength;
    let largestGap = 0;
    let slotCount = 0;
    for (let half = 1; half >= 0; half -= 1) {
      for (let mask = half ? highMask : lowMask; mask !== 0; slotCount += 1) {
        const bit = WORD_SIZE - 1 - Math.clz32(mask);
        const position = slotPositions[(word + half) * WORD_SIZE + bit];
        mask ^= 1 << bit;
        lastPosition = Math.max(lastPosition, position);
        largestGap = Math.max(largestGap, firstPosition - position);
        firstPosition = position;
      }
    }
    this.summaries[offset + FRONT_RETURN] = 2 * lastPosition;
    this.summaries[offset + BACK_RETURN] = 2 * (aisleLength - firstPosition);
    this.summaries[offset + SHORTEST_RETURN] =
      2 * (aisleLength - Math.max(largestGap, firstPosition));
    this.workCount += slotCount + COLUMN_WORK;
  }

  /** Returns the route length of `batch` without its orders `removedA` and `removedB`, and with `addedA` and `addedB`. */
  measureExchange(batch, removedA, removedB, addedA, addedB) {
    const {cache} = this;
    const index =
      2 *
      ((this.hashExchange(0, batch, removedA, removedB, addedA, addedB) >>>
        16) %
        CACHE_ENTRY_COUNT);
    const checksum = this.hashExchange(
      1,
      batch,
      removedA,
      removedB,
      addedA,
      addedB,
    );
    if (cache[index] !== checksum) {
      cache[index] = checksum;
      cache[index + 1] = this.calculateLength(
        batch,
        removedA,
        removedB,
        addedA,
        addedB,
      );
    }
    return cache[index + 1];
  }

  hashExchange(word, batch, removedA, removedB, addedA, addedB) {
    const {orderHashes} = this;
    return (
      this.batchHashes[2 * batch + word] ^
      orderHashes[2 * removedA + word] ^
      orderHashes[2 * removedB + word] ^
      orderHashes[2 * addedA + word] ^
      orderHashes[2 * addedB + word]
    );
  }

  /** The transitions of routing/singleBlockRoute.js, unrolled and without the route itself. */
  calculateLength(batch, removedA, removedB, addedA, addedB) {
    const {summaries} = this;
    const {masks, wordCount, aisleLength, columnWidths} = this.grid;
    let odd = UNREACHABLE;
    let joined = UNREACHABLE;
    let split = UNREACHABLE;
    let front = 0;
    let back = 0;
    let crossing = 0;
    let isStarted = false;
    let offset = batch * this.batchSize;
    for (let word = 0; word < wordCount; word += 2, offset += SUMMARY_SIZE) {
      let lowMask = 0;
      let highMask = 0;
      for (let half = 0; half < 2; half += 1) {
        const maskA = masks[removedA * wordCount + word + half];
        const maskB = masks[removedB * wordCount + word + half];
        lowMask = highMask;
        highMask =
          (summaries[offset + ONCE + half] & ~(maskA | maskB)) |
          (summaries[offset + TWICE + half] & ~(maskA & maskB)) |
          summaries[offset + THRICE + half] |
          masks[addedA * wordCount + word + half] |
          masks[addedB * wordCount + word + half];
      }
      crossing += isStarted ? 2 * columnWidths[word >> 1] : 0;
      if ((lowMask | highMask) === 0) {
        continue;
      }
      let lengthsOffset = offset;
      if (
        lowMask !== summaries[offset + ONCE] ||
        highMask !== summaries[offset + ONCE + 1]
      ) {
        lengthsOffset = this.scratchOffset;
        this.writeReturnLengths(lengthsOffset, word, lowMask, highMask);
      }
      const shortestReturn = summaries[lengthsOffset + SHORTEST_RETURN];
      const wasOdd = odd + crossing;
      const wasJoined = joined + 2 * crossing;
      const wasUnjoined =
        Math.min(Math.min(front, back), split + crossing) + crossing;
      odd = Math.min(
        wasOdd + shortestReturn,
        Math.min(wasUnjoined, wasJoined) + aisleLength,
      );
      joined = Math.min(
        Math.min(wasOdd, wasUnjoined + aisleLength) + aisleLength,
        wasJoined + shortestReturn,
      );
      split = wasUnjoined + shortestReturn;
      front = Math.min(
        joined,
        front + crossing + summaries[lengthsOffset + FRONT_RETURN],
      );
      back = Math.min(
        joined,
        back + crossing + summaries[lengthsOffset + BACK_RETURN],
      );
      crossing = 0;
      isStarted = true;
    }
    this.workCount += (wordCount >> 1) * COLUMN_WORK;
    return Math.min(front, back);
  }
}
