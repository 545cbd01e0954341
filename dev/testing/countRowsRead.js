import {flatMapAsync, range, sumBy} from 'es-toolkit';

/** Returns a Map from the id of each idle connection of `db` to the rows that it has read. */
async function readCounters(db) {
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

/** Returns the rows and index entries that `work` reads through `pools`, one or a list, which are otherwise idle. */
export async function countRowsRead(pools, work) {
  const readAllCounters = async () =>
    flatMapAsync([pools].flat(), async db => [...(await readCounters(db))]);
  const previousCounts = new Map(await readAllCounters());
  await work();
  return sumBy(
    await readAllCounters(),
    ([id, count]) => count - (previousCounts.get(id) ?? 0),
  );
}
