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
  importOptionsSchema,
  XLSX_MEDIA_TYPE,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {CSV_RESPONSE, sendCsv} from '../../../csv/sendCsv.js';
import {getProgress, runWithProgress} from './progress.js';
import {importFile} from './service.js';

const MEDIA_TYPES = [CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE];
const config = {permission: 'manage'};
const params = z.object({entity: z.enum(ENTITIES)});

const querySchema = importOptionsSchema.extend({
  dryRun: z.stringbool().optional(),
  warehouseId: idField.optional(),
  mapping: z
    .string()
    .transform(text => attempt(() => JSON.parse(text))[1] ?? text)
    .pipe(importOptionsSchema.shape.mapping)
    .optional()
    .describe(
      'JSON object from column name to header, or to null to ignore the column',
    ),
  includeLayout: z
    .stringbool()
    .optional()
    .describe(
      'Adds the headers, the mapping and the first rows as they were read',
    ),
  progressId: idField
    .optional()
    .describe('A new UUID for GET /imports/progress/{id}'),
});

const resultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  createdCustomerCount: z.int().optional(),
  imageRowCount: z.int().optional(),
  skippedRows: z.array(z.object({row: z.int(), reason: z.string()})),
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

export default function registerImportRoutes(app) {
  app.removeAllContentTypeParsers();
  for (const mediaType of MEDIA_TYPES) {
    app.addContentTypeParser(
      mediaType,
      {parseAs: 'buffer'},
      async (request, content) => ({mediaType, content}),
    );
  }

  app.post(
    '/imports/:entity',
    {
      config,
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Import a CSV or XLSX file, all or nothing',
        consumes: MEDIA_TYPES,
        params,
        querystring: querySchema,
        body: z.unknown().meta({type: 'string', format: 'binary'}),
        response: {200: resultSchema},
      },
    },
    request => {
      const {progressId, warehouseId, ...options} = request.query;
      const user = {
        ...request.user,
        warehouseId: resolveWarehouseId(request.user, warehouseId),
      };
      const runImport = onProgress =>
        importFile(app.db, user, {
          content: Buffer.alloc(0),
          ...request.params,
          ...request.body,
          options,
          onProgress,
        });
      return progressId
        ? runWithProgress(app.db, progressId, runImport)
        : runImport();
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
