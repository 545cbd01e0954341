import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {DATE_ORDERS} from './dates.js';
import {ENTITY_COLUMNS} from './entities.js';
import {DECIMAL_SEPARATORS} from './numbers.js';

export const CSV_MEDIA_TYPE = 'text/csv';
export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function getMediaType(fileName) {
  return /\.xlsx$/i.test(fileName) ? XLSX_MEDIA_TYPE : CSV_MEDIA_TYPE;
}

/** How to read a file, where its headers and values do not say. */
export const importOptionsSchema = z.object({
  sheet: z.string().optional(),
  mapping: z.record(z.string(), z.string().nullable()).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullish(),
  dateOrder: z.enum(DATE_ORDERS).nullish(),
});

/** Returns the schema of options that map every required column of `entity`. */
export function createCompleteOptionsSchema(entity) {
  const shape = mapValues(ENTITY_COLUMNS[entity], ({isRequired}) =>
    isRequired ? z.string() : z.string().nullable(),
  );
  return importOptionsSchema.extend({mapping: z.object(shape)});
}
