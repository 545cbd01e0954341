import {
  getBalanceId,
  getBinStockId,
  parseBalanceId,
} from '@aisleworks/domain/common/codes.js';
import {matchLotSpellings} from '@aisleworks/domain/ledger/tracking.js';
import {difference} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {updateRecord} from '../../records/saveRecords.js';
import {markSuperseded} from '../ledger/posting/writeTransactions.js';
import {findPalletDepartures} from '../ledger/queries/observations.js';
import {
  exceptionRepository,
  findAuthor,
  resolveExceptions,
} from './repository.js';

// The approval of a count has the `details` `{countedAt, balanceIds}`. Those balances differ, and have no newer count.

/** Returns `[{countedAt, balanceIds, warehouseId, userId}]` for the counts among `postings`, posted or not. */
function listNewCounts(state, postings) {
  return postings
    .map(posting => posting.storedTransaction)
    .filter(({type, refId}) => type === 'count' && !refId)
    .map(({payload, occurredAt, warehouseId, userId}) => ({
      warehouseId,
      countedAt: occurredAt,
      balanceIds: matchLotSpellings(state, payload.lines).map(getBalanceId),
      userId,
    }));
}

/** Returns the `balanceIds` that none of `counts` covers. A count of a lot in a bin covers its pallets. */
function listUncoveredIds(balanceIds, counts) {
  const countedIds = new Set(counts.flatMap(count => count.balanceIds));
  return balanceIds.filter(
    id =>
      !countedIds.has(id) && !countedIds.has(getBinStockId(parseBalanceId(id))),
  );
}

/** Returns `counts` without the bins that a pallet had left since the waiting count, as `isSuperseded` requires. */
async function omitVacatedBins(trx, {countedAt, balanceIds}, counts) {
  const departures = await findPalletDepartures(
    trx,
    balanceIds.map(id => parseBalanceId(id).itemId),
    countedAt,
  );
  return counts.map(count => ({
    ...count,
    balanceIds: difference(
      count.balanceIds,
      departures
        .filter(({occurredAt}) => occurredAt < new Date(count.countedAt))
        .map(getBinStockId),
    ),
  }));
}

/** Withdraws the waiting counts whose differing balances have all been counted again. */
export async function supersedeCounts(trx, {state, postings}) {
  const newCounts = listNewCounts(state, postings);
  const approvals = await queryInChunks(
    new Set(newCounts.map(count => count.warehouseId)),
    ids =>
      exceptionRepository.findWhere(trx, query =>
        query
          .whereIn('warehouseId', ids)
          .where({status: 'open', kind: 'approval'}),
      ),
  );
  const countApprovals = approvals.filter(({details}) => details.countedAt);
  // A count can arrive after a newer one that is still waiting.
  const counts = [
    ...newCounts,
    ...countApprovals.map(({details, userId}) => ({...details, userId})),
  ];
  for (const {id, txnId, details} of countApprovals) {
    const newerCounts = counts.filter(
      count =>
        count.countedAt > details.countedAt &&
        listUncoveredIds(details.balanceIds, [count]).length <
          details.balanceIds.length,
    );
    if (newerCounts.length === 0) {
      continue;
    }
    const approval = await exceptionRepository.getById(trx, id, {lock: true});
    const user = await findAuthor(trx, newerCounts[0].userId);
    const balanceIds = listUncoveredIds(
      approval.details.balanceIds,
      await omitVacatedBins(trx, details, newerCounts),
    );
    if (balanceIds.length === approval.details.balanceIds.length) {
      continue;
    }
    if (balanceIds.length > 0) {
      await updateRecord(trx, user, exceptionRepository, approval, {
        details: {...details, balanceIds},
      });
    } else if (await markSuperseded(trx, txnId)) {
      await resolveExceptions(trx, user, {id}, 'count');
    }
  }
}
