import {createError} from '@aisleworks/domain/common/errors.js';
import {noop} from 'es-toolkit';
import {
  expireConnections,
  isDemotionError,
  isStorageError,
} from './connection.js';

const PROBE_INTERVAL_MS = 1000;
const STALL_INTERVAL_COUNT = 5;
const STORAGE_ERROR_RETENTION_MS = 10_000;

// NOW() has whole seconds, so all probes together change the row, and the binary log, once per second.
const PROBE_SQL = `INSERT INTO job_leases (name, expiresAt) VALUES ('probeCommit', NOW())
  ON DUPLICATE KEY UPDATE expiresAt = NOW()`;

/**
 * Finds out whether `db` commits, by writing one row. With a full disk, or without its group's majority,
 * MySQL does not fail a commit but blocks it. During such a stall, callers are refused and no connection
 * is closed: that would not end its server thread, and would abort a large commit that is merely slow.
 */
export default class CommitMonitor {
  #db;
  #pools;
  #log;
  #timer;
  #runningProbe = null;
  #waitedIntervalCount = 0;
  #isStalled = false;
  #stallListeners = new Set();
  #lastStorageFailure = null;

  constructor({db, floorDb, log}) {
    this.#db = floorDb;
    this.#pools = [db, floorDb];
    this.#log = log;
  }

  startProbing() {
    this.#timer = setInterval(() => this.#checkProbe(), PROBE_INTERVAL_MS);
  }

  stopProbing() {
    clearInterval(this.#timer);
  }

  /** Settles like the async `work()`, but rejects with a 503 during a stall. Work that has started goes on. */
  runUnlessStalled(work) {
    return new Promise((resolve, reject) => {
      if (this.#isStalled) {
        throw createError('DATABASE_UNAVAILABLE');
      }
      work()
        .then(resolve, reject)
        .then(() => this.#stallListeners.delete(reject));
      this.#stallListeners.add(reject);
    });
  }

  /** Rejects unless a write commits. Updating one row needs no space, so a recent storage error counts too. */
  async assertWritable() {
    await this.#probeCommit();
    const failure = this.#lastStorageFailure;
    if (
      failure &&
      performance.now() - failure.time < STORAGE_ERROR_RETENTION_MS
    ) {
      throw failure.error;
    }
  }

  /** Takes note of the `error` of any statement on `db`. */
  reportError(error) {
    if (isDemotionError(error)) {
      this.#pools.forEach(expireConnections);
    } else if (
      isStorageError(error) &&
      error !== this.#lastStorageFailure?.error
    ) {
      this.#lastStorageFailure = {error, time: performance.now()};
    }
  }

  #probeCommit() {
    this.#runningProbe ??= this.#writeProbeRow().finally(() => {
      this.#runningProbe = null;
      this.#waitedIntervalCount = 0;
    });
    return this.#runningProbe;
  }

  async #writeProbeRow() {
    try {
      await this.#db.raw(PROBE_SQL);
    } catch (error) {
      this.reportError(error);
      throw error;
    }
    if (this.#isStalled) {
      this.#isStalled = false;
      this.#log.warn('database commits resumed');
    }
  }

  #checkProbe() {
    if (!this.#runningProbe) {
      this.#probeCommit().catch(noop);
      return;
    }
    this.#waitedIntervalCount += 1;
    if (this.#waitedIntervalCount === STALL_INTERVAL_COUNT) {
      this.#isStalled = true;
      this.#log.error('database commits stalled');
      const error = createError('DATABASE_UNAVAILABLE');
      this.#stallListeners.forEach(reject => reject(error));
      this.#stallListeners.clear();
    }
  }
}
