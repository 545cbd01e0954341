import {sumBy} from 'es-toolkit';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Returns `value` after its conversion to UTF-8 and back, which changes only unpaired surrogates. */
function getStoredValue(key, value) {
  if (3 * value.length <= MAX_VALUE_BYTES && !/[\ud800-\udfff]/.test(value)) {
    return value;
  }
  const bytes = new TextEncoder().encode(value);
  if (bytes.length > MAX_VALUE_BYTES) {
    throw new RangeError(
      `The value of ${key} has ${bytes.length} bytes, more than ${MAX_VALUE_BYTES}`,
    );
  }
  return new TextDecoder().decode(bytes);
}

/**
 * An AsyncStorage in memory that, like Android's, cannot hold a value over 2 MB. A test can set
 * `beforeRead` or `beforeWrite` to a function of the key that delays or throws.
 */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const storage = {
    values,
    async getItem(key) {
      await storage.beforeRead?.(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      await storage.beforeWrite?.(key);
      values.set(key, getStoredValue(key, value));
    },
    async removeItem(key) {
      await storage.beforeWrite?.(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

/** Returns the UTF-8 size of the keys that start with `prefix` in a memory `storage`, and of their values. */
export function sumStoredBytes(storage, prefix = '') {
  return sumBy(
    [...storage.values].filter(([key]) => key.startsWith(prefix)),
    ([key, value]) => key.length + new TextEncoder().encode(value).length,
  );
}
