import {createError, defineErrors} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {
  MAX_SAVED_VIEW_COUNT,
  savedViewSchema,
} from '@aisleworks/domain/features/views/savedViews.js';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';
import {createPageSchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {readRow} from '../../records/rows.js';

const createViewError = defineErrors({
  TOO_MANY_VIEWS: [
    409,
    'A list holds {{maxCount}} saved views. Delete one first.',
  ],
});

const storedViewSchema = savedViewSchema.extend({id: idField});

export default function registerSavedViewRoutes(app) {
  const {db} = app;
  const config = {permission: 'lookup'};

  async function listViews(user, where) {
    const rows = await db('saved_views')
      .where({...where, userId: user.id})
      .orderBy('name')
      .select('id', 'screen', 'name', 'params');
    return rows.map(row => readRow(row, {params: 'json'}));
  }

  app.get('/saved-views', {
    config,
    schema: {
      summary: 'List the caller’s saved views of one list',
      querystring: savedViewSchema.pick({screen: true}),
      response: {200: createPageSchema(storedViewSchema)},
    },
    handler: async ({user, query}) => ({
      data: await listViews(user, query),
      nextCursor: null,
    }),
  });

  app.post('/saved-views', {
    config,
    schema: {
      summary: 'Save a view, replacing the one of the same name',
      body: savedViewSchema,
      response: {201: storedViewSchema},
    },
    async handler({user, body: {screen, name, params}}, reply) {
      const otherIds = await db('saved_views')
        .where({userId: user.id, screen})
        .whereNot({name})
        .pluck('id');
      if (otherIds.length >= MAX_SAVED_VIEW_COUNT) {
        throw createViewError('TOO_MANY_VIEWS', {
          maxCount: MAX_SAVED_VIEW_COUNT,
        });
      }

      await db('saved_views')
        .insert({
          id: createUuid(),
          userId: user.id,
          screen,
          name,
          params: JSON.stringify(params),
        })
        .onConflict()
        .merge(['name', 'params']);
      const [view] = await listViews(user, {screen, name});
      return reply.code(201).send(view);
    },
  });

  app.delete('/saved-views/:id', {
    config,
    schema: {
      summary: 'Delete one of the caller’s saved views',
      params: idParamsSchema,
      response: {204: z.null()},
    },
    async handler({user, params}, reply) {
      if (
        !(await db('saved_views')
          .where({...params, userId: user.id})
          .delete())
      ) {
        throw createError('NOT_FOUND', {label: 'view'});
      }
      return reply.code(204).send();
    },
  });
}
