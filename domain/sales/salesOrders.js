import {z} from 'zod';
import {
  addressField,
  codeField,
  createLinesField,
  dateField,
  decimalField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../fields.js';
import {discountField} from './discount.js';

export const UNSHIPPED_STATUSES = ['open', 'picking', 'packing', 'packed'];
export const SALES_ORDER_STATUSES = [
  ...UNSHIPPED_STATUSES,
  'shipped',
  'cancelled',
];

/** The statuses that allow each action or transaction type. */
export const SALES_ORDER_ACTIONS = {
  edit: ['open'],
  cancel: UNSHIPPED_STATUSES,
  pick: ['open', 'picking'],
  unpick: ['picking', 'packing', 'cancelled'],
  pack: ['packing'],
  unpack: ['packing', 'packed', 'cancelled'],
  shipment: ['packed'],
};

export const salesOrderLineSchema = z.object({
  itemId: idField,
  qtyOrdered: quantityField,
  unitPrice: makeOptional(decimalField),
});

/** The fields that a quote and a sales order share, and that conversion carries over. */
export const salesTermsSchema = z.object({
  customerId: idField,
  warehouseId: idField.optional(),
  customerReference: makeOptional(codeField),
  shipTo: makeOptional(addressField),
  discountPct: discountField.optional(),
  note: makeOptional(noteField),
});

export const salesOrderInputSchema = salesTermsSchema.extend({
  number: makeOptional(documentNumberField),
  externalId: makeOptional(codeField),
  dueDate: makeOptional(dateField),
  lines: createLinesField(salesOrderLineSchema),
});
