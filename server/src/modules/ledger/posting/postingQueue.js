import {createError} from '@aisleworks/domain/common/errors.js';
import {Semaphore} from 'es-toolkit';
import {createBatchLoader} from '../../../database/batching.js';
import {
  isDatabaseUnavailable,
  runInTransaction,
} from '../../../database/connection.js';
import {createFailure, postStockTransactions} from './postStockTransactions.js';

/** Commits never use these, so that scans waiting for an import's locks cannot stall the whole API. */
const RESERVED_CONNECTION_COUNT = 5;

/**
 * Returns `postBatch({user, requests})`. Batches that arrive while a commit is in progress are
 * posted together in the next database transaction (group commit).
 */
export function createPostingQueue({db, log}) {
  const semaphore = new Semaphore(
    db.client.pool.max - RESERVED_CONNECTION_COUNT,
  );

  async function commitBatches(batches) {
    await semaphore.acquire();
    try {
      return await runInTransaction(db, trx =>
        postStockTransactions(trx, batches),
      );
    } finally {
      semaphore.release();
    }
  }

  function convertToFailure(error) {
    if (isDatabaseUnavailable(error)) {
      throw error;
    }
    if (error.code === 'ER_DUP_ENTRY') {
      return createFailure(createError('DUPLICATE_RECORD'));
    }
    log.error({code: error.code, stack: error.stack}, 'posting failed');
    return createFailure(createError('INTERNAL_ERROR'));
  }

  /** Posts one request per commit, so that an exception fails only the request that causes it. */
  async function postSeparately({user, requests}) {
    const answeredRequests = [];
    for (const request of requests) {
      const result = await commitBatches([
        {user, requests: [...answeredRequests, request]},
      ]).then(([results]) => results.at(-1), convertToFailure);
      answeredRequests.push({...request, result});
    }
    return answeredRequests.map(request => request.result);
  }

  /** When the shared commit fails, each batch gets a commit of its own. */
  async function postBatches(batches) {
    try {
      return await commitBatches(batches);
    } catch (error) {
      const mayBeLimitedToOneBatch =
        batches.length > 1 && error.code === 'ER_LOCK_WAIT_TIMEOUT';
      if (isDatabaseUnavailable(error) && !mayBeLimitedToOneBatch) {
        throw error;
      }
      return batches.map(async batch =>
        batches.length > 1
          ? (await postBatches([batch]))[0]
          : postSeparately(batch),
      );
    }
  }

  return createBatchLoader(postBatches);
}
