import {configureStore} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import {v7 as createUuid} from 'uuid';
import {sendHttpRequest} from '../services/http/httpClient.js';
import {createScanner} from '../services/scanner/scanner.js';
import {createReplica} from '../services/storage/replica.js';
import {createSliceStorage} from '../services/storage/sliceStorage.js';
import {api} from './api.js';
import auth from './auth/authSlice.js';
import printJobs from './printing/printJobsSlice.js';
import {QUEUE_MIGRATIONS} from './queue/queueMigrations.js';
import queue from './queue/queueSlice.js';
import {createWarehouseStateSelector} from './queue/warehouseState.js';
import responseCache from './responseCacheSlice.js';
import settings from './settingsSlice.js';
import {createSyncEngine} from './sync/syncEngine.js';
import sync, {updateSyncStatus} from './syncSlice.js';

/** Each slice has its own storage key. A change of its stored shape needs a new version and a migration. */
const PERSISTED_SLICES = {
  auth: {reducer: auth, version: 1},
  queue: {reducer: queue, version: 2, migrations: QUEUE_MIGRATIONS},
  settings: {reducer: settings, version: 1},
  printJobs: {reducer: printJobs, version: 1},
  responseCache: {reducer: responseCache, version: 1},
  sync: {
    reducer: sync,
    version: 1,
    whitelist: ['deviceId', 'lastSyncedAt', 'position', 'clockOffsetMs'],
  },
};

function createPersistedReducers(storage) {
  return mapValues(
    PERSISTED_SLICES,
    ({reducer, migrations = {}, ...config}, key) => {
      async function migrateSlice(storedState) {
        if (storedState?._persist.version > config.version) {
          throw new RangeError(
            `Stored slice ${key} has version ${storedState._persist.version}, expected at most ${config.version}`,
          );
        }
        return createMigrate(migrations)(storedState, config.version);
      }
      // With a timeout, redux-persist would treat a slow read as empty storage.
      return persistReducer(
        {
          ...config,
          key,
          storage,
          migrate: migrateSlice,
          timeout: 0,
          serialize: false,
          deserialize: false,
          writeFailHandler: error =>
            console.warn(`Slice ${key} was not stored: ${error.message}`),
        },
        reducer,
      );
    },
  );
}

/**
 * Creates the store and the services, and loads what the device has stored. It rejects, without
 * having written anything, when stored state cannot be read. Thunks receive the same services.
 */
export async function createAppServices(platform, overrides) {
  const sliceStorage = createSliceStorage(platform.storage);
  const replica = createReplica(platform.storage);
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
      ...createPersistedReducers(sliceStorage),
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
  // An outdated replica goes first, which frees space for the migration of the slices.
  await Promise.allSettled([replica.removeUnusedKeys()]);
  await sliceStorage.enableWrites();
  if (!store.getState().sync.deviceId) {
    store.dispatch(updateSyncStatus({deviceId: createUuid()}));
  }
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
      await sliceStorage.flushItem(`persist:${sliceName}`);
    },
  });
}
