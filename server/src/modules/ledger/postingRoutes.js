import {DomainError} from '@aisleworks/domain/errors.js';
import {makeOptional, noteField} from '@aisleworks/domain/fields.js';
import {MAX_BATCH_SIZE} from '@aisleworks/domain/limits.js';
import {
  normalizeLines,
  parseStockTransaction,
  stockTransactionSchema,
} from '@aisleworks/domain/stock/transactionTypes.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {approveTransaction, declineTransaction} from './approvals.js';
import {createPostingQueue} from './postingQueue.js';
import {createFailure} from './postStockTransactions.js';
import {resultSchema, storedTransactionSchema} from './schemas.js';
import {findTransactions, presentTransaction} from './transactions.js';

// What an invalid transaction still reveals about the order and balances that it was meant for.
const lenientText = z.string().optional().catch(undefined);
const invalidTransactionSchema = z.preprocess(
  normalizeLines,
  z
    .object({
      id: lenientText,
      type: lenientText,
      refType: lenientText,
      refId: lenientText,
      lines: z.array(z.object({}).catchall(lenientText)).catch([]),
    })
    .catch({}),
);

function parseRequest(input) {
  try {
    return {transaction: parseStockTransaction(input)};
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return {
      transaction: invalidTransactionSchema.parse(input),
      result: createFailure(error),
    };
  }
}

export function registerPostingRoutes(app) {
  const postBatch = createPostingQueue(app);

  app.post('/stock-txns', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Post one stock transaction, idempotently on its id',
      description:
        'The fields of a single line may replace `lines`. Each type requires its own role.',
      body: stockTransactionSchema,
      response: {
        200: storedTransactionSchema,
        201: storedTransactionSchema,
        202: storedTransactionSchema,
      },
    },
    async preValidation(request) {
      request.body = normalizeLines(request.body);
    },
    async handler({user, body}, reply) {
      const [{status, error, stored}] = await postBatch({
        user,
        requests: [{transaction: body}],
      });
      if (error) {
        throw error;
      }
      reply.code(status);
      return presentTransaction(stored);
    },
  });

  app.post('/stock-txns/batch', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Post stock transactions in order',
      body: z.object({
        transactions: z
          .array(z.unknown())
          .max(
            MAX_BATCH_SIZE,
            `Send at most ${MAX_BATCH_SIZE} transactions per batch.`,
          ),
      }),
      response: {200: z.object({results: z.array(resultSchema)})},
    },
    async handler({user, body}) {
      const requests = body.transactions.map(parseRequest);
      const results = await postBatch({user, requests});
      return {
        results: results.map(({status, error}, index) => ({
          id: requests[index].transaction.id ?? null,
          status,
          ...error?.toJSON(),
        })),
      };
    },
  });

  for (const [action, applyDecision] of Object.entries({
    approve: approveTransaction,
    decline: declineTransaction,
  })) {
    app.post(`/stock-txns/:id/${action}`, {
      config: {permission: 'manage'},
      schema: {
        summary: `Decide a held receipt: ${action}`,
        params: idParamsSchema,
        body: z.object({reason: makeOptional(noteField)}),
        response: {200: storedTransactionSchema},
      },
      async handler({user, params, body}) {
        await runInTransaction(app.db, trx =>
          applyDecision(trx, user, params.id, body),
        );
        const [stored] = await findTransactions(app.db, [params.id]);
        return presentTransaction(stored);
      },
    });
  }
}
