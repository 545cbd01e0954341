import {countBy, identity, partition, sortBy} from 'es-toolkit';

const SAMPLED_ENTRY_COUNT = 2000;

/**
 * Returns `records` with those last whose item, `getItemId(record)`, is in the most of the latest ledger
 * entries. A long transaction that locks items in this order delays the fewest postings.
 */
export async function sortByItemActivity(db, records, getItemId) {
  const entryCountsByItemId = countBy(
    await db('ledger_entries')
      .orderBy('id', 'desc')
      .limit(SAMPLED_ENTRY_COUNT)
      .pluck('itemId'),
    identity,
  );
  const getEntryCount = record => entryCountsByItemId[getItemId(record)];
  const [activeRecords, idleRecords] = partition(records, getEntryCount);
  return [...idleRecords, ...sortBy(activeRecords, [getEntryCount])];
}
