import {idField} from '@aisleworks/domain/common/fields.js';
import {taxCodeInputSchema} from '@aisleworks/domain/features/pricing/taxCodes.js';
import {z} from 'zod';

/** The response fields of `addDocumentTotals`. They are absent for a role that may not see prices. */
export const DOCUMENT_TOTALS_SHAPE = z
  .object({
    total: z
      .number()
      .describe('The lines less the discount, without freight and tax'),
    taxes: z.array(
      taxCodeInputSchema.extend({
        taxCodeId: idField,
        taxableAmount: z.number(),
        taxAmount: z.number(),
      }),
    ),
    taxAmount: z.number(),
    grandTotal: z.number().describe('total + freightAmount + taxAmount'),
  })
  .partial().shape;
