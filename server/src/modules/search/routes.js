import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {loadModuleExports} from '../../loadModules.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {MAX_CANDIDATE_COUNT, searchRecords} from './service.js';

export default async function registerSearchRoutes(app) {
  // Each module's `search.js` exports a source (records/searchSource.js), or a list of them.
  const sources = await loadModuleExports('search.js');

  app.get('/search', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Find records of every kind that the caller may read',
      description:
        'Returns up to `limit` results per kind, ordered by `rank`: 0 for an exact match, 1 for a prefix and 2 for any other.',
      querystring: z.object({
        search: pageQuerySchema.shape.search,
        limit: z.coerce
          .number()
          .int()
          .min(1)
          .max(MAX_CANDIDATE_COUNT)
          .default(5),
      }),
      response: {
        200: createPageSchema(
          z.object({
            kind: z.enum(uniq(sources.map(source => source.kind))),
            rank: z.int(),
            matchedText: z.string().nullable(),
            record: z.looseObject({id: z.string()}),
          }),
        ),
      },
    },
    handler: async ({user, query}) => ({
      data: query.search
        ? await searchRecords(app.db, user, sources, query)
        : [],
      nextCursor: null,
    }),
  });
}
