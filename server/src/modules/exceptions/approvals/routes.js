import {makeOptional, noteField} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {
  approvalPreviewSchema,
  previewApproval,
} from '../../ledger/posting/previewApproval.js';
import {storedTransactionSchema} from '../../ledger/schemas.js';
import {decideTransaction, DECISIONS} from './service.js';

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

  for (const action of Object.keys(DECISIONS)) {
    app.post(`/stock-txns/:id/${action}`, {
      config: {permission: 'supervise'},
      schema: {
        summary: `Decide a transaction that awaits approval: ${action}`,
        params: idParamsSchema,
        body: z.object({reason: makeOptional(noteField)}),
        response: {200: storedTransactionSchema},
      },
      handler: ({user, params, body}) =>
        decideTransaction(app.db, user, params.id, {...body, action}),
    });
  }
}
