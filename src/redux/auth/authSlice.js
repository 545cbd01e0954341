import {getRoleKey, hasPermission} from '@aisleworks/domain/common/roles.js';
import {getReplicaUser} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {createSelector, createSlice} from '@reduxjs/toolkit';
import {
  deleteInactiveSession,
  endSession,
  listSessions,
  retireCurrentSession,
  SHARED_DEVICE_STATE,
  sharedDeviceReducers,
} from './sharedDeviceReducers.js';

const authSlice = createSlice({
  name: 'auth',
  initialState: {
    serverUrl: null,
    token: null,
    user: null,
    // True when the server, not the user, ended the last session.
    hasExpired: false,
    // The warehouse that a manager has switched to on this device.
    selectedWarehouseId: null,
    // Signed-out sessions, kept only to upload their user's queued work and then to be revoked.
    retiredSessions: [],
    ...SHARED_DEVICE_STATE,
  },
  reducers: {
    ...sharedDeviceReducers,
    startSession(state, {payload: {serverUrl, token, user}}) {
      const keepsWarehouse =
        state.hasExpired &&
        state.user.id === user.id &&
        hasPermission(user, 'audit');
      deleteInactiveSession(state, token);
      Object.assign(state, {
        serverUrl,
        token,
        user,
        lastActivityTime: null,
        hasExpired: false,
        selectedWarehouseId: keepsWarehouse ? state.selectedWarehouseId : null,
      });
    },
    retireSession: retireCurrentSession,
    removeSession(state, {payload: token}) {
      endSession(state, token);
    },
    updateUser(state, {payload: user}) {
      state.user = user;
      if (!hasPermission(user, 'audit')) {
        state.selectedWarehouseId = null;
      }
    },
    selectWarehouse(state, {payload: warehouseId}) {
      state.selectedWarehouseId = warehouseId;
    },
  },
});

export const {
  startSession,
  retireSession,
  removeSession,
  updateUser,
  selectWarehouse,
  setEnrolment,
  saveBadge,
  updateBadge,
  removeBadges,
  countPinAttempt,
  removeInactiveSession,
  recordActivity,
} = authSlice.actions;

/** Returns the current or last user, with the warehouse that they are working in. */
export const selectUser = createSelector(
  [state => state.auth.user, state => state.auth.selectedWarehouseId],
  (user, selectedWarehouseId) =>
    user && {...user, warehouseId: selectedWarehouseId ?? user.warehouseId},
);

/** Identifies the replica that the session needs. */
export function selectReplicaScope(state) {
  const user = selectUser(state);
  return [
    state.auth.serverUrl,
    user?.warehouseId,
    user && getRoleKey(getReplicaUser(user)),
  ].join('|');
}

/** Identifies the user and replica of the current or expired session. It is null after a sign-out. */
export function selectSessionOwner(state) {
  const {token, hasExpired, user} = state.auth;
  return token || hasExpired
    ? `${user.badgeId ?? user.id}|${selectReplicaScope(state)}`
    : null;
}

export const selectEnrolment = state => state.auth.enrolment;

function listUserSessions({auth}, serverUrl, userId) {
  return listSessions(auth).filter(
    session => session.serverUrl === serverUrl && session.user.id === userId,
  );
}

/** Returns any session of a user on a server, or undefined. */
export function findSession(state, serverUrl, userId) {
  return listUserSessions(state, serverUrl, userId)[0];
}

/** Returns the session that may send a queue entry. Work done by badge and by e-mail never share one. */
export function findAuthorSession(state, {serverUrl, user}) {
  return listUserSessions(state, serverUrl, user.id).find(
    session => session.user.badgeId === user.badgeId,
  );
}

export default authSlice.reducer;
