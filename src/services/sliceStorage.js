import {difference, mapValues} from 'es-toolkit';

const MAX_INLINE_LENGTH = 50_000;

function listFieldKeys(fields) {
  return Object.values(fields).flatMap(({stored}) => stored.key ?? []);
}

/**
 * Stores the state of redux slices, and serializes only the fields that changed. A slice's value
 * maps each field to its JSON text or, for a large one, to the `{key}` that holds the text. It is
 * written last and commits all fields together. Writes to one key must not overlap.
 */
export function createSliceStorage(storage) {
  /** By slice key, the committed `{value, stored}` of each field. */
  const fieldsByKey = new Map();

  async function readField(stored) {
    const text = stored.key ? await storage.getItem(stored.key) : stored;
    if (text === null) {
      throw new Error(`Storage key ${stored.key} is missing`);
    }
    return {value: JSON.parse(text), stored};
  }

  /** Alternates between two keys, so that the committed text is never overwritten. */
  async function writeField(keyPrefix, value, committedKey) {
    const text = JSON.stringify(value);
    if (text.length <= MAX_INLINE_LENGTH) {
      return {value, stored: text};
    }
    const key = `${keyPrefix}.${committedKey === `${keyPrefix}.0` ? 1 : 0}`;
    await storage.setItem(key, text);
    return {value, stored: {key}};
  }

  return {
    isCommitted: (key, state) =>
      Object.entries(state).every(
        ([name, value]) => fieldsByKey.get(key)?.[name]?.value === value,
      ),

    async getItem(key) {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      const fields = {};
      for (const [name, stored] of Object.entries(JSON.parse(text))) {
        fields[name] = await readField(stored);
      }
      fieldsByKey.set(key, fields);
      return mapValues(fields, field => field.value);
    },

    async setItem(key, state) {
      const committedFields = fieldsByKey.get(key) ?? {};
      const fields = {};
      for (const [name, value] of Object.entries(state)) {
        const committed = committedFields[name];
        fields[name] =
          committed?.value === value
            ? committed
            : await writeField(`${key}/${name}`, value, committed?.stored.key);
      }
      await storage.setItem(
        key,
        JSON.stringify(mapValues(fields, field => field.stored)),
      );
      fieldsByKey.set(key, fields);
      await Promise.allSettled(
        difference(listFieldKeys(committedFields), listFieldKeys(fields)).map(
          unusedKey => storage.removeItem(unusedKey),
        ),
      );
    },
  };
}
