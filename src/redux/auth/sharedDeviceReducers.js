import {MAX_PIN_ATTEMPTS} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {isEqual} from 'es-toolkit';

export const SHARED_DEVICE_STATE = {
  // `{id, serverUrl, deviceToken, name, idleMinutes}` while the device accepts badges.
  enrolment: null,
  // `{digest, sealedToken, user, signedInAt, attemptCount}` of each badge that has signed in here.
  badges: [],
  // Badge sessions that the server has ended. Their tokens prove the author of unsent work.
  endedSessions: [],
  // The device's time of the last input, which every tab shares.
  lastActivityTime: null,
};

export function listSessions(auth) {
  return [auth, ...auth.retiredSessions].filter(session => session.token);
}

export function retireCurrentSession(state) {
  const {serverUrl, token, user} = state;
  if (token) {
    state.retiredSessions.push({serverUrl, token, user});
    state.token = null;
  }
}

/** Removes the session of `token`, which the server no longer accepts. */
export function endSession(state, token) {
  const session = listSessions(state).find(other => other.token === token);
  if (session?.user.badgeId) {
    state.endedSessions.push({
      serverUrl: session.serverUrl,
      token,
      user: session.user,
    });
  }
  state.retiredSessions = state.retiredSessions.filter(
    other => other.token !== token,
  );
  if (token && state.token === token) {
    state.token = null;
    state.hasExpired = true;
  }
}

export function deleteInactiveSession(state, token) {
  for (const field of ['retiredSessions', 'endedSessions']) {
    state[field] = state[field].filter(session => session.token !== token);
  }
}

function deleteBadges(state, isRevoked) {
  state.badges = state.badges.filter(({user}) => !isRevoked(user.badgeId));
  listSessions(state)
    .filter(({user}) => user.badgeId && isRevoked(user.badgeId))
    .map(session => session.token)
    .forEach(token => endSession(state, token));
}

/** A clock that was set back counts as elapsed time too. */
export function isSessionIdle({enrolment, lastActivityTime}, time) {
  return (
    Boolean(enrolment) &&
    Math.abs(time - (lastActivityTime ?? time)) >=
      enrolment.idleMinutes * 60_000
  );
}

export const sharedDeviceReducers = {
  /** Replaces the enrolment, or with null removes it. No badge outlives its enrolment. */
  setEnrolment(state, {payload: enrolment}) {
    deleteBadges(state, () => true);
    state.enrolment = enrolment;
    state.lastActivityTime = null;
  },
  saveBadge(state, {payload: badge}) {
    state.badges = [
      ...state.badges.filter(({user}) => user.id !== badge.user.id),
      {...badge, attemptCount: 0},
    ];
  },
  /** Applies the server's `{user, isLocked}` of a badge. */
  updateBadge(state, {payload: {user, isLocked}}) {
    const badge = state.badges.find(
      other => other.user.badgeId === user.badgeId,
    );
    if (badge && !isEqual(badge.user, user)) {
      badge.user = user;
    }
    if (badge && isLocked) {
      badge.attemptCount = MAX_PIN_ATTEMPTS;
    }
  },
  removeBadges(state, {payload: badgeIds}) {
    deleteBadges(state, badgeId => badgeIds.includes(badgeId));
  },
  countPinAttempt(state, {payload: digest}) {
    const badge = state.badges.find(other => other.digest === digest);
    if (badge) {
      badge.attemptCount += 1;
    }
  },
  removeInactiveSession(state, {payload: token}) {
    deleteInactiveSession(state, token);
  },
  /** Locks instead when the timeout has passed. The reducer decides, because a tab replays it on the newest state. */
  recordActivity(state, {payload: time}) {
    if (isSessionIdle(state, time)) {
      retireCurrentSession(state);
    } else {
      state.lastActivityTime = time;
    }
  },
};
