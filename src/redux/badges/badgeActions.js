import {
  createBadgeError,
  createPinError,
  MAX_PIN_ATTEMPTS,
  OFFLINE_VALIDITY_DAYS,
} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {attemptAsync, pick} from 'es-toolkit';
import {
  createTokenCipher,
  getBadgeDigest,
} from '../../services/badges/sealedTokens.js';
import {isTransientError} from '../../services/http/httpClient.js';
import {sendWrite} from '../api.js';
import {
  countPinAttempt,
  retireSession,
  saveBadge,
  selectEnrolment,
  setEnrolment,
  startSession,
  updateBadge,
} from '../auth/authSlice.js';
import {sendRequest} from '../requests.js';
import {getCorrectedTime} from '../syncSlice.js';

/** A badge that can be checked on the device waits only this long for the server. */
const OFFLINE_FALLBACK_TIMEOUT_MS = 1500;
const OFFLINE_VALIDITY_MS = OFFLINE_VALIDITY_DAYS * 24 * 3_600_000;

/** Enrols this device with `{id, name, idleMinutes}`, for the manager's current warehouse. */
export function enrolDevice(data) {
  return async (dispatch, getState, {flushSlice}) => {
    const {serverUrl} = getState().auth;
    const enrolment = await dispatch(
      sendWrite({url: '/device-enrolments', data}),
    );
    dispatch(
      setEnrolment({
        serverUrl,
        ...pick(enrolment, ['id', 'deviceToken', 'name', 'idleMinutes']),
      }),
    );
    await flushSlice('auth');
  };
}

/** Resolves with the stored badge, if any. The attempt is stored before the PIN is checked, so a restart cannot undo it. */
function beginPinAttempt(digest) {
  return async (dispatch, getState, {flushSlice}) => {
    dispatch(countPinAttempt(digest));
    await flushSlice('auth').catch(() => {
      throw createBadgeError('ATTEMPT_NOT_STORED');
    });
    return getState().auth.badges.find(badge => badge.digest === digest);
  };
}

/** Starts the session of a badge's `{code, pin}`. The server decides when it answers, and otherwise the device. */
export function signInWithBadge(credentials) {
  return async (dispatch, getState, {flushSlice, readClock}) => {
    const {
      id: enrolmentId,
      serverUrl,
      deviceToken,
    } = selectEnrolment(getState());
    const digest = getBadgeDigest(enrolmentId, credentials.code);
    const badge = await dispatch(beginPinAttempt(digest));
    const {sealToken, unsealToken} = createTokenCipher(
      enrolmentId,
      credentials,
    );
    const previousToken =
      badge?.attemptCount <= MAX_PIN_ATTEMPTS
        ? unsealToken(badge.sealedToken)
        : null;
    const now = Date.parse(getCorrectedTime(getState(), readClock()));
    const isRecent =
      Boolean(badge) &&
      now - Date.parse(badge.signedInAt) <= OFFLINE_VALIDITY_MS;

    function signInOffline() {
      // A sync may have removed the badge during the request.
      if (
        !isRecent ||
        !getState().auth.badges.some(other => other.digest === digest)
      ) {
        throw createBadgeError('BADGE_NEEDS_CONNECTION');
      }
      if (!previousToken) {
        throw createPinError(badge.attemptCount, 'BADGE_LOCKED_OFFLINE');
      }
      return {...badge, token: previousToken};
    }

    const request = {
      method: 'POST',
      url: '/auth/badge',
      data: {...credentials, deviceToken, previousToken},
      ...(isRecent && {timeout: OFFLINE_FALLBACK_TIMEOUT_MS}),
    };
    const {token, user, signedInAt} = await dispatch(
      sendRequest(request, {serverUrl}),
    ).catch(error => {
      if (isTransientError(error)) {
        return signInOffline();
      }
      if (badge && error.status === 403) {
        dispatch(updateBadge({user: badge.user, isLocked: true}));
      }
      throw error;
    });
    dispatch(
      saveBadge({digest, sealedToken: sealToken(token), user, signedInAt}),
    );
    dispatch(retireSession());
    dispatch(startSession({serverUrl, token, user}));
    // The session works without this write, and a restart then only asks for the badge again.
    await attemptAsync(() => flushSlice('auth'));
  };
}

/** Approves the waiting transaction `id` with a supervisor's `{code, pin}`, without changing the session. */
export function approveWithBadge(id, credentials) {
  return (dispatch, getState) =>
    dispatch(
      sendWrite({
        url: `/stock-txns/${id}/badge-approval`,
        data: {
          ...credentials,
          deviceToken: selectEnrolment(getState()).deviceToken,
        },
      }),
    );
}
