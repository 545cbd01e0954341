import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {getHiddenFields} from '@aisleworks/domain/records.js';
import {z} from 'zod';
import {
  assertWorkbookSize,
  EXPORT_QUERY_SHAPE,
  exportList,
} from './exportList.js';
import {createPageSchema, generatePages, pageQuerySchema} from './paging.js';
import {loadTimeZone} from './timeZone.js';

function createSortField(sortNames) {
  return z
    .enum(sortNames.flatMap(name => [name, `-${name}`]))
    .transform(sort => ({
      name: sort.replace('-', ''),
      direction: sort[0] === '-' ? 'desc' : 'asc',
    }))
    .optional()
    .describe(
      'A leading minus sorts in descending order. Empty values come last.',
    );
}

/**
 * Returns the options of a GET route that answers with one page, or with a file of all pages.
 *
 * - `loadPage(user, query)` returns `{data, nextCursor}`. `query` holds `queryShape`'s values, `limit`,
 *   `cursor`, `search`, and `sort` as `{name, direction}` for one of `sortNames`.
 * - `loadTotals(user, query)` returns `count` and any sums over all matching records. A sum is named
 *   after its field, and is therefore hidden from the same roles.
 * - `pageShape` declares a page's fields besides `data` and `nextCursor`.
 * - `checkQuery(query)` may refuse a combination of values, before a file starts to stream.
 */
export function defineListRoute({
  summary,
  permission,
  queryShape,
  sortNames = [],
  recordSchema,
  pageShape,
  loadPage,
  loadTotals,
  checkQuery,
  exportPageSize,
}) {
  return {
    config: {permission},
    schema: {
      summary,
      querystring: pageQuerySchema.extend({
        ...queryShape,
        ...(sortNames.length > 0 && {sort: createSortField(sortNames)}),
        totals: z
          .stringbool()
          .optional()
          .describe(
            'Adds `totals`: the count and sums of all matching records.',
          ),
        ...EXPORT_QUERY_SHAPE,
      }),
      response: {
        200: createPageSchema(recordSchema).extend({
          ...pageShape,
          totals: z.record(z.string(), z.number()).optional(),
        }),
      },
    },
    async handler({user, query, server}, reply) {
      checkQuery?.(query);
      // The order of the records would reveal a hidden field.
      if (query.sort && getHiddenFields(user).includes(query.sort.name)) {
        throw createError('FORBIDDEN');
      }
      if (query.format === 'xlsx') {
        assertWorkbookSize((await loadTotals(user, query)).count);
      }
      if (query.format) {
        return exportList(reply, {
          ...query,
          timeZone: await loadTimeZone(server.db, user, query.warehouseId),
          pages: generatePages(
            ({limit, cursor}) => loadPage(user, {...query, limit, cursor}),
            exportPageSize,
          ),
        });
      }

      const [page, totals] = await Promise.all([
        loadPage(user, query),
        query.totals ? loadTotals(user, query) : undefined,
      ]);
      return {...page, totals};
    },
  };
}

/**
 * `defineListRoute` for rows of one warehouse. `listRows(db, filters)` and `sumRows(db, filters)` receive
 * the query's values with the warehouse's `warehouseId`, `timeZone` and `today`.
 */
export function defineWarehouseListRoute(
  db,
  {queryShape, listRows, sumRows, ...options},
) {
  const createLoader = readRows => async (user, query) => {
    const warehouseId = resolveWarehouseId(user, query.warehouseId);
    const timeZone = await loadTimeZone(db, user, warehouseId);
    const today = getDateInZone(Date.now(), timeZone);
    return readRows(db, {...query, warehouseId, timeZone, today});
  };
  return defineListRoute({
    ...options,
    queryShape: {...queryShape, warehouseId: idField.optional()},
    loadPage: createLoader(listRows),
    loadTotals: createLoader(sumRows),
  });
}
