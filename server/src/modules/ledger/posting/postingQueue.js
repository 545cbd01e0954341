import {createError} from '@aisleworks/domain/common/errors.js';
import {isDatabaseUnavailable} from '../../../database/connection.js';
import {createGroupCommit} from '../../../database/groupCommit.js';
import {listLockedRowIds} from './loadPostingState.js';
import {createFailure, postStockTransactions} from './postStockTransactions.js';

function throwIfUnavailable(error) {
  if (isDatabaseUnavailable(error) || error.code === 'SERVER_BUSY') {
    throw error;
  }
}

/**
 * Returns `postBatch({user, requests})`. Batches that arrive while a commit is in progress are
 * posted together in the next database transaction (group commit).
 */
export function createPostingQueue({floorDb, log}) {
  const commitBatch = createGroupCommit(floorDb, {
    work: postStockTransactions,
    listRowIds: ({requests}) =>
      requests.flatMap(({transaction}) => listLockedRowIds(transaction)),
  });

  function convertToFailure(error) {
    throwIfUnavailable(error);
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
      const result = await commitBatch({
        user,
        requests: [...answeredRequests, request],
      }).then(results => results.at(-1), convertToFailure);
      answeredRequests.push({...request, result});
    }
    return answeredRequests.map(request => request.result);
  }

  return batch =>
    commitBatch(batch).catch(error => {
      throwIfUnavailable(error);
      return postSeparately(batch);
    });
}
