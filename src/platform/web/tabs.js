import {delay, noop} from 'es-toolkit';
import {
  readSnapshot,
  replaceFencingToken,
  verifyFencingToken,
} from './fencedStorage.js';

const LOCK_NAME = 'aisleworks';
const VACANCY_RETRY_DELAY_MS = 1000;

const channel = new BroadcastChannel('aisleworks-tabs');

/**
 * Takes the right to write from any other tab, without waiting for it. Resolves with an AbortController
 * that aborts when another tab does the same; aborting it gives the right up.
 */
async function acquireLease() {
  const lease = new AbortController();
  const endLease = () => lease.abort();
  // The fencing token protects the storage. The lock tells other tabs when this one closes or crashes.
  await new Promise((resolve, reject) => {
    function holdLock() {
      resolve();
      return new Promise(release =>
        lease.signal.addEventListener('abort', release),
      );
    }
    navigator.locks
      .request(LOCK_NAME, {steal: true}, holdLock)
      .catch(reject)
      .finally(endLease);
  });
  try {
    await replaceFencingToken(endLease);
  } catch (error) {
    endLease();
    throw error;
  }
  return lease;
}

/** Calls `onVacancy` in one tab whenever no tab has a lease, until `signal` aborts. */
async function watchVacancy(onVacancy, signal) {
  while (!signal.aborted) {
    // The request rejects when `acquireLease` steals the lock from it.
    await navigator.locks.request(LOCK_NAME, {signal}, onVacancy).catch(noop);
    await delay(VACANCY_RETRY_DELAY_MS);
  }
}

export default {
  acquireLease,
  /** Aborts this tab's lease if another tab has replaced its token. */
  verifyLease: () => verifyFencingToken().catch(noop),
  readSnapshot,
  isVisible: () => !document.hidden,
  postMessage: message => channel.postMessage(message),

  /** Returns the unsubscribe function. */
  subscribe({onMessage, onVisibilityChange, onFocus, onVacancy}) {
    const controller = new AbortController();
    const {signal} = controller;
    channel.addEventListener('message', ({data}) => onMessage(data), {signal});
    document.addEventListener('visibilitychange', onVisibilityChange, {signal});
    window.addEventListener('focus', onFocus, {signal});
    watchVacancy(onVacancy, signal);
    if (document.hasFocus()) {
      onFocus();
    }
    return () => controller.abort();
  },
};
