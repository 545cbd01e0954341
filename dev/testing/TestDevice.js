import {getBalanceQty} from '@aisleworks/domain/ledger/availability.js';
import {retireSession, startSession} from '../../src/redux/auth/authSlice.js';
import {confirmTransaction} from '../../src/redux/queue/queueActions.js';
import {selectOpenEntries} from '../../src/redux/queue/queueSlice.js';
import {createAppServices} from '../../src/redux/store.js';
import {ApiError, sendHttpRequest} from '../../src/services/http/httpClient.js';
import {createMemoryStorage} from '../fakes/memoryStorage.js';

export function createNetworkError() {
  return new ApiError({status: 0, code: 'NETWORK_ERROR'});
}

/**
 * The app's real store, queue and replica without screens. It syncs only when `runSync` is
 * called. `interceptRequest(forwardRequest, config)` can be set to inject network faults.
 */
export default class TestDevice {
  /** How far the device's clock is ahead. */
  clockErrorMs = 0;

  constructor(serverUrl, storage = createMemoryStorage()) {
    this.serverUrl = serverUrl;
    this.storage = storage;
  }

  /** Starts the app on what is in storage. The previous run can no longer write or send. */
  async restartApp() {
    const run = {};
    this.currentRun = run;
    const guardCall =
      call =>
      (...args) =>
        this.currentRun === run ? call(...args) : new Promise(() => {});
    const storage = {
      ...this.storage,
      setItem: guardCall(this.storage.setItem),
      removeItem: guardCall(this.storage.removeItem),
    };
    this.services = await createAppServices(
      {storage, deviceName: 'Test device'},
      {
        readClock: () => Date.now() + this.clockErrorMs,
        sendHttpRequest: guardCall((session, config) => {
          const forwardRequest = overrides =>
            sendHttpRequest(session, {...config, ...overrides});
          return this.interceptRequest
            ? this.interceptRequest(forwardRequest, config)
            : forwardRequest();
        }),
      },
    );
    return this;
  }

  async signIn({token, user}) {
    this.dispatch(startSession({serverUrl: this.serverUrl, token, user}));
    await this.runSync();
    await this.services.flushSlice('auth');
    return this;
  }

  signOut() {
    this.dispatch(retireSession());
  }

  setOffline(isOffline) {
    this.interceptRequest = isOffline
      ? () => Promise.reject(createNetworkError())
      : null;
  }

  dispatch(action) {
    return this.services.store.dispatch(action);
  }

  confirmTransaction(transaction) {
    return this.dispatch(confirmTransaction(transaction));
  }

  runSync() {
    return this.services.syncEngine.runSync();
  }

  /** What the screens show: the replica plus the queue. */
  get state() {
    return this.services.getWarehouseState(this.services.store.getState());
  }

  get openEntries() {
    return selectOpenEntries(this.services.store.getState());
  }

  getQty(item, bin, lotOrSerial) {
    return getBalanceQty(this.state, {
      itemId: item.id,
      binId: bin.id,
      lotOrSerial,
    });
  }
}
