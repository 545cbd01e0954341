/** Memoizes `computeResult(context, ...args)` for as long as the context's draft and state are the same. */
export function memoizeByDraft(computeResult) {
  const entriesByDraft = new WeakMap();
  return (context, ...args) => {
    const {state, draft} = context;
    if (entriesByDraft.get(draft)?.state !== state) {
      entriesByDraft.set(draft, {
        state,
        result: computeResult(context, ...args),
      });
    }
    return entriesByDraft.get(draft).result;
  };
}
