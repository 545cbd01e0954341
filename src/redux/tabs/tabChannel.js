import {pick} from 'es-toolkit';
import {api, invalidateQueries} from '../api.js';
import {updateSyncStatus} from '../syncSlice.js';

const HEARTBEAT_INTERVAL_MS = 2000;
const MAX_MISSED_HEARTBEAT_COUNT = 4;
/** The fields of the sync slice that are not stored, and that only the owner's sync engine determines. */
const STATUS_FIELDS = ['isOnline', 'error', 'loadedRecordCount'];

/** Returns the middleware that tells other tabs when this one has changed data on the server. */
export function createInvalidationMiddleware(tabs) {
  return () => next => action => {
    if (api.util.invalidateTags.match(action) && !action.meta?.isRemote) {
      tabs.postMessage({invalidatesQueries: true});
    }
    return next(action);
  };
}

/**
 * Keeps a visible tab up to date with the owner, and replaces an owner that is frozen or throttled.
 * A hidden tab catches up when it is shown. Messages carry no stored state, so a lost one loses nothing.
 */
export function createTabChannel({store, platform: {tabs}}, ownership) {
  let missedHeartbeatCount = 0;
  let ownerStatus = null;
  let hasStaleQueries = false;
  let isRefreshing = false;
  let needsRefresh = false;

  function postStatus() {
    if (ownership.isOwner()) {
      ownerStatus = null;
      missedHeartbeatCount = 0;
      tabs.postMessage({status: pick(store.getState().sync, STATUS_FIELDS)});
    }
  }

  async function refreshTab() {
    if ((await ownership.refreshState()) && ownerStatus) {
      hasStaleQueries ||=
        ownerStatus.isOnline && !store.getState().sync.isOnline;
      store.dispatch(updateSyncStatus(ownerStatus));
    }
    if (hasStaleQueries) {
      hasStaleQueries = false;
      store.dispatch({...invalidateQueries(), meta: {isRemote: true}});
    }
  }

  async function requestRefresh() {
    needsRefresh = true;
    while (needsRefresh && !isRefreshing && tabs.isVisible()) {
      needsRefresh = false;
      isRefreshing = true;
      await refreshTab().finally(() => (isRefreshing = false));
    }
  }

  function handleMessage({status, invalidatesQueries}) {
    if (status) {
      ownerStatus = status;
      missedHeartbeatCount = 0;
    }
    if (invalidatesQueries) {
      hasStaleQueries = true;
      ownership.requestSync();
    }
    requestRefresh();
  }

  function handleHeartbeatInterval() {
    missedHeartbeatCount += 1;
    postStatus();
    if (missedHeartbeatCount > MAX_MISSED_HEARTBEAT_COUNT && tabs.isVisible()) {
      missedHeartbeatCount = 0;
      ownership.requestOwnership();
    }
  }

  return {
    postStatus,

    /** Returns the unsubscribe function. */
    subscribeToTabs() {
      const timer = setInterval(handleHeartbeatInterval, HEARTBEAT_INTERVAL_MS);
      const unsubscribe = tabs.subscribe({
        onMessage: handleMessage,
        onVisibilityChange: requestRefresh,
        onFocus: ownership.requestOwnership,
        onVacancy: ownership.requestOwnership,
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
