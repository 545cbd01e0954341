import {findHandler} from '@aisleworks/domain/transactions.js';
import {runInTransaction} from '../../../database/transactions.js';
import {
  approveTransaction,
  declineTransaction,
} from '../../ledger/posting/approvals.js';
import {
  findTransactions,
  presentTransaction,
} from '../../ledger/queries/transactions.js';
import {resolveExceptions} from '../repository.js';

export const DECISIONS = {
  approve: approveTransaction,
  decline: declineTransaction,
};

/** Applies `action`, a key of DECISIONS, to the waiting transaction `id`, and returns that transaction. */
export async function decideTransaction(db, user, id, {action, reason}) {
  await runInTransaction(db, async trx => {
    const [waiting] = await findTransactions(trx, [id]);
    await DECISIONS[action](trx, user, id, {reason});
    await resolveExceptions(
      trx,
      user,
      {txnId: id, kind: findHandler(waiting).approvalKind ?? 'approval'},
      action,
    );
  });
  const [storedTransaction] = await findTransactions(db, [id]);
  return presentTransaction(storedTransaction);
}
