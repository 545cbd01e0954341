import {readChunks} from './documentStorage.js';

const CHUNKS_PREFIX = 'chunks:';

/**
 * Reads a slice in the layout of versions 1.0 to 1.2, or returns null when `sliceKey` is absent. Each
 * field is its JSON text, the `{key}` of that text, or `{children}` with fields of its own. The text
 * of any key can be a list of chunk keys instead.
 */
export async function readLegacySlice(storage, sliceKey) {
  async function readJson(key) {
    const text = await readChunks(storage, [key]);
    if (!text.startsWith(CHUNKS_PREFIX)) {
      return JSON.parse(text);
    }
    const {keys} = JSON.parse(text.slice(CHUNKS_PREFIX.length));
    return JSON.parse(await readChunks(storage, keys));
  }

  async function readFields(fields) {
    const values = {};
    for (const [name, field] of Object.entries(fields)) {
      values[name] =
        typeof field === 'string'
          ? JSON.parse(field)
          : await (field.key
              ? readJson(field.key)
              : readFields(field.children));
    }
    return values;
  }

  const isAbsent = (await storage.getItem(sliceKey)) === null;
  return isAbsent ? null : readFields(await readJson(sliceKey));
}
