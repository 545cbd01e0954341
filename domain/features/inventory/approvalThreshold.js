import {sumDecimals} from '../../common/decimal.js';
import {createError, defineErrors} from '../../common/errors.js';
import {hasPermission} from '../../common/roles.js';
import {getEntryCost} from '../../ledger/entries.js';

/** The transaction types that a warehouse's `approvalThreshold` applies to. */
export const THRESHOLD_TYPES = ['count', 'adjust'];

/** Returns the value that `entries` add or remove. A gain does not offset a loss. */
function getGrossValue(entries) {
  return sumDecimals(entries, entry => Math.abs(getEntryCost(entry)));
}

/** Returns true when the entries of `posting` must wait for approval. Only the server knows their value. */
export function exceedsApprovalThreshold({
  hasHistory,
  isApproved,
  user,
  entries,
  warehouse,
}) {
  return (
    Boolean(hasHistory) &&
    !isApproved &&
    !hasPermission(user, 'manage') &&
    getGrossValue(entries) > warehouse.approvalThreshold
  );
}

const createDecisionError = defineErrors({
  OWN_WORK: [403, 'Someone else must decide on your own work.'],
});

/** Returns the reason why `user` may not approve or decline a waiting transaction, or null. */
export function getDecisionError(user, {type, userId, warehouseId}) {
  if (hasPermission(user, 'manage')) {
    return null;
  }
  if (!hasPermission(user, 'supervise') || !THRESHOLD_TYPES.includes(type)) {
    return createError('MANAGER_ONLY');
  }
  if (warehouseId !== user.warehouseId) {
    return createError('OTHER_WAREHOUSE');
  }
  return userId === user.id ? createDecisionError('OWN_WORK') : null;
}
