import {api} from '../../redux/api.js';

/**
 * Reads `GET url`; a falsy `url` reads nothing. With `keepOffline`, the last response is stored on
 * the device and returned while the server is unreachable.
 */
export default function useResource(
  url,
  {params, keepOffline, pollingInterval} = {},
) {
  const {currentData, error, isFetching, refetch} = api.useGetResourceQuery(
    {url, params, keepOffline},
    {skip: !url, pollingInterval},
  );
  return {data: currentData, error: isFetching ? undefined : error, refetch};
}
