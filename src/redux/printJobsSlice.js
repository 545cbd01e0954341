import {createSlice} from '@reduxjs/toolkit';

const printJobsSlice = createSlice({
  name: 'printJobs',
  initialState: {jobs: []},
  reducers: {},
});

export default printJobsSlice.reducer;
