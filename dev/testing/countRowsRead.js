import {setImmediate} from 'node:timers/promises';
import {flatMapAsync, range, sumBy} from 'es-toolkit';

/** Returns a Map from the id of each idle connection of `db` to the rows that it has read. */
async function readCounters(db) {
  // The pool takes a released connection back asynchronously.
  await setImmediate();
  // Each open transaction holds a different connection of the pool.
  const transactions = await Promise.all(
    range(db.client.pool.numFree()).map(() => db.transaction()),
  );
  const countsById = new Map();
  for (const trx of transactions) {
    const [[{id}]] = await trx.raw('SELECT CONNECTION_ID() AS id');
    const [counters] = await trx.raw(
      "SHOW SESSION STATUS LIKE 'Handler_read%'",
    );
    countsById.set(
      id,
      sumBy(counters, counter => Number(counter.Value)),
    );
    await trx.commit();
  }
  return countsById;
}

/** MySQL's session counters include the dictionary rows that it reads to open a table, but these do not. */
async function readTableCounters(db) {
  const [rows] = await db.raw(
    `SELECT object_name AS name, count_fetch AS count
     FROM performance_schema.table_io_waits_summary_by_table WHERE object_schema = DATABASE()`,
  );
  return rows.map(({name, count}) => [name, count]);
}

/** Returns the rows and index entries that `work` reads through `pools`, one or a list, which are otherwise idle. */
export async function countRowsRead(pools, work) {
  const [firstPool] = [pools].flat();
  // MariaDB has no such dictionary, and by default no Performance Schema.
  const [[{isInstrumented}]] = await firstPool.raw(
    'SELECT @@performance_schema AS isInstrumented',
  );
  const readAllCounters = async () =>
    isInstrumented
      ? readTableCounters(firstPool)
      : flatMapAsync([pools].flat(), async db => [...(await readCounters(db))]);

  const previousCounts = new Map(await readAllCounters());
  await work();
  return sumBy(
    await readAllCounters(),
    ([id, count]) => count - (previousCounts.get(id) ?? 0),
  );
}
