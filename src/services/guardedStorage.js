/**
 * The storage that redux-persist writes to. It refuses writes until `enableWrites`, so that a failed
 * rehydration cannot overwrite stored state; runs the writes of each key in order; and reports their
 * outcome through `waitForWrite`, which redux-persist's `flush` does not.
 */
export function createGuardedStorage(storage) {
  const lastWritesByKey = new Map();
  const unwrittenTextsByKey = new Map();
  const failedTextsByKey = new Map();
  let isWritable = false;

  /** Writes the newest text, so that texts superseded during a slow write are skipped. */
  async function writeNewestText(key) {
    const text = unwrittenTextsByKey.get(key);
    unwrittenTextsByKey.delete(key);
    failedTextsByKey.delete(key);
    try {
      await storage.setItem(key, text);
    } catch (error) {
      failedTextsByKey.set(key, text);
      throw error;
    }
  }

  return {
    getItem: key => storage.getItem(key),

    setItem(key, text) {
      if (!isWritable) {
        return Promise.resolve();
      }
      if (!unwrittenTextsByKey.has(key)) {
        const previousWrite = Promise.allSettled([lastWritesByKey.get(key)]);
        lastWritesByKey.set(
          key,
          previousWrite.then(() => writeNewestText(key)),
        );
      }
      unwrittenTextsByKey.set(key, text);
      return lastWritesByKey.get(key);
    },

    enableWrites() {
      isWritable = true;
    },

    /** Settles like the last write of `key`. One that has already failed is tried again. */
    waitForWrite(key) {
      return failedTextsByKey.has(key) && !unwrittenTextsByKey.has(key)
        ? this.setItem(key, failedTextsByKey.get(key))
        : lastWritesByKey.get(key);
    },
  };
}
