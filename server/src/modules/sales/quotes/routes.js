import {versionField} from '@aisleworks/domain/common/fields.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {
  conversionSchema,
  QUOTE_STATUSES,
  quoteInputSchema,
} from '@aisleworks/domain/features/sales/quotes.js';
import {addDocumentTotals} from '@aisleworks/domain/features/sales/totals.js';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {CREATION_SHAPE} from '../../../records/edits.js';
import {
  CODE_FILTER,
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  createTimestampFilters,
  defineFilters,
  ID_FILTER,
} from '../../../records/filters.js';
import {createPageSchema, pageQuerySchema} from '../../../records/paging.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../../records/recordRoutes.js';
import {presentSalesOrders, salesOrderSchema} from '../orders/presentation.js';
import {salesOrderRepository} from '../orders/repository.js';
import {registerOpportunityQuoteRoute} from './opportunityRoutes.js';
import {
  getQuoteRevision,
  listQuoteRevisions,
  quoteRepository,
} from './repository.js';
import {quoteRevisionSchema, quoteSchema} from './schemas.js';
import {
  acceptQuote,
  assertCurrentRevision,
  convertQuote,
  createQuote,
  getQuote,
  rejectQuote,
  reviseQuote,
  sendQuote,
} from './service.js';

// With `revision`, an action applies only to the revision that the user has seen.
const actionSchema = z.object({revision: versionField.optional()});

export default function registerQuoteRoutes(app) {
  const {db} = app;
  const config = {permission: 'sell'};

  registerRecordRoutes(app, {
    path: '/quotes',
    repository: quoteRepository,
    readPermission: 'sell',
    writePermission: 'sell',
    inputSchema: quoteInputSchema,
    recordSchema: quoteSchema,
    ...defineFilters({
      status: createEnumFilter(QUOTE_STATUSES),
      number: CODE_FILTER,
      customerId: ID_FILTER,
      itemId: createLineItemFilter(quoteRepository),
      opportunityId: ID_FILTER,
      ...createDateFilters('expiry', 'validUntil'),
      ...createTimestampFilters('created', 'createdAt'),
    }),
    spansWarehouses: (user, {opportunityId, warehouseId}) =>
      opportunityId && !warehouseId && hasPermission(user, 'audit'),
    presentRecords: (connection, user, quotes) => quotes.map(addDocumentTotals),
    createRecord: createQuote,
    updateRecord: reviseQuote,
    actions: {
      send: {run: sendQuote, bodySchema: actionSchema},
      accept: {run: acceptQuote, bodySchema: actionSchema},
      reject: {run: rejectQuote, bodySchema: actionSchema},
    },
  });

  app.put('/quotes/:id', {
    config,
    schema: {
      summary: 'Save the next revision of a quote',
      params: idParamsSchema,
      body: quoteInputSchema
        .omit({warehouseId: true})
        .extend({revision: versionField}),
      response: {200: quoteSchema},
    },
    handler: ({user, params, body: {revision, ...changes}}) =>
      runInTransaction(db, async trx => {
        const quote = await getQuote(trx, user, params.id, {lock: true});
        assertCurrentRevision(quote, revision);
        await reviseQuote(trx, user, quote, changes);
        return addDocumentTotals(await quoteRepository.getById(trx, quote.id));
      }),
  });

  app.post('/quotes/:id/convert', {
    config,
    schema: {
      summary: 'Convert an accepted quote to a sales order',
      description:
        'A second call returns 409 with the order’s id in `details.salesOrderId`.',
      params: idParamsSchema,
      body: conversionSchema.extend({...actionSchema.shape, ...CREATION_SHAPE}),
      response: {201: salesOrderSchema},
    },
    async handler({user, params, body}, reply) {
      const {id} = await runInTransaction(db, async trx => {
        const quote = await getQuote(trx, user, params.id, {lock: true});
        return convertQuote(trx, user, quote, body);
      });
      const [order] = await presentSalesOrders(
        db,
        await salesOrderRepository.findByIds(db, [id]),
      );
      return reply.code(201).send(order);
    },
  });

  app.get('/quotes/:id/revisions', {
    config,
    schema: {
      summary: 'List the revisions of a quote, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(quoteRevisionSchema)},
    },
    async handler({user, params, query}) {
      await getQuote(db, user, params.id);
      return listQuoteRevisions(db, params.id, query);
    },
  });

  app.get('/quotes/:id/revisions/:revision', {
    config,
    schema: {
      summary: 'Read a quote as it was at one revision',
      params: idParamsSchema.extend({
        revision: z.coerce.number().int().positive(),
      }),
      response: {200: quoteRevisionSchema},
    },
    handler: async ({user, params}) =>
      getQuoteRevision(
        db,
        await getQuote(db, user, params.id),
        params.revision,
      ),
  });

  registerOpportunityQuoteRoute(app);
}
