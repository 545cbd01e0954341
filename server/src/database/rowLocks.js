// A transaction that waits for a row in MySQL keeps its connection and its other locks, so one locked item
// would stall unrelated work. It therefore skips locked rows, rolls back, and waits here. Once the rows have
// been free, it starts again with ordinary locks on their table, which bounds its attempts.
import {setTimeout as delay} from 'node:timers/promises';
import {clamp, difference, groupBy, memoize, uniq} from 'es-toolkit';
import {createBatchLoader} from './batching.js';
import {selectByKeys} from './bulk.js';

const LOCK_SQL = 'ORDER BY id FOR UPDATE';
const LOCK_TIMEOUT_MS = 10_000;
const LOCAL_WAIT_MS = 100;
const POLL_INTERVAL_RANGE_MS = [2, 100];
/** An older transaction has done too much work to start again. */
const MAX_RESTART_AGE_MS = 500;

/** The rows `ids` of `table` are locked by another transaction, or do not exist. */
export class RowsLockedError extends Error {
  constructor(table, ids) {
    super(`${ids.length} rows of ${table} are locked`);
    Object.assign(this, {table, ids});
  }
}

const listIds = rows => rows.map(row => row.id);

/** The states of this process's transactions that have locked rows. */
const lockHolders = new Set();

/** Waits up to LOCAL_WAIT_MS for this process's recently started transactions that hold one of `ids`, which avoids most restarts. */
async function waitForLocalHolders(state, ids) {
  const deadline = performance.now() + LOCAL_WAIT_MS;
  for (const holder of lockHolders) {
    const waitMs =
      Math.min(deadline, holder.startTime + LOCAL_WAIT_MS) - performance.now();
    if (
      holder !== state &&
      waitMs > 0 &&
      ids.some(id => holder.lockedIds.has(id))
    ) {
      await new Promise(resolve => {
        const timer = setTimeout(resolve, waitMs);
        holder.endListeners.push(() => resolve(clearTimeout(timer)));
      });
    }
  }
  // A concurrent statement may have failed, and ended the transaction, during the wait.
  if (state.pipeline.failure) {
    return;
  }
  if (!state.lockedIds) {
    state.lockedIds = new Set();
    state.endListeners.push(() => lockHolders.delete(state));
  }
  // Moving it to the end shows its new rows to the transactions that are still iterating.
  lockHolders.delete(state);
  lockHolders.add(state);
  ids.forEach(id => state.lockedIds.add(id));
}

/** Returns the rows of `selectRows(lockSql)`, which reads the distinct `ids` of `table` and ends with `lockSql`. */
export async function lockRows(trx, table, ids, selectRows) {
  const state = trx.transactionState;
  if (
    !state ||
    state.blockingTables.includes(table) ||
    performance.now() - state.startTime > MAX_RESTART_AGE_MS
  ) {
    return selectRows(LOCK_SQL);
  }
  await waitForLocalHolders(state, ids);
  const rows = await selectRows(`${LOCK_SQL} SKIP LOCKED`);
  if (rows.length < ids.length) {
    const error = new RowsLockedError(table, difference(ids, listIds(rows)));
    state.pipeline.abortStatements(error);
    throw error;
  }
  return rows;
}

/** Returns, for each of `probes` (`[{table, ids}]`), the ids that are still locked. */
async function findLockedIds(db, probes) {
  const lockedIds = new Set();
  for (const [table, group] of Object.entries(
    groupBy(probes, probe => probe.table),
  )) {
    const ids = uniq(group.flatMap(probe => probe.ids));
    const sql = `SELECT id FROM ${table} FORCE INDEX (PRIMARY) WHERE id IN (?)`;
    const freeRows = await selectByKeys(
      db,
      `${sql} FOR UPDATE SKIP LOCKED`,
      ids,
    );
    const lockedRows = await selectByKeys(
      db,
      sql,
      difference(ids, listIds(freeRows)),
    );
    lockedRows.forEach(({id}) => lockedIds.add(id));
  }
  return probes.map(({ids}) => ids.filter(id => lockedIds.has(id)));
}

const getProbeLoader = memoize(
  db => createBatchLoader(probes => findLockedIds(db, probes)),
  {cache: new WeakMap()},
);

/** Resolves when each of the rows `ids` has been unlocked. Waiters hold no connection, and share their queries. */
export async function waitForRows(db, table, ids) {
  const startTime = performance.now();
  let lockedIds = ids;
  while (lockedIds.length > 0) {
    const now = performance.now();
    if (now - startTime > LOCK_TIMEOUT_MS) {
      throw Object.assign(
        new Error(
          `Row ${lockedIds[0]} of ${table} was locked for ${LOCK_TIMEOUT_MS} ms`,
        ),
        {code: 'ER_LOCK_WAIT_TIMEOUT'},
      );
    }
    const intervalMs = clamp((now - startTime) / 10, ...POLL_INTERVAL_RANGE_MS);
    await delay(intervalMs - (now % intervalMs));
    lockedIds = await getProbeLoader(db)({table, ids: lockedIds});
  }
}
