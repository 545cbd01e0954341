import {v7 as createUuid} from 'uuid';
import {createSliceStorage} from '../services/storage/sliceStorage.js';
import {updateSettings} from './settingsSlice.js';

/** Stores a value as a confirmation does and reads it back. Resolves with the write's duration in ms. */
export function checkStorage() {
  return async (dispatch, getState, {platform, flushSlice, readClock}) => {
    const storageCheckId = createUuid();
    const startTime = readClock();
    dispatch(updateSettings({storageCheckId}));
    await flushSlice('settings');
    const durationMs = readClock() - startTime;
    const settings = await createSliceStorage(platform.storage).getItem(
      'persist:settings',
    );
    if (settings?.storageCheckId !== storageCheckId) {
      throw new Error(
        `Stored storageCheckId is ${settings?.storageCheckId}, expected ${storageCheckId}`,
      );
    }
    return durationMs;
  };
}

/** Syncs, and resolves with the ms by which the device's clock is ahead of the server's, or null when the sync failed. */
export function measureClockError() {
  return async (dispatch, getState, {syncEngine}) => {
    await syncEngine.runSync();
    const {error, clockOffsetMs} = getState().sync;
    return error ? null : -clockOffsetMs;
  };
}
