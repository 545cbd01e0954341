// A transaction of `attemptTransaction` has a `transactionState`: `{pipeline, finalTasks, blockingTables, startTime, endListeners}`.

/** Returns `getValue(trx)`, which is one result of `createValue(trx)` for as long as `trx` runs. */
export function memoizeByTransaction(createValue) {
  const values = new WeakMap();
  return trx => {
    if (!values.has(trx)) {
      values.set(trx, createValue(trx));
      trx.transactionState?.endListeners.push(() => values.delete(trx));
    }
    return values.get(trx);
  };
}

/**
 * Returns `loadRows(trx, ids)`, which resolves with a Map of the rows of `findRows(trx, ids)` by `id`, and reads each
 * once per transaction. An early call puts the read into a round trip that is needed anyway.
 */
export function createTransactionLoader(findRows) {
  const getRowsById = memoizeByTransaction(() => new Map());
  return async (trx, ids) => {
    const rowsById = getRowsById(trx);
    const newIds = new Set(ids.filter(id => !rowsById.has(id)));
    const rows = await findRows(trx, newIds);
    newIds.forEach(id => rowsById.set(id, null));
    rows.forEach(row => rowsById.set(row.id, row));
    return rowsById;
  };
}
