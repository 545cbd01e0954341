import {z} from 'zod';
import {codeField, dateField, idField, noteField} from '../../common/fields.js';

export const EXPIRY_WARNING_DAY_COUNT = 30;

export const lotKeySchema = z.object({itemId: idField, lotOrSerial: codeField});

/** The input that places or lifts a hold. */
export const holdInputSchema = lotKeySchema.extend({reason: noteField});

export const expiryInputSchema = holdInputSchema.extend({
  expiryDate: dateField.nullable(),
  // When given, the stored date must be one of these.
  expectedDates: z.array(dateField.nullable()).max(100).optional(),
});
