/** Memoizes `computeResult(context, ...args)`. Everything but the context's `now` is part of the key. */
export function memoizeByDraft(computeResult) {
  const entriesByDraft = new WeakMap();
  return (context, ...args) => {
    const key = getContextKey(context, ...args);
    if (!isSameKey(entriesByDraft.get(context.draft)?.key, key)) {
      entriesByDraft.set(context.draft, {
        key,
        result: computeResult(context, ...args),
      });
    }
    return entriesByDraft.get(context.draft).result;
  };
}

export function getContextKey(
  {state, user, warehouseId, today, refId},
  ...args
) {
  return [state, user, warehouseId, today, refId, ...args];
}

export function isSameKey(left, right) {
  return (
    left?.length === right.length &&
    left.every((value, index) => value === right[index])
  );
}
