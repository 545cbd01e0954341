import {
  holdInputSchema,
  lotKeySchema,
} from '@aisleworks/domain/features/lots/lots.js';
import {z} from 'zod';
import {CSV_RESPONSE, sendCsv} from '../../../csv/sendCsv.js';
import {
  runInSnapshot,
  runInTransaction,
} from '../../../database/transactions.js';
import {addLotSpellingHook} from '../spelling.js';
import {CUSTOMER_COLUMNS, listCustomerRows} from './customerRows.js';
import {traceSchema} from './schemas.js';
import {setAffectedHolds, traceLot} from './service.js';

const readConfig = {permission: 'audit'};
const config = {permission: 'manage'};

export default function registerTraceRoutes(app) {
  const {db} = app;
  addLotSpellingHook(app);

  app.get('/trace', {
    config: readConfig,
    schema: {
      summary: 'Trace a lot or serial to its suppliers, products and customers',
      querystring: lotKeySchema,
      response: {200: traceSchema},
    },
    handler: ({query}) => runInSnapshot(db, trx => traceLot(trx, query)),
  });

  app.get('/trace/customers', {
    config: readConfig,
    schema: {
      summary: 'Export the customers of a trace as CSV',
      querystring: lotKeySchema,
      response: CSV_RESPONSE,
    },
    async handler({query}, reply) {
      const rows = await runInSnapshot(db, async trx =>
        listCustomerRows(trx, await traceLot(trx, query)),
      );
      return sendCsv(reply, {
        fileName: 'affected-customers.csv',
        columns: CUSTOMER_COLUMNS,
        rows,
      });
    },
  });

  function addHoldRoute(url, summary, {isHeld}) {
    app.post(url, {
      config,
      schema: {
        summary,
        body: holdInputSchema,
        response: {200: z.object({changedCount: z.int()})},
      },
      handler: async ({user, body: {reason, ...stock}}) => ({
        changedCount: await runInTransaction(db, trx =>
          setAffectedHolds(trx, user, stock, {isHeld, reason}),
        ),
      }),
    });
  }

  addHoldRoute('/trace/hold', 'Hold a lot or serial and all made from it', {
    isHeld: true,
  });
  addHoldRoute(
    '/trace/release',
    'Lift the holds on a lot or serial and all made from it',
    {isHeld: false},
  );
}
