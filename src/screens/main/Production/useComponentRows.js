import {listComponentRows} from '@aisleworks/domain/tasks/issueTask.js';
import {createDraft} from '@aisleworks/domain/tasks/scanTask.js';
import {useMemo} from 'react';
import useWarehouse from '../../../hooks/useWarehouse.js';

/** Returns the components of `order` with the stock that the device knows for them. */
export default function useComponentRows(order) {
  const {state, today} = useWarehouse();
  return useMemo(
    () =>
      listComponentRows({state, today, draft: createDraft(order.id)}, order),
    [state, today, order],
  );
}
