// Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most 3 UTF-8 bytes.
const MAX_CHUNK_LENGTH = 300_000;
const MANIFEST_PREFIX = 'chunks:';

function splitText(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage would replace each half of a split surrogate pair.
    if (text.codePointAt(end - 1) > 0xffff) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function parseManifest(storedText) {
  return storedText?.startsWith(MANIFEST_PREFIX)
    ? JSON.parse(storedText.slice(MANIFEST_PREFIX.length))
    : null;
}

/**
 * Stores JSON texts of any size in `storage`. A large text is written as chunks under new keys, and
 * the write of its manifest commits it, so an interrupted write leaves the previous text intact.
 * Writes to one key must not overlap, and a key must not contain `#`.
 */
export function createChunkedStorage(storage) {
  /** The keys whose last write is known to have stored no chunks. */
  const unchunkedKeys = new Set();
  const removeChunks = manifest =>
    Promise.allSettled(
      (manifest?.keys ?? []).map(key => storage.removeItem(key)),
    );

  return {
    /** Removes the values whose keys start with `prefix` and are not in `usedKeys`. */
    async removeUnusedItems(prefix, usedKeys) {
      const retainedKeys = new Set(usedKeys);
      const unusedKeys = (await storage.getAllKeys()).filter(
        key => key.startsWith(prefix) && !retainedKeys.has(key.split('#')[0]),
      );
      await Promise.allSettled(unusedKeys.map(key => storage.removeItem(key)));
    },

    async getItem(key) {
      const storedText = await storage.getItem(key);
      const manifest = parseManifest(storedText);
      if (!manifest) {
        return storedText;
      }
      const chunks = await Promise.all(
        manifest.keys.map(chunkKey => storage.getItem(chunkKey)),
      );
      if (chunks.includes(null)) {
        throw new Error(
          `Chunk ${chunks.indexOf(null)} of storage key ${key} is missing`,
        );
      }
      return chunks.join('');
    },

    async setItem(key, text) {
      const previousManifest = unchunkedKeys.has(key)
        ? null
        : parseManifest(await storage.getItem(key));
      unchunkedKeys.delete(key);
      if (text.length <= MAX_CHUNK_LENGTH) {
        await storage.setItem(key, text);
        unchunkedKeys.add(key);
      } else {
        const generation = (previousManifest?.generation ?? 0) + 1;
        const chunks = splitText(text);
        const keys = chunks.map(
          (chunk, index) => `${key}#${generation}.${index}`,
        );
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(keys[index], chunk);
        }
        await storage.setItem(
          key,
          MANIFEST_PREFIX + JSON.stringify({generation, keys}),
        );
      }
      await removeChunks(previousManifest);
    },

    async removeItem(key) {
      const previousManifest = parseManifest(await storage.getItem(key));
      await storage.removeItem(key);
      unchunkedKeys.delete(key);
      await removeChunks(previousManifest);
    },
  };
}
