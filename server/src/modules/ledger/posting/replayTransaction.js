import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {parseStockTransaction} from '@aisleworks/domain/transactions.js';
import {postStockTransactions} from './postStockTransactions.js';

/**
 * Posts the transaction of an acknowledgement's verified `claims` again, with `overrides`, under its id and author.
 * It throws unless the transaction is then posted, and the caller must roll back.
 */
export async function replayTransaction(trx, claims, overrides) {
  const transaction = parseStockTransaction({
    ...claims.transaction,
    ...overrides,
  });
  const {id, warehouseId} = transaction;
  // The backup may hold it from before its approval.
  await trx('stock_txns')
    .where({id})
    .whereIn('status', [AWAITING_APPROVAL, 'superseded'])
    .delete();
  const [[{status, error}]] = await postStockTransactions(trx, [
    {
      // The author's permission and any approval were checked when it was first posted.
      user: {...claims.author, role: 'manager', warehouseId},
      requests: [{transaction}],
      isApproved: Boolean(claims.approver),
      original: claims,
    },
  ]);
  if (status > 201) {
    throw error ?? createRecoveryError('REPLAY_INCOMPLETE');
  }
  if (status === 201 && claims.approver) {
    await trx('stock_txns')
      .where({id})
      .update({decidedById: claims.approver.id});
  }
}
