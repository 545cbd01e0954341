import useResource from './useResource.js';

/** Returns `{count, total, firstRecord}` of the list route `url`, which are undefined until it has loaded. */
export default function useListTotals(url, params) {
  const {data} = useResource(url, {
    params: {...params, totals: true, limit: 1},
  });
  return {...data?.totals, firstRecord: data?.data[0]};
}
