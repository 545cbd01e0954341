import {pick} from 'es-toolkit';
import {getUserName} from '../../common/users.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {createFulfilmentError} from './errors.js';

// A sales order or pick batch is claimed by one user on one device, because that device holds the draft.

export function buildClaimId(user, deviceId) {
  return `${user.id}|${deviceId ?? ''}`;
}

/** Returns the id of the claim on an order or batch, or null. */
export function getClaimId({status, pickerName, claimId}) {
  return (status === 'picking' && pickerName && claimId) || null;
}

export function hasOtherClaim(record, claimId) {
  return ![null, claimId].includes(getClaimId(record));
}

/** Returns the changes that claim an order or batch. */
export function buildClaim(user, deviceId) {
  return {
    status: 'picking',
    pickerName: getUserName(user),
    claimId: buildClaimId(user, deviceId),
  };
}

/** Returns the changes that end the claim on `order`, if it has one. */
export function buildRelease(order) {
  return (
    getClaimId(order) && {
      claimId: null,
      ...(order.pickedStock.length === 0 && {status: 'open', pickerName: null}),
    }
  );
}

function isClaimedByOther({user, position}, order) {
  return hasOtherClaim(order, buildClaimId(user, position?.deviceId));
}

/** Applies a pick without lines that does not complete the stage: it claims its order, or releases it. */
export function applyClaim(posting) {
  const {transaction, user, position, state} = posting;
  const order = posting.getOrder(transaction, SALES_ORDER_ACTIONS.pick);
  const isContested = isClaimedByOther(posting, order);
  if (transaction.claim === 'release') {
    if (!isContested) {
      state.put('salesOrders', {...order, ...buildRelease(order)});
    }
  } else if (isContested && transaction.claim !== 'takeOver') {
    throw createFulfilmentError(
      'ALREADY_CLAIMED',
      pick(order, ['number', 'pickerName']),
    );
  } else {
    state.put('salesOrders', {
      ...order,
      ...buildClaim(user, position?.deviceId),
    });
  }
}

/** A pick posts whoever has the claim, because its goods have moved. It ends only its author's claim. */
export function settleClaim(posting, order) {
  const storedOrder = posting.state.get('salesOrders', order.id);
  return SALES_ORDER_ACTIONS.pick.includes(order.status) &&
    isClaimedByOther(posting, storedOrder)
    ? {...order, ...pick(storedOrder, ['status', 'pickerName', 'claimId'])}
    : {...order, claimId: null};
}
