import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {createRecordSchema, idField} from '@aisleworks/domain/fields.js';
import {hasPermission} from '@aisleworks/domain/roles.js';
import {
  assertOpportunityAccess,
  getOpportunityStatus,
  OPPORTUNITY_STATUSES,
  opportunityInputSchema,
  opportunityLineSchema,
} from '@aisleworks/domain/sales/opportunities.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {deleteRecord} from '../../records/saveRecords.js';
import {quoteRepository} from '../quotes/repository.js';
import {quoteSchema} from '../quotes/schemas.js';
import {createQuoteFromOpportunity} from '../quotes/service.js';
import {opportunityRepository} from './repository.js';
import {createOpportunity, updateOpportunity} from './service.js';

const opportunitySchema = createRecordSchema(opportunityInputSchema, {
  status: z.enum(OPPORTUNITY_STATUSES),
  amount: z.number(),
  customerName: z.string(),
  ownerName: z.string().nullable(),
  lines: z.array(opportunityLineSchema.extend({sku: z.string()}).loose()),
});

const {filterShape, applyFilters} = defineFilters({
  status: createEnumFilter(OPPORTUNITY_STATUSES),
  customerId: ID_FILTER,
});

export default function registerOpportunityRoutes(app) {
  const {db} = app;
  registerRecordRoutes(app, {
    path: '/opportunities',
    repository: opportunityRepository,
    readPermission: 'sell',
    writePermission: 'sell',
    inputSchema: opportunityInputSchema,
    recordSchema: opportunitySchema,
    filterShape,
    applyFilters(query, filters, user) {
      applyFilters(query, filters);
      if (!hasPermission(user, 'manage')) {
        query.where({ownerId: user.id});
      }
    },
    assertAccess: assertOpportunityAccess,
    presentRecords: (connection, user, records) =>
      records.map(record =>
        extendRecord(record, {status: getOpportunityStatus(record)}),
      ),
    createRecord: createOpportunity,
    updateRecord: updateOpportunity,
    deleteRecord: (trx, user, record) =>
      deleteRecord(trx, user, opportunityRepository, record),
  });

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
        const [existing] = await quoteRepository.findByIds(
          trx,
          body.id ? [body.id] : [],
        );
        const isReplay =
          existing?.opportunityId === opportunity.id &&
          existing.warehouseId === user.warehouseId;
        reply.code(isReplay ? 200 : 201);
        return isReplay
          ? existing
          : createQuoteFromOpportunity(trx, user, opportunity, body.id);
      });
      return quoteRepository.getById(db, id);
    },
  });
}
