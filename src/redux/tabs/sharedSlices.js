import {createAction} from '@reduxjs/toolkit';
import {isEqual, mapValues, omit, pick, uniqBy} from 'es-toolkit';
import {KEY_PREFIX, REHYDRATE} from 'redux-persist';
import {migrateSlice, PERSISTED_SLICES} from '../store.js';

/** The slices that only hold what the server sent, so that a tab's unstored change can be dropped. */
const CACHE_SLICES = ['sync', 'responseCache'];

const rebaseSlices = createAction('tabs/rebaseSlices');

const getStorageKey = sliceName => KEY_PREFIX + sliceName;

/** Marks an action as one that is dropped, not replayed, when another tab takes over before it is stored. */
export function markDisposable(action) {
  return {...action, meta: {...action.meta, isDisposable: true}};
}

/** Returns `storedState` after `actions`, with the fields of `state` that are not persisted or are equal. */
function rebaseState(sliceName, state, storedState, actions) {
  const {reducer, whitelist, blacklist = []} = PERSISTED_SLICES[sliceName];
  const nextState = {
    ...actions.reduce((result, action) => reducer(result, action), {
      ...reducer(undefined, rebaseSlices()),
      ...omit(storedState ?? {}, ['_persist']),
    }),
    ...(whitelist ? omit(state, whitelist) : pick(state, blacklist)),
  };
  if (sliceName === 'queue') {
    // Two tabs can confirm one draft, whose id becomes that of the transaction.
    nextState.entries = uniqBy(
      nextState.entries,
      entry => entry.transaction.id,
    );
  }
  return isEqual(nextState, state)
    ? state
    : mapValues(nextState, (value, field) =>
        isEqual(value, state[field]) ? state[field] : value,
      );
}

/**
 * The persisted slices of one of several tabs. An action changes the tab's store at once, and stays
 * pending until a write holds its result. Loading another tab's writes replays the pending actions on
 * them. `onStage(sliceName)` is called when redux-persist has a new state for `writeSlice`.
 */
export function createSharedSlices(sliceStorage, onStage) {
  const stagedStates = new Map();
  const pendingActions = mapValues(PERSISTED_SLICES, () => []);

  return {
    hasPendingActions: sliceName => pendingActions[sliceName].length > 0,

    /** The storage for redux-persist. */
    stagingStorage: {
      getItem: sliceStorage.getItem,
      async setItem(key, state) {
        const sliceName = key.slice(KEY_PREFIX.length);
        stagedStates.set(sliceName, {...state});
        await onStage(sliceName);
      },
    },

    // A middleware would record an action after those that its subscribers dispatch.
    wrapReducer: (reducer, sliceName) => (state, action) => {
      const actions = pendingActions[sliceName];
      if (rebaseSlices.match(action)) {
        return rebaseState(
          sliceName,
          state,
          action.payload[sliceName],
          actions,
        );
      }
      const nextState = reducer(state, action);
      const isReplayable =
        !CACHE_SLICES.includes(sliceName) &&
        action.type !== REHYDRATE &&
        !action.meta?.isDisposable;
      if (state && nextState !== state && isReplayable) {
        actions.push(action);
      }
      return nextState;
    },

    /** Brings `replica` and `store` up to date with the storage, in one task. It must not overlap with a write. */
    async loadStoredState({store, replica}) {
      const storedStates = {};
      await Promise.all(
        Object.keys(PERSISTED_SLICES).map(async sliceName => {
          const state = await sliceStorage.getItem(getStorageKey(sliceName));
          storedStates[sliceName] = await migrateSlice(sliceName, state);
        }),
      );
      await replica.loadSegments();
      // The stored responses belong to the session that the pending actions replace.
      if (pendingActions.auth.length > 0) {
        delete storedStates.responseCache;
      } else if (storedStates.auth?.token === store.getState().auth.token) {
        // The responses that this tab's screens have loaded may not be stored yet.
        storedStates.responseCache = store.getState().responseCache;
      }
      store.dispatch(rebaseSlices(storedStates));
    },

    /** Stores the staged state, which must hold the result of every pending action. */
    async writeSlice(sliceName) {
      const state = stagedStates.get(sliceName);
      const actionCount = pendingActions[sliceName].length;
      if (state) {
        await sliceStorage.setItem(getStorageKey(sliceName), state);
      }
      pendingActions[sliceName].splice(0, actionCount);
      if (stagedStates.get(sliceName) === state) {
        stagedStates.delete(sliceName);
      }
    },
  };
}
