import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {
  ACTIVITY_DAY_COUNT,
  ACTIVITY_TYPES,
} from '@aisleworks/domain/features/overview/figures.js';
import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {listDevices} from '../devices/repository.js';
import {
  countDailyActivity,
  listDayActivity,
} from '../ledger/queries/activity.js';
import {
  listValuation,
  sumStockValue,
  sumValuation,
} from '../ledger/queries/valuation.js';
import {valuationRowSchema, valuationTotalsSchema} from '../ledger/schemas.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {
  countLateRecords,
  countOrderStages,
  countShortages,
  sumQuotePipeline,
} from './figures.js';
import * as schemas from './schemas.js';

/** Each figure has its own route, so that a slow one delays no other. */
const REPORTS = {
  '/overview/orders': {
    summary: 'Count unfinished sales, purchase and work orders by stage',
    resultSchema: schemas.orderStagesSchema,
    readReport: countOrderStages,
  },
  '/overview/late': {
    summary: 'Count late orders and overdue rental units',
    resultSchema: schemas.lateCountsSchema,
    readReport: countLateRecords,
  },
  '/overview/shortages': {
    summary: 'Count the items of the planning list',
    resultSchema: schemas.shortagesSchema,
    readReport: countShortages,
  },
  '/overview/quotes': {
    summary: 'Count and total open quotes by status',
    resultSchema: schemas.quotePipelineSchema,
    readReport: sumQuotePipeline,
  },
  '/overview/stock-value': {
    summary: 'Read the current stock value of all warehouses',
    resultSchema: schemas.stockValueSchema,
    readReport: sumStockValue,
  },
  '/overview/activity': {
    summary: `Count receipts and shipments on the ${ACTIVITY_DAY_COUNT} days up to a date, by default today`,
    querystring: z.object({to: dateField.optional()}),
    resultSchema: schemas.dailyActivitySchema,
    readReport: countDailyActivity,
  },
  '/overview/transactions': {
    summary: 'List the receipts or shipments of one day',
    querystring: pageQuerySchema
      .omit({search: true})
      .extend({type: z.enum(ACTIVITY_TYPES), date: dateField}),
    resultSchema: createPageSchema(schemas.activityRowSchema),
    readReport: listDayActivity,
  },
  '/overview/devices': {
    summary: 'List signed-in devices, least recently synced first',
    querystring: pageQuerySchema,
    resultSchema: schemas.devicePageSchema,
    readReport: listDevices,
  },
  '/valuation': {
    summary:
      'List opening stock, movements and closing stock per item, for all warehouses',
    querystring: dateRangeSchema.safeExtend(pageQuerySchema.shape),
    resultSchema: createPageSchema(valuationRowSchema),
    readReport: listValuation,
  },
  '/valuation/totals': {
    summary: 'Total the stock valuation of a period',
    querystring: dateRangeSchema,
    resultSchema: valuationTotalsSchema,
    readReport: sumValuation,
  },
};

export default function registerOverviewRoutes(app) {
  const {db} = app;
  for (const [url, report] of Object.entries(REPORTS)) {
    const {
      summary,
      querystring = z.object({}),
      resultSchema,
      readReport,
    } = report;
    app.get(url, {
      config: {permission: 'manage'},
      schema: {
        summary,
        querystring: querystring.safeExtend({warehouseId: idField.optional()}),
        response: {200: resultSchema},
      },
      async handler({user, query}) {
        const scope = await loadWarehouseScope(db, user, query.warehouseId);
        return readReport(db, scope, query);
      },
    });
  }
}
