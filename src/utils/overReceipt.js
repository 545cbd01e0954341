import {hasPermission} from '@aisleworks/domain/common/roles.js';

/** Returns `[labelKey, transactionFields]` for how `user` proceeds with a receipt above the limit or of unordered goods. */
export function getOverReceiptAction(user) {
  return hasPermission(user, 'manage')
    ? [
        'receive:overReceipt.confirm',
        {requestApproval: true, overReceiptConfirmed: true},
      ]
    : ['receive:overReceipt.askApproval', {requestApproval: true}];
}
