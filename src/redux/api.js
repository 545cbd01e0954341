import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {createApi} from '@reduxjs/toolkit/query/react';
import {isConnectionError} from '../services/http/httpClient.js';
import {readDataUrl} from '../services/http/readDataUrl.js';
import {selectReplicaScope} from './auth/authSlice.js';
import {sendRequest} from './requests.js';
import {cacheResponse, selectCachedData} from './responseCacheSlice.js';

const PAGE_SIZE = 50;
const IMAGE_RETENTION_SECONDS = 3600;
const ALL_TAGS = ['Api'];

async function runQuery({url, params, keepOffline}, {dispatch, getState}) {
  const {token} = getState().auth;
  const path = selectReplicaScope(getState()) + url;
  const key = JSON.stringify([path, params]);
  try {
    const data = await dispatch(sendRequest({url, params}));
    // Each search of a list with large pages would store another large page.
    const isLargeSearch = params?.search && params.limit > PAGE_SIZE;
    if (keepOffline && !isLargeSearch && getState().auth.token === token) {
      dispatch(cacheResponse({key, path, data}));
    }
    return {data};
  } catch ({status, code, message, details}) {
    const data =
      keepOffline &&
      isConnectionError({status, code}) &&
      selectCachedData(getState(), {key, path, params});
    return data ? {data} : {error: {status, code, message, details}};
  }
}

/** Loads an image as a data URL, because a browser's `<img>` cannot send the token. A missing one is null. */
async function loadImage({url, size}, {dispatch}) {
  try {
    const blob = await dispatch(
      sendRequest({url, params: {size}, responseType: 'blob'}),
    );
    return {data: await readDataUrl(blob)};
  } catch ({status, code, message}) {
    return status === 404 ? {data: null} : {error: {status, code, message}};
  }
}

/** Server data for online screens. Every write invalidates all of it. */
export const api = createApi({
  baseQuery: runQuery,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    getResource: build.query({
      query: request => request,
      providesTags: ALL_TAGS,
    }),
    // An image with `updatedAt` never changes under that argument.
    getImage: build.query({
      queryFn: loadImage,
      keepUnusedDataFor: IMAGE_RETENTION_SECONDS,
      providesTags: (data, error, {updatedAt}) => (updatedAt ? [] : ALL_TAGS),
    }),
    getPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query: ({queryArg, pageParam}) => ({
        ...queryArg,
        params: {
          limit: PAGE_SIZE,
          ...queryArg.params,
          cursor: pageParam || undefined,
        },
      }),
      providesTags: ALL_TAGS,
    }),
  }),
});

export const invalidateQueries = () => api.util.invalidateTags(ALL_TAGS);

/**
 * Sends a write request, then refreshes the replica and the mounted queries. A write whose result is
 * already stored, as after a lost response, succeeds: a DELETE of a missing record, and an action at
 * `<record URL>/<name>` whose record has the `expectedValues`.
 */
export function sendWrite({expectedValues, ...config}) {
  return async (dispatch, getState, {syncEngine}) => {
    try {
      return await dispatch(sendRequest({method: 'POST', ...config}));
    } catch (error) {
      if (config.method === 'DELETE' && error.code === 'NOT_FOUND') {
        return null;
      }
      if (expectedValues && error.status === 409) {
        const url = config.url.slice(0, config.url.lastIndexOf('/'));
        const record = await dispatch(sendRequest({url}));
        if (containsValues(record, expectedValues)) {
          return record;
        }
      }
      throw error;
    } finally {
      dispatch(invalidateQueries());
      syncEngine.requestSync();
    }
  };
}
