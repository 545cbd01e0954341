import {
  codeField,
  idField,
  makeOptional,
  nameField,
  noteField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  normalizeLines,
  TRANSACTION_TYPES,
} from '@aisleworks/domain/transactions.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {createPageSchema, pageQuerySchema} from '../../../records/paging.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {listDiscards, recordDiscard, reviewDiscard} from './service.js';

/** Returns an object schema that drops each invalid field of `shape` instead of failing. */
function createLenientSchema(shape) {
  return z.object(mapValues(shape, field => field.optional().catch(undefined)));
}

// A transaction may have been rejected for being invalid, and its report must still be accepted.
const reportSchema = createLenientSchema({
  warehouseId: idField,
  createdAt: timestampField,
  refType: codeField,
  refId: idField,
  reason: noteField,
  authorName: nameField,
  palletCode: codeField,
  fromBinId: idField,
  toBinId: idField,
  lines: z.array(
    createLenientSchema({
      itemId: idField,
      binId: idField,
      fromBinId: idField,
      toBinId: idField,
      lotOrSerial: codeField,
      palletCode: codeField,
      toPalletCode: codeField,
      qty: z.number(),
      expectedQty: z.number(),
      countedQty: z.number(),
    }).refine(line => (line.qty ?? line.countedQty) !== undefined),
  ),
}).extend({
  id: idField,
  type: z.enum(TRANSACTION_TYPES),
  error: makeOptional(z.string().max(4000)),
});

const discardSchema = reportSchema.extend({
  refNumber: z.string().nullable(),
  userId: idField,
  userName: z.string(),
  discardedAt: timestampField,
  reviewedById: idField.nullable(),
  reviewedByName: z.string().nullable(),
});

const acknowledgementSchema = idParamsSchema.extend({isPosted: z.boolean()});

export default function registerDiscardRoutes(app) {
  const {db} = app;

  app.post('/discarded-stock-txns', {
    config: {
      permission: 'lookup',
      acceptsOutdatedApps: true,
      acceptsRevokedBadges: true,
    },
    schema: {
      summary: 'Record a discarded stock transaction, idempotently on its id',
      description:
        'The body is the stock transaction, plus the `error` that it was rejected with.',
      body: z.preprocess(
        input => ({
          ...normalizeLines(input),
          transaction: normalizeLines(input),
        }),
        reportSchema.extend({
          isReplaced: z.boolean().optional().catch(undefined),

          transaction: z.unknown().optional(),
        }),
      ),
      response: {200: acknowledgementSchema, 201: acknowledgementSchema},
    },
    async handler({user, body}, reply) {
      const {isNew, isPosted} = await runInTransaction(db, trx =>
        recordDiscard(trx, user, body),
      );
      reply.code(isNew ? 201 : 200);
      return {id: body.id, isPosted};
    },
  });

  app.get('/discarded-stock-txns', {
    config: {permission: 'audit'},
    schema: {
      summary: 'List discarded stock transactions',
      querystring: pageQuerySchema.extend({
        warehouseId: idField.optional(),
        reviewed: z.stringbool().optional(),
      }),
      response: {200: createPageSchema(discardSchema)},
    },
    handler: async ({user, query}) =>
      listDiscards(db, {
        ...query,
        warehouseId: resolveWarehouseId(user, query.warehouseId),
      }),
  });

  app.post('/discarded-stock-txns/:id/review', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Mark a discarded stock transaction as reviewed',
      params: idParamsSchema,
      response: {200: discardSchema},
    },
    handler: ({user, params}) =>
      runInTransaction(db, trx => reviewDiscard(trx, user, params.id)),
  });
}
