import {createError} from '@aisleworks/domain/errors.js';
import {createStockError} from '@aisleworks/domain/stock/errors.js';
import {postAllOrThrow} from './postStockTransactions.js';
import {findTransactions} from './transactions.js';

async function lockHeldTransaction(trx, id) {
  const [stored] = await findTransactions(trx, [id], {lock: true});
  if (!stored) {
    throw createError('NOT_FOUND', {label: 'stock action'});
  }
  if (stored.status !== 'held') {
    throw createStockError('ALREADY_DECIDED', {status: stored.status});
  }
  return stored;
}

/** Evaluates a held receipt again with the manager's authority, and posts it under its author. */
export async function approveTransaction(trx, manager, id) {
  const {payload, createdAt, userId, userName} = await lockHeldTransaction(
    trx,
    id,
  );
  await trx('stock_txns').where({id}).delete();
  const author = {...manager, id: userId, name: userName};
  await postAllOrThrow(trx, author, [
    {...payload, createdAt, overReceiptConfirmed: true},
  ]);
  await trx('stock_txns').where({id}).update({decidedById: manager.id});
}

export async function declineTransaction(trx, manager, id, {reason = null}) {
  await lockHeldTransaction(trx, id);
  await trx('stock_txns').where({id}).update({
    status: 'declined',
    decidedById: manager.id,
    declineReason: reason,
  });
}
