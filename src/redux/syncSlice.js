import {createSlice} from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // Identifies this installation to the server.
    deviceId: null,
    isOnline: true,
    lastSyncedAt: null,
    // The `{sequenceNumber, time}` on the server that the replica has reached.
    position: null,
    // What to add to this device's clock to get the server's.
    clockOffsetMs: 0,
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

/** Returns the current time by the server's clock. A clock that was set back cannot precede the last sync. */
export function getCorrectedTime(
  {sync: {clockOffsetMs, position}},
  deviceTime = Date.now(),
) {
  return new Date(
    Math.max(
      deviceTime + clockOffsetMs,
      position ? Date.parse(position.time) : 0,
    ),
  ).toISOString();
}

export default syncSlice.reducer;
