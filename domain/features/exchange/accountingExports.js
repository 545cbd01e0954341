import {mapValues, partition} from 'es-toolkit';
import {z} from 'zod';
import {sumDecimals} from '../../common/decimal.js';
import {defineRecord} from '../../common/defineRecord.js';
import {dateField, makeOptional, nameField} from '../../common/fields.js';
import {
  ACCOUNTING_FORMATS,
  COMMON_SETTINGS_SHAPE,
  splitIntoFiles,
} from './accounting.js';
import {
  buildQuickBooksJournalRows,
  buildXeroJournalRows,
} from './journalRows.js';

/** A document belongs to one family, and is exported once in any of that family's formats. */
export const EXPORT_FAMILIES = ['invoices', 'bills', 'journal'];

const JOURNAL = {
  family: 'journal',
  maxDocumentCount: Infinity,
  maxRowCount: 300,
};

const JOURNAL_FORMATS = {
  'xero-journal': {
    ...JOURNAL,
    columns:
      '*Narration,*Date,Description,*AccountCode,*TaxRate,*Amount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2'.split(
        ',',
      ),
    buildRows: buildXeroJournalRows,
    settingsShape: {taxType: nameField},
  },
  'quickbooks-journal': {
    ...JOURNAL,
    columns:
      '*JournalNo,*JournalDate,*AccountName,*Debits,*Credits,Description,Name,Currency,Location,Class'.split(
        ',',
      ),
    buildRows: buildQuickBooksJournalRows,
    settingsShape: {},
  },
};

export const EXPORT_FORMATS = mapValues(
  {...ACCOUNTING_FORMATS, ...JOURNAL_FORMATS},
  (format, name) => ({
    ...format,
    inputSchema: z.object({
      format: z.literal(name),
      through: makeOptional(dateField),
      ...COMMON_SETTINGS_SHAPE,
      ...format.settingsShape,
    }),
  }),
);

/** Returns the schema of a `format` with its settings, `through` and `shape`. */
export function createExportInputSchema(shape = {}) {
  return z.discriminatedUnion(
    'format',
    Object.values(EXPORT_FORMATS).map(({inputSchema}) =>
      inputSchema.extend(shape),
    ),
    {error: `Choose one of ${Object.keys(EXPORT_FORMATS).join(', ')}.`},
  );
}

/** Says that the accounting product already has a family's documents up to `through`, or with null none. */
export const exportStatementSchema = z.object({
  family: z.enum(EXPORT_FAMILIES),
  through: dateField.nullable(),
});

/** An export, or without a `format` a statement, which has no files. */
export const accountingExportRecord = defineRecord({
  collection: 'accountingExports',
  label: 'accounting export',
  fields: {
    family: {},
    format: {},
    through: {},
    settings: {type: 'json'},
    currency: {},
    documentCount: {},
    total: {},
    files: {type: 'jsonList'},
    escapedTexts: {type: 'jsonList'},
    userName: {},
  },
});

/** Returns the count, the dates and the signed `total` before tax of document `headers`. */
export function summarizeHeaders(headers) {
  const dates = headers.map(header => header.date).sort();
  return {
    documentCount: headers.length,
    total: sumDecimals(headers, header => header.amount),
    from: dates[0] ?? null,
    to: dates.at(-1) ?? null,
  };
}

/** Returns the `headers` of each file. A format with a `creditLabel` has separate files for credits. */
export function planExportFiles(headers, format) {
  const [credits, others] = partition(headers, header =>
    Boolean(format.creditLabel && header.isCredit),
  );
  return [others, credits].flatMap(group =>
    splitIntoFiles(group, format).map(fileHeaders => ({
      ...summarizeHeaders(fileHeaders),
      isCreditFile: group === credits,
      hasTax: fileHeaders.some(header => header.hasTax),
      headers: fileHeaders,
    })),
  );
}

/** Returns the `columns` of a `file`, and their `headings`. Those of credits differ, so that they are not imported as charges. */
export function getFileColumns(
  {columns, taxColumns, creditLabel},
  {hasTax, isCreditFile},
) {
  const fileColumns = columns.flatMap(column => [
    column,
    ...((hasTax && taxColumns[column]) || []),
  ]);
  return {
    columns: fileColumns,
    headings: fileColumns.map(column =>
      isCreditFile ? column.replace(/Invoice|Bill/, creditLabel) : column,
    ),
  };
}
