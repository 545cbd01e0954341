import {idField} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import {runInSnapshot} from '../../database/transactions.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {loadWarehouseScope} from './scope.js';

/**
 * Returns the options of a GET route that reports on the record `:id` of `repository` in one warehouse.
 * `readReport(trx, {user, scope, record, query})` reads from one snapshot.
 */
export function defineScopedRoute({
  summary,
  permission,
  repository,
  queryShape,
  responseSchema,
  readReport,
}) {
  return {
    config: {permission},
    schema: {
      summary,
      params: idParamsSchema,
      querystring: z.object({warehouseId: idField.optional(), ...queryShape}),
      response: {200: responseSchema},
    },
    handler: ({user, params, query, server}) =>
      runInSnapshot(server.db, async trx =>
        readReport(trx, {
          user,
          query,
          scope: await loadWarehouseScope(trx, user, query.warehouseId),
          record: await repository.getById(trx, params.id),
        }),
      ),
  };
}
