import {useMemo} from 'react';
import useWarehouse from '../session/useWarehouse.js';
import useWorkCounts from './useWorkCounts.js';

/** Returns the count of open work of one of the modules' `menuEntries`. */
export default function useMenuCount({getCount, countsUrl}) {
  const {state, today} = useWarehouse();
  const workCounts = useWorkCounts(getCount ? countsUrl : null);
  return useMemo(
    () => getCount?.({state, today, workCounts}),
    [getCount, state, today, workCounts],
  );
}
