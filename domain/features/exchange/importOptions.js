import {mapValues, pickBy} from 'es-toolkit';
import {z} from 'zod';
import {noteField} from '../../common/fields.js';
import {DATE_ORDERS} from './dates.js';
import {IMPORT_COLUMNS} from './entities.js';
import {DECIMAL_SEPARATORS} from './numbers.js';

export const CSV_MEDIA_TYPE = 'text/csv';
export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const MAX_HEADER_ROW = 1000;

/** In the column form, the header of a column that has one value for the whole file. No real header is empty. */
export const FIXED_VALUE_HEADER = '';

/** The choices of each option that a response can list in `questions`. */
export const IMPORT_CHOICES = {
  encoding: [
    'utf-8',
    'windows-1252',
    'utf-16le',
    'utf-16be',
    'macintosh',
    'windows-1250',
    'windows-1251',
    'windows-1253',
    'windows-1254',
    'windows-1256',
    'windows-1257',
    'shift_jis',
    'gb18030',
    'big5',
    'euc-kr',
  ],
  decimalSeparator: DECIMAL_SEPARATORS,
  dateOrder: DATE_ORDERS,
  discountUnit: ['percent', 'amount'],
  discountScope: ['line', 'order'],
  refundedOrders: ['skip', 'import'],
  otherStock: ['keep', 'replace'],
};

export function getMediaType(fileName) {
  return /\.xlsx$/i.test(fileName) ? XLSX_MEDIA_TYPE : CSV_MEDIA_TYPE;
}

/** How to read a file, where its headers and values do not say. */
export const importOptionsSchema = z.object({
  sheet: z.string().optional(),
  headerRow: z.coerce.number().int().min(1).max(MAX_HEADER_ROW).optional(),
  mapping: z.record(z.string(), z.string().nullable()).optional(),
  fixedValues: z
    .record(z.string(), z.union([noteField, z.number()]))
    .optional(),
  ...mapValues(IMPORT_CHOICES, choices => z.enum(choices).nullish()),
});

/** Returns the schema of the column form, which needs a header or a value for each required column. Its output is options. */
export function createColumnFormSchema(entity) {
  const shape = mapValues(
    IMPORT_COLUMNS[entity],
    ({isRequired, alternative}) =>
      isRequired && !alternative ? z.string() : z.string().nullable(),
  );
  return z
    .looseObject({mapping: z.object(shape)})
    .transform(({mapping, fixedValues, ...options}) => ({
      ...options,
      mapping: mapValues(mapping, header => header || null),
      fixedValues: mapValues(
        pickBy(mapping, header => header === FIXED_VALUE_HEADER),
        (header, column) => fixedValues?.[column] ?? '',
      ),
    }))
    .pipe(importOptionsSchema);
}
