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
  approvalPreviewSchema,
  previewApproval,
} from '../../ledger/posting/previewApproval.js';
import {
  findTransactions,
  presentTransaction,
} from '../../ledger/queries/transactions.js';
import {storedTransactionSchema} from '../../ledger/schemas.js';
import {resolveExceptions} from '../repository.js';

const DECISIONS = {approve: approveTransaction, decline: declineTransaction};

export default function registerApprovalRoutes(app) {
  app.get('/stock-txns/:id/preview', {
    config: {permission: 'supervise'},
    schema: {
      summary: 'Calculate what approving a transaction would post now',
      params: idParamsSchema,
      response: {200: approvalPreviewSchema},
    },
    handler: ({user, params}) =>
      runInTransaction(app.db, trx => previewApproval(trx, user, params.id)),
  });

  for (const [action, applyDecision] of Object.entries(DECISIONS)) {
    app.post(`/stock-txns/:id/${action}`, {
      config: {permission: 'supervise'},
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
