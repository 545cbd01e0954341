import {idField} from '@aisleworks/domain/common/fields.js';
import {assertOpportunityAccess} from '@aisleworks/domain/features/sales/opportunities.js';
import {addDocumentTotals} from '@aisleworks/domain/features/sales/totals.js';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {opportunityRepository} from '../opportunities/repository.js';
import {quoteRepository} from './repository.js';
import {quoteSchema} from './schemas.js';
import {createQuoteFromOpportunity, getQuoteWarehouseId} from './service.js';

export function registerOpportunityQuoteRoute(app) {
  const {db} = app;
  app.post('/opportunities/:id/quote', {
    config: {permission: 'sell'},
    schema: {
      summary:
        'Create a draft quote with the customer and products of an opportunity',
      description:
        'A repeated `id` returns the existing quote with status 200.',
      params: idParamsSchema,
      body: z.object({id: idField.optional()}),
      response: {200: quoteSchema, 201: quoteSchema},
    },
    async handler({user, params, body}, reply) {
      const {id} = await runInTransaction(db, async trx => {
        const opportunity = await opportunityRepository.getById(
          trx,
          params.id,
          {lock: true},
        );
        assertOpportunityAccess(user, opportunity);
        const [existingQuote] = await quoteRepository.findByIds(
          trx,
          body.id ? [body.id] : [],
        );
        const warehouseId = await getQuoteWarehouseId(trx, user, opportunity);
        const isReplay =
          existingQuote?.opportunityId === opportunity.id &&
          existingQuote.warehouseId === warehouseId;
        reply.code(isReplay ? 200 : 201);
        return isReplay
          ? existingQuote
          : createQuoteFromOpportunity(trx, user, opportunity, {
              id: body.id,
              warehouseId,
            });
      });
      return addDocumentTotals(await quoteRepository.getById(db, id));
    },
  });
}
