import {useId} from 'react';
import {api} from '../../redux/api.js';

/**
 * Reads `GET url`; a falsy `url` reads nothing. With `keepOffline`, the last response is stored on
 * the device and returned while the server is unreachable. With `skipsCache`, no response from
 * before the caller was mounted is returned.
 */
export default function useResource(
  url,
  {params, keepOffline, skipsCache, pollingInterval} = {},
) {
  const mountId = useId();
  const {currentData, error, isFetching, refetch} = api.useGetResourceQuery(
    {url, params, keepOffline, ...(skipsCache && {mountId})},
    {skip: !url, pollingInterval},
  );
  return {data: currentData, error: isFetching ? undefined : error, refetch};
}
