import {createSlice} from '@reduxjs/toolkit';

const MAX_RESPONSE_COUNT = 40;

/** The last responses of screens that stay readable offline. */
const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: {responses: []},
  reducers: {
    cacheResponse(state, {payload}) {
      const others = state.responses.filter(
        response => response.key !== payload.key,
      );
      state.responses = [payload, ...others].slice(0, MAX_RESPONSE_COUNT);
    },
    clearResponseCache(state) {
      state.responses = [];
    },
  },
});

export const {cacheResponse, clearResponseCache} = responseCacheSlice.actions;

export default responseCacheSlice.reducer;
