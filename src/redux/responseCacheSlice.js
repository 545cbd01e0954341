import {createSlice} from '@reduxjs/toolkit';
import {filterCachedPages} from './filterCachedPages.js';

const MAX_RESPONSE_COUNT = 40;

/** The last responses of screens that stay readable offline. */
const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: {responses: []},
  reducers: {
    cacheResponse(state, {payload}) {
      const otherResponses = state.responses.filter(
        response => response.key !== payload.key,
      );
      state.responses = [payload, ...otherResponses].slice(
        0,
        MAX_RESPONSE_COUNT,
      );
    },
    clearResponseCache(state) {
      state.responses = [];
    },
  },
});

export const {cacheResponse, clearResponseCache} = responseCacheSlice.actions;

/**
 * Returns the newest cached data for `key`. A record at `/collection/:id` is also found in the cached
 * pages of `/collection`, so that every record of a cached list opens offline. A list with
 * other `params` is filtered from those pages.
 */
export function selectCachedData(state, {key, path, params}) {
  for (const response of state.responseCache.responses) {
    const data =
      response.key === key
        ? response.data
        : response.data.data?.find(
            record => `${response.path}/${record.id}` === path,
          );
    if (data) {
      return data;
    }
  }
  const pages = state.responseCache.responses
    .filter(response => response.path === path && response.data.data)
    .map(response => ({...response.data, params: JSON.parse(response.key)[1]}));
  return filterCachedPages(pages.reverse(), params);
}

export default responseCacheSlice.reducer;
