import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {partition} from 'es-toolkit';
import {findBlockedIds, isUndecided} from './queueDependencies.js';

/*
 * An entry is `{transaction, user, serverUrl, refNumber, syncState, rejection}`. `syncState`:
 * - pending: not yet accepted by the server; with a `rejection` once `failureCount` reaches its limit
 * - synced: posted, but the replica does not hold its effects yet
 * - awaitingApproval: with a manager
 * - rejected: awaiting the user's retry or discard; `rejection` is the server's error
 * - discarded: to be reported to managers with the token of the user `discardedById`
 *
 * These fields decide what happens to an entry when an earlier one does not post:
 * - dependencyKeys: stored, because the entry's replica is gone after a sign-out or warehouse switch
 * - isConfirmedWhileBlocked: it was validated without the effects of the entries that it waits for
 * - needsApproval, isRetry: it may fail without invalidating the entries confirmed behind it
 *
 * Drafts are stored with the entries, so that confirming replaces a draft in one storage write.
 * An entry's optional `source`, `{draftKey, draft, route}`, lets a rejected one become a draft again.
 * That draft's `origin`, `{type, refNumber, route}`, keeps it on the sync screen until it is confirmed.
 */
const queueSlice = createSlice({
  name: 'queue',
  initialState: {entries: [], drafts: {}},
  reducers: {
    saveDraft(state, {payload: {draftKey, draft}}) {
      if (draft) {
        state.drafts[draftKey] = draft;
      } else {
        delete state.drafts[draftKey];
      }
    },
    addEntry(state, {payload: {entry, draftKey}}) {
      state.entries.push(entry);
      delete state.drafts[draftKey];
    },
    /** The payload maps transaction ids to the fields to change. */
    updateEntries(state, {payload: changesById}) {
      for (const entry of state.entries) {
        Object.assign(entry, changesById[entry.transaction.id]);
      }
    },
    /**
     * Like `updateEntries`, for the server's results. When an entry that was expected to post does
     * not, its dependents have been validated against effects that no longer apply.
     */
    applyResults(state, {payload: changesById}) {
      const invalidatedIds = findBlockedIds(
        original(state).entries,
        ({transaction, needsApproval, isRetry}) =>
          !needsApproval &&
          !isRetry &&
          isUndecided(changesById[transaction.id] ?? {}),
      );
      for (const entry of state.entries) {
        Object.assign(entry, changesById[entry.transaction.id]);
        entry.isConfirmedWhileBlocked &&= !invalidatedIds.has(
          entry.transaction.id,
        );
      }
    },
    /** Moves the entries `ids`, in their order, in front of the entry `beforeId`. */
    moveEntries(state, {payload: {ids, beforeId}}) {
      const movedIds = new Set(ids);
      const [movedEntries, entries] = partition(state.entries, entry =>
        movedIds.has(entry.transaction.id),
      );
      const index = entries.findIndex(
        entry => entry.transaction.id === beforeId,
      );
      entries.splice(index, 0, ...movedEntries);
      state.entries = entries;
    },
    removeEntries(state, {payload: ids}) {
      const removedIds = new Set(ids);
      state.entries = state.entries.filter(
        entry => !removedIds.has(entry.transaction.id),
      );
    },
  },
});

export const {
  saveDraft,
  addEntry,
  updateEntries,
  applyResults,
  moveEntries,
  removeEntries,
} = queueSlice.actions;

/** Returns the entries that the sync badge counts. */
export const selectOpenEntries = createSelector(
  [state => state.queue.entries],
  entries =>
    entries.filter(entry =>
      ['pending', 'awaitingApproval', 'rejected'].includes(entry.syncState),
    ),
);

export default queueSlice.reducer;
