import {mapValues, noop} from 'es-toolkit';
import {createPostedLogs} from '../../services/storage/postedLog.js';
import {createSyncEngine} from '../sync/syncEngine.js';
import {markDisposable} from './sharedSlices.js';

/**
 * Runs a sync engine until `signal`, that of the tab's lease, aborts. A cycle in progress then stops at
 * its next request or write and never resumes, so that it has the same effect as a crash.
 */
export function startLeasedSync(services, signal) {
  const {store, replica, platform} = services;
  let lastReplicaWrite;

  const suspendIfAborted = () => signal.aborted && new Promise(noop);
  const guardCall =
    call =>
    (...args) =>
      suspendIfAborted() || call(...args).finally(suspendIfAborted);
  const guardReplicaWrite = write =>
    guardCall((...args) => (lastReplicaWrite = write(...args)));

  const leasedServices = {
    ...services,
    flushSlice: guardCall(services.flushSlice),
    // Another tab may have written the logs since this one's last lease.
    getPostedLog: createPostedLogs(mapValues(platform.storage, guardCall)),
    replica: {
      ...replica,
      commitSegments: guardReplicaWrite(replica.commitSegments),
      clearRecords: guardReplicaWrite(replica.clearRecords),
    },
    async sendHttpRequest(...args) {
      // A tab that was frozen may not have been notified yet that its lease has ended.
      await platform.tabs.verifyLease();
      return guardCall(services.sendHttpRequest)(...args);
    },
  };
  const dispatch = action =>
    typeof action === 'function'
      ? action(dispatch, store.getState, leasedServices)
      : store.dispatch(markDisposable(action));

  const engine = createSyncEngine({...store, dispatch}, leasedServices);
  const leaseEnd = new Promise(resolve =>
    signal.addEventListener('abort', resolve),
  );
  signal.addEventListener('abort', engine.stopSyncLoop);
  engine.startSyncLoop();

  return {
    requestSync: engine.requestSync,
    runSync: () => Promise.race([engine.runSync(), leaseEnd]),
    waitForReplicaWrite: () => Promise.allSettled([lastReplicaWrite]),
  };
}
