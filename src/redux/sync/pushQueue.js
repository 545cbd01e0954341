import {MAX_BATCH_SIZE} from '@aisleworks/domain/common/limits.js';
import {takeWhile} from 'es-toolkit';
import {ApiError} from '../../services/http/httpClient.js';
import {invalidateQueries} from '../api.js';
import {
  findAuthorSession,
  findSession,
  removeSession,
} from '../auth/authSlice.js';
import {reportDiscards} from '../queue/discardReports.js';
import {
  createQueueError,
  discardEntry,
  getJsonByteLength,
} from '../queue/queueActions.js';
import {
  findBlockedIds,
  findWaitingIds,
  isFailing,
} from '../queue/queueDependencies.js';
import {updateEntries} from '../queue/queueSlice.js';
import {sendRequest} from '../requests.js';
import {updateSyncStatus} from '../syncSlice.js';
import {interpretResults} from './interpretResults.js';
import {sendSyncRequest} from './resendLostWork.js';

// Below the 1 MB default body limit of common proxies.
const MAX_BATCH_BYTES = 900_000;
const MAX_FAILURE_COUNT = 3;

/** Counts a server error for `entry`. From MAX_FAILURE_COUNT on, it can be discarded. */
function recordFailure(entry) {
  return dispatch => {
    if (!isFailing(entry)) {
      const failureCount = (entry.failureCount ?? 0) + 1;
      const rejection =
        failureCount >= MAX_FAILURE_COUNT
          ? createQueueError('REPEATED_SERVER_ERROR').toJSON()
          : null;
      dispatch(
        updateEntries({[entry.transaction.id]: {failureCount, rejection}}),
      );
    }
  };
}

function listServerEntries(reduxState, serverUrl) {
  return reduxState.queue.entries.filter(
    entry => entry.serverUrl === serverUrl,
  );
}

/** Returns the longest sendable run of one author's entries, in queue order. */
function selectNextBatch(reduxState, serverUrl, failuresById) {
  const entries = listServerEntries(reduxState, serverUrl);
  const isSendable = ({user, transaction}) =>
    findAuthorSession(reduxState, {serverUrl, user}) &&
    !failuresById.has(transaction.id) &&
    !reduxState.sync.unsavedIds.includes(transaction.id);
  const waitingIds = findWaitingIds(entries);
  // An entry that cannot be sent now may still post, so those on its order or stock keep their order.
  // One that waits for a decision holds nothing up, whether or not its author has a session.

  const blockedIds = new Set([
    ...findBlockedIds(
      entries,
      entry =>
        entry.syncState === 'pending' &&
        !isSendable(entry) &&
        !waitingIds.has(entry.transaction.id),
    ),
    ...waitingIds,
  ]);
  const sendableEntries = entries.filter(
    entry =>
      entry.syncState === 'pending' &&
      isSendable(entry) &&
      !blockedIds.has(entry.transaction.id),
  );
  const batchSize = reduxState.sync.reducedBatchSize ?? MAX_BATCH_SIZE;
  let byteLength = 0;
  return takeWhile(sendableEntries.slice(0, batchSize), entry => {
    byteLength += getJsonByteLength(entry.transaction);
    return (
      entry === sendableEntries[0] ||
      (entry.user.id === sendableEntries[0].user.id &&
        entry.user.badgeId === sendableEntries[0].user.badgeId &&
        byteLength <= MAX_BATCH_BYTES)
    );
  });
}

/**
 * Resolves with the server's results for `batch`. A batch that exceeds a proxy's body limit or the
 * timeout, or that gets a 500 as a whole, could fail forever, so the next one is half as large.
 */
function sendBatch(serverUrl, batch) {
  return async (dispatch, getState) => {
    const transactions = batch.map(entry => entry.transaction);
    try {
      const {results} = await dispatch(
        sendSyncRequest(
          '/stock-txns/batch',
          {transactions},
          findAuthorSession(getState(), batch[0]),
        ),
      );
      return results;
    } catch (error) {
      if ([413, 500].includes(error.status) || error.code === 'TIMEOUT') {
        const reducedBatchSize = Math.ceil(batch.length / 2);
        dispatch(updateSyncStatus({reducedBatchSize}));
      }
      if (error.status === 500 && batch.length === 1) {
        dispatch(recordFailure(batch[0]));
      }
      if (error.status !== 413) {
        throw error;
      }
      const refusal = createQueueError('TRANSACTION_TOO_LARGE');
      return batch.length > 1
        ? []
        : [{id: transactions[0].id, status: 413, ...refusal.toJSON()}];
    }
  };
}

/** Resolves with the 5xx results. Their entries stay pending for the next cycle. */
function sendPendingEntries(serverUrl) {
  return async (dispatch, getState) => {
    const failuresById = new Map();
    const getNextBatch = () =>
      selectNextBatch(getState(), serverUrl, failuresById);
    for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
      const results = await dispatch(sendBatch(serverUrl, batch));
      for (const [index, result] of results.entries()) {
        if (result.status >= 500) {
          failuresById.set(result.id, result);
          dispatch(recordFailure(batch[index]));
        }
      }
      dispatch(
        updateEntries(
          interpretResults(
            listServerEntries(getState(), serverUrl),
            batch,
            results,
          ),
        ),
      );
      dispatch(invalidateQueries());
    }
    dispatch(updateSyncStatus({reducedBatchSize: null}));
    return [...failuresById.values()];
  };
}

/** A user who has signed out cannot decide on a rejection, so it goes to the managers. Returns whether any did. */
function discardRetiredRejections(serverUrl) {
  return (dispatch, getState) => {
    const entries = listServerEntries(getState(), serverUrl).filter(
      ({syncState, user}) =>
        syncState === 'rejected' &&
        // The user of a locked device can still decide, until someone else signs in.
        !(user.badgeId && user.badgeId === getState().auth.user.badgeId) &&
        getState().auth.retiredSessions.includes(
          findSession(getState(), serverUrl, user.id),
        ),
    );
    entries.forEach(entry => dispatch(discardEntry(entry, entry.user.id)));
    return entries.length > 0;
  };
}

function revokeRetiredSessions(serverUrl) {
  return async (dispatch, getState) => {
    const neededSessions = listServerEntries(getState(), serverUrl)
      .filter(entry => entry.syncState !== 'synced')
      .map(entry =>
        entry.discardedById
          ? findSession(getState(), serverUrl, entry.discardedById)
          : findAuthorSession(getState(), entry),
      );
    for (const session of getState().auth.retiredSessions) {
      if (
        session.serverUrl === serverUrl &&
        // A badge's token stays valid for its next offline sign-in.
        !session.user.badgeId &&
        !neededSessions.includes(session)
      ) {
        await dispatch(
          sendRequest({method: 'POST', url: '/auth/logout'}, session),
        );
        dispatch(removeSession(session.token));
      }
    }
  };
}

/** Uploads the work queued for one server, each entry with its own author's token. */
export function pushQueue(serverUrl) {
  return async dispatch => {
    let failure;
    do {
      [failure] = await dispatch(sendPendingEntries(serverUrl));
    } while (dispatch(discardRetiredRejections(serverUrl)));
    await dispatch(reportDiscards(serverUrl));
    await dispatch(revokeRetiredSessions(serverUrl));
    if (failure) {
      throw new ApiError(failure);
    }
  };
}
