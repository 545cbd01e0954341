import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {sortBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {findTransactions} from '../queries/transactions.js';
import {insertTransactions} from './writeTransactions.js';

/**
 * Posts the waiting transactions that `postings` make valid (`unblocksType` of their handlers), oldest first and
 * under their authors. `postBatches` is `postStockTransactions`. One that is still invalid keeps waiting.
 */
export async function postUnblockedTransactions(trx, postings, postBatches) {
  const keys = postings.flatMap(({storedTransaction}) => {
    const type = findHandler(storedTransaction)?.unblocksType;
    return type ? [[storedTransaction.refId, type]] : [];
  });
  const ids = await queryInChunks(keys, part =>
    trx('stock_txns')
      .whereIn(['refId', 'type'], part)
      .where({status: AWAITING_APPROVAL})
      .pluck('id'),
  );
  const transactions = await findTransactions(trx, ids, {lock: true});
  const isUnblocked = waiting =>
    waiting.status === AWAITING_APPROVAL &&
    postings.some(
      ({storedTransaction: posted}) =>
        posted.refId === waiting.refId &&
        findHandler(posted)?.unblocksType === waiting.type &&
        findHandler(waiting).isUnblockedBy(waiting, posted),
    );
  for (const waiting of sortBy(transactions.filter(isUnblocked), [
    'occurredAt',
  ])) {
    const {id, payload, createdAt, userId, userName, warehouseId} = waiting;
    await trx('stock_txns').where({id}).delete();
    const [[{error}]] = await postBatches(trx, [
      {
        // The author's permission was checked when the transaction was stored.
        user: {id: userId, name: userName, role: 'manager', warehouseId},
        requests: [{transaction: {...payload, createdAt}}],
        isApproved: true,
      },
    ]);
    if (error) {
      await insertTransactions(trx, [{...waiting, entries: []}]);
    }
  }
}
