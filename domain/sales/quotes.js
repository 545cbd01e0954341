import {z} from 'zod';
import {
  createLinesField,
  dateField,
  decimalField,
  idField,
  makeOptional,
  quantityField,
} from '../fields.js';
import {salesOrderInputSchema, salesTermsSchema} from './salesOrders.js';

export const OPEN_QUOTE_STATUSES = ['draft', 'sent', 'accepted'];
export const QUOTE_STATUSES = [...OPEN_QUOTE_STATUSES, 'rejected', 'converted'];

/** The statuses that allow each action. */
export const QUOTE_ACTIONS = {
  edit: [...OPEN_QUOTE_STATUSES, 'rejected'],
  send: ['draft'],
  accept: ['draft', 'sent'],
  reject: OPEN_QUOTE_STATUSES,
  convert: ['accepted'],
};

export const quoteLineSchema = z.object({
  itemId: idField,
  qty: quantityField,
  unitPrice: makeOptional(decimalField),
});

export const quoteInputSchema = salesTermsSchema.extend({
  validUntil: makeOptional(dateField),
  lines: createLinesField(quoteLineSchema),
});

/** The fields of the new sales order that can be given at conversion. */
export const conversionSchema = salesOrderInputSchema.pick({
  customerReference: true,
  dueDate: true,
});

/** Returns true when the customer has not answered by `validUntil`. */
export function isQuoteExpired({status, validUntil}, today) {
  return (
    QUOTE_ACTIONS.accept.includes(status) &&
    Boolean(validUntil) &&
    validUntil < today
  );
}
