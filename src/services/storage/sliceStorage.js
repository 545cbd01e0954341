import {difference, mapValues} from 'es-toolkit';

/** A changed field is likely to change again, and costs a single write while it is inline. */
const MAX_CHANGED_INLINE_LENGTH = 50_000;
const MAX_UNCHANGED_INLINE_LENGTH = 2000;

const getValues = fields => mapValues(fields, field => field.value);

function buildManifest(fields) {
  return mapValues(fields, ({text, key, children}) =>
    children ? {children: buildManifest(children)} : (text ?? {key}),
  );
}

function listFieldKeys(fields) {
  return Object.values(fields).flatMap(({key, children}) =>
    children ? listFieldKeys(children) : (key ?? []),
  );
}

/**
 * Stores the state of redux slices, and serializes only the fields that changed. A slice's manifest
 * maps each field to its JSON text, or to the `{key}` that holds the text. A `sliceKey/field` in
 * `dictionaryPaths` maps to `{children}`, a manifest of its own entries. The slice's manifest is
 * written last and commits all fields together. Writes to one slice must not overlap.
 */
export function createSliceStorage(storage, dictionaryPaths) {
  /** By slice key, the committed fields: each has its `value`, and `text`, `key` or `children`. */
  const fieldsBySliceKey = new Map();

  async function readField(storedField) {
    const {key} = storedField;
    if (storedField.children) {
      const children = await readFields(storedField.children);
      return {value: getValues(children), children};
    }
    const text = key ? await storage.getItem(key) : storedField;
    if (text === null) {
      throw new Error(`Storage key ${key} is missing`);
    }
    return {value: JSON.parse(text), ...(key ? {key} : {text})};
  }

  async function readFields(manifest) {
    const fields = {};
    for (const [name, storedField] of Object.entries(manifest)) {
      fields[name] = await readField(storedField);
    }
    return fields;
  }

  async function writeField(keyPrefix, value, committedField) {
    const isUnchanged = committedField?.value === value;
    if (isUnchanged && committedField.key) {
      return committedField;
    }
    const [text, maxInlineLength] = isUnchanged
      ? [committedField.text, MAX_UNCHANGED_INLINE_LENGTH]
      : [JSON.stringify(value), MAX_CHANGED_INLINE_LENGTH];
    if (text.length <= maxInlineLength) {
      return {value, text};
    }
    // Two keys alternate, so that the committed text is never overwritten.
    const key = `${keyPrefix}.${committedField?.key === `${keyPrefix}.0` ? 1 : 0}`;
    try {
      await storage.setItem(key, text);
    } catch (error) {
      // Full storage must still accept a change that frees space.
      if (isUnchanged) {
        return committedField;
      }
      throw error;
    }
    return {value, key};
  }

  async function writeFields(keyPrefix, values, committedFields = {}) {
    const fields = {};
    for (const [name, value] of Object.entries(values)) {
      const fieldPrefix = `${keyPrefix}/${name}`;
      const committedField = committedFields[name];
      fields[name] = dictionaryPaths.includes(fieldPrefix)
        ? {
            value,
            children: await writeFields(
              fieldPrefix,
              value,
              committedField?.children,
            ),
          }
        : await writeField(fieldPrefix, value, committedField);
    }
    return fields;
  }

  return {
    isCommitted: (sliceKey, state) =>
      Object.entries(state).every(
        ([name, value]) =>
          fieldsBySliceKey.get(sliceKey)?.[name]?.value === value,
      ),

    async getItem(sliceKey) {
      const text = await storage.getItem(sliceKey);
      if (text === null) {
        return null;
      }
      const fields = await readFields(JSON.parse(text));
      fieldsBySliceKey.set(sliceKey, fields);
      return getValues(fields);
    },

    /** Removes what interrupted writes left behind. Call it after `getItem` and before any write. */
    removeOrphanedKeys: sliceKey =>
      storage.removeUnusedItems(
        `${sliceKey}/`,
        listFieldKeys(fieldsBySliceKey.get(sliceKey) ?? {}),
      ),

    async setItem(sliceKey, state) {
      const committedFields = fieldsBySliceKey.get(sliceKey) ?? {};
      const fields = await writeFields(sliceKey, state, committedFields);
      await storage.setItem(sliceKey, JSON.stringify(buildManifest(fields)));
      fieldsBySliceKey.set(sliceKey, fields);
      await Promise.allSettled(
        difference(listFieldKeys(committedFields), listFieldKeys(fields)).map(
          unusedKey => storage.removeItem(unusedKey),
        ),
      );
    },
  };
}
