import {idField} from '@aisleworks/domain/common/fields.js';
import {draftRequestSchema} from '@aisleworks/domain/features/planning/shortfall.js';
import {runInSnapshot} from '../../database/connection.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {draftSuggestions} from './drafts.js';
import {
  countsSchema,
  demandSchema,
  draftResultSchema,
  requirementRowSchema,
  shortfallRowSchema,
} from './schemas.js';
import {
  readDemandPage,
  readRequirementPage,
  readShortfallPage,
} from './service.js';
import {refreshShortItems} from './shortItems.js';

const config = {permission: 'manage'};
const scopeShape = {warehouseId: idField.optional()};

export default function registerPlanningRoutes(app) {
  const {db} = app;

  async function runInScope(user, input, work) {
    const scope = await loadWarehouseScope(db, user, input.warehouseId);
    await refreshShortItems(db, scope);
    return runInSnapshot(db, trx => work(trx, scope));
  }

  function addListRoute(url, summary, rowSchema, readPage) {
    app.get(url, {
      config,
      schema: {
        summary,
        querystring: pageQuerySchema.extend({
          ...scopeShape,
          supplyType: draftRequestSchema.shape.supplyType,
        }),
        response: {
          200: createPageSchema(rowSchema).extend({counts: countsSchema}),
        },
      },
      handler: ({user, query}) =>
        runInScope(user, query, (trx, scope) => readPage(trx, scope, query)),
    });
  }

  addListRoute(
    '/planning',
    'List the items whose projected stock is below the reorder point',
    shortfallRowSchema,
    readShortfallPage,
  );
  addListRoute(
    '/planning/requirements',
    'List the components that are short, through all BOM levels',
    requirementRowSchema,
    readRequirementPage,
  );

  app.get('/planning/requirements/:id/demands', {
    config,
    schema: {
      summary:
        'List the work orders and suggestions that need one short component',
      params: idParamsSchema,
      querystring: pageQuerySchema.extend(scopeShape),
      response: {200: createPageSchema(demandSchema)},
    },
    handler: ({user, params, query}) =>
      runInScope(user, query, (trx, scope) =>
        readDemandPage(trx, scope, params.id, query),
      ),
  });

  app.post('/planning/drafts', {
    config,
    schema: {
      summary:
        'Draft the suggested purchase and work orders; a repeat adds nothing',
      body: draftRequestSchema.extend(scopeShape),
      response: {200: draftResultSchema},
    },
    handler: ({user, body}) =>
      runInScope(user, body, (trx, scope) =>
        draftSuggestions(trx, user, scope, body),
      ),
  });
}
