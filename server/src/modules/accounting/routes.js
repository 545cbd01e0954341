import {createError} from '@aisleworks/domain/common/errors.js';
import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {
  createExportInputSchema,
  EXPORT_FAMILIES,
  EXPORT_FORMATS,
  exportStatementSchema,
  getFileColumns,
} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {z} from 'zod';
import {escapedTextsSchema} from '../../csv/formulaEscaping.js';
import {CSV_RESPONSE, sendCsv} from '../../csv/sendCsv.js';
import {createEnumFilter, defineFilters} from '../../records/filters.js';
import {createPageSchema} from '../../records/paging.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {accountingExportRepository} from './repository.js';
import {generateExportRows, recordExport, summarizePending} from './service.js';

const PATH = '/accounting-exports';
const config = {permission: 'account'};
const ID_SHAPE = {id: idField.optional()};

const summarySchema = z.object({
  documentCount: z.int(),
  total: z
    .number()
    .describe(
      'Before tax, less credits. For the journal, the change of inventory.',
    ),
  from: dateField.nullable(),
  to: dateField.nullable(),
});

const exportSchema = createRecordSchema(exportStatementSchema, {
  ...summarySchema.pick({documentCount: true, total: true}).shape,
  format: z.enum(Object.keys(EXPORT_FORMATS)).nullable(),
  files: z.array(
    summarySchema.extend({
      part: z.int(),
      isCreditFile: z.boolean(),
      hasTax: z.boolean(),
    }),
  ),
  escapedTexts: escapedTextsSchema,
  userName: z.string(),
});

const pendingSchema = summarySchema.extend({
  family: z.enum(EXPORT_FAMILIES),
  needsStatement: z
    .boolean()
    .describe('An earlier release may have exported some of these.'),
  lastOptions: z.looseObject({format: z.string()}).nullable(),
});

export default function registerAccountingExportRoutes(app) {
  const {db} = app;
  registerRecordRoutes(app, {
    path: PATH,
    repository: accountingExportRepository,
    readPermission: config.permission,
    recordSchema: exportSchema,
    ...defineFilters({family: createEnumFilter(EXPORT_FAMILIES)}),
  });

  for (const [suffix, summary, body] of [
    [
      '',
      'Export the documents of a format’s family that are not exported yet',
      createExportInputSchema(ID_SHAPE),
    ],
    [
      '/statements',
      'State that the accounting product already has a family’s documents through a date',
      exportStatementSchema.extend(ID_SHAPE),
    ],
  ]) {
    app.post(PATH + suffix, {
      config,
      schema: {
        summary,
        description:
          'Covers all warehouses. Repeating a request with its `id` returns the same record.',
        body,
        response: {200: exportSchema, 201: exportSchema},
      },
      async handler(request, reply) {
        const {record, isNew} = await recordExport(
          db,
          request.user,
          request.body,
        );
        reply.code(isNew ? 201 : 200);
        return record;
      },
    });
  }

  app.get(`${PATH}/pending`, {
    config,
    schema: {
      summary: 'Count the documents of each family that are not exported yet',
      response: {200: createPageSchema(pendingSchema)},
    },
    handler: async () => ({
      data: await Promise.all(
        EXPORT_FAMILIES.map(family => summarizePending(db, family)),
      ),
      nextCursor: null,
    }),
  });

  app.get(`${PATH}/:id/files/:part`, {
    config,
    schema: {
      summary: 'Download one file of an accounting export, as it was recorded',
      params: idParamsSchema.extend({part: z.coerce.number().int().min(1)}),
      querystring: z.object({exactNames: z.stringbool().default(false)}),
      response: CSV_RESPONSE,
    },
    async handler({params, query}, reply) {
      const record = await accountingExportRepository.getById(db, params.id);
      const file = record.files[params.part - 1];
      if (!file) {
        throw createError('NOT_FOUND', {label: 'file'});
      }
      return sendCsv(reply, {
        fileName: `${record.format}-${file.part}.csv`,
        ...getFileColumns(EXPORT_FORMATS[record.format], file),
        hasByteOrderMark: false,
        hasExactNames: query.exactNames,
        rows: generateExportRows(db, record, file),
      });
    },
  });
}
