import {isEqual} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {listEntryIds} from '../ledger/queries/rollupSource.js';

// Ids are assigned before commit, so a missing id may still appear. The cursor is therefore a list of
// unread id ranges: the gaps, and everything after the last entry. Posting takes no part in it.

/** After this time, a row that has not been committed has been rolled back. */
const MAX_COMMIT_DELAY_MS = 24 * 3_600_000;

const ALL_IDS = {firstId: 1, lastId: Number.MAX_SAFE_INTEGER, expiresAt: null};

/** Returns the parts of `range` that none of the sorted `entries` has. */
function subtractEntries(range, entries) {
  const gaps = [];
  let {firstId} = range;
  for (const {id, postedAt} of entries) {
    if (id >= firstId && id <= range.lastId) {
      if (id > firstId) {
        const expiresAt = new Date(postedAt.getTime() + MAX_COMMIT_DELAY_MS);
        gaps.push({firstId, lastId: id - 1, expiresAt});
      }
      firstId = id + 1;
    }
  }
  return firstId <= range.lastId ? [...gaps, {...range, firstId}] : gaps;
}

/** Returns at most `limit` ids of committed entries that no earlier call has returned. */
export async function takeUnreadEntryIds(trx, limit) {
  const storedRanges = await trx('rollup_unread_ranges').orderBy('firstId');
  const ranges = storedRanges.length > 0 ? storedRanges : [ALL_IDS];
  const entries = await listEntryIds(trx, ranges, limit);
  const lastReadId = entries.length < limit ? Infinity : entries.at(-1).id;
  const nextRanges = ranges
    .flatMap(range => subtractEntries(range, entries))
    .filter(
      ({lastId, expiresAt}) =>
        !expiresAt || expiresAt > Date.now() || lastId > lastReadId,
    );
  if (!isEqual(nextRanges, ranges)) {
    await trx('rollup_unread_ranges').delete();
    await insertRows(trx, 'rollup_unread_ranges', nextRanges);
  }
  return entries.map(({id}) => id);
}
