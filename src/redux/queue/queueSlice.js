import {createSelector, createSlice} from '@reduxjs/toolkit';
import {isUndecided} from './queueDependencies.js';

/*
 * An entry is `{transaction, user, serverUrl, refNumber, syncState, rejection}`. `syncState`:
 * - pending: not yet accepted by the server; with a `rejection` once `failureCount` reaches its limit
 * - synced: posted, but the replica does not hold its effects yet
 * - awaitingApproval: with a manager; `isApprovalSeen` once its author has acknowledged that
 * - rejected: awaiting the user's retry or discard; `rejection` is the server's error
 * - discarded: to be reported to managers with the token of the user `discardedById`
 *
 * These fields decide what happens to an entry when an earlier one does not post:
 * - dependencyKeys: stored, because the entry's replica is gone after a sign-out or warehouse switch
 * - needsEarlierEntry: the server refused it without that one, so it waits for the decision
 *
 * Drafts are stored with the entries, so that confirming replaces a draft in one storage write.
 * An entry's optional `source`, `{draftKey, draft, route}`, lets a rejected one become a draft again.
 * That draft's `origin`, `{type, refNumber, route, workTime}`, keeps it on the sync screen until it is confirmed.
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
    addEntry(state, {payload: {entry, draftKey, remainingDraft}}) {
      state.entries.push(entry);
      queueSlice.caseReducers.saveDraft(state, {
        payload: {draftKey, draft: remainingDraft},
      });
    },
    /** The payload maps transaction ids to the fields to change. */
    updateEntries(state, {payload: changesById}) {
      for (const entry of state.entries) {
        Object.assign(entry, changesById[entry.transaction.id]);
      }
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

/** Returns the entries that wait for the decision of their author or of a manager. */
export const selectUndecidedEntries = createSelector(
  [state => state.queue.entries],
  entries => entries.filter(isUndecided),
);

export default queueSlice.reducer;
