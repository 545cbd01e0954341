import {DomainError} from '@aisleworks/domain/common/errors.js';
import {MAX_BATCH_SIZE} from '@aisleworks/domain/common/limits.js';
import {checkpointIdsField} from '@aisleworks/domain/features/recovery/recovery.js';
import {
  normalizeLines,
  parseSubmittedTransaction,
  stockTransactionSchema,
} from '@aisleworks/domain/transactions.js';
import {z} from 'zod';
import {createCheckpointGuard} from './acknowledgements/checkpoints.js';
import {issueAcknowledgements} from './acknowledgements/issueAcknowledgements.js';
import {createPostingQueue} from './posting/postingQueue.js';
import {createFailure} from './posting/postStockTransactions.js';
import {presentTransaction} from './queries/transactions.js';
import {resultSchema, storedTransactionSchema} from './schemas.js';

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
    return {transaction: parseSubmittedTransaction(input)};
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
  const assertCheckpoint = createCheckpointGuard(app.floorDb);

  app.post('/stock-txns', {
    config: {permission: 'lookup', failsOnStall: true, limitsItself: true},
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
    // The handler parses the body, because a schema cannot tell which top-level fields are a line's.
    validatorCompiler: () => () => true,
    async handler({user, body}, reply) {
      const [{status, error, storedTransaction}] = await postBatch({
        user,
        requests: [{transaction: parseSubmittedTransaction(body ?? {})}],
      });
      if (error) {
        throw error;
      }
      reply.code(status);
      return presentTransaction(storedTransaction);
    },
  });

  app.post('/stock-txns/batch', {
    config: {
      permission: 'lookup',
      acceptsOutdatedApps: true,
      failsOnStall: true,
      limitsItself: true,
    },
    schema: {
      summary: 'Post stock transactions in order',
      body: z.object({
        transactions: z
          .array(z.unknown())
          .max(
            MAX_BATCH_SIZE,
            `Send at most ${MAX_BATCH_SIZE} transactions per batch.`,
          ),
        checkpointIds: checkpointIdsField,
      }),
      response: {200: z.object({results: z.array(resultSchema)})},
    },
    async handler({user, body}) {
      await assertCheckpoint(body.checkpointIds);
      const requests = body.transactions.map(parseRequest);
      const results = await postBatch({user, requests});
      const acknowledgements =
        body.checkpointIds &&
        (await issueAcknowledgements(
          app.floorDb,
          user,
          results.flatMap(result => result.storedTransaction ?? []),
        ));
      return {
        results: results.map(({status, error, storedTransaction}, index) => ({
          id: requests[index].transaction.id ?? null,
          status,
          ...error?.toJSON(),
          acknowledgement: acknowledgements?.get(storedTransaction?.id),
        })),
      };
    },
  });
}
