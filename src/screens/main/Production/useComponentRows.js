import {listComponentRows} from '@aisleworks/domain/features/production/issueTask.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {useMemo} from 'react';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Returns the components of `order` with the stock that the device knows for them. */
export default function useComponentRows(order) {
  const {state, today} = useWarehouse();
  return useMemo(
    () =>
      listComponentRows({state, today, draft: createDraft(order.id)}, order),
    [state, today, order],
  );
}
