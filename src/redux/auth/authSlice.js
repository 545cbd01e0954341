import {getRoleKey, hasPermission} from '@aisleworks/domain/common/roles.js';
import {createSelector, createSlice} from '@reduxjs/toolkit';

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
  },
  reducers: {
    startSession(state, {payload: {serverUrl, token, user}}) {
      const keepsWarehouse =
        state.hasExpired &&
        state.user.id === user.id &&
        hasPermission(user, 'audit');
      Object.assign(state, {
        serverUrl,
        token,
        user,
        hasExpired: false,
        selectedWarehouseId: keepsWarehouse ? state.selectedWarehouseId : null,
      });
    },
    retireSession(state) {
      const {serverUrl, token, user} = state;
      state.retiredSessions.push({serverUrl, token, user});
      state.token = null;
    },
    removeSession(state, {payload: token}) {
      state.retiredSessions = state.retiredSessions.filter(
        session => session.token !== token,
      );
      if (token && state.token === token) {
        state.token = null;
        state.hasExpired = true;
      }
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
    user && getRoleKey(user),
  ].join('|');
}

/** Identifies the user and replica of the current or expired session. It is null after a sign-out. */
export function selectSessionOwner(state) {
  const {token, hasExpired, user} = state.auth;
  return token || hasExpired ? `${user.id}|${selectReplicaScope(state)}` : null;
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

export default authSlice.reducer;
