import {RECEIVABLE_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {pickBy} from 'es-toolkit';
import {shallowEqual, useSelector} from 'react-redux';
import {getDraftKey} from '../../hooks/scan/useScanTask.js';
import useSession from '../../hooks/session/useSession.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';

const TASKS_BY_COLLECTION = {
  purchaseOrders: {name: 'receive', statuses: RECEIVABLE_STATUSES},
  salesOrders: {name: 'pick', statuses: SALES_ORDER_ACTIONS.pick},
};

/**
 * Returns `[{draftKey, taskName, refId, lines}]` for the user's unconfirmed scans on orders of
 * `collection` that no longer accept them.
 */
export default function useOrphanedDrafts(collection) {
  const {user} = useSession();
  const {state} = useWarehouse();
  const task = TASKS_BY_COLLECTION[collection];
  const keyPrefix = task && getDraftKey(user, task.name);
  const getRefId = draftKey => draftKey.slice(keyPrefix.length);
  const isOrphaned = (draft, draftKey) =>
    draftKey.startsWith(keyPrefix) &&
    draft.lines.length > 0 &&
    !task.statuses.includes(state.get(collection, getRefId(draftKey))?.status);
  const drafts = useSelector(
    ({queue}) => (task ? pickBy(queue.drafts, isOrphaned) : {}),
    shallowEqual,
  );
  return Object.entries(drafts).map(([draftKey, {lines}]) => ({
    draftKey,
    taskName: task.name,
    refId: getRefId(draftKey),
    lines,
  }));
}
