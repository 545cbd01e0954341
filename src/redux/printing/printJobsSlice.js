import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {addEntry, updateEntries} from '../queue/queueSlice.js';

const NEW_STOCK_TYPES = ['receipt', 'output'];
const MAX_NEW_STOCK_COUNT = 20;

/*
 * - jobs: `{id, title, labels, copyCount, createdAt, carton}`, each kept until it is sent or removed
 * - sendingIds: the jobs that are being sent
 * - newStock: this device's latest receipts and production outputs, newest first, for labelling
 */
const printJobsSlice = createSlice({
  name: 'printJobs',
  initialState: {jobs: [], sendingIds: [], newStock: []},
  reducers: {
    addPrintJob(state, {payload: job}) {
      state.jobs = [...state.jobs.filter(({id}) => id !== job.id), job];
    },
    removePrintJob(state, {payload: id}) {
      state.jobs = state.jobs.filter(job => job.id !== id);
    },
    startSending(state, {payload: id}) {
      state.sendingIds.push(id);
    },
    finishSending(state, {payload: id}) {
      state.sendingIds = state.sendingIds.filter(otherId => otherId !== id);
    },
  },
  extraReducers: builder =>
    builder
      // redux-persist does not restore a key that the reducer replaces during rehydration.
      .addCase(REHYDRATE, state => ({...state, sendingIds: []}))
      .addCase(addEntry, (state, {payload: {entry}}) => {
        const {transaction, refNumber} = entry;
        if (NEW_STOCK_TYPES.includes(transaction.type)) {
          state.newStock = [
            {...transaction, refNumber},
            ...state.newStock.filter(({id}) => id !== transaction.id),
          ].slice(0, MAX_NEW_STOCK_COUNT);
        }
      })
      .addCase(updateEntries, (state, {payload: changesById}) => {
        const discardedIndex = state.newStock.findIndex(
          ({id}) => changesById[id]?.syncState === 'discarded',
        );
        if (discardedIndex >= 0) {
          state.newStock.splice(discardedIndex, 1);
        }
      }),
});

export const {addPrintJob, removePrintJob, startSending, finishSending} =
  printJobsSlice.actions;

export default printJobsSlice.reducer;
