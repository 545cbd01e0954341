// `ledger_value_totals` caches the ledger's value changes per quarter hour, the unit on which every
// time zone's days start. It can be emptied at any time: later entries are read from the ledger.

const BUCKET_SECONDS = 900;

// `postedAt` is set before its transaction commits, so recent quarter hours may still gain entries.
const MIN_BUCKET_AGE_MS = 24 * 3_600_000;

const ENTRY_SUMS_SQL =
  'SUM(GREATEST(valueChange, 0)) AS inValue, SUM(GREATEST(-valueChange, 0)) AS outValue';

async function getCacheEnd(db) {
  const {lastStart} = await db('ledger_value_totals')
    .max({lastStart: 'startsAt'})
    .first();
  return new Date(lastStart ? lastStart.getTime() + BUCKET_SECONDS * 1000 : 0);
}

export async function cacheValueTotals(db) {
  const cutoffMs = Date.now() - MIN_BUCKET_AGE_MS;
  await db.raw(
    `INSERT INTO ledger_value_totals (startsAt, inValue, outValue)
     SELECT FROM_UNIXTIME(UNIX_TIMESTAMP(postedAt) DIV :seconds * :seconds) AS startsAt, ${ENTRY_SUMS_SQL}
     FROM ledger_entries WHERE postedAt >= :start AND postedAt < :end GROUP BY startsAt`,
    {
      seconds: BUCKET_SECONDS,
      start: await getCacheEnd(db),
      end: new Date(cutoffMs - (cutoffMs % (BUCKET_SECONDS * 1000))),
    },
  );
}

/** `buildCondition(column)` returns the SQL condition on a timestamp column. */
function buildMovementsSql(buildCondition) {
  return `SELECT COALESCE(SUM(inValue), 0) AS inValue, COALESCE(SUM(outValue), 0) AS outValue FROM (
    SELECT SUM(inValue) AS inValue, SUM(outValue) AS outValue FROM ledger_value_totals
    WHERE startsAt < :cacheEnd AND ${buildCondition('startsAt')}
    UNION ALL
    SELECT ${ENTRY_SUMS_SQL} FROM ledger_entries
    WHERE postedAt >= :cacheEnd AND ${buildCondition('postedAt')}
  ) AS parts`;
}

/** Totals the period `{start, end}`. It works back from the current value, in one consistent statement. */
export async function sumPeriodValues(db, period) {
  const [[totals]] = await db.raw(
    `SELECT stockValue - later.inValue + later.outValue - during.inValue + during.outValue AS openingValue,
       during.inValue, during.outValue, stockValue - later.inValue + later.outValue AS closingValue
     FROM (SELECT COALESCE(SUM(stockValue), 0) AS stockValue FROM item_valuations) AS stock,
       (${buildMovementsSql(column => `${column} >= :start AND ${column} < :end`)}) AS during,
       (${buildMovementsSql(column => `${column} >= :end`)}) AS later`,
    {...period, cacheEnd: await getCacheEnd(db)},
  );
  return totals;
}
