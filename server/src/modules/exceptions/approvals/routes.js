import {makeOptional, noteField} from '@aisleworks/domain/common/fields.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {z} from 'zod';
import {runInTransaction} from '../../../database/connection.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {
  approveTransaction,
  declineTransaction,
} from '../../ledger/posting/approvals.js';
import {
  findTransactions,
  presentTransaction,
} from '../../ledger/queries/transactions.js';
import {storedTransactionSchema} from '../../ledger/schemas.js';
import {resolveExceptions} from '../repository.js';

const DECISIONS = {approve: approveTransaction, decline: declineTransaction};

export default function registerApprovalRoutes(app) {
  for (const [action, applyDecision] of Object.entries(DECISIONS)) {
    app.post(`/stock-txns/:id/${action}`, {
      config: {permission: 'manage'},
      schema: {
        summary: `Decide a transaction that awaits approval: ${action}`,
        params: idParamsSchema,
        body: z.object({reason: makeOptional(noteField)}),
        response: {200: storedTransactionSchema},
      },
      async handler({user, params: {id}, body}) {
        await runInTransaction(app.db, async trx => {
          const [waiting] = await findTransactions(trx, [id]);
          await applyDecision(trx, user, id, body);
          await resolveExceptions(
            trx,
            user,
            {txnId: id, kind: findHandler(waiting).approvalKind ?? 'approval'},
            action,
          );
        });
        const [storedTransaction] = await findTransactions(app.db, [id]);
        return presentTransaction(storedTransaction);
      },
    });
  }
}
