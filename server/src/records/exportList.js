import {
  createValidationError,
  defineErrors,
} from '@aisleworks/domain/common/errors.js';
import {
  codeField,
  nameField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {
  formatQty,
  getFractionDigitCount,
} from '@aisleworks/domain/common/format.js';
import {MAX_WORKBOOK_ROW_COUNT} from '@aisleworks/domain/common/limits.js';
import {
  attempt,
  isNil,
  isPlainObject,
  isPrimitive,
  isString,
  range,
} from 'es-toolkit';
import get from 'es-toolkit/compat/get';
import {z} from 'zod';
import {sendCsv} from '../csv/sendCsv.js';
import {sendXlsx} from '../xlsx/sendXlsx.js';
import {omitHiddenFields} from './hiddenFields.js';

const MAX_COLUMN_COUNT = 50;

const createExportError = defineErrors({
  WORKBOOK_TOO_LARGE: [
    413,
    'An Excel export holds at most {{maxRowCount}} rows. Narrow the list, or export it as CSV.',
  ],
});

const columnSchema = z.object({
  name: codeField,
  label: codeField.optional(),
  type: z.enum(['date', 'timestamp', 'money', 'price']).optional(),
  valueLabels: z.record(z.string(), nameField).optional(),
});

export const EXPORT_QUERY_SHAPE = {
  format: z
    .enum(['csv', 'xlsx'])
    .optional()
    .describe('Returns every matching record as a file, instead of one page.'),
  columns: z
    .string()
    .transform(text => attempt(() => JSON.parse(text))[1] ?? text)
    .pipe(z.array(columnSchema).min(1).max(MAX_COLUMN_COUNT))
    .optional()
    .describe(
      'Required with `format`: a JSON list of `{name, label, type, valueLabels}`. `name` is a field or a dotted path.',
    ),
};

function readCell(record, {name, type, valueLabels = {}}, timeFormat) {
  const value = get(record, name);
  if (Array.isArray(value) || isPlainObject(value)) {
    return Object.values(value).filter(isString).join(', ');
  }
  if (isNil(value) || !isPrimitive(value)) {
    return null;
  }
  if (Object.hasOwn(valueLabels, value)) {
    return valueLabels[value];
  }
  return type === 'timestamp' && timestampField.safeParse(value).success
    ? timeFormat.format(new Date(value))
    : value;
}

/** Throws a 413 when a workbook would have more than MAX_WORKBOOK_ROW_COUNT rows. */
export function assertWorkbookSize(rowCount) {
  if (rowCount > MAX_WORKBOOK_ROW_COUNT) {
    throw createExportError('WORKBOOK_TOO_LARGE', {
      maxRowCount: formatQty(MAX_WORKBOOK_ROW_COUNT),
    });
  }
}

/** Sends the `columns` of every record in `pages` as a CSV or XLSX file, with times in `timeZone`. */
export async function exportList(reply, {pages, format, columns, timeZone}) {
  if (!columns) {
    throw createValidationError([
      {path: ['columns'], message: 'Name the columns to export.'},
    ]);
  }

  // The Swedish locale writes YYYY-MM-DD HH:mm:ss.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const headings = columns.map(({name, label = name, type}) => ({label, type}));
  const fileName = `export.${format}`;

  async function* generateRows() {
    for await (const records of pages) {
      for (const record of omitHiddenFields(reply.request.user, records)) {
        yield columns.map(column => readCell(record, column, timeFormat));
      }
    }
  }

  if (format === 'csv') {
    return sendCsv(reply, {
      fileName,
      headings: headings.map(({label}) => label),
      columns: range(columns.length),
      rows: generateRows(),
    });
  }

  async function* generateWorkbookRows() {
    let rowCount = 0;
    for await (const row of generateRows()) {
      assertWorkbookSize((rowCount += 1));
      yield row;
    }
  }

  const {currency} = await reply.server.db('companies').first('currency');
  const fractionDigitCount = getFractionDigitCount(currency);
  return sendXlsx(reply, {
    fileName,
    columns: headings.map(heading => ({...heading, fractionDigitCount})),
    rows: generateWorkbookRows(),
  });
}
