import {idField} from '@aisleworks/domain/common/fields.js';
import {accountInputSchema} from '@aisleworks/domain/features/journal/accounts.js';
import {
  allocateLandedCost,
  landedCostInputSchema,
} from '@aisleworks/domain/features/journal/landedCost.js';
import {periodInputSchema} from '@aisleworks/domain/features/journal/periods.js';
import {pick} from 'es-toolkit';
import {runInTransaction} from '../../database/transactions.js';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {createPageSchema} from '../../records/paging.js';
import {postAllOrThrow} from '../ledger/posting/postStockTransactions.js';
import {
  listReceivedItems,
  RECEIPT_LIST,
} from '../ledger/queries/landedCosts.js';
import {presentTransaction} from '../ledger/queries/transactions.js';
import {storedTransactionSchema} from '../ledger/schemas.js';
import {
  accountSchema,
  JOURNAL_ENTRY_LIST,
  JOURNAL_LIST,
  listAccounts,
} from './journal.js';
import {
  closePeriod,
  PERIOD_LIST,
  periodSchema,
  UNSYNCED_DEVICE_LIST,
} from './periods.js';

const LISTS = {
  '/journal': JOURNAL_LIST,
  '/journal/entries': JOURNAL_ENTRY_LIST,
  '/periods': PERIOD_LIST,
  '/periods/unsynced-devices': UNSYNCED_DEVICE_LIST,
  '/landed-costs/receipts': RECEIPT_LIST,
};

async function postLandedCost(trx, user, input) {
  const receivedItems = await listReceivedItems(trx, input.receiptIds);
  const [storedTransaction] = await postAllOrThrow(trx, user, [
    {
      ...pick(input, ['id', 'warehouseId', 'reason', 'isRefund']),
      type: 'landedCost',
      lines: allocateLandedCost(input, receivedItems),
    },
  ]);
  return presentTransaction(storedTransaction);
}

export default function registerJournalRoutes(app) {
  const {db} = app;
  for (const [url, list] of Object.entries(LISTS)) {
    app.get(url, defineWarehouseListRoute(db, list));
  }

  app.get('/accounts', {
    config: {permission: 'account'},
    schema: {
      summary: 'List the journal’s accounts with the company’s codes',
      response: {200: createPageSchema(accountSchema)},
    },
    handler: async () => ({data: await listAccounts(db), nextCursor: null}),
  });

  app.put('/accounts/:account', {
    config: {permission: 'account'},
    schema: {
      summary: 'Set or clear the code of an account',
      params: accountSchema.pick({account: true}),
      body: accountInputSchema,
      response: {200: accountSchema},
    },
    async handler({params: {account}, body: {accountCode = null}}) {
      await db('account_codes')
        .insert({account, accountCode})
        .onConflict('account')
        .merge();
      return {account, accountCode};
    },
  });

  app.post('/periods/close', {
    config: {permission: 'account'},
    schema: {
      summary: 'Close every day up to a past date, permanently',
      body: periodInputSchema,
      response: {200: periodSchema},
    },
    handler: ({user, body}) => closePeriod(db, user, body),
  });

  app.post('/landed-costs', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Spread freight or duty over receipts, idempotently on its id',
      body: landedCostInputSchema.extend({warehouseId: idField.optional()}),
      response: {201: storedTransactionSchema},
    },
    handler({user, body}, reply) {
      reply.code(201);
      return runInTransaction(db, trx => postLandedCost(trx, user, body));
    },
  });
}
