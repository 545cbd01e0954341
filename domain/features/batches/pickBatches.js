import {compact, maxBy, pick, sortBy} from 'es-toolkit';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {createUserNameLookup} from '../../common/users.js';
import {getClaimId, hasOtherClaim} from '../fulfilment/claims.js';
import {createFulfilmentError} from '../fulfilment/errors.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {createBatchError} from './errors.js';

export const PICKABLE_BATCH_STATUSES = ['ready', 'picking'];
export const OPEN_BATCH_STATUSES = ['draft', ...PICKABLE_BATCH_STATUSES];
export const BATCH_STATUSES = [
  ...OPEN_BATCH_STATUSES,
  'completed',
  'cancelled',
];

export const pickBatchRecord = defineRecord({
  collection: 'pickBatches',
  label: 'pick batch',
  numberPrefix: 'B',
  isWarehouseScoped: true,
  replicaPermission: 'fulfil',
  fields: {
    number: {replica: true},
    warehouseId: {replica: true},
    status: {replica: true},
    assigneeId: {replica: true},
    assigneeName: {lookup: createUserNameLookup('assigneeId'), replica: true},
    pickerName: {replica: true},
    claimId: {replica: true},
    // As planned, in the order of their totes.
    orderIds: {type: 'json', replica: true},
    // The orders that it has still to pick. An order is pending in at most one batch.
    pendingOrders: {
      child: defineFields({orderId: {replica: true}}),
      replica: true,
    },
    // `[{binId, lines: [{orderId, itemId, qty}]}]`, in walking order.
    stops: {type: 'json', replica: true},
    distance: {replica: false},
    singleOrderDistance: {replica: false},
    finishedAt: {type: 'timestamp', replica: false},
  },
});

/** Returns 3 for a prioritized order, 2 for a late one, 1 for one that is due `today`, and otherwise 0. */
export function getUrgency({isPrioritized, dueDate}, today) {
  if (isPrioritized) {
    return 3;
  }
  return dueDate ? Number(dueDate <= today) + Number(dueDate < today) : 0;
}

/** Returns false once `order` has been picked in whole or in part, held or cancelled. */
export function isBatchable({status, isHeld, pickedStock}) {
  return (
    SALES_ORDER_ACTIONS.pick.includes(status) &&
    !isHeld &&
    pickedStock.length === 0
  );
}

/** A batch and its orders are claimed together, so an order with another claim has left it. */
export function staysInBatch(order, batch) {
  return isBatchable(order) && getClaimId(order) === getClaimId(batch);
}

/** Returns the orders that `batch` has still to pick, also after the work that a device has queued. */
export function listPendingOrders(state, batch) {
  return compact(
    batch.pendingOrders.map(({orderId}) => state.get('salesOrders', orderId)),
  ).filter(order => staysInBatch(order, batch));
}

/** Returns the error that `user` must overrule to pick `batch` under `claimId`, or null. */
export function findTakeoverError(batch, user, claimId) {
  if (hasOtherClaim(batch, claimId)) {
    return createFulfilmentError(
      'ALREADY_CLAIMED',
      pick(batch, ['number', 'pickerName']),
    );
  }
  return batch.assigneeId && batch.assigneeId !== user.id
    ? createBatchError(
        'BATCH_ASSIGNED',
        pick(batch, ['number', 'assigneeName']),
      )
    : null;
}

/** Sorts the batches that a picker may take, each with its `urgency`: started, assigned, most urgent, oldest. */
export function sortBatchQueue(batches) {
  return sortBy(batches, [
    batch => batch.status !== 'picking',
    batch => !batch.assigneeId,
    batch => -batch.urgency,
    batch => batch.number.length,
    'number',
  ]);
}

/** Returns the batches of a replica that `user` may take, in the order to take them, each with its pending `orders`. */
export function listBatchQueue({state, today, user, claimId}) {
  const batches = state
    .list('pickBatches')
    .filter(batch => !findTakeoverError(batch, user, claimId))
    .flatMap(batch => {
      const orders = listPendingOrders(state, batch);
      const mostUrgentOrder = maxBy(orders, order => getUrgency(order, today));
      return mostUrgentOrder
        ? {...batch, orders, urgency: getUrgency(mostUrgentOrder, today)}
        : [];
    });
  return sortBatchQueue(batches);
}
