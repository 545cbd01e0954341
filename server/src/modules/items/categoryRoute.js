import {z} from 'zod';
import {
  createPageSchema,
  fetchPage,
  pageQuerySchema,
} from '../../records/paging.js';
import {applySearch} from '../../records/search.js';

export function registerCategoryRoute(app) {
  app.get('/item-categories', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'List the categories of active items',
      querystring: pageQuerySchema,
      response: {
        200: createPageSchema(z.object({id: z.string(), name: z.string()})),
      },
    },
    handler: ({query}) =>
      fetchPage(
        app
          .db('items')
          .distinct({id: 'category', name: 'category'})
          .where({deleted: false})
          .whereNotNull('category')
          .modify(applySearch, ['category'], query.search),
        {columns: ['category']},
        query,
      ),
  });
}
