/** By transaction of `attemptTransaction`, its `{pipeline, finalTasks, blockingTables, startTime, endListeners}`. */
export const transactionStates = new WeakMap();

/** Returns `getValue(trx)`, which is one result of `createValue()` for as long as `trx` runs. */
export function memoizeByTransaction(createValue) {
  const values = new WeakMap();
  return trx => {
    if (!values.has(trx)) {
      values.set(trx, createValue());
      transactionStates.get(trx)?.endListeners.push(() => values.delete(trx));
    }
    return values.get(trx);
  };
}
