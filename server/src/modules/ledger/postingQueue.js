import {createError} from '@aisleworks/domain/errors.js';
import {createBatchQueue} from '../../database/batching.js';
import {
  isDatabaseUnavailable,
  runInTransaction,
} from '../../database/connection.js';
import {createFailure, postStockTransactions} from './postStockTransactions.js';

/**
 * Returns `postBatch({user, requests})`. Batches that arrive while a commit is in progress are
 * posted together in the next database transaction (group commit).
 */
export function createPostingQueue({db, log}) {
  const commit = batches =>
    runInTransaction(db, trx => postStockTransactions(trx, batches));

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
    const settled = [];
    for (const request of requests) {
      const result = await commit([
        {user, requests: [...settled, request]},
      ]).then(([results]) => results.at(-1), convertToFailure);
      settled.push({...request, result});
    }
    return settled.map(request => request.result);
  }

  async function runJobs(jobs) {
    try {
      const results = await commit(jobs.map(job => job.input));
      jobs.forEach((job, index) => job.resolve(results[index]));
    } catch (error) {
      const isConnectionLost =
        isDatabaseUnavailable(error) && error.code !== 'ER_LOCK_WAIT_TIMEOUT';
      for (const job of jobs) {
        if (jobs.length > 1 && !isConnectionLost) {
          runJobs([job]);
        } else if (isDatabaseUnavailable(error)) {
          job.reject(error);
        } else {
          job.resolve(postSeparately(job.input));
        }
      }
    }
  }

  return createBatchQueue(runJobs);
}
