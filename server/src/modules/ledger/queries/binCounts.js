import {foldCase, getBalanceId} from '@aisleworks/domain/common/codes.js';
import {compact, groupBy, intersection, omit, union, uniq} from 'es-toolkit';
import {insertRows, queryInChunks} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';
import {publishChanges} from '../../../records/changeFeed.js';
import {readRow} from '../../../records/rows.js';
import {findBalances} from './balances.js';

// `bin_counts` has a row per complete count of a bin that is posted or awaits approval.

const LAST_COUNT_SQL =
  '(SELECT MAX(countedAt) FROM bin_counts FORCE INDEX (PRIMARY) WHERE bin_counts.binId = bins.id)';

/** Runs `query`, which selects from `bins`, and adds each bin's `countedAt`. */
export async function fetchWithLastCount(db, query) {
  const rows = await query.select(db.raw(`${LAST_COUNT_SQL} AS countedAt`));
  return rows.map(row => readRow(row, {countedAt: 'timestamp'}));
}

export function publishSchedules(trx, rows) {
  return publishChanges(
    trx,
    rows.map(({warehouseId, binId}) => ({
      warehouseId,
      collection: 'countSchedules',
      id: binId,
    })),
  );
}

/** Returns those of `binIds` whose lots and serials all have one of `codes`. It stops at the first other one. */
async function findBinIdsWithinLots(trx, binIds, codes) {
  const spellings = union(codes, codes.map(foldCase));
  const bins = await queryInChunks(binIds, ids =>
    runSql(
      trx,
      `SELECT id FROM bins WHERE id IN (?) AND (
         SELECT 1 FROM stock_balances FORCE INDEX (binId)
         WHERE binId = bins.id AND lotOrSerial NOT IN (?) AND UPPER(lotOrSerial) NOT IN (?) LIMIT 1) IS NULL`,
      [ids, spellings, spellings],
    ),
  );
  return bins.map(bin => bin.id);
}

/** Stores the bins that the stored `counts` completed: the stated one, or else those with no other stock. */
export async function insertBinCounts(trx, counts) {
  const listLineBinIds = ({payload}) =>
    payload.completedBinId ? [] : uniq(payload.lines.map(line => line.binId));
  const getFoldedId = stock => foldCase(getBalanceId(stock));
  const candidateBinIds = await findBinIdsWithinLots(
    trx,
    new Set(counts.flatMap(listLineBinIds)),
    counts.flatMap(({payload}) =>
      payload.lines.map(line => line.lotOrSerial ?? ''),
    ),
  );
  const balancesByBinId = groupBy(
    await queryInChunks(candidateBinIds, ids =>
      findBalances(trx, query => query.whereIn('binId', ids)),
    ),
    balance => balance.binId,
  );
  const rows = counts.flatMap(count => {
    const countedIds = new Set(count.payload.lines.map(getFoldedId));
    const coveredBinIds = intersection(
      listLineBinIds(count),
      candidateBinIds,
    ).filter(binId =>
      (balancesByBinId[binId] ?? []).every(balance =>
        [balance, {...balance, palletCode: null}].some(key =>
          countedIds.has(getFoldedId(key)),
        ),
      ),
    );
    return compact([count.payload.completedBinId, ...coveredBinIds]).map(
      binId => ({
        binId,
        warehouseId: count.warehouseId,
        countedAt: new Date(count.occurredAt),
        txnId: count.id,
      }),
    );
  });
  // An approval posts a count that already has its rows.
  await insertRows(
    trx,
    'bin_counts',
    rows.map(row => omit(row, ['warehouseId'])),
    ['txnId'],
  );
  await publishSchedules(trx, rows);
}

/** Returns the bins of the declined, discarded or reversed counts `txnIds` to their earlier count. */
export async function deleteBinCounts(trx, txnIds) {
  await queryInChunks(txnIds, async ids => {
    const selectRows = () => trx('bin_counts').whereIn('txnId', ids);
    await publishSchedules(
      trx,
      await selectRows()
        .join('bins', 'bins.id', 'binId')
        .select('warehouseId', 'binId'),
    );
    await selectRows().delete();
  });
}
