import {
  createRecordSchema,
  idField,
  versionField,
} from '@aisleworks/domain/common/fields.js';
import {
  QUOTE_STATUSES,
  quoteInputSchema,
  quoteLineSchema,
} from '@aisleworks/domain/features/sales/quotes.js';
import {z} from 'zod';
import {historyEntrySchema} from '../../../records/history.js';
import {DOCUMENT_TOTALS_SHAPE} from '../totalsShape.js';

const contentShape = {
  revision: versionField,
  customerName: z.string(),
  ...DOCUMENT_TOTALS_SHAPE,
  lines: z.array(
    quoteLineSchema
      .extend({id: idField, sku: z.string(), qty: z.number()})
      .loose(),
  ),
};

export const quoteSchema = createRecordSchema(quoteInputSchema, {
  ...contentShape,
  number: z.string(),
  status: z.enum(QUOTE_STATUSES),
  opportunityId: idField.nullable(),
  opportunityExternalId: z.string().nullable(),
  salesOrderId: idField.nullable(),
  salesOrderNumber: z.string().nullable(),
});

export const quoteRevisionSchema = z.looseObject({
  ...quoteInputSchema.shape,
  ...contentShape,
  ...historyEntrySchema.pick({userName: true, createdAt: true, changes: true})
    .shape,
  quoteId: idField,
});
