import {createBadgeError} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {compact, difference, uniq} from 'es-toolkit';
import {isTransientError} from '../../services/http/httpClient.js';
import {
  removeBadges,
  removeInactiveSession,
  selectEnrolment,
  setEnrolment,
  updateBadge,
} from '../auth/authSlice.js';
import {listSessions} from '../auth/sharedDeviceReducers.js';
import {sendDiscardReport} from '../queue/discardReports.js';
import {removeEntries} from '../queue/queueSlice.js';
import {sendRequest} from '../requests.js';

const UNSENT_STATES = ['pending', 'rejected', 'discarded'];

function listBadgeEntries({queue}, {user}, syncStates) {
  return queue.entries.filter(
    entry =>
      entry.user.badgeId === user.badgeId &&
      syncStates.includes(entry.syncState),
  );
}

function listInactiveBadgeSessions({auth}) {
  return [...auth.retiredSessions, ...auth.endedSessions].filter(
    ({user}) => user.badgeId,
  );
}

/** Leaves only the sealed token of each badge that has no open work. */
function removeUnusedTokens() {
  return (dispatch, getState) =>
    listInactiveBadgeSessions(getState())
      .filter(
        session =>
          listBadgeEntries(getState(), session, [
            ...UNSENT_STATES,
            'awaitingApproval',
          ]).length === 0,
      )
      .forEach(({token}) => dispatch(removeInactiveSession(token)));
}

/** Applies the server's state of the enrolment and of `badgeIds`, and resolves with the revoked ones. */
function refreshBadges({serverUrl, deviceToken}, badgeIds) {
  return async (dispatch, getState) => {
    try {
      const {badges} = await dispatch(
        sendRequest(
          {method: 'POST', url: '/auth/device', data: {deviceToken, badgeIds}},
          {serverUrl},
        ),
      );
      badges.forEach(badge => dispatch(updateBadge(badge)));
      return difference(
        badgeIds,
        badges.map(({user}) => user.badgeId),
      );
    } catch (error) {
      if (error.code !== 'DEVICE_NOT_ENROLLED') {
        throw error;
      }
      if (selectEnrolment(getState())?.deviceToken === deviceToken) {
        dispatch(setEnrolment(null));
      }
      return badgeIds;
    }
  };
}

/** Reports the unsent work of a revoked badge to the managers, with the token that proves its author. */
function reportRevokedWork(session) {
  return async (dispatch, getState) => {
    for (const entry of listBadgeEntries(getState(), session, UNSENT_STATES)) {
      const rejection =
        entry.rejection ?? createBadgeError('BADGE_REVOKED').toJSON();
      try {
        await dispatch(sendDiscardReport({...entry, rejection}, session));
      } catch (error) {
        if (isTransientError(error)) {
          throw error;
        }
        // The server no longer knows the token. The work stays until a manager discards it on the device.
        dispatch(removeInactiveSession(session.token));
        return;
      }
      dispatch(removeEntries([entry.transaction.id]));
    }
  };
}

/** Removes revoked badges from the device, and hands their unsent work to the managers. It needs no session. */
export function syncBadges() {
  return async (dispatch, getState) => {
    dispatch(removeUnusedTokens());
    const {auth} = getState();
    if (auth.enrolment && auth.enrolment.serverUrl !== auth.serverUrl) {
      return;
    }
    const badgeIds = uniq(
      compact(
        [...auth.badges, ...listSessions(auth), ...auth.endedSessions].map(
          ({user}) => user.badgeId,
        ),
      ),
    );
    const revokedIds = auth.enrolment
      ? await dispatch(refreshBadges(auth.enrolment, badgeIds))
      : badgeIds;
    if (revokedIds.length > 0) {
      dispatch(removeBadges(revokedIds));
      for (const session of getState().auth.endedSessions) {
        if (
          session.serverUrl === auth.serverUrl &&
          revokedIds.includes(session.user.badgeId)
        ) {
          await dispatch(reportRevokedWork(session));
        }
      }
      dispatch(removeUnusedTokens());
    }
  };
}
