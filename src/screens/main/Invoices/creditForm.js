import {
  buildFullCredit,
  CREDIT_LINE_RULE,
  creditAmountField,
  creditLineShape,
  creditNoteInputSchema,
} from '@aisleworks/domain/features/invoices/creditNotes.js';
import {z} from 'zod';

const reasonSchema = creditNoteInputSchema.pick({reason: true});

export const creditFormSchema = z.discriminatedUnion('scope', [
  reasonSchema
    .extend({scope: z.literal('line'), ...creditLineShape})
    .refine(...CREDIT_LINE_RULE),
  reasonSchema.extend({
    scope: z.literal('freight'),
    freightAmount: creditAmountField.positive(),
  }),
  reasonSchema.extend({scope: z.literal('all')}),
]);

/** Returns the request body for the parsed values of `creditFormSchema`. */
export function buildCreditRequest(invoice, {scope, reason, ...values}) {
  const credits = {
    line: {lines: [values]},
    freight: values,
    all: buildFullCredit(invoice),
  };
  return {reason, ...credits[scope]};
}
