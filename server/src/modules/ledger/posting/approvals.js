import {createError} from '@aisleworks/domain/common/errors.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {findTransactions} from '../queries/transactions.js';
import {postAllOrThrow} from './postStockTransactions.js';

export async function lockUndecidedTransaction(trx, id) {
  const [storedTransaction] = await findTransactions(trx, [id], {lock: true});
  if (!storedTransaction) {
    throw createError('NOT_FOUND', {label: 'stock action'});
  }
  if (storedTransaction.status !== AWAITING_APPROVAL) {
    throw createStockError('ALREADY_DECIDED', {
      status: storedTransaction.status,
    });
  }
  return storedTransaction;
}

/** Returns the input that evaluates a stored transaction at its original time, also when its clock was ahead. */
export function getTimedPayload({payload, createdAt, postedAt}) {
  return {...payload, createdAt: createdAt < postedAt ? createdAt : postedAt};
}

/** Evaluates a transaction again with the manager's authority, and posts it under its author. */
export async function approveTransaction(trx, manager, id) {
  const storedTransaction = await lockUndecidedTransaction(trx, id);
  const {userId, userName} = storedTransaction;
  await trx('stock_txns').where({id}).delete();
  const author = {...manager, id: userId, name: userName};
  await postAllOrThrow(
    trx,
    author,
    [{...getTimedPayload(storedTransaction), overReceiptConfirmed: true}],
    {isApproved: true},
  );
  await trx('stock_txns').where({id}).update({decidedById: manager.id});
}

export async function declineTransaction(trx, manager, id, {reason = null}) {
  await lockUndecidedTransaction(trx, id);
  await trx('stock_txns').where({id}).update({
    status: 'declined',
    decidedById: manager.id,
    declineReason: reason,
  });
}
