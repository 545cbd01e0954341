import {createSlice} from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // Identifies this installation to the server.
    deviceId: null,
    isOnline: true,
    lastSyncedAt: null,
    // The number of records received so far by a full load.
    loadedRecordCount: 0,
    // `{status, code, message}` of the last sync attempt, or null when it succeeded.
    error: null,
    // Queued transactions whose storage write has not finished. They are not sent yet.
    unsavedIds: [],
    // The largest batch to send after an upload failed because of its size, or null.
    reducedBatchSize: null,
  },
  reducers: {
    updateSyncStatus(state, {payload}) {
      Object.assign(state, payload);
    },
    markUnsaved(state, {payload: id}) {
      state.unsavedIds.push(id);
    },
    markSaved(state, {payload: id}) {
      state.unsavedIds = state.unsavedIds.filter(other => other !== id);
    },
  },
});

export const {updateSyncStatus, markUnsaved, markSaved} = syncSlice.actions;

export const selectIsOnline = state => state.sync.isOnline;

/** Returns the error of the last sync when app and server have different protocol versions. */
export const selectProtocolError = ({sync: {error}}) =>
  ['APP_OUTDATED', 'SERVER_OUTDATED'].includes(error?.code) ? error : null;

export default syncSlice.reducer;
