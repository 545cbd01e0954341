import {configureStore} from '@reduxjs/toolkit';
import {identity, mapValues} from 'es-toolkit';
import {
  createMigrate,
  FLUSH,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import {v7 as createUuid} from 'uuid';
import {sendHttpRequest} from '../services/http/httpClient.js';
import {createScanner} from '../services/scanner/scanner.js';
import {createPostedLogs} from '../services/storage/postedLog.js';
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
export const PERSISTED_SLICES = {
  auth: {reducer: auth, version: 1},
  queue: {reducer: queue, version: 2, migrations: QUEUE_MIGRATIONS},
  settings: {reducer: settings, version: 1},
  printJobs: {reducer: printJobs, version: 1, blacklist: ['sendingIds']},
  responseCache: {reducer: responseCache, version: 1},
  sync: {
    reducer: sync,
    version: 1,
    whitelist: ['deviceId', 'lastSyncedAt', 'position', 'clockOffsetMs'],
  },
};

/** Brings `storedState` to the slice's version. It rejects with a RangeError for a newer version. */
export async function migrateSlice(sliceName, storedState) {
  const {version, migrations = {}} = PERSISTED_SLICES[sliceName];
  if (storedState?._persist.version > version) {
    throw new RangeError(
      `Stored slice ${sliceName} has version ${storedState._persist.version}, expected at most ${version}`,
    );
  }
  return createMigrate(migrations)(storedState, version);
}

/** redux-persist copies a slice on each flush, which would render its subscribers again after every write. */
function keepStateOnFlush(reducer) {
  return (state, action) => {
    const nextState = reducer(state, action);
    return action.type === FLUSH ? state : nextState;
  };
}

function createPersistedReducers(storage, wrapReducer) {
  return mapValues(
    PERSISTED_SLICES,
    ({reducer, migrations, ...config}, key) => {
      // With a timeout, redux-persist would treat a slow read as empty storage.
      const persistedReducer = persistReducer(
        {
          ...config,
          key,
          storage,
          migrate: storedState => migrateSlice(key, storedState),
          timeout: 0,
          serialize: false,
          deserialize: false,
          writeFailHandler: error =>
            console.warn(`Slice ${key} was not stored: ${error.message}`),
        },
        wrapReducer(reducer, key),
      );
      return keepStateOnFlush(persistedReducer);
    },
  );
}

/** Returns the services that do not depend on the store. */
export function createBaseServices(platform, overrides) {
  const replica = createReplica(platform.storage);
  return {
    platform,
    replica,
    getPostedLog: createPostedLogs(platform.storage),
    sendHttpRequest,
    readClock: () => Date.now(),
    scanner: createScanner(),
    getWarehouseState: createWarehouseStateSelector(replica),
    ...overrides,
  };
}

/** Resolves with `{store, persistor}` once the slices and the replica are loaded. Thunks receive `services`. */
export async function loadStore(
  services,
  sliceStorage,
  {wrapReducer = identity, middleware = []} = {},
) {
  let rehydrationError;
  const captureRehydrationError = () => next => action => {
    rehydrationError ??= action.type === REHYDRATE ? action.err : undefined;
    return next(action);
  };
  const store = configureStore({
    reducer: {
      ...createPersistedReducers(sliceStorage, wrapReducer),
      [api.reducerPath]: api.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(captureRehydrationError, api.middleware, middleware),
    devTools: false,
  });

  let persistor;
  await Promise.all([
    new Promise(resolve => (persistor = persistStore(store, null, resolve))),
    services.replica.loadSegments(),
  ]);
  if (rehydrationError) {
    throw rehydrationError;
  }
  return {store, persistor};
}

/** Removes unused keys and enables the writes of `sliceStorage`. */
export async function initializeStorage(replica, sliceStorage) {
  // An outdated replica goes first, which frees space for the migration of the slices.
  await Promise.allSettled([replica.removeUnusedKeys()]);
  await sliceStorage.enableWrites();
}

/** Gives a new device its id. */
export function assignDeviceId() {
  return (dispatch, getState) => {
    if (!getState().sync.deviceId) {
      dispatch(updateSyncStatus({deviceId: createUuid()}));
    }
  };
}

/**
 * Creates the store and the services of the only user of `platform.storage`, and loads what it holds.
 * It rejects, without having written anything, when stored state cannot be read.
 */
export async function createAppServices(platform, overrides) {
  const sliceStorage = createSliceStorage(platform.storage);
  const services = createBaseServices(platform, overrides);
  const {store, persistor} = await loadStore(services, sliceStorage);
  await initializeStorage(services.replica, sliceStorage);
  store.dispatch(assignDeviceId());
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

    /** Resolves when the slice's current state is on disk, and rejects when the write failed. */
    async flushSlice(sliceName) {
      await persistor.flush();
      await sliceStorage.flushItem(`persist:${sliceName}`);
      await platform.flushStorage?.();
    },
  });
}
