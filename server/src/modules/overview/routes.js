import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {ACTIVITY_DAY_COUNT} from '@aisleworks/domain/features/overview/figures.js';
import {z} from 'zod';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {DEVICE_LIST} from '../devices/repository.js';
import {sumValuation, VALUATION_LIST} from '../journal/valuation.js';
import {
  countDailyActivity,
  DAY_ACTIVITY_LIST,
} from '../ledger/queries/activity.js';
import {sumStockValue} from '../ledger/queries/valuation.js';
import {valuationTotalsSchema} from '../ledger/schemas.js';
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
    permission: 'viewPurchasing',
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

  '/valuation/totals': {
    summary: 'Total the stock valuation of a period',
    querystring: dateRangeSchema,
    resultSchema: valuationTotalsSchema,
    readReport: sumValuation,
  },
};

const LISTS = {
  '/overview/transactions': {
    ...DAY_ACTIVITY_LIST,
    recordSchema: schemas.activityRowSchema,
  },
  '/overview/devices': DEVICE_LIST,
  '/valuation': VALUATION_LIST,
};

export default function registerOverviewRoutes(app) {
  const {db} = app;
  for (const [url, list] of Object.entries(LISTS)) {
    app.get(url, defineWarehouseListRoute(db, {...list, permission: 'audit'}));
  }

  for (const [url, report] of Object.entries(REPORTS)) {
    const {
      summary,
      querystring = z.object({}),
      resultSchema,
      readReport,
      permission = 'audit',
    } = report;
    app.get(url, {
      config: {permission},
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
