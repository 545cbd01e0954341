import {configureStore} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {createChunkedStorage} from '../services/chunkedStorage.js';
import {createGuardedStorage} from '../services/guardedStorage.js';
import {sendHttpRequest} from '../services/httpClient.js';
import {createReplica} from '../services/replica.js';
import {createScanner} from '../services/scanner.js';
import {createSliceStorage} from '../services/sliceStorage.js';
import {api} from './api.js';
import auth from './authSlice.js';
import printJobs from './printJobsSlice.js';
import queue from './queueSlice.js';
import responseCache from './responseCacheSlice.js';
import settings from './settingsSlice.js';
import {createSyncEngine} from './syncEngine.js';
import sync from './syncSlice.js';
import {createWarehouseStateSelector} from './warehouseState.js';

/** Each slice has its own storage key. A change of its stored shape needs a new version and a migration. */
const PERSISTED_SLICES = {
  auth: {reducer: auth, version: 1},
  queue: {reducer: queue, version: 1},
  settings: {reducer: settings, version: 1},
  printJobs: {reducer: printJobs, version: 1},
  responseCache: {reducer: responseCache, version: 1},
  sync: {reducer: sync, version: 1, whitelist: ['lastSyncedAt']},
};

function createPersistedReducers(storage) {
  return mapValues(PERSISTED_SLICES, ({reducer, ...config}, key) => {
    async function checkStoredVersion(stored) {
      if (stored && stored._persist.version !== config.version) {
        throw new RangeError(
          `Stored slice ${key} has version ${stored._persist.version}, expected ${config.version}`,
        );
      }
      return stored;
    }
    // With a timeout, redux-persist would treat a slow read as empty storage.
    return persistReducer(
      {
        ...config,
        key,
        storage,
        migrate: checkStoredVersion,
        timeout: 0,
        serialize: false,
        deserialize: false,
        writeFailHandler: error =>
          console.warn(`Slice ${key} was not stored: ${error.message}`),
      },
      reducer,
    );
  });
}

/**
 * Creates the store and the services, and loads what the device has stored. It rejects, without
 * having written anything, when stored state cannot be read. Thunks receive the same services.
 */
export async function createAppServices(platform, overrides) {
  const storage = createChunkedStorage(platform.storage);
  const sliceStorage = createSliceStorage(storage, ['persist:queue/drafts']);
  const guardedStorage = createGuardedStorage(sliceStorage);
  const replica = createReplica(storage, platform.ReplicaMap);
  const services = {
    platform,
    replica,
    sendHttpRequest,
    scanner: createScanner(),
    getWarehouseState: createWarehouseStateSelector(replica),
    ...overrides,
  };

  let rehydrationError;
  const captureRehydrationError = () => next => action => {
    rehydrationError ??= action.type === REHYDRATE ? action.err : undefined;
    return next(action);
  };
  const store = configureStore({
    reducer: {
      ...createPersistedReducers(guardedStorage),
      [api.reducerPath]: api.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(captureRehydrationError, api.middleware),
    devTools: false,
  });

  let persistor;
  await Promise.all([
    new Promise(resolve => (persistor = persistStore(store, null, resolve))),
    replica.loadSegments(),
  ]);
  if (rehydrationError) {
    throw rehydrationError;
  }
  await Promise.allSettled([sliceStorage.removeOrphanedKeys('persist:queue')]);
  guardedStorage.enableWrites();
  const loadedState = store.getState();

  return Object.assign(services, {
    store,
    syncEngine: createSyncEngine(store, services),

    isSliceStored(sliceName) {
      const state = store.getState()[sliceName];
      return (
        state === loadedState[sliceName] ||
        sliceStorage.isCommitted(`persist:${sliceName}`, state)
      );
    },

    /** Resolves when the slice's current state is in device storage, and rejects when the write failed. */
    async flushSlice(sliceName) {
      await persistor.flush();
      await guardedStorage.waitForWrite(`persist:${sliceName}`);
    },
  });
}
