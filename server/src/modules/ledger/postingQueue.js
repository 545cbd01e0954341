import {createError} from '@aisleworks/domain/errors.js';
import {range, Semaphore, zip} from 'es-toolkit';
import {createBatchQueue} from '../../database/batching.js';
import {createTransactionChain} from '../../database/chainedTransactions.js';
import {isDatabaseUnavailable} from '../../database/connection.js';
import {partitionRequests} from './partitionRequests.js';
import {createFailure, postStockTransactions} from './postStockTransactions.js';

/** Commits never use these, so that scans waiting for an import's locks cannot stall the whole API. */
const RESERVED_CONNECTION_COUNT = 5;

const MAX_PARTITION_COUNT = 3;

/**
 * Returns `postBatch({user, requests})`. Batches that arrive while a commit is in progress are
 * posted together in the next database transaction (group commit). The independent parts of a long
 * batch are posted concurrently.
 */
export function createPostingQueue({db, log}) {
  const semaphore = new Semaphore(
    db.client.pool.max - RESERVED_CONNECTION_COUNT,
  );

  const runChainedTransaction = createTransactionChain(db);

  async function commitBatches(batches) {
    await semaphore.acquire();
    try {
      return await runChainedTransaction(trx =>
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
    const settled = [];
    for (const request of requests) {
      const result = await commitBatches([
        {user, requests: [...settled, request]},
      ]).then(([results]) => results.at(-1), convertToFailure);
      settled.push({...request, result});
    }
    return settled.map(request => request.result);
  }

  async function runJobs(jobs) {
    try {
      const results = await commitBatches(jobs.map(job => job.input));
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

  const queues = range(MAX_PARTITION_COUNT).map(() =>
    createBatchQueue(runJobs),
  );

  return async function postBatch({user, requests}) {
    const partitions = partitionRequests(requests, MAX_PARTITION_COUNT);
    const results = await Promise.all(
      partitions.map((partition, index) =>
        queues[index]({user, requests: partition}),
      ),
    );
    const resultsByRequest = new Map(zip(partitions.flat(), results.flat()));
    return requests.map(request => resultsByRequest.get(request));
  };
}
