import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {MAX_BULK_RECORD_COUNT} from '@aisleworks/domain/common/limits.js';
import {z} from 'zod';
import {defineListRoute} from '../../records/listRoute.js';
import {
  assertBillingDate,
  listDueBillingPage,
  runBilling,
  sumDueBilling,
} from './service.js';

const permission = 'account';

const AMOUNT_SHAPE = {
  invoiceCount: z.int(),
  total: z.number().describe('Before tax.'),
};

export default function registerBillingRoutes(app) {
  const {db} = app;

  app.get(
    '/billing-runs/due',
    defineListRoute({
      summary: 'List what a billing run would invoice',
      permission,
      queryShape: {through: dateField},
      recordSchema: z.object({
        id: idField,
        sourceType: z.enum(['subscription', 'rentalBooking', 'rentalCheckout']),
        sourceId: idField,
        sourceNumber: z.string(),
        customerName: z.string(),
        periodStart: dateField,
        periodEnd: dateField,
        ...AMOUNT_SHAPE,
      }),
      checkQuery: assertBillingDate,
      loadPage: (user, query) => listDueBillingPage(db, query),
      loadTotals: (user, query) => sumDueBilling(db, query),
      exportPageSize: MAX_BULK_RECORD_COUNT,
    }),
  );

  app.post('/billing-runs', {
    config: {permission},
    schema: {
      summary: 'Invoice every subscription and rental period that is due, once',
      body: z.object({
        through: dateField,
        limit: z
          .int()
          .positive()
          .optional()
          .describe(
            'Stops after this many invoices. Repeat the request until `isComplete`.',
          ),
      }),
      response: {
        201: z.object({
          through: dateField,
          ...AMOUNT_SHAPE,
          isComplete: z.boolean(),
        }),
      },
    },
    async handler({user, body}, reply) {
      const result = await runBilling(db, user, body);
      reply.code(201);
      return result;
    },
  });
}
