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

/** Returns the `{qtyNeeded, qtyTaken}` of `order`, which may be absent, by item id. */
function sumDemands({listDemands}, order) {
  const sumsByItemId = new Map();
  for (const {itemId, qtyRequired, qtyTaken} of order
    ? listDemands(order)
    : []) {
    const sums = sumsByItemId.get(itemId) ?? {qtyNeeded: 0, qtyTaken: 0};
    sums.qtyNeeded = addDecimals(
      sums.qtyNeeded,
      getRemainder(qtyRequired, qtyTaken),
    );
    sums.qtyTaken = addDecimals(sums.qtyTaken, qtyTaken);
    sumsByItemId.set(itemId, sums);
  }
  return sumsByItemId;
}

function getSortKey(order) {
  return (order.isPrioritized ? '0' : NORMAL_PRIORITY_KEY) + getQueueKey(order);
}

/**
 * Returns the demands that a revision of an order changes. Each is its reservation without `qty`, plus
 * `qtyTaken`: what the revision takes or, if negative, puts back.
 */
export function listDemandChanges(recordType, {before, after}) {
  const oldDemands = sumDemands(recordType, before);
  const newDemands = sumDemands(recordType, after);
  const isHeaderChanged =
    before &&
    after &&
    (before.number !== after.number ||
      getSortKey(before) !== getSortKey(after));

  function isChanged(itemId) {
    const oldDemand = oldDemands.get(itemId);
    const demand = newDemands.get(itemId);
    return (
      (demand?.qtyNeeded > 0 || oldDemand?.qtyNeeded > 0) &&
      (isHeaderChanged ||
        demand?.qtyNeeded !== oldDemand?.qtyNeeded ||
        demand.qtyTaken !== oldDemand.qtyTaken)
    );
  }

  return union(
    [...oldDemands.keys()].filter(isChanged),
    [...newDemands.keys()].filter(isChanged),
  ).map(itemId => {
    const demand = newDemands.get(itemId);
    const order = demand ? after : before;
    return {
      id: getReservationId({refId: order.id, itemId}),
      warehouseId: order.warehouseId,
      itemId,
      refType: recordType.refType,
      refId: order.id,
      refNumber: order.number,
      sortKey: getSortKey(order),
      qtyNeeded: demand?.qtyNeeded ?? 0,
      qtyTaken: demand
        ? subtractDecimals(
            demand.qtyTaken,
            oldDemands.get(itemId)?.qtyTaken ?? 0,
          )
        : 0,
    };
  });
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
