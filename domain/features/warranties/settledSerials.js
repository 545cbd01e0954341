import {listSerialClaims} from '../../ledger/tracking.js';
import {SETTLED_STATUSES} from './claims.js';
import {createWarrantyError} from './errors.js';

/** Throws when a claim has replaced or credited the serial `stock` of `order`, because a return would credit it too. */
export function assertNotSettled(state, order, stock) {
  const claim = listSerialClaims(state, stock).find(
    ({salesOrderId, status}) =>
      salesOrderId === order.id && SETTLED_STATUSES.includes(status),
  );
  if (claim) {
    const {serial, status, number} = claim;
    throw createWarrantyError('CLAIM_SETTLED', {serial, status, number});
  }
}
