import {createSelector, createSlice} from '@reduxjs/toolkit';

/*
 * An entry is `{transaction, user, serverUrl, refNumber, syncState, rejection}`. `syncState`:
 * - pending: not yet accepted by the server
 * - synced: posted, but the replica does not hold its effects yet
 * - held: awaiting a manager's approval
 * - rejected: awaiting the user's retry or discard; `rejection` is the server's error
 * - discarded: to be reported to managers with the token of the user `discardedById`
 *
 * Drafts are stored with the entries, so that confirming replaces a draft in one storage write.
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
    removeEntries(state, {payload: ids}) {
      const removedIds = new Set(ids);
      state.entries = state.entries.filter(
        entry => !removedIds.has(entry.transaction.id),
      );
    },
  },
});

export const {saveDraft, addEntry, updateEntries, removeEntries} =
  queueSlice.actions;

/** Returns the entries that the sync badge counts. */
export const selectOpenEntries = createSelector(
  [state => state.queue.entries],
  entries =>
    entries.filter(entry =>
      ['pending', 'held', 'rejected'].includes(entry.syncState),
    ),
);

export default queueSlice.reducer;
