import {dateField, timestampField} from '@aisleworks/domain/common/fields.js';
import {lotKeySchema} from '@aisleworks/domain/features/lots/lots.js';
import {z} from 'zod';

export const namedLotSchema = lotKeySchema.extend({
  sku: z.string(),
  itemName: z.string(),
  uom: z.string(),
  tracking: z.enum(['lot', 'serial']),
});

export const lotSchema = namedLotSchema.extend({
  expiryDate: dateField.nullable(),
  holdReason: z.string().nullable(),
  heldByName: z.string().nullable(),
  heldAt: timestampField.nullable(),
});
