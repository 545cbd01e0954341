import {attempt, difference, mapValues, zipObject} from 'es-toolkit';

const LAYOUT_VERSION = 2;
// Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most 3 UTF-8 bytes.
const MAX_CHUNK_LENGTH = 300_000;
const MAX_INLINE_LENGTH = 200;
const MAX_VOLATILE_INLINE_LENGTH = 50_000;

const getChunkKey = (key, chunkId) => `${key}@${chunkId}`;

const listChunkIds = manifest =>
  Object.values(manifest?.sections ?? {})
    .flat(2)
    .filter(Number.isInteger);

/** Returns `{sections, lastChunkId}`, or null for another layout. A part is its JSON text or its chunk ids. */
function parseManifest(text) {
  const [, manifest] = attempt(() => JSON.parse(text));
  return manifest?.layoutVersion === LAYOUT_VERSION ? manifest : null;
}

/**
 * The commit protocol of device storage. A document maps section names to arrays of immutable parts.
 * A new part is `{value}`, with `isVolatile` if the next write is likely to replace it. A stored part
 * also has a `location`, and is not serialized again. Chunks get ids that no manifest has listed, and
 * the write of the manifest to the document's key commits them. Calls for one key must not overlap.
 */
export function createDocumentStorage(storage) {
  const manifestsByKey = new Map();
  const removeKeys = keys =>
    Promise.allSettled(keys.map(key => storage.removeItem(key)));

  /** Removes the keys below `key` that its manifest does not list, unless another layout uses them. */
  async function removeOrphans(key) {
    const text = await storage.getItem(key);
    const manifest = parseManifest(text);
    if (manifest || text === null) {
      const storedKeys = (await storage.getAllKeys()).filter(
        storedKey =>
          storedKey.startsWith(key) && /^\W/.test(storedKey.slice(key.length)),
      );
      const usedKeys = listChunkIds(manifest).map(id => getChunkKey(key, id));
      await removeKeys(difference(storedKeys, usedKeys));
    }
  }

  async function writeParts(key, document, previousManifest) {
    let lastChunkId =
      previousManifest?.lastChunkId ??
      Math.max(0, ...listChunkIds(previousManifest));
    let inlineCapacity = MAX_CHUNK_LENGTH;

    async function writeChunks(text) {
      const chunkIds = [];
      for (let start = 0, end; start < text.length; start = end) {
        end = start + MAX_CHUNK_LENGTH;
        // Native storage would replace each half of a split surrogate pair.
        end -= text.codePointAt(end - 1) > 0xffff ? 1 : 0;
        chunkIds.push((lastChunkId += 1));
        await storage.setItem(
          getChunkKey(key, lastChunkId),
          text.slice(start, end),
        );
      }
      return chunkIds;
    }

    async function writePart({
      value,
      isVolatile,
      location = JSON.stringify(value),
    }) {
      if (Array.isArray(location)) {
        return location;
      }
      const fitsManifest = location.length <= inlineCapacity;
      const limit = isVolatile ? MAX_VOLATILE_INLINE_LENGTH : MAX_INLINE_LENGTH;
      if (!fitsManifest || location.length > limit) {
        try {
          return await writeChunks(location);
        } catch (error) {
          // Storage that has no room for a new key must still accept a change that frees space.
          if (!fitsManifest) {
            throw error;
          }
        }
      }
      inlineCapacity -= location.length;
      return location;
    }

    const storedDocument = mapValues(document, () => []);
    for (const [name, parts] of Object.entries(document)) {
      for (const part of parts) {
        const location = await writePart(part);
        storedDocument[name].push({value: part.value, location});
      }
    }
    return {storedDocument, lastChunkId};
  }

  return {
    removeOrphans,

    /** Resolves with null when `key` is absent or has another layout. It reuses the chunked parts of `knownDocument`. */
    async readDocument(key, knownDocument) {
      manifestsByKey.delete(key);
      const knownParts = new Map(
        Object.values(knownDocument ?? {})
          .flat()
          .filter(part => Array.isArray(part.location))
          .map(part => [part.location[0], part]),
      );
      async function readPart(location) {
        if (knownParts.has(location[0])) {
          return knownParts.get(location[0]);
        }
        const text = Array.isArray(location)
          ? await readChunks(
              storage,
              location.map(id => getChunkKey(key, id)),
            )
          : location;
        return {value: JSON.parse(text), location};
      }
      const manifest = parseManifest(await storage.getItem(key));
      const sections = await Promise.all(
        Object.values(manifest?.sections ?? {}).map(parts =>
          Promise.all(parts.map(readPart)),
        ),
      );
      return manifest && zipObject(Object.keys(manifest.sections), sections);
    },

    /** Resolves with the stored document, whose parts a later write can reuse. */
    async writeDocument(key, document) {
      const previousManifest =
        manifestsByKey.get(key) ?? parseManifest(await storage.getItem(key));
      const previousIds = listChunkIds(previousManifest);
      manifestsByKey.delete(key);
      try {
        const {storedDocument, lastChunkId} = await writeParts(
          key,
          document,
          previousManifest,
        );
        const sections = mapValues(storedDocument, parts =>
          parts.map(part => part.location),
        );
        const manifest = {layoutVersion: LAYOUT_VERSION, lastChunkId, sections};
        await storage.setItem(key, JSON.stringify(manifest));
        manifestsByKey.set(key, manifest);
        const unusedIds = difference(previousIds, listChunkIds(manifest));
        await removeKeys(unusedIds.map(id => getChunkKey(key, id)));
        return storedDocument;
      } finally {
        // A replaced layout and a failed write both leave keys that no manifest lists.
        if (!previousManifest || !manifestsByKey.has(key)) {
          await Promise.allSettled([removeOrphans(key)]);
        }
      }
    },

    async removeDocument(key) {
      await storage.removeItem(key);
      await removeOrphans(key);
    },
  };
}

/** Resolves with the concatenated values of `keys`, and rejects when one is missing. */
export async function readChunks(storage, keys) {
  const chunks = await Promise.all(keys.map(key => storage.getItem(key)));
  if (chunks.includes(null)) {
    throw new Error(`Storage key ${keys[chunks.indexOf(null)]} is missing`);
  }
  return chunks.join('');
}
