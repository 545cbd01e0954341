import {
  isEqual,
  isNil,
  isPlainObject,
  mapValues,
  omitBy,
  union,
} from 'es-toolkit';

// A merge has three `sides`: the edit `local`, the stored `remote`, and their common ancestor `base`.

function normalizeValue(value) {
  if (Array.isArray(value)) {
    return value.map(normalizeValue);
  }
  if (!isPlainObject(value)) {
    return value ?? null;
  }
  const fields = omitBy(mapValues(value, normalizeValue), isNil);
  return Object.keys(fields).length > 0 ? fields : null;
}

/** A deep comparison for which null, an absent value and an object without values are equal. */
export function isSameValue(left, right) {
  return isEqual(normalizeValue(left), normalizeValue(right));
}

/** A list entry is identified by its `id`, or else by its first field. */
function getEntryKey(entry) {
  return isPlainObject(entry) ? (entry.id ?? Object.values(entry)[0]) : entry;
}

function hasUniqueKeys(entries) {
  return !entries || new Set(entries.map(getEntryKey)).size === entries.length;
}

/** Returns the side that changed, or `mergeBoth()` when both changed differently. */
function selectChange({base, local, remote}, mergeBoth) {
  if (isSameValue(local, base)) {
    return remote;
  }
  return isSameValue(remote, base) || isSameValue(remote, local)
    ? local
    : mergeBoth();
}

function mergeFields(fields, sides, path, resolveConflict) {
  return Object.fromEntries(
    fields.map(field => [
      field,
      mergeValue(
        mapValues(sides, side => side?.[field]),
        [...path, field],
        resolveConflict,
      ),
    ]),
  );
}

function mergeList(sides, path, resolveConflict) {
  const indexes = mapValues(
    sides,
    entries => new Map(entries?.map(entry => [getEntryKey(entry), entry])),
  );
  return union([...indexes.remote.keys()], [...indexes.local.keys()])
    .map(key => {
      const entries = mapValues(indexes, index => index.get(key));
      const entryPath = [...path, key];
      return isNil(entries.local) || isNil(entries.remote)
        ? selectChange(entries, () => resolveConflict(entries, entryPath))
        : mergeValue(entries, entryPath, resolveConflict);
    })
    .filter(entry => !isNil(entry));
}

function mergeValue(sides, path, resolveConflict) {
  const {local, remote} = sides;
  return selectChange(sides, () => {
    if (Array.isArray(local) && Object.values(sides).every(hasUniqueKeys)) {
      return mergeList(sides, path, resolveConflict);
    }
    return isPlainObject(local ?? remote)
      ? mergeFields(
          Object.keys({...local, ...remote}),
          sides,
          path,
          resolveConflict,
        )
      : resolveConflict(sides, path);
  });
}

/**
 * Merges `{base, local, remote}` by field and by list entry, and returns `{values, conflicts}`.
 * `values` has the top-level fields of `local`. A conflict `{key, path, local, remote}` is a value
 * that both sides changed differently, or an entry that one changed and the other removed; `path`
 * holds field names and entry keys. It takes the local value unless `remoteKeys` has its `key`.
 */
export function mergeEdits(sides, remoteKeys = []) {
  const conflicts = [];
  function resolveConflict({local, remote}, path) {
    const key = path.join('.');
    conflicts.push({key, path, local: local ?? null, remote: remote ?? null});
    return (remoteKeys.includes(key) ? remote : local) ?? null;
  }
  const values = mergeFields(
    Object.keys(sides.local),
    sides,
    [],
    resolveConflict,
  );
  return {values, conflicts};
}
