import {sumDecimals} from '../../common/decimal.js';
import {hasPermission} from '../../common/roles.js';
import {getEntryCost} from '../../ledger/movements.js';

/** The transaction types that a warehouse's `approvalThreshold` applies to. */
export const THRESHOLD_TYPES = ['count', 'adjust'];

/** Returns the value that `entries` add or remove. A gain does not offset a loss. */
function getGrossValue(entries) {
  return sumDecimals(entries, entry => Math.abs(getEntryCost(entry)));
}

/** Returns true when the entries of `posting` must wait for approval. Only the server knows their value. */
export function exceedsApprovalThreshold({
  hasHistory,
  user,
  entries,
  warehouse,
}) {
  return (
    Boolean(hasHistory) &&
    !hasPermission(user, 'supervise') &&
    getGrossValue(entries) > warehouse.approvalThreshold
  );
}
