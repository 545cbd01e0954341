import {sumBy} from 'es-toolkit';
import {compressBlocks, listBlocks, sumBlockBytes} from './blocks.js';
import {MAX_PAGE_LENGTH} from './fillPage.js';

const MAX_LOG_BYTES = 10_000_000;
/** Less than two full segments. */
const MAX_PAGE_BYTES = 2 * MAX_PAGE_LENGTH;
const MAX_SEGMENT_COUNT = 300;

const getSequenceNumber = ({feed}) => feed.sequenceNumber;
/** The number of the last feed row that has been read, in whole or in part. */
const getLastNumber = ({feed, delta}) => (delta?.end ?? feed).sequenceNumber;
const getDeltaKey = ({delta}) =>
  delta && [delta.stepIndex, delta.afterId, delta.end.sequenceNumber].join();
const isSamePosition = (left, right) =>
  getSequenceNumber(left) === getSequenceNumber(right) &&
  left.feed.createdAt === right.feed.createdAt &&
  getDeltaKey(left) === getDeltaKey(right);

/**
 * Consecutive results of `readDelta`, as segments `{start, end, blocks, byteCount}`. A record is only in the last
 * segment that has read it, so the segments after any position hold each of its changes once.
 */
export default class DeltaLog {
  segments = [];
  blocksByRecordKey = new Map();
  /** True while the last read did not reach the end of the feed. */
  hasMore = true;
  /** True when the last read included feed rows without a number, which no position covers. */
  hasUnnumberedRows = false;

  constructor({feed, delta}) {
    this.start = {feed, delta};
    this.end = this.start;
  }

  /** Returns the index of the segment that starts at `position`, or -1. */
  findBoundaryIndex(position) {
    return isSamePosition(this.end, position)
      ? this.segments.length
      : this.segments.findLastIndex(({start}) =>
          isSamePosition(start, position),
        );
  }

  /** Returns the index of the first segment that a replica at `position` lacks, or -1 when the log does not reach back to it. */
  findFirstIndex(position) {
    if (position.delta) {
      return this.findBoundaryIndex(position);
    }
    const {start, segments} = this;
    const number = getSequenceNumber(position);
    if (
      number < getLastNumber(start) ||
      (start.delta && number === getSequenceNumber(start))
    ) {
      return -1;
    }
    // A segment that ends where it starts holds feed rows that had no number yet.
    return (
      1 +
      segments.findLastIndex(
        segment =>
          !(this.hasUnnumberedRows && segment === segments.at(-1)) &&
          getSequenceNumber(segment.start) < number &&
          getLastNumber(segment.end) <= number,
      )
    );
  }

  /** Returns the `{blocks, end, hasMore}` that follow `position`, or null when the log does not reach back to it. */
  readPage(position) {
    const index = this.findFirstIndex(position);
    if (index < 0) {
      return null;
    }
    const segments = this.segments.slice(index);
    const blocks = [];
    let byteCount = 0;
    for (const segment of segments) {
      byteCount += segment.byteCount;
      if (
        byteCount > MAX_PAGE_BYTES &&
        blocks.length > 0 &&
        !isSamePosition(segment.start, position)
      ) {
        return {blocks, end: segment.start, hasMore: true};
      }
      // `appendDelta` may replace a block's fragment before the page is sent.
      for (const {collection, listName, fragment} of segment.blocks) {
        blocks.push({collection, listName, fragment});
      }
    }
    const end = this.hasMore && segments.length === 0 ? position : this.end;
    return {blocks, end, hasMore: this.hasMore};
  }

  /** Until this resolves, readers see earlier segments with or without the records that the new one replaces. */
  async appendDelta({changes, end, hasMore, hasUnnumberedRows}) {
    const blocks = listBlocks(changes);
    const newSegment = {start: this.end, end, blocks, byteCount: 0};
    const changedBlocks = new Set(blocks);
    for (const block of blocks) {
      block.segment = newSegment;
      for (const id of block.jsonById.keys()) {
        const previousBlock = this.blocksByRecordKey.get(block.collection + id);
        if (previousBlock) {
          previousBlock.jsonById.delete(id);
          changedBlocks.add(previousBlock);
        }
        this.blocksByRecordKey.set(block.collection + id, block);
      }
    }
    const hasEntries = block => block.jsonById.size > 0;
    await compressBlocks([...changedBlocks].filter(hasEntries));
    for (const {segment} of changedBlocks) {
      segment.blocks = segment.blocks.filter(hasEntries);
      segment.byteCount = sumBlockBytes(segment.blocks);
    }
    if (blocks.length > 0 || !isSamePosition(end, this.end)) {
      this.segments.push(newSegment);
    }
    Object.assign(this, {end, hasMore, hasUnnumberedRows});
  }

  dropOldSegments() {
    let byteCount = sumBy(this.segments, segment => segment.byteCount);
    while (
      byteCount > MAX_LOG_BYTES ||
      this.segments.length > MAX_SEGMENT_COUNT
    ) {
      const {blocks, end} = this.segments.shift();
      for (const {collection, jsonById} of blocks) {
        jsonById.forEach((json, id) =>
          this.blocksByRecordKey.delete(collection + id),
        );
      }
      byteCount -= sumBlockBytes(blocks);
      this.start = end;
    }
  }
}
