import {createValidationError} from '@aisleworks/domain/common/errors.js';
import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {
  ACCOUNTING_FORMATS,
  dateRangeSchema,
  splitIntoFiles,
} from '@aisleworks/domain/features/exchange/accounting.js';
import {summarizeHeaders} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {SHIPSTATION_COLUMNS} from '@aisleworks/domain/features/exchange/shipStation.js';
import {z} from 'zod';
import {escapedTextsSchema} from '../../../csv/formulaEscaping.js';
import {CSV_RESPONSE, sendCsv} from '../../../csv/sendCsv.js';
import {findEscapedNames} from '../../accounting/partners.js';
import {
  DOCUMENT_SOURCES,
  generateAccountingRows,
} from '../../accounting/sources.js';
import {getCompany} from '../../company/repository.js';
import {assertInvoicingActive} from '../../invoices/pauses.js';
import {
  generateValuationRows,
  VALUATION_COLUMNS,
} from '../../journal/valuation.js';
import {
  generateLedgerRows,
  LEDGER_COLUMNS,
} from '../../ledger/queries/entryRows.js';
import {loadWarehouseScope} from '../../warehouses/scope.js';
import {generateEntityRows, listExportColumns} from './entities.js';
import {
  generateShipStationRows,
  summarizeShipStationFile,
} from './shipStation.js';

const config = {permission: 'audit'};
const openDateRangeSchema = z.object(dateRangeSchema.shape).partial();
const warehouseShape = {warehouseId: idField.optional()};
const exactNamesShape = {exactNames: z.stringbool().default(false)};

const fileListSchema = z.object({
  escapedTexts: escapedTextsSchema,
  files: z.array(
    z.object({
      part: z.int(),
      from: dateField,
      to: dateField,
      documentCount: z.int(),
      total: z.number(),
    }),
  ),
});

function loadScope(db, {user, query}) {
  return loadWarehouseScope(db, user, query.warehouseId);
}

/** `buildFile(scope, request)` returns the options of `sendCsv`. */
function registerCsvRoute(
  app,
  path,
  {querystring = z.object({}), ...schema},
  buildFile,
) {
  app.get(
    `/exports/${path}`,
    {
      config,
      schema: {
        ...schema,
        querystring: querystring.safeExtend(warehouseShape),
        response: CSV_RESPONSE,
      },
    },
    async (request, reply) =>
      sendCsv(
        reply,
        await buildFile(await loadScope(app.db, request), request),
      ),
  );
}

/** Refuses to choose among several files, because the caller would miss the others. */
function selectFile(files, part) {
  const fileCount = Math.max(files.length, 1);
  if (part ? part > fileCount : fileCount > 1) {
    throw createValidationError([
      {
        path: ['part'],
        message: `Choose a part from 1 to ${fileCount}. Each part is one file.`,
      },
    ]);
  }
  return files[(part ?? 1) - 1] ?? [];
}

function registerAccountingRoutes(app, name, format) {
  const source = DOCUMENT_SOURCES[format.family];
  const listFiles = async (scope, dateRange) => {
    await assertInvoicingActive(app.db);
    return splitIntoFiles(
      await source.listDateRange(app.db, scope, dateRange),
      format,
    );
  };

  app.get(
    `/exports/${name}/files`,
    {
      config,
      schema: {
        summary: `List the files of ${name} for a date range`,
        querystring: dateRangeSchema.safeExtend(warehouseShape),
        response: {200: fileListSchema},
      },
    },
    async request => {
      const scope = await loadScope(app.db, request);
      const files = await listFiles(scope, request.query);
      return {
        escapedTexts: await findEscapedNames(app.db, source, files.flat()),
        files: files.map((documents, index) => ({
          part: index + 1,
          ...summarizeHeaders(documents),
        })),
      };
    },
  );

  registerCsvRoute(
    app,
    name,
    {
      summary: `Export the ${format.family} of a date range as ${name}`,
      querystring: format.optionsSchema.safeExtend({
        ...exactNamesShape,
        part: z.coerce.number().int().min(1).optional(),
      }),
    },
    async (scope, {query}) => {
      const documents = selectFile(await listFiles(scope, query), query.part);
      const {currency} = await getCompany(app.db);
      return {
        fileName: `${name}.csv`,
        columns: format.columns,
        hasByteOrderMark: false,
        hasExactNames: query.exactNames,
        rows: generateAccountingRows(app.db, format, documents, {
          ...query,
          currency,
        }),
      };
    },
  );
}

export default function registerExportRoutes(app) {
  registerCsvRoute(
    app,
    ':entity',
    {
      summary: 'Export records as CSV that their import accepts',
      params: z.object({entity: z.enum(ENTITIES)}),
    },
    (scope, {params: {entity}}) => ({
      fileName: `${entity}.csv`,
      columns: listExportColumns(entity),
      rows: generateEntityRows(app.db, entity, scope.warehouseId),
    }),
  );
  registerCsvRoute(
    app,
    'ledger',
    {
      summary: 'Export the stock ledger',
      querystring: openDateRangeSchema,
    },
    (scope, {query}) => ({
      fileName: 'ledger.csv',
      columns: LEDGER_COLUMNS,
      rows: generateLedgerRows(app.db, scope, query),
    }),
  );
  registerCsvRoute(
    app,
    'valuation',
    {
      summary: 'Export the stock valuation of all warehouses for a period',
      querystring: openDateRangeSchema,
    },
    (scope, {query}) => ({
      fileName: 'valuation.csv',
      columns: VALUATION_COLUMNS,
      rows: generateValuationRows(app.db, scope, query),
    }),
  );
  registerCsvRoute(
    app,
    'shipstation-orders',
    {
      summary: 'Export packed orders for ShipStation',
      querystring: z.object(exactNamesShape),
    },
    (scope, {query}) => ({
      fileName: 'shipstation-orders.csv',
      columns: SHIPSTATION_COLUMNS,
      hasByteOrderMark: false,
      hasExactNames: query.exactNames,
      rows: generateShipStationRows(app.db, scope),
    }),
  );
  app.get('/exports/shipstation-orders/summary', {
    config,
    schema: {
      summary:
        'Count the orders of the ShipStation file, and list the text that it escapes',
      querystring: z.object(warehouseShape),
      response: {
        200: z.object({orderCount: z.int(), escapedTexts: escapedTextsSchema}),
      },
    },
    handler: async request =>
      summarizeShipStationFile(app.db, await loadScope(app.db, request)),
  });
  for (const [name, format] of Object.entries(ACCOUNTING_FORMATS)) {
    registerAccountingRoutes(app, name, format);
  }
}
