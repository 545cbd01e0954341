/**
 * The storage that redux-persist writes to. It refuses writes until `enableWrites`, so that a failed
 * rehydration cannot overwrite stored state; runs the writes of each key in order; and reports their
 * outcome through `waitForWrite`, which redux-persist's `flush` does not.
 */
export function createGuardedStorage(storage) {
  const lastWritesByKey = new Map();
  const unwrittenStatesByKey = new Map();
  const failedStatesByKey = new Map();
  let isWritable = false;

  /** Writes the newest state, so that states superseded during a slow write are skipped. */
  async function writeNewestState(key) {
    const state = unwrittenStatesByKey.get(key);
    unwrittenStatesByKey.delete(key);
    failedStatesByKey.delete(key);
    try {
      await storage.setItem(key, state);
    } catch (error) {
      failedStatesByKey.set(key, state);
      throw error;
    }
  }

  return {
    getItem: key => storage.getItem(key),

    setItem(key, state) {
      if (!isWritable) {
        return Promise.resolve();
      }
      if (!unwrittenStatesByKey.has(key)) {
        const previousWrite = Promise.allSettled([lastWritesByKey.get(key)]);
        lastWritesByKey.set(
          key,
          previousWrite.then(() => writeNewestState(key)),
        );
      }
      // redux-persist goes on to modify `state`, one field per timer tick.
      unwrittenStatesByKey.set(key, {...state});
      return lastWritesByKey.get(key);
    },

    enableWrites() {
      isWritable = true;
    },

    /** Settles like the last write of `key`. One that has already failed is tried again. */
    waitForWrite(key) {
      return failedStatesByKey.has(key) && !unwrittenStatesByKey.has(key)
        ? this.setItem(key, failedStatesByKey.get(key))
        : lastWritesByKey.get(key);
    },
  };
}
