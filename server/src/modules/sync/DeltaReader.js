import {compact, keyBy, minBy, uniq} from 'es-toolkit';
import {runInSnapshot} from '../../database/transactions.js';
import {sequenceChanges} from '../../records/changeFeed.js';
import {findTransactionStatuses} from '../ledger/queries/transactions.js';
import DeltaLog from './DeltaLog.js';
import {loadFeedCheck} from './positions.js';
import {readDelta} from './readDelta.js';

/** The more reads a device has missed, the more devices are syncing, and the longer it waits to share the next. */
const DELAY_PER_SEGMENT_MS = 3;
const MAX_DELAY_MS = 100;

/**
 * Serves the deltas of all devices of one view. Their requests share one read of the feed, which starts after
 * each of them has arrived, and extends one DeltaLog. A device that is behind that log reads a log of its own.
 */
export default class DeltaReader {
  log = null;
  waiters = [];
  isReading = false;
  lastReadTime = -Infinity;

  /** `runSharedRead` and `runPrivateRead` limit the reads of each kind. */
  constructor(db, view, {runSharedRead, runPrivateRead}) {
    Object.assign(this, {db, view, runSharedRead, runPrivateRead});
  }

  /**
   * Resolves `{position, transactionIds, signal}` with `{blocks, end, hasMore, time, transactions}`, or with
   * `{isExpired: true}` when the feed no longer has the position.
   */
  async readPage(request) {
    let page = this.findFullPage(request.position);
    while (!page) {
      page = await (this.log?.findFirstIndex(request.position) >= 0
        ? this.joinSharedRead(request)
        : this.runPrivateRead(() => this.readPrivateLog(request), request));
    }
    return page;
  }

  /** A page that is not the last needs no read, if the log itself has issued `position`. */
  findFullPage(position) {
    const {log} = this;
    const page =
      log?.findBoundaryIndex(position) >= 0 && log.readPage(position);
    return page?.hasMore && page.blocks.length > 0 ? page : null;
  }

  /** Extends `log` from one snapshot, and returns each request's page, or null where `log` cannot supply it. */
  async extendLog(log, requests) {
    await sequenceChanges(this.db);
    const time = new Date().toISOString();
    const [isInFeed, delta, transactions] = await runInSnapshot(this.db, trx =>
      Promise.all([
        loadFeedCheck(trx, [
          log.end,
          ...requests.map(({position}) => position),
        ]),
        readDelta(trx, this.view, log.end),
        findTransactionStatuses(
          trx,
          new Set(requests.flatMap(request => request.transactionIds)),
        ),
      ]),
    );
    const isLogValid = isInFeed(log.end);
    if (isLogValid) {
      await log.appendDelta(delta);
    } else if (log === this.log) {
      this.log = null;
    }
    const transactionsById = keyBy(transactions, ({id}) => id);
    return requests.map(({position, transactionIds}) => {
      if (!isInFeed(position)) {
        return {isExpired: true};
      }
      const page = isLogValid ? log.readPage(position) : null;
      return (
        page && {
          ...page,
          time,
          transactions: page.hasMore
            ? []
            : compact(uniq(transactionIds).map(id => transactionsById[id])),
        }
      );
    });
  }

  /** The first private log that reaches the end of the feed becomes the shared one. */
  async readPrivateLog(request) {
    if (this.log?.findFirstIndex(request.position) >= 0) {
      return null;
    }
    const log = new DeltaLog(request.position);
    const [page] = await this.extendLog(log, [request]);
    if (!log.hasMore) {
      this.log ??= log;
    }
    return page;
  }

  joinSharedRead(request) {
    const missedCount =
      this.log.segments.length - this.log.findFirstIndex(request.position);
    const delayMs = Math.min(missedCount * DELAY_PER_SEGMENT_MS, MAX_DELAY_MS);
    return new Promise(resolve => {
      this.waiters.push({...request, delayMs, resolve});
      this.scheduleSharedRead();
    });
  }

  scheduleSharedRead() {
    clearTimeout(this.timer);
    if (this.isReading || this.waiters.length === 0) {
      return;
    }
    const {delayMs} = minBy(this.waiters, waiter => waiter.delayMs);
    this.timer = setTimeout(
      () => this.readSharedLog(),
      Math.max(0, this.lastReadTime + delayMs - performance.now()),
    );
  }

  async readSharedLog() {
    this.isReading = true;
    this.lastReadTime = performance.now();
    const waiters = this.waiters.splice(0);
    const pages = this.runSharedRead(() =>
      this.log ? this.extendLog(this.log, waiters) : [],
    );
    waiters.forEach(({resolve}, index) =>
      resolve(pages.then(list => list[index])),
    );
    await Promise.allSettled([pages]);
    this.log?.dropOldSegments();
    this.isReading = false;
    this.scheduleSharedRead();
  }
}
