import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {insertRows} from '../../../database/bulk.js';
import {buildRow} from '../../../records/rows.js';
import {ENTRY_TABLE, TRANSACTION_TABLE} from '../queries/transactions.js';

/**
 * Stores the id of a discarded transaction, so that a delayed request cannot post it, and withdraws
 * it from approval. Returns its resulting status, which stays `posted` when the request came first.
 */
export async function markDiscarded(trx, {id, type, warehouseId, userId}) {
  const now = new Date();
  const tombstone = {
    id,
    type,
    warehouseId,
    userId,
    status: 'discarded',
    payload: {},
    createdAt: now,
    occurredAt: now,
    postedAt: now,
  };
  await trx(TRANSACTION_TABLE.table)
    .insert(buildRow(tombstone, TRANSACTION_TABLE))
    .onConflict('id')
    .merge({
      status: trx.raw("IF(status = ?, 'discarded', status)", [
        AWAITING_APPROVAL,
      ]),
    });
  const {status} = await trx(TRANSACTION_TABLE.table)
    .where({id})
    .first('status');
  return status;
}

/** Withdraws a count from approval. Returns false when it has been decided meanwhile. */
export async function markSuperseded(trx, id) {
  return (
    (await trx(TRANSACTION_TABLE.table)
      .where({id, status: AWAITING_APPROVAL})
      .update({status: 'superseded'})) > 0
  );
}

export async function insertTransactions(trx, transactions) {
  await insertRows(
    trx,
    TRANSACTION_TABLE.table,
    transactions.map(transaction => buildRow(transaction, TRANSACTION_TABLE)),
  );
  const entryRows = transactions.flatMap(transaction =>
    transaction.entries.map(entry =>
      buildRow({txnId: transaction.id, ...transaction, ...entry}, ENTRY_TABLE),
    ),
  );
  await insertRows(trx, ENTRY_TABLE.table, entryRows);
}
