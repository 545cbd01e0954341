import {idField} from '@aisleworks/domain/common/fields.js';
import {
  countPlanningRows,
  draftRequestSchema,
} from '@aisleworks/domain/features/planning/shortfall.js';
import {runInSnapshot} from '../../database/transactions.js';
import {defineListRoute} from '../../records/listRoute.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {draftSuggestions} from './drafts.js';
import {PLANNING_FILTERS} from './itemFilters.js';
import {
  countsSchema,
  demandSchema,
  draftResultSchema,
  requirementRowSchema,
  shortfallRowSchema,
  transferResultSchema,
} from './schemas.js';
import {
  readDemandPage,
  readRequirementPage,
  readShortfallPage,
  REQUIREMENT_SORTS,
  SHORTFALL_SORTS,
} from './service.js';
import {refreshShortItems} from './shortItems.js';
import {orderSuggestedTransfers} from './transfers.js';

const config = {permission: 'purchase'};
const scopeShape = {warehouseId: idField.optional()};

export default function registerPlanningRoutes(app) {
  const {db} = app;

  async function loadRefreshedScope(user, {warehouseId}) {
    const scope = await loadWarehouseScope(db, user, warehouseId);
    await refreshShortItems(db, scope);
    return scope;
  }

  async function runInScope(user, input, work) {
    const scope = await loadRefreshedScope(user, input);
    return runInSnapshot(db, trx => work(trx, scope));
  }

  function addListRoute(url, {sorts, readPage, ...options}) {
    const loadPage = (user, query) =>
      runInScope(user, query, (trx, scope) => readPage(trx, scope, query));
    app.get(
      url,
      defineListRoute({
        ...config,
        ...options,
        queryShape: {
          ...scopeShape,
          ...PLANNING_FILTERS.filterShape,
          supplyType: draftRequestSchema.shape.supplyType,
        },
        sortNames: Object.keys(sorts),
        pageShape: {counts: countsSchema},
        loadPage,
        async loadTotals(user, query) {
          const {counts} = await loadPage(user, {...query, limit: 1});
          return {count: countPlanningRows(counts, query.supplyType)};
        },
      }),
    );
  }

  addListRoute('/planning', {
    summary: 'List the items whose projected stock is below the reorder point',
    recordSchema: shortfallRowSchema,
    sorts: SHORTFALL_SORTS,
    readPage: readShortfallPage,
  });
  addListRoute('/planning/requirements', {
    summary: 'List the components that are short, through all BOM levels',
    recordSchema: requirementRowSchema,
    sorts: REQUIREMENT_SORTS,
    readPage: readRequirementPage,
    // Each page explodes every BOM.
    exportPageSize: 10_000,
  });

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

  app.post('/planning/transfers', {
    config,
    schema: {
      summary:
        'Create the suggested transfer orders from warehouses with a surplus',
      body: draftRequestSchema.omit({supplierId: true}).extend(scopeShape),
      response: {200: transferResultSchema},
    },
    handler: async ({user, body}) =>
      orderSuggestedTransfers(
        db,
        user,
        await loadRefreshedScope(user, body),
        body,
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
