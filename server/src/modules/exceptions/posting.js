import {getBalanceId, getBinStockId} from '@aisleworks/domain/common/codes.js';
import {compact} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {exceptionRepository, resolveExceptions} from './repository.js';
import {supersedeCounts} from './supersedeCounts.js';

/** Loads the open exceptions of the orders that queued work refers to, so that one cause is reported once. */
async function prefetchRecords(trx, {transactions}) {
  const refIds = compact(
    transactions.map(({replicaPosition, refId}) => replicaPosition && refId),
  );
  return {
    stockExceptions: await queryInChunks(new Set(refIds), ids =>
      exceptionRepository.findWhere(trx, query =>
        query
          .whereIn('refId', ids)
          .where({status: 'open', kind: 'lateWork'})
          .forUpdate(),
      ),
    ),
  };
}

/** Returns what a count can observe to resolve `exception`: a balance or its bin's total, or any lot of an item in a bin. */
function listCountKeys({kind, itemId, lotOrSerial, details}) {
  return kind === 'recount'
    ? [getBalanceId, getBinStockId].map(getId =>
        getId({itemId, lotOrSerial, ...details}),
      )
    : [itemId + details.binId];
}

/** A count resolves the requests to count its balances. */
async function resolveCountRequests(trx, {postings}) {
  for (const {
    storedTransaction: {warehouseId, occurredAt},
    revisions,
  } of postings) {
    const countKeys = new Set(
      revisions.flatMap(({collection, after}) =>
        collection === 'observations' && after
          ? [getBalanceId(after), after.itemId + after.binId]
          : [],
      ),
    );
    const exceptions =
      countKeys.size === 0
        ? []
        : await exceptionRepository.findWhere(trx, query =>
            query
              .where({warehouseId, status: 'open'})
              .whereIn('kind', ['recount', 'shortPick']),
          );
    for (const exception of exceptions) {
      if (
        exception.details.movedAt < occurredAt &&
        listCountKeys(exception).some(key => countKeys.has(key))
      ) {
        await resolveExceptions(
          trx,
          revisions[0].user,
          {id: exception.id},
          'count',
        );
      }
    }
  }
}

async function writeRecords(trx, context) {
  await resolveCountRequests(trx, context);
  await supersedeCounts(trx, context);
}

export default {repository: exceptionRepository, prefetchRecords, writeRecords};
