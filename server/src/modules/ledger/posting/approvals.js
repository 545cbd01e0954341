import {createError} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {getDecisionError} from '@aisleworks/domain/features/inventory/approvalThreshold.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {findTransactions} from '../queries/transactions.js';
import {postAllOrThrow} from './postStockTransactions.js';

export async function lockUndecidedTransaction(trx, user, id) {
  const [storedTransaction] = await findTransactions(trx, [id], {lock: true});
  if (!storedTransaction) {
    throw createError('NOT_FOUND', {label: 'stock action'});
  }
  resolveWarehouseId(user, storedTransaction.warehouseId);
  if (storedTransaction.status !== AWAITING_APPROVAL) {
    throw createStockError('ALREADY_DECIDED', {
      status: storedTransaction.status,
    });
  }
  return storedTransaction;
}

async function lockForDecision(trx, approver, id) {
  const storedTransaction = await lockUndecidedTransaction(trx, approver, id);
  const error = getDecisionError(approver, storedTransaction);
  if (error) {
    throw error;
  }
  return storedTransaction;
}

/** Returns the input that evaluates a stored transaction at its original time, also when its clock was ahead. */
export function getTimedPayload({payload, createdAt, postedAt}) {
  return {...payload, createdAt: createdAt < postedAt ? createdAt : postedAt};
}

/** Evaluates a transaction again with the approver's authority, and posts it under its author. */
export async function approveTransaction(trx, approver, id) {
  const storedTransaction = await lockForDecision(trx, approver, id);
  const {userId, userName} = storedTransaction;
  await trx('stock_txns').where({id}).delete();
  const author = {...approver, id: userId, name: userName};
  await postAllOrThrow(
    trx,
    author,
    [{...getTimedPayload(storedTransaction), overReceiptConfirmed: true}],
    {isApproved: true},
  );
  await trx('stock_txns').where({id}).update({decidedById: approver.id});
}

export async function declineTransaction(trx, approver, id, {reason = null}) {
  await lockForDecision(trx, approver, id);
  await trx('stock_txns').where({id}).update({
    status: 'declined',
    decidedById: approver.id,
    declineReason: reason,
  });
}
