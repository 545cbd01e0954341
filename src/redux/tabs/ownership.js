import {attemptAsync, delay, Mutex, random} from 'es-toolkit';
import {assignDeviceId} from '../store.js';
import {updateSyncStatus} from '../syncSlice.js';
import {startLeasedSync} from './leasedSync.js';

const MAX_CONFLICT_DELAY_MS = 100;

/**
 * Decides when this tab reads and writes the shared storage. The owner, the tab with the lease, writes
 * and syncs; the others only read. A tab becomes the owner without the previous one's cooperation:
 * it takes the lease, which stops that tab's writes, and then loads what is stored.
 */
export function createOwnership(
  services,
  {slices, persistor, prepareStorage, onWrite},
) {
  const {store, platform} = services;
  const mutex = new Mutex();
  let lease = null;
  let leasedSync = null;

  const isOwner = () => lease?.signal.aborted === false;
  const loadStoredState = () =>
    platform.tabs.readSnapshot(() => slices.loadStoredState(services));

  async function runExclusively(task) {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  function reportStorageError(error) {
    console.warn('The shared storage could not be loaded', error);
    // A tab with a newer build has migrated the slices.
    const code = error instanceof RangeError ? 'APP_OUTDATED' : 'SYNC_FAILED';
    store.dispatch(updateSyncStatus({error: {code}}));
  }

  /** Loads the owner's writes. Resolves with true unless this tab is the owner or the read failed. */
  function refreshState() {
    return runExclusively(async () => {
      if (isOwner()) {
        return false;
      }
      await leasedSync?.waitForReplicaWrite();
      await loadStoredState();
      return true;
    }).catch(reportStorageError);
  }

  async function acquireOwnership() {
    if (isOwner()) {
      return;
    }
    // A write that began under the previous lease must not continue under the new one.
    await leasedSync?.waitForReplicaWrite();
    const newLease = await platform.tabs.acquireLease();
    try {
      await loadStoredState();
      await prepareStorage();
    } catch (error) {
      newLease.abort();
      throw error;
    }
    lease = newLease;
    if (isOwner()) {
      store.dispatch(assignDeviceId());
      leasedSync = startLeasedSync(services, lease.signal);
      lease.signal.addEventListener('abort', refreshState);
    }
  }

  /** Resolves with false when another tab took over before the slice's pending actions were stored. */
  async function tryWriteSlice(sliceName) {
    if (slices.hasPendingActions(sliceName)) {
      await acquireOwnership();
    }
    if (isOwner()) {
      // This stages every slice synchronously. Its promise would wait for the mutex.
      persistor.flush();
      const [error] = await attemptAsync(() => slices.writeSlice(sliceName));
      if (error && isOwner()) {
        throw error;
      }
      onWrite();
    }
    return isOwner() || !slices.hasPendingActions(sliceName);
  }

  const requestOwnership = () =>
    runExclusively(acquireOwnership).catch(reportStorageError);

  return {
    isOwner,
    refreshState,
    requestOwnership,
    releaseOwnership: () => runExclusively(() => lease?.abort()),

    /** Resolves when the tab's actions on the slice are stored, and rejects when the write failed. */
    async flushSlice(sliceName) {
      while (!(await runExclusively(() => tryWriteSlice(sliceName)))) {
        // Without jitter, two tabs could take the lease from each other indefinitely.
        await delay(random(MAX_CONFLICT_DELAY_MS));
      }
    },

    /** Starts a cycle if this tab is the owner. A takeover would interrupt the cycle of another one. */
    requestSync: () => leasedSync?.requestSync(),

    /** Resolves when a cycle that began after the call has ended, or another tab has taken over. */
    async runSync() {
      if (isOwner()) {
        await platform.tabs.verifyLease();
      }
      if (!isOwner()) {
        await requestOwnership();
      }
      if (isOwner()) {
        await leasedSync.runSync();
      }
    },
  };
}
