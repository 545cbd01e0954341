import useResource from './useResource.js';

/** Returns true once the list route `url` is known to have a record. */
export default function useHasRecords(url) {
  return useResource(url, {params: {limit: 1}}).data?.data.length > 0;
}
