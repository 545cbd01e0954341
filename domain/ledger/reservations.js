import {clamp, sortBy, union} from 'es-toolkit';
import {
  addDecimals,
  getRemainder,
  subtractDecimals,
} from '../common/decimal.js';
import {distributeQty} from './lines.js';

// A record type whose orders reserve stock has `refType`, the RESERVING_FIELDS, and `listDemands(order)`:
// `[{itemId, qtyRequired, qtyTaken}]`, empty in a status that reserves nothing.

export const RESERVING_FIELDS = {
  createdAt: {type: 'timestamp', replica: true},
  // Replaces the order's own age in the queue.
  queueKey: {defaultValue: null, replica: true},
};

/** A reservation whose `sortKey` is below this belongs to a prioritized order. */
export const NORMAL_PRIORITY_KEY = '1';

/** Sorts after every `sortKey`. */
export const LAST_SORT_KEY = '~';

export function getQueueKey({queueKey, createdAt, id}) {
  return queueKey ?? createdAt + id;
}

export function getReservationId({refId, itemId}) {
  return `${refId}|${itemId}`;
}

export function getQtyWaiting(reservation) {
  return subtractDecimals(reservation.qtyNeeded, reservation.qty);
}

/** Returns the order's demands by item id. Each is its reservation without `qty`, plus `qtyTaken`. */
function indexDemands({refType, listDemands}, order) {
  const demandsByItemId = new Map();
  for (const {itemId, qtyRequired, qtyTaken} of order
    ? listDemands(order)
    : []) {
    const demand = demandsByItemId.get(itemId) ?? {
      id: getReservationId({refId: order.id, itemId}),
      warehouseId: order.warehouseId,
      itemId,
      refType,
      refId: order.id,
      refNumber: order.number,
      sortKey:
        (order.isPrioritized ? '0' : NORMAL_PRIORITY_KEY) + getQueueKey(order),
      qtyNeeded: 0,
      qtyTaken: 0,
    };
    demand.qtyNeeded = addDecimals(
      demand.qtyNeeded,
      getRemainder(qtyRequired, qtyTaken),
    );
    demand.qtyTaken = addDecimals(demand.qtyTaken, qtyTaken);
    demandsByItemId.set(itemId, demand);
  }
  return demandsByItemId;
}

const DEMAND_FIELDS = ['qtyNeeded', 'qtyTaken', 'refNumber', 'sortKey'];

/** Returns the demands that a revision of an order changes. `qtyTaken` is what the revision takes or, if negative, puts back. */
export function listDemandChanges(recordType, {before, after}) {
  const oldDemands = indexDemands(recordType, before);
  const newDemands = indexDemands(recordType, after);
  return union([...oldDemands.keys()], [...newDemands.keys()]).flatMap(
    itemId => {
      const oldDemand = oldDemands.get(itemId);
      const demand = newDemands.get(itemId) ?? {...oldDemand, qtyNeeded: 0};
      const isChanged =
        (demand.qtyNeeded > 0 || oldDemand?.qtyNeeded > 0) &&
        DEMAND_FIELDS.some(field => demand[field] !== oldDemand?.[field]);
      return isChanged
        ? {
            ...demand,
            qtyTaken: subtractDecimals(
              demand.qtyTaken,
              oldDemand?.qtyTaken ?? 0,
            ),
          }
        : [];
    },
  );
}

/** Returns `reservation`, which may be absent, after a `listDemandChanges` entry. Stock that is put back stays reserved. */
export function applyDemandChange(reservation, {qtyTaken, ...demand}) {
  const qty = clamp(
    subtractDecimals(reservation?.qty ?? 0, qtyTaken),
    0,
    demand.qtyNeeded,
  );
  return {
    ...demand,
    qty,
    qtyWithdrawn: Math.min(
      reservation?.qtyWithdrawn ?? 0,
      subtractDecimals(demand.qtyNeeded, qty),
    ),
  };
}

/**
 * Gives a positive `qtyChange` to the first of one item's `reservations` that wait, or takes a negative
 * one from the last that have stock. Returns those that change, each with its own `qtyChange`.
 */
export function shiftReservations(reservations, qtyChange) {
  const sign = Math.sign(qtyChange);
  const getCapacity = sign > 0 ? getQtyWaiting : ({qty}) => qty;
  const queue = sortBy(
    sign === 0
      ? []
      : reservations.filter(reservation => getCapacity(reservation) > 0),
    ['sortKey'],
  );
  const {portions} = distributeQty(
    Math.abs(qtyChange),
    sign > 0 ? queue : queue.reverse(),
    getCapacity,
  );
  return portions.map(({target, qty}) => ({
    ...target,
    qty: addDecimals(target.qty, sign * qty),
    qtyWithdrawn: getRemainder(target.qtyWithdrawn ?? 0, sign * qty),
    qtyChange: sign * qty,
  }));
}

/** Puts `order` and its reservations into `state`. What that frees or lacks is shifted when it is read. */
export function putReservingOrder(state, recordType, order) {
  const before = state.get(recordType.collection, order.id);
  for (const change of listDemandChanges(recordType, {before, after: order})) {
    if (change.qtyNeeded > 0) {
      state.put(
        'reservations',
        applyDemandChange(state.get('reservations', change.id), change),
      );
    } else {
      state.delete('reservations', change.id);
    }
  }
  state.put(recordType.collection, order);
}
