import {sumBy} from 'es-toolkit';
import {compressBlocks, listBlocks, sumBlockBytes} from './blocks.js';
import {MAX_PAGE_LENGTH} from './fillPage.js';

const MAX_LOG_BYTES = 6_000_000;
const MAX_SEGMENT_COUNT = 300;

const getNumber = ({feed}) => feed.sequenceNumber;
const getKey = ({feed, delta}) =>
  [
    feed.sequenceNumber,
    delta?.stepIndex,
    delta?.afterId,
    delta?.end.sequenceNumber,
  ].join();

/**
 * Consecutive results of `readDelta`, as segments `{start, end, blocks}`. A record is only in the last
 * segment that has read it, so the segments after any position hold each of its changes once.
 */
export default class DeltaLog {
  segments = [];
  blocksByRecordKey = new Map();
  /** True while the last read did not reach the end of the feed. */
  hasMore = true;

  constructor({feed, delta}) {
    this.start = {feed, delta};
    this.end = this.start;
  }

  /** Returns the segments that a replica at `position` lacks, or null when the log does not reach back to it. */
  listSegmentsAfter(position) {
    if (position.delta) {
      const key = getKey(position);
      const index = [
        this.start,
        ...this.segments.map(({end}) => end),
      ].findIndex(boundary => getKey(boundary) === key);
      return index < 0 ? null : this.segments.slice(index);
    }
    const number = getNumber(position);
    if (
      number < getNumber(this.start) ||
      number < this.start.delta?.end.sequenceNumber ||
      (this.start.delta && number === getNumber(this.start))
    ) {
      return null;
    }
    // A segment that ends where it starts holds feed rows that had no number yet.
    return this.segments.filter(
      ({start, end}) =>
        getNumber(start) >= number ||
        (end.delta?.end ?? end.feed).sequenceNumber > number,
    );
  }

  /** Returns the `{blocks, end, hasMore}` that follow `position`, or null when the log does not reach back to it. */
  readPage(position) {
    const segments = this.listSegmentsAfter(position);
    if (!segments) {
      return null;
    }
    const blocks = [];
    let byteCount = 0;
    for (const segment of segments) {
      byteCount += sumBlockBytes(segment.blocks);
      if (byteCount > MAX_PAGE_LENGTH && blocks.length > 0) {
        return {blocks, end: segment.start, hasMore: true};
      }
      blocks.push(...segment.blocks);
    }
    const end = this.hasMore && segments.length === 0 ? position : this.end;
    return {blocks, end, hasMore: this.hasMore};
  }

  async appendDelta({changes, end, hasMore}) {
    const blocks = listBlocks(changes);
    const changedBlocks = new Set(blocks);
    for (const block of blocks) {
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
    for (const segment of this.segments) {
      segment.blocks = segment.blocks.filter(hasEntries);
    }
    await compressBlocks([...changedBlocks].filter(hasEntries));
    if (blocks.length > 0 || getKey(end) !== getKey(this.end)) {
      this.segments.push({start: this.end, end, blocks});
    }
    Object.assign(this, {end, hasMore});
  }

  dropOldSegments() {
    let byteCount = sumBy(this.segments, ({blocks}) => sumBlockBytes(blocks));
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
