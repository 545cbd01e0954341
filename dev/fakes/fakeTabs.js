import {setImmediate} from 'node:timers/promises';
import {noop} from 'es-toolkit';

/**
 * Returns `createTabPlatform`, whose results share one storage. They get no messages or events, like
 * frozen tabs, so a tab learns of a takeover only from its fencing token.
 */
export function createFakeTabs() {
  const values = new Map();
  let currentLease = null;

  return function createTabPlatform() {
    let lease;
    const runFenced = async operation => {
      await setImmediate();
      if (lease !== currentLease) {
        lease.abort();
        throw new Error('The lease is superseded');
      }
      operation();
    };
    return {
      deviceName: 'Test tab',
      subscribeToNetwork: () => noop,
      storage: {
        getItem: async key => values.get(key) ?? null,
        getAllKeys: async () => [...values.keys()],
        setItem: (key, value) => runFenced(() => values.set(key, value)),
        removeItem: key => runFenced(() => values.delete(key)),
      },
      tabs: {
        async acquireLease() {
          await setImmediate();
          lease = new AbortController();
          currentLease = lease;
          return lease;
        },
        verifyLease: () => runFenced(noop).catch(noop),
        // Reads take only microtasks, and each write is a task of its own.
        readSnapshot: read => read(),
        isVisible: () => false,
        postMessage: noop,
        subscribe: () => noop,
      },
    };
  };
}
