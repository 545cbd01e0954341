import {runSql} from '../../database/runSql.js';
import {readChangedIds} from '../../records/changeFeed.js';
import {fillPage, listDeltaSteps, prefetchSteps} from './fillPage.js';
import {toFeedPosition} from './positions.js';

const RECORDS_PER_PAGE = 5000;
const FEED_ROWS_PER_PAGE = 2000;

/** Returns the next feed rows. The last page includes rows that are committed but not yet numbered. */
async function readFeedRows(trx, {feed, delta}) {
  const selectRows = (conditionSql, values) =>
    runSql(
      trx,
      `SELECT id, sequenceNumber, warehouseId, recordCount, createdAt FROM change_feed FORCE INDEX (sequenceNumber)
       WHERE sequenceNumber ${conditionSql} ORDER BY sequenceNumber LIMIT ${FEED_ROWS_PER_PAGE}`,
      values,
    );
  if (delta) {
    const range = [feed.sequenceNumber + 1, delta.end.sequenceNumber];
    return {rows: await selectRows('BETWEEN ? AND ?', range), hasMore: true};
  }
  const candidates = (
    await Promise.all([
      selectRows('> ?', [feed.sequenceNumber]),
      selectRows('IS NULL'),
    ])
  ).flat();
  const rows = [];
  let recordCount = 0;
  while (
    rows.length < Math.min(candidates.length, FEED_ROWS_PER_PAGE - 1) &&
    recordCount < RECORDS_PER_PAGE
  ) {
    recordCount += candidates[rows.length].recordCount;
    rows.push(candidates[rows.length]);
  }
  return {rows, hasMore: rows.length < candidates.length};
}

/** Returns `{changes, end, hasMore, hasUnnumberedRows}`: one page of what has changed after `start`. Both ends are `{feed, delta}`. */
export async function readDelta(trx, {sources, user}, start) {
  const {warehouseId} = user;
  const {rows, hasMore} = await readFeedRows(trx, start);
  const rowIds = rows
    .filter(
      row =>
        row.recordCount > 0 && (row.warehouseId ?? warehouseId) === warehouseId,
    )
    .map(row => row.id);
  const getChangedIds =
    rowIds.length > 0 &&
    (await readChangedIds(trx, query => query.whereIn('id', rowIds)));
  const {changes, progress} = await fillPage(
    getChangedIds
      ? await prefetchSteps(
          sources.flatMap(source => listDeltaSteps(trx, source, getChangedIds)),
        )
      : [],
    user,
    start.delta,
  );
  const lastRow = rows.findLast(row => row.sequenceNumber !== null);
  const end = lastRow ? toFeedPosition(lastRow) : start.feed;
  return progress
    ? {
        changes,
        end: {feed: start.feed, delta: {...progress, end}},
        hasMore: true,
      }
    : {
        changes,
        end: {feed: end},
        hasMore,
        hasUnnumberedRows: lastRow !== rows.at(-1),
      };
}
