import {PICKABLE_BATCH_STATUSES} from '@aisleworks/domain/features/batches/pickBatches.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {RECEIVABLE_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {PICK_UP_STATUSES} from '@aisleworks/domain/features/rentals/bookings.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {pickBy} from 'es-toolkit';
import {shallowEqual, useSelector} from 'react-redux';
import {getDraftKey} from '../../hooks/scan/useStoredDraft.js';
import useSession from '../../hooks/session/useSession.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';

/** By collection and task name, the statuses in which an order accepts the task's scans. */
const STATUSES_BY_COLLECTION = {
  purchaseOrders: {receive: RECEIVABLE_STATUSES},
  salesOrders: {pick: SALES_ORDER_ACTIONS.pick},
  pickBatches: {batch: PICKABLE_BATCH_STATUSES},
  rentalBookings: {pickUp: PICK_UP_STATUSES},
  transferOrders: {send: OPEN_TRANSFER_STATUSES},
  workOrders: {
    issue: OPEN_WORK_ORDER_STATUSES,
    return: OPEN_WORK_ORDER_STATUSES,
    output: OPEN_WORK_ORDER_STATUSES,
  },
};

function parseDraftKey(draftKey) {
  const [taskName, refId] = draftKey.split('|').slice(-2);
  return {taskName, refId};
}

/**
 * Returns `[{draftKey, taskName, refId, lines}]` for the user's unconfirmed scans on orders of
 * `collection` that no longer accept them.
 */
export default function useOrphanedDrafts(collection) {
  const {user} = useSession();
  const {state} = useWarehouse();

  function isOrphaned(draft, draftKey) {
    const {taskName, refId} = parseDraftKey(draftKey);
    const statuses = STATUSES_BY_COLLECTION[collection]?.[taskName];
    return (
      statuses &&
      draftKey === getDraftKey(user, taskName, refId) &&
      draft.lines.length > 0 &&
      !statuses.includes(state.get(collection, refId)?.status)
    );
  }

  const drafts = useSelector(
    ({queue}) => pickBy(queue.drafts, isOrphaned),
    shallowEqual,
  );
  return Object.entries(drafts).map(([draftKey, {lines}]) => ({
    draftKey,
    ...parseDraftKey(draftKey),
    lines,
  }));
}
