import {pick} from 'es-toolkit';
import {z} from 'zod';
import {itemInputSchema} from './items.js';

/** The fields that many items can share. */
export const BULK_EDITED_FIELDS = [
  'category',
  'supplierId',
  'reorderPoint',
  'maxQty',
  'minOrderQty',
  'orderMultiple',
  'leadTimeDays',
  'unitCost',
  'unitPrice',
  'weightKg',
];

/** Parses `fieldNames` and a value per field to the changes of the named fields only. */
export const bulkEditSchema = z
  .looseObject({
    fieldNames: z
      .array(z.enum(BULK_EDITED_FIELDS))
      .min(1, 'Choose at least one field.'),
  })
  .transform(values => pick(values, values.fieldNames))
  .pipe(itemInputSchema.partial());
