import {getUserName} from '@aisleworks/domain/common/users.js';
import {omit} from 'es-toolkit';
import {findSession} from '../auth/authSlice.js';
import {sendRequest} from '../requests.js';
import {createQueueError, discardEntry} from './queueActions.js';
import {removeEntries} from './queueSlice.js';

/** Resolves with `{isPosted}`. A report that exceeds a proxy's body limit is sent without its lines. */
export function sendDiscardReport({transaction, user, rejection}, session) {
  return dispatch => {
    const report = {
      ...transaction,
      error: rejection?.error,
      isReplaced: rejection?.code === 'REOPENED_AS_DRAFT',
      authorName: getUserName(user),
    };
    const postReport = data =>
      dispatch(
        sendRequest(
          {method: 'POST', url: '/discarded-stock-txns', data},
          session,
        ),
      );
    return postReport(report).catch(error =>
      error.status === 413
        ? postReport(omit(report, ['lines']))
        : Promise.reject(error),
    );
  };
}

/** Reports the discarded entries of one server, and removes them from the queue. */
export function reportDiscards(serverUrl) {
  return async (dispatch, getState, {flushSlice}) => {
    for (const entry of getState().queue.entries) {
      const session =
        entry.serverUrl === serverUrl &&
        entry.syncState === 'discarded' &&
        findSession(getState(), serverUrl, entry.discardedById);
      if (session) {
        // Otherwise a restart could offer Edit scans for an action that a manager has posted.
        await flushSlice('queue');
        await dispatch(sendDiscardReport(entry, session));
        dispatch(removeEntries([entry.transaction.id]));
      }
    }
  };
}

/**
 * Like `discardEntry`, for an entry that an unanswered request may have posted. The server decides,
 * so this rejects while offline, and with ALREADY_SENT when the entry is posted.
 */
export function discardPendingEntry(
  {transaction: {id}, serverUrl},
  discardedById,
) {
  return async (dispatch, getState, {syncEngine}) => {
    await syncEngine.runSync();
    const entry = getState().queue.entries.find(
      ({transaction}) => transaction.id === id,
    );
    const session = findSession(getState(), serverUrl, discardedById);
    if (
      !['pending', 'rejected'].includes(entry?.syncState) ||
      (session && (await dispatch(sendDiscardReport(entry, session))).isPosted)
    ) {
      throw createQueueError('ALREADY_SENT');
    }
    dispatch(discardEntry(entry, discardedById));
  };
}
