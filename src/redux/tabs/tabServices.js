import {once} from 'es-toolkit';
import {createSliceStorage} from '../../services/storage/sliceStorage.js';
import {api} from '../api.js';
import {selectReplicaScope} from '../auth/authSlice.js';
import {createBaseServices, initializeStorage, loadStore} from '../store.js';
import {watchState} from '../sync/syncEngine.js';
import {createOwnership} from './ownership.js';
import {createSharedSlices} from './sharedSlices.js';
import {createInvalidationMiddleware, createTabChannel} from './tabChannel.js';

/** Like `createAppServices`, for one of the browser tabs that share `platform.storage` through `platform.tabs`. */
export async function createTabServices(platform, overrides) {
  const sliceStorage = createSliceStorage(platform.storage);
  const services = createBaseServices(platform, overrides);
  // redux-persist already stages the slices while the replica loads.
  const slices = createSharedSlices(sliceStorage, sliceName =>
    services.flushSlice?.(sliceName),
  );
  const {store, persistor} = await platform.tabs.readSnapshot(() =>
    loadStore(services, slices.stagingStorage, {
      wrapReducer: slices.wrapReducer,
      middleware: [createInvalidationMiddleware(platform.tabs)],
    }),
  );
  services.store = store;

  const ownership = createOwnership(services, {
    slices,
    persistor,
    prepareStorage: once(() =>
      initializeStorage(services.replica, sliceStorage),
    ),
    onWrite: () => channel.postStatus(),
  });
  const channel = createTabChannel(services, ownership);
  let subscriptions = [];

  return Object.assign(services, {
    flushSlice: ownership.flushSlice,
    isSliceStored: sliceName => !slices.hasPendingActions(sliceName),

    syncEngine: {
      runSync: ownership.runSync,
      requestSync: ownership.requestSync,
      startSyncLoop() {
        subscriptions = [
          channel.subscribeToTabs(),
          // In the owner, the sync engine does this.
          watchState(
            store,
            state => state.auth.token + selectReplicaScope(state),
            () =>
              ownership.isOwner() || store.dispatch(api.util.resetApiState()),
          ),
        ];
      },
      stopSyncLoop() {
        subscriptions.forEach(unsubscribe => unsubscribe());
        ownership.releaseOwnership();
      },
    },
  });
}
