import {MAX_BATCH_SIZE} from '@aisleworks/domain/limits.js';
import {getUserName} from '@aisleworks/domain/masterData/users.js';
import {takeWhile} from 'es-toolkit';
import {invalidateQueries} from './api.js';
import {removeSession} from './authSlice.js';
import {discardEntry, getJsonByteLength} from './queueActions.js';
import {findBlockedIds, isUndecided} from './queueDependencies.js';
import {removeEntries, updateEntries} from './queueSlice.js';
import {sendRequest} from './requests.js';

// Below the 1 MB default body limit of common proxies.
const MAX_BATCH_BYTES = 900_000;

/** Returns the changes to a queue entry for the server's result `{status, error, code, details}`. */
export function getEntryChanges({status, error, code, details}) {
  if (status === 200 || status === 201) {
    return {syncState: 'synced', rejection: null};
  }
  return status === 202
    ? {syncState: 'held', rejection: null}
    : {syncState: 'rejected', rejection: {error, code, details}};
}

/** Returns the session in which a user's work on a server may be sent, or undefined. */
export function findSession({auth}, serverUrl, userId) {
  return [auth, ...auth.retiredSessions].find(
    session =>
      session.token &&
      session.serverUrl === serverUrl &&
      session.user.id === userId,
  );
}

function listServerEntries(reduxState, serverUrl) {
  return reduxState.queue.entries.filter(
    entry => entry.serverUrl === serverUrl,
  );
}

/** Returns the longest sendable run of one author's entries, in queue order. */
function selectNextBatch(reduxState, store, serverUrl) {
  const entries = listServerEntries(reduxState, serverUrl);
  const isSendable = ({user, transaction}) =>
    findSession(reduxState, serverUrl, user.id) &&
    !reduxState.sync.unsavedIds.includes(transaction.id);
  const blockedIds = findBlockedIds(
    store,
    entries,
    entry =>
      isUndecided(entry) ||
      (entry.syncState === 'pending' && !isSendable(entry)),
  );
  const ready = entries.filter(
    entry =>
      entry.syncState === 'pending' &&
      isSendable(entry) &&
      !blockedIds.has(entry.transaction.id),
  );
  let byteLength = 0;
  return takeWhile(ready.slice(0, MAX_BATCH_SIZE), entry => {
    byteLength += getJsonByteLength(entry.transaction);
    return (
      entry === ready[0] ||
      (entry.user.id === ready[0].user.id && byteLength <= MAX_BATCH_BYTES)
    );
  });
}

function sendPendingEntries(serverUrl) {
  return async (dispatch, getState, {replica}) => {
    for (;;) {
      const batch = selectNextBatch(
        getState(),
        replica.getSnapshot().store,
        serverUrl,
      );
      if (batch.length === 0) {
        return;
      }
      const request = {
        method: 'POST',
        url: '/stock-txns/batch',
        data: {transactions: batch.map(entry => entry.transaction)},
      };
      const {results} = await dispatch(
        sendRequest(
          request,
          findSession(getState(), serverUrl, batch[0].user.id),
        ),
      );
      const decided = results.filter(result => result.status !== 424);
      dispatch(
        updateEntries(
          Object.fromEntries(
            decided.map(result => [result.id, getEntryChanges(result)]),
          ),
        ),
      );
      dispatch(invalidateQueries());
    }
  };
}

/** A user who has signed out cannot decide on a rejection, so it goes to the managers. */
function discardRetiredRejections(serverUrl) {
  return (dispatch, getState) => {
    const findRejection = () =>
      listServerEntries(getState(), serverUrl).find(
        ({syncState, user}) =>
          syncState === 'rejected' &&
          getState().auth.retiredSessions.includes(
            findSession(getState(), serverUrl, user.id),
          ),
      );
    for (let entry = findRejection(); entry; entry = findRejection()) {
      dispatch(discardEntry(entry, entry.user.id));
    }
  };
}

function reportDiscards(serverUrl) {
  return async (dispatch, getState) => {
    for (const {
      syncState,
      transaction,
      user,
      rejection,
      discardedById,
    } of listServerEntries(getState(), serverUrl)) {
      const session =
        syncState === 'discarded' &&
        findSession(getState(), serverUrl, discardedById);
      if (session) {
        const data = {
          ...transaction,
          error: rejection?.error,
          authorName: getUserName(user),
        };
        await dispatch(
          sendRequest(
            {method: 'POST', url: '/discarded-stock-txns', data},
            session,
          ),
        );
        dispatch(removeEntries([transaction.id]));
      }
    }
  };
}

function revokeRetiredSessions(serverUrl) {
  return async (dispatch, getState) => {
    const neededSessions = listServerEntries(getState(), serverUrl)
      .filter(entry => entry.syncState !== 'synced')
      .map(entry =>
        findSession(
          getState(),
          serverUrl,
          entry.discardedById ?? entry.user.id,
        ),
      );
    for (const session of getState().auth.retiredSessions) {
      if (
        session.serverUrl === serverUrl &&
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
    await dispatch(sendPendingEntries(serverUrl));
    dispatch(discardRetiredRejections(serverUrl));
    await dispatch(reportDiscards(serverUrl));
    await dispatch(revokeRetiredSessions(serverUrl));
  };
}
