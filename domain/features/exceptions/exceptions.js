import {defineRecord} from '../../common/defineRecord.js';
import {defineErrors} from '../../common/errors.js';
import {hasPermission} from '../../common/roles.js';
import {createUserNameLookup} from '../../common/users.js';
import {getDecisionError} from '../inventory/approvalThreshold.js';

export const EXCEPTION_STATUSES = ['open', 'resolved'];

/** The actions that resolve each kind of exception. */
export const EXCEPTION_ACTIONS = {
  approval: ['approve', 'decline'],
  discard: ['post', 'review'],
  // Work that a restore lost and that could not be posted again. A later retry resolves it too.
  lostWork: ['post', 'review'],
  // A transfer's receipt that reached the server before its dispatch, which posts and resolves it.
  earlyReceipt: ['decline'],
  // Work that was done before its device learned of a hold, a cancellation or an edit.
  lateWork: ['review'],
  // A movement that a posted count may or may not include. A new count of the balance resolves it too.
  recount: ['review'],
  // A bin in which a picker did not find the recorded stock. A count of the item there resolves it too.
  shortPick: ['review'],
  expiryConflict: ['applyDate', 'review'],
  // Two stored lots of an item whose codes differ only in letter case.
  caseVariant: ['review'],
  // A serial that entered stock, unconfirmed, while a customer held it.
  shippedSerial: ['review'],
};

/** A discard has its `transaction` only when that is valid, unposted and not replaced by corrected scans. */
export function listExceptionActions({kind, status, details}) {
  return status === 'open'
    ? EXCEPTION_ACTIONS[kind].filter(
        action => action !== 'post' || details.transaction,
      )
    : [];
}

/** The kinds that a count resolves, and that a supervisor may therefore review. */
export const COUNT_EXCEPTION_KINDS = ['recount', 'shortPick'];

/** `storedTransaction` is that of an `approval`. */
export function canResolveException(
  user,
  {kind, warehouseId},
  storedTransaction,
) {
  return (
    hasPermission(user, 'manage') ||
    (kind === 'approval'
      ? !getDecisionError(user, storedTransaction)
      : COUNT_EXCEPTION_KINDS.includes(kind) &&
        hasPermission(user, 'supervise') &&
        warehouseId === user.warehouseId)
  );
}

/** Something that needs a manager. Its subject is a transaction and, where given, an order or a lot. */
export const exceptionRecord = defineRecord({
  collection: 'stockExceptions',
  label: 'exception',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    warehouseId: {replica: true},
    kind: {replica: true},
    status: {replica: true},
    txnId: {replica: true},
    refType: {replica: true},
    refId: {replica: true},
    // The bin that needs a count later than `movedAt`.
    binId: {replica: true},
    movedAt: {type: 'timestamp', replica: true},
    itemId: {replica: false},
    lotOrSerial: {replica: false},
    details: {type: 'json', replica: false},
    userId: {replica: false},
    userName: {lookup: createUserNameLookup('userId'), replica: false},
    resolution: {replica: false},
    resolvedById: {replica: false},
    resolvedByName: {
      lookup: createUserNameLookup('resolvedById'),
      replica: false,
    },
  },
});

export const createExceptionError = defineErrors({
  ACTION_UNAVAILABLE: [409, 'This cannot be resolved in that way.'],
  ALREADY_RESOLVED: [409, 'Another manager has already dealt with this.'],
});

export function hasOpenApproval(state, orderId) {
  return state
    .find('stockExceptions', 'refId', orderId)
    .some(({kind}) => kind === 'approval');
}
