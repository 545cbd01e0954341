import {useMemo} from 'react';
import {api} from '../../redux/api.js';
import useDebouncedValue from './useDebouncedValue.js';

/** Reads a list route page by page. `data` is the records so far, or undefined before the first page. */
export default function usePagedList(
  url,
  {
    params,
    search = '',
    keepOffline,
    pollingInterval,
    keepsPreviousResult = true,
  } = {},
) {
  const debouncedSearch = useDebouncedValue(search.trim()) || undefined;
  const query = api.useGetPagesInfiniteQuery(
    {url, params: {search: debouncedSearch, ...params}, keepOffline},
    {skip: !url, pollingInterval},
  );
  const {error, isFetching, hasNextPage, fetchNextPage, refetch} = query;
  // The previous result stays visible while a new search loads, but not after it has failed.
  const pages = (keepsPreviousResult && !error ? query.data : query.currentData)
    ?.pages;
  return {
    data: useMemo(() => pages?.flatMap(page => page.data), [pages]),
    firstPage: pages?.[0],
    error: isFetching ? undefined : error,
    // Whether `data` or `error` answers the current `search`.
    isCurrent:
      (debouncedSearch ?? '') === search.trim() &&
      Boolean(query.currentData || (error && !isFetching)),
    hasNextPage,
    refetch,
    loadNextPage: () => hasNextPage && !isFetching && !error && fetchNextPage(),
  };
}
