const LOCK_NAME = 'aisleworks';

/**
 * Gives one tab at a time the device storage, so that two tabs cannot overwrite each other's queue.
 * The newest tab takes the lock. Resolves with a `storage` that refuses writes once another tab
 * has taken over, at which point `onLost` is called.
 */
export function acquireTabStorage(storage, onLost) {
  let isOwner = true;
  const guardWrite =
    method =>
    async (...args) => {
      if (!isOwner) {
        throw new Error(
          `storage.${method} was refused because another tab holds the ${LOCK_NAME} lock`,
        );
      }
      return storage[method](...args);
    };

  return new Promise(resolve => {
    function holdLock() {
      resolve({
        getItem: key => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        setItem: guardWrite('setItem'),
        removeItem: guardWrite('removeItem'),
      });
      return new Promise(() => {});
    }
    navigator.locks.request(LOCK_NAME, {steal: true}, holdLock).catch(() => {
      isOwner = false;
      onLost();
    });
  });
}
