import {getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {
  createRecordSchema,
  dateField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {
  ACCURACY_PERIODS,
  accuracyRecord,
  listPeriodStarts,
  summarizeAccuracy,
} from '@aisleworks/domain/features/counts/accuracy.js';
import {
  COUNT_PROGRAMME_STATUSES,
  countProgrammeInputSchema,
} from '@aisleworks/domain/features/counts/countProgrammes.js';
import {COUNT_CLASSES} from '@aisleworks/domain/features/counts/itemClasses.js';
import {z} from 'zod';
import {runInSnapshot} from '../../database/transactions.js';
import {createEnumFilter, defineFilters} from '../../records/filters.js';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {sumCountResults} from '../ledger/queries/countFigures.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {classifyWarehouse, summarizeClasses} from './classification.js';
import {ITEM_CLASS_LIST} from './itemClassList.js';
import {
  closeProgramme,
  presentProgrammes,
  startProgramme,
  updateProgramme,
} from './programmes.js';
import {countProgrammeRepository} from './repository.js';

const scopeSchema = z.object({warehouseId: idField.optional()});

const classSummarySchema = z.object({
  data: z.array(
    z.object({
      countClass: z.enum(COUNT_CLASSES),
      itemCount: z.int(),
      binCount: z.int(),
      movedValue: z.number().optional(),
    }),
  ),
});

async function readAccuracy(db, {warehouseId, timeZone, today}, period) {
  const startDates = listPeriodStarts(today, period);
  const rows = await runInSnapshot(db, trx =>
    sumCountResults(
      trx,
      warehouseId,
      startDates.map(date => getStartOfDay(date, timeZone)),
    ),
  );
  return {
    data: startDates.map((startDate, index) => ({
      startDate,
      ...summarizeAccuracy(rows.filter(row => row.periodIndex === index)),
    })),
    totals: summarizeAccuracy(rows),
  };
}

export default function registerCountRoutes(app) {
  const {db} = app;
  const config = {permission: 'supervise'};
  const loadScope = ({user, query}) =>
    loadWarehouseScope(db, user, query.warehouseId);

  registerRecordRoutes(app, {
    path: '/count-programmes',
    repository: countProgrammeRepository,
    readPermission: config.permission,
    writePermission: config.permission,
    inputSchema: countProgrammeInputSchema,
    recordSchema: createRecordSchema(countProgrammeInputSchema, {
      status: z.enum(COUNT_PROGRAMME_STATUSES),
      startedAt: timestampField,
      binCount: z.int(),
      countedBinCount: z.int(),
    }),
    ...defineFilters({status: createEnumFilter(COUNT_PROGRAMME_STATUSES)}),
    presentRecords: presentProgrammes,
    createRecord: startProgramme,
    updateRecord: updateProgramme,
    actions: {close: {run: closeProgramme}},
  });

  app.get('/item-classes', defineWarehouseListRoute(db, ITEM_CLASS_LIST));

  app.get('/count-classes', {
    config,
    schema: {
      summary: 'Count the items and bins of each class',
      querystring: scopeSchema,
      response: {200: classSummarySchema},
    },
    handler: async request => summarizeClasses(db, await loadScope(request)),
  });

  app.post('/count-classes/refresh', {
    config,
    schema: {
      summary: 'Class the items and bins now, ahead of the daily run',
      querystring: scopeSchema,
      response: {200: classSummarySchema},
    },
    async handler(request) {
      const scope = await loadScope(request);
      await classifyWarehouse(db, scope);
      return summarizeClasses(db, scope);
    },
  });

  app.get('/count-accuracy', {
    config,
    schema: {
      summary: 'Report count accuracy and shrinkage for 12 weeks or months',
      querystring: scopeSchema.extend({
        period: z.enum(ACCURACY_PERIODS).default('week'),
      }),
      response: {
        200: z.object({
          data: z.array(
            accuracyRecord.inputSchema.extend({startDate: dateField}),
          ),
          totals: accuracyRecord.inputSchema,
        }),
      },
    },
    handler: async request =>
      readAccuracy(db, await loadScope(request), request.query.period),
  });
}
