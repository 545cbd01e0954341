import {runInSnapshot, runInTransaction} from '../../../database/connection.js';
import {lockCounter} from '../../../database/counters.js';

// `ledger_value_totals` caches the ledger's value changes per quarter hour, the unit on which every
// time zone's days start. It can be emptied at any time: later entries are read from the ledger.

const BUCKET_SECONDS = 900;

// Ids are assigned before commit, so a recent range of them may still gain entries.
const MIN_ENTRY_AGE_MS = 24 * 3_600_000;

const ENTRY_SUMS_SQL =
  'SUM(GREATEST(valueChange, 0)) AS inValue, SUM(GREATEST(-valueChange, 0)) AS outValue';

async function getLastCachedEntryId(db) {
  const {entryId} = await db('ledger_value_totals')
    .max({entryId: 'lastEntryId'})
    .first();
  return entryId ?? 0;
}

export function cacheValueTotals(db) {
  return runInTransaction(db, async trx => {
    await lockCounter(trx, 'valueTotals');
    const afterId = await getLastCachedEntryId(trx);
    const {lastId} = await trx('ledger_entries').max({lastId: 'id'}).first();
    const firstRecentEntry = await trx('ledger_entries')
      .where('id', '>', afterId)
      .where('postedAt', '>', new Date(Date.now() - MIN_ENTRY_AGE_MS))
      .orderBy('id')
      .first('id');
    await trx.raw(
      `INSERT INTO ledger_value_totals (startsAt, inValue, outValue, lastEntryId)
       SELECT FROM_UNIXTIME(UNIX_TIMESTAMP(occurredAt) DIV :seconds * :seconds) AS startsAt, ${ENTRY_SUMS_SQL}, MAX(id)
       FROM ledger_entries WHERE id > :afterId AND id <= :lastId GROUP BY startsAt
       ON DUPLICATE KEY UPDATE inValue = inValue + VALUES(inValue), outValue = outValue + VALUES(outValue),
         lastEntryId = VALUES(lastEntryId)`,
      {
        seconds: BUCKET_SECONDS,
        afterId,
        lastId: firstRecentEntry ? firstRecentEntry.id - 1 : lastId,
      },
    );
  });
}

/** `buildCondition(column)` returns the SQL condition on a timestamp column. */
function buildMovementsSql(buildCondition) {
  return `SELECT COALESCE(SUM(inValue), 0) AS inValue, COALESCE(SUM(outValue), 0) AS outValue FROM (
    SELECT SUM(inValue) AS inValue, SUM(outValue) AS outValue FROM ledger_value_totals
    WHERE ${buildCondition('startsAt')}
    UNION ALL
    SELECT ${ENTRY_SUMS_SQL} FROM ledger_entries
    WHERE id > :afterId AND ${buildCondition('occurredAt')}
  ) AS parts`;
}

/** Totals the period `{start, end}`. It works back from the current value, in one snapshot. */
export async function sumPeriodValues(db, period) {
  const [[totals]] = await runInSnapshot(db, async trx =>
    trx.raw(
      `SELECT stockValue - later.inValue + later.outValue - during.inValue + during.outValue AS openingValue,
       during.inValue, during.outValue, stockValue - later.inValue + later.outValue AS closingValue
     FROM (SELECT COALESCE(SUM(stockValue), 0) AS stockValue FROM item_valuations) AS stock,
       (${buildMovementsSql(column => `${column} >= :start AND ${column} < :end`)}) AS during,
       (${buildMovementsSql(column => `${column} >= :end`)}) AS later`,
      {...period, afterId: await getLastCachedEntryId(trx)},
    ),
  );
  return totals;
}
