import {idField} from '@aisleworks/domain/common/fields.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  ENTITIES,
  ENTITY_COLUMNS,
} from '@aisleworks/domain/features/exchange/entities.js';
import {IMPORT_FORMATS} from '@aisleworks/domain/features/exchange/importFormats.js';
import {
  CSV_MEDIA_TYPE,
  IMPORT_CHOICES,
  importOptionsSchema,
  XLSX_MEDIA_TYPE,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {createDisconnectSignal} from '../../../createDisconnectSignal.js';
import {CSV_RESPONSE, sendCsv, sendCsvContent} from '../../../csv/sendCsv.js';
import {getProgress} from './progress.js';
import {importFile} from './service.js';
import {runWithUpload} from './uploads.js';

const MEDIA_TYPES = [CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE];
const config = {permission: 'manage'};
const params = z.object({entity: z.enum(ENTITIES)});

const createJsonField = name =>
  z
    .string()
    .transform(text => attempt(() => JSON.parse(text))[1] ?? text)
    .pipe(importOptionsSchema.shape[name])
    .optional();

const fileQuerySchema = importOptionsSchema.extend({
  warehouseId: idField.optional(),
  mapping: createJsonField('mapping').describe(
    'JSON object from column name to header, or to null to ignore the column',
  ),
  fixedValues: createJsonField('fixedValues').describe(
    'JSON object from column name to its value in every row',
  ),
});

const querySchema = fileQuerySchema.extend({
  dryRun: z.stringbool().optional(),
  partial: z
    .stringbool()
    .optional()
    .describe('Imports the valid records and lists the others in refusedRows'),
  includeLayout: z
    .stringbool()
    .optional()
    .describe(
      'Adds the headers, the mapping and the first rows as they will be stored',
    ),
  progressId: idField
    .optional()
    .describe('A new UUID for GET /imports/progress/{id}'),
});

const rowReasonsSchema = z.array(z.object({row: z.int(), reason: z.string()}));

const resultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  createdCustomerCount: z.int().optional(),
  imageRowCount: z.int().optional(),
  warehouse: z.object({id: idField, name: z.string()}).optional(),
  stockValue: z.number().optional(),
  stockValueChange: z.number().optional(),
  orderTotal: z.number().optional(),
  orders: z
    .array(
      z.object({
        row: z.int(),
        number: z.string(),
        partnerName: z.string(),
        lineCount: z.int(),
        total: z.number(),
        fileTotal: z.number().optional(),
      }),
    )
    .optional(),
  skippedRows: rowReasonsSchema,
  refusedRows: rowReasonsSchema.optional(),
  warnings: z.array(
    z.object({row: z.int(), warning: z.string(), rowCount: z.int()}),
  ),
  questions: z.array(z.enum(Object.keys(IMPORT_CHOICES))),
  ignoredColumns: z.array(z.string()),
  sheet: z.string().optional(),
  ignoredSheets: z.array(z.string()).optional(),
  format: z.enum(Object.keys(IMPORT_FORMATS)).nullable(),
  layout: z
    .looseObject({
      headerRow: z.int(),
      headers: z.array(z.object({name: z.string(), sample: z.string()})),
      mapping: z.record(z.string(), z.string()),
    })
    .optional(),
  sampleRows: z.array(z.looseObject({rowNumber: z.int()})).optional(),
});

function createUploadOptions(schema) {
  return {
    config,
    bodyLimit: MAX_IMPORT_BYTES,
    schema: {
      consumes: MEDIA_TYPES,
      params,
      body: z.unknown().meta({type: 'string', format: 'binary'}),
      ...schema,
    },
  };
}

function importUpload(request, reply, forcedOptions) {
  const {progressId, warehouseId, ...options} = request.query;
  const user = {
    ...request.user,
    warehouseId: resolveWarehouseId(request.user, warehouseId),
  };
  return runWithUpload(request, reply, path =>
    importFile(
      request.server,
      user,
      {
        ...request.params,
        ...request.body,
        path,
        options: {...options, ...forcedOptions},
        progressId,
      },
      createDisconnectSignal(reply),
    ),
  );
}

export default function registerImportRoutes(app) {
  app.removeAllContentTypeParsers();
  for (const mediaType of MEDIA_TYPES) {
    // `runWithUpload` reads the body.
    app.addContentTypeParser(mediaType, async () => ({mediaType}));
  }

  app.post(
    '/imports/:entity',
    createUploadOptions({
      summary: 'Import a CSV or XLSX file, by default all or nothing',
      querystring: querySchema,
      response: {200: resultSchema},
    }),
    (request, reply) => importUpload(request, reply),
  );

  app.post(
    '/imports/:entity/refused-rows',
    createUploadOptions({
      summary:
        'Download the rows of a file that a partial import refuses, with their reasons',
      querystring: fileQuerySchema,
      response: CSV_RESPONSE,
    }),
    async (request, reply) => {
      const {refusedFile} = await importUpload(request, reply, {
        dryRun: true,
        partial: true,
        includeRefusedFile: true,
      });
      return sendCsvContent(
        reply,
        `${request.params.entity}-refused.csv`,
        refusedFile,
      );
    },
  );

  app.get(
    '/imports/:entity/template',
    {
      config,
      schema: {
        summary: 'Download an empty file with the columns of an import',
        params,
        response: CSV_RESPONSE,
      },
    },
    ({params: {entity}}, reply) =>
      sendCsv(reply, {
        fileName: `${entity}-template.csv`,
        columns: Object.keys(ENTITY_COLUMNS[entity]),
        rows: [],
      }),
  );

  app.get(
    '/imports/progress/:id',
    {
      config,
      schema: {
        summary: 'Read the progress of a running import',
        params: z.object({id: idField}),
        response: {
          200: z.object({
            phase: z.enum(['checking', 'saving']).nullable(),
            percent: z.int(),
          }),
        },
      },
    },
    request => getProgress(app.db, request.params.id),
  );
}
