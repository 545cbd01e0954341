import {createError} from '@aisleworks/domain/errors.js';
import {
  idField,
  makeOptional,
  nameField,
  timestampField,
} from '@aisleworks/domain/fields.js';
import {hasPermission, resolveWarehouseId} from '@aisleworks/domain/roles.js';
import {parseStockTransaction} from '@aisleworks/domain/stock/transactionTypes.js';
import {z} from 'zod';
import {
  createPageSchema,
  fetchPage,
  pageQuerySchema,
} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {
  createUserNameLookup,
  readRow,
  selectColumns,
} from '../../records/rows.js';

const DISCARD_TABLE = {
  table: 'discarded_stock_txns',
  columns: ['id', 'warehouseId', 'userId', 'payload', 'error', 'discardedAt'],
  columnTypes: {payload: 'json', discardedAt: 'timestamp'},
  lookups: {
    userName: createUserNameLookup('userId'),
    reviewedByName: createUserNameLookup('reviewedById'),
  },
};

const discardSchema = z.looseObject({
  id: idField,
  type: z.string(),
  error: z.string().nullable(),
  userName: z.string(),
  discardedAt: timestampField,
  reviewedByName: z.string().nullable(),
});

function presentDiscard(row) {
  const {payload, ...discard} = readRow(row, DISCARD_TABLE.columnTypes);
  return {...payload, ...discard};
}

export default function registerDiscardRoutes(app) {
  const {db} = app;

  app.post('/discarded-stock-txns', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Record a discarded stock transaction, idempotently on its id',
      description:
        'The body is the stock transaction, plus the `error` that it was rejected with.',
      body: z.looseObject({
        id: idField,
        error: makeOptional(z.string().max(4000)),
        authorName: makeOptional(nameField),
      }),
      response: {200: idParamsSchema, 201: idParamsSchema},
    },
    async handler({user, body}, reply) {
      const transaction = parseStockTransaction(body);
      // A user who was moved to another warehouse must still be able to report earlier work.
      const warehouseId =
        (hasPermission(user, 'manage') && transaction.warehouseId) ||
        user.warehouseId;
      const isRecorded = await db(DISCARD_TABLE.table)
        .where({id: body.id})
        .first('id');
      await db(DISCARD_TABLE.table)
        .insert({
          id: body.id,
          warehouseId,
          userId: user.id,
          payload: JSON.stringify({
            ...transaction,
            authorName: body.authorName,
          }),
          error: body.error,
          discardedAt: new Date(),
        })
        .onConflict('id')
        .merge(['id']);
      reply.code(isRecorded ? 200 : 201);
      return {id: body.id};
    },
  });

  app.get('/discarded-stock-txns', {
    config: {permission: 'manage'},
    schema: {
      summary: 'List discarded stock transactions',
      querystring: pageQuerySchema.extend({
        warehouseId: idField.optional(),
        reviewed: z.stringbool().optional(),
      }),
      response: {200: createPageSchema(discardSchema)},
    },
    async handler({user, query: {warehouseId, reviewed, ...pageQuery}}) {
      const query = selectColumns(db, DISCARD_TABLE).where({
        warehouseId: resolveWarehouseId(user, warehouseId),
      });
      if (reviewed !== undefined) {
        query[reviewed ? 'whereNotNull' : 'whereNull']('reviewedById');
      }
      const page = await fetchPage(
        query,
        {columns: ['discardedAt', 'id'], direction: 'desc'},
        pageQuery,
      );
      return {...page, data: page.data.map(presentDiscard)};
    },
  });

  app.post('/discarded-stock-txns/:id/review', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Mark a discarded stock transaction as reviewed',
      params: idParamsSchema,
      response: {200: discardSchema},
    },
    async handler({user, params: {id}}) {
      await db(DISCARD_TABLE.table)
        .where({id, reviewedById: null})
        .update({reviewedById: user.id});
      const row = await selectColumns(db, DISCARD_TABLE).where({id}).first();
      if (!row) {
        throw createError('NOT_FOUND', {label: 'discarded action'});
      }
      return presentDiscard(row);
    },
  });
}
